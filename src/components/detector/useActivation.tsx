import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { PERMISSION_RATIONALES } from '../../content/detectorText';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { DetectorId } from '../../models/detector';
import { DETECTOR_TRAITS, usesMicrophone } from '../../models/detectorTraits';
import { Dialog } from '../common/Dialog';

type ExplainedPermissionId = keyof typeof PERMISSION_RATIONALES;

const ICONS = { admin: 'admin-panel-settings', camera: 'photo-camera' } as const;

interface Activation {
  dialog: ReactElement | null;
  startActivation: () => void;
}

/**
 * Activates a detector. The microphone is requested on mounting. Admin, then the camera, are
 * explained and requested at Activate.
 */
export function useActivation(detectorId: DetectorId): Activation {
  const navigation = useNavigation();
  const { requiredPermissions } = DETECTOR_TRAITS[detectorId];
  const { arming, permissions } = useServices();
  const statuses = useStoreState('permissions');
  const [explainedId, setExplainedId] = useState<ExplainedPermissionId | null>(null);

  useEffect(() => {
    if (usesMicrophone(detectorId)) {
      permissions.requestPermissionOnce('microphone');
    }
  }, [detectorId, permissions]);

  async function activateDetector(): Promise<void> {
    setExplainedId(null);
    const result = await arming.activateDetector(detectorId);
    if (result === 'pin_required' && navigation.isFocused()) {
      navigation.navigate('ConfirmActivation', { detectorId });
    }
  }

  function continueWithCamera(): void {
    if (statuses.camera === 'undetermined') {
      setExplainedId('camera');
    } else {
      activateDetector();
    }
  }

  function startActivation(): void {
    if (!requiredPermissions.includes('admin')) {
      activateDetector();
    } else if (statuses.admin === 'granted') {
      continueWithCamera();
    } else {
      setExplainedId('admin');
    }
  }

  async function requestPermission(id: ExplainedPermissionId): Promise<void> {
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
        {...PERMISSION_RATIONALES[explainedId]}
        icon={ICONS[explainedId]}
        tone="primary"
        confirmLabel="Continue"
        cancelLabel="Not now"
        onConfirm={() => requestPermission(explainedId)}
        onCancel={activateDetector}
      />
    ),
  };
}
