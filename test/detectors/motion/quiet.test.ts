import fc from 'fast-check';
import {
  createBuzzSignal,
  createKnockSignal,
  createOffsetSignal,
  createOscillationSignal,
  createPulseSignal,
  createRestSignal,
  createTypingSignal,
  GRAVITY_MPS2,
} from '../../signals/motionSignals';
import { addSignals, createArmedHarness, createSteadySignal, PHASES_MS } from './ruleHarness';

describe('the rule stays quiet', () => {
  test('for ten minutes at rest', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createRestSignal(), 600_000);
    expect(triggers).toEqual([]);
  });

  test.each(['x', 'y', 'z'])('on a steady offset of 1.45 m/s² along %s', axis => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createSteadySignal({ [axis]: 1.45 }), 30_000);
    expect(triggers).toEqual([]);
  });

  test.each([500, 1000, 1500, 2500])(
    'on an offset of 1.45 m/s² that ends after %i ms',
    durationMs => {
      const { playSignal, triggers } = createArmedHarness(50);
      playSignal(createSteadySignal({ z: 1.45 }), durationMs);
      playSignal(createRestSignal(), 5000);
      expect(triggers).toEqual([]);
    },
  );

  test('on one jolt of any size under 200 ms', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 99 }),
      fc.integer({ min: 1, max: 199 }),
      fc.integer({ min: -1000, max: 1000 }),
      (startMs, durationMs, amplitudeMps2) => {
        const { playSignal, triggers } = createArmedHarness();
        playSignal(createPulseSignal({ startTimesMs: [startMs], durationMs, amplitudeMps2 }), 4000);
        expect(triggers).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test.each(PHASES_MS)('on gentle sway that follows a large jolt, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = createArmedHarness(phaseMs);
    playSignal(createSteadySignal({ z: 50 }), 100);
    playSignal(createOscillationSignal('x', 0.45), 5000);
    expect(triggers).toEqual([]);
  });

  test.each(PHASES_MS)('on three knocks, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = createArmedHarness(phaseMs);
    playSignal(createKnockSignal(), 5000);
    expect(triggers).toEqual([]);
  });

  test.each([150, 200, 250, 330, 500])('on 20 knocks that are %i ms apart', periodMs => {
    const { playSignal, triggers } = createArmedHarness();
    const startTimesMs = Array.from({ length: 20 }, (_, index) => index * periodMs);
    playSignal(createPulseSignal({ startTimesMs, durationMs: 30, amplitudeMps2: 6 }), 12_000);
    expect(triggers).toEqual([]);
  });

  test.each(PHASES_MS)('on a jolt while a call buzzes, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = createArmedHarness(phaseMs);
    const joltSignal = createPulseSignal({
      startTimesMs: [600],
      durationMs: 150,
      amplitudeMps2: 8,
    });
    playSignal(addSignals(createBuzzSignal(), joltSignal), 4000);
    expect(triggers).toEqual([]);
  });

  test('on a large jolt during slight sway', () => {
    const { playSignal, triggers } = createArmedHarness();
    const swaySignal = createOffsetSignal(elapsedMs => ({
      x: 0.25 * Math.cos(elapsedMs / 100),
      y: 0.25 * Math.sin(elapsedMs / 100),
    }));
    playSignal(swaySignal, 2000);
    playSignal(createSteadySignal({ z: 8 }), 150);
    playSignal(createRestSignal(), 2000);
    expect(triggers).toEqual([]);
  });

  test('on typing six digits and OK on a phone that lies flat', () => {
    const property = fc.property(
      fc.constantFrom(...PHASES_MS),
      fc.integer({ min: 180, max: 600 }),
      fc.integer({ min: 1, max: 5 }),
      (phaseMs, keyIntervalMs, tapMps2) => {
        const { playSignal, triggers } = createArmedHarness(phaseMs);
        playSignal(createTypingSignal(keyIntervalMs, tapMps2), 7 * keyIntervalMs);
        playSignal(createRestSignal(), 1000);
        expect(triggers).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test.each([3000, 60_000])('on a sag of 8° over %i ms', durationMs => {
    const { playSignal, triggers } = createArmedHarness();
    const sagSignal = createOffsetSignal(elapsedMs => {
      const tiltRadians = ((8 * Math.PI) / 180) * (elapsedMs / durationMs);
      return {
        y: GRAVITY_MPS2 * Math.sin(tiltRadians),
        z: GRAVITY_MPS2 * (Math.cos(tiltRadians) - 1),
      };
    });
    playSignal(sagSignal, durationMs);
    expect(triggers).toEqual([]);
  });

  test.each([130, 152, 173, 185, 215, 235])('on a call that buzzes at %i Hz', frequencyHz => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createBuzzSignal(frequencyHz), 30_000);
    expect(triggers).toEqual([]);
  });

  test.each(PHASES_MS)('on an unsteady motor that is sampled at 50 Hz, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = createArmedHarness(phaseMs);
    // 163 Hz, varying by 16 Hz twice a second.
    const motorSignal = createOffsetSignal(elapsedMs => {
      const radians = (2 * Math.PI * elapsedMs) / 1000;
      return { x: 4 * Math.sin(163 * radians + 8 * Math.sin(2 * radians)) };
    });
    playSignal(motorSignal, 1000, 20);
    expect(triggers).toEqual([]);
  });
});
