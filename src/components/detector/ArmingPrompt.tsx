import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimeFormatter } from '../../hooks/useDisplay';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { DetectorId } from '../../models/detector';
import { isForegroundOnly } from '../../models/detectorTraits';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';

/** Tells the owner what to do while a detector is on. */
export function ArmingPrompt({ detectorId }: { detectorId: DetectorId }): ReactElement {
  const formatTime = useTimeFormatter();
  const { armedAt } = useStoreState('detectors')[detectorId];
  const canLockScreen = !isForegroundOnly(detectorId, useServices().platform);
  const title =
    armedAt === null
      ? DETECTOR_TEXT[detectorId].armingPrompt
      : `Armed since ${formatTime(armedAt)}`;
  useAnnouncement(title);
  return (
    <View style={styles.prompt}>
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {canLockScreen ? 'You can lock the screen.' : 'Leave Lapwing open. The screen stays on.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
