import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { SectionLabel } from '../common/SectionLabel';

interface SettingsGroupProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  label: string;
  caption?: string;
}

export function SettingsGroup({
  label,
  caption,
  onLayout,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <View onLayout={onLayout} style={styles.group}>
      <SectionLabel>{label}</SectionLabel>
      {children}
      {caption !== undefined && (
        <AppText variant="caption" isMuted style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  caption: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
