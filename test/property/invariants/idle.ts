import assert from 'node:assert/strict';
import { DETECTOR_IDS } from '../../../src/models/detector';
import { IDLE_OUTPUTS } from '../../fakes/phoneState';
import type { Invariant, Simulation } from '../simulation';

const SENSOR_READ_TIMEOUT_MS = 2000;

/** With everything Off, no sensor, timer, service or wake lock is left. */
export function createIdleInvariant(simulation: Simulation): Invariant {
  const { app } = simulation;
  return {
    checkApp() {
      const isAnyDetectorOn = DETECTOR_IDS.some(id => app.getDetectorState(id) !== 'off');
      if (isAnyDetectorOn || !simulation.isRecordRead('detectors')) {
        return;
      }
      const { isWakeLockHeld, openSensors, foregroundService } = app.getOutputs();
      if (simulation.isHealthy('wakeLock')) {
        assert.ok(!isWakeLockHeld, 'Wake lock is held with every detector off');
      }
      if (simulation.pendingActivationCount === 0) {
        simulation.assertWithin(
          SENSOR_READ_TIMEOUT_MS,
          openSensors.length === 0,
          'Sensors are open with every detector off',
        );
      }
      if (simulation.isHealthy('notifier')) {
        assert.equal(foregroundService, null, 'Service is running with every detector off');
      }
    },
    // Timers are checked only here: a preview, a lockout or a retry may run with everything Off.
    checkEnd() {
      assert.deepEqual(app.getOutputs(), IDLE_OUTPUTS);
      assert.equal(app.process.getTimerCount(), 0, 'Timers run with every detector off');
      assert.equal(simulation.getPhone().restartPolicy, null);
      assert.equal(simulation.getPhone().scheduledNotifications.length, 0);
      assert.ok(
        app.getNotifications().every(({ kind }) => kind !== 'alarm'),
        'Alarm notification is shown with every detector off',
      );
    },
  };
}
