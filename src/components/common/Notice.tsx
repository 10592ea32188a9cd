import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsLargeText } from '../../hooks/useDisplay';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const ICONS = {
  primary: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
} as const;

export interface NoticeProps {
  tone?: keyof typeof ICONS;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** States a problem where it happens, with the button that fixes it. */
export function Notice({ tone = 'warning', message, action }: NoticeProps): ReactElement {
  const { foreground, tint } = useColors().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      {!useIsLargeText() && <Icon name={ICONS[tone]} color={foreground} size={22} />}
      <View style={styles.body}>
        <AppText role="alert" color={foreground}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} tone={tone} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  body: { flex: 1 },
  action: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
