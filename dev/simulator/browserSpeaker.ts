import { FULL_SCALE } from '../../src/detectors/sound/level';
import { MICROPHONE_SAMPLE_RATE_HZ } from '../../src/device/sensors';
import type { PlaybackRequest } from '../../src/device/speaker';
import { SOUND_IDS, type SoundId } from '../../src/models/settings';

const DECODE_SAMPLE_RATE_HZ = 48_000;
/** The sounds are mastered for a theft alarm, and the viewer may be wearing headphones. */
const MASTER_GAIN = 0.3;

export interface BrowserSpeaker {
  getDurationMs(soundId: SoundId): number;
  /** Plays what the simulated speaker is playing. */
  setPlayback(request: PlaybackRequest | undefined): void;
  /** Plays a sound in the simulated room, such as a clap. */
  playSamples(samples: Int16Array): void;
}

export async function loadBrowserSpeaker(): Promise<BrowserSpeaker> {
  const buffers = await Promise.all(SOUND_IDS.map(loadSound));
  const getBuffer = (soundId: SoundId): AudioBuffer => buffers[SOUND_IDS.indexOf(soundId)];
  let context: AudioContext | undefined;
  let playback: { request: PlaybackRequest; source: AudioBufferSourceNode } | undefined;

  // After a reload the browser suspends audio until the viewer interacts with the page.
  window.addEventListener('pointerdown', () => context?.resume(), { capture: true });
  window.addEventListener('keydown', () => context?.resume(), { capture: true });

  function playBuffer(buffer: AudioBuffer, gain: number, loop: boolean): AudioBufferSourceNode {
    context ??= new AudioContext();
    const source = new AudioBufferSourceNode(context, { buffer, loop });
    source.connect(new GainNode(context, { gain })).connect(context.destination);
    source.start();
    return source;
  }

  return {
    getDurationMs: soundId => Math.round(getBuffer(soundId).duration * 1000),
    setPlayback(request) {
      if (request === playback?.request) {
        return;
      }
      playback?.source.stop();
      playback = request && {
        request,
        source: playBuffer(
          getBuffer(request.soundId),
          (MASTER_GAIN * request.volumePercent) / 100,
          request.isLooping,
        ),
      };
    },
    playSamples(samples) {
      const buffer = new AudioBuffer({
        length: samples.length,
        sampleRate: MICROPHONE_SAMPLE_RATE_HZ,
      });
      buffer.copyToChannel(
        Float32Array.from(samples, sample => sample / FULL_SCALE),
        0,
      );
      playBuffer(buffer, 1, false);
    },
  };
}

async function loadSound(soundId: SoundId): Promise<AudioBuffer> {
  const response = await fetch(
    new URL(`../../src/assets/sounds/raw/${soundId}.wav`, import.meta.url),
  );
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: DECODE_SAMPLE_RATE_HZ });
  return decoder.decodeAudioData(await response.arrayBuffer());
}
