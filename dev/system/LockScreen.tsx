import type { ReactElement } from 'react';
import { Icon } from '../../src/components/common/Icon';
import { formatTime } from '../../src/content/format';
import { usePhoneState, usePolledText, useSimulator } from '../useSimulator';
import { NotificationList } from './NotificationList';

export function LockScreen(): ReactElement {
  const { phone } = useSimulator();
  const [{ display }] = usePhoneState();
  const time = usePolledText(() => formatTime(phone.clock.getEpochMs(), display.uses24HourClock));
  return (
    <section className="system-overlay lock-screen" aria-label="Lock screen">
      <Icon name="lock" color="currentColor" size={24} />
      <time>{time}</time>
      <NotificationList />
      <div className="buttons">
        <button onClick={() => phone.attemptUnlock(false)}>Try a wrong code</button>
        <button onClick={phone.unlockScreen}>Unlock</button>
      </div>
    </section>
  );
}
