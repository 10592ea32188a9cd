import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { createClaps, createDoorKnocks, createWhistle } from '../../test/signals/soundSignals';
import { startBrowserMicrophone } from '../simulator/browserMicrophone';
import { usePhoneState, useSession, useSimulator } from '../useSimulator';
import { MediaSwitch, PermissionSwitch, PhoneSlider, PhoneSwitch } from './controls';
import { Group } from './groups';

export function MovementControls(): ReactElement {
  const { setPose } = useSimulator();
  const { motion } = useStore(useSession().services.stores.detectors);
  return (
    <Group title="Movement">
      <div className="buttons">
        <button data-suggested={motion.state === 'armed'} onClick={() => setPose('lifted')}>
          Lift phone
        </button>
        <button onClick={() => setPose('carried')}>Carry away slowly</button>
        <button onClick={() => setPose('knocked')}>Knock on table</button>
        <button onClick={() => setPose('riding')}>Ride a train</button>
        <button onClick={() => setPose('resting')}>Put down</button>
      </div>
    </Group>
  );
}

export function CableControls(): ReactElement {
  const [{ platform }] = usePhoneState();
  return (
    <Group title="Cables and cover">
      {platform === 'ios' && <PermissionSwitch label="Guided Access" id="guidedAccess" />}
      <PhoneSwitch label="Sensor covered" field="isSensorCovered" />
      <PhoneSwitch label="Headset plugged in" field="isHeadsetPluggedIn" />
      <PhoneSwitch label="Charger plugged in" field="isChargerPluggedIn" />
      <PhoneSlider label="Battery level" field="batteryPercent" />
    </Group>
  );
}

export function NetworkControls(): ReactElement {
  const [{ ssid }, setPhone] = usePhoneState();
  return (
    <Group title="Network">
      <PhoneSwitch label="Wi-Fi connected" field="isWifiConnected" />
      <label className="field">
        Network name
        <input
          type="text"
          maxLength={32}
          value={ssid}
          onChange={event => setPhone({ ssid: event.target.value })}
        />
      </label>
    </Group>
  );
}

export function LockScreenControls(): ReactElement {
  const { phone, camera } = useSimulator();
  return (
    <Group title="Lock screen">
      <div className="buttons">
        <button onClick={() => phone.attemptUnlock(false)}>Wrong unlock code</button>
        <button onClick={() => phone.attemptUnlock(true)}>Correct unlock code</button>
        <button onClick={phone.lockScreen}>Lock phone</button>
      </div>
      <MediaSwitch label="Use this computer’s webcam" startDevice={camera.startWebcam} />
    </Group>
  );
}

export function RoomControls(): ReactElement {
  const { phone, speaker, session } = useSimulator();

  function feedMicrophone(samples: Int16Array): void {
    if (session.getState().process.outputs.getState().openSensors.includes('microphone')) {
      phone.playAudio(samples);
    }
  }

  function playInRoom(samples: Int16Array): void {
    speaker.playSamples(samples);
    feedMicrophone(samples);
  }

  return (
    <Group title="In the room">
      <div className="buttons">
        <button onClick={() => playInRoom(createClaps([100, 400]))}>Clap twice</button>
        <button onClick={() => playInRoom(createClaps([100]))}>Clap once</button>
        <button onClick={() => playInRoom(createWhistle())}>Whistle</button>
        <button onClick={() => playInRoom(createDoorKnocks())}>Knock on door</button>
      </div>
      <PhoneSwitch label="In a call" field="isInCall" />
      <MediaSwitch
        label="Use this computer’s microphone"
        startDevice={() => startBrowserMicrophone(feedMicrophone)}
      />
    </Group>
  );
}
