import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Screens under the focused one stay mounted, and must not set the status bar. */
export function FocusedStatusBar({ isOnDark }: { isOnDark: boolean }): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
