import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { TURN_OFF_TEXT } from '../../content/pinText';
import type { DetectorId } from '../../models/detector';
import { ON_FILL } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { UPPERCASE_LABEL } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DetectorChecklistProps {
  ids: readonly DetectorId[];
  selectedIds: readonly DetectorId[];
  /** The color of a selected item's text. */
  color: string;
  hasLabel: boolean;
  onChange: (selectedIds: readonly DetectorId[]) => void;
}

/** One checkbox for each detector that can be turned off, for a filled header. */
export function DetectorChecklist({
  ids,
  selectedIds,
  color,
  hasLabel,
  onChange,
}: DetectorChecklistProps): ReactElement {
  function renderCheckbox(id: DetectorId): ReactElement {
    const isSelected = selectedIds.includes(id);
    const otherIds = selectedIds.filter(selectedId => selectedId !== id);
    const contentColor = isSelected ? color : ON_FILL.text;
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
        style={[styles.checkbox, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          color={contentColor}
          size={18}
        />
        <AppText variant="smallLabel" color={contentColor} style={styles.name}>
          {DETECTOR_TEXT[id].name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={TURN_OFF_TEXT.label} style={styles.group}>
      {hasLabel && (
        <AppText variant="badge" color={ON_FILL.mutedText} isCentered style={styles.label}>
          {TURN_OFF_TEXT.label}
        </AppText>
      )}
      <View style={styles.checkboxes}>{ids.map(renderCheckbox)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.xs },
  label: { ...UPPERCASE_LABEL, marginTop: SPACING.lg },
  checkboxes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  checkbox: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: 14,
    borderWidth: 1,
    borderColor: ON_FILL.mutedText,
    borderRadius: RADII.sheet,
  },
  selected: { backgroundColor: ON_FILL.text },
  name: { flexShrink: 1 },
});
