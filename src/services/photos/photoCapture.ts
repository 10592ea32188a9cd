import { isOpenEvent, type AlarmEvent, type PhotoNote } from '../../models/alarmEvent';
import { DETECTOR_TRAITS } from '../../models/detectorTraits';
import { isPermissionMissing } from '../../models/permission';
import { applyTimeout, TimeoutError, waitForDelay } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import type { EventAnnotation } from '../alarm/alarmMachine';
import type { ServiceContext } from '../serviceContext';
import { isCameraNeeded, shouldTakePhoto, type CameraService } from './cameraService';
import type { PhotoDeletion } from './photoDeletion';
import { createPhotoRecord } from './photoRecords';

const SAVE_TIMEOUT_MS = 10_000;
/** The delay doubles after each failure, so that the torch gets most of the camera's time. */
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;

export interface PhotoCapture {
  /** Photographs an open event, if it should have a photo. Retries while the event is open. */
  startCapture(event: AlarmEvent): void;
  isCapturing(eventId: string): boolean;
  /** Preloads the camera once a detector needs it, and starts the capture at a trigger. */
  effect: Effect;
}

export function createPhotoCapture(
  { device, stores, engine, errorLog }: ServiceContext,
  camera: CameraService,
  deletion: PhotoDeletion,
): PhotoCapture {
  const { clock, photoDirectory, system } = device;
  const capturingIds = new Set<string>();
  const saveAttemptedIds = new Set<string>();

  function findEvent(eventId: string): AlarmEvent | undefined {
    return stores.events.getState().items.find(({ id }) => id === eventId);
  }

  function findEventAwaitingPhoto(eventId: string): AlarmEvent | undefined {
    const event = findEvent(eventId);
    return event?.photoId === null && event.note !== 'photo_deleted' ? event : undefined;
  }

  function annotateEvent(eventId: string, annotation: EventAnnotation): void {
    engine.dispatch({ type: 'annotateEvents', annotationsById: new Map([[eventId, annotation]]) });
  }

  /** Links the photo as soon as its file is saved, also after SAVE_TIMEOUT_MS. */
  async function savePhoto(event: AlarmEvent, temporaryPath: string): Promise<void> {
    const photo = { ...createPhotoRecord(event), takenAt: clock.getEpochMs() };
    // A save that timed out may have written the file, and a second one would replace or remove it.
    const files = saveAttemptedIds.has(event.id) ? await photoDirectory.listFiles() : [];
    saveAttemptedIds.add(event.id);
    if (!files.some(({ fileName }) => fileName === photo.filePath)) {
      await photoDirectory.saveFile(temporaryPath, photo.filePath);
    }
    if (findEventAwaitingPhoto(event.id)) {
      stores.photos.setState(({ items }) => ({ items: [photo, ...items] }));
      annotateEvent(event.id, { photoId: photo.id, note: null });
    } else if (findEvent(event.id)?.photoId !== photo.id) {
      deletion.deletePhotos([photo.id]);
    }
  }

  /** Resolves with the reason why there is no photo yet, or with null. */
  async function attemptCapture(event: AlarmEvent): Promise<PhotoNote | null> {
    if (isPermissionMissing(stores.permissions.getState().camera)) {
      return 'camera_denied';
    }
    // Whoever types an unlock code faces the camera. Anyone else does once the Alarm screen shows.
    const isReady = DETECTOR_TRAITS[event.detectorId].alwaysTakesPhoto
      ? camera.isAccessible()
      : system.isForeground.getValue();
    if (!isReady) {
      return 'foreground_needed';
    }
    let temporaryPath: string | null = null;
    try {
      temporaryPath = await camera.takePicture();
      await applyTimeout(clock, SAVE_TIMEOUT_MS, savePhoto(event, temporaryPath));
      return null;
    } catch (error) {
      errorLog.logError('photo', error);
      if (temporaryPath !== null) {
        return 'save_failed';
      }
      return error instanceof TimeoutError ? 'camera_timeout' : 'camera_failed';
    }
  }

  async function captureWhileOpen(eventId: string): Promise<void> {
    let retryDelayMs = MIN_RETRY_DELAY_MS;
    let event = findEventAwaitingPhoto(eventId);
    while (event && isOpenEvent(event)) {
      const note = await attemptCapture(event);
      if (note === null || !findEventAwaitingPhoto(eventId)) {
        return;
      }
      if (note !== event.note) {
        annotateEvent(eventId, { note });
      }
      await waitForDelay(clock, retryDelayMs);
      if (note !== 'foreground_needed') {
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
      event = findEventAwaitingPhoto(eventId);
    }
  }

  function startCapture({ id, detectorId, note }: AlarmEvent): void {
    const isExpected = shouldTakePhoto(DETECTOR_TRAITS[detectorId], stores.settings.getState());
    if (isExpected && note !== 'capture_interrupted' && !capturingIds.has(id)) {
      capturingIds.add(id);
      captureWhileOpen(id).finally(() => capturingIds.delete(id));
    }
  }

  return {
    startCapture,
    isCapturing: eventId => capturingIds.has(eventId),
    effect({ input, state }) {
      if (isCameraNeeded(stores)) {
        camera.preloadLibrary();
      }
      if (input.type === 'trigger') {
        state.activeAlarm.openEvents.filter(({ id }) => id === input.eventId).forEach(startCapture);
      }
    },
  };
}
