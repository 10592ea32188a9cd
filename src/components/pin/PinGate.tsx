import { Activity, useState, type ReactElement } from 'react';
import { GATE_TEXT } from '../../content/pinText';
import { useIsAppLocked, useIsDetectorStateUnknown } from '../../hooks/useIsAppLocked';
import { useServices } from '../../hooks/useServices';
import { PinPrompt } from './PinPrompt';

/**
 * Shows a PIN prompt in place of `children` while the app is locked. They mount at the first
 * unlock. A later lock hides them and stops their effects, but keeps their scroll position.
 */
export function PinGate({ children }: { children: ReactElement }): ReactElement {
  const { appLock } = useServices();
  const isLocked = useIsAppLocked();
  const isStateUnknown = useIsDetectorStateUnknown();
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  return (
    <>
      {wasUnlocked && <Activity mode={isLocked ? 'hidden' : 'visible'}>{children}</Activity>}
      {isLocked && (
        <PinPrompt
          title={GATE_TEXT.title}
          subtitle={isStateUnknown ? GATE_TEXT.whileUnread : GATE_TEXT.whileWatching}
          verifyPin={appLock.unlockApp}
        />
      )}
    </>
  );
}
