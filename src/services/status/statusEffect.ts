import { DETECTOR_IDS, type DetectorId } from '../../models/detector';
import type { DetectorStatus, DetectorStatuses } from '../../models/detectorStatus';
import type { FaultKind } from '../../models/fault';
import { updateStore } from '../../stores/stores';
import { createTaskSet } from '../../utils/taskSet';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';
import { findFault, getStatusState, type StatusInputs } from './detectorStatus';

/** How long a sensor takes to be reopened and found healthy once the fault that stopped it ends. */
const SENSOR_RECOVERY_MS = 3000;

/** Keeps the `statuses` store current. A status keeps its identity until it changes. */
export function createStatusEffect({ device, stores, engine }: ServiceContext): Effect {
  const { clock, system } = device;
  const overdueIds = new Set<DetectorId>();
  const setRecoveringIds = createTaskSet((id: DetectorId) => {
    const cancelTimer = clock.startTimer(SENSOR_RECOVERY_MS, () => {
      overdueIds.add(id);
      engine.requestRefresh();
    });
    return () => {
      cancelTimer();
      overdueIds.delete(id);
    };
  });

  /** True while a sensor that another fault had stopped is given time to report again. */
  function isRecovering(id: DetectorId, kind: FaultKind | null): boolean {
    const { fault } = stores.statuses.getState()[id];
    const followsOtherFault = fault !== null && fault.kind !== kind;
    return kind === 'sensor_unresponsive' && followsOtherFault && !overdueIds.has(id);
  }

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
      failingCalls: stores.failingCalls.getState(),
      foregroundService: stores.foregroundService.getState(),
      permissions: stores.permissions.getState(),
      settings: stores.settings.getState(),
      unhealthySensors: stores.unhealthySensors.getState(),
      platform: system.platform,
      isForeground: system.isForeground.getValue(),
    };
    const statuses: DetectorStatuses = { ...stores.statuses.getState() };
    const recoveringIds: DetectorId[] = [];
    for (const id of DETECTOR_IDS) {
      let kind = findFault(id, detectors[id], inputs);
      if (isRecovering(id, kind)) {
        recoveringIds.push(id);
        kind = statuses[id].fault?.kind ?? null;
      }
      statuses[id] = getNextStatus(statuses[id], getStatusState(id, detectors[id], inputs), kind);
    }
    setRecoveringIds(recoveringIds);
    updateStore(stores.statuses, statuses);
  };
}
