import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { UPPERCASE_LABEL } from '../../theme/typography';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="badge" isMuted style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { ...UPPERCASE_LABEL, marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
