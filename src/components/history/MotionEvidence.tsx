import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cause } from '../../models/alarmEvent';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TraceChart } from '../common/TraceChart';

interface MotionEvidenceProps {
  trace: readonly number[];
  thresholdMps2: number;
  cause: Cause | null;
}

export function MotionEvidence({ trace, thresholdMps2, cause }: MotionEvidenceProps): ReactElement {
  return (
    <Card>
      <View>
        <AppText variant="label">What set it off</AppText>
        <AppText variant="caption" isMuted>
          {cause === 'kept_moving'
            ? 'The phone kept moving, as if carried away gently.'
            : 'The phone was lifted or tilted.'}
        </AppText>
      </View>
      <TraceChart
        label="Movement in the 3 seconds before the alarm"
        deviationsMps2={trace}
        thresholdMps2={thresholdMps2}
        maxMps2={Math.max(1.5 * thresholdMps2, ...trace)}
        height={128}
        tone="danger"
      />
      <View style={styles.axis}>
        <AppText variant="caption" isMuted>
          3 s before
        </AppText>
        <AppText variant="caption" isMuted>
          Alarm
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.sm },
});
