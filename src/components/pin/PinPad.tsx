import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors, useIsShortScreen } from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import { useRemainingSeconds } from '../../hooks/useTime';
import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinResult } from '../../models/pin';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

export type SubmitResult = PinResult | 'mismatch' | 'not_saved';

const ERROR_MESSAGES: Record<Exclude<SubmitResult, 'correct'> | 'too_short', string> = {
  too_short: `Enter at least ${MIN_PIN_LENGTH} digits`,
  wrong: 'Wrong PIN. Try again',
  locked: 'Try again',
  unavailable: 'Can’t check the PIN yet. Try again',
  not_saved: 'Couldn’t save it. Your old PIN still works',
  mismatch: 'PINs didn’t match',
};

export interface PinPadProps {
  prompt: string;
  onSubmit: (pin: string) => Promise<SubmitResult>;
}

export function PinPad({ prompt, onSubmit }: PinPadProps): ReactElement {
  const colors = useColors();
  const lockoutSeconds = useRemainingSeconds(useStoreState('pinLockout').countdown);
  const [pin, setPin] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<keyof typeof ERROR_MESSAGES | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);

  function appendDigit(digit: string): void {
    setError(null);
    setPin(current => (current + digit).slice(0, MAX_PIN_LENGTH));
  }

  function showError(reason: keyof typeof ERROR_MESSAGES): void {
    setError(reason);
    setRejectionCount(count => count + 1);
  }

  async function submitPin(): Promise<void> {
    if (pin === '') {
      return;
    }
    if (!isValidPin(pin)) {
      showError('too_short');
      return;
    }
    setIsBusy(true);
    const result = await onSubmit(pin);
    setIsBusy(false);
    setPin('');
    if (result !== 'correct') {
      showError(result);
    }
  }

  const errorMessage =
    lockoutSeconds === null ? error && ERROR_MESSAGES[error] : `Locked for ${lockoutSeconds} s`;
  // The countdown is not announced, since it would interrupt the screen reader every second.
  useAnnouncement(lockoutSeconds === null ? errorMessage : 'Too many tries. The keypad is locked');

  return (
    <View style={[styles.pad, !useIsShortScreen() && styles.tallPad]}>
      <AppText
        variant="heading"
        color={errorMessage ? colors.tones.danger.foreground : colors.text}
        isCentered
      >
        {errorMessage ?? prompt}
      </AppText>
      <PinDots digitCount={pin.length} rejectionCount={rejectionCount} />
      <Keypad
        isLocked={lockoutSeconds !== null}
        isBusy={isBusy}
        onDigit={appendDigit}
        onDelete={() => setPin(current => current.slice(0, -1))}
        onSubmit={submitPin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: 364,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  tallPad: { gap: SPACING.lg, paddingVertical: SPACING.lg },
});
