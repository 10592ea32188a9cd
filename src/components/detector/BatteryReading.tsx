import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHARGE_STATE_TITLES, getBatteryCaption } from '../../content/readingText';
import type { PowerReading } from '../../device/sensors';
import { useColors } from '../../hooks/useDisplay';
import { useLiveReading } from '../../hooks/useLiveReading';
import { useServices } from '../../hooks/useServices';
import { isFullyCharged } from '../../models/power';
import type { Tone } from '../../theme/colors';
import { RADII } from '../../theme/spacing';
import type { IconName } from '../common/Icon';
import { SummaryRow } from '../common/SummaryRow';
import { MissingReading } from './MissingReading';

type ChargeState = keyof typeof CHARGE_STATE_TITLES;

const APPEARANCES: Record<ChargeState, { icon: IconName; tone: Tone }> = {
  unplugged: { icon: 'power-off', tone: 'neutral' },
  charging: { icon: 'battery-charging-full', tone: 'success' },
  paused: { icon: 'pause', tone: 'warning' },
  full: { icon: 'battery-full', tone: 'success' },
};

function getChargeState(reading: PowerReading): ChargeState {
  if (!reading.isPluggedIn) {
    return 'unplugged';
  }
  if (isFullyCharged(reading)) {
    return 'full';
  }
  return reading.isChargingPaused ? 'paused' : 'charging';
}

export function BatteryReading(): ReactElement {
  const { border, tones } = useColors();
  const reading = useLiveReading('power', useServices().liveReadings.observePower);
  if (!reading) {
    return <MissingReading sensorId="power" />;
  }
  const state = getChargeState(reading);
  const { icon, tone } = APPEARANCES[state];
  return (
    <>
      <SummaryRow
        icon={icon}
        tone={tone}
        title={CHARGE_STATE_TITLES[state]}
        caption={getBatteryCaption(reading.levelPercent)}
      />
      <View style={[styles.bar, { backgroundColor: border }]}>
        <View
          style={[
            styles.bar,
            { width: `${reading.levelPercent}%`, backgroundColor: tones[tone].foreground },
          ]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.round },
});
