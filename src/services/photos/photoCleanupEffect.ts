import type { AlarmEvent } from '../../models/alarmEvent';
import type { Effect } from '../alarm/alarmEngine';
import type { PhotoService } from './photoService';

/** Discards a photo once no event names it, whether it was deleted or its event was evicted. */
export function createPhotoCleanupEffect(photos: PhotoService): Effect {
  return ({ input, previousState, state }) => {
    if (state.events !== previousState.events) {
      const keptIds = new Set(getPhotoIds(state.events));
      photos.discardPhotos(
        new Set(getPhotoIds(previousState.events).filter(id => !keptIds.has(id))),
      );
    }
    if (input.type === 'restore') {
      photos.reconcilePhotos();
    }
  };
}

function getPhotoIds(events: readonly AlarmEvent[]): string[] {
  return events.map(event => event.photoId).filter(photoId => photoId !== null);
}
