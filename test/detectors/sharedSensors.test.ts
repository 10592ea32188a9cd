import { createSharedSensors } from '../../src/detectors/sensors/sharedSensors';
import { createManualClock } from '../fakes/manualClock';

test('a subscription that is made while the sensor opens does not open it again', () => {
  const subscribe = jest.fn(() => () => {});
  const { power } = createSharedSensors(
    { power: { subscribe } },
    { clock: createManualClock(0), onHealthChange: () => {}, onError: () => {} },
  );
  subscribe.mockImplementationOnce(() => power.subscribe(() => {}));
  power.subscribe(() => {});
  expect(subscribe).toHaveBeenCalledTimes(1);
});
