import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsLargeText } from '../../hooks/useDisplay';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ICONS = { neutral: 'info-outline', warning: 'warning-amber' } as const;

interface FootnoteProps {
  tone?: keyof typeof ICONS;
  children: string;
}

/** The last line of a Card. */
export function Footnote({ tone = 'neutral', children }: FootnoteProps): ReactElement {
  const { foreground } = useColors().tones[tone];
  return (
    <View style={styles.footnote}>
      {!useIsLargeText() && <Icon name={ICONS[tone]} color={foreground} size={18} />}
      <AppText variant="caption" color={foreground} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
