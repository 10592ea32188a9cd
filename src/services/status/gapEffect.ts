import { getDetectorIdsWithFault, getFaultKinds } from '../../models/detectorStatus';
import { isReportableFault, type FaultKind } from '../../models/fault';
import { createTaskSet } from '../../utils/taskSet';
import { startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import type { RecordGapPeriod } from './gapRecorder';
import { HEARTBEAT_INTERVAL_MS } from './heartbeatEffect';

/** Records each fault as part of a gap: at its start, periodically in case of a kill, and at its end. */
export function createGapEffect(
  { device: { clock }, stores }: ServiceContext,
  recordGapPeriod: RecordGapPeriod,
): Effect {
  const setFaultKinds = createTaskSet((reason: FaultKind) => {
    const startMs = clock.getMonotonicMs();

    function recordFault(isContinued: boolean): void {
      const detectorIds = getDetectorIdsWithFault(stores.statuses.getState(), reason);
      recordGapPeriod({ reason, detectorIds, startMs, endMs: clock.getMonotonicMs(), isContinued });
    }

    recordFault(false);
    const cancelInterval = startInterval(clock, HEARTBEAT_INTERVAL_MS, () => recordFault(true));
    return () => {
      cancelInterval();
      recordFault(true);
    };
  });

  return () => setFaultKinds(getFaultKinds(stores.statuses.getState()).filter(isReportableFault));
}
