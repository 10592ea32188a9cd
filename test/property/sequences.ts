import fc, { type Arbitrary } from 'fast-check';
import { DETECTOR_IDS } from '../../src/models/detector';
import type { PhoneState } from '../fakes/phoneState';
import { MINUTE_MS } from '../support/testApp';
import {
  chooseWeighted,
  control,
  detectorIds,
  guardedAction,
  keyFragments,
  obstacle,
  phoneAction,
  stimulus,
} from './arbitraries';
import type { PinCall } from './authorization';
import type { PhoneAction, PhoneControl } from './phoneActions';
import { ARMABLE_STATE } from './simulation';
import type { UserAction } from './userActions';

export interface Step {
  action: PhoneAction;
  /** The time that passes after the action. */
  delayMs: number;
}

const PIN_CHECK_MS = 50;
const TRIGGER_MS = 2600;
const COUNTDOWN_MS = 5100;

// Inside a PIN check, a confirmation and a capture, then past a retry and past the countdown.
const delay = fc.constantFrom(0, 20, 150, 600, TRIGGER_MS, COUNTDOWN_MS);

type Steps = Arbitrary<Step[]>;

function defineStep(action: Arbitrary<PhoneAction>, ...delaysMs: number[]): Steps {
  const delayMs = delaysMs.length > 0 ? fc.constantFrom(...delaysMs) : delay;
  return fc.tuple(fc.record({ action, delayMs }));
}

function defineUserStep(action: Arbitrary<UserAction>, ...delaysMs: number[]): Steps {
  return defineStep(fc.record({ type: fc.constant('useApp'), action }), ...delaysMs);
}

function definePinStep(purpose: PinCall['purpose'], ...delaysMs: number[]): Steps {
  const action: UserAction = { type: 'enterCorrectPin', purpose, detectorIds: [] };
  return defineUserStep(fc.constant(action), PIN_CHECK_MS, ...delaysMs);
}

function defineControlStep(...controls: PhoneControl[]): Steps {
  const action = fc.record({
    type: fc.constant('usePhone'),
    control: fc.constantFrom(...controls),
  });
  return defineStep(action, 0);
}

function defineChangeStep(changes: Arbitrary<Partial<PhoneState>>, ...delaysMs: number[]): Steps {
  return defineStep(fc.record({ type: fc.constant('setPhone'), changes }), ...delaysMs);
}

function concatSteps(...parts: Steps[]): Steps {
  return fc.tuple(...parts).map(stepLists => stepLists.flat());
}

function makeOptional(steps: Steps): Steps {
  return fc.oneof(fc.constant([]), steps);
}

const anyStep = defineStep(phoneAction);
const triggerStep = defineStep(stimulus, TRIGGER_MS);

// Each of the following is a series of steps that single random steps would rarely form.

function defineArmingSteps(...delaysMs: number[]): Steps {
  return concatSteps(
    defineChangeStep(fc.constant(ARMABLE_STATE), 0),
    defineStep(fc.constant({ type: 'putDown' }), 0),
    defineUserStep(fc.record({ type: fc.constant('activate'), detectorIds }), ...delaysMs),
  );
}

const unlockedCommandSteps = concatSteps(
  definePinStep('unlockApp'),
  makeOptional(anyStep),
  defineUserStep(guardedAction),
);

const waivedTurnOffSteps = concatSteps(
  makeOptional(defineControlStep('lockScreen')),
  triggerStep,
  definePinStep('stopAlarm', 9000, 11_000),
  makeOptional(defineControlStep('leaveApp', 'lockScreen', 'unlockScreen', 'killApp')),
  defineUserStep(
    fc.record({
      type: fc.constant('turnOffWithoutPin'),
      detectorIds: fc.oneof(detectorIds, fc.constant(DETECTOR_IDS)),
    }),
  ),
);

/** The new process reads some records only after it has run for a while without them. */
const lateReadSteps = concatSteps(
  defineChangeStep(fc.record({ failingReads: keyFragments }), 0),
  defineControlStep('killApp'),
  defineControlStep('openApp'),
  makeOptional(definePinStep('stopAlarm')),
  fc.oneof(anyStep, defineUserStep(guardedAction), defineArmingSteps()),
  makeOptional(triggerStep),
  defineChangeStep(fc.constant({ failingReads: [] })),
);

const obstacleSteps = concatSteps(
  defineStep(obstacle, 0),
  makeOptional(defineControlStep('lockScreen', 'killApp')),
  defineStep(fc.constant({ type: 'probeDetectors' }), 0),
  makeOptional(defineUserStep(fc.constant({ type: 'stopWithoutPin' }))),
);

/** The phone is left alone for longer than a warning may take. */
const unattendedSteps = concatSteps(
  defineStep(obstacle, 0),
  defineStep(fc.record({ type: fc.constant('usePhone'), control }), 42_000),
);

const skipStep = defineStep(fc.constant({ type: 'skipTime', durationMs: 6 * MINUTE_MS }));
const interruptedAlarmSteps = concatSteps(
  triggerStep,
  skipStep,
  defineControlStep('killApp', 'forceStopApp', 'rebootPhone'),
  makeOptional(skipStep),
  defineControlStep('openApp'),
  skipStep,
);

const wrongPinsStep = defineUserStep(
  fc.constant({ type: 'enterWrongPins', purpose: 'stopAlarm', detectorIds: [], attemptCount: 5 }),
);
const guessingSteps = concatSteps(wrongPinsStep, defineControlStep('killApp'), wrongPinsStep);

const busyCameraSteps = concatSteps(
  defineChangeStep(fc.record({ photoFault: fc.constantFrom('error', 'hang', 'diskFull') }), 0),
  triggerStep,
  defineChangeStep(fc.constant({ photoFault: 'none' }), 20_000),
);

const stepGroup = chooseWeighted(
  [70, anyStep],
  [8, concatSteps(makeOptional(definePinStep('stopAlarm')), defineArmingSteps())],
  [6, unlockedCommandSteps],
  [4, waivedTurnOffSteps],
  [3, lateReadSteps],
  [5, obstacleSteps],
  [2, unattendedSteps],
  [2, interruptedAlarmSteps],
  [1, guessingSteps],
  [1, busyCameraSteps],
);

/** Starts by arming some detectors, so that short sequences reach an alarm too. */
export const sequence: Steps = concatSteps(
  makeOptional(defineStep(obstacle, 0)),
  defineArmingSteps(COUNTDOWN_MS),
  fc.array(stepGroup, { maxLength: 30, size: 'max' }).map(stepGroups => stepGroups.flat()),
);
