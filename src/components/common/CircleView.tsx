import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/spacing';

interface CircleViewProps {
  size: number;
  color: string;
  children?: ReactNode;
}

export function CircleView({ size, color, children }: CircleViewProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
