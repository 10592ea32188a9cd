import type { ReactElement } from 'react';
import {
  getBatteryCaption,
  getFailedUnlocksText,
  getProximityTrialText,
  NOT_COUNTING_TEXT,
} from '../../content/readingText';
import { useLiveReading } from '../../hooks/useLiveReading';
import { useServices, useStoreState } from '../../hooks/useServices';
import { SummaryRow } from '../common/SummaryRow';
import { MissingReading } from './MissingReading';

export function ProximityReading(): ReactElement {
  const { hasProximityReadNear } = useStoreState('hints');
  const isProximityOn = useStoreState('detectors').proximity.state !== 'off';
  const reading = useLiveReading('proximity', useServices().liveReadings.observeProximity);
  if (!reading) {
    return <MissingReading sensorId="proximity" />;
  }
  if (!hasProximityReadNear) {
    return <SummaryRow icon="back-hand" tone="primary" {...getProximityTrialText(isProximityOn)} />;
  }
  const caption = 'The sensor is at the top of the screen';
  return reading.isNear ? (
    <SummaryRow icon="visibility-off" tone="success" title="Covered" caption={caption} />
  ) : (
    <SummaryRow icon="visibility" tone="neutral" title="Uncovered" caption={caption} />
  );
}

export function PowerReading(): ReactElement {
  const reading = useLiveReading('power', useServices().liveReadings.observePower);
  if (!reading) {
    return <MissingReading sensorId="power" />;
  }
  const caption = getBatteryCaption(reading.levelPercent);
  return reading.isPluggedIn ? (
    <SummaryRow icon="power" tone="success" title="Plugged in" caption={caption} />
  ) : (
    <SummaryRow icon="power-off" tone="neutral" title="Not plugged in" caption={caption} />
  );
}

export function HeadsetReading(): ReactElement {
  const reading = useLiveReading('headset', useServices().liveReadings.observeHeadset);
  if (!reading) {
    return <MissingReading sensorId="headset" />;
  }
  return reading.isPluggedIn ? (
    <SummaryRow
      icon="headphones"
      tone="success"
      title="Plugged in"
      caption="A wired headset is connected"
    />
  ) : (
    <SummaryRow
      icon="headset-off"
      tone="neutral"
      title="Not plugged in"
      caption="No wired headset is connected"
    />
  );
}

export function WifiReading(): ReactElement {
  const reading = useLiveReading('wifi', useServices().liveReadings.observeWifi);
  if (!reading) {
    return <MissingReading sensorId="wifi" />;
  }
  return reading.isConnected ? (
    <SummaryRow
      icon="wifi"
      tone="success"
      title="Connected"
      caption={reading.ssid ?? 'The network’s name can’t be read'}
    />
  ) : (
    <SummaryRow icon="wifi-off" tone="neutral" title="Not connected" caption="No Wi-Fi network" />
  );
}

export function FailedUnlocksReading(): ReactElement {
  const { state, threshold } = useStoreState('detectors').wrong_password;
  const { count } = useStoreState('failCounter');
  if (state !== 'armed') {
    return <SummaryRow icon="lock" tone="neutral" {...NOT_COUNTING_TEXT} />;
  }
  return (
    <SummaryRow
      icon="lock"
      tone={count === 0 ? 'success' : 'warning'}
      {...getFailedUnlocksText(count, threshold)}
    />
  );
}
