import type { ReactElement } from 'react';
import { PERMISSION_TEXT } from '../../src/content/settingsText';
import type { DisplayPreferences } from '../../src/device/system';
import type { PermissionId } from '../../src/models/permission';
import { isPermissionOnPlatform, RUNTIME_PERMISSION_IDS } from '../../test/fakes/fakePermissions';
import { usePhoneState, useSimulator } from '../useSimulator';
import { PermissionSwitch, PhoneSlider, PhoneSwitch, Select, Switch } from './controls';
import { FoldedGroup, Group } from './groups';

const APP_PERMISSION_IDS: PermissionId[] = [...RUNTIME_PERMISSION_IDS, 'fullScreen', 'admin'];

export function PlatformSelect(): ReactElement {
  const { setPlatform } = useSimulator();
  const [{ platform }] = usePhoneState();
  return (
    <Select
      label="Behaves like"
      value={platform}
      options={{ android: 'Android', ios: 'iPhone' }}
      onChange={setPlatform}
    />
  );
}

export function DisplayControls(): ReactElement {
  const [{ display }, setPhone] = usePhoneState();
  const setDisplay = (changes: Partial<DisplayPreferences>): void =>
    setPhone({ display: { ...display, ...changes } });
  return (
    <FoldedGroup title="Display">
      <Switch
        label="Dark mode"
        isOn={display.colorScheme === 'dark'}
        onChange={isOn => setDisplay({ colorScheme: isOn ? 'dark' : 'light' })}
      />
      <Switch
        label="24-hour time"
        isOn={display.uses24HourClock}
        onChange={uses24HourClock => setDisplay({ uses24HourClock })}
      />
      <Select<string>
        label="Text size"
        value={`${display.fontScale * 100}`}
        options={{ 100: '100%', 130: '130%', 200: '200%' }}
        onChange={percent => setDisplay({ fontScale: Number(percent) / 100 })}
      />
    </FoldedGroup>
  );
}

export function PermissionControls(): ReactElement {
  const { phone } = useSimulator();
  const [{ permissions, platform }] = usePhoneState();
  return (
    <Group title="What the app may use">
      {APP_PERMISSION_IDS.filter(id => isPermissionOnPlatform(id, platform)).map(id => (
        <Select
          key={id}
          label={`${PERMISSION_TEXT[id].name} permission`}
          value={permissions[id] === 'unavailable' ? 'blocked' : permissions[id]}
          options={{ granted: 'Granted', requestable: 'Asking', blocked: 'Denied' }}
          onChange={status => phone.setPermission(id, status)}
        />
      ))}
    </Group>
  );
}

export function LimitControls(): ReactElement {
  const [{ platform }] = usePhoneState();
  if (platform === 'ios') {
    return (
      <FoldedGroup title="System limits">
        <PhoneSlider label="Media volume" field="mediaVolumePercent" />
        <PhoneSwitch label="Volume cannot be raised" field="isMediaVolumeFixed" />
      </FoldedGroup>
    );
  }
  return (
    <FoldedGroup title="System limits">
      <PermissionSwitch
        label="Background use restricted"
        id="background"
        statuses={['blocked', 'granted']}
      />
      <PermissionSwitch
        label="Battery optimisation"
        id="batteryExemption"
        statuses={['requestable', 'granted']}
      />
      <PermissionSwitch
        label="Maker’s power manager"
        id="powerManager"
        statuses={['requestable', 'unavailable']}
      />
      <PermissionSwitch
        label="Do Not Disturb blocks alarms"
        id="doNotDisturb"
        statuses={['blocked', 'granted']}
      />
      <PermissionSwitch label="Has screen lock" id="screenLock" />
      <PhoneSwitch label="Charging paused at a limit" field="isChargingPaused" />
    </FoldedGroup>
  );
}

/** The app reads the hardware once at launch, so each change restarts it. */
export function HardwareControls(): ReactElement {
  const { restartApp } = useSimulator();
  return (
    <FoldedGroup title="Hardware">
      <PhoneSwitch label="Has accelerometer" field="hasAccelerometer" onChanged={restartApp} />
      <PhoneSwitch label="Has proximity sensor" field="hasProximitySensor" onChanged={restartApp} />
      <PhoneSwitch label="Has microphone" field="hasMicrophone" onChanged={restartApp} />
      <PhoneSwitch label="Has front camera" field="hasFrontCamera" onChanged={restartApp} />
      <PhoneSwitch label="Has torch" field="hasTorch" onChanged={restartApp} />
    </FoldedGroup>
  );
}
