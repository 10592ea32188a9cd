import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="badge" isMuted style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
