import { createLiftSignal, createRideSignal } from '../../signals/motionSignals';
import { createArmedHarness } from './ruleHarness';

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
});
