import { isTheftEvent, type AlarmEvent } from '../../models/alarmEvent';
import type { GradientName } from '../../theme/colors';

export function getEventTone(event: AlarmEvent): GradientName {
  if (isTheftEvent(event)) {
    return 'danger';
  }
  return event.detectorId === 'battery_full' ? 'success' : 'primary';
}
