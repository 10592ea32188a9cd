import fc, { type Arbitrary } from 'fast-check';
import { DETECTOR_IDS } from '../../src/models/detector';
import { SOUND_IDS } from '../../src/models/settings';
import type { PhoneState } from '../fakes/phoneState';
import { MINUTE_MS } from '../support/testApp';
import type { PhoneAction, UserAction } from './actions';
import { CORRECT_PIN, WRONG_PIN } from './simulation';

export interface Step {
  /** If set, the process is killed after that many more writes, in this step or a later one. */
  killAfterWriteCount: number | null;
  action: PhoneAction;
  /** The time that passes after the action. */
  delayMs: number;
}

export const NO_FAULTS: Partial<PhoneState> = {
  failingReads: [],
  failingWrites: [],
  storageDelayMs: 0,
  failingSounds: [],
  stalledSensors: [],
  photoFault: 'none',
  areNotificationsFailing: false,
};

function chooseWeighted<Value>(...choices: [number, Arbitrary<Value>][]): Arbitrary<Value> {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function defineAction<const Type extends string, Fields extends object = object>(
  type: Type,
  fields = {} as { [Name in keyof Fields]: Arbitrary<Fields[Name]> },
): Arbitrary<{ type: Type } & Fields> {
  return fc.record<Fields>(fields).map(values => ({ type, ...(values as Fields) }));
}

const pin = fc.constantFrom(CORRECT_PIN, WRONG_PIN);
const index = fc.nat(9);
const keyFragments = fc.oneof(
  fc.constant(['lapwing']),
  fc.subarray(['events', 'photos', 'detectors', 'settings', 'failCounter', 'pinAttempts']),
);

const userAction = chooseWeighted<UserAction>(
  [8, defineAction('activate', { detectorIds: fc.subarray([...DETECTOR_IDS], { minLength: 1 }) })],
  [10, defineAction('stopWithPin', { pin })],
  [3, defineAction('deactivate', { pin, detectorId: fc.constantFrom(...DETECTOR_IDS) })],
  [1, defineAction('changePin', { pin })],
  [2, defineAction('stopWithoutPin')],
  [1, defineAction('setThreshold', { threshold: fc.integer({ min: 1, max: 3 }) })],
  [
    2,
    defineAction('setPreferences', {
      changes: fc.record({ soundId: fc.constantFrom('siren', 'rooster'), flash: fc.boolean() }),
    }),
  ],
  [2, defineAction('startPreview', { soundId: fc.constantFrom(...SOUND_IDS) })],
  [1, defineAction('stopPreview')],
  [2, defineAction('deleteEvent', { index })],
  [2, defineAction('deletePhoto', { index })],
  [1, defineAction('clearHistory')],
);

const sensorChanges: Arbitrary<Partial<PhoneState>> = fc.oneof(
  fc.record({ isChargerPluggedIn: fc.boolean() }),
  fc.record({ isHeadsetPluggedIn: fc.boolean() }),
  fc.record({ isSensorCovered: fc.boolean() }),
  fc.record({ isWifiConnected: fc.boolean(), ssid: fc.constantFrom('Home', 'Cafe') }),
  fc.record({ batteryPercent: fc.constantFrom(64, 100) }),
  fc.record({ isForeground: fc.boolean() }),
);

const faultChanges: Arbitrary<Partial<PhoneState>> = fc.oneof(
  { weight: 2, arbitrary: fc.record({ failingReads: keyFragments }) },
  { weight: 2, arbitrary: fc.record({ failingWrites: keyFragments }) },
  fc.record({ storageDelayMs: fc.constantFrom(20, 300, 6000) }),
  fc.record({ failingSounds: fc.subarray(['siren' as const, 'rooster' as const]) }),
  fc.record({ photoFault: fc.constantFrom('hang', 'error', 'diskFull') }),
  fc.record({ areNotificationsFailing: fc.constant(true) }),
  fc.record({
    stalledSensors: fc.tuple(fc.constantFrom('accelerometer', 'microphone', 'proximity', 'power')),
  }),
);

const phoneAction = chooseWeighted<PhoneAction>(
  [20, defineAction('useApp', { action: userAction })],
  [8, defineAction('setPhone', { changes: sensorChanges })],
  [6, defineAction('setPhone', { changes: faultChanges })],
  [4, defineAction('setPhone', { changes: fc.constant(NO_FAULTS) })],
  [5, defineAction('failUnlocks', { attemptCount: fc.integer({ min: 1, max: 3 }) })],
  [1, defineAction('unlock')],
  [2, defineAction('lift')],
  [1, defineAction('putDown')],
  [2, defineAction('whistle')],
  [1, defineAction('kill')],
  [3, defineAction('restart')],
  [3, defineAction('restartWithFailingReads', { keyFragments })],
  [2, defineAction('skipTime', { durationMs: fc.constantFrom(4 * MINUTE_MS, 10 * MINUTE_MS) })],
  [
    2,
    defineAction('shiftWallClock', {
      offsetMs: fc.integer({ min: -60 * MINUTE_MS, max: 60 * MINUTE_MS }),
    }),
  ],
  [
    1,
    defineAction('setPermission', {
      id: fc.constantFrom('camera', 'microphone', 'admin', 'notifications'),
      status: fc.constantFrom('granted', 'blocked'),
    }),
  ],
);

const step: Arbitrary<Step> = fc.record({
  killAfterWriteCount: chooseWeighted<number | null>(
    [7, fc.constant(null)],
    [1, fc.integer({ min: 1, max: 6 })],
  ),
  action: phoneAction,
  // Inside a PIN check, a confirmation and a capture, then past a retry and past the countdown.
  delayMs: fc.constantFrom(0, 20, 150, 600, 2600, 5100),
});

/** Starts by arming some detectors, so that short sequences reach an alarm too. */
export const sequence: Arbitrary<Step[]> = fc
  .tuple(
    fc.oneof(fc.subarray([...DETECTOR_IDS]), fc.constant([...DETECTOR_IDS])),
    fc.array(step, { maxLength: 50, size: 'max' }),
  )
  .map(([detectorIds, steps]) => [
    {
      killAfterWriteCount: null,
      action: { type: 'useApp', action: { type: 'activate', detectorIds } },
      delayMs: 5100,
    },
    ...steps,
  ]);
