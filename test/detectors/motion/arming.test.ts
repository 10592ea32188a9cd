import {
  createKnockSignal,
  createLiftSignal,
  createOscillationSignal,
  createRestSignal,
  createSlowCarrySignal,
  GRAVITY_MPS2,
  REST_VECTOR,
} from '../../signals/motionSignals';
import {
  createArmedHarness,
  createHarness,
  createSteadySignal,
  PHASES_MS,
  type RuleHarness,
} from './ruleHarness';

const COUNTDOWN_MS = 5000;

describe('an idle rule', () => {
  test('ignores a lift before it is armed', () => {
    const { playSignal, triggers } = createHarness();
    playSignal(createRestSignal(), 2000);
    playSignal(createLiftSignal(), 3000);
    expect(triggers).toEqual([]);
  });

  test('does not fire a second time', () => {
    const { playSignal, triggers } = createArmedHarness();
    playSignal(createLiftSignal(), 3000);
    playSignal(createSlowCarrySignal(), 10_000);
    expect(triggers).toHaveLength(1);
  });
});

describe('armAfterCountdown, when the phone lay still', () => {
  function armAtRest(phaseMs = 0): RuleHarness {
    const harness = createHarness();
    harness.playSignal(createRestSignal(), COUNTDOWN_MS + phaseMs);
    harness.rule.armAfterCountdown();
    return harness;
  }

  test("reports the countdown's last second as the baseline at once", () => {
    const { rule, playSignal, baselines } = createHarness();
    playSignal(createLiftSignal(), 3800);
    playSignal(createSteadySignal({ x: 1 }), 1200);
    rule.armAfterCountdown();
    expect(baselines).toMatchObject([{ x: expect.closeTo(1, 1), y: expect.closeTo(0, 1) }]);
  });

  test.each(PHASES_MS)('fires on a lift at the moment of arming, at phase %i ms', phaseMs => {
    const { playSignal, triggers } = armAtRest(phaseMs);
    playSignal(createLiftSignal(), 600);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test.each([500, 800, 950, 990])('fires on a 500 ms tilt that starts after %i ms', delayMs => {
    const { playSignal, triggers } = armAtRest();
    playSignal(createRestSignal(), delayMs);
    playSignal(createSteadySignal({ x: 1.6 }), 500);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test('keeps counting a slow carry when the final baseline is taken', () => {
    const { playSignal, baselines, triggers } = armAtRest();
    playSignal(createOscillationSignal('z', 0.4), 2000);
    expect(baselines).toHaveLength(2);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });

  test('takes the final baseline from the second after arming', () => {
    const { playSignal, baselines } = armAtRest();
    playSignal(createSteadySignal({ x: 0.3 }), 1100);
    expect(baselines[1].x).toBeCloseTo(0.3, 1);
  });

  test('keeps knocks out of the final baseline', () => {
    const { playSignal, baselines } = armAtRest();
    playSignal(createKnockSignal(), 3000);
    expect(baselines[1].z).toBeCloseTo(GRAVITY_MPS2, 1);
  });

  test('reports no more than two baselines', () => {
    const { playSignal, baselines } = armAtRest();
    playSignal(createRestSignal(), 60_000);
    expect(baselines).toHaveLength(2);
  });
});

describe('armAfterCountdown, when the phone was moving', () => {
  function armInHand(): RuleHarness {
    const harness = createHarness();
    harness.playSignal(createSlowCarrySignal(), COUNTDOWN_MS);
    harness.rule.armAfterCountdown();
    return harness;
  }

  test('stays quiet while the owner puts it down', () => {
    const { playSignal, triggers } = armInHand();
    playSignal(createOscillationSignal('z', 4), 3000);
    playSignal(createSteadySignal({ x: 3 }), 10_000);
    expect(triggers).toEqual([]);
  });

  test('takes the first steady second as the baseline', () => {
    const { playSignal, baselines } = armInHand();
    playSignal(createSlowCarrySignal(), 2000);
    playSignal(createSteadySignal({ x: 3 }), 1100);
    expect(baselines).toMatchObject([{ x: expect.closeTo(3, 1) }]);
  });

  test('takes the latest second as the baseline after 5 s without a steady one', () => {
    const { playSignal, baselines } = armInHand();
    const rampSignal = (elapsedMs: number) => ({ ...REST_VECTOR, x: elapsedMs / 500 });
    playSignal(rampSignal, 5000);
    expect(baselines).toMatchObject([{ x: expect.closeTo(9, 0) }]);
  });

  test('fires when the phone is never put down', () => {
    const { playSignal, triggers } = armInHand();
    playSignal(createSlowCarrySignal(), 7000);
    expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
  });
});

test('armAfterCountdown does not treat a second with a gap as steady', () => {
  const { rule, playSignal, skipTime, baselines } = createHarness();
  playSignal(createRestSignal(), 4200);
  skipTime(400);
  playSignal(createRestSignal(), 400);
  rule.armAfterCountdown();
  expect(baselines).toEqual([]);
});

test('armAfterCountdown without earlier samples fires on a phone that is being carried', () => {
  const { rule, playSignal, triggers } = createHarness();
  rule.armAfterCountdown();
  playSignal(createSlowCarrySignal(), 7000);
  expect(triggers).toMatchObject([{ cause: 'kept_moving' }]);
});

describe('armWithBaseline', () => {
  test('fires when the phone is no longer at the stored baseline', () => {
    const { rule, playSignal, triggers } = createHarness();
    rule.armWithBaseline(REST_VECTOR);
    playSignal(createSteadySignal({ x: 3 }), 500);
    expect(triggers).toMatchObject([{ cause: 'lifted' }]);
  });

  test('stays quiet when the phone has not moved', () => {
    const { rule, playSignal, triggers } = createHarness();
    rule.armWithBaseline(REST_VECTOR);
    playSignal(createRestSignal(), 10_000);
    expect(triggers).toEqual([]);
  });

  test('does not replace the stored baseline', () => {
    const { rule, playSignal, baselines } = createHarness();
    rule.armWithBaseline(REST_VECTOR);
    playSignal(createSteadySignal({ x: 1 }), 10_000);
    expect(baselines).toEqual([]);
  });
});

describe('armWhenStill', () => {
  function armAfterTrigger(): RuleHarness {
    const harness = createArmedHarness();
    harness.playSignal(createLiftSignal(), 2000);
    harness.rule.armWhenStill();
    return harness;
  }

  test('does not fire again for as long as the phone keeps moving', () => {
    const { playSignal, triggers } = armAfterTrigger();
    playSignal(createSlowCarrySignal(), 60_000);
    expect(triggers).toHaveLength(1);
  });

  test('does not fire again when the phone rests at a new angle', () => {
    const { playSignal, triggers } = armAfterTrigger();
    playSignal(createSteadySignal({ x: 3 }), 10_000);
    expect(triggers).toHaveLength(1);
  });

  test('fires on a lift that follows a steady second', () => {
    const { playSignal, triggers } = armAfterTrigger();
    playSignal(createSlowCarrySignal(), 20_000);
    playSignal(createRestSignal(), 1100);
    playSignal(createLiftSignal(), 600);
    expect(triggers).toHaveLength(2);
  });
});
