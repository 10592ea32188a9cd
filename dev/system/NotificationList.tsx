import type { ReactElement } from 'react';
import type { AppNotification, NotificationText } from '../../src/device/notifier';
import { useOutputs, usePhoneState, useSimulator } from '../useSimulator';

interface NotificationProps {
  text: NotificationText;
  kind: AppNotification['kind'] | 'service';
  onPress: () => void;
}

function Notification({ text, kind, onPress }: NotificationProps): ReactElement {
  return (
    <button className="notification" data-kind={kind} onClick={onPress}>
      <strong>{text.title}</strong> <span>{text.body}</span>
    </button>
  );
}

export function NotificationList(): ReactElement | null {
  const { phone } = useSimulator();
  const { foregroundService } = useOutputs();
  const [{ notifications, permissions }] = usePhoneState();
  if (permissions.notifications !== 'granted') {
    return null;
  }
  return (
    <>
      {notifications.map(({ id, kind, ...text }) => (
        <Notification
          key={id}
          text={text}
          kind={kind}
          onPress={() => phone.pressNotification(id)}
        />
      ))}
      {foregroundService && (
        <Notification
          text={foregroundService}
          kind="service"
          onPress={phone.pressServiceNotification}
        />
      )}
    </>
  );
}
