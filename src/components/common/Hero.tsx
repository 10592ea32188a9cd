import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText, useIsShortScreen, useIsSplitScreen } from '../../hooks/useDisplay';
import { ON_FILL } from '../../theme/colors';
import { CONTENT_COLUMN, RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';

/** Darkens the fill: a light overlay would take white text under 4.5:1. */
const NOTE_BACKGROUND = 'rgba(2, 6, 23, 0.22)';

export interface HeroProps {
  illustration?: ReactNode;
  title: string;
  subtitle?: string;
  /** Shown under the text, at the full width. */
  details?: ReactNode;
}

/** An illustration over centered white text. When space is scarce, only the text is shown. */
export function Hero({ illustration, title, subtitle, details }: HeroProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isSplitScreen = useIsSplitScreen();
  const isCompact = (useIsLargeText() && isShortScreen) || isSplitScreen;
  const titleVariant = isShortScreen ? 'title' : 'headline';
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
        variant={isCompact && details ? 'heading' : titleVariant}
        color={ON_FILL.text}
        isCentered
        style={!isShortScreen && styles.text}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="subtitle"
          color={ON_FILL.mutedText}
          isCentered
          style={!isShortScreen && styles.text}
        >
          {subtitle}
        </AppText>
      )}
      {details}
    </ScrollView>
  );
}

/** An explanation for a Hero's `details`. */
export function HeroNote({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.note}>
      <AppText variant={useIsLargeText() ? 'subtitle' : 'caption'} color={ON_FILL.text} isCentered>
        {children}
      </AppText>
    </View>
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
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  shortContent: {
    maxWidth: 360,
    gap: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  text: { paddingHorizontal: SPACING.lg },
  note: {
    maxWidth: 332,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: NOTE_BACKGROUND,
  },
  illustration: { marginBottom: SPACING.md },
});
