import type { Device } from '../../src/device/device';
import {
  createFakeCamera,
  createFakeNotifier,
  createFakeSpeaker,
  createFakeVibrator,
} from './fakeOutputs';
import type { FakeProcess } from './fakeProcess';
import { createFakeSensors } from './fakeSensors';
import { createFakePhotoDirectory, createFakeStorage } from './fakeStorage';
import { createFakePermissions, createFakeSystem } from './fakeSystem';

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
    vibrator: createFakeVibrator(process),
  };
}
