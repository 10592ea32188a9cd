import type { UnlockAttempt } from '../device/sensors';
import { MAX_LIVE_AGE_MS } from '../models/alarmEvent';
import { hasRebooted } from '../models/boot';
import type { DetectorDefinition, DetectorMonitor, MonitorContext } from './detectorDefinition';

/** An older attempt is recorded without ringing. */
const MAX_RINGING_AGE_MS = 10 * 60_000;

export const wrongPasswordDetector: DetectorDefinition = {
  sensorId: 'unlockAttempts',
  capability: 'reportsUnlockAttempts',
  startMonitor,
};

function startMonitor(context: MonitorContext): DetectorMonitor {
  const { bootId, clock, failCounter, getDetector } = context;

  function resetCounter(): void {
    failCounter.setState({ count: 0, lastFailAt: null });
  }

  /** Its alarm ended just before the kill, or the owner has unlocked the phone after a reboot. */
  function isRestoredCountObsolete(): boolean {
    const counter = failCounter.getState();
    return counter.count >= getDetector().threshold || hasRebooted(counter.bootId, bootId);
  }

  function isOlderThan({ epochMs }: UnlockAttempt, maxAgeMs: number): boolean {
    return clock.getEpochMs() - epochMs > maxAgeMs;
  }

  function isAfterArming({ epochMs }: UnlockAttempt): boolean {
    const armedAt = getDetector().armedAt ?? 0;
    const wasClockSetBack = clock.getEpochMs() < armedAt;
    return epochMs >= armedAt || wasClockSetBack;
  }

  /** `failures` are consecutive. If `isLate`, reaching the threshold leaves a closed event. */
  function countFailures(failures: readonly UnlockAttempt[], isLate: boolean): void {
    const lastFailure = failures.at(-1);
    if (!lastFailure) {
      return;
    }
    const { state, threshold } = getDetector();
    const previousCount = failCounter.getState().count;
    const count = previousCount + failures.length;
    failCounter.setState({ count, lastFailAt: lastFailure.epochMs, bootId });
    if (state === 'armed' && count < threshold) {
      return;
    }

    const isLive = !isLate && !isOlderThan(lastFailure, MAX_LIVE_AGE_MS);
    if (state === 'triggered') {
      context.addFailedAttempts(failures.length);
    } else {
      const { epochMs } = failures[Math.max(0, threshold - previousCount - 1)];
      const reportTrigger = isLate ? context.recordLateTrigger : context.triggerAlarm;
      reportTrigger({
        triggeredAt: epochMs,
        failedAttempts: count,
        note: isLive ? null : 'capture_interrupted',
      });
    }
    if (isLive) {
      context.skipSoundDelay();
    } else if (isLate) {
      resetCounter();
    }
  }

  function handleAttempts(attempts: readonly UnlockAttempt[]): void {
    if (getDetector().state === 'arming') {
      return;
    }
    const failures: UnlockAttempt[] = [];
    for (const attempt of attempts.filter(isAfterArming)) {
      if (attempt.isSuccessful) {
        countFailures(failures.splice(0), true);
        resetCounter();
      } else {
        failures.push(attempt);
      }
    }
    const lateFailures = failures.filter(failure => isOlderThan(failure, MAX_RINGING_AGE_MS));
    const recentFailures = failures.filter(failure => !lateFailures.includes(failure));
    countFailures(lateFailures, true);
    countFailures(recentFailures, false);
  }

  const unsubscribe = context.sensors.unlockAttempts.subscribe(handleAttempts);
  return {
    handleArmed(reason) {
      if (reason !== 'restore' || isRestoredCountObsolete()) {
        resetCounter();
      }
    },
    stop() {
      unsubscribe();
      resetCounter();
    },
  };
}
