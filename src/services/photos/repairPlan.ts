import type { PhotoFile } from '../../device/storage';
import { createClosedEvent, isTheftEvent, type AlarmEvent } from '../../models/alarmEvent';
import { DETECTOR_TRAITS } from '../../models/detectorTraits';
import type { IntruderPhoto } from '../../models/intruderPhoto';
import type { EventAnnotation } from '../alarm/alarmMachine';
import { createPhotoRecord, parsePhotoFileName } from './photoRecords';

/** A capture can end after its event does, and some file systems store only whole seconds. */
const CAPTURE_TIME_TOLERANCE_MS = 2000;

export interface RepairPlan {
  /** One record for each photo that an event names once the plan is applied. */
  photos: IntruderPhoto[];
  /** Links the events whose file was saved before their record. */
  annotationsById: Map<string, EventAnnotation>;
  /** One event for each file whose event is missing. */
  rebuiltEvents: AlarmEvent[];
  /** The photos whose deletion is stored on their event, and whose file still exists. */
  deletedIds: string[];
}

/**
 * Reconciles the records with the files, which are saved first and so are the truth. A linked
 * photo whose file is missing keeps its record, and shows as a placeholder.
 */
export function planPhotoRepair(
  events: readonly AlarmEvent[],
  photos: readonly IntruderPhoto[],
  files: readonly PhotoFile[],
): RepairPlan {
  const eventsByPhotoId = new Map(events.map(event => [event.photoId ?? event.id, event]));
  const recordsById = new Map(photos.map(photo => [photo.id, photo]));
  const keptRecordsById = new Map<string, IntruderPhoto>();
  const plan: RepairPlan = {
    photos: [],
    annotationsById: new Map(),
    rebuiltEvents: [],
    deletedIds: [],
  };

  const fileIds = new Set(files.map(({ fileName }) => parsePhotoFileName(fileName).id));

  /** A file that was recovered from an interrupted save is not named after its event. */
  function findEventByTime({ fileName, modifiedAt }: PhotoFile): AlarmEvent | undefined {
    if (parsePhotoFileName(fileName).detectorId !== null) {
      return undefined;
    }
    const candidates = events.filter(
      event =>
        wasAwaitingPhoto(event, modifiedAt) &&
        !fileIds.has(event.id) &&
        !plan.annotationsById.has(event.id),
    );
    return (
      candidates.find(event => DETECTOR_TRAITS[event.detectorId].alwaysTakesPhoto) ?? candidates[0]
    );
  }

  for (const file of files) {
    const { id } = parsePhotoFileName(file.fileName);
    const record = recordsById.get(id);
    const storedEvent = eventsByPhotoId.get(id) ?? findEventByTime(file);
    if (storedEvent?.note === 'photo_deleted') {
      plan.deletedIds.push(id);
      continue;
    }
    const event = storedEvent ?? rebuildEvent(file, record);
    if (!storedEvent) {
      plan.rebuiltEvents.push(event);
    } else if (event.photoId === null) {
      plan.annotationsById.set(event.id, { photoId: id, note: null });
    }
    const fileFields = { id, filePath: file.fileName, takenAt: file.modifiedAt };
    keptRecordsById.set(id, record ?? { ...createPhotoRecord(event), ...fileFields });
  }

  for (const event of events) {
    if (event.photoId !== null && !keptRecordsById.has(event.photoId)) {
      keptRecordsById.set(
        event.photoId,
        recordsById.get(event.photoId) ?? createPhotoRecord(event),
      );
    }
  }
  plan.photos = [...keptRecordsById.values()].sort(
    (first, second) => second.takenAt - first.takenAt,
  );
  return plan;
}

function wasAwaitingPhoto(event: AlarmEvent, epochMs: number): boolean {
  const wasOpen =
    epochMs >= event.triggeredAt - CAPTURE_TIME_TOLERANCE_MS &&
    epochMs <= (event.stoppedAt ?? Infinity) + CAPTURE_TIME_TOLERANCE_MS;
  return wasOpen && isTheftEvent(event) && event.photoId === null && event.note !== 'photo_deleted';
}

function rebuildEvent(file: PhotoFile, record: IntruderPhoto | undefined): AlarmEvent {
  const { id, detectorId: namedDetectorId } = parsePhotoFileName(file.fileName);
  // In format 1, only Wrong Password took photos.
  const detectorId = namedDetectorId ?? 'wrong_password';
  const triggeredAt = record?.takenAt ?? file.modifiedAt;
  const failedAttempts = record?.failedAttempts || null;
  return createClosedEvent({ id, detectorId, triggeredAt, failedAttempts, photoId: id }, 'unknown');
}
