import type { NotificationText, Notifier } from '../../device/notifier';
import { ignoreError } from '../../utils/promises';

/** Best effort: whatever a notice says is also shown in the app. */
export function showNotice(notifier: Notifier, id: string, text: NotificationText): void {
  notifier.showNotification({ id, kind: 'notice', ...text }).catch(ignoreError);
}
