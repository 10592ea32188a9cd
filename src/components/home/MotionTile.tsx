import type { ReactElement } from 'react';
import { getMotionCaption } from '../../content/homeText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useStoreState } from '../../hooks/useServices';
import { useRelativeTimeFormatter } from '../../hooks/useTime';
import { DetectorTile } from './DetectorTile';
import type { TileLayout } from './tileLayout';

export function MotionTile({ layout }: { layout: TileLayout }): ReactElement {
  const caption = getMotionCaption({
    status: useDetectorStatus('motion'),
    armedAt: useStoreState('detectors').motion.armedAt,
    isInVehicle: useStoreState('vehicleMode').isOn,
    formatTime: useRelativeTimeFormatter(),
  });
  return <DetectorTile detectorId="motion" layout={layout} caption={caption} isFeatured />;
}
