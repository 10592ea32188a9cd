import { convertDbToGain } from '../../../test/signals/audioSynthesis';
import { measurePower, mixIntoLoop, type Signal } from './signal';

const REFLECTION_COUNT = 300;
const PRE_DELAY_SEC = 0.008;
const TAIL_DURATION_SEC = 0.25;
const TAIL_END_LEVEL_DB = -50;

/** Returns `loop` with random, decaying reflections whose power is `levelDb` relative to it. */
export function addReverb(loop: Signal, levelDb: number, random: () => number): Signal {
  const reflections = new Float64Array(loop.length);
  for (let index = 0; index < REFLECTION_COUNT; index += 1) {
    const tailFraction = (index + random()) / REFLECTION_COUNT;
    const polarity = random() < 0.5 ? -1 : 1;
    const gain = polarity * convertDbToGain(tailFraction * TAIL_END_LEVEL_DB);
    mixIntoLoop(reflections, loop, PRE_DELAY_SEC + tailFraction * TAIL_DURATION_SEC, gain);
  }
  const wetGain =
    convertDbToGain(levelDb) * Math.sqrt(measurePower(loop) / measurePower(reflections));
  return loop.map((sample, index) => sample + wetGain * reflections[index]);
}
