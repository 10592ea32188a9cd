import { readSensor, type SharedSensors } from '../../detectors/sensors/sharedSensors';
import type { Source, Unsubscribe } from '../../device/source';
import { isAnyDetectorOn } from '../../models/detector';
import { isWakeLockNeeded } from '../../models/detectorTraits';
import { FAULT_PERMISSION_IDS } from '../../models/fault';
import { PERMISSION_IDS, type PermissionId } from '../../models/permission';
import { LOW_BATTERY_PERCENT, MIN_CHARGE_LIMIT_PERCENT } from '../../models/power';
import type { PhoneConditions } from '../../stores/runtimeStores';
import { updateStore } from '../../stores/stores';
import { createRetryingCall } from '../../utils/retry';
import { createTaskToggle } from '../../utils/taskSet';
import { applyTimeout, startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import type { PermissionService } from '../permissionService';
import { createMonitoredRetryOptions, type ServiceContext } from '../serviceContext';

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
  context: ServiceContext,
  sensors: SharedSensors,
  permissions: PermissionService,
): ConditionMonitor {
  const { stores } = context;
  const { clock, system } = context.device;
  const checkListeners = new Set<() => void>();
  let observerCount = 0;

  function isMonitoring(): boolean {
    return observerCount > 0 || isAnyDetectorOn(stores.detectors.getState());
  }

  /** Resets the store while nothing keeps it current, so that no outdated warning is shown later. */
  function updateConditions(changes: Partial<PhoneConditions> = {}): void {
    updateStore(stores.conditions, isMonitoring() ? changes : stores.conditions.getInitialState());
  }

  const checkAudio = createRetryingCall(
    createMonitoredRetryOptions(context, 'audio status', 'audioStatus'),
    // An answer that arrives after the next check has started is outdated.
    async () =>
      updateConditions(await applyTimeout(clock, CHECK_INTERVAL_MS, system.getAudioStatus())),
  );

  async function checkPower(): Promise<void> {
    const power = await readSensor(sensors.power, clock);
    const isAtLimit = power?.isChargingPaused && power.levelPercent >= MIN_CHARGE_LIMIT_PERCENT;
    updateConditions({
      isBatteryLow:
        power !== null && !power.isPluggedIn && power.levelPercent < LOW_BATTERY_PERCENT,
      chargeLimitPercent: isAtLimit ? power.levelPercent : null,
    });
  }

  function checkConditions(permissionIds: readonly PermissionId[]): void {
    permissions.refreshPermissions(permissionIds);
    if (isMonitoring()) {
      checkAudio();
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
      updateConditions();
    };
  }

  /** The change may have lifted whatever was stopping a sensor. */
  function handleSystemChange(): void {
    Object.values(sensors).forEach(sensor => sensor.retryIfUnhealthy());
    checkConditions(PERMISSION_IDS);
  }

  system.conditionChanges.subscribe(handleSystemChange);
  system.isForeground.subscribe(handleSystemChange);
  const setObserving = createTaskToggle(observeConditions);

  return {
    observeConditions,
    effect({ state }) {
      setObserving(isWakeLockNeeded(state.detectors));
      updateConditions();
    },
    checks: {
      subscribe(listener) {
        checkListeners.add(listener);
        return () => checkListeners.delete(listener);
      },
    },
  };
}
