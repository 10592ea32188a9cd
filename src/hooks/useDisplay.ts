import { createContext, useContext } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { formatTime, type TimeFormatter } from '../content/format';
import type { DisplayPreferences } from '../device/system';
import { COLORS, type Colors } from '../theme/colors';

const SHORT_SCREEN_HEIGHT = 700;
const SPLIT_SCREEN_HEIGHT = 540;
const LARGE_SCREEN_SIZE = { width: 600, height: 940 };
const LARGE_FONT_SCALE = 1.3;

export const DisplayContext = createContext<DisplayPreferences>({
  colorScheme: 'light',
  fontScale: 1,
  uses24HourClock: false,
});

export function useDisplay(): DisplayPreferences {
  return useContext(DisplayContext);
}

export function useColors(): Colors {
  return COLORS[useDisplay().colorScheme];
}

/** True when side-by-side text should be stacked. */
export function useIsLargeText(): boolean {
  return useDisplay().fontScale >= LARGE_FONT_SCALE;
}

export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}

/** True in a window shorter than any upright phone. */
export function useIsSplitScreen(): boolean {
  return useSafeAreaFrame().height < SPLIT_SCREEN_HEIGHT;
}

/** True on an upright tablet. */
export function useIsLargeScreen(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width >= LARGE_SCREEN_SIZE.width && height >= LARGE_SCREEN_SIZE.height;
}

/** "2:14 PM", or "14:14" on a phone set to 24 hours. */
export function useTimeFormatter(): TimeFormatter {
  const { uses24HourClock } = useDisplay();
  return epochMs => formatTime(epochMs, uses24HourClock);
}
