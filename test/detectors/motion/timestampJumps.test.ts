import {
  createLiftSignal,
  createRestSignal,
  createSlowCarrySignal,
} from '../../signals/motionSignals';
import { createArmedHarness, createHarness, createSteadySignal } from './ruleHarness';

const HOUR_MS = 3_600_000;

function playStraySample({ playSignal, skipTime }, offsetMs) {
  skipTime(offsetMs);
  playSignal(createRestSignal(), 10);
  skipTime(-offsetMs);
}

describe.each([
  ['a jump of an hour forwards', harness => harness.skipTime(HOUR_MS)],
  ['a jump of an hour backwards', harness => harness.skipTime(-HOUR_MS)],
  ['a jump of a second backwards', harness => harness.skipTime(-1000)],
  ['one timestamp an hour ahead', harness => playStraySample(harness, HOUR_MS)],
  ['one timestamp an hour behind', harness => playStraySample(harness, -HOUR_MS)],
])('after %s', (_name, applyJump) => {
  test('a phone at rest stays quiet', () => {
    const harness = createArmedHarness();
    applyJump(harness);
    harness.playSignal(createRestSignal(), 10_000);
    expect(harness.triggers).toEqual([]);
  });

  test('a lift fires within 600 ms', () => {
    const harness = createArmedHarness();
    applyJump(harness);
    harness.playSignal(createLiftSignal(), 600);
    expect(harness.triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test('a slow carry fires within 2 s', () => {
    const harness = createArmedHarness();
    applyJump(harness);
    harness.playSignal(createSlowCarrySignal(), 2000);
    expect(harness.triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test('the hold restarts', () => {
    const harness = createArmedHarness();
    harness.playSignal(createSteadySignal({ x: 5 }), 300);
    applyJump(harness);
    harness.playSignal(createSteadySignal({ x: 5 }), 300);
    expect(harness.triggers).toEqual([]);
  });

  test('the search for a steady second continues', () => {
    const harness = createHarness();
    harness.rule.armAfterCountdown();
    harness.playSignal(createSlowCarrySignal(), 1000);
    applyJump(harness);
    harness.playSignal(createSlowCarrySignal(), 1000);
    harness.playSignal(createSteadySignal({ x: 3 }), 1100);
    expect(harness.baselines).toMatchObject([{ x: expect.closeTo(3, 1) }]);
  });
});
