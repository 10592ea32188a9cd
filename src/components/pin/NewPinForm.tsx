import { useState, type ReactElement } from 'react';
import type { SubmitResult } from '../../hooks/usePinEntry';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../models/pin';
import { PinPad } from './PinPad';
import { PinScreen } from './PinScreen';

interface NewPinFormProps {
  title: string;
  subtitle?: string;
  savePin: (pin: string) => Promise<SubmitResult>;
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
  // Both steps share one pad, so that it can show a mismatch. A new key discards its digits.
  const [padKey, setPadKey] = useState(0);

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

  function returnToFirstEntry(): void {
    setFirstEntry(null);
    setPadKey(padKey + 1);
  }

  return firstEntry === null ? (
    <PinScreen title={title} subtitle={subtitle} onBack={onBack}>
      <PinPad
        key={padKey}
        prompt={`${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`}
        onSubmit={submitPin}
      />
    </PinScreen>
  ) : (
    <PinScreen
      title="Confirm your PIN"
      subtitle="Remember it well: a forgotten PIN cannot be reset."
      onBack={returnToFirstEntry}
    >
      <PinPad key={padKey} prompt="Enter it again" onSubmit={submitPin} />
    </PinScreen>
  );
}
