import type { ComponentType, ReactElement } from 'react';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import type { DetectorId } from '../../models/detector';
import type { FaultKind } from '../../models/fault';
import { Card } from '../common/Card';
import { BatteryReading } from './BatteryReading';
import { Footnote } from './Footnote';
import { MovementReading } from './MovementReading';
import { SoundReading } from './SoundReading';
import {
  FailedUnlocksReading,
  HeadsetReading,
  PowerReading,
  ProximityReading,
  WifiReading,
} from './StateReadings';

const READINGS: Record<DetectorId, ComponentType> = {
  motion: MovementReading,
  pocket: ProximityReading,
  proximity: ProximityReading,
  charger: PowerReading,
  battery_full: BatteryReading,
  headset: HeadsetReading,
  wifi: WifiReading,
  wrong_password: FailedUnlocksReading,
  clap_find: SoundReading,
};

/** With these the sensor delivers nothing, and the fault's notice says why. */
const FAULTS_WITHOUT_READINGS: readonly FaultKind[] = [
  'sensor_unresponsive',
  'microphone_missing',
  'microphone_busy',
  'admin_missing',
  'screen_lock_missing',
];

/** What the detector's sensor reads now. A new reading renders only the content of this card. */
export function ReadingCard({ detectorId }: { detectorId: DetectorId }): ReactElement | null {
  const { fault } = useDetectorStatus(detectorId);
  if (fault && FAULTS_WITHOUT_READINGS.includes(fault.kind)) {
    return null;
  }
  const Reading = READINGS[detectorId];
  const { tip } = DETECTOR_TEXT[detectorId];
  return (
    <Card>
      <Reading />
      {tip && <Footnote>{tip}</Footnote>}
    </Card>
  );
}
