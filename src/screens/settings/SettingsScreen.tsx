import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { LinkCard } from '../../components/common/LinkCard';
import { ScrollScreen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StorageNotice } from '../../components/common/StorageNotice';
import { showSettingsError } from '../../components/common/Toasts';
import { useConfirmation } from '../../components/common/useConfirmation';
import { AlarmSwitches } from '../../components/settings/AlarmSwitches';
import { PermissionList } from '../../components/settings/PermissionList';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SoundList } from '../../components/settings/SoundList';
import { VolumeCard } from '../../components/settings/VolumeCard';
import {
  ARMING_DELAY_TEXT,
  ERROR_LOG_TEXT,
  FIND_MODE_TEXT,
  formatDelay,
  getErrorCountText,
  REVOKE_ADMIN_TEXT,
  SENSITIVITY_LABELS,
  TRIGGER_DELAY_TEXT,
} from '../../content/settingsText';
import { useServices, useStoreState } from '../../hooks/useServices';
import {
  ARM_DELAYS_SEC,
  CLAP_SENSITIVITIES,
  FIND_MODES,
  TRIGGER_DELAYS_SEC,
} from '../../models/settings';
import type { ScreenProps, SettingsSection } from '../../navigation/routes';

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>): ReactElement {
  const {
    permissions,
    settings: { updatePreferences },
  } = useServices();
  const settings = useStoreState('settings');
  const errorCount = useStoreState('errorLog').items.length;
  const isAdmin = useStoreState('permissions').admin === 'granted';
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const pendingSectionRef = useRef(route.params?.section);
  const { dialog, openDialog } = useConfirmation({
    ...REVOKE_ADMIN_TEXT,
    icon: 'remove-moderator',
    onConfirm: () => permissions.revokeAdmin().catch(showSettingsError),
  });

  /** Scrolls to the requested section once. Its height is 0 while the PIN gate hides it. */
  function createLayoutHandler(section: SettingsSection): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) => {
      if (section === pendingSectionRef.current && layout.height > 0) {
        pendingSectionRef.current = undefined;
        scrollRef.current?.scrollTo({ y: layout.y, animated: false });
      }
    };
  }

  return (
    <ScrollScreen title="Settings" banner={<StorageNotice />} dialog={dialog} scrollRef={scrollRef}>
      <SettingsGroup label="Alarm sound" onLayout={createLayoutHandler('sound')}>
        <VolumeCard />
        <SoundList />
      </SettingsGroup>
      <SettingsGroup label="When it rings">
        <AlarmSwitches />
      </SettingsGroup>

      <SettingsGroup {...ARMING_DELAY_TEXT} onLayout={createLayoutHandler('armingDelay')}>
        <SegmentedControl
          label={ARMING_DELAY_TEXT.label}
          options={ARM_DELAYS_SEC}
          value={settings.armDelaySec}
          getOptionLabel={formatDelay}
          onChange={armDelaySec => updatePreferences({ armDelaySec })}
        />
      </SettingsGroup>
      <SettingsGroup {...TRIGGER_DELAY_TEXT} onLayout={createLayoutHandler('triggerDelay')}>
        <SegmentedControl
          label={TRIGGER_DELAY_TEXT.label}
          options={TRIGGER_DELAYS_SEC}
          value={settings.triggerDelaySec}
          getOptionLabel={formatDelay}
          onChange={triggerDelaySec => updatePreferences({ triggerDelaySec })}
        />
      </SettingsGroup>

      <SettingsGroup label="Clap/Whistle mode" onLayout={createLayoutHandler('clapFind')}>
        <SegmentedControl
          label="Clap/Whistle mode"
          options={FIND_MODES}
          value={settings.findMode}
          getOptionLabel={mode => FIND_MODE_TEXT[mode].label}
          onChange={findMode => updatePreferences({ findMode })}
        />
      </SettingsGroup>
      <SettingsGroup label="Clap sensitivity">
        <SegmentedControl
          label="Clap sensitivity"
          options={CLAP_SENSITIVITIES}
          value={settings.clapSensitivity}
          getOptionLabel={sensitivity => SENSITIVITY_LABELS[sensitivity]}
          onChange={clapSensitivity => updatePreferences({ clapSensitivity })}
        />
      </SettingsGroup>

      <SettingsGroup label="Security">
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
      </SettingsGroup>
      <SettingsGroup label="Permissions" onLayout={createLayoutHandler('permissions')}>
        <PermissionList />
      </SettingsGroup>
      <SettingsGroup label="Troubleshooting">
        <LinkCard
          icon="receipt-long"
          tone="neutral"
          title={ERROR_LOG_TEXT.title}
          caption={getErrorCountText(errorCount)}
          onPress={() => navigation.navigate('ErrorLog')}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
