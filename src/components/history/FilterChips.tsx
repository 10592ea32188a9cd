import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { useColors, useIsLargeScreen } from '../../hooks/useDisplay';
import type { DetectorId } from '../../models/detector';
import { FILLS, ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, RADII, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Touchable } from '../common/Touchable';

interface FilterChipsProps {
  ids: readonly DetectorId[];
  /** Null selects all detectors. */
  selectedId: DetectorId | null;
  onSelect: (id: DetectorId | null) => void;
}

export function FilterChips({ ids, selectedId, onSelect }: FilterChipsProps): ReactElement {
  const colors = useColors();
  const cardStyle = useCardStyle();
  // On a tablet a scrolling row would be cut off at the column, far from the screen's edge.
  const isWrapped = useIsLargeScreen();
  return (
    <View role="radiogroup" aria-label="Filter by detector" style={CONTENT_COLUMN}>
      <ScrollView
        horizontal={!isWrapped}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, isWrapped && styles.wrapped]}
      >
        {[null, ...ids].map(id => (
          <Touchable
            key={id ?? 'all'}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            style={[cardStyle, styles.chip, id === selectedId && styles.selected]}
          >
            <AppText variant="smallLabel" color={id === selectedId ? ON_FILL.text : colors.text}>
              {id ? DETECTOR_TEXT[id].name : 'All'}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { paddingHorizontal: SPACING.lg, borderRadius: RADII.round },
  selected: { backgroundColor: FILLS.primary, borderColor: FILLS.primary },
});
