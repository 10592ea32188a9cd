import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface RowProps {
  icon?: IconName;
  iconColor?: string;
  label: string;
  /** Wraps under the label when both do not fit on one line. */
  value?: string;
  /** A second line, under the label. */
  caption?: string;
  children?: ReactNode;
}

export function Row({ icon, iconColor, label, value, caption, children }: RowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={iconColor ?? colors.tones.primary.foreground} size={22} />}
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText>{label}</AppText>
          {value !== undefined && <AppText isMuted>{value}</AppText>}
        </View>
        {caption !== undefined && (
          <AppText variant="caption" isMuted>
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.md },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
