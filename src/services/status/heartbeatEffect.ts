import { getActiveDetectorIds, isAnyDetectorOn } from '../../models/detector';
import { isWakeLockNeeded } from '../../models/detectorTraits';
import { MIN_GAP_MS } from '../../models/incident';
import { areRecordsRead, updateStore } from '../../stores/stores';
import { createTaskToggle } from '../../utils/taskSet';
import { startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import type { RecordGapPeriod } from './gapRecorder';

export const HEARTBEAT_INTERVAL_MS = 10_000;

/** The epoch time at which the app last ran with a detector on. Null if none was, or if unknown. */
export function getDownSince({ stores, launchInfo }: ServiceContext): number | null {
  const { lastAliveAt, isPeriodic } = stores.heartbeat.getState();
  if (lastAliveAt === null || isPeriodic) {
    return lastAliveAt;
  }
  const { previousExitAt } = launchInfo;
  return previousExitAt !== null && previousExitAt >= lastAliveAt ? previousExitAt : null;
}

/** Stores a heartbeat, and records the time for which the app was dead or suspended. */
export function createHeartbeatEffect(
  context: ServiceContext,
  recordGapPeriod: RecordGapPeriod,
): Effect {
  const { stores } = context;
  const { clock, system } = context.device;
  /** The monotonic time at which the detectors' record was read, so that watching resumed. */
  let restoredMs: number | null = null;
  let hasCheckedPreviousProcess = false;
  /** The last periodic heartbeat, if it was in the background. Only there is an app suspended. */
  let backgroundBeatMs: number | null = null;

  /** Both times are monotonic. */
  function recordDowntime(startMs: number, endMs: number): void {
    const detectorIds = getActiveDetectorIds(stores.detectors.getState());
    if (detectorIds.length === 0) {
      return;
    }
    recordGapPeriod({ reason: 'app_not_running', detectorIds, startMs, endMs, isContinued: false });
    if (endMs - startMs > MIN_GAP_MS) {
      stores.downtime.setState({ endMonotonicMs: endMs });
    }
  }

  /** The time of the last heartbeat, if the one after it has been missed. */
  function getSuspensionStartMs(): number | null {
    const ageMs = clock.getMonotonicMs() - (backgroundBeatMs ?? Infinity);
    return ageMs > 2 * HEARTBEAT_INTERVAL_MS ? backgroundBeatMs : null;
  }

  function storeHeartbeat(): void {
    const monotonicMs = clock.getMonotonicMs();
    const detectors = stores.detectors.getState();
    const isPeriodic = isWakeLockNeeded(detectors);
    const suspensionStartMs = getSuspensionStartMs();
    if (suspensionStartMs !== null) {
      recordDowntime(suspensionStartMs, monotonicMs);
    }
    backgroundBeatMs = isPeriodic && !system.isForeground.getValue() ? monotonicMs : null;
    if (hasCheckedPreviousProcess) {
      const lastAliveAt = isAnyDetectorOn(detectors) ? clock.getEpochMs() : null;
      updateStore(stores.heartbeat, { lastAliveAt, isPeriodic });
    }
  }

  function checkPreviousProcess(): void {
    if (hasCheckedPreviousProcess || !areRecordsRead(stores, 'detectors')) {
      return;
    }
    restoredMs ??= clock.getMonotonicMs();
    if (areRecordsRead(stores, 'heartbeat')) {
      hasCheckedPreviousProcess = true;
      const downSince = getDownSince(context);
      if (downSince !== null) {
        recordDowntime(downSince - clock.getEpochMs() + clock.getMonotonicMs(), restoredMs);
      }
    }
  }

  const setPeriodic = createTaskToggle(() =>
    startInterval(clock, HEARTBEAT_INTERVAL_MS, storeHeartbeat),
  );
  system.isForeground.subscribe(storeHeartbeat);

  return ({ input, state }) => {
    if (input.type !== 'refresh' || getSuspensionStartMs() !== null) {
      checkPreviousProcess();
      storeHeartbeat();
    }
    setPeriodic(isWakeLockNeeded(state.detectors));
  };
}
