import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { NoticeAction, NoticeText } from '../../content/noticeText';
import { useServices } from '../../hooks/useServices';
import { Notice, type NoticeProps } from '../common/Notice';
import { showSettingsError } from '../common/Toasts';

type ActionNoticeProps = NoticeText & Pick<NoticeProps, 'tone'>;

/** A notice whose button resolves a permission or opens Settings. */
export function ActionNotice({ tone, message, action }: ActionNoticeProps): ReactElement {
  const navigation = useNavigation();
  const { permissions } = useServices();

  function runAction(target: NoticeAction): void {
    if ('section' in target) {
      navigation.navigate('Settings', { section: target.section });
    } else {
      permissions.resolvePermission(target.permissionId).catch(showSettingsError);
    }
  }

  return (
    <Notice
      tone={tone}
      message={message}
      action={action && { label: action.label, onPress: () => runAction(action) }}
    />
  );
}
