import type { ReactElement } from 'react';
import { PERMISSION_TEXT } from '../../src/content/settingsText';
import type { DisplayPreferences } from '../../src/device/system';
import { MAX_EVENT_COUNT } from '../../src/models/alarmEvent';
import { PERMISSION_IDS } from '../../src/models/permission';
import { createSampleDisk, SAMPLE_PIN } from '../simulator/sampleHistory';
import { usePhoneState, useSimulator } from '../useSimulator';
import { Group, PhoneSwitch, Select, Switch } from './controls';

const SKIP_MS = 10 * 60 * 1000;

export function AppControls(): ReactElement {
  const { phone, restartApp, skipTime, resetToFirstLaunch } = useSimulator();
  const loadSamples = (eventCount?: number): void =>
    restartApp(createSampleDisk(phone.clock.getEpochMs(), eventCount));
  return (
    <Group title="App and time">
      <div className="buttons">
        <button onClick={() => restartApp()}>Restart app</button>
        <button onClick={() => phone.state.setState({ isForeground: false })}>Leave app</button>
        <button onClick={() => skipTime(SKIP_MS)}>Skip 10 minutes</button>
        <button onClick={resetToFirstLaunch}>Reset to first launch</button>
        <button onClick={() => loadSamples()}>Load sample history</button>
        <button onClick={() => loadSamples(MAX_EVENT_COUNT)}>Load 1,000 alerts</button>
      </div>
      <p>
        Samples replace the app’s data. Their PIN is <strong>{SAMPLE_PIN}</strong>.
      </p>
    </Group>
  );
}

export function DisplayControls(): ReactElement {
  const [{ display }, setPhone] = usePhoneState();
  const setDisplay = (changes: Partial<DisplayPreferences>): void =>
    setPhone({ display: { ...display, ...changes } });
  return (
    <Group title="Display">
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
    </Group>
  );
}

export function PermissionControls(): ReactElement {
  const { phone } = useSimulator();
  const [{ permissions }] = usePhoneState();
  return (
    <Group title="What the app may use">
      {PERMISSION_IDS.map(id => (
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

/** The app reads the hardware once at launch, so each change restarts it. */
export function HardwareControls(): ReactElement {
  const { restartApp } = useSimulator();
  const [{ platform }, setPhone] = usePhoneState();
  return (
    <Group title="Hardware">
      <Select
        label="Behaves like"
        value={platform}
        options={{ android: 'Android', ios: 'iPhone' }}
        onChange={value => {
          setPhone({ platform: value });
          restartApp();
        }}
      />
      <PhoneSwitch label="Has accelerometer" field="hasAccelerometer" onChanged={restartApp} />
      <PhoneSwitch label="Has proximity sensor" field="hasProximitySensor" onChanged={restartApp} />
      <PhoneSwitch label="Has microphone" field="hasMicrophone" onChanged={restartApp} />
      <PhoneSwitch label="Has torch" field="hasTorch" onChanged={restartApp} />
      <PhoneSwitch label="Has screen lock" field="hasScreenLock" />
    </Group>
  );
}

export function FaultControls(): ReactElement {
  const { disk } = useSimulator().phone;
  const [{ photoFault, stalledSensors, failingWrites }, setPhone] = usePhoneState();
  return (
    <Group title="Faults">
      <Switch
        label="Sensors stall"
        isOn={stalledSensors.length > 0}
        onChange={isOn =>
          setPhone({ stalledSensors: isOn ? ['accelerometer', 'microphone', 'proximity'] : [] })
        }
      />
      <Switch
        label="Saving fails"
        isOn={failingWrites.length > 0}
        onChange={isOn => setPhone({ failingWrites: isOn ? ['lapwing'] : [] })}
      />
      <Select
        label="Taking a photo"
        value={photoFault}
        options={{ none: 'Works', hang: 'Hangs', error: 'Fails', diskFull: 'Disk is full' }}
        onChange={value => setPhone({ photoFault: value })}
      />
      <button onClick={() => disk.setState({ files: {} })}>Lose the photo files</button>
    </Group>
  );
}
