import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppMode } from '../hooks/useAppMode';
import { useServices, useStoreState } from '../hooks/useServices';

/** Opens "Turn off" over Home when the ongoing notification has been tapped. */
export function useTurnOffRequest(): void {
  const navigation = useNavigation();
  const { stop } = useServices();
  const { isRequested } = useStoreState('turnOff');
  const isMainMode = useAppMode() === 'main';

  useEffect(() => {
    if (isRequested && isMainMode) {
      navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'TurnOff' }] });
    }
    if (isRequested) {
      stop.clearTurnOffRequest();
    }
  }, [isMainMode, isRequested, navigation, stop]);
}
