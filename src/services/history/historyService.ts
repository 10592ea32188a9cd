import type { IntruderPhoto } from '../../models/intruderPhoto';
import type { ServiceContext } from '../serviceContext';

/** Deleting an event deletes its photo. Deleting a photo keeps its event. */
export interface HistoryService {
  deleteEvent(eventId: string): void;
  clearHistory(): void;
  deletePhoto(photo: IntruderPhoto): void;
  getPhotoUri(photo: IntruderPhoto): string;
}

export function createHistoryService({ device, stores, engine }: ServiceContext): HistoryService {
  return {
    deleteEvent: eventId => engine.dispatch({ type: 'deleteEvents', eventIds: new Set([eventId]) }),
    clearHistory() {
      const eventIds = new Set(stores.events.getState().items.map(event => event.id));
      engine.dispatch({ type: 'deleteEvents', eventIds });
    },
    deletePhoto: ({ eventId }) =>
      engine.dispatch({
        type: 'setPhotos',
        resultsByEventId: new Map([[eventId, { photoId: null, note: 'photo_deleted' }]]),
      }),
    getPhotoUri: photo => device.photoDirectory.getFileUri(photo.filePath),
  };
}
