import { v4 as createUuid } from 'uuid';
import { getDetectorIdsWithFault, getFaultKinds } from '../../models/detectorStatus';
import { isReportableFault, type FaultKind } from '../../models/fault';
import { MIN_GAP_MS } from '../../models/incident';
import { createTaskSet } from '../../utils/taskSet';
import { startInterval } from '../../utils/timers';
import type { Effect } from '../alarm/alarmEngine';
import { saveIncident } from '../history/incidents';
import type { ServiceContext } from '../serviceContext';

/** Records each fault that lasts MIN_GAP_MS as a gap, and extends the gap until the fault ends. */
export function createGapEffect({ device: { clock }, stores }: ServiceContext): Effect {
  const setFaultKinds = createTaskSet((reason: FaultKind) => {
    const id = createUuid();
    const startedAt = clock.getEpochMs();
    const startMonotonicMs = clock.getMonotonicMs();
    const detectorIds = new Set(getDetectorIdsWithFault(stores.statuses.getState(), reason));
    let wasSaved = false;

    function saveGap(): void {
      const durationMs = Math.round(clock.getMonotonicMs() - startMonotonicMs);
      const savedGap = stores.incidents.getState().items.find(incident => incident.id === id);
      const wasDeleted = wasSaved && !savedGap;
      if (durationMs < MIN_GAP_MS || wasDeleted) {
        return;
      }
      for (const detectorId of getDetectorIdsWithFault(stores.statuses.getState(), reason)) {
        detectorIds.add(detectorId);
      }
      wasSaved = true;
      saveIncident(stores, {
        id,
        kind: 'gap',
        reason,
        detectorIds: [...detectorIds],
        startedAt,
        endedAt: startedAt + durationMs,
        isSeen: savedGap?.isSeen ?? false,
      });
    }

    const cancelInterval = startInterval(clock, MIN_GAP_MS, saveGap);
    return () => {
      cancelInterval();
      saveGap();
    };
  });

  return () => setFaultKinds(getFaultKinds(stores.statuses.getState()).filter(isReportableFault));
}
