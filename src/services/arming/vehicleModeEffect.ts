import { areRecordsRead, updateStore } from '../../stores/stores';
import { createTaskSet } from '../../utils/taskSet';
import type { Effect } from '../alarm/alarmEngine';
import type { ServiceContext } from '../serviceContext';

const EXPIRY_MS = 60 * 60_000;

/** Turns the vehicle mode off once Motion has been Off for EXPIRY_MS. */
export function createVehicleModeEffect({ device: { clock }, stores }: ServiceContext): Effect {
  const setExpiryTimers = createTaskSet((expiresAt: number) =>
    clock.startTimer(Math.min(expiresAt - clock.getEpochMs(), EXPIRY_MS), expireVehicleMode),
  );

  function expireVehicleMode(): void {
    stores.vehicleMode.setState({ isOn: false, expiresAt: null });
  }

  return ({ state }) => {
    const { isOn, expiresAt: storedExpiresAt } = stores.vehicleMode.getState();
    // The timer does not run while the app is closed or the phone sleeps.
    if (storedExpiresAt !== null && storedExpiresAt <= clock.getEpochMs()) {
      expireVehicleMode();
    } else if (areRecordsRead(stores, 'detectors')) {
      const isUnused = isOn && state.detectors.motion.state === 'off';
      const expiresAt = isUnused ? (storedExpiresAt ?? clock.getEpochMs() + EXPIRY_MS) : null;
      updateStore(stores.vehicleMode, { expiresAt });
      setExpiryTimers(expiresAt === null ? [] : [expiresAt]);
    }
  };
}
