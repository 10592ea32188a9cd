import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../src/components/common/Icon';
import { SOUND_NAMES } from '../../src/content/settingsText';
import { getAudibleVolumePercent } from '../../test/fakes/platformRules';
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
  const [phone] = usePhoneState();
  const outputs = useOutputs();
  const { playbacks, isVibrating, isTorchOn, cameraSessions } = outputs;
  const volumePercent = getAudibleVolumePercent(phone, outputs);
  const { files } = useStore(useSimulator().phone.disk);
  const playback = playbacks.at(0);
  return (
    <div className="indicators">
      <Indicator
        icon={playback ? 'volume-up' : 'volume-mute'}
        name="Speaker"
        value={playback ? `${SOUND_NAMES[playback.soundId]} · ${volumePercent}%` : 'Silent'}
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
