import {
  createKnockSignal,
  createLiftSignal,
  createRestSignal,
  createRideSignal,
  createSlowCarrySignal,
} from '../../test/signals/motionSignals';

/** What the accelerometer reads in each pose. The stylesheet moves the frame to match. */
export const POSE_SIGNALS = {
  resting: createRestSignal,
  knocked: createKnockSignal,
  riding: createRideSignal,
  lifted: createLiftSignal,
  carried: createSlowCarrySignal,
};

export type Pose = keyof typeof POSE_SIGNALS;
