import AudioRecord from 'react-native-audio-record';
import { MICROPHONE_SAMPLE_RATE_HZ } from '../device/sensors';
import type { Source } from '../device/source';
import { createTaskQueue } from '../utils/promises';
import type { AudioSession } from './audioSession';
import { applyNativeTimeout } from './nativeTimeout';
import { decodePcmChunk } from './pcmChunk';
import { reportError } from './systemLog';

/** The library is patched to write no file and to leave the iOS audio session to the app. */
export function createMicrophone(audioSession: AudioSession): Source<Int16Array> {
  const enqueueTask = createTaskQueue();
  let hasSubscriber = false;

  async function startRecorder(): Promise<void> {
    await audioSession.setRecording(true);
    AudioRecord.init({ sampleRate: MICROPHONE_SAMPLE_RATE_HZ, channels: 1, bitsPerSample: 16 });
    AudioRecord.start();
  }

  async function stopRecorder(): Promise<void> {
    await applyNativeTimeout(AudioRecord.stop()).catch(reportError);
    // A resubscription keeps the session: iOS does not activate one from the background.
    if (!hasSubscriber) {
      await audioSession.setRecording(false);
    }
  }

  return {
    subscribe(listener) {
      hasSubscriber = true;
      const subscription = AudioRecord.on('data', chunk => listener(decodePcmChunk(chunk)));
      enqueueTask(startRecorder).catch(reportError);
      return () => {
        hasSubscriber = false;
        subscription.remove();
        enqueueTask(stopRecorder).catch(reportError);
      };
    },
  };
}
