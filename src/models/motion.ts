import * as v from 'valibot';

/** The deviation from the baseline above which the phone counts as lifted. */
export const MOTION_THRESHOLD_MPS2 = 1.5;
/** Above the hardest service braking of a train or bus. Equal to a tilt of about 24°. */
const VEHICLE_THRESHOLD_MPS2 = 4;

/** The deviation limit in force, for the rule and for the charts. */
export function getMotionThresholdMps2(isInVehicle: boolean): number {
  return isInVehicle ? VEHICLE_THRESHOLD_MPS2 : MOTION_THRESHOLD_MPS2;
}

export const vectorSchema = v.object({ x: v.number(), y: v.number(), z: v.number() });
export type Vector = v.InferOutput<typeof vectorSchema>;

export const MOTION_CAUSES = ['lifted', 'kept_moving'] as const;
export type MotionCause = (typeof MOTION_CAUSES)[number];
