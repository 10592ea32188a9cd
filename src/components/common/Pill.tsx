import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import type { DetectorStatus } from '../../models/detectorStatus';
import type { Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';

export const STATUS_TONES: Record<DetectorStatus['state'], Tone> = {
  off: 'neutral',
  arming: 'warning',
  armed: 'success',
  triggered: 'danger',
  unsupported: 'neutral',
  microphone_needed: 'warning',
};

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
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
