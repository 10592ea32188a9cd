import type { AlarmEvent } from '../../models/alarmEvent';
import { DETECTOR_IDS, type DetectorId } from '../../models/detector';
import type { IntruderPhoto } from '../../models/intruderPhoto';

/** The file is named after the event and its detector, so that both survive the loss of records. */
export function createPhotoRecord(event: AlarmEvent): IntruderPhoto {
  const id = event.photoId ?? event.id;
  return {
    id,
    eventId: event.id,
    filePath: `${id}.${event.detectorId}.jpg`,
    takenAt: event.triggeredAt,
    failedAttempts: event.failedAttempts ?? 0,
  };
}

/** A format 1 file, or one recovered from an interrupted save, is `<id>.jpg`. */
export function parsePhotoFileName(fileName: string): {
  id: string;
  detectorId: DetectorId | null;
} {
  const stem = fileName.replace(/\.jpg$/, '');
  const detectorId = DETECTOR_IDS.find(id => stem.endsWith(`.${id}`));
  return detectorId
    ? { id: stem.slice(0, stem.lastIndexOf('.')), detectorId }
    : { id: stem, detectorId: null };
}
