import type { Capabilities } from '../device/system';
import type { DetectorId } from '../models/detector';
import { batteryFullDetector } from './batteryFullDetector';
import { chargerDetector } from './chargerDetector';
import { clapFindDetector } from './clapFindDetector';
import type { DetectorDefinition } from './detectorDefinition';
import { headsetDetector } from './headsetDetector';
import { motionDetector } from './motionDetector';
import { pocketDetector } from './pocketDetector';
import { proximityDetector } from './proximityDetector';
import { wifiDetector } from './wifiDetector';
import { wrongPasswordDetector } from './wrongPasswordDetector';

export const DETECTOR_DEFINITIONS: Record<DetectorId, DetectorDefinition> = {
  motion: motionDetector,
  pocket: pocketDetector,
  proximity: proximityDetector,
  charger: chargerDetector,
  battery_full: batteryFullDetector,
  headset: headsetDetector,
  wifi: wifiDetector,
  wrong_password: wrongPasswordDetector,
  clap_find: clapFindDetector,
};

export function isDetectorSupported(id: DetectorId, capabilities: Partial<Capabilities>): boolean {
  const { capability } = DETECTOR_DEFINITIONS[id];
  return capability === undefined || capabilities[capability] !== false;
}
