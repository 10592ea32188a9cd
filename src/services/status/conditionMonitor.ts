import { readSensor, type SharedSensors } from '../../detectors/sensors/sharedSensors';
import type { Source, Unsubscribe } from '../../device/source';
import { getActiveDetectorIds } from '../../models/detector';
import { isWakeLockNeeded } from '../../models/detectorTraits';
import { FAULT_PERMISSION_IDS } from '../../models/fault';
import { PERMISSION_IDS, type PermissionId } from '../../models/permission';
import { LOW_BATTERY_PERCENT, MIN_CHARGE_LIMIT_PERCENT } from '../../models/power';
import { updateStore } from '../../stores/stores';
import { createTaskToggle } from '../../utils/taskSet';
import { applyTimeout, startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import type { PermissionService } from '../permissionService';
import type { ServiceContext } from '../serviceContext';

/** Half of the 10 s within which the status must name a fault. */
const CHECK_INTERVAL_MS = 5000;

/** Keeps the `permissions` and `conditions` stores current: on system events, and by polling. */
export interface ConditionMonitor {
  /** Polls until the returned function is called. */
  observeConditions(): Unsubscribe;
  /** Polls while the wake lock is held. */
  effect: Effect;
  /** Emits at each check. */
  checks: Source<void>;
}

export function createConditionMonitor(
  { device: { clock, system }, stores, errorLog }: ServiceContext,
  sensors: SharedSensors,
  permissions: PermissionService,
): ConditionMonitor {
  const checkListeners = new Set<() => void>();
  let observerCount = 0;

  async function checkAudio(): Promise<void> {
    const audioStatus = await applyTimeout(clock, CHECK_INTERVAL_MS, system.getAudioStatus());
    updateStore(stores.conditions, audioStatus);
  }

  async function checkPower(): Promise<void> {
    const power = await readSensor(sensors.power, clock);
    const isAtLimit = power?.isChargingPaused && power.levelPercent >= MIN_CHARGE_LIMIT_PERCENT;
    updateStore(stores.conditions, {
      isBatteryLow:
        power !== null && !power.isPluggedIn && power.levelPercent < LOW_BATTERY_PERCENT,
      chargeLimitPercent: isAtLimit ? power.levelPercent : null,
    });
  }

  function checkConditions(permissionIds: readonly PermissionId[]): void {
    permissions.refreshPermissions(permissionIds);
    if (observerCount > 0 || getActiveDetectorIds(stores.detectors.getState()).length > 0) {
      checkAudio().catch(error => errorLog.logError('audio status', error));
      checkPower();
      checkListeners.forEach(notifyListener => notifyListener());
    }
  }

  const setPolling = createTaskToggle(() => {
    checkConditions(FAULT_PERMISSION_IDS);
    return startInterval(clock, CHECK_INTERVAL_MS, () => checkConditions(FAULT_PERMISSION_IDS));
  });

  function observeConditions(): Unsubscribe {
    observerCount += 1;
    setPolling(true);
    return () => {
      observerCount -= 1;
      setPolling(observerCount > 0);
    };
  }

  system.conditionChanges.subscribe(() => checkConditions(PERMISSION_IDS));
  system.isForeground.subscribe(() => checkConditions(PERMISSION_IDS));
  const setObserving = createTaskToggle(observeConditions);

  return {
    observeConditions,
    effect: ({ state }) => setObserving(isWakeLockNeeded(state.detectors)),
    checks: {
      subscribe(listener) {
        checkListeners.add(listener);
        return () => checkListeners.delete(listener);
      },
    },
  };
}
