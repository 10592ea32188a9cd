import { hashSync } from 'bcryptjs';
import type { DetectorId } from '../../src/models/detector';
import { encodeRecord } from '../../src/services/persistence/recordFormat';
import type { NativeFakes } from '../modules/native/nativeFakes';
import { FLAT_MPS2 } from './acceleration';

export const PIN = '1234';
const PIN_HASH = hashSync(PIN, 4);

/** Prepares the storage and the admin of an app whose process ended with `armedIds` armed. */
export function storeArmedState(native: NativeFakes, armedIds: DetectorId[]): void {
  const detectors = armedIds.map(id => {
    const baseline = id === 'motion' ? { acceleration: FLAT_MPS2 } : null;
    return [id, { state: 'armed', armedAt: Date.now(), baseline }];
  });
  const { values } = native.RNCAsyncStorage;
  values.set('lapwing.settings', encodeRecord({ onboarded: true, pinHash: PIN_HASH }));
  values.set('lapwing.detectors', encodeRecord(Object.fromEntries(detectors)));
  native.LapwingDeviceAdmin.isAdminActive.mockResolvedValue(true);
}
