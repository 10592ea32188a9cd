import type { ReactElement } from 'react';
import { PERMISSION_TEXT } from '../../content/settingsText';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { PermissionId } from '../../models/permission';
import { Notice, type NoticeProps } from './Notice';
import { showSettingsError } from './Toasts';

interface PermissionNoticeProps extends Omit<NoticeProps, 'action'> {
  permissionId: PermissionId;
  /** By default the notice shows only after a refusal. */
  isShownBeforeRequest?: boolean;
}

export function PermissionNotice({
  permissionId,
  isShownBeforeRequest,
  ...noticeProps
}: PermissionNoticeProps): ReactElement | null {
  const { permissions } = useServices();
  const status = useStoreState('permissions')[permissionId];
  const isShown = status === 'denied' || (status === 'undetermined' && isShownBeforeRequest);
  if (!isShown) {
    return null;
  }
  return (
    <Notice
      {...noticeProps}
      action={{
        label: `Allow ${PERMISSION_TEXT[permissionId].name.toLowerCase()}`,
        onPress: () => permissions.resolvePermission(permissionId).catch(showSettingsError),
      }}
    />
  );
}

export function NotificationsNotice(): ReactElement {
  return (
    <PermissionNotice
      permissionId="notifications"
      message="Notifications are off, so background alarms may be missed."
    />
  );
}
