import type * as VisionCameraModule from 'react-native-vision-camera';
import { systemLog } from './systemLog';

export type CameraLibrary = typeof VisionCameraModule;

/** The only function that loads vision-camera. Throws if the library fails to load. */
export function loadCameraLibrary(): CameraLibrary {
  // Metro's require does not throw: it passes the module's error to the global handler as fatal.
  const loadErrors: unknown[] = [];
  const unsubscribe = systemLog.uncaughtErrors.subscribe(error => loadErrors.push(error));
  try {
    const library: CameraLibrary = require('react-native-vision-camera');
    if (loadErrors.length > 0) {
      throw loadErrors[0];
    }
    return library;
  } finally {
    unsubscribe();
  }
}
