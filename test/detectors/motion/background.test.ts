import {
  createBuzzSignal,
  createKnockSignal,
  createOffsetSignal,
  createOscillationSignal,
  createRestSignal,
  createSlowCarrySignal,
  createTypingSignal,
} from '../../signals/motionSignals';
import { addSignals, createArmedHarness, createHarness, createSteadySignal } from './ruleHarness';

/** An armed rule after 30 s of vertical shaking that grew from nothing to `amplitudeMps2`. */
function createShakenHarness(amplitudeMps2) {
  const harness = createArmedHarness();
  const signal = createOffsetSignal(elapsedMs => ({
    z: amplitudeMps2 * (elapsedMs / 30_000) * Math.sin(elapsedMs / 75),
  }));
  harness.playSignal(signal, 30_000);
  return harness;
}

describe('in shaking surroundings', () => {
  test('shaking that builds up gradually stays quiet', () => {
    expect(createShakenHarness(0.5).triggers).toEqual([]);
  });

  test('shaking that is present at arming stays quiet', () => {
    const { rule, playSignal, triggers } = createHarness();
    playSignal(createOscillationSignal('z', 0.3), 5000);
    rule.armAfterCountdown();
    playSignal(createOscillationSignal('z', 0.3), 60_000);
    expect(triggers).toEqual([]);
  });

  test('shaking that resumes after a 20 s stop stays quiet', () => {
    const { playSignal, triggers } = createShakenHarness(0.4);
    playSignal(createRestSignal(), 20_000);
    playSignal(createOscillationSignal('z', 0.4), 10_000);
    expect(triggers).toEqual([]);
  });

  test('two minutes of rest restore the full sensitivity', () => {
    const { playSignal, triggers } = createShakenHarness(0.4);
    playSignal(createRestSignal(), 120_000);
    playSignal(createOscillationSignal('z', 0.4), 3000);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test('a deviation of 1.55 m/s² still fires within 500 ms', () => {
    const { playSignal, triggers } = createShakenHarness(0.5);
    playSignal(addSignals(createOscillationSignal('z', 0.5), createSteadySignal({ x: 1.55 })), 500);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test('a slow carry still fires', () => {
    const { playSignal, triggers } = createShakenHarness(0.5);
    playSignal(createSlowCarrySignal(), 2500);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });
});

describe.each([
  ['a nudge', () => createOscillationSignal('z', 1.4), 1000],
  ['knocks', createKnockSignal, 1500],
  ['ten seconds of tapping', () => createTypingSignal(200, 4), 10_000],
  ['a call', createBuzzSignal, 20_000],
])('after %s', (_name, createSignal, durationMs) => {
  test.each([0, 2000, 4000, 6000, 20_000])('a slow carry %i ms later fires within 2 s', pauseMs => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createSignal(), durationMs);
    playSignal(createRestSignal(), pauseMs);
    expect(triggers).toEqual([]);

    playSignal(createSlowCarrySignal(), 2000);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });
});

test('a one-second nudge does not raise the limits', () => {
  const { playSignal, triggers } = createArmedHarness();
  playSignal(createOscillationSignal('z', 1.4), 1000);
  playSignal(createRestSignal(), 5000);
  playSignal(createOscillationSignal('z', 0.4), 3000);
  expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
});
