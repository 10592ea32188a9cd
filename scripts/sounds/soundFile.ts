import path from 'node:path';
import { WaveFile } from 'wavefile';

import type { SoundId } from '../../src/models/settings';
import { createRandom } from '../../test/signals/random';
import { normalizeLoudness } from './mastering';
import { renderBaby } from './recipes/baby';
import { renderClock } from './recipes/clock';
import { renderDoorbell } from './recipes/doorbell';
import { renderRooster } from './recipes/rooster';
import { renderSiren } from './recipes/siren';
import { renderTrain } from './recipes/train';
import { renderWhistle } from './recipes/whistle';
import { SAMPLE_RATE_HZ, type Signal } from './synthesis/signal';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/sounds/raw');
export const PCM_FULL_SCALE = 32_767;
const CHANNEL_COUNT = 1;
const RANDOM_SEED = 1;

const RENDERERS: Record<SoundId, (random: () => number) => Signal> = {
  siren: renderSiren,
  doorbell: renderDoorbell,
  baby: renderBaby,
  clock: renderClock,
  train: renderTrain,
  whistle: renderWhistle,
  rooster: renderRooster,
};

export function getSoundPath(soundId: SoundId): string {
  return path.join(OUTPUT_DIRECTORY, `${soundId}.wav`);
}

/** Returns the WAV bytes. Each sound has its own generator, so editing one changes no other. */
export function renderSoundFile(soundId: SoundId): Uint8Array {
  const loop = normalizeLoudness(RENDERERS[soundId](createRandom(RANDOM_SEED)));
  const pcmSamples = Int16Array.from(loop, sample => Math.round(sample * PCM_FULL_SCALE));
  const waveFile = new WaveFile();
  waveFile.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, '16', pcmSamples);
  return waveFile.toBuffer();
}
