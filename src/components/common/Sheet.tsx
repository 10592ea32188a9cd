import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useDisplay';
import { RADII, SPACING } from '../../theme/spacing';

/** The rounded surface under a colored header. It reaches the bottom of the screen. */
export function Sheet({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const backgroundColor = useColors().background;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return <View style={[styles.sheet, { backgroundColor, paddingBottom }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    paddingTop: SPACING.lg,
  },
});
