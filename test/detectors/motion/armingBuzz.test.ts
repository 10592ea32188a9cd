import { getDistance } from '../../../src/detectors/motion/vectors';
import {
  createBuzzSignal,
  createLiftSignal,
  createOscillationSignal,
  createRestSignal,
  REST_VECTOR,
} from '../../signals/motionSignals';
import { addSignals, createHarness } from './ruleHarness';

const MOTOR_FREQUENCIES_HZ = [130, 173, 188, 212, 235];

describe.each([80, 400])('an arming buzz of %i ms', buzzDurationMs => {
  function armWithBuzz(buzzSignal) {
    const harness = createHarness();
    harness.playSignal(createRestSignal(), 5030);
    harness.rule.armAfterCountdown();
    harness.playSignal(buzzSignal, buzzDurationMs);
    return harness;
  }

  test.each(MOTOR_FREQUENCIES_HZ)('at %i Hz stays quiet', frequencyHz => {
    const { playSignal, triggers } = armWithBuzz(createBuzzSignal(frequencyHz));
    playSignal(createRestSignal(), 5000);
    expect(triggers).toEqual([]);
  });

  test.each(MOTOR_FREQUENCIES_HZ)('at %i Hz does not shift the baseline', frequencyHz => {
    const { playSignal, baselines } = armWithBuzz(createBuzzSignal(frequencyHz));
    playSignal(createRestSignal(), 2000);
    expect(getDistance(baselines[1], REST_VECTOR)).toBeLessThan(0.01);
  });

  test('does not raise the limits', () => {
    const { playSignal, triggers } = armWithBuzz(createBuzzSignal());
    playSignal(createRestSignal(), 1000);
    playSignal(createOscillationSignal('z', 0.4), 3000);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });
});

test('a lift during the arming buzz fires within 600 ms', () => {
  const { rule, playSignal, triggers } = createHarness();
  playSignal(createRestSignal(), 5000);
  rule.armAfterCountdown();
  playSignal(addSignals(createBuzzSignal(), createLiftSignal()), 600);
  expect(triggers).toMatchObject([{ cause: 'lifted' }]);
});
