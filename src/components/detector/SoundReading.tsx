import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIND_MODE_TEXT } from '../../content/settingsText';
import { useColors } from '../../hooks/useDisplay';
import { useLiveReading } from '../../hooks/useLiveReading';
import { useServices, useStoreState } from '../../hooks/useServices';
import { CLAP_THRESHOLDS_DBFS } from '../../models/sound';
import { SummaryRow } from '../common/SummaryRow';

const FLOOR_DBFS = -72;
const SEGMENT_DB = 3;
const SEGMENT_LEVELS_DBFS = Array.from(
  { length: -FLOOR_DBFS / SEGMENT_DB },
  (_, index) => FLOOR_DBFS + index * SEGMENT_DB,
);

export function SoundReading(): ReactElement {
  const { findMode, clapSensitivity } = useStoreState('settings');
  if (useStoreState('detectors').clap_find.state === 'off') {
    return (
      <SummaryRow
        icon="mic-off"
        tone="neutral"
        title="Not listening"
        caption="The microphone opens when you activate"
      />
    );
  }
  const hearsClaps = findMode !== 'whistle';
  return (
    <>
      <SummaryRow
        icon="mic"
        tone="success"
        title={FIND_MODE_TEXT[findMode].status}
        caption={hearsClaps ? 'A clap has to reach the tall bars' : 'Hold one steady note'}
      />
      <LevelMeter thresholdDbfs={hearsClaps ? CLAP_THRESHOLDS_DBFS[clapSensitivity] : 0} />
    </>
  );
}

function LevelMeter({ thresholdDbfs }: { thresholdDbfs: number }): ReactElement {
  const colors = useColors();
  const levelDbfs =
    useLiveReading('microphone', useServices().liveReadings.observeSoundLevelDbfs) ?? FLOOR_DBFS;
  return (
    <View accessible role="img" aria-label="Sound level" style={styles.meter}>
      {SEGMENT_LEVELS_DBFS.map(segmentDbfs => (
        <View
          key={segmentDbfs}
          style={[
            styles.segment,
            segmentDbfs >= thresholdDbfs && styles.tallSegment,
            {
              backgroundColor:
                levelDbfs > segmentDbfs ? colors.tones.success.foreground : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  segment: { flex: 1, height: 18, borderRadius: 4 },
  tallSegment: { height: 36 },
});
