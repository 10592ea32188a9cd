import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { CARD_SHADOW, RADII, SPACING } from '../../theme/spacing';

export function useCardStyle(): StyleProp<ViewStyle> {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.card, borderColor: colors.border }];
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyle(), styles.content, style]} />;
}

/** A card with a line between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[useCardStyle(), styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && [styles.divided, { borderColor: colors.border }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, boxShadow: CARD_SHADOW },
  content: { padding: SPACING.lg, gap: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
  divided: { borderTopWidth: 1 },
});
