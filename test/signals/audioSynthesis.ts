import { MICROPHONE_SAMPLE_RATE_HZ } from '../../src/device/sensors';
import { createRandom } from './random';

const MAX_PCM_VALUE = 32_767;

/** Samples at the microphone's rate, where 1 is full scale. */
export type Waveform = Float64Array;

export function convertMsToSampleCount(durationMs: number): number {
  return Math.round((durationMs * MICROPHONE_SAMPLE_RATE_HZ) / 1000);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function renderWaveform(
  durationMs: number,
  getSample: (timeMs: number) => number,
): Waveform {
  return new Float64Array(convertMsToSampleCount(durationMs)).map((_, index) =>
    getSample((index * 1000) / MICROPHONE_SAMPLE_RATE_HZ),
  );
}

/** Returns a generator of white noise with an RMS of 1. */
export function createNoise(seed: number): () => number {
  const random = createRandom(seed);
  const range = Math.sqrt(12);
  return () => (random() - 0.5) * range;
}

/** Returns a generator of a sine wave whose frequency may change at each sample. */
export function createOscillator(): (frequencyHz: number) => number {
  let phase = 0;
  return frequencyHz => {
    phase += (2 * Math.PI * frequencyHz) / MICROPHONE_SAMPLE_RATE_HZ;
    return Math.sin(phase);
  };
}

export function sumSines(frequenciesHz: number[], timeMs: number): number {
  return frequenciesHz.reduce(
    (sum, frequencyHz) => sum + Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000),
    0,
  );
}

/** Returns a two-pole band-pass filter with a gain of about 1 at `centerHz`. */
export function createBandPass(centerHz: number, bandwidthHz: number): (input: number) => number {
  const radius = Math.exp((-Math.PI * bandwidthHz) / MICROPHONE_SAMPLE_RATE_HZ);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * centerHz) / MICROPHONE_SAMPLE_RATE_HZ);
  let delay1 = 0;
  let delay2 = 0;
  return input => {
    const delay0 = input + feedback * delay1 - radius ** 2 * delay2;
    const output = ((delay0 - delay2) * (1 - radius ** 2)) / 2;
    delay2 = delay1;
    delay1 = delay0;
    return output;
  };
}

export function normalizePeak(waveform: Waveform, peakDbfs: number): Waveform {
  const peak = waveform.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = convertDbToGain(peakDbfs) / peak;
  return waveform.map(sample => sample * gain);
}

/** Converts to 16-bit samples, clipping at full scale as a microphone does. */
export function convertToPcm(waveform: Waveform): Int16Array {
  return new Int16Array(
    waveform.map(sample => Math.round(Math.max(-1, Math.min(1, sample)) * MAX_PCM_VALUE)),
  );
}

export function delaySamples(samples: Int16Array, delayMs: number): Int16Array {
  return concatSamples(new Int16Array(convertMsToSampleCount(delayMs)), samples);
}

export function concatSamples(...parts: Int16Array[]): Int16Array {
  const samples = new Int16Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Plays `layers` together. The result is as long as the longest layer. */
export function mixSamples(...layers: Int16Array[]): Int16Array {
  const mix = new Float64Array(Math.max(...layers.map(layer => layer.length)));
  for (const layer of layers) {
    layer.forEach((sample, index) => {
      mix[index] += sample / MAX_PCM_VALUE;
    });
  }
  return convertToPcm(mix);
}

export function splitIntoChunks(samples: Int16Array, chunkLength: number): Int16Array[] {
  return Array.from({ length: Math.ceil(samples.length / chunkLength) }, (_, index) =>
    samples.subarray(index * chunkLength, (index + 1) * chunkLength),
  );
}
