import * as v from 'valibot';

export const intruderPhotoSchema = v.object({
  id: v.string(),
  eventId: v.string(),
  /** Relative to the photo directory, whose absolute path changes when iOS updates the app. */
  filePath: v.string(),
  takenAt: v.number(),
  /** At the time of the capture. The event also counts the later ones. */
  failedAttempts: v.number(),
});
export type IntruderPhoto = v.InferOutput<typeof intruderPhotoSchema>;
