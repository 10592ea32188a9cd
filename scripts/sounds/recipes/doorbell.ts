import { createSilence, mixIntoLoop, type Signal } from '../synthesis/signal';
import { renderStrike, type Mode } from '../synthesis/tone';

const LOOP_DURATION_SEC = 1.45;
// E6 and C6, an octave above a household chime, whose notes a phone's speaker barely reproduces.
const DING = { startSec: 0.01, pitchHz: 1318.5 };
const DONG = { startSec: 0.6, pitchHz: 1046.5 };

// The bending modes of a free bar. The detuned pair beats slowly, like a bar over its resonator.
const BAR_MODES: Mode[] = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.3 },
  { frequencyRatio: 1.004, gain: 0.08, decaySec: 0.3 },
  { frequencyRatio: 2.756, gain: 0.35, decaySec: 0.2 },
  { frequencyRatio: 5.404, gain: 0.2, decaySec: 0.04 },
];

/** A two-bar door chime: a falling major third. */
export function renderDoorbell(): Signal {
  const loop = createSilence(LOOP_DURATION_SEC);
  for (const { startSec, pitchHz } of [DING, DONG]) {
    mixIntoLoop(loop, renderStrike(pitchHz, BAR_MODES), startSec);
  }
  return loop;
}
