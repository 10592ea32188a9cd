import type { CancelTimer } from '../device/clock';
import type { Cause } from '../models/alarmEvent';
import type { Baseline, PreconditionFailure } from '../models/detector';
import type {
  ArmingPhase,
  DetectorDefinition,
  DetectorMonitor,
  MonitorContext,
} from './detectorDefinition';
import { readSensor, type Readings, type SensorId } from './sharedSensors';

interface StateRule<Id extends SensorId> extends Pick<DetectorDefinition, 'capability'> {
  sensorId: Id;
  /** How long a change must last before it fires. */
  confirmMs: number;
  checkPrecondition?(reading: Readings[Id], phase: ArmingPhase): PreconditionFailure | null;
  createBaseline?(reading: Readings[Id]): Baseline;
  shouldFire(reading: Readings[Id], baseline: Baseline): boolean;
  getCause?(reading: Readings[Id]): Cause | null;
}

/** Defines a detector that fires when a sensor's state changes and stays changed. */
export function defineStateDetector<Id extends SensorId>(rule: StateRule<Id>): DetectorDefinition {
  return {
    sensorId: rule.sensorId,
    capability: rule.capability,
    async checkPreconditions({ sensors, clock }, phase) {
      const reading = await readSensor<Readings[Id]>(sensors[rule.sensorId], clock);
      if (reading === null) {
        return 'sensor_unresponsive';
      }
      return rule.checkPrecondition?.(reading, phase) ?? null;
    },
    startMonitor: context => startStateMonitor(rule, context),
  };
}

function startStateMonitor<Id extends SensorId>(
  rule: StateRule<Id>,
  context: MonitorContext,
): DetectorMonitor {
  const sensor = context.sensors[rule.sensorId];
  let cancelTimer: CancelTimer | null = null;

  function cancelConfirmation(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function meetsPrecondition(reading: Readings[Id]): boolean {
    return !rule.checkPrecondition?.(reading, 'countdownEnd');
  }

  /** Null until the precondition holds: after a timeout, the cable must go back in first. */
  function captureBaseline(): Baseline | null {
    const reading = sensor.getLatestReading();
    if (reading === null || !meetsPrecondition(reading)) {
      return null;
    }
    const baseline = rule.createBaseline?.(reading) ?? {};
    context.saveBaseline(baseline);
    return baseline;
  }

  /** Without a `baseline`, the change to confirm is the return of the precondition. */
  function evaluateReading(baseline: Baseline | null): void {
    const reading = sensor.getLatestReading();
    if (reading === null || context.getDetector().state !== 'armed') {
      return;
    }
    const hasChanged = baseline ? rule.shouldFire(reading, baseline) : meetsPrecondition(reading);
    if (hasChanged) {
      cancelTimer ??= context.clock.startTimer(rule.confirmMs, handleConfirmedChange);
    } else {
      cancelConfirmation();
    }
  }

  function handleConfirmedChange(): void {
    cancelTimer = null;
    const reading = sensor.getLatestReading();
    const { baseline } = context.getDetector();
    if (baseline === null) {
      evaluateReading(captureBaseline());
    } else if (reading !== null && rule.shouldFire(reading, baseline)) {
      context.triggerAlarm({ cause: rule.getCause?.(reading) ?? null });
    }
  }

  const unsubscribe = sensor.subscribe(() => evaluateReading(context.getDetector().baseline));
  return {
    handleArmed: () => evaluateReading(context.getDetector().baseline ?? captureBaseline()),
    stop() {
      cancelConfirmation();
      unsubscribe();
    },
  };
}
