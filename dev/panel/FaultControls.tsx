import { useState, type ReactElement } from 'react';
import {
  DEVICE_CALL_NAMES,
  type CallFault,
  type DeviceCallName,
} from '../../test/fakes/callFaults';
import { NO_FAULTS, type Disk } from '../../test/fakes/phoneState';
import { usePhoneState, useSimulator } from '../useSimulator';
import { PhoneSwitch, Select, Switch } from './controls';
import { FoldedGroup } from './groups';

const EVENTS_KEY = 'lapwing.events';
const SENSOR_IDS = [
  'accelerometer',
  'microphone',
  'proximity',
  'power',
  'headset',
  'wifi',
] as const;

const CALL_FAULTS_BY_LABEL: Record<string, CallFault | null> = {
  Works: null,
  'Throws once': { mode: 'throw', isOnce: true },
  Throws: { mode: 'throw' },
  'Rejects once': { mode: 'reject', isOnce: true },
  Rejects: { mode: 'reject' },
  'Hangs once': { mode: 'hang', isOnce: true },
  Hangs: { mode: 'hang' },
  'Answers late once': { mode: 'late', isOnce: true },
  'Answers late': { mode: 'late' },
};

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function createOptions(labels: string[]): Record<string, string> {
  return Object.fromEntries(labels.map(label => [label, label]));
}

function truncateHistory({ items }: Disk): Partial<Disk> {
  const text = items[EVENTS_KEY] ?? '';
  return { items: { ...items, [EVENTS_KEY]: text.slice(0, text.length / 2) } };
}

function CallFaultControls(): ReactElement {
  const { phone } = useSimulator();
  const [{ callFaults }] = usePhoneState();
  const [name, setName] = useState<DeviceCallName>('speaker.playSound');
  const labels = Object.keys(CALL_FAULTS_BY_LABEL);
  return (
    <>
      <Select<DeviceCallName>
        label="Device call"
        value={name}
        options={createOptions(DEVICE_CALL_NAMES.toSorted())}
        onChange={setName}
      />
      <Select
        label="That call"
        value={
          labels.find(label => isSameJson(CALL_FAULTS_BY_LABEL[label], callFaults[name])) ?? 'Works'
        }
        options={createOptions(labels)}
        onChange={label => phone.setCallFault(name, CALL_FAULTS_BY_LABEL[label])}
      />
    </>
  );
}

export function FaultControls(): ReactElement {
  const { phone } = useSimulator();
  const [state, setPhone] = usePhoneState();
  const hasFault = !isSameJson(state, { ...state, ...NO_FAULTS });
  return (
    <FoldedGroup title={hasFault ? 'Faults (some are on)' : 'Faults'}>
      <Switch
        label="Sensors stall"
        isOn={state.stalledSensors.length > 0}
        onChange={isOn => setPhone({ stalledSensors: isOn ? SENSOR_IDS : [] })}
      />
      <PhoneSwitch label="Foreground service refused" field="isServiceRefused" />
      <Switch
        label="Saving fails"
        isOn={state.failingWrites.length > 0}
        onChange={isOn => setPhone({ failingWrites: isOn ? ['lapwing'] : [] })}
      />
      <Switch
        label="Reading the detectors fails"
        isOn={state.failingReads.length > 0}
        onChange={isOn => setPhone({ failingReads: isOn ? ['detectors'] : [] })}
      />
      <Select
        label="Accelerometer gives"
        value={state.accelerometerFault}
        options={{
          none: 'Good readings',
          nan: 'No numbers',
          zeros: 'Only zeros',
          frozenTimestamps: 'A frozen time',
          timestampsAhead: 'A time ahead',
          timestampsBehind: 'A time behind',
          slowRate: 'Too few readings',
        }}
        onChange={accelerometerFault => setPhone({ accelerometerFault })}
      />
      <Select
        label="Microphone gives"
        value={state.microphoneFault}
        options={{ none: 'Good readings', zeros: 'Only zeros', slowRate: 'Too few readings' }}
        onChange={microphoneFault => setPhone({ microphoneFault })}
      />
      <CallFaultControls />
      <Select
        label="Taking a photo"
        value={state.photoFault}
        options={{ none: 'Works', hang: 'Hangs', error: 'Fails', diskFull: 'Disk is full' }}
        onChange={photoFault => setPhone({ photoFault })}
      />
      <div className="buttons">
        <button onClick={() => phone.disk.setState({ files: {} })}>Lose the photo files</button>
        <button onClick={() => phone.disk.setState(truncateHistory)}>
          Cut the history in half
        </button>
        <button onClick={() => setPhone(NO_FAULTS)}>Turn faults off</button>
      </div>
    </FoldedGroup>
  );
}
