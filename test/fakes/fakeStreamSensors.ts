import { ACCELEROMETER_INTERVAL_MS, type Sensors } from '../../src/device/sensors';
import { startInterval } from '../../src/utils/timers';
import { convertMsToSampleCount } from '../signals/audioSynthesis';
import type { FakeProcess } from './fakeProcess';
import type { PhoneState } from './phoneState';
import { canReadAccelerometer, isMicrophoneSilenced } from './platformRules';
import { corruptSample, SLOW_RATE_DIVISOR } from './readingFaults';
import { createSensorSource } from './sensorSource';

const BATCH_INTERVAL_MS = 100;

export function createFakeAccelerometer(process: FakeProcess): Sensors['accelerometer'] {
  const { phone, clock, outputs } = process;
  let sampleCount = 0;
  let previousTimeMs = 0;

  return createSensorSource(process, 'accelerometer', ({ emitReading }) => {
    function emitSample(timeMs: number): void {
      const fault = phone.state.getState().accelerometerFault;
      sampleCount += 1;
      if (fault !== 'slowRate' || sampleCount % SLOW_RATE_DIVISOR === 0) {
        const sample = corruptSample(
          { timeMs, ...phone.readAcceleration(timeMs) },
          fault,
          previousTimeMs,
        );
        previousTimeMs = sample.timeMs;
        emitReading(sample);
      }
    }

    function emitBatch(): void {
      if (canReadAccelerometer(phone.state.getState(), outputs.getState())) {
        const startMs = clock.getMonotonicMs() - BATCH_INTERVAL_MS;
        for (let index = 1; index <= BATCH_INTERVAL_MS / ACCELEROMETER_INTERVAL_MS; index++) {
          emitSample(startMs + index * ACCELEROMETER_INTERVAL_MS);
        }
      }
    }

    return [startInterval(clock, BATCH_INTERVAL_MS, emitBatch)];
  });
}

/** On iOS a call ends the recording, and only a new subscription in the foreground starts one. */
export function createFakeMicrophone(process: FakeProcess): Sensors['microphone'] {
  const { phone, clock, outputs } = process;
  const stopRecording = (): void => outputs.setState({ isRecording: false });
  let chunkCount = 0;

  function canRecord({ platform, permissions, isInCall }: PhoneState): boolean {
    return permissions.microphone === 'granted' && !(platform === 'ios' && isInCall);
  }

  return createSensorSource(process, 'microphone', ({ emitReading }) => {
    function emitChunk(): void {
      const state = phone.state.getState();
      const chunk = phone.readAudio(convertMsToSampleCount(BATCH_INTERVAL_MS));
      chunkCount += 1;
      const isDropped = state.microphoneFault === 'slowRate' && chunkCount % SLOW_RATE_DIVISOR > 0;
      const isSilent =
        state.microphoneFault === 'zeros' || isMicrophoneSilenced(state, outputs.getState());
      if (outputs.getState().isRecording && !isDropped) {
        emitReading(isSilent ? chunk.fill(0) : chunk);
      }
    }

    const initialState = phone.state.getState();
    const canStart = initialState.platform === 'android' || initialState.isForeground;
    outputs.setState({ isRecording: canStart && canRecord(initialState) });
    phone.discardAudio();
    return [
      startInterval(clock, BATCH_INTERVAL_MS, emitChunk),
      process.observePhone(canRecord, stopRecording),
      stopRecording,
    ];
  });
}
