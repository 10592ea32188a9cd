import type { Device } from '../device/device';
import type { Stores } from '../stores/stores';
import type { AlarmEngine } from './alarm/alarmEngine';

export interface ServiceContext {
  device: Device;
  stores: Stores;
  engine: AlarmEngine;
}
