import { useCallback, type ReactElement } from 'react';
import { PRECONDITION_TEXT } from '../../content/detectorText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices, useStoreState } from '../../hooks/useServices';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import type { PreconditionFailure, DetectorId } from '../../models/detector';
import type { DetectorStatus } from '../../models/detectorStatus';
import { Notice } from '../common/Notice';
import { NotificationsNotice, PermissionNotice } from '../common/PermissionNotice';
import { StorageNotice } from '../common/StorageNotice';
import { TurnedOffNotice } from './TurnedOffNotice';

interface DetectorNoticesProps {
  detectorId: DetectorId;
  status: DetectorStatus;
  onOpenSettings: () => void;
}

export function DetectorNotices({
  detectorId,
  status,
  onOpenSettings,
}: DetectorNoticesProps): ReactElement {
  const failure = useStoreState('armingFailures')[detectorId];
  const { volume } = useStoreState('settings');
  return (
    <>
      <TurnedOffNotice detectorId={detectorId} />
      {failure && !failure.wasTurnedOff && (
        <BlockerNotice detectorId={detectorId} blocker={failure.reason} />
      )}
      {status.fault?.kind === 'sensor_unresponsive' && (
        <Notice
          tone="danger"
          message="The sensor has stopped responding. Lapwing keeps trying to reach it."
        />
      )}
      {detectorId === 'clap_find' && (
        <PermissionNotice
          permissionId="microphone"
          message={PRECONDITION_TEXT.microphone_missing.instruction}
          isShownBeforeRequest
        />
      )}
      {detectorId === 'wrong_password' && (
        <PermissionNotice
          permissionId="camera"
          isShownBeforeRequest={status.state !== 'off'}
          message="Without the camera the alarm still rings, but no photo is taken."
        />
      )}
      {detectorId === 'wifi' && (
        <PermissionNotice
          permissionId="location"
          tone="primary"
          isShownBeforeRequest
          message="With location access, Lapwing can read the network’s name and, while it is open, also ring when that changes."
        />
      )}
      {volume === 0 && (
        <Notice
          message="The volume is 0, so the alarm will be silent."
          action={{ label: 'Change volume', onPress: onOpenSettings }}
        />
      )}
      <NotificationsNotice />
      <PermissionNotice
        permissionId="fullScreen"
        tone="primary"
        isShownBeforeRequest
        message="The alarm will ring, but it can’t open over the lock screen."
      />
      <StorageNotice />
    </>
  );
}

/** Answers a refused Activate, until its cause is gone. */
function BlockerNotice({
  detectorId,
  blocker,
}: {
  detectorId: DetectorId;
  blocker: PreconditionFailure;
}): ReactElement | null {
  const { arming } = useServices();
  const message = PRECONDITION_TEXT[blocker].instruction;
  useAnnouncement(message);
  useVisibleEffect(
    useCallback(() => arming.dismissFailureWhenResolved(detectorId), [arming, detectorId]),
  );

  if (blocker === 'admin_missing') {
    return <PermissionNotice permissionId="admin" isShownBeforeRequest message={message} />;
  }
  // The microphone has its own notice, which does not wait for Activate.
  return blocker === 'microphone_missing' ? null : <Notice message={message} />;
}
