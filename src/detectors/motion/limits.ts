import { getMotionThresholdMps2 } from '../../models/motion';

/** The values in m/s² that the measures of a `Movement` must exceed, for each trigger. */
export interface MotionLimits {
  deviationMps2: number;
  quickChangeMps2: number;
  quickDistanceMps2: number;
  quickVerticalMps2: number;
  sustainedDistanceMps2: number;
  sustainedVerticalMps2: number;
}

/** Five medians are 3.4 standard deviations of normally distributed shaking. */
const SHAKING_FACTOR = 5;
/** A vehicle's jolts, braking and cornering are several times its vertical shaking. */
const PEAK_FACTOR = 30;

/** Fixed, because a vehicle at a standstill gives no measure of the ride that follows. */
const VEHICLE_LIMITS: MotionLimits = {
  deviationMps2: getMotionThresholdMps2(true),
  quickChangeMps2: 0.5,
  quickDistanceMps2: 6,
  quickVerticalMps2: 6,
  // Braking and cornering are sustained horizontal movement.
  sustainedDistanceMps2: Infinity,
  sustainedVerticalMps2: 1.5,
};

export function getMotionLimits(isInVehicle: boolean, backgroundMps2: number): MotionLimits {
  if (isInVehicle) {
    return VEHICLE_LIMITS;
  }
  const peakMps2 = PEAK_FACTOR * backgroundMps2;
  return {
    deviationMps2: getMotionThresholdMps2(false),
    // The first touch of a hand, a few times the sensor noise that remains in a mean.
    quickChangeMps2: 0.1,
    // About 12° of tilt, more than a shift of posture.
    quickDistanceMps2: Math.max(2, peakMps2),
    // The peak acceleration of a 10 cm lift that takes 0.8 s.
    quickVerticalMps2: Math.max(1, peakMps2),
    // About 3.5° of tilt, which the sway of someone who sits or stands still rarely exceeds.
    sustainedDistanceMps2: Math.max(0.6, peakMps2),
    // Tilt leaves the magnitude unchanged, so this limit needs no allowance for sway.
    sustainedVerticalMps2: Math.max(0.15, SHAKING_FACTOR * backgroundMps2),
  };
}
