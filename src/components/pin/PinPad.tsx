import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { LOCKOUT_TEXT, PIN_ERROR_TEXT } from '../../content/pinText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors, useIsShortScreen } from '../../hooks/useDisplay';
import { usePinDraft } from '../../hooks/usePinDraft';
import { usePinEntry, type SubmitResult } from '../../hooks/usePinEntry';
import { useStoreState } from '../../hooks/useServices';
import { useRemainingSeconds } from '../../hooks/useTime';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

interface PinPadProps {
  prompt: string;
  /** 'source' publishes its digits as the PIN draft, and 'target' starts with that draft. */
  draftRole?: 'source' | 'target';
  isDisabled?: boolean;
  onSubmit: (pin: string) => Promise<SubmitResult>;
}

export function PinPad({
  prompt,
  draftRole,
  isDisabled = false,
  onSubmit,
}: PinPadProps): ReactElement {
  const colors = useColors();
  const draftRef = usePinDraft();
  const entry = usePinEntry(draftRole === 'target' ? draftRef.current : '');
  const { clearDigits, submitPin, error } = entry;
  const handleSubmit = useCallback(() => submitPin(onSubmit), [onSubmit, submitPin]);
  const lockoutSeconds = useRemainingSeconds(useStoreState('pinLockout').countdown);

  const draftDigits = draftRole === 'source' && !entry.isBusy ? entry.digits : '';
  useVisibleEffect(
    useCallback(() => {
      draftRef.current = draftDigits;
      return () => {
        draftRef.current = '';
      };
    }, [draftDigits, draftRef]),
  );
  // Cleared on leaving the app, so that someone else cannot submit a PIN that the owner typed.
  useVisibleEffect(useCallback(() => clearDigits, [clearDigits]));

  const errorMessage =
    lockoutSeconds === null ? error && PIN_ERROR_TEXT[error] : `Locked for ${lockoutSeconds} s`;
  // The countdown is not announced, since it would interrupt the screen reader every second.
  useAnnouncement(lockoutSeconds === null ? errorMessage : LOCKOUT_TEXT);

  return (
    <View style={usePadStyle()}>
      <AppText
        variant="heading"
        color={errorMessage ? colors.tones.danger.foreground : colors.text}
        isCentered
      >
        {errorMessage ?? prompt}
      </AppText>
      <PinDots digitCount={entry.digits.length} rejectionCount={entry.errorCount} />
      <Keypad
        isDisabled={isDisabled || lockoutSeconds !== null}
        isBusy={entry.isBusy}
        onDigit={entry.appendDigit}
        onDelete={entry.deleteDigit}
        onSubmit={handleSubmit}
      />
    </View>
  );
}

/** The style of the column that a PIN screen's sheet holds. */
export function usePadStyle(): StyleProp<ViewStyle> {
  return [styles.pad, !useIsShortScreen() && styles.tallPad];
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: 364,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  tallPad: { gap: SPACING.lg, paddingVertical: SPACING.lg },
});
