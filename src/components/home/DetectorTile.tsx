import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DETECTOR_TEXT, getStatusLabel } from '../../content/detectorText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useColors } from '../../hooks/useDisplay';
import type { DetectorId } from '../../models/detector';
import { SPACING } from '../../theme/spacing';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { DETECTOR_ICONS } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Pill, STATUS_TONES } from '../common/Pill';
import { Touchable } from '../common/Touchable';

/** 'row' is for a grid of one column. */
export type TileLayout = 'large' | 'regular' | 'narrow' | 'row';

const NAME_VARIANTS: Record<TileLayout, TextVariant> = {
  large: 'heading',
  regular: 'smallLabel',
  narrow: 'badge',
  row: 'smallLabel',
};

interface DetectorTileProps {
  detectorId: DetectorId;
  layout: TileLayout;
  onPress: () => void;
}

export function DetectorTile({ detectorId, layout, onPress }: DetectorTileProps): ReactElement {
  const { tones } = useColors();
  const status = useDetectorStatus(detectorId);
  const { name } = DETECTOR_TEXT[detectorId];
  const tone = STATUS_TONES[status.state];
  const isRow = layout === 'row';
  return (
    <Touchable
      aria-label={`${name}, ${getStatusLabel(status)}`}
      disabled={status.state === 'unsupported'}
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.tile,
        styles[layout],
        status.state === 'armed' && { borderColor: tones.success.foreground },
      ]}
    >
      <IconTile
        icon={DETECTOR_ICONS[detectorId]}
        tone={status.state === 'off' ? 'primary' : tone}
        isLarge={layout === 'large'}
      />
      <View
        style={[isRow ? styles.rowText : styles.text, layout === 'regular' && styles.regularText]}
      >
        <View style={styles.name}>
          <AppText
            variant={NAME_VARIANTS[layout]}
            isMuted={status.state === 'unsupported'}
            isCentered={!isRow}
          >
            {name}
          </AppText>
        </View>
        <Pill label={getStatusLabel(status)} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: 3 },
  large: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxl },
  regular: { paddingVertical: SPACING.md },
  narrow: { paddingVertical: SPACING.sm },
  text: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center' },
  regularText: { flexGrow: 0, minHeight: 72, paddingHorizontal: SPACING.xs },
  name: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowText: { flex: 1, alignItems: 'flex-start' },
});
