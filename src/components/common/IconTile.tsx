import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { FILLS, ON_FILL, type Tone } from '../../theme/colors';
import { Icon, type IconName } from './Icon';

const ICON_SIZE_RATIO = 0.57;
const RADIUS_RATIO = 0.27;

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  /** 'onFill' is for a surface that is itself filled. */
  variant?: 'tinted' | 'filled' | 'onFill';
  size?: number;
}

export function IconTile({
  icon,
  tone,
  variant = 'tinted',
  size = 46,
}: IconTileProps): ReactElement {
  const { foreground, tint } = useColors().tones[tone];
  const [backgroundColor, color] = {
    tinted: [tint, foreground],
    filled: [FILLS[tone], ON_FILL.text],
    onFill: [ON_FILL.overlay, ON_FILL.text],
  }[variant];
  const shape = { width: size, height: size, borderRadius: Math.round(size * RADIUS_RATIO) };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
