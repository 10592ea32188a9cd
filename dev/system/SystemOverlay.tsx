import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Logo } from '../../src/components/common/Logo';
import { PERMISSION_TEXT } from '../../src/content/settingsText';
import { RUNTIME_PERMISSION_IDS } from '../../test/fakes/fakePermissions';
import { usePhoneState, useSimulator } from '../useSimulator';
import { LockScreen } from './LockScreen';

/** What the simulated system draws over the app: its lock screen, its launcher or a prompt. */
export function SystemOverlay(): ReactElement | null {
  const { phone, permissionPrompt } = useSimulator();
  const { request } = useStore(permissionPrompt);
  const [{ isForeground, isLocked }] = usePhoneState();

  if (!isForeground && isLocked) {
    return <LockScreen />;
  }
  if (!isForeground) {
    return (
      <div className="system-overlay launcher">
        <button onClick={phone.openApp}>
          <Logo size={72} />
          Open Lapwing
        </button>
      </div>
    );
  }
  if (request) {
    return (
      <div className="system-overlay">
        <div className="system-prompt" role="dialog" aria-label="System permission prompt">
          <small>
            {RUNTIME_PERMISSION_IDS.includes(request.id)
              ? 'The phone asks'
              : 'In the phone’s settings'}
          </small>
          <p>
            Lapwing asks for <strong>{PERMISSION_TEXT[request.id].name}</strong>
          </p>
          <button onClick={() => request.sendAnswer(true)}>Allow</button>
          <button onClick={() => request.sendAnswer(false)}>Deny</button>
        </div>
      </div>
    );
  }
  return null;
}
