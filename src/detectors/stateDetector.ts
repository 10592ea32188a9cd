import type { CancelTimer } from '../device/clock';
import type { Baseline, PreconditionFailure } from '../models/detector';
import type {
  ArmingPhase,
  DetectorDefinition,
  DetectorMonitor,
  MonitorContext,
} from './detectorDefinition';
import type { Readings, SensorId } from './sensors/sensorProfiles';
import { readSensor } from './sensors/sharedSensors';

interface StateRule<Id extends SensorId> extends Pick<DetectorDefinition, 'capability'> {
  sensorId: Id;
  /** How long a change must last before it fires. */
  confirmMs: number;
  checkPrecondition?(reading: Readings[Id], phase: ArmingPhase): PreconditionFailure | null;
  createBaseline?(reading: Readings[Id]): Baseline;
  /** True if `reading`, which does not fire, gives a more complete baseline. */
  shouldReplaceBaseline?(reading: Readings[Id], baseline: Baseline): boolean;
  shouldFire(reading: Readings[Id], baseline: Baseline): boolean;
  /** By default, firing triggers the alarm with no details. */
  handleFire?(reading: Readings[Id], context: MonitorContext): void;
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
  /** True once a change has lasted `confirmMs`. The next reading then decides. */
  let isConfirmationDue = false;

  function startConfirmation(): void {
    cancelTimer ??= context.clock.startTimer(rule.confirmMs, () => {
      isConfirmationDue = true;
      sensor.requestReading();
    });
  }

  function resetConfirmation(): void {
    cancelTimer?.();
    cancelTimer = null;
    isConfirmationDue = false;
  }

  function meetsPrecondition(reading: Readings[Id]): boolean {
    return !rule.checkPrecondition?.(reading, 'countdownEnd');
  }

  function saveBaseline(reading: Readings[Id]): void {
    context.saveBaseline(rule.createBaseline?.(reading) ?? {});
  }

  function handleConfirmedChange(reading: Readings[Id], baseline: Baseline | null): void {
    if (baseline === null) {
      saveBaseline(reading);
    } else if (rule.handleFire) {
      rule.handleFire(reading, context);
    } else {
      context.triggerAlarm({});
    }
  }

  /** Without a baseline, the change to confirm is the return of the precondition. */
  function handleReading(reading: Readings[Id]): void {
    const { state, baseline } = context.getDetector();
    const hasChanged = baseline ? rule.shouldFire(reading, baseline) : meetsPrecondition(reading);
    if (state !== 'armed') {
      resetConfirmation();
    } else if (!hasChanged) {
      resetConfirmation();
      if (baseline && rule.shouldReplaceBaseline?.(reading, baseline)) {
        saveBaseline(reading);
      }
    } else if (isConfirmationDue) {
      resetConfirmation();
      handleConfirmedChange(reading, baseline);
    } else {
      startConfirmation();
    }
  }

  const unsubscribe = sensor.subscribe(handleReading);
  return {
    handleArmed() {
      const reading = sensor.getLatestReading();
      if (reading === null) {
        return;
      }
      if (context.getDetector().baseline) {
        handleReading(reading);
      } else if (meetsPrecondition(reading)) {
        saveBaseline(reading);
      }
    },
    stop() {
      resetConfirmation();
      unsubscribe();
    },
  };
}
