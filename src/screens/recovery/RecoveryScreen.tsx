// Uses React Native's own components and none of the app's: any of those may be what threw.
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { LOCKOUT_TEXT, PIN_ERROR_TEXT, PIN_PROMPTS, RECOVERY_TEXT } from '../../content/pinText';
import { useServices, useStoreState } from '../../hooks/useServices';
import { isTheftEvent } from '../../models/alarmEvent';
import { getActiveDetectorIds } from '../../models/detector';
import { isValidPin, MAX_PIN_LENGTH, type PinResult } from '../../models/pin';
import { BRAND, ON_FILL } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/spacing';
import { TEXT_VARIANTS } from '../../theme/typography';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_FONT_SCALE = 1.3;

/** Stops an alarm, or turns every detector off, while the other screens cannot be shown. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { stop } = useServices();
  const { openEvents } = useStoreState('activeAlarm');
  const activeIds = getActiveDetectorIds(useStoreState('detectors'));

  function renderControls(): ReactElement | null {
    if (openEvents.some(isTheftEvent)) {
      return <RecoveryKeypad prompt={PIN_PROMPTS.stopAlarm} onSubmit={stop.stopAlarmWithPin} />;
    }
    if (openEvents.length > 0) {
      return (
        <View style={styles.row}>
          <PlainButton label="Stop" isPrimary onPress={stop.stopAlarmWithoutPin} />
        </View>
      );
    }
    return activeIds.length > 0 ? (
      <RecoveryKeypad
        prompt={PIN_PROMPTS.turnOffAll}
        onSubmit={pin => stop.turnOffWithPin(activeIds, pin)}
      />
    ) : (
      <PlainText>{RECOVERY_TEXT.nothingOn}</PlainText>
    );
  }

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, styles.title]}
        >
          {RECOVERY_TEXT.title}
        </Text>
        <View style={styles.row}>
          <PlainButton label={RECOVERY_TEXT.retry} onPress={onRetry} />
        </View>
      </View>
      {renderControls()}
    </ScrollView>
  );
}

interface RecoveryKeypadProps {
  prompt: string;
  onSubmit: (pin: string) => Promise<PinResult>;
}

function RecoveryKeypad({ prompt, onSubmit }: RecoveryKeypadProps): ReactElement {
  const isLockedOut = useStoreState('pinLockout').countdown !== undefined;
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitPin(): Promise<void> {
    setDigits('');
    const result = isValidPin(digits) ? await onSubmit(digits) : 'too_short';
    setErrorMessage(result === 'correct' ? null : PIN_ERROR_TEXT[result]);
  }

  function renderDigit(digit: string): ReactElement {
    const appendDigit = (): void =>
      setDigits(current => (current + digit).slice(0, MAX_PIN_LENGTH));
    return <PlainButton key={digit} label={digit} onPress={appendDigit} />;
  }

  return (
    <>
      <PlainText>{isLockedOut ? LOCKOUT_TEXT : (errorMessage ?? prompt)}</PlainText>
      <PlainText>{'● '.repeat(digits.length)}</PlainText>
      {DIGIT_ROWS.map(row => (
        <View key={row} style={styles.row}>
          {[...row].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <PlainButton label="Clear" onPress={() => setDigits('')} />
        {renderDigit('0')}
        <PlainButton label="OK" isPrimary onPress={submitPin} />
      </View>
    </>
  );
}

function PlainText({
  color = ON_FILL.text,
  children,
}: {
  color?: string;
  children: string;
}): ReactElement {
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, { color }]}>
      {children}
    </Text>
  );
}

interface PlainButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function PlainButton({ label, isPrimary, onPress }: PlainButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isPrimary && styles.primary,
        pressed && styles.pressed,
      ]}
    >
      <PlainText color={isPrimary ? BRAND.navy : ON_FILL.text}>{label}</PlainText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BRAND.navy },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 364,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  text: {
    minHeight: TEXT_VARIANTS.heading.lineHeight,
    fontFamily: TEXT_VARIANTS.heading.fontFamily,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    lineHeight: TEXT_VARIANTS.heading.lineHeight,
    textAlign: 'center',
  },
  header: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingBottom: SPACING.sm },
  title: {
    color: ON_FILL.text,
    fontSize: TEXT_VARIANTS.title.fontSize,
    lineHeight: TEXT_VARIANTS.title.lineHeight,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: ON_FILL.overlay,
  },
  primary: { backgroundColor: ON_FILL.text },
  pressed: { opacity: 0.65 },
});
