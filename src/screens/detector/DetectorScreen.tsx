import { useEffect, type ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Pill, STATUS_TONES } from '../../components/common/Pill';
import { ScrollScreen } from '../../components/common/Screen';
import { ArmButton } from '../../components/detector/ArmButton';
import { ArmingPrompt } from '../../components/detector/ArmingPrompt';
import { DetectorNotices } from '../../components/detector/DetectorNotices';
import { ReadingCard } from '../../components/detector/ReadingCard';
import { SettingsSummary } from '../../components/detector/SettingsSummary';
import { StepsCard } from '../../components/detector/StepsCard';
import { ThresholdStepper } from '../../components/detector/ThresholdStepper';
import { useActivation } from '../../components/detector/useActivation';
import { DETECTOR_TEXT, getStatusLabel } from '../../content/detectorText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useIsAppLocked } from '../../hooks/useIsAppLocked';
import { useServices, useStoreState } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function DetectorScreen({ navigation, route }: ScreenProps<'Detector'>): ReactElement {
  const { detectorId } = route.params;
  const { name, description, steps, tip } = DETECTOR_TEXT[detectorId];
  const { arming, permissions } = useServices();
  const isOff = useStoreState('detectors')[detectorId].state === 'off';
  const status = useDetectorStatus(detectorId);
  const isAppLocked = useIsAppLocked();
  const { dialog, startActivation } = useActivation(detectorId);
  const openSettings = (): void => navigation.navigate('Settings');

  useEffect(() => {
    if (detectorId === 'clap_find') {
      permissions.requestPermissionOnce('microphone');
    }
  }, [detectorId, permissions]);

  function changeThreshold(threshold: number): void {
    if (isAppLocked) {
      navigation.navigate('ChangeThreshold', { threshold });
    } else {
      arming.setAttemptThreshold(threshold);
    }
  }

  return (
    <ScrollScreen
      title={name}
      headerAccessory={<Pill label={getStatusLabel(status)} tone={STATUS_TONES[status.state]} />}
      dialog={dialog}
    >
      <AppText isMuted isCentered>
        {description}
      </AppText>
      <ArmButton
        detectorId={detectorId}
        status={status.state}
        onActivate={startActivation}
        onDeactivate={() => navigation.navigate('Deactivate', { detectorId })}
      />
      {(status.state === 'arming' || status.state === 'armed') && (
        <ArmingPrompt detectorId={detectorId} />
      )}
      <DetectorNotices detectorId={detectorId} status={status} onOpenSettings={openSettings} />
      {detectorId === 'wrong_password' && <ThresholdStepper onChange={changeThreshold} />}
      {status.fault?.kind !== 'sensor_unresponsive' && <ReadingCard detectorId={detectorId} />}
      {isOff && <StepsCard steps={steps} />}
      <SettingsSummary detectorId={detectorId} onPress={openSettings} />
      {tip && (
        <AppText variant="caption" isMuted isCentered>
          {tip}
        </AppText>
      )}
    </ScrollScreen>
  );
}
