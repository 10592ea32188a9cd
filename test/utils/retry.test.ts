import { createRetryingSetter } from '../../src/utils/retry';
import { waitForDelay } from '../../src/utils/timers';
import { createManualClock } from '../fakes/manualClock';
import { advanceClock } from '../support/advanceClock';

let clock;
let applyValue;
let onResult;
let setValue;

const rejectCall = () => Promise.reject(new Error('Injected failure'));
const hangCall = () => new Promise(() => {});
const resolveAfterTimeout = () => waitForDelay(clock, 6000);
const getAppliedValues = () => applyValue.mock.calls.flat();

beforeEach(() => {
  clock = createManualClock(0);
  applyValue = jest.fn();
  onResult = jest.fn();
  setValue = createRetryingSetter({ clock, onError: () => {}, onResult }, applyValue);
});

test('an unchanged value is applied once', () => {
  setValue({ title: 'a' });
  setValue({ title: 'a' });
  expect(applyValue).toHaveBeenCalledTimes(1);
});

describe.each([
  ['rejects', rejectCall],
  ['hangs', hangCall],
])('a call that %s', (_name, failCall) => {
  beforeEach(async () => {
    applyValue.mockImplementationOnce(failCall);
    setValue('old');
    await advanceClock(clock, 1000);
  });

  test('is retried', async () => {
    await advanceClock(clock, 20_000);
    expect(getAppliedValues()).toEqual(['old', 'old']);
  });

  test('is not retried after a newer call', async () => {
    setValue('new');
    await advanceClock(clock, 20_000);
    expect(getAppliedValues()).toEqual(['old', 'new']);
  });

  test('does not override the result of a newer call', async () => {
    setValue('new');
    await advanceClock(clock, 20_000);
    expect(onResult).toHaveBeenLastCalledWith(true);
  });
});

describe('a success after the timeout', () => {
  beforeEach(() => {
    applyValue.mockImplementationOnce(resolveAfterTimeout);
    setValue('a');
  });

  test('cancels its own retry', async () => {
    await advanceClock(clock, 20_000);
    expect(getAppliedValues()).toEqual(['a']);
  });

  test('does not cancel the retry of a later call with an equal value', async () => {
    await advanceClock(clock, 5500);
    setValue('b');
    applyValue.mockImplementationOnce(rejectCall);
    setValue('a');
    await advanceClock(clock, 20_000);
    expect(getAppliedValues()).toEqual(['a', 'b', 'a', 'a']);
  });
});
