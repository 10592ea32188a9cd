import { createContour } from './contour';
import { renderSignal, TWO_PI, type Signal } from './signal';

const STRIKE_ATTACK_SEC = 0.001;
// Eight time constants attenuate a mode by 69 dB.
const DECAY_TIME_CONSTANT_COUNT = 8;

/** One vibration mode of a struck object. */
export interface Mode {
  frequencyRatio: number;
  gain: number;
  /** The time constant of the exponential decay. */
  decaySec: number;
}

/** Returns one sample of a periodic wave; `gains[0]` is the gain of the fundamental. */
export function sumHarmonics(phaseCycles: number, gains: number[]): number {
  return gains.reduce(
    (sum, gain, index) => sum + gain * Math.sin(TWO_PI * (index + 1) * phaseCycles),
    0,
  );
}

/** Renders one strike of a bell or bar, until its slowest mode has decayed. */
export function renderStrike(pitchHz: number, modes: Mode[]): Signal {
  const durationSec = DECAY_TIME_CONSTANT_COUNT * Math.max(...modes.map(mode => mode.decaySec));
  const attack = createContour([0, STRIKE_ATTACK_SEC], [0, 1]);
  return renderSignal(durationSec, timeSec => {
    let sample = 0;
    for (const { frequencyRatio, gain, decaySec } of modes) {
      const phaseCycles = pitchHz * frequencyRatio * timeSec;
      sample += gain * Math.exp(-timeSec / decaySec) * Math.sin(TWO_PI * phaseCycles);
    }
    return attack(timeSec) * sample;
  });
}
