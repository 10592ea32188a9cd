import type { ComponentType, ReactElement } from 'react';
import type { DetectorId } from '../../src/models/detector';
import { NextStep } from './NextStep';
import { Notifications, Outputs } from './Outputs';
import {
  AppControls,
  DisplayControls,
  FaultControls,
  HardwareControls,
  PermissionControls,
} from './PhoneControls';
import {
  CableControls,
  LockScreenControls,
  MovementControls,
  NetworkControls,
  RoomControls,
} from './SensorControls';
import { useLastOpenDetector } from './useLastOpenDetector';

const SENSOR_GROUPS: { Controls: ComponentType; detectorIds: DetectorId[] }[] = [
  { Controls: MovementControls, detectorIds: ['motion'] },
  {
    Controls: CableControls,
    detectorIds: ['pocket', 'proximity', 'charger', 'battery_full', 'headset'],
  },
  { Controls: RoomControls, detectorIds: ['clap_find'] },
  { Controls: NetworkControls, detectorIds: ['wifi'] },
  { Controls: LockScreenControls, detectorIds: ['wrong_password'] },
];

/** Acts on the simulated phone only. Nothing here sets a detector's state. */
export function Panel(): ReactElement {
  const detectorId = useLastOpenDetector();
  const groups = [
    ...SENSOR_GROUPS.filter(({ detectorIds }) => detectorIds.includes(detectorId)),
    ...SENSOR_GROUPS.filter(({ detectorIds }) => !detectorIds.includes(detectorId)),
  ];
  return (
    <aside className="panel" aria-label="Simulated phone">
      <header>
        <div>
          <h1>Simulated phone</h1>
          <NextStep />
        </div>
        <Outputs />
        <Notifications />
      </header>
      <div className="groups">
        {groups.map(({ Controls, detectorIds }) => (
          <Controls key={detectorIds[0]} />
        ))}
        <AppControls />
        <DisplayControls />
        <PermissionControls />
        <HardwareControls />
        <FaultControls />
      </div>
    </aside>
  );
}
