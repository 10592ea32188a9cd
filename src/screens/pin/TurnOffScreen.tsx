import type { ReactElement } from 'react';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices, useStoreState } from '../../hooks/useServices';
import { getActiveDetectorIds } from '../../models/detector';
import { getDefaultTurnOffIds } from '../../models/detectorTraits';
import type { ScreenProps } from '../../navigation/routes';

export function TurnOffScreen({ route }: ScreenProps<'TurnOff'>): ReactElement {
  const { stop } = useServices();
  const activeIds = getActiveDetectorIds(useStoreState('detectors'));
  const detectorId = route.params?.detectorId;
  const selectedIds = detectorId ? [detectorId] : getDefaultTurnOffIds(activeIds);
  return (
    <PinPrompt
      title="Welcome back"
      subtitle="It stays on until the PIN is right."
      verifyPin={pin => stop.turnOffWithPin(selectedIds, pin)}
      onCorrect={useGoBack()}
    />
  );
}
