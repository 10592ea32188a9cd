import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERMISSION_STATUS_LABELS, PERMISSION_TEXT } from '../../content/settingsText';
import { useServices, useStoreState } from '../../hooks/useServices';
import { PERMISSION_IDS, type PermissionId } from '../../models/permission';
import { SPACING } from '../../theme/spacing';
import { ListCard } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { SummaryRow } from '../common/SummaryRow';
import { TextButton } from '../common/TextButton';
import { showSettingsError } from '../common/Toasts';

const ICONS: Record<PermissionId, IconName> = {
  notifications: 'notifications',
  fullScreen: 'fullscreen',
  camera: 'photo-camera',
  microphone: 'mic',
  location: 'location-on',
  admin: 'admin-panel-settings',
  screenLock: 'lock',
  background: 'sync',
  batteryExemption: 'battery-saver',
  powerManager: 'power-settings-new',
  doNotDisturb: 'do-not-disturb-on',
  guidedAccess: 'screen-lock-portrait',
};

const TONES = { granted: 'success', undetermined: 'neutral', denied: 'warning' } as const;

export function PermissionList(): ReactElement {
  const { permissions } = useServices();
  const statuses = useStoreState('permissions');

  function renderPermission(id: PermissionId): ReactElement | null {
    const status = statuses[id];
    if (status === undefined || status === 'unavailable') {
      return null;
    }
    const { name, purpose } = PERMISSION_TEXT[id];
    return (
      <View key={id} role="group" aria-label={name} style={styles.permission}>
        <SummaryRow icon={ICONS[id]} tone="primary" title={name} caption={purpose} />
        <View style={styles.footer}>
          <Pill label={PERMISSION_STATUS_LABELS[status]} tone={TONES[status]} />
          <TextButton
            label="Open settings"
            accessibleName={`Open settings for ${name}`}
            onPress={() => permissions.openSettings(id).catch(showSettingsError)}
          />
        </View>
      </View>
    );
  }

  return <ListCard>{PERMISSION_IDS.map(renderPermission)}</ListCard>;
}

const styles = StyleSheet.create({
  permission: { paddingTop: SPACING.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
