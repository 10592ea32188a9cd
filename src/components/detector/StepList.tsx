import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useDisplay, useIsLargeText } from '../../hooks/useDisplay';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { CircleView } from '../common/CircleView';

/** Numbered rows for a Card. */
export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  const { foreground, tint } = useColors().tones.primary;
  const circleSize = 16 + 12 * useDisplay().fontScale;
  const isLargeText = useIsLargeText();
  return (
    <>
      {steps.map((step, index) => (
        <View key={step} style={[styles.step, isLargeText && styles.tallStep]}>
          <CircleView size={circleSize} color={tint}>
            <AppText variant="badge" color={foreground}>
              {index + 1}
            </AppText>
          </CircleView>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tallStep: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
