import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable as GestureTouchable } from 'react-native-gesture-handler';
import { useIsShortScreen } from '../../hooks/useDisplay';
import {
  createTouchPoint,
  useDoubleTapGuard,
  type TouchPoint,
} from '../../hooks/useDoubleTapGuard';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/spacing';
import { PRESSED_OPACITY } from '../common/Touchable';

interface KeypadKeyProps {
  label: string;
  /** A typing key acts on touch-down, so that overlapping presses keep their order. */
  kind: 'typing' | 'submit';
  isDisabled: boolean;
  isBusy?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Not a Pressable, which drops a touch while another finger is still on a different key. */
export function KeypadKey({
  label,
  kind,
  isDisabled,
  isBusy = false,
  onPress,
  style,
  children,
}: KeypadKeyProps): ReactElement {
  const setGuardedPoint = useDoubleTapGuard();

  function handlePress(guardedPoint: TouchPoint | null): void {
    setGuardedPoint(guardedPoint);
    onPress();
  }

  return (
    <GestureTouchable
      exclusive={false}
      disabled={isDisabled}
      activeOpacity={PRESSED_OPACITY}
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      // Otherwise Android's native button accepts an accessibility click only from a screen reader.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => !isDisabled && handlePress(null)}
      // The native button does not derive its accessibility state from the aria props.
      accessibilityState={{ disabled: isDisabled, busy: isBusy }}
      aria-disabled={isDisabled}
      aria-busy={isBusy}
      onPressIn={() => kind === 'typing' && handlePress(null)}
      onPress={event =>
        kind === 'submit' && handlePress(createTouchPoint(event.absoluteX, event.absoluteY))
      }
      style={[style, styles.key, !useIsShortScreen() && styles.tallKey]}
    >
      {children}
    </GestureTouchable>
  );
}

const styles = StyleSheet.create({
  key: {
    width: '31.5%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  tallKey: { minHeight: 64 },
});
