import type { ReactElement } from 'react';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { useGoBackWhen } from '../../hooks/useGoBack';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function DeactivateScreen({ route }: ScreenProps<'Deactivate'>): ReactElement {
  const { detectorId } = route.params;
  const { stop } = useServices();
  useGoBackWhen(useStoreState('detectors')[detectorId].state === 'off');
  return (
    <PinPrompt
      title={`Turn off ${DETECTOR_TEXT[detectorId].name}`}
      subtitle="It stays on until the PIN is right."
      verifyPin={pin => stop.turnOffWithPin([detectorId], pin)}
    />
  );
}
