import { useNavigation } from '@react-navigation/native';
import { useIsAppLocked } from '../../hooks/useIsAppLocked';
import { useServices } from '../../hooks/useServices';
import type { ArmingService } from '../../services/arming/armingService';

type DetectorChange = ReactNavigation.RootParamList['ConfirmChange'];

/** Changes what a detector reacts to. While the app is locked, it asks for the PIN first. */
export function useDetectorChange(): (change: DetectorChange) => void {
  const navigation = useNavigation();
  const { arming } = useServices();
  const isAppLocked = useIsAppLocked();
  return change => {
    if (isAppLocked) {
      navigation.navigate('ConfirmChange', change);
    } else {
      applyDetectorChange(arming, change);
    }
  };
}

export function applyDetectorChange(arming: ArmingService, change: DetectorChange): void {
  if ('threshold' in change) {
    arming.setAttemptThreshold(change.threshold);
  } else {
    arming.setVehicleMode(change.isInVehicle);
  }
}
