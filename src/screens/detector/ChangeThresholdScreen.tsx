import type { ReactElement } from 'react';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { formatCount } from '../../content/format';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function ChangeThresholdScreen({ route }: ScreenProps<'ChangeThreshold'>): ReactElement {
  const { threshold } = route.params;
  const { appLock, arming } = useServices();
  const goBack = useGoBack();

  function applyThreshold(): void {
    arming.setAttemptThreshold(threshold);
    goBack();
  }

  return (
    <PinPrompt
      title="Is it you?"
      subtitle={`The alarm will ring after ${formatCount(threshold, 'wrong code')}.`}
      verifyPin={appLock.unlockApp}
      onCorrect={applyThreshold}
    />
  );
}
