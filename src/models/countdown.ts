export interface Countdown {
  endMonotonicMs: number;
  durationMs: number;
}

/** The silence between a theft trigger and its sound. It is not stored, so a restart forfeits it. */
export interface SoundDelay extends Countdown {
  /** 'downtime': the app was not running, so the holder is most likely the owner. */
  reason: 'trigger_delay' | 'downtime';
}

export function createCountdown(startMonotonicMs: number, durationMs: number): Countdown {
  return { endMonotonicMs: startMonotonicMs + durationMs, durationMs };
}
