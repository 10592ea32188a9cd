import type { SystemPermissionStatus } from '../../src/device/permissions';
import type { DetectorId } from '../../src/models/detector';
import type { PermissionId } from '../../src/models/permission';
import type { Preferences, SoundId } from '../../src/models/settings';
import type { PhoneState } from '../fakes/phoneState';
import { createLiftSignal, createRestSignal } from '../signals/motionSignals';
import { createWhistle } from '../signals/soundSignals';
import { CORRECT_PIN, type Simulation } from './simulation';

const WHISTLE_SAMPLES = createWhistle();

type PinAction = { pin: string } & (
  { type: 'stopWithPin' } | { type: 'changePin' } | { type: 'deactivate'; detectorId: DetectorId }
);

/** What a person does in the app. */
export type UserAction =
  | PinAction
  | { type: 'activate'; detectorIds: readonly DetectorId[] }
  | { type: 'stopWithoutPin' }
  | { type: 'setThreshold'; threshold: number }
  | { type: 'setPreferences'; changes: Partial<Preferences> }
  | { type: 'startPreview'; soundId: SoundId }
  | { type: 'stopPreview' }
  | { type: 'deleteEvent' | 'deletePhoto'; index: number }
  | { type: 'clearHistory' };

/** What happens to the phone, whether or not the app is running. */
export type PhoneAction =
  | { type: 'useApp'; action: UserAction }
  | { type: 'setPhone'; changes: Partial<PhoneState> }
  | { type: 'setPermission'; id: PermissionId; status: SystemPermissionStatus }
  | { type: 'failUnlocks'; attemptCount: number }
  | { type: 'unlock' | 'lift' | 'putDown' | 'whistle' | 'kill' | 'restart' }
  /** The reads fail once and succeed when they are retried. */
  | { type: 'restartWithFailingReads'; keyFragments: readonly string[] }
  | { type: 'skipTime'; durationMs: number }
  | { type: 'shiftWallClock'; offsetMs: number };

export async function performAction(simulation: Simulation, action: PhoneAction): Promise<void> {
  const { app } = simulation;
  switch (action.type) {
    case 'useApp':
      await simulation.openApp();
      return performUserAction(simulation, action.action);
    case 'setPhone':
      return app.setPhone(action.changes);
    case 'setPermission':
      return app.phone.setPermission(action.id, action.status);
    case 'failUnlocks':
      for (let index = 0; index < action.attemptCount; index++) {
        app.phone.attemptUnlock(false);
      }
      return;
    case 'unlock':
      return app.phone.attemptUnlock(true);
    case 'lift':
      return app.phone.playMotion(createLiftSignal());
    case 'putDown':
      return app.phone.playMotion(createRestSignal());
    case 'whistle':
      return app.phone.playAudio(WHISTLE_SAMPLES);
    case 'kill':
      return app.process.kill();
    case 'restart':
      app.process.kill();
      return simulation.openApp();
    case 'restartWithFailingReads':
      app.process.kill();
      app.setPhone({ failingReads: action.keyFragments });
      await simulation.openApp();
      return app.setPhone({ failingReads: [] });
    case 'skipTime':
      return simulation.skipTime(action.durationMs);
    case 'shiftWallClock':
      return app.phone.clock.shiftWallClock(action.offsetMs);
  }
}

/** No call is awaited, so that later steps interleave with it. */
function performUserAction(simulation: Simulation, action: UserAction): void {
  const { app } = simulation;
  const { arming, history, settings, sound } = app.services;
  switch (action.type) {
    case 'activate':
      return action.detectorIds.forEach(id =>
        simulation.trackCall('activation', arming.activateDetector(id)),
      );
    case 'stopWithoutPin':
      return arming.stopAlarmWithoutPin();
    case 'setThreshold':
      return arming.setAttemptThreshold(action.threshold);
    case 'setPreferences':
      return settings.updatePreferences(action.changes);
    case 'startPreview':
      return sound.startPreview(action.soundId);
    case 'stopPreview':
      return sound.stopPreview();
    case 'deleteEvent': {
      const event = getItemCyclically(app.getEvents(), action.index);
      if (event) {
        simulation.recordDeletion([event]);
        history.deleteEvent(event.id);
      }
      return;
    }
    case 'deletePhoto': {
      const photo = getItemCyclically(app.getPhotos(), action.index);
      if (photo) {
        simulation.deletedPhotoEventIds.add(photo.eventId);
        history.deletePhoto(photo);
      }
      return;
    }
    case 'clearHistory':
      simulation.recordDeletion(app.getEvents());
      return history.clearHistory();
    default:
      return simulation.trackCall(
        action.pin === CORRECT_PIN ? 'correctPin' : 'wrongPin',
        submitPin(simulation, action),
      );
  }
}

function submitPin({ app: { services } }: Simulation, action: PinAction): Promise<unknown> {
  switch (action.type) {
    case 'stopWithPin':
      return services.arming.stopAlarmWithPin(action.pin);
    case 'deactivate':
      return services.arming.deactivateDetector(action.detectorId, action.pin);
    case 'changePin':
      // The new PIN equals the old one, so it is known even if a kill loses the write.
      return services.pin.changePin(action.pin, CORRECT_PIN);
  }
}

function getItemCyclically<Item>(items: readonly Item[], index: number): Item | undefined {
  return items.at(index % items.length);
}
