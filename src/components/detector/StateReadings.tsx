import type { ReactElement } from 'react';
import { formatCount } from '../../content/format';
import { useLiveReading } from '../../hooks/useLiveReading';
import { useServices, useStoreState } from '../../hooks/useServices';
import { SummaryRow } from '../common/SummaryRow';

const WAITING_ROW = (
  <SummaryRow
    icon="hourglass-empty"
    tone="neutral"
    title="Checking…"
    caption="Waiting for the sensor"
  />
);

export function ProximityReading(): ReactElement {
  const reading = useLiveReading(useServices().liveReadings.observeProximity);
  if (!reading) {
    return WAITING_ROW;
  }
  const caption = 'The sensor is at the top of the screen';
  return reading.isNear ? (
    <SummaryRow icon="visibility-off" tone="success" title="Covered" caption={caption} />
  ) : (
    <SummaryRow icon="visibility" tone="neutral" title="Uncovered" caption={caption} />
  );
}

export function PowerReading(): ReactElement {
  const reading = useLiveReading(useServices().liveReadings.observePower);
  if (!reading) {
    return WAITING_ROW;
  }
  const caption = `Battery at ${Math.round(reading.levelPercent)}%`;
  return reading.isPluggedIn ? (
    <SummaryRow icon="power" tone="success" title="Plugged in" caption={caption} />
  ) : (
    <SummaryRow icon="power-off" tone="neutral" title="Not plugged in" caption={caption} />
  );
}

export function HeadsetReading(): ReactElement {
  const reading = useLiveReading(useServices().liveReadings.observeHeadset);
  if (!reading) {
    return WAITING_ROW;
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
  const reading = useLiveReading(useServices().liveReadings.observeWifi);
  if (!reading) {
    return WAITING_ROW;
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
    return (
      <SummaryRow
        icon="lock"
        tone="neutral"
        title="No failed unlocks"
        caption="Counting starts after the countdown"
      />
    );
  }
  return (
    <SummaryRow
      icon="lock"
      tone={count === 0 ? 'success' : 'warning'}
      title={`${count === 0 ? 'No failed unlocks' : formatCount(count, 'failed unlock')} so far`}
      caption={`Rings after ${Math.max(threshold - count, 1)} more`}
    />
  );
}
