import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back button would otherwise leave the app from a screen that is alone in the stack. */
export function useBlockedBackButton(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
