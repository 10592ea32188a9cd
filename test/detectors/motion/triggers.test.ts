import fc from 'fast-check';
import {
  createBuzzSignal,
  createLiftSignal,
  createOffsetSignal,
  createOscillationSignal,
  createRestSignal,
  createSlowCarrySignal,
  GRAVITY_MPS2,
} from '../../signals/motionSignals';
import { createArmedHarness, createSteadySignal, PHASES_MS } from './ruleHarness';

const PROPERTY_OPTIONS = { seed: 1 };

describe('the lifted trigger', () => {
  test('fires within 600 ms of a pick-up', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createLiftSignal(), 600);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test('fires on a rotation that leaves the magnitude unchanged', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(() => ({ x: GRAVITY_MPS2, y: 0, z: 0 }), 500);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test.each(PHASES_MS)('fires on 1.55 m/s² held for 500 ms, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = createArmedHarness(phaseMs);
    playSignal(createSteadySignal({ x: 1.55 }), 500);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test.each([2, 5, 20, 60, 100])('fires within 500 ms at a %i ms sample interval', intervalMs => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createSteadySignal({ x: 2 }), 500, intervalMs);
    expect(triggers).toHaveLength(1);
  });

  test('fires within 500 ms at irregular sample intervals', () => {
    const intervalsArbitrary = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 });
    const property = fc.property(intervalsArbitrary, intervalsMs => {
      const { playSignal, triggers } = createArmedHarness();
      const signal = createSteadySignal({ x: 2 });
      for (let index = 0, elapsedMs = 0; elapsedMs < 500; index += 1) {
        const intervalMs = intervalsMs[index % intervalsMs.length];
        playSignal(signal, intervalMs, intervalMs);
        elapsedMs += intervalMs;
      }
      expect(triggers).toHaveLength(1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([2, 10, 50])('ignores exactly 300 ms at a %i ms sample interval', intervalMs => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createSteadySignal({ x: 5 }), 300, intervalMs);
    playSignal(createRestSignal(), 3000);
    expect(triggers).toEqual([]);
  });

  test('restarts the hold when the deviation falls under the threshold', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createSteadySignal({ x: 5 }), 300);
    playSignal(createRestSignal(), 100);
    playSignal(createSteadySignal({ x: 5 }), 300);
    expect(triggers).toEqual([]);
  });

  test('restarts the hold after a gap in the samples', () => {
    const { playSignal, skipTime, triggers } = createArmedHarness();
    playSignal(createSteadySignal({ x: 5 }), 300);
    skipTime(300);
    playSignal(createSteadySignal({ x: 5 }), 300);
    expect(triggers).toEqual([]);

    playSignal(createSteadySignal({ x: 5 }), 200);
    expect(triggers).toHaveLength(1);
  });

  test('fires on a tilt while the phone is buzzing', () => {
    const { playSignal, triggers } = createArmedHarness();
    const buzzSignal = createBuzzSignal();
    playSignal(elapsedMs => {
      const vector = buzzSignal(elapsedMs);
      return { ...vector, x: vector.x + 3 };
    }, 500);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });
});

describe('a quick lift', () => {
  /** Rises from rest along `axis`, by `slopeMps3` each second. */
  function createRampSignal(axis, slopeMps3) {
    return createOffsetSignal(elapsedMs => ({ [axis]: (slopeMps3 * elapsedMs) / 1000 }));
  }

  function countMeansOverThreshold({ trace, traceThreshold }) {
    return trace.filter(deviationMps2 => deviationMps2 > traceThreshold).length;
  }

  test.each(PHASES_MS)(
    'fires on the first vertical mean over 1.5 m/s², at phase %i ms',
    phaseMs => {
      const { playSignal, triggers } = createArmedHarness(phaseMs);
      playSignal(createRampSignal('z', 3), 2000);
      expect(triggers.map(countMeansOverThreshold)).toEqual([1]);
    },
  );

  test('fires on a tilt once it exceeds 2 m/s²', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createRampSignal('x', 5), 2000);
    expect(triggers.map(countMeansOverThreshold)).toEqual([2]);
  });

  test('has the cause lifted', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createRampSignal('z', 3), 700);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test('ignores a brief shift of posture that peaks at 1.8 m/s²', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createRampSignal('x', 3), 600);
    playSignal(createRestSignal(), 3000);
    expect(triggers).toEqual([]);
  });
});

describe('the kept_moving trigger', () => {
  test.each(PHASES_MS)('fires within 2 s of a slow, level carry, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = createArmedHarness(phaseMs);
    playSignal(createSlowCarrySignal(), 2000);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test.each([5, 20, 60, 100])('fires within 2 s at a %i ms sample interval', intervalMs => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createSlowCarrySignal(), 2000, intervalMs);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test('fires on vertical movement of 0.4 m/s²', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createOscillationSignal('z', 0.4), 3000);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test('ignores horizontal sway of 0.4 m/s²', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createOscillationSignal('x', 0.4), 30_000);
    expect(triggers).toEqual([]);
  });

  test('fires on horizontal movement of 1 m/s²', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createOscillationSignal('x', 1), 3000);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test.each(PHASES_MS)('ignores movement that ends after 1 s, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = createArmedHarness(phaseMs);
    playSignal(createOscillationSignal('z', 1.4), 1000);
    playSignal(createRestSignal(), 5000);
    expect(triggers).toEqual([]);
  });

  test('does not add up brief movements that are seconds apart', () => {
    const { playSignal, triggers } = createArmedHarness();
    for (let index = 0; index < 10; index += 1) {
      playSignal(createSlowCarrySignal(), 800);
      playSignal(createRestSignal(), 3000);
    }
    expect(triggers).toEqual([]);
  });
});
