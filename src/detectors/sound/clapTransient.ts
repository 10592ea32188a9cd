import { ATTACK_RADIUS_MS } from './clapTimbre';
import { getSamplesBetween, SAMPLES_PER_MS, type Frame } from './framer';
import { convertPowerToDb, FULL_SCALE } from './level';

/** The sound starts in the first millisecond that is within 6 dB of the attack's maximum. */
const START_POWER_RATIO = 1 / 4;
/** The rise compares the first RISE_MS with the span from LEAD_MS to GUARD_MS before the start. */
const RISE_MS = 3;
const LEAD_MS = 7;
const GUARD_MS = 2;
/** Long enough to smooth noise, and short enough to separate two contacts. */
const REBOUND_WINDOW_MS = 4;
const REBOUND_HOP_MS = 2;

/** The shape of one impact in time, at a resolution of 1 ms. */
export interface Transient {
  /** The step in level at the start of the sound. */
  riseDb: number;
  /** The largest later rise over the lowest level since the start. */
  reboundDb: number;
}

/** Measures from the attack around `onsetMs` to the end of `frame`. */
export function measureTransient(frame: Frame, onsetMs: number): Transient {
  const powers = measureMillisecondPowers(
    getSamplesBetween(frame, onsetMs - ATTACK_RADIUS_MS - LEAD_MS, frame.timeMs),
  );
  const attackPowers = powers.slice(LEAD_MS, LEAD_MS + 2 * ATTACK_RADIUS_MS);
  const minStartPower = START_POWER_RATIO * Math.max(...attackPowers);
  const startMs = LEAD_MS + attackPowers.findIndex(power => power >= minStartPower);
  return {
    riseDb:
      getMeanLevelDb(powers, startMs, startMs + RISE_MS) -
      getMeanLevelDb(powers, startMs - LEAD_MS, startMs - GUARD_MS),
    reboundDb: measureReboundDb(powers.slice(startMs)),
  };
}

/** Uses the first difference of `samples`: a high-pass filter that does not smear a transient. */
function measureMillisecondPowers(samples: Int16Array): number[] {
  const powers: number[] = [];
  let previousSample = samples[0];
  for (let offset = 0; offset < samples.length; offset += SAMPLES_PER_MS) {
    let energy = 0;
    for (let index = offset; index < offset + SAMPLES_PER_MS; index += 1) {
      const difference = samples[index] - previousSample;
      energy += difference * difference;
      previousSample = samples[index];
    }
    powers.push(energy / (SAMPLES_PER_MS * FULL_SCALE ** 2));
  }
  return powers;
}

function measureReboundDb(powers: number[]): number {
  let lowestDb = Infinity;
  let reboundDb = 0;
  for (let endMs = REBOUND_WINDOW_MS; endMs <= powers.length; endMs += REBOUND_HOP_MS) {
    const levelDb = getMeanLevelDb(powers, endMs - REBOUND_WINDOW_MS, endMs);
    lowestDb = Math.min(lowestDb, levelDb);
    reboundDb = Math.max(reboundDb, levelDb - lowestDb);
  }
  return reboundDb;
}

function getMeanLevelDb(powers: number[], startMs: number, endMs: number): number {
  const energy = powers.slice(startMs, endMs).reduce((sum, power) => sum + power);
  return convertPowerToDb(energy / (endMs - startMs));
}
