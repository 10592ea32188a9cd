import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  FIND_MODE_TEXT,
  formatDelay,
  SENSITIVITY_LABELS,
  SOUND_NAMES,
} from '../../content/settingsText';
import { useColors } from '../../hooks/useDisplay';
import { useStoreState } from '../../hooks/useServices';
import type { DetectorId } from '../../models/detector';
import { DETECTOR_TRAITS } from '../../models/detectorTraits';
import { ListCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

/** The settings that apply to a detector. Each row opens its section of Settings. */
export function SettingsSummary({ detectorId }: { detectorId: DetectorId }): ReactElement {
  const { soundId, volume, armDelaySec, triggerDelaySec, findMode, clapSensitivity } =
    useStoreState('settings');
  const isClapFind = detectorId === 'clap_find';
  return (
    <ListCard>
      <SettingLink
        section="sound"
        icon="volume-up"
        label="Sound"
        value={`${SOUND_NAMES[soundId]} · ${volume}%`}
      />
      <SettingLink
        section="armingDelay"
        icon="timer"
        label="Arming delay"
        value={formatDelay(armDelaySec)}
      />
      {DETECTOR_TRAITS[detectorId].usesTriggerDelay && (
        <SettingLink
          section="triggerDelay"
          icon="hourglass-top"
          label="Trigger delay"
          value={formatDelay(triggerDelaySec)}
        />
      )}
      {isClapFind && (
        <SettingLink
          section="clapFind"
          icon="hearing"
          label="Mode"
          value={FIND_MODE_TEXT[findMode].label}
        />
      )}
      {isClapFind && (
        <SettingLink
          section="clapFind"
          icon="tune"
          label="Sensitivity"
          value={SENSITIVITY_LABELS[clapSensitivity]}
        />
      )}
    </ListCard>
  );
}

interface SettingLinkProps extends NonNullable<ReactNavigation.RootParamList['Settings']> {
  icon: IconName;
  label: string;
  value: string;
}

function SettingLink({ section, ...rowProps }: SettingLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint="Opens Settings"
      onPress={() => navigation.navigate('Settings', { section })}
    >
      <Row {...rowProps}>
        <Icon name="chevron-right" color={useColors().muted} size={20} />
      </Row>
    </Touchable>
  );
}
