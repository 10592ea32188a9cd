import * as v from 'valibot';

/** The deviation from the baseline above which the phone counts as lifted. */
export const MOTION_THRESHOLD_MPS2 = 1.5;

export const vectorSchema = v.object({ x: v.number(), y: v.number(), z: v.number() });
export type Vector = v.InferOutput<typeof vectorSchema>;

export const MOTION_CAUSES = ['lifted', 'kept_moving'] as const;
export type MotionCause = (typeof MOTION_CAUSES)[number];
