import assert from 'node:assert/strict';
import type { DetectorId } from '../../../src/models/detector';
import type { FakeProcess } from '../../fakes/fakeProcess';
import { STATUS_DEADLINE_MS } from '../rules';
import type { Invariant, Simulation } from '../simulation';

const WARNING_DEADLINE_MS = 30_000 + STATUS_DEADLINE_MS;
const WARNING_TITLE_PATTERN = /watching|can’t be heard|can’t tell/;

/** A theft detector that stops watching while the app is in the background causes a warning. */
export function createLossWarningInvariant(simulation: Simulation): Invariant {
  const { app, authorization } = simulation;
  let lossStartMs: number | null = null;
  let hasWarned = false;
  let runningProcess: FakeProcess | null = null;
  /** A notification that is posted without the permission is dropped, and nothing reports that. */
  let wasPermissionMissing = false;

  function isLost(id: DetectorId): boolean {
    if (!app.process.isAlive()) {
      return true;
    }
    // The system wakes the app for a wrong unlock code.
    if (app.process.isSuspended() && id !== 'wrong_password') {
      return true;
    }
    const { state, fault } = app.services.stores.statuses.getState()[id];
    return state === 'off' || (fault !== null && fault.kind !== 'volume_zero');
  }

  function canWarn(): boolean {
    const { platform, isForceStopped, isBeforeFirstUnlock } = simulation.getPhone();
    const canAndroidRunApp = !isForceStopped && !isBeforeFirstUnlock;
    return (
      !wasPermissionMissing &&
      (platform === 'ios' || canAndroidRunApp) &&
      simulation.isHealthy('notifier')
    );
  }

  return {
    checkPhone() {
      const { isForeground, notifications, permissions } = simulation.getPhone();
      const lostIds = [...authorization.protectedDetectorIds].filter(isLost);
      wasPermissionMissing ||= permissions.notifications !== 'granted';
      if (lostIds.length === 0 || isForeground || !canWarn()) {
        lossStartMs = null;
        hasWarned = false;
        return;
      }
      // When a process stops or starts, the system or the new process times the loss anew.
      const previousProcess = runningProcess;
      runningProcess = simulation.isRunning() ? app.process : null;
      if (lossStartMs === null || runningProcess !== previousProcess) {
        lossStartMs = simulation.elapsedMs;
      }
      hasWarned ||= notifications.some(({ title }) => WARNING_TITLE_PATTERN.test(title));
      assert.ok(
        hasWarned || simulation.elapsedMs - lossStartMs <= WARNING_DEADLINE_MS,
        `No warning ${WARNING_DEADLINE_MS} ms after these stopped watching: ${lostIds}`,
      );
    },
  };
}
