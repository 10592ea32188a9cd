import assert from 'node:assert/strict';
import type { AlarmEvent } from '../../../src/models/alarmEvent';
import { observeAlarmSoundRequests } from '../alarmSoundRequests';
import { DOWNTIME_DELAY_MS, isTheftEvent } from '../rules';
import type { Invariant, Simulation } from '../simulation';

/** How precisely the app is expected to know when a downtime started, and when it ended. */
const DOWNTIME_TOLERANCE_MS = 15_000;
const MIN_DOWNTIME_MS = 60_000 - DOWNTIME_TOLERANCE_MS;

/** The silence between the opening of an alarm and the request for its sound. */
interface Delay {
  startMs: number;
  minMs: number;
  maxMs: number;
}

/**
 * The sound is requested exactly when the alarm's delay ends. It then plays, on a working speaker,
 * for as long as an event is open and no longer.
 */
export function createSoundStartInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  const { clock } = app.phone;
  const knownEventIds = new Set<string>();
  let phase: 'idle' | Delay | 'sounding' = 'idle';
  /** When the app last ran with its detectors restored. */
  let lastRunEpochMs = clock.getEpochMs();
  /** The run time at which the wall clock last showed a downtime. */
  let downtimeEndMs = -Infinity;

  function detectDowntime(): void {
    if (Math.abs(clock.getEpochMs() - lastRunEpochMs) > MIN_DOWNTIME_MS) {
      downtimeEndMs = simulation.runTimeMs;
    }
  }

  function createDelay(events: AlarmEvent[]): Delay {
    const startMs = clock.getMonotonicMs();
    const event = events.find(isTheftEvent);
    if (!event) {
      return { startMs, minMs: 0, maxMs: 0 };
    }
    const isResumed = knownEventIds.has(event.id);
    const ageMs = clock.getEpochMs() - event.triggeredAt;
    if (event.detectorId === 'wrong_password' && !isResumed) {
      return { startMs, minMs: 0, maxMs: ageMs === 0 ? 0 : DOWNTIME_DELAY_MS };
    }
    detectDowntime();
    const followsDowntime =
      simulation.runTimeMs - downtimeEndMs <= DOWNTIME_DELAY_MS + DOWNTIME_TOLERANCE_MS;
    const minMs = isResumed ? 0 : app.services.stores.settings.getState().triggerDelaySec * 1000;
    return { startMs, minMs, maxMs: followsDowntime ? DOWNTIME_DELAY_MS : minMs };
  }

  /** The timers are the process's own, so that they are suspended with it. */
  function startDelay(delay: Delay): void {
    const { startTimer } = app.process.clock;
    const assertEnded = simulation.deferErrors(() =>
      assert.notEqual(phase, delay, `Sound was not requested after a delay of ${delay.maxMs} ms`),
    );
    phase = delay;
    startTimer(delay.maxMs, () => startTimer(1, assertEnded));
  }

  function handleEventsChange(): void {
    const openEvents = simulation.getOpenEvents();
    // Of the events that an earlier process left open, only theft events resume.
    const shouldRing = openEvents.some(
      event => isTheftEvent(event) || !knownEventIds.has(event.id),
    );
    if (openEvents.length === 0) {
      phase = 'idle';
    } else if (phase === 'idle' && shouldRing) {
      startDelay(createDelay(openEvents));
    }
    openEvents.forEach(({ id }) => knownEventIds.add(id));
  }

  function handleSoundRequest(): void {
    assert.notEqual(phase, 'idle', 'Sound was requested with no open event');
    const hasWrongCode = app.getDetectorState('wrong_password') === 'triggered';
    if (typeof phase === 'object' && !hasWrongCode) {
      const delayMs = clock.getMonotonicMs() - phase.startMs;
      assert.ok(
        delayMs >= phase.minMs,
        `Sound started ${delayMs} ms into a ${phase.minMs} ms delay`,
      );
    }
    phase = 'sounding';
  }

  return {
    observeProcess() {
      phase = 'idle';
      // Without working storage the app cannot know when it last ran.
      if (!simulation.isHealthy('storage')) {
        lastRunEpochMs = -Infinity;
      }
      simulation.observeStore(app.services.stores.events, handleEventsChange);
      observeAlarmSoundRequests(simulation, handleSoundRequest);
    },
    checkPhone: detectDowntime,
    checkApp() {
      if (simulation.isRecordRead('detectors')) {
        lastRunEpochMs = clock.getEpochMs();
      }
      if (simulation.isHealthy('speaker')) {
        const isPlaying = app.getOutputs().playbacks.some(({ isLooping }) => isLooping);
        assert.equal(isPlaying, phase === 'sounding', `Alarm sound has isPlaying=${isPlaying}`);
      }
    },
  };
}
