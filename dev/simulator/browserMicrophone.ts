import { MICROPHONE_SAMPLE_RATE_HZ } from '../../src/device/sensors';
import { convertToPcm } from '../../test/signals/audioSynthesis';

const CHUNK_SAMPLE_COUNT = 1024;

/** Streams the computer's microphone, unprocessed like a phone's. Resolves with a stop function. */
export async function startBrowserMicrophone(
  onSamples: (samples: Int16Array) => void,
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate: MICROPHONE_SAMPLE_RATE_HZ });
  const processor = context.createScriptProcessor(CHUNK_SAMPLE_COUNT, 1, 1);
  processor.onaudioprocess = ({ inputBuffer }) =>
    onSamples(convertToPcm(Float64Array.from(inputBuffer.getChannelData(0))));
  context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
  return () => {
    stream.getTracks().forEach(track => track.stop());
    context.close();
  };
}
