import type { AlarmEvent } from '../../models/alarmEvent';
import type { IntruderPhoto } from '../../models/intruderPhoto';
import type { PhotoResult } from '../alarm/alarmMachine';

interface PhotoRepairs {
  missingRecords: IntruderPhoto[];
  resultsByEventId: Map<string, PhotoResult>;
}

export function isAwaitingPhoto(event: AlarmEvent): boolean {
  return event.detectorId === 'wrong_password' && event.photoId === null && event.note === null;
}

/** A new photo takes the id of its event, so that its file can be traced without any record. */
export function createPhotoRecord(event: AlarmEvent): IntruderPhoto {
  const id = event.photoId ?? event.id;
  return {
    id,
    eventId: event.id,
    filePath: `${id}.jpg`,
    takenAt: event.triggeredAt,
    failedAttempts: event.failedAttempts ?? 0,
  };
}

/**
 * A file is saved before its records are written, so after a kill it decides whether the capture
 * succeeded. A linked photo whose file is missing keeps its record, and shows as a placeholder.
 */
export function findPhotoRepairs(
  events: readonly AlarmEvent[],
  photos: readonly IntruderPhoto[],
  fileNames: ReadonlySet<string>,
): PhotoRepairs {
  const recordsByEventId = new Map(photos.map(photo => [photo.eventId, photo]));
  const missingRecords: IntruderPhoto[] = [];
  const resultsByEventId = new Map<string, PhotoResult>();

  for (const event of events.filter(item => item.photoId !== null || isAwaitingPhoto(item))) {
    const record = recordsByEventId.get(event.id);
    const photo = record ?? createPhotoRecord(event);
    if (event.photoId === null && !fileNames.has(photo.filePath)) {
      resultsByEventId.set(event.id, { photoId: null, note: 'capture_interrupted' });
      continue;
    }
    if (!record) {
      missingRecords.push(photo);
    }
    if (event.photoId !== photo.id) {
      resultsByEventId.set(event.id, { photoId: photo.id, note: null });
    }
  }
  return { missingRecords, resultsByEventId };
}
