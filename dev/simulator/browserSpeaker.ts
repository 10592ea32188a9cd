import { FULL_SCALE } from '../../src/detectors/sound/level';
import { MICROPHONE_SAMPLE_RATE_HZ } from '../../src/device/sensors';
import type { PlaybackRequest } from '../../src/device/speaker';
import { SOUND_IDS, type SoundId } from '../../src/models/settings';

const DECODE_SAMPLE_RATE_HZ = 48_000;
/** The sounds are mastered for a theft alarm, and the viewer may be wearing headphones. */
const MASTER_GAIN = 0.3;

export interface BrowserSpeaker {
  getDurationMs(soundId: SoundId): number;
  /** Follows the simulated speaker. While a sound plays, a `request` changes only its volume. */
  setPlayback(request: PlaybackRequest | undefined): void;
  /** Plays a sound in the simulated room, such as a clap. */
  playSamples(samples: Int16Array): void;
}

interface AudioNodes {
  source: AudioBufferSourceNode;
  amplifier: GainNode;
}

export async function loadBrowserSpeaker(): Promise<BrowserSpeaker> {
  const buffers = await Promise.all(SOUND_IDS.map(loadSound));
  const getBuffer = (soundId: SoundId): AudioBuffer => buffers[SOUND_IDS.indexOf(soundId)];
  let context: AudioContext | undefined;
  let playback: AudioNodes | undefined;

  // After a reload the browser suspends audio until the viewer interacts with the page.
  window.addEventListener('pointerdown', () => context?.resume(), { capture: true });
  window.addEventListener('keydown', () => context?.resume(), { capture: true });

  function playBuffer(buffer: AudioBuffer, loop: boolean): AudioNodes {
    context ??= new AudioContext();
    const source = new AudioBufferSourceNode(context, { buffer, loop });
    const amplifier = new GainNode(context);
    source.connect(amplifier).connect(context.destination);
    source.start();
    return { source, amplifier };
  }

  return {
    getDurationMs: soundId => Math.round(getBuffer(soundId).duration * 1000),
    setPlayback(request) {
      if (request) {
        playback ??= playBuffer(getBuffer(request.soundId), request.isLooping);
        playback.amplifier.gain.value = (MASTER_GAIN * request.volumePercent) / 100;
      } else {
        playback?.source.stop();
        playback = undefined;
      }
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
      playBuffer(buffer, false);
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
