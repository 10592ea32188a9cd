const REGULAR = 'Inter-Regular';
const MEDIUM = 'Inter-Medium';
const SEMI_BOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

/** `maxScale` limits the system font scale: large text grows less than small text. */
export const TEXT_VARIANTS = {
  countdown: { fontFamily: BOLD, fontSize: 64, lineHeight: 70, maxScale: 1 },
  headline: { fontFamily: BOLD, fontSize: 27, lineHeight: 34, maxScale: 1.35 },
  key: { fontFamily: MEDIUM, fontSize: 26, lineHeight: 32, maxScale: 1.3 },
  title: { fontFamily: SEMI_BOLD, fontSize: 21, lineHeight: 28, maxScale: 1.6 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 18, lineHeight: 24, maxScale: 1.35 },
  subtitle: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22, maxScale: 1.5 },
  label: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22, maxScale: 2 },
  smallLabel: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 17, maxScale: 2 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18, maxScale: 2 },
  badge: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 15, maxScale: 2 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const UPPERCASE_LABEL = { letterSpacing: 0.6, textTransform: 'uppercase' } as const;
