import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 10;
/** `fraction` changes once a second, so the ring moves continuously. */
const TRANSITION_MS = 1000;

interface CountdownRingProps {
  size: number;
  /** The part of the ring that is filled, from 0 to 1. */
  fraction: number;
  color: string;
  trackColor: string;
}

export function CountdownRing({
  size,
  fraction,
  color,
  trackColor,
}: CountdownRingProps): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const progress = useSharedValue(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  useEffect(() => {
    const duration = fraction === 1 ? 0 : TRANSITION_MS;
    progress.set(withTiming(fraction, { duration, easing: Easing.linear }));
  }, [fraction, progress]);

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={trackColor} />
        <AnimatedCircle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
