import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsLargeText } from '../../hooks/useDisplay';
import { FILLS, ON_FILL } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { useCardStyle } from './Card';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isHorizontal = !useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[useCardStyle(), styles.group, isHorizontal && styles.horizontalGroup]}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[isHorizontal && styles.horizontalOption, option === value && styles.selected]}
        >
          <AppText variant="label" color={option === value ? ON_FILL.text : colors.text} isCentered>
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: SPACING.xs },
  horizontalGroup: { flexDirection: 'row' },
  horizontalOption: { flex: 1 },
  selected: { backgroundColor: FILLS.primary, borderRadius: RADII.control },
});
