import type { ReactElement } from 'react';
import { FIND_MODE_TEXT, SENSITIVITY_LABELS, SOUND_NAMES } from '../../content/settingsText';
import { useStoreState } from '../../hooks/useServices';
import type { DetectorId } from '../../models/detector';
import { ListCard } from '../common/Card';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

interface SettingsSummaryProps {
  detectorId: DetectorId;
  onPress: () => void;
}

export function SettingsSummary({ detectorId, onPress }: SettingsSummaryProps): ReactElement {
  const { soundId, volume, armDelaySec, findMode, clapSensitivity } = useStoreState('settings');
  const isClapFind = detectorId === 'clap_find';
  return (
    <Touchable accessibilityHint="Opens Settings" onPress={onPress}>
      <ListCard>
        <Row icon="volume-up" label="Sound" value={`${SOUND_NAMES[soundId]} · ${volume}%`} />
        <Row icon="timer" label="Arming delay" value={`${armDelaySec} s`} />
        {isClapFind && <Row icon="hearing" label="Mode" value={FIND_MODE_TEXT[findMode].label} />}
        {isClapFind && (
          <Row icon="tune" label="Sensitivity" value={SENSITIVITY_LABELS[clapSensitivity]} />
        )}
      </ListCard>
    </Touchable>
  );
}
