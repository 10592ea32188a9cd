import type { ReactElement } from 'react';
import { getOutcomeLabel } from '../../content/eventText';
import { formatDuration } from '../../content/format';
import { useDateTimeFormatter } from '../../hooks/useDisplay';
import { isTheftEvent, type AlarmEvent } from '../../models/alarmEvent';
import { ListCard } from '../common/Card';
import { Row } from '../common/Row';

export function EventFacts({ event }: { event: AlarmEvent }): ReactElement {
  const formatDateTime = useDateTimeFormatter();
  const { armedAt, triggeredAt, stoppedAt, failedAttempts, wasInterrupted } = event;
  return (
    <ListCard>
      {armedAt !== null && <Row label="Armed" value={formatDateTime(armedAt)} />}
      {failedAttempts !== null && <Row label="Failed attempts" value={`${failedAttempts}`} />}
      {stoppedAt !== null && (
        <Row
          label={wasInterrupted ? 'Rang for up to' : 'Rang for'}
          value={formatDuration(stoppedAt - triggeredAt)}
        />
      )}
      <Row label="Ended" value={getOutcomeLabel(event)} />
      {isTheftEvent(event) && <Row label="Wrong PINs" value={`${event.wrongPinCount}`} />}
    </ListCard>
  );
}
