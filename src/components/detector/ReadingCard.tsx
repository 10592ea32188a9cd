import type { ComponentType, ReactElement } from 'react';
import type { DetectorId } from '../../models/detector';
import { Card } from '../common/Card';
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
  battery_full: PowerReading,
  headset: HeadsetReading,
  wifi: WifiReading,
  wrong_password: FailedUnlocksReading,
  clap_find: SoundReading,
};

/** What the detector's sensor reads now. A new reading renders only the content of this card. */
export function ReadingCard({ detectorId }: { detectorId: DetectorId }): ReactElement {
  const Reading = READINGS[detectorId];
  return (
    <Card>
      <Reading />
    </Card>
  );
}
