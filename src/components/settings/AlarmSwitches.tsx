import type { ReactElement } from 'react';
import { getCameraNeededText, PHOTO_SWITCH_TEXT } from '../../content/settingsText';
import { useServices, useStoreState } from '../../hooks/useServices';
import { ListCard } from '../common/Card';
import { PermissionNotice } from '../common/PermissionNotice';
import { SwitchRow } from '../common/SwitchRow';

/** What an alarm does besides sounding. A switch is omitted if the phone lacks its hardware. */
export function AlarmSwitches(): ReactElement {
  const { platform, settings } = useServices();
  const { vibrate, flash, photoOnEveryAlarm } = useStoreState('settings');
  const { hasTorch = true, hasFrontCamera = true } = useStoreState('capabilities');
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="vibration"
          label="Vibration"
          value={vibrate}
          onChange={value => settings.updatePreferences({ vibrate: value })}
        />
        {hasTorch && (
          <SwitchRow
            icon="flash-on"
            label="Flash"
            value={flash}
            onChange={value => settings.updatePreferences({ flash: value })}
          />
        )}
        {hasFrontCamera && (
          <SwitchRow
            icon="photo-camera"
            label={PHOTO_SWITCH_TEXT.label}
            caption={PHOTO_SWITCH_TEXT.captions[platform]}
            value={photoOnEveryAlarm}
            onChange={value => settings.updatePreferences({ photoOnEveryAlarm: value })}
          />
        )}
      </ListCard>
      {(flash || photoOnEveryAlarm) && (
        <PermissionNotice
          permissionId="camera"
          message={getCameraNeededText({ flash, photoOnEveryAlarm })}
        />
      )}
    </>
  );
}
