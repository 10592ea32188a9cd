import fc, { type Arbitrary } from 'fast-check';
import { DETECTOR_IDS } from '../../src/models/detector';
import {
  callFault,
  chooseWeighted,
  detectorIds,
  guardedAction,
  keyFragments,
  phoneAction,
} from './arbitraries';
import type { PinCall } from './authorization';
import type { PhoneAction } from './phoneActions';
import { ARMABLE_STATE } from './simulation';
import type { UserAction } from './userActions';

export interface Step {
  action: PhoneAction;
  /** The time that passes after the action. */
  delayMs: number;
}

const PIN_CHECK_MS = 50;
const COUNTDOWN_MS = 5100;

const delay = chooseWeighted(
  // Inside a PIN check, a confirmation and a capture, then past a retry and past the countdown.
  [30, fc.constantFrom(0, 20, 150, 600, 2600, COUNTDOWN_MS)],
  // Past the PIN waiver, and past the notification of a loss.
  [1, fc.constantFrom(11_000, 46_000)],
);

const step: Arbitrary<Step> = fc.record({ action: phoneAction, delayMs: delay });

function createUserStep(action: UserAction, delayMs: number): Step {
  return { action: { type: 'useApp', action }, delayMs };
}

function createPinStep(purpose: PinCall['purpose']): Step {
  return createUserStep({ type: 'enterCorrectPin', purpose, detectorIds: [] }, PIN_CHECK_MS);
}

// Each of the following is a series of steps that single random steps would rarely form.

function defineArmingSteps(delayAfter: Arbitrary<number>): Arbitrary<Step[]> {
  return fc
    .tuple(detectorIds, delayAfter)
    .map(([ids, delayMs]) => [
      { action: { type: 'setPhone', changes: ARMABLE_STATE }, delayMs: 0 },
      { action: { type: 'putDown' }, delayMs: 0 },
      createUserStep({ type: 'activate', detectorIds: ids }, delayMs),
    ]);
}

const interruptions = fc.array(step, { maxLength: 1 });

const unlockedCommandSteps = fc
  .tuple(interruptions, guardedAction, delay)
  .map(([steps, action, delayMs]) => [
    createPinStep('unlockApp'),
    ...steps,
    createUserStep(action, delayMs),
  ]);

const waivedTurnOffSteps = fc
  .tuple(interruptions, fc.constantFrom(PIN_CHECK_MS, 9000, 11_000), detectorIds)
  .map(([steps, delayMs, ids]) => [
    { ...createPinStep('stopAlarm'), delayMs },
    ...steps,
    createUserStep({ type: 'turnOffWithoutPin', detectorIds: ids }, 0),
  ]);

/** The new process reads some records only after it has run for a while without them. */
const lateReadSteps = fc
  .tuple(keyFragments, fc.array(step, { maxLength: 2 }), delay)
  .map(([failingReads, steps, delayMs]): Step[] => [
    { action: { type: 'setPhone', changes: { failingReads } }, delayMs: 0 },
    { action: { type: 'usePhone', control: 'killApp' }, delayMs: 0 },
    { action: { type: 'usePhone', control: 'openApp' }, delayMs: 0 },
    ...steps,
    { action: { type: 'setPhone', changes: { failingReads: [] } }, delayMs },
  ]);

const faultThenProbeSteps = fc
  .tuple(callFault, step)
  .map(([action, nextStep]): Step[] => [
    { action, delayMs: 0 },
    nextStep,
    { action: { type: 'probeDetectors', detectorIds: DETECTOR_IDS }, delayMs: 0 },
  ]);

const stepGroup = chooseWeighted<Step[]>(
  [24, fc.tuple(step)],
  [3, defineArmingSteps(delay)],
  [2, unlockedCommandSteps],
  [1, waivedTurnOffSteps],
  [1, lateReadSteps],
  [1, faultThenProbeSteps],
);

/** Starts by arming some detectors, so that short sequences reach an alarm too. */
export const sequence: Arbitrary<Step[]> = fc
  .tuple(
    defineArmingSteps(fc.constant(COUNTDOWN_MS)),
    fc.array(stepGroup, { maxLength: 36, size: 'max' }),
  )
  .map(([armingSteps, stepGroups]) => [...armingSteps, ...stepGroups.flat()]);
