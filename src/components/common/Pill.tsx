import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import type { Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({ label, tone }: PillProps): ReactElement {
  const { foreground, tint } = useColors().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <AppText variant="badge" color={foreground} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 38,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
