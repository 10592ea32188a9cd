import type { ReactElement } from 'react';
import { HeroNote } from '../../components/common/Hero';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { ACTIVATION_TEXT } from '../../content/pinText';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsDetectorStateUnknown } from '../../hooks/useIsAppLocked';
import { useServices, useStoreState } from '../../hooks/useServices';
import { isAnyTheftDetectorOn } from '../../models/detectorTraits';
import type { ScreenProps } from '../../navigation/routes';

export function ConfirmActivationScreen({ route }: ScreenProps<'ConfirmActivation'>): ReactElement {
  const { arming, pin } = useServices();
  const goBack = useGoBack();
  const isStateUnknown = useIsDetectorStateUnknown();
  // With a theft detector on, the reader may be a thief.
  const isReinstallExplained = !isAnyTheftDetectorOn(useStoreState('detectors')) && !isStateUnknown;
  const isAdmin = useStoreState('permissions').admin === 'granted';
  const reinstallText = isAdmin ? ACTIVATION_TEXT.reinstallAsAdmin : ACTIVATION_TEXT.reinstall;

  function activateDetector(): void {
    arming.activateDetector(route.params.detectorId);
    goBack();
  }

  return (
    <PinPrompt
      illustration={null}
      title={ACTIVATION_TEXT.title}
      subtitle={ACTIVATION_TEXT.subtitle}
      details={isReinstallExplained && <HeroNote>{reinstallText}</HeroNote>}
      verifyPin={pin.verifyPin}
      onCorrect={activateDetector}
    />
  );
}
