import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors, useDisplay } from '../../hooks/useDisplay';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

/** Applies the font scale itself, so that text and the layouts around it use the same value. */
export function AppText({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(useDisplay().fontScale, maxScale);
  const variantStyle = {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: color ?? (isMuted ? colors.muted : colors.text),
  };
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[styles.text, variantStyle, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: -0.1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
