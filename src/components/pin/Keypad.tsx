import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors, useIsShortScreen } from '../../hooks/useDisplay';
import { FILLS, ON_FILL } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  isLocked: boolean;
  isBusy: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function Keypad({
  isLocked,
  isBusy,
  onDigit,
  onDelete,
  onSubmit,
}: KeypadProps): ReactElement {
  const colors = useColors();
  const cardStyle = useCardStyle();
  const keyStyle = [styles.key, !useIsShortScreen() && styles.tallKey];
  const isDisabled = isLocked || isBusy;

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[cardStyle, keyStyle]}
      >
        <AppText variant="key">{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isLocked && styles.locked]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label="Delete digit"
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace" color={colors.muted} />
        </Touchable>
        {renderDigit('0')}
        <Touchable
          aria-label="OK"
          aria-busy={isBusy}
          disabled={isDisabled}
          onPress={onSubmit}
          style={[keyStyle, styles.submitKey]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={ON_FILL.text} />
          ) : (
            <Icon name="check" color={ON_FILL.text} size={28} />
          )}
        </Touchable>
      </View>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'stretch', gap: SPACING.sm },
  locked: { opacity: 0.4 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  key: { width: '31.5%', alignItems: 'center', borderRadius: RADII.card },
  tallKey: { minHeight: 64 },
  submitKey: { backgroundColor: FILLS.primary },
});
