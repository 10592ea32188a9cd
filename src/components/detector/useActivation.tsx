import { useState, type ReactElement } from 'react';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { DetectorId } from '../../models/detector';
import { Dialog } from '../common/Dialog';

const EXPLANATIONS = {
  admin: {
    icon: 'admin-panel-settings',
    title: 'Notice wrong codes',
    message:
      'Android reports a wrong unlock code only to a device admin. Lapwing asks for that alone: it cannot see your code, or lock or erase your phone.',
  },
  camera: {
    icon: 'photo-camera',
    title: 'See who tried',
    message:
      'Lapwing takes one silent photo with the front camera. It stays on this phone. Without the camera, the alarm still rings.',
  },
} as const;

interface Activation {
  dialog: ReactElement | null;
  startActivation: () => void;
}

/** Activates a detector. For Wrong Password, it first explains and requests admin, then camera. */
export function useActivation(detectorId: DetectorId): Activation {
  const { arming, permissions } = useServices();
  const statuses = useStoreState('permissions');
  const [explainedId, setExplainedId] = useState<keyof typeof EXPLANATIONS | null>(null);

  function activateDetector(): void {
    setExplainedId(null);
    arming.activateDetector(detectorId);
  }

  function continueWithCamera(): void {
    if (statuses.camera === 'undetermined') {
      setExplainedId('camera');
    } else {
      activateDetector();
    }
  }

  function startActivation(): void {
    if (detectorId !== 'wrong_password') {
      activateDetector();
    } else if (statuses.admin === 'granted') {
      continueWithCamera();
    } else {
      setExplainedId('admin');
    }
  }

  async function requestPermission(id: keyof typeof EXPLANATIONS): Promise<void> {
    setExplainedId(null);
    const isGranted = await permissions.requestPermission(id);
    if (id === 'admin' && isGranted) {
      continueWithCamera();
    } else {
      activateDetector();
    }
  }

  return {
    startActivation,
    dialog: explainedId && (
      <Dialog
        {...EXPLANATIONS[explainedId]}
        tone="primary"
        confirmLabel="Continue"
        cancelLabel="Not now"
        onConfirm={() => requestPermission(explainedId)}
        onCancel={activateDetector}
      />
    ),
  };
}
