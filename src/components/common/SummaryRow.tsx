import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface SummaryRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  children?: ReactNode;
}

/** An icon tile beside a title and a caption. Large text takes the tile's space. */
export function SummaryRow({
  icon,
  tone,
  title,
  caption,
  children,
}: SummaryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {!useIsLargeText() && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" isMuted>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
