import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDisplay, useIsLargeScreen } from '../../hooks/useDisplay';
import { DETECTOR_IDS, type DetectorId } from '../../models/detector';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/spacing';
import { DetectorTile, type TileLayout } from './DetectorTile';

/** The screen widths in which three tiles fit their longest word at a font scale of 1. */
const MIN_WIDTHS = { regular: 375, narrow: 320 };

function getTileLayout(scaledWidth: number): TileLayout {
  if (scaledWidth >= MIN_WIDTHS.regular) {
    return 'regular';
  }
  return scaledWidth >= MIN_WIDTHS.narrow ? 'narrow' : 'row';
}

export function DetectorGrid({ onSelect }: { onSelect: (id: DetectorId) => void }): ReactElement {
  const width = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const { fontScale } = useDisplay();
  const layout = useIsLargeScreen() ? 'large' : getTileLayout(width / fontScale);
  const columnCount = layout === 'row' ? 1 : 3;
  const rows = Array.from({ length: Math.ceil(DETECTOR_IDS.length / columnCount) }, (_, index) =>
    DETECTOR_IDS.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map(ids => (
        <View key={ids[0]} style={styles.row}>
          {ids.map(id => (
            <DetectorTile key={id} detectorId={id} layout={layout} onPress={() => onSelect(id)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
});
