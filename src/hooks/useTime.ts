import { useCallback, useEffect, useReducer } from 'react';
import { formatDay, formatRelativeTime, type TimeFormatter } from '../content/format';
import type { Countdown } from '../models/countdown';
import { startInterval } from '../utils/timers';
import { useDisplay, useTimeFormatter } from './useDisplay';
import { useServices } from './useServices';
import { useVisibleEffect } from './useVisibleEffect';

const COUNTDOWN_TICK_MS = 250;
const WALL_CLOCK_TICK_MS = 15_000;

function useRenderRequest(): () => void {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  return requestRender;
}

/** The whole seconds left, at least 1, or null without a countdown. */
export function useRemainingSeconds(countdown: Countdown | undefined): number | null {
  const { clock } = useServices();
  const requestRender = useRenderRequest();
  useEffect(
    () => countdown && startInterval(clock, COUNTDOWN_TICK_MS, requestRender),
    [clock, countdown, requestRender],
  );
  if (!countdown) {
    return null;
  }
  return Math.max(1, Math.ceil((countdown.endMonotonicMs - clock.getMonotonicMs()) / 1000));
}

/** The epoch time. It renders again often enough for "12 minutes ago" and "Today". */
export function useNowMs(): number {
  const { clock } = useServices();
  const requestRender = useRenderRequest();
  useVisibleEffect(
    useCallback(() => {
      requestRender();
      return startInterval(clock, WALL_CLOCK_TICK_MS, requestRender);
    }, [clock, requestRender]),
  );
  return clock.getEpochMs();
}

/** "2:14 PM", or "2:14 PM yesterday" once the day has changed. */
export function useRelativeTimeFormatter(): TimeFormatter {
  const nowMs = useNowMs();
  const { uses24HourClock } = useDisplay();
  return epochMs => formatRelativeTime(epochMs, nowMs, uses24HourClock);
}

/** "Today at 2:14 PM". */
export function useDateTimeFormatter(): TimeFormatter {
  const nowMs = useNowMs();
  const formatTime = useTimeFormatter();
  return epochMs => `${formatDay(epochMs, nowMs)} at ${formatTime(epochMs)}`;
}
