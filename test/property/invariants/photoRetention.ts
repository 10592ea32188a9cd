import assert from 'node:assert/strict';
import type { Disk } from '../../fakes/phoneState';
import type { Invariant, Simulation } from '../simulation';

function getEventId(fileName: string): string {
  return fileName.split('.')[0];
}

/**
 * A photo file stays unchanged, and reachable from History, until the owner deletes it. It then
 * leaves the disk. No sequence is long enough to reach History's limit.
 */
export function createPhotoRetentionInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  const { deletedPhotoEventIds } = simulation.authorization;
  let captureCount = 0;

  function checkFileChanges({ files }: Disk, previousDisk: Disk): void {
    for (const [fileName, content] of Object.entries(previousDisk.files)) {
      assert.ok(
        files[fileName] === content || deletedPhotoEventIds.has(getEventId(fileName)),
        'A photo file was removed or replaced without a deletion',
      );
    }
  }

  app.phone.options.captureImage = async () => `photo-${++captureCount}`;
  app.phone.disk.subscribe(simulation.deferErrors(checkFileChanges));

  return {
    checkApp() {
      if (!simulation.isHealthy('storage', 'photoDirectory')) {
        return;
      }
      const { files } = app.phone.disk.getState();
      const photos = app.getPhotos();
      const photoEvents = app.getEvents().filter(event => event.photoId !== null);
      for (const { id, photoId } of photoEvents) {
        const photo = photos.find(candidate => candidate.id === photoId);
        assert.ok(photo?.eventId === id, 'The photo of an event has no record');
        // A kill can undo a deletion's writes, but not the removal of the file.
        assert.ok(photo.filePath in files || deletedPhotoEventIds.has(id), 'A photo has no file');
      }
      assert.equal(photos.length, photoEvents.length, 'A photo record has no event');
      for (const fileName of Object.keys(files)) {
        assert.ok(
          photos.some(({ filePath }) => filePath === fileName),
          'A photo file has no record',
        );
      }
    },
  };
}
