import { needsReview, type AlarmEvent } from '../../models/alarmEvent';
import type { Tone } from '../../theme/colors';

export function getEventTone(event: AlarmEvent): Tone {
  return needsReview(event) ? 'danger' : 'neutral';
}
