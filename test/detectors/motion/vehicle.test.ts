import {
  createLiftSignal,
  createOscillationSignal,
  createPulseSignal,
  createRideSignal,
} from '../../signals/motionSignals';
import { addSignals, createArmedHarness, createHarness, createSteadySignal } from './ruleHarness';

test('a ride fires the default rule within 4 s', () => {
  const { playSignal, triggers } = createArmedHarness();
  playSignal(createRideSignal(), 4000);
  expect(triggers).toMatchObject([{ traceThreshold: 1.5 }]);
});

describe('in a vehicle', () => {
  test('ten minutes of a ride stay quiet', () => {
    const { playSignal, triggers } = createArmedHarness(0, () => true);
    playSignal(createRideSignal(), 600_000);
    expect(triggers).toEqual([]);
  });

  test('a lift fires within 700 ms', () => {
    const { playSignal, triggers } = createArmedHarness(0, () => true);
    playSignal(createLiftSignal(), 700);
    expect(triggers).toMatchObject([{ cause: 'lifted', traceThreshold: 4 }]);
  });

  test('jolts of 150 ms during a ride stay quiet', () => {
    const { playSignal, triggers } = createArmedHarness(0, () => true);
    const startTimesMs = Array.from({ length: 20 }, (_, index) => index * 2930);
    const joltSignal = createPulseSignal({ startTimesMs, durationMs: 150, amplitudeMps2: 9 });
    playSignal(addSignals(createRideSignal(), joltSignal), 60_000);
    expect(triggers).toEqual([]);
  });

  test('a brisk level walk fires', () => {
    const { playSignal, triggers } = createArmedHarness(0, () => true);
    playSignal(createOscillationSignal('z', 3), 2500);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test('a lift at the moment of arming fires on a rough ride', () => {
    const { rule, playSignal, triggers } = createHarness(() => true);
    playSignal(createOscillationSignal('z', 1), 5000);
    rule.armAfterCountdown();
    playSignal(createLiftSignal(), 700);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test('armWhenStill finds a baseline on a rough ride', () => {
    const { rule, playSignal, baselines } = createHarness(() => true);
    rule.armWhenStill();
    playSignal(createOscillationSignal('z', 1), 1100);
    expect(baselines).toHaveLength(1);
  });
});

describe('changing the setting while armed', () => {
  test('turning it on raises the limit at once', () => {
    let isInVehicle = false;
    const { playSignal, triggers } = createArmedHarness(0, () => isInVehicle);
    isInVehicle = true;
    playSignal(createSteadySignal({ x: 3 }), 5000);
    expect(triggers).toEqual([]);
  });

  test('turning it off lowers the limit at once', () => {
    let isInVehicle = true;
    const { playSignal, triggers } = createArmedHarness(0, () => isInVehicle);
    isInVehicle = false;
    playSignal(createSteadySignal({ x: 3 }), 500);
    expect(triggers).toMatchObject([{ traceThreshold: 1.5 }]);
  });
});
