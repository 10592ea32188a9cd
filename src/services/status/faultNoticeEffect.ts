import { getFaultKinds } from '../../models/detectorStatus';
import { isReportableFault, type FaultKind } from '../../models/fault';
import type { FaultNoticePhase } from '../../stores/runtimeStores';
import { updateStore } from '../../stores/stores';
import { createTaskToggle } from '../../utils/taskSet';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';

const NOTICE_DELAY_MS = 30_000;
/**
 * These do not end by themselves, and Android may freeze the process before the delay has passed.
 * On iOS the watchdog notification reports a frozen process.
 */
const IMMEDIATE_FAULTS: readonly FaultKind[] = [
  'service_refused',
  'background_restricted',
  'foreground_needed',
];

/** Decides when the fault notification is due. Once due, it stays until every fault has ended. */
export function createFaultNoticeEffect({ device, stores }: ServiceContext): Effect {
  const setTimerRunning = createTaskToggle(() =>
    device.clock.startTimer(NOTICE_DELAY_MS, () => stores.faultNotice.setState({ phase: 'due' })),
  );

  function getNextPhase(): FaultNoticePhase {
    const faultKinds = getFaultKinds(stores.statuses.getState()).filter(isReportableFault);
    if (faultKinds.length === 0) {
      return 'none';
    }
    if (stores.faultNotice.getState().phase === 'due') {
      return 'due';
    }
    if (device.system.isForeground.getValue()) {
      return 'none';
    }
    // Without the wake lock the phone sleeps through the delay.
    const isImmediate =
      stores.failingCalls.getState().wakeLock ||
      faultKinds.some(kind => IMMEDIATE_FAULTS.includes(kind));
    return isImmediate && device.system.platform === 'android' ? 'due' : 'pending';
  }

  return () => {
    const phase = getNextPhase();
    updateStore(stores.faultNotice, { phase });
    setTimerRunning(phase === 'pending');
  };
}
