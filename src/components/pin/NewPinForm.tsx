import { useState, type ReactElement } from 'react';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinResult } from '../../models/pin';
import type { SubmitResult } from './PinPad';
import { PinScreen } from './PinScreen';

interface NewPinFormProps {
  title: string;
  subtitle?: string;
  savePin: (pin: string) => Promise<PinResult | 'not_saved'>;
  onBack?: () => void;
}

/** Asks for a new PIN twice. A mismatch starts again, since either entry may be the mistyped one. */
export function NewPinForm({
  title,
  subtitle = 'It stops the alarm. Make it different from your screen lock.',
  savePin,
  onBack,
}: NewPinFormProps): ReactElement {
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<SubmitResult> {
    if (firstEntry === null) {
      setFirstEntry(pin);
      return 'correct';
    }
    if (pin !== firstEntry) {
      setFirstEntry(null);
      return 'mismatch';
    }
    return savePin(pin);
  }

  return firstEntry === null ? (
    <PinScreen
      title={title}
      subtitle={subtitle}
      prompt={`${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`}
      onSubmit={submitPin}
      onBack={onBack}
    />
  ) : (
    <PinScreen
      title="Confirm your PIN"
      subtitle="Remember it well: a forgotten PIN cannot be reset."
      prompt="Enter it again"
      onSubmit={submitPin}
      onBack={() => setFirstEntry(null)}
    />
  );
}
