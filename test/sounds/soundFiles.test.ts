import { readdirSync, readFileSync, statSync } from 'node:fs';
import { WaveFile } from 'wavefile';

import { measureLoudnessLufs, measureTruePeaks } from '../../scripts/sounds/metering';
import {
  getSoundPath,
  OUTPUT_DIRECTORY,
  PCM_FULL_SCALE,
  renderSoundFile,
} from '../../scripts/sounds/soundFile';
import { type Signal } from '../../scripts/sounds/synthesis/signal';
import { SOUND_IDS } from '../../src/models/settings';
import { convertDbToGain } from '../signals/audioSynthesis';
import { measureBandShare, measurePeak, measureSeamClickRatio } from './analysis';

const WAVE_FORMAT_PCM = 1;

function readSignal(soundPath: string): Signal {
  const pcmSamples = new WaveFile(readFileSync(soundPath)).getSamples();
  return pcmSamples.map(sample => sample / PCM_FULL_SCALE);
}

test('the output directory holds exactly one file per sound', () => {
  const expectedNames = SOUND_IDS.map(soundId => `${soundId}.wav`);

  expect(readdirSync(OUTPUT_DIRECTORY).sort()).toEqual(expectedNames.sort());
});

describe.each(SOUND_IDS)('%s.wav', soundId => {
  const soundPath = getSoundPath(soundId);

  test('is mono 16-bit PCM at 24 kHz', () => {
    expect(new WaveFile(readFileSync(soundPath)).fmt).toMatchObject({
      audioFormat: WAVE_FORMAT_PCM,
      numChannels: 1,
      bitsPerSample: 16,
      sampleRate: 24_000,
    });
  });

  test('is smaller than 200 kB', () => {
    expect(statSync(soundPath).size).toBeLessThan(200_000);
  });

  test('has no click at the loop seam', () => {
    expect(measureSeamClickRatio(readSignal(soundPath))).toBeLessThan(1.1);
  });

  test('has a loudness of -7 LUFS', () => {
    expect(measureLoudnessLufs(readSignal(soundPath))).toBeCloseTo(-7, 1);
  });

  test('has a true peak below -0.4 dBTP', () => {
    const truePeak = measurePeak(measureTruePeaks(readSignal(soundPath)));

    expect(truePeak).toBeLessThan(convertDbToGain(-0.4));
  });

  test('has over 90% of its energy between 700 Hz and 5 kHz', () => {
    expect(measureBandShare(readSignal(soundPath), 700, 5000)).toBeGreaterThan(0.9);
  });

  test('equals the output of `npm run sounds`', () => {
    expect(readFileSync(soundPath).equals(renderSoundFile(soundId))).toBe(true);
  });
});
