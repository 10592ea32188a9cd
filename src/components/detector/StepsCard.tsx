import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useDisplay } from '../../hooks/useDisplay';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { Disc } from '../common/Disc';

export function StepsCard({ steps }: { steps: readonly string[] }): ReactElement {
  const { foreground, tint } = useColors().tones.primary;
  const discSize = 16 + 12 * useDisplay().fontScale;
  return (
    <ListCard>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Disc size={discSize} color={tint}>
            <AppText variant="badge" color={foreground}>
              {index + 1}
            </AppText>
          </Disc>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
