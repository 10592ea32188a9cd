import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DETECTOR_TEXT, STATUS_LABELS } from '../../content/detectorText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useColors } from '../../hooks/useDisplay';
import type { DetectorId } from '../../models/detector';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { DETECTOR_ICONS } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Pill, STATUS_TONES } from '../common/Pill';
import { Touchable } from '../common/Touchable';

interface DetectorTileProps {
  detectorId: DetectorId;
  /** Lays the tile out as a row, for a grid of one column. */
  isWide: boolean;
  onPress: () => void;
}

export function DetectorTile({ detectorId, isWide, onPress }: DetectorTileProps): ReactElement {
  const { tones } = useColors();
  const status = useDetectorStatus(detectorId);
  const { name } = DETECTOR_TEXT[detectorId];
  const tone = STATUS_TONES[status];
  return (
    <Touchable
      aria-label={`${name}, ${STATUS_LABELS[status]}`}
      disabled={status === 'unsupported'}
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.tile,
        isWide && styles.wideTile,
        status === 'armed' && { borderColor: tones.success.foreground },
      ]}
    >
      <IconTile icon={DETECTOR_ICONS[detectorId]} tone={status === 'off' ? 'primary' : tone} />
      <View style={isWide ? styles.wideText : styles.text}>
        <View style={styles.name}>
          <AppText variant="smallLabel" isMuted={status === 'unsupported'} isCentered={!isWide}>
            {name}
          </AppText>
        </View>
        <Pill label={STATUS_LABELS[status]} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACING.md },
  text: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', maxHeight: 112 },
  name: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
  wideTile: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  wideText: { flex: 1, alignItems: 'flex-start' },
});
