import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDisplay } from '../../hooks/useDisplay';
import { DETECTOR_IDS, type DetectorId } from '../../models/detector';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/spacing';
import { DetectorTile } from './DetectorTile';

/** The width in which three tiles fit their longest word at a font scale of 1. */
const THREE_COLUMN_MIN_WIDTH = 320;

export function DetectorGrid({ onSelect }: { onSelect: (id: DetectorId) => void }): ReactElement {
  const width = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const columnCount = width / useDisplay().fontScale >= THREE_COLUMN_MIN_WIDTH ? 3 : 1;
  const rows = Array.from({ length: Math.ceil(DETECTOR_IDS.length / columnCount) }, (_, index) =>
    DETECTOR_IDS.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map(ids => (
        <View key={ids[0]} style={styles.row}>
          {ids.map(id => (
            <DetectorTile
              key={id}
              detectorId={id}
              isWide={columnCount === 1}
              onPress={() => onSelect(id)}
            />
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
