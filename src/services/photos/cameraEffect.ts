import type { Effect } from '../alarm/alarmEngine';
import type { CameraService } from './cameraService';
import { isAwaitingPhoto } from './photoRecords';
import type { PhotoService } from './photoService';
import type { ServiceContext } from '../serviceContext';

/** Takes the photo of a new wrong_password event, then blinks the torch while any event is open. */
export function createCameraEffect(
  { stores }: ServiceContext,
  camera: CameraService,
  photos: PhotoService,
): Effect {
  return ({ input, openEvents }) => {
    const newEvent = input.type === 'trigger' && openEvents.find(({ id }) => id === input.eventId);
    if (newEvent && isAwaitingPhoto(newEvent)) {
      photos.capturePhoto(newEvent);
    }
    camera.setTorchBlinking(
      openEvents.length > 0 &&
        stores.settings.getState().flash &&
        stores.permissions.getState().camera === 'granted' &&
        stores.capabilities.getState().hasTorch !== false,
    );
  };
}
