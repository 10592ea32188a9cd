import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getArmingCountdownText } from '../../content/pinText';
import { useStoreState } from '../../hooks/useServices';
import { useRemainingSeconds } from '../../hooks/useTime';
import { DETECTOR_IDS } from '../../models/detector';
import { COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';

/** The header is dark in both color schemes. */
const { foreground, tint } = COLORS.light.tones.warning;

/** The arming countdown that ends first, if any is running. */
export function ArmingCountdown(): ReactElement | null {
  const countdowns = useStoreState('countdowns');
  const countdown = DETECTOR_IDS.flatMap(id => (countdowns[id] ? { id, ...countdowns[id] } : []))
    .sort((first, second) => first.endMonotonicMs - second.endMonotonicMs)
    .at(0);
  const remainingSeconds = useRemainingSeconds(countdown && countdowns[countdown.id]);
  if (!countdown || remainingSeconds === null) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText role="timer" variant="subtitle" color={foreground} isCentered style={styles.text}>
        {getArmingCountdownText(countdown.id, remainingSeconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: tint,
  },
  text: { fontVariant: ['tabular-nums'] },
});
