import type { ReactElement } from 'react';
import { ListCard } from '../../components/common/Card';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { ScrollScreen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StorageNotice } from '../../components/common/StorageNotice';
import { showSettingsError } from '../../components/common/Toasts';
import { useConfirmation } from '../../components/common/useConfirmation';
import { LinkCard } from '../../components/common/LinkCard';
import { SwitchRow } from '../../components/common/SwitchRow';
import { PermissionList } from '../../components/settings/PermissionList';
import { SoundList } from '../../components/settings/SoundList';
import { VolumeRow } from '../../components/settings/VolumeRow';
import { FIND_MODE_TEXT, SENSITIVITY_LABELS } from '../../content/settingsText';
import { useServices, useStoreState } from '../../hooks/useServices';
import { ARM_DELAYS_SEC, CLAP_SENSITIVITIES, FIND_MODES } from '../../models/settings';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const {
    permissions,
    settings: { updatePreferences },
  } = useServices();
  const settings = useStoreState('settings');
  const { hasTorch = true } = useStoreState('capabilities');
  const isAdmin = useStoreState('permissions').admin === 'granted';
  const { dialog, openDialog } = useConfirmation({
    icon: 'remove-moderator',
    title: 'Give up device admin?',
    message: 'Wrong Password turns off until you allow it again.',
    confirmLabel: 'Give up admin',
    onConfirm: () => permissions.revokeAdmin().catch(showSettingsError),
  });

  return (
    <ScrollScreen title="Settings" banner={<StorageNotice />} dialog={dialog}>
      <SectionLabel>Alarm sound</SectionLabel>
      <SoundList />

      <SectionLabel>When it rings</SectionLabel>
      <ListCard>
        <VolumeRow volume={settings.volume} onChange={volume => updatePreferences({ volume })} />
        <SwitchRow
          icon="vibration"
          label="Vibration"
          value={settings.vibrate}
          onChange={vibrate => updatePreferences({ vibrate })}
        />
        {hasTorch && (
          <SwitchRow
            icon="flash-on"
            label="Flash"
            value={settings.flash}
            onChange={flash => updatePreferences({ flash })}
          />
        )}
      </ListCard>
      {settings.flash && (
        <PermissionNotice
          permissionId="camera"
          message="The flash can’t blink without the camera."
        />
      )}

      <SegmentedControl
        label="Arming delay"
        options={ARM_DELAYS_SEC}
        value={settings.armDelaySec}
        getOptionLabel={seconds => `${seconds} s`}
        onChange={armDelaySec => updatePreferences({ armDelaySec })}
      />
      <SegmentedControl
        label="Clap/Whistle mode"
        options={FIND_MODES}
        value={settings.findMode}
        getOptionLabel={mode => FIND_MODE_TEXT[mode].label}
        onChange={findMode => updatePreferences({ findMode })}
      />
      <SegmentedControl
        label="Clap sensitivity"
        options={CLAP_SENSITIVITIES}
        value={settings.clapSensitivity}
        getOptionLabel={sensitivity => SENSITIVITY_LABELS[sensitivity]}
        onChange={clapSensitivity => updatePreferences({ clapSensitivity })}
      />

      <SectionLabel>Security</SectionLabel>
      <LinkCard
        icon="lock"
        title="Change PIN"
        caption="You will need the current one"
        onPress={() => navigation.navigate('ChangePin')}
      />
      {isAdmin && (
        <LinkCard
          icon="remove-moderator"
          title="Give up device admin"
          caption="Needed before you can uninstall"
          onPress={openDialog}
        />
      )}

      <SectionLabel>Permissions</SectionLabel>
      <PermissionList />
    </ScrollScreen>
  );
}
