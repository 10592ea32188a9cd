import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDisplay, useIsLargeScreen } from '../../hooks/useDisplay';
import { DETECTOR_IDS } from '../../models/detector';
import { DetectorTile } from './DetectorTile';
import { MotionTile } from './MotionTile';
import { getGridLayout, TILE_GAP } from './tileLayout';

const OTHER_IDS = DETECTOR_IDS.filter(id => id !== 'motion');

/** Motion across the full width, over the other detectors. */
export function DetectorGrid(): ReactElement {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useDisplay();
  const { columnCount, tile, featuredTile } = getGridLayout(width, fontScale, useIsLargeScreen());
  const rows = Array.from({ length: Math.ceil(OTHER_IDS.length / columnCount) }, (_, index) =>
    OTHER_IDS.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <MotionTile layout={featuredTile} />
      </View>
      {rows.map(ids => (
        <View key={ids[0]} style={styles.row}>
          {ids.map(id => (
            <DetectorTile key={id} detectorId={id} layout={tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: TILE_GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: TILE_GAP },
});
