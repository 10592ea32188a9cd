import { isSoundRequested } from '../alarm/activeAlarm';
import type { Effect } from '../alarm/alarmEngine';
import type { CameraService } from '../photos/cameraService';
import type { ServiceContext } from '../serviceContext';

/** Blinks the torch with the sound, whenever the system allows the camera. */
export function createTorchEffect({ stores }: ServiceContext, camera: CameraService): Effect {
  return ({ state }) =>
    camera.setTorchBlinking(
      isSoundRequested(state.activeAlarm) &&
        stores.settings.getState().flash &&
        stores.permissions.getState().camera === 'granted' &&
        stores.capabilities.getState().hasTorch !== false &&
        camera.isAccessible(),
    );
}
