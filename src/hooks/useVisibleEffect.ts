import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore, type EffectCallback } from 'react';
import { useServices } from './useServices';

/** Runs `effect` while the screen is focused and the app is in the foreground. Memoize `effect`. */
export function useVisibleEffect(effect: EffectCallback): void {
  const { isForeground } = useServices();
  const isAppVisible = useSyncExternalStore(isForeground.subscribe, isForeground.getValue);
  const isVisible = useIsFocused() && isAppVisible;
  useEffect(() => (isVisible ? effect() : undefined), [effect, isVisible]);
}
