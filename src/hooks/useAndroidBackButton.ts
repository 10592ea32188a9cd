import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useVisibleEffect } from './useVisibleEffect';

/** Replaces the action of Android's Back button. Without `onBack`, the button does nothing. */
export function useAndroidBackButton(onBack: (() => void) | undefined): void {
  useVisibleEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack?.();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
