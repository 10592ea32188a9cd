import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { Sensors } from './sensors';
import type { Speaker, Vibrator } from './speaker';
import type { KeyValueStorage, PhotoDirectory } from './storage';
import type { System } from './system';
import type { SystemLog } from './systemLog';

/**
 * Everything the app needs from a phone. A native call may throw, reject, answer late or hang, and
 * one that hangs does not block later calls.
 */
export interface Device {
  camera: Camera;
  clock: Clock;
  notifier: Notifier;
  permissions: Permissions;
  photoDirectory: PhotoDirectory;
  sensors: Sensors;
  speaker: Speaker;
  storage: KeyValueStorage;
  system: System;
  systemLog: SystemLog;
  vibrator: Vibrator;
}
