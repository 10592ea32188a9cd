import type { ReactElement } from 'react';
import {
  getVolumeNotice,
  LOW_BATTERY_MESSAGE,
  PERMISSION_NOTICE_TEXT,
} from '../../content/noticeText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import type { DetectorId } from '../../models/detector';
import { DETECTOR_TRAITS } from '../../models/detectorTraits';
import { findFaultPermission } from '../../models/fault';
import { shouldTakePhoto } from '../../services/photos/cameraService';
import { Notice } from '../common/Notice';
import { NotificationsNotice, PermissionNotice } from '../common/PermissionNotice';
import { ProtectionLine } from '../common/ProtectionLine';
import { StorageNotice } from '../common/StorageNotice';
import { ActionNotice } from './ActionNotice';
import { ProblemNotice } from './ProblemNotice';

/** What the owner must know before walking away, most urgent first. None repeats the fault. */
export function DetectorNotices({ detectorId }: { detectorId: DetectorId }): ReactElement {
  useVisibleEffect(useServices().conditions.observeConditions);
  const { state, fault } = useDetectorStatus(detectorId);
  const settings = useStoreState('settings');
  const { isBatteryLow, mediaVolumePercent } = useStoreState('conditions');
  const volumeNotice = getVolumeNotice(settings.volume, mediaVolumePercent);
  const hasVolumeFault = fault?.kind === 'volume_zero' || fault?.kind === 'system_volume_zero';
  return (
    <>
      <ProblemNotice detectorId={detectorId} />
      {volumeNotice && !hasVolumeFault && <ActionNotice {...volumeNotice} />}
      {isBatteryLow && <Notice message={LOW_BATTERY_MESSAGE} />}
      <StorageNotice />
      <NotificationsNotice />
      {shouldTakePhoto(DETECTOR_TRAITS[detectorId], settings) && (
        <PermissionNotice
          permissionId="camera"
          isShownBeforeRequest={state !== 'off'}
          message={PERMISSION_NOTICE_TEXT.camera}
        />
      )}
      <PermissionNotice
        permissionId="fullScreen"
        tone="primary"
        isShownBeforeRequest
        message={PERMISSION_NOTICE_TEXT.fullScreen}
      />
      <ProtectionLine excludedPermissionId={fault ? findFaultPermission(fault.kind) : undefined} />
    </>
  );
}
