import type { CancelTimer } from '../../device/clock';
import type { ServiceContext } from '../serviceContext';
import { getRemainingRingMs } from './activeAlarm';
import type { Effect } from './alarmEngine';

/** The most ring time that a kill can leave uncounted. */
const MAX_TICK_INTERVAL_MS = 3000;

/** Ticks the machine while an event is open: at the delay's end, periodically, and at a timeout. */
export function createTimeoutEffect({ device: { clock }, engine }: ServiceContext): Effect {
  let cancelTimer: CancelTimer | null = null;

  return ({ state }) => {
    const { openEvents, soundDelay, countedUntilMs } = state.activeAlarm;
    cancelTimer?.();
    if (openEvents.length > 0) {
      const intervalMs = Math.min(MAX_TICK_INTERVAL_MS, ...openEvents.map(getRemainingRingMs));
      const dueMs = soundDelay?.endMonotonicMs ?? countedUntilMs + intervalMs;
      cancelTimer = clock.startTimer(Math.max(0, dueMs - clock.getMonotonicMs()), () =>
        engine.dispatch({ type: 'tick' }),
      );
    }
  };
}
