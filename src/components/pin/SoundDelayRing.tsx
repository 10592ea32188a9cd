import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ON_FILL } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { CountdownRing } from '../common/CountdownRing';

interface SoundDelayRingProps {
  size: number;
  remainingSeconds: number;
  durationMs: number;
}

/** Decorative: the text under it states the same countdown. */
export function SoundDelayRing({
  size,
  remainingSeconds,
  durationMs,
}: SoundDelayRingProps): ReactElement {
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <CountdownRing
        size={size}
        fraction={((remainingSeconds - 1) * 1000) / durationMs}
        color={ON_FILL.text}
        trackColor={ON_FILL.overlay}
      />
      <AppText variant="countdown" color={ON_FILL.text}>
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
