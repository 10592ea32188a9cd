import { POLL_INTERVAL_MS } from '../../../src/device/sensors';
import { collectValues, type DefineCases } from './contractPhone';

const CHARGING = { isPluggedIn: true, isFull: false, isChargingPaused: false, levelPercent: 40 };

export const defineSensorCases: DefineCases = (createPhone, platform) => {
  describe.each([
    ['power', CHARGING, { ...CHARGING, isPluggedIn: false }],
    ['headset', { isPluggedIn: true }, { isPluggedIn: false }],
    ['wifi', { isConnected: true, ssid: 'Home' }, { isConnected: false, ssid: null }],
  ] as const)('%s', (id, connectedReading, disconnectedReading) => {
    async function subscribeToSensor() {
      const phone = createPhone();
      const readings = collectValues<unknown>(phone.device.sensors[id]);
      await phone.advanceTime(0);
      return { phone, readings };
    }

    test('emits the current state first', async () => {
      const { readings } = await subscribeToSensor();

      expect(readings[0]).toEqual(connectedReading);
    });

    test('emits a change without waiting for a poll', async () => {
      const { phone, readings } = await subscribeToSensor();

      phone.disconnectSensor(id);
      await phone.advanceTime(0);

      expect(readings.at(-1)).toEqual(disconnectedReading);
    });

    test('emits an unchanged state at each poll', async () => {
      const { phone, readings } = await subscribeToSensor();
      readings.length = 0;

      await phone.advanceTime(2 * POLL_INTERVAL_MS);

      expect(readings).toEqual([connectedReading, connectedReading]);
    });
  });

  test.each(['power', 'headset', 'wifi', 'proximity', 'unlockAttempts'] as const)(
    '%s emits nothing to a subscription that ends in the same tick',
    async id => {
      const phone = createPhone();
      const listener = jest.fn();
      phone.attemptUnlock(false);

      const unsubscribe = phone.device.sensors[id].subscribe(listener);
      unsubscribe();
      await phone.advanceTime(2 * POLL_INTERVAL_MS);

      expect(listener).not.toHaveBeenCalled();
    },
  );

  test('proximity emits an unchanged state once', async () => {
    const phone = createPhone();
    const readings = collectValues(phone.device.sensors.proximity);

    await phone.advanceTime(2 * POLL_INTERVAL_MS);

    expect(readings).toEqual([{ isNear: false }]);
  });

  test('queued unlock attempts arrive as one batch before new ones, on Android only', async () => {
    const phone = createPhone();
    phone.attemptUnlock(false);
    phone.attemptUnlock(true);
    const batches = collectValues(phone.device.sensors.unlockAttempts);
    await phone.advanceTime(0);

    phone.attemptUnlock(false);
    await phone.advanceTime(0);

    const outcomes = batches.map(batch => batch.map(attempt => attempt.isSuccessful));
    expect(outcomes).toEqual(platform === 'android' ? [[false, true], [false]] : []);
  });
};
