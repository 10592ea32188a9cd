import fc, { type Arbitrary } from 'fast-check';
import { DETECTOR_IDS, type DetectorId } from '../../src/models/detector';
import { SOUND_IDS } from '../../src/models/settings';
import { CALL_FAULT_MODES, DEVICE_CALL_NAMES } from '../fakes/callFaults';
import { NO_FAULTS, type PhoneState } from '../fakes/phoneState';
import { ACCELEROMETER_FAULTS, MICROPHONE_FAULTS } from '../fakes/readingFaults';
import { MINUTE_MS } from '../support/testApp';
import type { PhoneAction, PhoneControl } from './phoneActions';
import { ARMABLE_STATE, type Setup } from './simulation';
import type { GuardedAction, UserAction } from './userActions';

export function chooseWeighted<Value>(...choices: [number, Arbitrary<Value>][]): Arbitrary<Value> {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function defineAction<const Type extends string, Fields extends object = object>(
  type: Type,
  fields = {} as { [Name in keyof Fields]: Arbitrary<Fields[Name]> },
): Arbitrary<{ type: Type } & Fields> {
  return fc.record<Fields>(fields).map(values => ({ type, ...(values as Fields) }));
}

/** Their sample streams cost more CPU time than all the rest, so they are activated less often. */
const STREAMING_IDS: DetectorId[] = ['motion', 'clap_find'];
const NON_STREAMING_IDS = DETECTOR_IDS.filter(id => !STREAMING_IDS.includes(id));

const detectorId = fc.constantFrom(...DETECTOR_IDS);
export const detectorIds = chooseWeighted<readonly DetectorId[]>(
  [3, fc.tuple(detectorId)],
  // Alone, it runs without a wake lock or a timer.
  [2, fc.constant(['wrong_password'])],
  [4, fc.subarray(NON_STREAMING_IDS, { minLength: 1 })],
  [2, fc.subarray([...DETECTOR_IDS], { minLength: 1 })],
);

const index = fc.nat(9);
const purpose = fc.constantFrom('stopAlarm', 'turnOff', 'unlockApp', 'changePin');

export const keyFragments = fc.oneof(
  fc.tuple(fc.constantFrom('lapwing', 'events', 'detectors')),
  fc.subarray([
    'events',
    'photos',
    'photoDeletions',
    'incidents',
    'detectors',
    'settings',
    'failCounter',
    'pinAttempts',
    'vehicleMode',
    'heartbeat',
  ]),
);

const preferences = fc.record({
  soundId: fc.constantFrom('siren', 'rooster'),
  volume: chooseWeighted([9, fc.constantFrom(100, 40)], [1, fc.constant(0)]),
  flash: fc.boolean(),
  triggerDelaySec: fc.constantFrom(0, 3, 10),
  photoOnEveryAlarm: fc.boolean(),
});

export const setup: Arbitrary<Setup> = fc.record({
  platform: chooseWeighted<Setup['platform']>([2, fc.constant('android')], [1, fc.constant('ios')]),
  permissions: fc.record({ batteryExemption: fc.constantFrom('granted', 'blocked') }),
  preferences,
});

export const guardedAction = chooseWeighted<GuardedAction>(
  [2, defineAction('setPreferences', { changes: preferences })],
  [1, defineAction('setThreshold', { threshold: fc.integer({ min: 1, max: 3 }) })],
  [2, defineAction('setVehicleMode', { isOn: fc.boolean() })],
  [2, defineAction('deleteEvent', { index })],
  [2, defineAction('deletePhoto', { index })],
  [1, defineAction('deleteIncident', { index })],
  [1, defineAction('clearHistory')],
  [1, defineAction('markAllSeen')],
  [1, defineAction('revokeAdmin')],
);

const attemptCount = fc.integer({ min: 1, max: 6 });

const userAction = chooseWeighted<UserAction>(
  [6, defineAction('activate', { detectorIds })],
  [5, defineAction('enterCorrectPin', { purpose, detectorIds })],
  [3, defineAction('enterWrongPins', { purpose, detectorIds, attemptCount })],
  [2, defineAction('turnOffWithoutPin', { detectorIds })],
  [2, defineAction('stopWithoutPin')],
  [8, guardedAction],
  [1, defineAction('lockApp')],
  [1, defineAction('startPreview', { soundId: fc.constantFrom(...SOUND_IDS) })],
  [1, defineAction('stopPreview')],
);

const environmentChanges: Arbitrary<Partial<PhoneState>> = fc.oneof(
  fc.constant(ARMABLE_STATE),
  fc.record({ isChargerPluggedIn: fc.boolean(), batteryPercent: fc.constantFrom(64, 10) }),
  fc.record({ isChargingPaused: fc.boolean(), batteryPercent: fc.constant(80) }),
  fc.record({ ssid: fc.constantFrom('Home', 'Cafe') }),
  fc.record({ isInCall: fc.boolean() }),
  fc.record({ mediaVolumePercent: fc.constantFrom(80, 0), isMediaVolumeFixed: fc.boolean() }),
);

const faultChanges: Arbitrary<Partial<PhoneState>> = fc.oneof(
  fc.record({ failingReads: keyFragments }),
  { weight: 2, arbitrary: fc.record({ failingWrites: keyFragments }) },
  fc.record({ storageDelayMs: fc.constantFrom(20, 300, 6000) }),
  fc.record({ failingSounds: fc.subarray(['siren' as const, 'rooster' as const]) }),
  fc.record({ photoFault: fc.constantFrom('hang', 'error', 'diskFull') }),
  fc.constantFrom({ areNotificationsFailing: true }, { isServiceRefused: true }),
);

const sensorFaults: Arbitrary<Partial<PhoneState>> = fc.oneof(
  fc.record({
    accelerometerFault: fc.constantFrom(...ACCELEROMETER_FAULTS),
    microphoneFault: fc.constantFrom(...MICROPHONE_FAULTS),
  }),
  fc.record({
    stalledSensors: fc.subarray<PhoneState['stalledSensors'][number]>([
      'accelerometer',
      'microphone',
      'proximity',
      'power',
      'headset',
      'wifi',
      'unlockAttempts',
    ]),
  }),
);

const fault = fc.record({
  mode: fc.constantFrom(...CALL_FAULT_MODES),
  isOnce: fc.boolean(),
  // Under every timeout, over most, and over all but the speaker's longest.
  delayMs: fc.constantFrom(700, 6000, 13_000),
});

const callFault = defineAction('setCallFault', {
  name: fc.constantFrom(...DEVICE_CALL_NAMES),
  fault,
}).filter(
  // A subscription that never starts is indistinguishable from a phone that nobody unlocks.
  action =>
    action.name !== 'sensors.unlockAttempts' || ['throw', 'late'].includes(action.fault.mode),
);

const permissionId = fc.constantFrom(
  'notifications',
  'camera',
  'microphone',
  'location',
  'admin',
  'screenLock',
  'background',
  'doNotDisturb',
  'guidedAccess',
);

/** What is most likely to stop a detector from watching, or its alarm from being heard. */
export const obstacle = chooseWeighted<PhoneAction>(
  [4, defineAction('setPermission', { id: permissionId, status: fc.constant('blocked') })],
  [3, defineAction('setPhone', { changes: sensorFaults })],
  [
    2,
    defineAction('setPhone', {
      changes: fc.constantFrom(
        { isInCall: true },
        { isServiceRefused: true },
        { mediaVolumePercent: 0, isMediaVolumeFixed: true },
      ),
    }),
  ],
  [
    4,
    defineAction('setCallFault', {
      name: fc.constantFrom(
        'notifier.startForegroundService',
        'permissions.checkPermission',
        'speaker.playSound',
        'system.getAudioStatus',
        'system.setWakeLock',
      ),
      fault,
    }),
  ],
);

export const stimulus: Arbitrary<PhoneAction> = defineAction('applyStimulus', { index });

export const control = chooseWeighted<PhoneControl>(
  [4, fc.constantFrom('lockScreen', 'killApp')],
  [3, fc.constantFrom('unlockScreen', 'leaveApp', 'openApp')],
  [2, fc.constantFrom('forceStopApp', 'updateApp', 'rebootPhone')],
);

export const phoneAction = chooseWeighted<PhoneAction>(
  [18, defineAction('useApp', { action: userAction })],
  [14, defineAction('usePhone', { control })],
  [5, stimulus],
  [1, defineAction('probeDetectors')],
  [2, defineAction('failUnlock')],
  [1, defineAction('putDown')],
  [5, defineAction('setPhone', { changes: environmentChanges })],
  [6, defineAction('setPhone', { changes: faultChanges })],
  [8, callFault],
  [4, obstacle],
  [4, defineAction('setPhone', { changes: fc.constant(NO_FAULTS) })],
  [3, defineAction('killAfterWrites', { writeCount: fc.integer({ min: 1, max: 6 }) })],
  [1, defineAction('truncateRecord', { name: fc.constantFrom('events', 'photos') })],
  [
    4,
    defineAction('skipTime', {
      durationMs: fc.constantFrom(4, 9.5, 10, 61).map(minutes => minutes * MINUTE_MS),
    }),
  ],
  [
    2,
    defineAction('shiftWallClock', {
      offsetMs: fc.constantFrom(11, -11, 60, -60).map(minutes => minutes * MINUTE_MS),
    }),
  ],
  [2, defineAction('setPermission', { id: permissionId, status: fc.constant('granted') })],
);
