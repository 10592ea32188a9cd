import type { ReactElement } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import type { PinResult } from '../../models/pin';
import { PinScreen } from './PinScreen';

interface PinPromptProps {
  title: string;
  subtitle: string;
  verifyPin: (pin: string) => Promise<PinResult>;
  onCorrect?: (pin: string) => void;
}

/** Asks for the existing PIN. Back closes the screen that shows it. */
export function PinPrompt({ verifyPin, onCorrect, ...textProps }: PinPromptProps): ReactElement {
  async function submitPin(pin: string): Promise<PinResult> {
    const result = await verifyPin(pin);
    if (result === 'correct') {
      onCorrect?.(pin);
    }
    return result;
  }

  return (
    <PinScreen {...textProps} prompt="Enter your PIN" onSubmit={submitPin} onBack={useGoBack()} />
  );
}
