import type { CancelTimer } from '../device/clock';
import type { Cause } from '../models/alarmEvent';
import type { Baseline, Blocker } from '../models/detector';
import type { ArmingPhase, DetectorDefinition, Watch, WatchContext } from './detectorDefinition';
import { readSensor, type Readings, type SensorId } from './sharedSensors';

interface StateRule<Id extends SensorId> extends Pick<DetectorDefinition, 'capability'> {
  sensorId: Id;
  /** How long a change must last before it fires. */
  confirmMs: number;
  checkPrecondition?(reading: Readings[Id], phase: ArmingPhase): Blocker | null;
  createBaseline?(reading: Readings[Id]): Baseline;
  shouldFire(reading: Readings[Id], baseline: Baseline): boolean;
  getCause?(reading: Readings[Id]): Cause | null;
}

/** Defines a detector that fires when a sensor's state changes and stays changed. */
export function defineStateDetector<Id extends SensorId>(rule: StateRule<Id>): DetectorDefinition {
  return {
    sensorId: rule.sensorId,
    capability: rule.capability,
    async findBlocker({ sensors, clock }, phase) {
      const reading = await readSensor<Readings[Id]>(sensors[rule.sensorId], clock);
      if (reading === null) {
        return 'sensor_unresponsive';
      }
      return rule.checkPrecondition?.(reading, phase) ?? null;
    },
    startWatch: context => startStateWatch(rule, context),
  };
}

function startStateWatch<Id extends SensorId>(rule: StateRule<Id>, context: WatchContext): Watch {
  const sensor = context.sensors[rule.sensorId];
  let cancelTimer: CancelTimer | null = null;
  let cause: Cause | null = null;

  function cancelConfirmation(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  /** Null until the precondition holds: after a timeout, the cable must go back in first. */
  function captureBaseline(reading: Readings[Id]): Baseline | null {
    if (rule.checkPrecondition?.(reading, 'countdownEnd')) {
      return null;
    }
    const baseline = rule.createBaseline?.(reading) ?? {};
    context.saveBaseline(baseline);
    return baseline;
  }

  function evaluateReading(): void {
    const reading = sensor.getLatestReading();
    const detector = context.getDetector();
    if (reading === null || detector.state !== 'armed') {
      return;
    }
    const baseline = detector.baseline ?? captureBaseline(reading);
    if (baseline === null || !rule.shouldFire(reading, baseline)) {
      cancelConfirmation();
      return;
    }
    cause = rule.getCause?.(reading) ?? null;
    cancelTimer ??= context.clock.startTimer(rule.confirmMs, () => {
      cancelTimer = null;
      context.triggerAlarm({ cause });
    });
  }

  const unsubscribe = sensor.subscribe(evaluateReading);
  return {
    handleArmed: evaluateReading,
    stop() {
      cancelConfirmation();
      unsubscribe();
    },
  };
}
