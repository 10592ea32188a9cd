import { shallow } from 'zustand/vanilla/shallow';
import type { PhotoFile } from '../../device/storage';
import { isOpenEvent } from '../../models/alarmEvent';
import { DETECTOR_TRAITS } from '../../models/detectorTraits';
import { MIN_GAP_MS } from '../../models/incident';
import { areRecordsRead } from '../../stores/stores';
import { createRetryingSetter } from '../../utils/retry';
import type { Effect } from '../alarm/alarmEngine';
import type { EventAnnotation } from '../alarm/alarmMachine';
import { createRetryOptions, type ServiceContext } from '../serviceContext';
import type { PhotoCapture } from './photoCapture';
import type { PhotoDeletion } from './photoDeletion';
import { parsePhotoFileName } from './photoRecords';
import { planPhotoRepair } from './repairPlan';

export interface PhotoRepair {
  /** Deletes the files that have no event, instead of rebuilding their events. */
  deleteOrphanedPhotos(): void;
  /** After a restore, repairs what a kill or damaged storage has left. */
  effect: Effect;
}

export function createPhotoRepair(
  context: ServiceContext,
  capture: PhotoCapture,
  deletion: PhotoDeletion,
): PhotoRepair {
  const { device, stores, engine } = context;
  let shouldDeleteOrphans = false;
  let requestCount = 0;

  function repairRecords(files: readonly PhotoFile[]): void {
    const photos = stores.photos.getState().items;
    const plan = planPhotoRepair(stores.events.getState().items, photos, files);
    if (!shallow(new Set(photos), new Set(plan.photos))) {
      stores.photos.setState({ items: plan.photos });
    }
    deletion.deletePhotos(plan.deletedIds);
    engine.dispatch({ type: 'annotateEvents', annotationsById: plan.annotationsById });
    if (shouldDeleteOrphans) {
      deletion.deletePhotos(plan.rebuiltEvents.map(({ id }) => id));
    } else if (plan.rebuiltEvents.length > 0) {
      engine.dispatch({ type: 'addClosedEvents', events: plan.rebuiltEvents });
    }
    shouldDeleteOrphans = false;
  }

  /** After a long interruption the camera would most likely show the owner, so none is resumed. */
  function settleInterruptedCaptures(): void {
    const annotationsById = new Map<string, EventAnnotation>();
    for (const event of stores.events.getState().items) {
      if (event.photoId !== null || capture.isCapturing(event.id)) {
        continue;
      }
      if (isOpenEvent(event) && event.interruptedMs <= MIN_GAP_MS) {
        capture.startCapture(event);
      } else if (event.note === null && DETECTOR_TRAITS[event.detectorId].alwaysTakesPhoto) {
        annotationsById.set(event.id, { note: 'capture_interrupted' });
      }
    }
    engine.dispatch({ type: 'annotateEvents', annotationsById });
  }

  /** A listing can be older than a deletion or a capture that ran meanwhile. */
  function isSettledFile({ fileName }: PhotoFile): boolean {
    const { id } = parsePhotoFileName(fileName);
    return !deletion.isDeleted(id) && !capture.isCapturing(id);
  }

  const runRepair = createRetryingSetter<number>(
    createRetryOptions(context, 'photo repair'),
    async () => {
      repairRecords((await device.photoDirectory.listFiles()).filter(isSettledFile));
      settleInterruptedCaptures();
    },
  );

  /** Includes the detectors: after a lost write, an open event exists only there. */
  function isHistoryRead(): boolean {
    return areRecordsRead(stores, 'events', 'photos', 'photoDeletions', 'detectors');
  }

  return {
    deleteOrphanedPhotos() {
      if (isHistoryRead()) {
        shouldDeleteOrphans = true;
        runRepair(++requestCount);
      }
    },
    effect({ input }) {
      if (input.type === 'restore' && isHistoryRead()) {
        runRepair(++requestCount);
      }
    },
  };
}
