import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ON_FILL } from '../../theme/colors';
import { CircleView } from './CircleView';
import { Icon, type IconName } from './Icon';

const HALF_PERIOD_MS = 700;

interface PulsingIconProps {
  icon: IconName;
  color: string;
  size: number;
}

export function PulsingIcon({ icon, color, size }: PulsingIconProps): ReactElement {
  const scale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(0.88, { duration: HALF_PERIOD_MS }), -1, true));
  }, [scale]);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
        <CircleView size={size} color={ON_FILL.overlay}>
          <CircleView size={size * 0.8} color={ON_FILL.overlay} />
        </CircleView>
      </Animated.View>
      <CircleView size={size * 0.6} color={ON_FILL.text}>
        <Icon name={icon} color={color} size={size * 0.33} />
      </CircleView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
