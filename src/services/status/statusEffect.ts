import { DETECTOR_IDS } from '../../models/detector';
import type { DetectorStatus, DetectorStatuses } from '../../models/detectorStatus';
import type { FaultKind } from '../../models/fault';
import { updateStore } from '../../stores/stores';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import { findFault, getStatusState, type StatusInputs } from './detectorStatus';

/** Keeps the `statuses` store current. A status keeps its identity until it changes. */
export function createStatusEffect({ device: { clock, system }, stores }: ServiceContext): Effect {
  function getNextStatus(
    previous: DetectorStatus,
    state: DetectorStatus['state'],
    kind: FaultKind | null,
  ): DetectorStatus {
    if (kind !== (previous.fault?.kind ?? null)) {
      return { state, fault: kind && { kind, startedAt: clock.getEpochMs() } };
    }
    return state === previous.state ? previous : { ...previous, state };
  }

  return ({ state: { detectors } }) => {
    const inputs: StatusInputs = {
      capabilities: stores.capabilities.getState(),
      conditions: stores.conditions.getState(),
      foregroundService: stores.foregroundService.getState(),
      permissions: stores.permissions.getState(),
      settings: stores.settings.getState(),
      unhealthySensors: stores.unhealthySensors.getState(),
      platform: system.platform,
      isForeground: system.isForeground.getValue(),
    };
    const statuses: DetectorStatuses = { ...stores.statuses.getState() };
    for (const id of DETECTOR_IDS) {
      const state = getStatusState(id, detectors[id], inputs);
      statuses[id] = getNextStatus(statuses[id], state, findFault(id, detectors[id], inputs));
    }
    updateStore(stores.statuses, statuses);
  };
}
