import type { Clock } from '../../device/clock';
import type { Source, Unsubscribe } from '../../device/source';
import { startInterval } from '../../utils/timers';
import type { SensorProfile } from './sensorProfiles';

export const HEALTH_CHECK_INTERVAL_MS = 2000;

export interface ConnectionOptions<Reading> {
  clock: Clock;
  source: Source<Reading>;
  profile: SensorProfile<Reading>;
  onReading(reading: Reading): void;
  onHealthChange(isHealthy: boolean): void;
  onError(error: unknown): void;
}

export interface SensorConnection {
  /** True until a health check fails. */
  isHealthy(): boolean;
  reopen(): void;
  close(): void;
}

/** Opens a sensor, and reopens it after each check interval in which its rule could not judge. */
export function openSensorConnection<Reading>({
  clock,
  source,
  profile,
  onReading,
  onHealthChange,
  onError,
}: ConnectionOptions<Reading>): SensorConnection {
  const isSilenceHealthy = profile.mode === 'onChange' || profile.mode === 'events';
  let subscription: { unsubscribe?: Unsubscribe } | null = null;
  let hasPassedProbe = false;
  let isHealthy = true;

  const cancelChecks = startInterval(clock, HEALTH_CHECK_INTERVAL_MS, () => {
    if (hasPassedProbe) {
      hasPassedProbe = false;
    } else {
      setHealthy(false);
      reopen();
    }
  });

  function setHealthy(value: boolean): void {
    if (isHealthy !== value) {
      isHealthy = value;
      onHealthChange(value);
    }
  }

  function markHealthy(): void {
    hasPassedProbe = true;
    setHealthy(true);
    if (isSilenceHealthy) {
      cancelChecks();
    }
  }

  function subscribe(): void {
    const probeHealth = profile.createHealthProbe?.();
    const ownSubscription: { unsubscribe?: Unsubscribe } = {};
    subscription = ownSubscription;
    try {
      ownSubscription.unsubscribe = source.subscribe(reading => {
        // A subscription whose unsubscribe threw can still be emitting.
        if (subscription !== ownSubscription || profile.isValid?.(reading) === false) {
          return;
        }
        if (probeHealth?.(reading) !== false) {
          markHealthy();
        }
        onReading(reading);
      });
      if (profile.mode === 'events') {
        markHealthy();
      }
    } catch (error) {
      onError(error);
    }
  }

  function unsubscribe(): void {
    try {
      subscription?.unsubscribe?.();
    } catch (error) {
      onError(error);
    }
    subscription = null;
  }

  function reopen(): void {
    unsubscribe();
    subscribe();
  }

  subscribe();
  return {
    isHealthy: () => isHealthy,
    reopen,
    close() {
      cancelChecks();
      unsubscribe();
      setHealthy(true);
    },
  };
}
