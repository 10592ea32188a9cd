import type { AlarmEvent } from '../../src/models/alarmEvent';
import type { DetectorId } from '../../src/models/detector';
import type { Preferences, SoundId } from '../../src/models/settings';
import { ignoreError } from '../../src/utils/promises';
import type { PinCall } from './authorization';
import { CORRECT_PIN, WRONG_PIN, type Simulation } from './simulation';

/** The commands of Settings and History, which are called whether or not the app is unlocked. */
export type GuardedAction =
  | { type: 'setPreferences'; changes: Partial<Preferences> }
  | { type: 'setThreshold'; threshold: number }
  | { type: 'setVehicleMode'; isOn: boolean }
  | { type: 'deleteEvent' | 'deletePhoto' | 'deleteIncident'; index: number }
  | { type: 'clearHistory' | 'markAllSeen' | 'revokeAdmin' };

/** What the owner, or a thief, does in the app. */
export type UserAction =
  | GuardedAction
  | ({ type: 'enterCorrectPin' } & PinCall)
  | ({ type: 'enterWrongPins'; attemptCount: number } & PinCall)
  | { type: 'activate' | 'turnOffWithoutPin'; detectorIds: readonly DetectorId[] }
  | { type: 'startPreview'; soundId: SoundId }
  | { type: 'stopWithoutPin' | 'lockApp' | 'stopPreview' };

/** No call is awaited, so that later steps interleave with it. */
export function performUserAction(simulation: Simulation, action: UserAction): void {
  const { app, authorization } = simulation;
  const { appLock, sound, stop } = app.services;
  switch (action.type) {
    case 'activate':
      return action.detectorIds.forEach(id => activateDetector(simulation, id));
    case 'enterCorrectPin':
      enterCorrectPin(simulation, action);
      return;
    case 'enterWrongPins':
      for (let index = 0; index < action.attemptCount; index++) {
        submitPin(simulation, action, WRONG_PIN);
      }
      return;
    case 'turnOffWithoutPin':
      return authorization.runTurnOffWithoutPin(() => stop.turnOffWithoutPin(action.detectorIds));
    case 'stopWithoutPin':
      return stop.stopAlarmWithoutPin();
    case 'lockApp':
      authorization.setUnlocked(false);
      return appLock.lockApp();
    case 'startPreview':
      return sound.startPreview(action.soundId);
    case 'stopPreview':
      return sound.stopPreview();
    default:
      return authorization.runGuardedCommand(isAuthorized =>
        performGuardedAction(simulation, action, isAuthorized),
      );
  }
}

async function activateDetector(simulation: Simulation, id: DetectorId): Promise<void> {
  simulation.pendingActivationCount += 1;
  await simulation.app.services.arming.activateDetector(id);
  simulation.pendingActivationCount -= 1;
}

async function enterCorrectPin(simulation: Simulation, action: PinCall): Promise<void> {
  const { authorization } = simulation;
  const call = { ...action };
  authorization.pendingPinCalls.add(call);
  const result = await submitPin(simulation, call, CORRECT_PIN);
  authorization.pendingPinCalls.delete(call);
  if (result !== 'correct') {
    return;
  }
  authorization.lastCorrectPinMs = simulation.app.phone.clock.getMonotonicMs();
  if (call.purpose === 'unlockApp') {
    authorization.setUnlocked(true);
  }
}

function submitPin({ app: { services } }: Simulation, call: PinCall, pin: string): Promise<string> {
  switch (call.purpose) {
    case 'stopAlarm':
      return services.stop.stopAlarmWithPin(pin);
    case 'turnOff':
      return services.stop.turnOffWithPin(call.detectorIds, pin);
    case 'unlockApp':
      return services.appLock.unlockApp(pin);
    case 'changePin':
      // The new PIN equals the entered one, so it is known even if a kill loses the write.
      return services.pin.changePin(pin, pin);
  }
}

function performGuardedAction(
  { app, authorization }: Simulation,
  action: GuardedAction,
  isAuthorized: boolean,
): void {
  const { arming, history, permissions, settings, stores } = app.services;

  /** An open event cannot be deleted. */
  function recordEventDeletion({ id, outcome }: AlarmEvent): void {
    if (isAuthorized && outcome !== null) {
      authorization.deletedEventIds.add(id);
      authorization.deletedPhotoEventIds.add(id);
    }
  }

  switch (action.type) {
    case 'setPreferences':
      return settings.updatePreferences(action.changes);
    case 'setThreshold':
      return arming.setAttemptThreshold(action.threshold);
    case 'setVehicleMode':
      return arming.setVehicleMode(action.isOn);
    case 'deleteEvent':
      return selectItem(app.getEvents(), action.index).forEach(event => {
        recordEventDeletion(event);
        history.deleteEvent(event.id);
      });
    case 'deletePhoto':
      return selectItem(app.getPhotos(), action.index).forEach(photo => {
        if (isAuthorized) {
          authorization.deletedPhotoEventIds.add(photo.eventId);
        }
        history.deletePhoto(photo);
      });
    case 'deleteIncident':
      return selectItem(stores.incidents.getState().items, action.index).forEach(({ id }) =>
        history.deleteIncident(id),
      );
    case 'clearHistory':
      app.getEvents().forEach(recordEventDeletion);
      return history.clearHistory();
    case 'markAllSeen':
      return history.markAllSeen();
    case 'revokeAdmin':
      // It rejects if the system call has a fault, and the screen reports that.
      permissions.revokeAdmin().catch(ignoreError);
  }
}

/** The item at `index` modulo the length, as a list that is empty if `items` is. */
export function selectItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.length > 0 ? [items[index % items.length]] : [];
}
