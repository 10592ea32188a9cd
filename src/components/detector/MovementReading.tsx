import { useCallback, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import { MOTION_THRESHOLD_MPS2 } from '../../models/motion';
import { AppText } from '../common/AppText';
import { TraceChart } from '../common/TraceChart';

/** Six seconds, at ten readings a second. */
const INITIAL_TRACE = { deviationsMps2: new Array<number>(60).fill(0), isMoving: false };

export function MovementReading(): ReactElement {
  const { liveReadings } = useServices();
  const [{ deviationsMps2, isMoving }, setTrace] = useState(INITIAL_TRACE);

  useVisibleEffect(
    useCallback(
      () =>
        liveReadings.observeMovement(reading =>
          setTrace(trace => ({
            deviationsMps2: [...trace.deviationsMps2.slice(1), reading.deviationMps2],
            isMoving: reading.isMoving,
          })),
        ),
      [liveReadings],
    ),
  );

  return (
    <>
      <AppText variant="label">{isMoving ? 'Moving' : 'Lying still'}</AppText>
      <TraceChart
        label="Movement in the last few seconds"
        deviationsMps2={deviationsMps2}
        maxMps2={1.5 * MOTION_THRESHOLD_MPS2}
        height={80}
        tone={isMoving ? 'warning' : 'success'}
      />
    </>
  );
}
