import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createTouchPoint, useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';

export const PRESSED_OPACITY = 0.65;

interface TouchableProps extends PressableProps {
  onPress: () => void;
  /** Turns the double-tap guard off, for a control that is meant to be tapped rapidly. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with a role, the minimum touch size, pressed feedback and the double-tap guard. */
export function Touchable({
  onPress,
  isRepeatable,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const setGuardedPoint = useDoubleTapGuard();

  function handlePress(event?: GestureResponderEvent): void {
    const touch = event?.nativeEvent;
    setGuardedPoint(isRepeatable ? null : createTouchPoint(touch?.pageX, touch?.pageY));
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
