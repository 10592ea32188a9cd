import { useCallback, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOVEMENT_TEXT } from '../../content/readingText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useColors } from '../../hooks/useDisplay';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import { getMotionThresholdMps2 } from '../../models/motion';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { TraceChart } from '../common/TraceChart';
import { appendReading, createMovementTrace } from './movementTrace';
import { MissingReading } from './MissingReading';

const TONES = { still: 'success', moving: 'warning', triggered: 'danger' } as const;

/** While Motion is Off, the chart is a silent trial of the real rule. */
export function MovementReading(): ReactElement {
  const isTrial = useDetectorStatus('motion').state === 'off';
  const isInVehicle = useStoreState('vehicleMode').isOn;
  // The key discards a trial result that was reached under other conditions.
  return (
    <MovementChart key={`${isTrial}-${isInVehicle}`} isTrial={isTrial} isInVehicle={isInVehicle} />
  );
}

interface MovementChartProps {
  isTrial: boolean;
  isInVehicle: boolean;
}

function MovementChart({ isTrial, isInVehicle }: MovementChartProps): ReactElement {
  const { liveReadings } = useServices();
  const colors = useColors();
  const isUnhealthy = useStoreState('unhealthySensors').accelerometer;
  const [trace, addReading] = useReducer(
    appendReading,
    getMotionThresholdMps2(isInVehicle),
    createMovementTrace,
  );
  useVisibleEffect(useCallback(() => liveReadings.observeMovement(addReading), [liveReadings]));

  const hasTriggered = isTrial && trace.remainingHoldCount > 0;
  const movement = trace.isMoving ? 'moving' : 'still';
  const result = hasTriggered ? 'triggered' : movement;
  useAnnouncement(hasTriggered ? MOVEMENT_TEXT.triggered : null);

  if (isUnhealthy) {
    return <MissingReading sensorId="accelerometer" />;
  }
  return (
    <View>
      <View style={styles.header}>
        <AppText
          variant="label"
          color={hasTriggered ? colors.tones.danger.foreground : colors.text}
        >
          {MOVEMENT_TEXT[result]}
        </AppText>
        {isTrial && (
          <AppText variant="caption" isMuted>
            {MOVEMENT_TEXT.trialHint}
          </AppText>
        )}
      </View>
      <TraceChart
        label="Movement in the last few seconds"
        deviationsMps2={trace.deviationsMps2}
        thresholdMps2={trace.thresholdMps2}
        maxMps2={2 * trace.thresholdMps2}
        height={84}
        tone={TONES[result]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
