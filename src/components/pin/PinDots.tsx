import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { formatCount } from '../../content/format';
import { useColors } from '../../hooks/useDisplay';
import { MIN_PIN_LENGTH } from '../../models/pin';
import { SPACING } from '../../theme/spacing';
import { CircleView } from '../common/CircleView';

const SHAKE_OFFSETS = [-14, 14, -10, 10, -5, 0];
const SHAKE_STEP_MS = 60;

interface PinDotsProps {
  digitCount: number;
  /** The dots shake each time it increases. */
  rejectionCount: number;
}

export function PinDots({ digitCount, rejectionCount }: PinDotsProps): ReactElement {
  const colors = useColors();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount > 0) {
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(target => withTiming(target, { duration: SHAKE_STEP_MS })),
        ),
      );
    }
  }, [offset, rejectionCount]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${formatCount(digitCount, 'digit')} entered`}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <CircleView
          key={index}
          size={14}
          color={index < digitCount ? colors.text : colors.border}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.lg, marginBottom: SPACING.xs },
});
