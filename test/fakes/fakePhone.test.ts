// The fake phone's platform rules. Tests of the services can fail only if these hold.
import { advanceClock } from '../support/advanceClock';
import { RESTART_DELAY_MS } from './appLifecycle';
import { createFakeDevice } from './fakeDevice';
import { createFakePhone } from './fakePhone';

const SERVICE = { title: 'Title', body: 'Body', needsCamera: true, needsMicrophone: true };
const POLICY = { maxCrashCount: 3, windowMs: 60_000, notice: { title: 'Stopped', body: '' } };

let phone;
let device;

function startPhone(platform) {
  phone = createFakePhone({
    initialEpochMs: 0,
    promptForPermission: async () => true,
    captureImage: async () => 'jpeg-content',
    getSoundDurationMs: () => 3000,
  });
  phone.state.setState({ platform });
  phone.setPermission('batteryExemption', 'requestable');
  phone.installApp(process => (device = createFakeDevice(process)));
  phone.openApp();
}

async function doesTimerFireWhileLocked() {
  const callback = jest.fn();
  device.clock.startTimer(5000, callback);
  phone.lockScreen();
  await advanceClock(phone.clock, 60_000);
  return callback.mock.calls.length > 0;
}

async function readSensor(id, durationMs) {
  const readings = [];
  device.sensors[id].subscribe(reading => readings.push(reading));
  await advanceClock(phone.clock, durationMs);
  return readings;
}

describe('iOS', () => {
  beforeEach(() => startPhone('ios'));

  test('suspends the app on a locked phone', async () => {
    device.system.setWakeLock(true);
    expect(await doesTimerFireWhileLocked()).toBe(false);
  });

  test('runs the app while its silent audio plays', async () => {
    await device.notifier.startForegroundService(SERVICE);
    expect(await doesTimerFireWhileLocked()).toBe(true);
  });

  test('suspends the app during a call, despite its silent audio', async () => {
    await device.notifier.startForegroundService(SERVICE);
    phone.state.setState({ isInCall: true });
    expect(await doesTimerFireWhileLocked()).toBe(false);
  });

  test.each(['proximity', 'microphone'])('does not open %s in the background', async id => {
    await device.notifier.startForegroundService(SERVICE);
    phone.lockScreen();
    expect(await readSensor(id, 1000)).toEqual([]);
  });
});

describe('Android', () => {
  beforeEach(() => startPhone('android'));

  test.each([false, true])(
    'runs timers while locked only with a wake lock (held: %s)',
    async isHeld => {
      await device.notifier.startForegroundService(SERVICE);
      device.system.setWakeLock(isHeld);
      expect(await doesTimerFireWhileLocked()).toBe(isHeld);
    },
  );

  test('wakes for a wrong unlock code', async () => {
    phone.lockScreen();
    const batches = await readSensor('unlockAttempts', 60_000);
    phone.attemptUnlock(false);
    expect(batches).toEqual([[{ isSuccessful: false, epochMs: 60_000 }]]);
  });

  test.each(['admin', 'screenLock'])('reports no unlock attempt without %s', async id => {
    phone.setPermission(id, 'requestable');
    phone.attemptUnlock(false);
    expect(await readSensor('unlockAttempts', 1000)).toEqual([]);
  });

  test('refuses to start the service from the background', async () => {
    phone.leaveApp();
    await expect(device.notifier.startForegroundService(SERVICE)).rejects.toThrow('NotAllowed');
  });

  test('starts the service after an update, with no camera or microphone', async () => {
    device.system.setRestartPolicy(POLICY);
    phone.updateApp();
    expect(await device.notifier.startForegroundService(SERVICE)).toEqual({
      hasCamera: false,
      hasMicrophone: false,
    });
  });

  test('silences the microphone in the background without its service type', async () => {
    await device.notifier.startForegroundService({ ...SERVICE, needsMicrophone: false });
    phone.leaveApp();
    const [chunk] = await readSensor('microphone', 100);
    expect(new Set(chunk)).toEqual(new Set([0]));
  });

  test('demotes the service of a restricted app that leaves the foreground', async () => {
    phone.setPermission('background', 'blocked');
    await device.notifier.startForegroundService(SERVICE);
    phone.leaveApp();
    expect(phone.getProcess().outputs.getState().foregroundService).toBeNull();
  });

  test('shows the notice in place of a restart at the third crash', async () => {
    device.system.setRestartPolicy(POLICY);
    for (let index = 0; index < POLICY.maxCrashCount; index++) {
      expect(phone.getProcess()).not.toBeNull();
      phone.crashApp();
      await advanceClock(phone.clock, RESTART_DELAY_MS);
    }
    expect(phone.getProcess()).toBeNull();
    expect(phone.state.getState().notifications).toMatchObject([POLICY.notice]);
  });

  test('does not start a force-stopped app for a wrong unlock code', () => {
    device.system.setRestartPolicy(POLICY);
    phone.forceStopApp();
    phone.attemptUnlock(false);
    expect(phone.getProcess()).toBeNull();
  });
});

describe('call faults', () => {
  beforeEach(() => startPhone('android'));

  test('isOnce affects only the next call', async () => {
    phone.setCallFault('storage.getItem', { mode: 'throw', isOnce: true });
    expect(() => device.storage.getItem('key')).toThrow('storage.getItem');
    expect(await device.storage.getItem('key')).toBeNull();
  });

  test('a late call answers after delayMs', async () => {
    phone.setCallFault('storage.getItem', { mode: 'late', delayMs: 700 });
    const answerTimeMs = device.storage.getItem('key').then(phone.clock.getMonotonicMs);
    await advanceClock(phone.clock, 1000);
    expect(await answerTimeMs).toBe(700);
  });
});
