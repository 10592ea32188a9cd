export type Tone = 'neutral' | 'primary' | 'warning' | 'success' | 'danger';

export interface Colors {
  background: string;
  card: string;
  border: string;
  text: string;
  muted: string;
  header: string;
  /** Each foreground has a contrast of at least 4.5:1 on its tint and on a card. */
  tones: Record<Tone, { foreground: string; tint: string }>;
}

export const COLORS: Record<'light' | 'dark', Colors> = {
  light: {
    background: '#F8FAFC',
    card: '#FFFFFF',
    border: '#E2E8F0',
    text: '#0F172A',
    muted: '#5B6B82',
    header: '#1E3A8A',
    tones: {
      neutral: { foreground: '#5B6B82', tint: '#F1F5F9' },
      primary: { foreground: '#235DDE', tint: '#DBEAFE' },
      warning: { foreground: '#9A3412', tint: '#FFEDD5' },
      success: { foreground: '#047857', tint: '#D1FAE5' },
      danger: { foreground: '#B91C1C', tint: '#FEE2E2' },
    },
  },
  dark: {
    background: '#0F172A',
    card: '#1E293B',
    border: '#334155',
    text: '#F8FAFC',
    muted: '#A3B1C6',
    header: '#172554',
    tones: {
      neutral: { foreground: '#A3B1C6', tint: '#2B394F' },
      primary: { foreground: '#66A9FA', tint: '#1E3A66' },
      warning: { foreground: '#FDBA74', tint: '#4A2A12' },
      success: { foreground: '#6EE7B7', tint: '#0B3F35' },
      danger: { foreground: '#FCA5A5', tint: '#4C1D1D' },
    },
  },
};

/** Fills that carry white text, in both color schemes. */
export const FILLS: Record<Tone, string> = {
  neutral: '#64748B',
  primary: '#2563EB',
  warning: '#C2410C',
  success: '#047857',
  danger: '#DC2626',
};

/** Content on a fill, a gradient or the header. */
export const ON_FILL = {
  text: '#FFFFFF',
  mutedText: 'rgba(255, 255, 255, 0.9)',
  overlay: 'rgba(255, 255, 255, 0.14)',
};

export const BRAND = { navy: '#1E3A8A', sky: '#93C5FD' };
export const SCRIM = 'rgba(2, 6, 23, 0.6)';

/** Top and bottom colors. */
export const GRADIENTS = {
  primary: [FILLS.primary, BRAND.navy],
  warning: ['#B45309', '#92400E'],
  success: [FILLS.success, '#065F46'],
  danger: [FILLS.danger, '#8F1A1A'],
};
export type GradientName = keyof typeof GRADIENTS;
