import { isUnseenEvent } from '../../models/alarmEvent';
import type { IntruderPhoto } from '../../models/intruderPhoto';
import type { PhotoRepair } from '../photos/photoRepair';
import { guardCommand } from '../pin/appLockService';
import type { ServiceContext } from '../serviceContext';

/** No command has an effect while the app is locked. */
export interface HistoryService {
  /** Deletes its photo too. */
  deleteEvent(eventId: string): void;
  deleteIncident(incidentId: string): void;
  /** Keeps its event. */
  deletePhoto(photo: IntruderPhoto): void;
  clearHistory(): void;
  /** Clears "While you were away" and the missed alarm notifications. */
  markAllSeen(): void;
  getPhotoUri(photo: IntruderPhoto): string;
}

export function createHistoryService(
  { device, stores, engine }: ServiceContext,
  photoRepair: PhotoRepair,
): HistoryService {
  function deleteEvent(eventId: string): void {
    engine.dispatch({ type: 'deleteEvents', eventIds: new Set([eventId]) });
  }

  function deleteIncident(incidentId: string): void {
    stores.incidents.setState(({ items }) => ({
      items: items.filter(({ id }) => id !== incidentId),
    }));
  }

  function deletePhoto({ eventId }: IntruderPhoto): void {
    engine.dispatch({
      type: 'annotateEvents',
      annotationsById: new Map([[eventId, { photoId: null, note: 'photo_deleted' }]]),
    });
  }

  function clearHistory(): void {
    const eventIds = new Set(stores.events.getState().items.map(event => event.id));
    engine.dispatch({ type: 'deleteEvents', eventIds });
    stores.incidents.setState({ items: [] });
    photoRepair.deleteOrphanedPhotos();
  }

  function markAllSeen(): void {
    const unseenEvents = stores.events.getState().items.filter(isUnseenEvent);
    const annotationsById = new Map(unseenEvents.map(({ id }) => [id, { isSeen: true }]));
    engine.dispatch({ type: 'annotateEvents', annotationsById });
    const incidents = stores.incidents.getState().items;
    if (incidents.some(incident => !incident.isSeen)) {
      stores.incidents.setState({ items: incidents.map(item => ({ ...item, isSeen: true })) });
    }
  }

  return {
    deleteEvent: guardCommand(stores, deleteEvent),
    deleteIncident: guardCommand(stores, deleteIncident),
    deletePhoto: guardCommand(stores, deletePhoto),
    clearHistory: guardCommand(stores, clearHistory),
    markAllSeen: guardCommand(stores, markAllSeen),
    getPhotoUri: photo => device.photoDirectory.getFileUri(photo.filePath),
  };
}
