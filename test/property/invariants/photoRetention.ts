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
        if (photoId === null) {
          const isDeleted = deletedEventIds.has(id) || deletedPhotoEventIds.has(id);
          assert.ok(isDeleted || !photographedEventIds.has(id), `Photo of event ${id} is lost`);
        } else {
          const photo = app.getPhotos().find(candidate => candidate.id === photoId);
          assert.ok(photo?.eventId === id, `Photo of event ${id} has no record`);
          assert.equal(files[photo.filePath], id, `Photo of event ${id} has no file`);
        }
      }
      const photoCount = app.getEvents().filter(event => event.photoId !== null).length;
      assert.equal(app.getPhotos().length, photoCount, 'Photo record is orphaned');
      assert.equal(app.getFileNames().length, photoCount, 'Photo file is orphaned');
    },
  };
}
