import { isAnyTheftDetectorOn } from '../../models/detectorTraits';
import { MIN_REPORTED_WRONG_PIN_COUNT } from '../../models/pin';
import { areRecordsRead } from '../../stores/stores';
import { saveIncident } from '../history/incidents';
import type { PersistenceService } from '../persistence/persistenceService';
import type { ServiceContext } from '../serviceContext';
import { createPinLockout } from './pinLockout';

const MAX_WRONG_COUNT = 5;
const IDLE_RESET_MS = 10 * 60_000;
const CONFIRMATION_INTERVAL_MS = 30 * 24 * 60 * 60_000;
/** Long enough for the activation that follows a PIN prompt to check its preconditions. */
const RECENT_PIN_MS = 3000;

/** Counts the attempts at every PIN prompt. */
export interface AttemptTracker {
  isLockedOut(): boolean;
  /**
   * True if activating a theft detector needs the PIN: the owner may have forgotten it, or the
   * detectors' stored state is unknown and activating one could replace its armed state.
   */
  isConfirmationNeeded(): boolean;
  /** Counts an attempt as wrong before it is hashed, so that killing the app cannot undo it. */
  beginAttempt(): void;
  recordWrongPin(): void;
  recordCorrectPin(): void;
  /** Applies the stored attempts. Call it after each load of records. */
  restoreAttempts(): void;
}

export function createAttemptTracker(
  context: ServiceContext,
  persistence: PersistenceService,
): AttemptTracker {
  const { stores, engine } = context;
  const { clock } = context.device;
  const { pinAttempts } = stores;
  const lockout = createPinLockout(context);
  let lastCorrectMonotonicMs: number | null = null;
  let hasCheckedStorage = false;

  /** The monotonic clock restarts only at a reboot, which takes as long as a lockout. */
  function getIdleMs(): number {
    const nowMs = clock.getMonotonicMs();
    return Math.abs(nowMs - (pinAttempts.getState().lastAttemptMonotonicMs ?? nowMs));
  }

  function mayHaveForgottenPin(): boolean {
    const { wrongCount, streakCount, lastCorrectAt } = pinAttempts.getState();
    const unusedMs = lastCorrectAt === null ? 0 : clock.getEpochMs() - lastCorrectAt;
    const wasLastAttemptWrong = wrongCount > 0 || streakCount > 0;
    return lockout.isActive() || wasLastAttemptWrong || unusedMs >= CONFIRMATION_INTERVAL_MS;
  }

  function hasRecentCorrectPin(): boolean {
    return clock.getMonotonicMs() - (lastCorrectMonotonicMs ?? -Infinity) <= RECENT_PIN_MS;
  }

  function enforceLimit(): void {
    if (pinAttempts.getState().wrongCount >= MAX_WRONG_COUNT) {
      lockout.startLockout();
    }
  }

  /** A streak that an open event has counted in full needs no entry of its own. */
  function extendStreak(): void {
    const endedAt = clock.getEpochMs();
    const startedAt = pinAttempts.getState().streakStartedAt ?? endedAt;
    const wrongPinCount = pinAttempts.getState().streakCount + 1;
    pinAttempts.setState({ streakCount: wrongPinCount, streakStartedAt: startedAt });
    const { openEvents } = stores.activeAlarm.getState();
    const isOnEvent = openEvents.some(event => event.wrongPinCount >= wrongPinCount);
    if (wrongPinCount >= MIN_REPORTED_WRONG_PIN_COUNT && !isOnEvent) {
      const id = `wrong-pins-${startedAt}`;
      saveIncident(stores, {
        id,
        kind: 'wrong_pins',
        startedAt,
        endedAt,
        wrongPinCount,
        isSeen: false,
      });
    }
  }

  /** If the count cannot be read or written, the previous process may have been locked out. */
  async function lockOutUnlessStorable(): Promise<void> {
    if (!(await persistence.saveRecord('pinAttempts')) && lastCorrectMonotonicMs === null) {
      lockout.startLockout();
    }
  }

  return {
    isLockedOut: lockout.isActive,
    isConfirmationNeeded: () =>
      mayHaveForgottenPin() || (!areRecordsRead(stores, 'detectors') && !hasRecentCorrectPin()),
    beginAttempt() {
      const previousCount = getIdleMs() >= IDLE_RESET_MS ? 0 : pinAttempts.getState().wrongCount;
      pinAttempts.setState({
        wrongCount: previousCount + 1,
        lastAttemptMonotonicMs: clock.getMonotonicMs(),
      });
    },
    recordWrongPin() {
      engine.dispatch({ type: 'countWrongPin' });
      extendStreak();
      enforceLimit();
    },
    recordCorrectPin() {
      lastCorrectMonotonicMs = clock.getMonotonicMs();
      pinAttempts.setState({
        wrongCount: 0,
        streakCount: 0,
        streakStartedAt: null,
        lastCorrectAt: clock.getEpochMs(),
      });
    },
    restoreAttempts() {
      enforceLimit();
      // Without a stored time, the confirmation interval starts now.
      if (areRecordsRead(stores, 'pinAttempts') && pinAttempts.getState().lastCorrectAt === null) {
        pinAttempts.setState({ lastCorrectAt: clock.getEpochMs() });
      }
      if (!hasCheckedStorage && isAnyTheftDetectorOn(stores.detectors.getState())) {
        hasCheckedStorage = true;
        lockOutUnlessStorable();
      }
    },
  };
}
