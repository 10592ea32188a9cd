import type { ReactElement } from 'react';
import { useIsAppLocked } from '../../hooks/useIsAppLocked';
import { useServices } from '../../hooks/useServices';
import { PinPrompt } from './PinPrompt';

/** Shows a PIN prompt in place of `children` while access is locked. */
export function PinGate({ children }: { children: ReactElement }): ReactElement {
  const { appLock } = useServices();
  if (!useIsAppLocked()) {
    return children;
  }
  return (
    <PinPrompt
      title="Is it you?"
      subtitle="This stays locked while Lapwing keeps watch."
      verifyPin={appLock.unlockApp}
    />
  );
}
