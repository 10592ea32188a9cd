import { useCallback, useState, type ReactElement } from 'react';
import { showToast } from '../../components/common/Toasts';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useVisibleEffect } from '../../hooks/useVisibleEffect';
import type { PinResult } from '../../models/pin';

export function ChangePinScreen(): ReactElement {
  const { pin } = useServices();
  const goBack = useGoBack();
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  // Forgotten on leaving the app, so that someone else cannot finish a half-done change.
  useVisibleEffect(useCallback(() => () => setCurrentPin(null), []));

  if (currentPin === null) {
    return (
      <PinPrompt
        title="Change PIN"
        subtitle="First, the one that you use now."
        verifyPin={pin.verifyPin}
        onCorrect={setCurrentPin}
      />
    );
  }

  const savePin = async (newPin: string): Promise<PinResult | 'not_saved'> => {
    const result = await pin.changePin(currentPin, newPin);
    if (result === 'correct') {
      showToast('success', 'PIN changed');
      goBack();
    }
    return result;
  };

  return <NewPinForm title="Choose a new PIN" savePin={savePin} onBack={goBack} />;
}
