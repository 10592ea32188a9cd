import type { ComponentType, ReactElement } from 'react';
import { VEHICLE_MODE_TEXT } from '../../content/detectorText';
import {
  getChargeLimitMessage,
  getPocketNotice,
  PERMISSION_NOTICE_TEXT,
} from '../../content/noticeText';
import { useStoreState } from '../../hooks/useServices';
import type { DetectorId } from '../../models/detector';
import { ListCard } from '../common/Card';
import { Notice } from '../common/Notice';
import { PermissionNotice } from '../common/PermissionNotice';
import { SwitchRow } from '../common/SwitchRow';
import { ActionNotice } from './ActionNotice';
import { ThresholdStepper } from './ThresholdStepper';
import { useDetectorChange } from './useDetectorChange';

const OPTIONS: Partial<Record<DetectorId, ComponentType>> = {
  motion: VehicleSwitch,
  pocket: TriggerDelayNotice,
  battery_full: ChargeLimitNotice,
  wifi: LocationNotice,
  wrong_password: ThresholdStepper,
};

/** The control or notice that only this detector has. */
export function DetectorOptions({ detectorId }: { detectorId: DetectorId }): ReactElement | null {
  const Options = OPTIONS[detectorId];
  return Options ? <Options /> : null;
}

function VehicleSwitch(): ReactElement {
  const requestChange = useDetectorChange();
  return (
    <ListCard>
      <SwitchRow
        icon="train"
        {...VEHICLE_MODE_TEXT}
        value={useStoreState('vehicleMode').isOn}
        onChange={isInVehicle => requestChange({ isInVehicle })}
      />
    </ListCard>
  );
}

function TriggerDelayNotice(): ReactElement {
  const { triggerDelaySec } = useStoreState('settings');
  return <ActionNotice tone="primary" {...getPocketNotice(triggerDelaySec)} />;
}

function ChargeLimitNotice(): ReactElement | null {
  const { chargeLimitPercent } = useStoreState('conditions');
  return chargeLimitPercent === null ? null : (
    <Notice message={getChargeLimitMessage(chargeLimitPercent)} />
  );
}

function LocationNotice(): ReactElement {
  return (
    <PermissionNotice
      permissionId="location"
      tone="primary"
      isShownBeforeRequest
      message={PERMISSION_NOTICE_TEXT.location}
    />
  );
}
