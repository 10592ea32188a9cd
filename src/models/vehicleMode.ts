import * as v from 'valibot';

/** Motion's "On a train or bus" switch. */
export const vehicleModeSchema = v.object({
  isOn: v.fallback(v.boolean(), false),
  /** Epoch ms. Set while the switch is on and Motion is Off. */
  expiresAt: v.fallback(v.nullable(v.number()), null),
});
export type VehicleMode = v.InferOutput<typeof vehicleModeSchema>;
