import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

type StatusBarStyle = NativeStackNavigationOptions['statusBarStyle'];

/** Light content, for the filled headers. */
export const DEFAULT_STATUS_BAR_STYLE: StatusBarStyle = 'light';

/** Overrides the route's status bar style while the caller is shown. */
export function useStatusBarStyle(statusBarStyle: StatusBarStyle): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle });
    return () => navigation.setOptions({ statusBarStyle: DEFAULT_STATUS_BAR_STYLE });
  }, [navigation, statusBarStyle]);
}
