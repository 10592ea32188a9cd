import type { ReactElement } from 'react';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function ConfirmActivationScreen({ route }: ScreenProps<'ConfirmActivation'>): ReactElement {
  const { arming, pin } = useServices();
  const goBack = useGoBack();

  function activateDetector(): void {
    arming.activateDetector(route.params.detectorId);
    goBack();
  }

  return (
    <PinPrompt
      title="Check your PIN"
      subtitle="Only your PIN stops the alarm."
      verifyPin={pin.verifyPin}
      onCorrect={activateDetector}
    />
  );
}
