import assert from 'node:assert/strict';
import type { Invariant, Simulation } from '../simulation';

/** A saved photo stays with its event until deleted. Events, records and files match one to one. */
export function createPhotoRetentionInvariant(simulation: Simulation): Invariant {
  const { app, deletedEventIds, deletedPhotoEventIds } = simulation;
  const photographedEventIds = new Set<string>();

  // The content of each photo is the id of the event that it was taken for.
  app.phone.options.captureImage = async () =>
    app.getEvents().find(event => event.detectorId === 'wrong_password')?.id ?? 'deleted-event';
  app.phone.disk.subscribe(({ files }) =>
    Object.values(files).forEach(eventId => photographedEventIds.add(eventId)),
  );

  return {
    checkStep() {
      if (!simulation.isHealthy('storage')) {
        return;
      }
      const { files } = app.phone.disk.getState();
      for (const { id, photoId } of app.getEvents()) {
        const isDeleted = deletedEventIds.has(id) || deletedPhotoEventIds.has(id);
        if (photoId === null) {
          assert.ok(isDeleted || !photographedEventIds.has(id), `Photo of event ${id} is lost`);
        } else {
          const photo = app.getPhotos().find(candidate => candidate.id === photoId);
          assert.ok(photo?.eventId === id, `Photo of event ${id} has no record`);
          // A kill can undo a deletion's writes, but not the removal of the file.
          assert.ok(isDeleted || files[photo.filePath] === id, `Photo of event ${id} has no file`);
        }
      }
      const photoCount = app.getEvents().filter(event => event.photoId !== null).length;
      assert.equal(app.getPhotos().length, photoCount, 'Photo record is orphaned');
      const namedFileCount = app.getPhotos().filter(photo => photo.filePath in files).length;
      assert.equal(app.getFileNames().length, namedFileCount, 'Photo file is orphaned');
    },
  };
}
