import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getDetectorIdsInState } from '../../src/models/detector';
import { usePhoneState, useSession, useSimulator } from '../useSimulator';

/** Leads a newcomer to the first alarm, one line at a time. */
export function NextStep(): ReactElement {
  const { process, services } = useSession();
  const { stores } = services;
  const pose = useStore(useSimulator().scene, scene => scene.pose);
  const [{ isForeground }] = usePhoneState();
  const { pinHash } = useStore(stores.settings);
  const detectors = useStore(stores.detectors);

  function getHint(): string {
    if (!process.isAlive()) {
      return 'Lapwing is not running.';
    }
    if (pinHash === '') {
      return 'Start on the phone: pick any PIN. Your keyboard types on its keypad.';
    }
    if (getDetectorIdsInState(detectors, 'triggered').length > 0) {
      return 'It’s ringing. Silence it on the phone.';
    }
    if (pose === 'lifted' || pose === 'carried') {
      return 'You are still holding the phone. Put it down before the next try.';
    }
    if (detectors.motion.state === 'armed') {
      return 'Now play the thief, and lift the phone.';
    }
    if (getDetectorIdsInState(detectors, 'arming').length > 0) {
      return 'Wait for the countdown…';
    }
    if (getDetectorIdsInState(detectors, 'armed').length > 0) {
      return 'Now use the controls below to make it ring.';
    }
    return isForeground
      ? 'Tap the first tile, then the big round button.'
      : 'Open Lapwing on the phone.';
  }

  return <p>{getHint()}</p>;
}
