import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROTECTION_ADVICE_TEXT } from '../../content/noticeText';
import { useColors, useIsLargeText } from '../../hooks/useDisplay';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { PermissionId } from '../../models/permission';
import { getProtectionAdvice } from '../../services/status/protectionAdvice';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ProtectionLineProps {
  /** A permission that the screen already asks for. */
  excludedPermissionId?: PermissionId;
}

/** Names one limit of the system that the owner can lift, and leads to Settings' permissions. */
export function ProtectionLine({ excludedPermissionId }: ProtectionLineProps): ReactElement | null {
  const navigation = useNavigation();
  const { settings } = useServices();
  const { tones } = useColors();
  const isLargeText = useIsLargeText();
  const advice = getProtectionAdvice({
    permissions: useStoreState('permissions'),
    hints: useStoreState('hints'),
  });
  if (!advice || advice.permissionId === excludedPermissionId) {
    return null;
  }
  const { foreground, tint } = tones[advice.isDismissible ? 'primary' : 'warning'];
  return (
    <View style={[styles.container, { backgroundColor: tint }]}>
      <Touchable
        accessibilityHint="Opens Settings"
        onPress={() => navigation.navigate('Settings', { section: 'permissions' })}
        style={styles.link}
      >
        {!isLargeText && <Icon name="security" color={foreground} size={22} />}
        <AppText variant="smallLabel" color={foreground} style={styles.text}>
          {PROTECTION_ADVICE_TEXT[advice.permissionId]}
        </AppText>
        {!advice.isDismissible && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" color={foreground} />
          </View>
        )}
      </Touchable>
      {advice.isDismissible && (
        <Touchable
          aria-label="Dismiss advice"
          onPress={settings.dismissProtectionAdvice}
          style={styles.dismiss}
        >
          <Icon name="close" color={foreground} size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', borderRadius: RADII.card },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  chevron: { marginLeft: -SPACING.md, marginRight: SPACING.md },
  dismiss: { alignItems: 'center' },
});
