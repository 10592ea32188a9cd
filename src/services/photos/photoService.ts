import type { AlarmEvent, PhotoNote } from '../../models/alarmEvent';
import type { IntruderPhoto } from '../../models/intruderPhoto';
import type { RecordName } from '../../stores/recordStores';
import { TimeoutError } from '../../utils/timers';
import type { PhotoResult } from '../alarm/alarmMachine';
import type { CameraService } from './cameraService';
import { createPhotoRecord, findPhotoRepairs } from './photoRecords';
import type { ServiceContext } from '../serviceContext';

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

  function setPhotoResult(eventId: string, result: PhotoResult): void {
    engine.dispatch({ type: 'setPhotos', resultsByEventId: new Map([[eventId, result]]) });
  }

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
    const photo = createPhotoRecord(event);
    pendingPhotos.set(event.id, photo);
    const note = await captureFile(photo.filePath);
    pendingPhotos.delete(event.id);
    if (note) {
      setPhotoResult(event.id, { photoId: null, note });
    } else if (getEvents().some(({ id }) => id === event.id)) {
      stores.photos.setState({
        items: [{ ...photo, takenAt: clock.getEpochMs() }, ...getPhotos()],
      });
      setPhotoResult(event.id, { photoId: photo.id, note: null });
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

  function repairRecords(events: readonly AlarmEvent[], fileNames: string[]): void {
    const repairs = findPhotoRepairs(events, getPhotos(), new Set(fileNames));
    if (repairs.missingRecords.length > 0) {
      stores.photos.setState({ items: [...repairs.missingRecords, ...getPhotos()] });
    }
    if (repairs.resultsByEventId.size > 0) {
      engine.dispatch({ type: 'setPhotos', resultsByEventId: repairs.resultsByEventId });
    }
  }

  function deleteOrphans(fileNames: string[]): void {
    const photos = [...getPhotos(), ...pendingPhotos.values()];
    const namedFiles = new Set(photos.map(photo => photo.filePath));
    fileNames.filter(fileName => !namedFiles.has(fileName)).forEach(deleteFile);

    const namedIds = new Set(getEvents().map(event => event.photoId));
    const orphanRecords = getPhotos().filter(photo => !namedIds.has(photo.id));
    discardPhotos(new Set(orphanRecords.map(photo => photo.id)));
  }

  function reconcilePhotos(): void {
    const { unreadRecords, damagedRecords } = stores.storageStatus.getState();
    if (unreadRecords.some(isHistoryRecord)) {
      return;
    }
    // The listing can miss a file that is saved after this point.
    const settledEvents = getEvents().filter(event => !pendingPhotos.has(event.id));
    const settledIds = new Set(settledEvents.map(event => event.id));
    photoDirectory.listFileNames().then(
      fileNames => {
        const events = getEvents().filter(event => settledIds.has(event.id));
        repairRecords(events, fileNames);
        if (!damagedRecords.some(isHistoryRecord)) {
          deleteOrphans(fileNames);
        }
      },
      () => clock.startTimer(RETRY_DELAY_MS, reconcilePhotos),
    );
  }

  return { capturePhoto, discardPhotos, reconcilePhotos };
}

/** Includes the detectors: after a lost write, an open event exists only there. */
function isHistoryRecord(name: RecordName): boolean {
  return name === 'events' || name === 'photos' || name === 'detectors';
}
