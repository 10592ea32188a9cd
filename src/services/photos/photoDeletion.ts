import type { AlarmEvent } from '../../models/alarmEvent';
import { createRetryingSetter } from '../../utils/retry';
import type { Effect } from '../alarm/alarmEngine';
import { createRetryOptions, type ServiceContext } from '../serviceContext';
import { parsePhotoFileName } from './photoRecords';

/** The only code that deletes a photo file. A deletion is stored until its file is gone. */
export interface PhotoDeletion {
  deletePhotos(photoIds: readonly string[]): void;
  /** True from the request on, also after the file is gone. */
  isDeleted(photoId: string): boolean;
  /** Deletes the photos that a transition has unlinked: by a deletion, or by the History limit. */
  effect: Effect;
}

export function createPhotoDeletion(context: ServiceContext): PhotoDeletion {
  const { photoDeletions, photos } = context.stores;
  const { photoDirectory } = context.device;
  const deletedIds = new Set<string>();

  async function deleteFiles(photoIds: ReadonlySet<string>): Promise<void> {
    for (const { fileName } of await photoDirectory.listFiles()) {
      if (photoIds.has(parsePhotoFileName(fileName).id)) {
        await photoDirectory.deleteFile(fileName);
      }
    }
    photoDeletions.setState(({ items }) => ({
      items: items.filter(({ id }) => !photoIds.has(id)),
    }));
  }

  const setPendingIds = createRetryingSetter(
    createRetryOptions(context, 'photo deletion'),
    (photoIds: ReadonlySet<string>) => (photoIds.size > 0 ? deleteFiles(photoIds) : undefined),
  );

  // This also resumes the deletions that are loaded from storage.
  photoDeletions.subscribe(({ items }) => {
    items.forEach(({ id }) => deletedIds.add(id));
    setPendingIds(new Set(items.map(({ id }) => id)));
  });

  function deletePhotos(photoIds: readonly string[]): void {
    if (photoIds.length > 0) {
      const newItems = photoIds.map(id => ({ id }));
      photoDeletions.setState(({ items }) => ({ items: [...newItems, ...items] }));
      photos.setState(({ items }) => ({ items: items.filter(({ id }) => !deletedIds.has(id)) }));
    }
  }

  return {
    deletePhotos,
    isDeleted: photoId => deletedIds.has(photoId),
    effect({ input, previousState, state }) {
      if (state.events !== previousState.events) {
        const addedEvents = input.type === 'addClosedEvents' ? input.events : [];
        const keptIds = new Set(getPhotoIds(state.events));
        const knownIds = getPhotoIds([...previousState.events, ...addedEvents]);
        deletePhotos(knownIds.filter(id => !keptIds.has(id)));
      }
    },
  };
}

function getPhotoIds(events: readonly AlarmEvent[]): string[] {
  return events.map(event => event.photoId).filter(photoId => photoId !== null);
}
