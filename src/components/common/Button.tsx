import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { COLORS, FILLS, ON_FILL } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant: 'primary' | 'danger' | 'secondary' | 'onFill';
  icon?: IconName;
  isLarge?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant,
  icon,
  isLarge,
  disabled,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [backgroundColor, color] = {
    primary: [FILLS.primary, ON_FILL.text],
    danger: [FILLS.danger, ON_FILL.text],
    secondary: [colors.tones.neutral.tint, colors.text],
    onFill: [ON_FILL.text, COLORS.light.text],
  }[variant];
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        disabled && styles.disabled,
        { backgroundColor },
      ]}
    >
      {icon && <Icon name={icon} color={color} size={isLarge ? 30 : 20} />}
      <AppText variant={isLarge ? 'title' : 'label'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  large: { minHeight: 84, borderRadius: RADII.sheet },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
