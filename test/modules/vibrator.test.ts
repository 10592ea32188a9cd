import { PLATFORMS } from './native/nativeFakes';
import { createPhone } from './phoneHarness';

test.each(PLATFORMS)('%s vibrates once per call', platform => {
  const { device, native } = createPhone(platform);

  device.vibrator.startVibration(800);
  device.vibrator.startVibration(300);

  expect(native.Vibration.vibrate.mock.calls).toEqual([[800], [300]]);
});

test('Android cancels a vibration', () => {
  const { device, native } = createPhone('android');

  device.vibrator.cancelVibration();

  expect(native.Vibration.cancel).toHaveBeenCalledTimes(1);
});
