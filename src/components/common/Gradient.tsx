import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENTS, type GradientName } from '../../theme/colors';

/** Fills its parent. */
export function Gradient({ name }: { name: GradientName }): ReactElement {
  const gradientId = useId();
  const [topColor, bottomColor] = GRADIENTS[name];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: bottomColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
