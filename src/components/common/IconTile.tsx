import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { RADII } from '../../theme/spacing';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone, isLarge }: IconTileProps): ReactElement {
  const { foreground, tint } = useColors().tones[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: tint }]}>
      <Icon name={icon} color={foreground} size={isLarge ? 46 : 26} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 80, height: 80, borderRadius: RADII.sheet },
});
