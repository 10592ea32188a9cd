import { startArmedApp } from '../support/scenarios';
import { MINUTE_MS } from '../support/testApp';

const getFaultKind = (app, id) => app.services.stores.statuses.getState()[id].fault?.kind;

async function takeCallWhileLocked(platform, detectorId) {
  const app = await startArmedApp([detectorId], { phone: { platform } });
  await app.lockScreen();
  app.setPhone({ isInCall: true });
  await app.advanceTime(2 * MINUTE_MS);
  return app;
}

function recordFaultKinds(app, id) {
  const kinds = new Set();
  app.services.stores.statuses.subscribe(() => kinds.add(getFaultKind(app, id)));
  return kinds;
}

describe('a call on a locked iPhone', () => {
  test('posts one notification, which names the call', async () => {
    const app = await takeCallWhileLocked('ios', 'wifi');
    expect(app.getNotifications()).toMatchObject([{ body: expect.stringContaining('A call') }]);
  });

  test('has its notification removed as soon as the app resumes', async () => {
    const app = await takeCallWhileLocked('ios', 'wifi');
    app.setPhone({ isInCall: false });
    await app.advanceTime(0);
    expect(app.getNotifications()).toEqual([]);
  });

  test('is stored as one gap', async () => {
    const app = await takeCallWhileLocked('ios', 'wifi');
    app.setPhone({ isInCall: false });
    await app.advanceTime(MINUTE_MS);
    expect(app.services.stores.incidents.getState().items).toMatchObject([
      { reason: 'phone_call' },
    ]);
  });

  test('leaves Clap/Whistle waiting for the app to be opened', async () => {
    const app = await takeCallWhileLocked('ios', 'clap_find');
    app.setPhone({ isInCall: false });
    await app.advanceTime(10_000);
    expect(getFaultKind(app, 'clap_find')).toBe('foreground_needed');
  });

  test('lets Clap/Whistle listen again within a second of opening the app', async () => {
    const app = await takeCallWhileLocked('ios', 'clap_find');
    app.setPhone({ isInCall: false });
    await app.advanceTime(9100);
    await app.openApp();
    await app.advanceTime(600);
    expect(getFaultKind(app, 'clap_find')).toBeUndefined();
  });
});

describe('after a call on Android', () => {
  test('a microphone that recovers is never reported as stopped', async () => {
    const app = await takeCallWhileLocked('android', 'clap_find');
    const faultKinds = recordFaultKinds(app, 'clap_find');
    app.setPhone({ isInCall: false });
    await app.advanceTime(10_000);
    expect([...faultKinds]).toEqual([undefined]);
  });

  test('a microphone that stays silent is reported as stopped', async () => {
    const app = await takeCallWhileLocked('android', 'clap_find');
    app.setPhone({ isInCall: false, microphoneFault: 'zeros' });
    await app.advanceTime(10_000);
    expect(getFaultKind(app, 'clap_find')).toBe('sensor_unresponsive');
  });
});
