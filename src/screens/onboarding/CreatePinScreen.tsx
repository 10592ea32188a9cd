import type { ReactElement } from 'react';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { useAppMode } from '../../hooks/useAppMode';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import type { PinResult } from '../../models/pin';

export function CreatePinScreen(): ReactElement {
  const { pin } = useServices();
  const goBack = useGoBack();

  async function savePin(newPin: string): Promise<PinResult> {
    await pin.createPin(newPin);
    return 'correct';
  }

  return useAppMode() === 'pinLost' ? (
    <NewPinForm
      title="Choose a new PIN"
      subtitle="Your saved PIN was damaged, so all detectors are off. Your history is safe."
      savePin={savePin}
    />
  ) : (
    <NewPinForm title="Choose your PIN" savePin={savePin} onBack={goBack} />
  );
}
