import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/spacing';

interface DiscProps {
  size: number;
  color: string;
  children?: ReactNode;
}

export function Disc({ size, color, children }: DiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
