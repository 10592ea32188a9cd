import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { ScrollScreen } from '../../components/common/Screen';
import { ArmButton } from '../../components/detector/ArmButton';
import { ArmingPrompt } from '../../components/detector/ArmingPrompt';
import { DetectorNotices } from '../../components/detector/DetectorNotices';
import { DetectorOptions } from '../../components/detector/DetectorOptions';
import { GuidedAccessCard } from '../../components/detector/GuidedAccessCard';
import { ReadingCard } from '../../components/detector/ReadingCard';
import { SettingsSummary } from '../../components/detector/SettingsSummary';
import { getStatusTone } from '../../components/detector/statusTone';
import { StepList } from '../../components/detector/StepList';
import { useActivation } from '../../components/detector/useActivation';
import { DETECTOR_TEXT, getStatusLabel } from '../../content/detectorText';
import { useDetectorStatus } from '../../hooks/useDetectorStatus';
import { useServices, useStoreState } from '../../hooks/useServices';
import { isForegroundOnly } from '../../models/detectorTraits';
import type { ScreenProps } from '../../navigation/routes';

export function DetectorScreen({ navigation, route }: ScreenProps<'Detector'>): ReactElement {
  const { detectorId } = route.params;
  const { name, description, steps } = DETECTOR_TEXT[detectorId];
  const { platform } = useServices();
  const status = useDetectorStatus(detectorId);
  const isOff = useStoreState('detectors')[detectorId].state === 'off';
  const hasBeenUsed = useStoreState('hints').usedDetectorIds.includes(detectorId);
  const { dialog, startActivation } = useActivation(detectorId);

  return (
    <ScrollScreen
      title={name}
      headerAccessory={<Pill label={getStatusLabel(status)} tone={getStatusTone(status)} />}
      dialog={dialog}
    >
      <AppText variant="subtitle" isMuted isCentered>
        {description}
      </AppText>
      <ArmButton
        detectorId={detectorId}
        onActivate={startActivation}
        onDeactivate={() => navigation.navigate('TurnOff', { detectorId })}
      />
      {!isOff && <ArmingPrompt detectorId={detectorId} />}
      <DetectorNotices detectorId={detectorId} />
      {isForegroundOnly(detectorId, platform) && <GuidedAccessCard />}
      <DetectorOptions detectorId={detectorId} />
      <ReadingCard detectorId={detectorId} />
      {isOff && !hasBeenUsed && (
        <Card>
          <StepList steps={steps} />
        </Card>
      )}
      <SettingsSummary detectorId={detectorId} />
    </ScrollScreen>
  );
}
