import type { SystemPermissionStatus } from '../../src/device/permissions';
import { DETECTOR_IDS } from '../../src/models/detector';
import type { PermissionId } from '../../src/models/permission';
import type { CallFault, DeviceCallName } from '../fakes/callFaults';
import type { PhoneState } from '../fakes/phoneState';
import { SUSPEND_DELAY_MS } from '../fakes/processScheduler';
import { createRestSignal } from '../signals/motionSignals';
import type { Simulation } from './simulation';
import { performUserAction, selectItem, type UserAction } from './userActions';
import { applyStimulus, probeDetectors } from './watchProbe';

export type PhoneControl =
  | 'lockScreen'
  | 'unlockScreen'
  | 'leaveApp'
  | 'openApp'
  | 'killApp'
  | 'forceStopApp'
  | 'updateApp'
  | 'rebootPhone';

/** What happens to the phone, whether or not the app is running. */
export type PhoneAction =
  | { type: 'useApp'; action: UserAction }
  | { type: 'usePhone'; control: PhoneControl }
  | { type: 'setPhone'; changes: Partial<PhoneState> }
  | { type: 'setPermission'; id: PermissionId; status: SystemPermissionStatus }
  | { type: 'setCallFault'; name: DeviceCallName; fault: CallFault }
  /** `index` selects among the armed detectors. */
  | { type: 'applyStimulus'; index: number }
  | { type: 'probeDetectors' | 'failUnlock' | 'putDown' }
  /** The kill can fall in a later step. */
  | { type: 'killAfterWrites'; writeCount: number }
  /** Kills the process, and cuts the stored text in half. */
  | { type: 'truncateRecord'; name: 'events' | 'photos' }
  | { type: 'skipTime'; durationMs: number }
  | { type: 'shiftWallClock'; offsetMs: number };

export async function performAction(simulation: Simulation, action: PhoneAction): Promise<void> {
  const { app } = simulation;
  switch (action.type) {
    case 'useApp':
      await simulation.openApp();
      return performUserAction(simulation, action.action);
    case 'usePhone':
      return app.phone[action.control]();
    case 'setPhone':
      return app.setPhone(action.changes);
    case 'setPermission': {
      // No permission changes while the phone sleeps.
      const { isScreenOn } = simulation.getPhone();
      app.setPhone({ isScreenOn: true });
      app.phone.setPermission(action.id, action.status);
      return app.setPhone({ isScreenOn });
    }
    case 'setCallFault':
      return app.phone.setCallFault(action.name, action.fault);
    case 'applyStimulus': {
      const armedIds = DETECTOR_IDS.filter(id => app.getDetectorState(id) === 'armed');
      return selectItem(armedIds, action.index).forEach(id => applyStimulus(simulation, id));
    }
    case 'probeDetectors':
      return probeDetectors(simulation);
    case 'failUnlock':
      return app.phone.attemptUnlock(false);
    case 'putDown':
      return app.phone.playMotion(createRestSignal());
    case 'killAfterWrites':
      simulation.writeCountUntilKill = action.writeCount;
      return;
    case 'truncateRecord': {
      const text = app.readStoredText(action.name) ?? '';
      app.phone.killApp();
      return app.writeStoredText(action.name, text.slice(0, text.length / 2));
    }
    case 'skipTime':
      // A restart or a suspension that is already due happens before the skipped time.
      await simulation.advanceTime(SUSPEND_DELAY_MS);
      return app.skipTime(action.durationMs);
    case 'shiftWallClock':
      return app.phone.clock.shiftWallClock(action.offsetMs);
  }
}
