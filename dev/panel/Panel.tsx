import type { ComponentType, ReactElement } from 'react';
import type { DetectorId } from '../../src/models/detector';
import { NotificationList } from '../system/NotificationList';
import { AppControls, DataControls, TimeControls } from './AppControls';
import { FaultControls } from './FaultControls';
import { NextStep } from './NextStep';
import { Outputs } from './Outputs';
import {
  DisplayControls,
  HardwareControls,
  LimitControls,
  PermissionControls,
  PlatformSelect,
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
        <div className="title">
          <h1>Simulated phone</h1>
          <PlatformSelect />
          <NextStep />
        </div>
        <Outputs />
        <section className="notifications" aria-label="Notifications">
          <NotificationList />
          <p>The phone’s notifications appear here.</p>
        </section>
      </header>
      <div className="groups">
        {groups.map(({ Controls, detectorIds }) => (
          <Controls key={detectorIds[0]} />
        ))}
        <PermissionControls />
        <AppControls />
        <TimeControls />
        <DataControls />
        <div className="folded-groups">
          <DisplayControls />
          <LimitControls />
          <HardwareControls />
          <FaultControls />
        </div>
      </div>
    </aside>
  );
}
