import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText, useIsShortScreen, useIsSplitScreen } from '../../hooks/useDisplay';
import { ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';

export interface HeroProps {
  illustration: ReactNode;
  title: string;
  subtitle: string;
}

/** An illustration over centered white text. When space is scarce, only the text is shown. */
export function Hero({ illustration, title, subtitle }: HeroProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isSplitScreen = useIsSplitScreen();
  const isCompact = (useIsLargeText() && isShortScreen) || isSplitScreen;
  return (
    <ScrollView
      tabIndex={0}
      bounces={false}
      style={styles.fill}
      contentContainerStyle={[styles.content, isShortScreen && styles.shortContent]}
    >
      {illustration && !isCompact && <View style={styles.illustration}>{illustration}</View>}
      <AppText
        role="heading"
        variant={isShortScreen ? 'title' : 'headline'}
        color={ON_FILL.text}
        isCentered
      >
        {title}
      </AppText>
      <AppText variant="subtitle" color={ON_FILL.mutedText} isCentered>
        {subtitle}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
  shortContent: {
    maxWidth: 360,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  illustration: { marginBottom: SPACING.md },
});
