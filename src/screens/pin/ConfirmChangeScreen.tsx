import type { ReactElement } from 'react';
import { applyDetectorChange } from '../../components/detector/useDetectorChange';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { GATE_TEXT, getThresholdChangeText, getVehicleChangeText } from '../../content/pinText';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function ConfirmChangeScreen({ route }: ScreenProps<'ConfirmChange'>): ReactElement {
  const change = route.params;
  const { appLock, arming } = useServices();
  const goBack = useGoBack();

  function applyChange(): void {
    applyDetectorChange(arming, change);
    goBack();
  }

  return (
    <PinPrompt
      title={GATE_TEXT.title}
      subtitle={
        'threshold' in change
          ? getThresholdChangeText(change.threshold)
          : getVehicleChangeText(change.isInVehicle)
      }
      verifyPin={appLock.unlockApp}
      onCorrect={applyChange}
    />
  );
}
