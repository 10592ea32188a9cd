import { createSilence, mixIntoLoop, type Signal } from '../synthesis/signal';
import { renderStrike, type Mode } from '../synthesis/tone';

const PITCH_HZ = 880;
const STRIKE_COUNT = 6;
const FIRST_STRIKE_SEC = 0.01;
const STRIKE_INTERVAL_SEC = 0.4;
const MODE_GAIN_VARIATION = 0.3;

// Hum, prime, minor third, fifth and nominal, then the short upper modes of the clapper's impact.
const BELL_MODES: Mode[] = [
  { frequencyRatio: 0.5, gain: 0.04, decaySec: 0.4 },
  { frequencyRatio: 1, gain: 0.18, decaySec: 0.3 },
  { frequencyRatio: 1.19, gain: 0.28, decaySec: 0.22 },
  { frequencyRatio: 1.51, gain: 0.07, decaySec: 0.15 },
  { frequencyRatio: 2.01, gain: 1.5, decaySec: 0.17 },
  { frequencyRatio: 2.63, gain: 0.2, decaySec: 0.07 },
  { frequencyRatio: 2.98, gain: 0.7, decaySec: 0.14 },
  { frequencyRatio: 3.37, gain: 0.2, decaySec: 0.04 },
  { frequencyRatio: 4.1, gain: 0.5, decaySec: 0.09 },
  { frequencyRatio: 4.72, gain: 0.25, decaySec: 0.02 },
  { frequencyRatio: 5.36, gain: 0.3, decaySec: 0.05 },
  { frequencyRatio: 6.71, gain: 0.25, decaySec: 0.03 },
  { frequencyRatio: 8.13, gain: 0.2, decaySec: 0.015 },
];

/** A locomotive's bronze bell, struck at a constant rate. */
export function renderTrain(random: () => number): Signal {
  const loop = createSilence(STRIKE_COUNT * STRIKE_INTERVAL_SEC);
  for (let index = 0; index < STRIKE_COUNT; index += 1) {
    const modes = BELL_MODES.map(mode => ({
      ...mode,
      gain: mode.gain * (1 - MODE_GAIN_VARIATION * random()),
    }));
    const startSec = FIRST_STRIKE_SEC + index * STRIKE_INTERVAL_SEC;
    mixIntoLoop(loop, renderStrike(PITCH_HZ, modes), startSec);
  }
  return loop;
}
