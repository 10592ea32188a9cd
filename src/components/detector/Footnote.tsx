import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';

interface FootnoteProps {
  tone?: Tone;
  children: string;
}

/** The last line of a Card, under a divider. */
export function Footnote({ tone = 'neutral', children }: FootnoteProps): ReactElement {
  const { border, tones } = useColors();
  return (
    <View style={[styles.footnote, { borderColor: border }]}>
      <AppText variant="caption" color={tones[tone].foreground}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { borderTopWidth: 1, paddingTop: SPACING.md, marginBottom: -SPACING.xs },
});
