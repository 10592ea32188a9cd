import type { ReactElement } from 'react';
import { PIN_PROMPTS } from '../../content/pinText';
import { useGoBack } from '../../hooks/useGoBack';
import type { PinResult } from '../../models/pin';
import type { HeroProps } from '../common/Hero';
import { PinPad } from './PinPad';
import { PinScreen } from './PinScreen';

interface PinPromptProps extends HeroProps {
  verifyPin: (pin: string) => Promise<PinResult>;
  onCorrect?: (pin: string) => void;
}

/** Asks for the current PIN. Back closes the screen that shows it. */
export function PinPrompt({ verifyPin, onCorrect, ...heroProps }: PinPromptProps): ReactElement {
  async function submitPin(pin: string): Promise<PinResult> {
    const result = await verifyPin(pin);
    if (result === 'correct') {
      onCorrect?.(pin);
    }
    return result;
  }

  return (
    <PinScreen {...heroProps} onBack={useGoBack()}>
      <PinPad prompt={PIN_PROMPTS.current} draftRole="source" onSubmit={submitPin} />
    </PinScreen>
  );
}
