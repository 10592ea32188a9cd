import type { Device } from '../../src/device/device';
import { createFakeCamera } from './fakeCamera';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePermissions } from './fakePermissions';
import type { FakeProcess } from './fakeProcess';
import { createFakeSensors } from './fakeSensors';
import { createFakeSpeaker, createFakeVibrator } from './fakeSpeaker';
import { createFakePhotoDirectory, createFakeStorage } from './fakeStorage';
import { createFakeSystem, createFakeSystemLog } from './fakeSystem';

export function createFakeDevice(process: FakeProcess): Device {
  return {
    camera: createFakeCamera(process),
    clock: process.clock,
    notifier: createFakeNotifier(process),
    permissions: createFakePermissions(process),
    photoDirectory: createFakePhotoDirectory(process),
    sensors: createFakeSensors(process),
    speaker: createFakeSpeaker(process),
    storage: createFakeStorage(process),
    system: createFakeSystem(process),
    systemLog: createFakeSystemLog(process),
    vibrator: createFakeVibrator(process),
  };
}
