import { v4 as createUuid } from 'uuid';
import { getActiveDetectorIds } from '../../models/detector';
import { isWakeLockNeeded } from '../../models/detectorTraits';
import { MIN_GAP_MS } from '../../models/incident';
import { areRecordsRead, updateStore } from '../../stores/stores';
import { createTaskToggle } from '../../utils/taskSet';
import { startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import { saveIncident } from '../history/incidents';
import type { ServiceContext } from '../serviceContext';

const HEARTBEAT_INTERVAL_MS = 10_000;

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
export function createHeartbeatEffect(context: ServiceContext): Effect {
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
    if (endMs - startMs <= MIN_GAP_MS || detectorIds.length === 0) {
      return;
    }
    stores.downtime.setState({ endMonotonicMs: endMs });
    saveIncident(stores, {
      id: createUuid(),
      kind: 'gap',
      reason: 'app_not_running',
      detectorIds,
      startedAt: Math.round(startMs + getEpochOffsetMs()),
      endedAt: Math.round(endMs + getEpochOffsetMs()),
      isSeen: false,
    });
  }

  function getEpochOffsetMs(): number {
    return clock.getEpochMs() - clock.getMonotonicMs();
  }

  function storeHeartbeat(): void {
    const monotonicMs = clock.getMonotonicMs();
    const detectors = stores.detectors.getState();
    const isPeriodic = isWakeLockNeeded(detectors);
    recordDowntime(backgroundBeatMs ?? monotonicMs, monotonicMs);
    backgroundBeatMs = isPeriodic && !system.isForeground.getValue() ? monotonicMs : null;
    if (hasCheckedPreviousProcess) {
      const isAnyDetectorOn = getActiveDetectorIds(detectors).length > 0;
      const lastAliveAt = isAnyDetectorOn ? clock.getEpochMs() : null;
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
        recordDowntime(downSince - getEpochOffsetMs(), restoredMs);
      }
    }
  }

  const setPeriodic = createTaskToggle(() =>
    startInterval(clock, HEARTBEAT_INTERVAL_MS, storeHeartbeat),
  );
  system.isForeground.subscribe(storeHeartbeat);

  return ({ input, state }) => {
    if (input.type !== 'refresh') {
      checkPreviousProcess();
      storeHeartbeat();
    }
    setPeriodic(isWakeLockNeeded(state.detectors));
  };
}
