import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPromptText } from '../../content/promptText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useRelativeTimeFormatter } from '../../hooks/useTime';
import type { DetectorId } from '../../models/detector';
import { isForegroundOnly } from '../../models/detectorTraits';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';

/** Tells the owner what to do while a detector is on. */
export function ArmingPrompt({ detectorId }: { detectorId: DetectorId }): ReactElement {
  const { title, lines } = getPromptText(detectorId, {
    status: useDetectorStatus(detectorId),
    armedAt: useStoreState('detectors')[detectorId].armedAt,
    isInVehicle: useStoreState('vehicleMode').isOn,
    canLockScreen: !isForegroundOnly(detectorId, useServices().platform),
    formatTime: useRelativeTimeFormatter(),
  });
  useAnnouncement(title);
  return (
    <View style={styles.prompt}>
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      {lines.map(line => (
        <AppText key={line} variant="subtitle" isMuted isCentered>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2, marginBottom: SPACING.xs },
});
