import { REST_VECTOR } from '../../signals/motionSignals';
import { createHarness } from './ruleHarness';

describe("a trigger's trace", () => {
  test('holds the last 3 s of deviation as 30 rounded values', () => {
    const { rule, playSignal, triggers } = createHarness();
    rule.armWithBaseline(REST_VECTOR);
    playSignal(() => ({ ...REST_VECTOR, x: 0.123 }), 5000);
    playSignal(() => ({ ...REST_VECTOR, x: 2.678 }), 500);
    expect(triggers[0].trace).toEqual([...Array(26).fill(0.12), ...Array(4).fill(2.68)]);
  });

  test('starts with zeros when the stream is younger than 3 s', () => {
    const { rule, playSignal, triggers } = createHarness();
    rule.armWithBaseline(REST_VECTOR);
    playSignal(() => ({ ...REST_VECTOR, x: 2 }), 500);
    expect(triggers[0].trace).toEqual([...Array(26).fill(0), ...Array(4).fill(2)]);
  });

  test('repeats the previous value across a gap', () => {
    const { rule, playSignal, skipTime, triggers } = createHarness();
    rule.armWithBaseline(REST_VECTOR);
    playSignal(() => ({ ...REST_VECTOR, x: 1 }), 5000);
    skipTime(1030);
    playSignal(() => ({ ...REST_VECTOR, x: 2 }), 500);
    expect(triggers[0].trace).toEqual([...Array(26).fill(1), ...Array(4).fill(2)]);
  });
});
