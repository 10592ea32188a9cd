import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import { MAX_ATTEMPT_THRESHOLD, MIN_ATTEMPT_THRESHOLD } from '../../models/detector';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { useDetectorChange } from './useDetectorChange';

export function ThresholdStepper(): ReactElement {
  const requestChange = useDetectorChange();
  const { threshold } = useStoreState('detectors').wrong_password;

  function renderButton(
    icon: 'add' | 'remove',
    label: string,
    nextThreshold: number,
  ): ReactElement {
    const isDisabled =
      nextThreshold < MIN_ATTEMPT_THRESHOLD || nextThreshold > MAX_ATTEMPT_THRESHOLD;
    return (
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: `${threshold}` }}
        disabled={isDisabled}
        isRepeatable
        onPress={() => requestChange({ threshold: nextThreshold })}
      >
        <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'primary'} />
      </Touchable>
    );
  }

  return (
    <Card style={!useIsLargeText() && styles.row}>
      <AppText style={styles.label}>Wrong unlock codes before it rings</AppText>
      <View style={styles.row}>
        {renderButton('remove', 'Fewer attempts', threshold - 1)}
        <AppText variant="title" isCentered style={styles.value}>
          {threshold}
        </AppText>
        {renderButton('add', 'More attempts', threshold + 1)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  value: { minWidth: SPACING.xxl + SPACING.sm },
});
