import type { ReactElement } from 'react';
import { DETECTOR_ICONS } from '../../components/common/Icon';
import { PinScreen } from '../../components/pin/PinScreen';
import { DETECTOR_TEXT } from '../../content/detectorText';
import { getEventHeadline } from '../../content/eventText';
import { formatList } from '../../content/format';
import { useOpenEvents } from '../../hooks/useAppMode';
import { useTimeFormatter } from '../../hooks/useDisplay';
import { useServices } from '../../hooks/useServices';
import { isTheftEvent } from '../../models/alarmEvent';

export function AlarmScreen(): ReactElement | null {
  const { stop } = useServices();
  const formatTime = useTimeFormatter();
  const [firstEvent, ...laterEvents] = useOpenEvents().filter(isTheftEvent);
  if (!firstEvent) {
    return null;
  }

  const subtitleLines = [
    `${DETECTOR_TEXT[firstEvent.detectorId].name} · ${formatTime(firstEvent.triggeredAt)}`,
  ];
  if (laterEvents.length > 0) {
    subtitleLines.push(
      `Also ${formatList(laterEvents.map(event => DETECTOR_TEXT[event.detectorId].name))}`,
    );
  }

  return (
    <PinScreen
      alarmIcon={DETECTOR_ICONS[firstEvent.detectorId]}
      title={getEventHeadline(firstEvent)}
      subtitle={subtitleLines.join('\n')}
      prompt="Enter your PIN to stop"
      onSubmit={stop.stopAlarmWithPin}
    />
  );
}
