import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPermissionStatusLabel, PERMISSION_TEXT } from '../../content/settingsText';
import { useColors, useIsLargeText } from '../../hooks/useDisplay';
import { useServices, useStoreState } from '../../hooks/useServices';
import { PERMISSION_IDS, type PermissionId, type PermissionStatus } from '../../models/permission';
import { SPACING } from '../../theme/spacing';
import { ListCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { TextButton } from '../common/TextButton';
import { showSettingsError } from '../common/Toasts';
import { Touchable } from '../common/Touchable';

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

export function PermissionList(): ReactElement {
  const statuses = useStoreState('permissions');
  return (
    <ListCard>
      {PERMISSION_IDS.map(id => {
        const status = statuses[id];
        const isListed = status !== undefined && status !== 'unavailable';
        return isListed && <PermissionRow key={id} id={id} status={status} />;
      })}
    </ListCard>
  );
}

interface PermissionRowProps {
  id: PermissionId;
  status: Exclude<PermissionStatus, 'unavailable'>;
}

/** One muted line once granted. Until then it states its purpose, with a button. */
function PermissionRow({ id, status }: PermissionRowProps): ReactElement {
  const { permissions } = useServices();
  const colors = useColors();
  const hasIcons = !useIsLargeText();
  const { name, purpose } = PERMISSION_TEXT[id];
  const icon = hasIcons ? ICONS[id] : undefined;
  const statusLabel = getPermissionStatusLabel(id, status);
  const buttonName = `Open settings for ${name}`;

  function openSettings(): void {
    permissions.openSettings(id).catch(showSettingsError);
  }

  if (status === 'granted') {
    return (
      <View role="group" aria-label={name}>
        <Touchable
          aria-label={buttonName}
          accessibilityValue={{ text: statusLabel }}
          onPress={openSettings}
        >
          <Row icon={icon} iconColor={colors.muted} label={name} value={statusLabel}>
            {hasIcons && <Icon name="open-in-new" color={colors.muted} size={16} />}
          </Row>
        </Touchable>
      </View>
    );
  }

  // Guided Access is meant to be off until Pocket or Proximity is used.
  const tone = status === 'denied' && id !== 'guidedAccess' ? 'warning' : 'neutral';
  return (
    <View role="group" aria-label={name}>
      <Row icon={icon} label={name} caption={purpose} />
      <View style={[styles.footer, hasIcons && styles.indented]}>
        <Pill label={statusLabel} tone={tone} />
        <TextButton label="Open settings" accessibleName={buttonName} onPress={openSettings} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  // Aligns the footer with the row's text.
  indented: { marginTop: -SPACING.md, marginLeft: SPACING.xxl },
});
