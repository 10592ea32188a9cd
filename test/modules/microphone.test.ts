import { fromByteArray } from 'base64-js';
import { createDeferred } from '../../src/utils/promises';
import { PLATFORMS } from './native/nativeFakes';
import { createPendingPromise, emitDeviceEvent } from './native/nativeEvents';
import {
  advanceTime,
  createPhone,
  flushPromises,
  HANG_RECOVERY_MS,
  recordValues,
} from './phoneHarness';

function emitChunk(bytes: number[]): void {
  emitDeviceEvent('data', fromByteArray(Uint8Array.from(bytes)));
}

test.each(PLATFORMS)('%s records 16 kHz mono 16-bit PCM', async platform => {
  const { device, native } = createPhone(platform);

  await recordValues(device.sensors.microphone);

  const expectedOptions = { sampleRate: 16_000, channels: 1, bitsPerSample: 16 };
  expect(native.RNAudioRecord.init).toHaveBeenCalledWith(expectedOptions);
  expect(native.RNAudioRecord.start).toHaveBeenCalledTimes(1);
});

test.each([
  { bytes: [0x01, 0x00, 0xff, 0x7f, 0x00, 0x80], expectedSamples: [1, 32767, -32768] },
  { bytes: [0xff, 0xff, 0x12], expectedSamples: [-1] },
  { bytes: [], expectedSamples: [] },
])('bytes $bytes decode to samples $expectedSamples', async ({ bytes, expectedSamples }) => {
  const { values } = await recordValues(createPhone('android').device.sensors.microphone);

  emitChunk(bytes);

  expect(Array.from(values[0])).toEqual(expectedSamples);
});

test('unsubscribing stops the recorder and its chunks', async () => {
  const { device, native } = createPhone('android');
  const { values, unsubscribe } = await recordValues(device.sensors.microphone);

  unsubscribe();
  emitChunk([1, 0]);
  await flushPromises();

  expect(native.RNAudioRecord.stop).toHaveBeenCalledTimes(1);
  expect(values).toEqual([]);
});

test('resubscribing restarts the recorder only after it has stopped', async () => {
  const { device, native } = createPhone('android');
  const stopResult = createDeferred();
  native.RNAudioRecord.stop.mockReturnValue(stopResult.promise);
  const { unsubscribe } = await recordValues(device.sensors.microphone);

  unsubscribe();
  await recordValues(device.sensors.microphone);
  expect(native.RNAudioRecord.start).toHaveBeenCalledTimes(1);

  stopResult.resolve();
  await flushPromises();
  expect(native.RNAudioRecord.start).toHaveBeenCalledTimes(2);
});

test('a stop that hangs does not block the next start', async () => {
  const { device, native } = createPhone('android');
  native.RNAudioRecord.stop.mockImplementationOnce(createPendingPromise);
  const { unsubscribe } = await recordValues(device.sensors.microphone);

  unsubscribe();
  await recordValues(device.sensors.microphone);
  await advanceTime(HANG_RECOVERY_MS);

  expect(native.RNAudioRecord.start).toHaveBeenCalledTimes(2);
});
