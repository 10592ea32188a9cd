import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { SPACING } from '../../theme/spacing';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color ?? colors.text} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the glyph, rather than its touch target, with the content edge.
  button: { alignItems: 'center', marginHorizontal: -SPACING.md },
});
