import { v4 as createUuid } from 'uuid';
import type { AlarmEvent, PhotoNote } from '../models/alarmEvent';
import type { IntruderPhoto } from '../models/intruderPhoto';
import type { RecordName } from '../stores/recordStores';
import { TimeoutError } from '../utils/timers';
import type { CameraService } from './cameraService';
import type { ServiceContext } from './serviceContext';

const RETRY_DELAY_MS = 5000;

/** Keeps photo records and files in line with the events that name them. */
export interface PhotoService {
  /** Never rejects: a failure becomes the event's note. */
  capturePhoto(event: AlarmEvent): Promise<void>;
  discardPhotos(photoIds: ReadonlySet<string>): void;
  /** Repairs what a kill between two writes can leave. */
  reconcilePhotos(): void;
}

export function createPhotoService(context: ServiceContext, camera: CameraService): PhotoService {
  const { stores, engine } = context;
  const { clock, photoDirectory } = context.device;
  /** Photos that are being captured or saved, by event id. */
  const pendingPhotos = new Map<string, IntruderPhoto>();

  const getPhotos = (): readonly IntruderPhoto[] => stores.photos.getState().items;
  const getEvents = (): readonly AlarmEvent[] => stores.events.getState().items;

  /** Resolves with null on success. */
  async function captureFile(filePath: string): Promise<PhotoNote | null> {
    const status = stores.permissions.getState().camera;
    if (status === 'denied' || status === 'undetermined') {
      return 'camera_denied';
    }
    try {
      const temporaryPath = await camera.takePhoto();
      return await photoDirectory.saveFile(temporaryPath, filePath).then(
        () => null,
        () => 'save_failed',
      );
    } catch (error) {
      return error instanceof TimeoutError ? 'camera_timeout' : 'camera_failed';
    }
  }

  async function capturePhoto(event: AlarmEvent): Promise<void> {
    const photo = createPhotoRecord(createUuid(), event);
    pendingPhotos.set(event.id, photo);
    const note = await captureFile(photo.filePath);
    pendingPhotos.delete(event.id);
    if (note) {
      engine.dispatch({ type: 'setPhoto', eventId: event.id, photoId: null, note });
    } else if (getEvents().some(({ id }) => id === event.id)) {
      stores.photos.setState({
        items: [{ ...photo, takenAt: clock.getEpochMs() }, ...getPhotos()],
      });
      engine.dispatch({ type: 'setPhoto', eventId: event.id, photoId: photo.id, note: null });
    } else {
      deleteFile(photo.filePath);
    }
  }

  function deleteFile(fileName: string): void {
    photoDirectory
      .deleteFile(fileName)
      .catch(() => clock.startTimer(RETRY_DELAY_MS, () => deleteFile(fileName)));
  }

  function discardPhotos(photoIds: ReadonlySet<string>): void {
    const discardedPhotos = getPhotos().filter(photo => photoIds.has(photo.id));
    if (discardedPhotos.length > 0) {
      stores.photos.setState({ items: getPhotos().filter(photo => !photoIds.has(photo.id)) });
      discardedPhotos.forEach(photo => deleteFile(photo.filePath));
    }
  }

  function deleteOrphanFiles(): void {
    photoDirectory.listFileNames().then(
      fileNames => {
        const photos = [...getPhotos(), ...pendingPhotos.values()];
        const namedFiles = new Set(photos.map(photo => photo.filePath));
        fileNames.filter(fileName => !namedFiles.has(fileName)).forEach(deleteFile);
      },
      () => clock.startTimer(RETRY_DELAY_MS, deleteOrphanFiles),
    );
  }

  function reconcilePhotos(): void {
    const { unreadRecords, damagedRecords } = stores.storageStatus.getState();
    if (unreadRecords.some(isHistoryRecord)) {
      return;
    }
    const photosByEventId = new Map(getPhotos().map(photo => [photo.eventId, photo]));
    const orphanIds = new Set(getPhotos().map(photo => photo.id));
    const rebuiltPhotos: IntruderPhoto[] = [];

    for (const event of getEvents()) {
      if (event.photoId !== null) {
        const hasRecord = orphanIds.delete(event.photoId);
        if (!hasRecord) {
          rebuiltPhotos.push(createPhotoRecord(event.photoId, event));
        }
      } else if (isAwaitingPhoto(event) && !pendingPhotos.has(event.id)) {
        const photoId = photosByEventId.get(event.id)?.id ?? null;
        const note = photoId === null ? 'capture_interrupted' : null;
        engine.dispatch({ type: 'setPhoto', eventId: event.id, photoId, note });
        if (photoId !== null) {
          orphanIds.delete(photoId);
        }
      }
    }

    if (rebuiltPhotos.length > 0) {
      stores.photos.setState({ items: [...rebuiltPhotos, ...getPhotos()] });
    }
    if (!damagedRecords.some(isHistoryRecord)) {
      discardPhotos(orphanIds);
      deleteOrphanFiles();
    }
  }

  return { capturePhoto, discardPhotos, reconcilePhotos };
}

export function isAwaitingPhoto(event: AlarmEvent): boolean {
  return event.detectorId === 'wrong_password' && event.photoId === null && event.note === null;
}

function isHistoryRecord(name: RecordName): boolean {
  return name === 'events' || name === 'photos';
}

function createPhotoRecord(id: string, event: AlarmEvent): IntruderPhoto {
  return {
    id,
    eventId: event.id,
    filePath: `${id}.jpg`,
    takenAt: event.triggeredAt,
    failedAttempts: event.failedAttempts ?? 0,
  };
}
