import { collectValues, RESTRICTED_SETTINGS, type DefineCases } from './contractPhone';

export const defineClockCases: DefineCases = createPhone => {
  test('a timer fires once, after its delay', async () => {
    const phone = createPhone();
    const callback = jest.fn();
    phone.device.clock.startTimer(5000, callback);

    await phone.advanceTime(4999);
    expect(callback).not.toHaveBeenCalled();

    await phone.advanceTime(1);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('a cancelled timer does not fire', async () => {
    const phone = createPhone();
    const callback = jest.fn();
    const cancelTimer = phone.device.clock.startTimer(5000, callback);

    cancelTimer();
    await phone.advanceTime(5000);

    expect(callback).not.toHaveBeenCalled();
  });

  test('a wall-clock change moves only the epoch time', () => {
    const phone = createPhone();
    const { getEpochMs, getMonotonicMs } = phone.device.clock;
    const expectedTimes = [getEpochMs() - 3_600_000, getMonotonicMs()];

    phone.shiftWallClock(-3_600_000);

    expect([getEpochMs(), getMonotonicMs()]).toEqual(expectedTimes);
  });

  test("an error in a timer's callback reaches uncaughtErrors", async () => {
    const phone = createPhone();
    const errors = collectValues(phone.device.systemLog.uncaughtErrors);

    phone.device.clock.startTimer(10, () => {
      throw new Error('Callback failed');
    });
    await phone.advanceTime(10);

    expect(errors).toEqual([new Error('Callback failed')]);
  });
};

export const defineSystemCases: DefineCases = (createPhone, platform) => {
  test('it names its platform', () => {
    expect(createPhone().device.system.platform).toBe(platform);
  });

  test.each(RESTRICTED_SETTINGS)(
    'a restricted $id is $status on $platform, and unavailable elsewhere',
    async setting => {
      const phone = createPhone();

      phone.restrictSetting(setting);

      const expectedStatus = setting.platform === platform ? setting.status : 'unavailable';
      expect(await phone.device.permissions.checkPermission(setting.id)).toBe(expectedStatus);
    },
  );

  test.each(RESTRICTED_SETTINGS.filter(setting => setting.platform === platform))(
    'an unrestricted $id needs no action',
    async ({ id }) => {
      const status = await createPhone().device.permissions.checkPermission(id);

      expect(status).toBe(id === 'powerManager' ? 'unavailable' : 'granted');
    },
  );

  test('only iOS reports a media volume', async () => {
    expect(await createPhone().device.system.getAudioStatus()).toEqual({
      isMicrophoneBusy: false,
      mediaVolumePercent: platform === 'ios' ? 80 : null,
    });
  });

  test('the microphone is busy during a call', async () => {
    const phone = createPhone();

    phone.startCall();

    expect(await phone.device.system.getAudioStatus()).toMatchObject({ isMicrophoneBusy: true });
  });

  test('a subscriber of conditionChanges can read that the screen has locked', () => {
    const phone = createPhone();
    const { conditionChanges, isScreenLocked } = phone.device.system;
    const lockStates: boolean[] = [];
    conditionChanges.subscribe(() => lockStates.push(isScreenLocked()));

    phone.lockScreen();

    expect(lockStates).toEqual([true]);
  });

  test('isForeground emits only changes', () => {
    const phone = createPhone();
    const values = collectValues(phone.device.system.isForeground);

    phone.leaveApp();
    phone.lockScreen();

    expect(values).toEqual([false]);
  });
};
