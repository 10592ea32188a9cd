import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Logo } from '../src/components/common/Logo';
import { PERMISSION_TEXT } from '../src/content/settingsText';
import { usePhoneState, useSimulator } from './useSimulator';

/** What the simulated operating system draws over the app: a permission prompt or its launcher. */
export function SystemOverlay(): ReactElement | null {
  const { request } = useStore(useSimulator().permissionPrompt);
  const [{ isForeground }, setPhone] = usePhoneState();

  if (request) {
    return (
      <div className="system-overlay">
        <div className="system-prompt" role="dialog" aria-label="System permission prompt">
          <small>The phone asks</small>
          <p>
            Give Lapwing the <strong>{PERMISSION_TEXT[request.id].name}</strong> permission?
          </p>
          <button onClick={() => request.sendAnswer(true)}>Allow</button>
          <button onClick={() => request.sendAnswer(false)}>Deny</button>
        </div>
      </div>
    );
  }
  if (!isForeground) {
    return (
      <div className="system-overlay launcher">
        <button onClick={() => setPhone({ isForeground: true })}>
          <Logo size={72} />
          Open Lapwing
        </button>
      </div>
    );
  }
  return null;
}
