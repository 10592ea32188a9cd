import type { ReactElement } from 'react';
import { MAX_EVENT_COUNT } from '../../src/models/alarmEvent';
import type { FakeProcess } from '../../test/fakes/fakeProcess';
import type { PhoneState } from '../../test/fakes/phoneState';
import { createSampleDisk, SAMPLE_PIN } from '../simulator/sampleHistory';
import {
  useOutputs,
  usePhoneState,
  usePolledText,
  useSession,
  useSimulator,
} from '../useSimulator';
import { Group } from './groups';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function getAppStateLabel(process: FakeProcess, phone: PhoneState): string {
  if (!process.isAlive()) {
    return 'Not running';
  }
  if (process.isSuspended()) {
    return phone.platform === 'ios' ? 'Suspended' : 'Asleep';
  }
  if (!phone.isForeground) {
    return 'In the background';
  }
  return phone.isLocked ? 'Over the lock screen' : 'In front';
}

function StatusField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <div className="field">
      <span aria-hidden>{label}</span>
      <strong role="status" aria-label={label} aria-live="off">
        {value}
      </strong>
    </div>
  );
}

export function AppControls(): ReactElement {
  const { phone, restartApp } = useSimulator();
  const { process } = useSession();
  const [state] = usePhoneState();
  const { isWakeLockHeld, isScreenKeptOn } = useOutputs();
  const appState = usePolledText(() => getAppStateLabel(process, state));
  return (
    <Group title="App">
      <div className="buttons">
        <button onClick={phone.leaveApp}>Leave app</button>
        <button onClick={() => restartApp()}>Restart app</button>
        <button onClick={phone.killApp}>System kills app</button>
        <button onClick={phone.forceStopApp}>Force stop</button>
        <button onClick={phone.updateApp}>Update app</button>
        <button onClick={phone.rebootPhone}>Restart phone</button>
      </div>
      <StatusField label="App state" value={appState} />
      {state.platform === 'ios' ? (
        <StatusField label="Auto-lock" value={isScreenKeptOn ? 'Disabled' : 'Enabled'} />
      ) : (
        <StatusField label="Wake lock" value={isWakeLockHeld ? 'Held' : 'Released'} />
      )}
    </Group>
  );
}

export function TimeControls(): ReactElement {
  const { advanceTime, shiftWallClock } = useSimulator();
  return (
    <Group title="Time">
      <div className="buttons">
        <button onClick={() => advanceTime(MINUTE_MS)}>Skip 1 minute</button>
        <button onClick={() => advanceTime(10 * MINUTE_MS)}>Skip 10 minutes</button>
        <button onClick={() => shiftWallClock(-HOUR_MS)}>Clock back 1 hour</button>
        <button onClick={() => shiftWallClock(HOUR_MS)}>Clock forward 1 hour</button>
      </div>
      <p>
        Skipped time really passes on the phone. Setting the clock changes only the time of day.
      </p>
    </Group>
  );
}

export function DataControls(): ReactElement {
  const { phone, restartApp, resetToFirstLaunch } = useSimulator();
  const loadSamples = (eventCount?: number): void =>
    restartApp(createSampleDisk(phone.clock.getEpochMs(), eventCount));
  return (
    <Group title="Data">
      <div className="buttons">
        <button onClick={() => loadSamples()}>Load sample history</button>
        <button onClick={() => loadSamples(MAX_EVENT_COUNT)}>Load 1,000 alerts</button>
        <button onClick={resetToFirstLaunch}>Reset to first launch</button>
      </div>
      <p>
        Samples replace the app’s data. Their PIN is <strong>{SAMPLE_PIN}</strong>.
      </p>
    </Group>
  );
}
