import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useDisplay';
import { FILLS, ON_FILL } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { KeypadKey } from './KeypadKey';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  isDisabled: boolean;
  isBusy: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export const Keypad = memo(KeypadContent);

function KeypadContent({
  isDisabled,
  isBusy,
  onDigit,
  onDelete,
  onSubmit,
}: KeypadProps): ReactElement {
  const colors = useColors();
  const cardStyle = useCardStyle();
  const areKeysDisabled = isDisabled || isBusy;

  function renderDigit(digit: string): ReactElement {
    return (
      <KeypadKey
        key={digit}
        label={digit}
        kind="typing"
        isDisabled={areKeysDisabled}
        onPress={() => onDigit(digit)}
        style={cardStyle}
      >
        <AppText variant="key">{digit}</AppText>
      </KeypadKey>
    );
  }

  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <KeypadKey
          label="Delete digit"
          kind="typing"
          isDisabled={areKeysDisabled}
          onPress={onDelete}
        >
          <Icon name="backspace" color={colors.muted} />
        </KeypadKey>
        {renderDigit('0')}
        <KeypadKey
          label="OK"
          kind="submit"
          isDisabled={areKeysDisabled}
          isBusy={isBusy}
          onPress={onSubmit}
          style={styles.submitKey}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={ON_FILL.text} />
          ) : (
            <Icon name="check" color={ON_FILL.text} size={28} />
          )}
        </KeypadKey>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.sm },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  submitKey: { backgroundColor: FILLS.primary },
});
