import { drawPortrait } from './drawPortrait';

const JPEG_QUALITY = 0.7;

export interface BrowserCamera {
  /** Resolves with a data URI: a webcam frame while the webcam is on, and a drawing otherwise. */
  captureImage(): Promise<string>;
  /** Resolves with a stop function. */
  startWebcam(): Promise<() => void>;
}

export function createBrowserCamera(): BrowserCamera {
  const video = document.createElement('video');
  let drawingCount = 0;

  return {
    async captureImage() {
      if (video.srcObject === null) {
        return drawPortrait(drawingCount++);
      }
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
    },
    async startWebcam() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: { width: 640 } });
      video.srcObject = stream;
      await video.play();
      return () => {
        stream.getTracks().forEach(track => track.stop());
        video.srcObject = null;
      };
    },
  };
}
