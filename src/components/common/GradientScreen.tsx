import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GradientName } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';
import { Gradient } from './Gradient';

interface GradientScreenProps {
  gradient: GradientName;
  footer: ReactNode;
  children: ReactNode;
}

export function GradientScreen({ gradient, footer, children }: GradientScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <Gradient name={gradient} />
      {children}
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
});
