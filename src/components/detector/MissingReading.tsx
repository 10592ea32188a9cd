import type { ReactElement } from 'react';
import { MISSING_READING_TEXT } from '../../content/readingText';
import type { Sensors } from '../../device/sensors';
import { useStoreState } from '../../hooks/useServices';
import { SummaryRow } from '../common/SummaryRow';

/** Says why there is no reading to show. */
export function MissingReading({ sensorId }: { sensorId: keyof Sensors }): ReactElement {
  return useStoreState('unhealthySensors')[sensorId] ? (
    <SummaryRow icon="sensors-off" tone="warning" {...MISSING_READING_TEXT.unhealthy} />
  ) : (
    <SummaryRow icon="hourglass-empty" tone="neutral" {...MISSING_READING_TEXT.pending} />
  );
}
