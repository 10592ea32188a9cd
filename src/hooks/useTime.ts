import { useCallback, useEffect, useReducer, useState } from 'react';
import type { Countdown } from '../models/countdown';
import { startInterval } from '../utils/timers';
import { useServices } from './useServices';
import { useVisibleEffect } from './useVisibleEffect';

const COUNTDOWN_TICK_MS = 250;
const WALL_CLOCK_TICK_MS = 15_000;

/** The whole seconds left, at least 1, or null without a countdown. */
export function useRemainingSeconds(countdown: Countdown | undefined): number | null {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(
    () => countdown && startInterval(clock, COUNTDOWN_TICK_MS, requestRender),
    [clock, countdown],
  );
  if (!countdown) {
    return null;
  }
  return Math.max(1, Math.ceil((countdown.endMonotonicMs - clock.getMonotonicMs()) / 1000));
}

/** The epoch time, fresh enough for "12 minutes ago" and "Today". */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getEpochMs);
  useVisibleEffect(
    useCallback(() => {
      const updateTime = (): void => setNowMs(clock.getEpochMs());
      updateTime();
      return startInterval(clock, WALL_CLOCK_TICK_MS, updateTime);
    }, [clock]),
  );
  return nowMs;
}
