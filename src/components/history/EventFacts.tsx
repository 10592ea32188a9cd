import type { ReactElement } from 'react';
import { getOutcomeLabel } from '../../content/eventText';
import { formatDuration } from '../../content/format';
import { useDateTimeFormatter } from '../../hooks/useTime';
import type { AlarmEvent } from '../../models/alarmEvent';
import { ListCard } from '../common/Card';
import { Row } from '../common/Row';

/** Omits each fact that is unknown or zero. */
export function EventFacts({ event }: { event: AlarmEvent }): ReactElement {
  const formatDateTime = useDateTimeFormatter();
  const { armedAt, failedAttempts, ringDurationMs, interruptedMs, wrongPinCount } = event;
  return (
    <ListCard>
      {armedAt !== null && <Row label="Armed" value={formatDateTime(armedAt)} />}
      {failedAttempts ? <Row label="Failed attempts" value={`${failedAttempts}`} /> : null}
      {ringDurationMs ? <Row label="Rang for" value={formatDuration(ringDurationMs)} /> : null}
      {ringDurationMs === 0 && <Row label="Sound" value="Never rang" />}
      {interruptedMs > 0 && <Row label="Interrupted for" value={formatDuration(interruptedMs)} />}
      {wrongPinCount > 0 && <Row label="Wrong PINs" value={`${wrongPinCount}`} />}
      <Row label="Ended" value={getOutcomeLabel(event)} />
    </ListCard>
  );
}
