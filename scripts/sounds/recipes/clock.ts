import { createContour } from '../synthesis/contour';
import { createSilence, mixIntoLoop, renderSignal, type Signal } from '../synthesis/signal';
import { sumHarmonics } from '../synthesis/tone';

// A quartz clock divides its 32,768 Hz crystal by 16 to drive the buzzer.
const PITCH_HZ = 2048;
const HARMONIC_GAINS = [1, 0.25, 0.2];
const BEEP_DURATION_SEC = 0.08;
const BEEP_INTERVAL_SEC = 0.125;
const BEEPS_PER_GROUP = 4;
const GROUP_INTERVAL_SEC = 0.875;
const GROUP_COUNT = 2;
const BEEP_GAIN = createContour([0, 0.003, 0.07, BEEP_DURATION_SEC], [0, 1, 1, 0]);

/** A quartz alarm clock: groups of four beeps. */
export function renderClock(): Signal {
  const beep = renderSignal(
    BEEP_DURATION_SEC,
    timeSec => BEEP_GAIN(timeSec) * sumHarmonics(PITCH_HZ * timeSec, HARMONIC_GAINS),
  );
  const loop = createSilence(GROUP_COUNT * GROUP_INTERVAL_SEC);
  for (let groupIndex = 0; groupIndex < GROUP_COUNT; groupIndex += 1) {
    for (let beepIndex = 0; beepIndex < BEEPS_PER_GROUP; beepIndex += 1) {
      mixIntoLoop(loop, beep, groupIndex * GROUP_INTERVAL_SEC + beepIndex * BEEP_INTERVAL_SEC);
    }
  }
  return loop;
}
