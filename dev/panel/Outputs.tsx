import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../src/components/common/Icon';
import { SOUND_NAMES } from '../../src/content/settingsText';
import { useOutputs, usePhoneState, useSimulator } from '../useSimulator';

interface IndicatorProps {
  icon: IconName;
  name: string;
  value: string;
  isActive: boolean;
}

function Indicator({ icon, name, value, isActive }: IndicatorProps): ReactElement {
  return (
    <div className="indicator" data-active={isActive}>
      <Icon name={icon} color="currentColor" size={22} />
      <div>
        <small aria-hidden>{name}</small>
        <div role="status" aria-label={name} aria-live={name === 'Speaker' ? 'polite' : 'off'}>
          {value}
        </div>
      </div>
    </div>
  );
}

/** What the phone is doing. */
export function Outputs(): ReactElement {
  const { playbacks, isVibrating, isTorchOn, cameraSessions } = useOutputs();
  const { files } = useStore(useSimulator().phone.disk);
  const playback = playbacks.at(0);
  return (
    <div className="indicators">
      <Indicator
        icon={playback ? 'volume-up' : 'volume-mute'}
        name="Speaker"
        value={
          playback ? `${SOUND_NAMES[playback.soundId]} · ${playback.volumePercent}%` : 'Silent'
        }
        isActive={playback !== undefined}
      />
      <Indicator
        icon="vibration"
        name="Vibration"
        value={isVibrating ? 'Buzzing' : 'Idle'}
        isActive={isVibrating}
      />
      <Indicator
        icon="flashlight-on"
        name="Torch"
        value={cameraSessions.includes('torch') ? 'Blinking' : 'Dark'}
        isActive={isTorchOn}
      />
      <Indicator
        icon="folder"
        name="Photo files"
        value={`${Object.keys(files).length} stored`}
        isActive={false}
      />
    </div>
  );
}

export function Notifications(): ReactElement {
  const { foregroundService } = useOutputs();
  const [{ notifications, permissions }, setPhone] = usePhoneState();
  const serviceNotifications = foregroundService
    ? [{ ...foregroundService, id: 'service', kind: 'service' }]
    : [];
  const shownNotifications =
    permissions.notifications === 'granted' ? [...notifications, ...serviceNotifications] : [];

  function openNotification(tappedId: string): void {
    setPhone({
      isForeground: true,
      notifications: notifications.filter(({ id, kind }) => id !== tappedId || kind === 'alarm'),
    });
  }

  return (
    <section className="notifications" aria-label="Notifications">
      {shownNotifications.length === 0 && <p>The phone’s notifications appear here.</p>}
      {shownNotifications.map(({ id, kind, title, body }) => (
        <button key={id} data-kind={kind} onClick={() => openNotification(id)}>
          <strong>{title}</strong> <span>{body}</span>
        </button>
      ))}
    </section>
  );
}
