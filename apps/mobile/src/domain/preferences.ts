import { z } from 'zod';

export const MIN_PHOTO_RADIUS_KM = 1;
export const MAX_PHOTO_RADIUS_KM = 200;

/** Settings of this device. They apply to every account and do not sync. */
export const preferencesSchema = z.object({
  hasSeenWelcome: z.boolean().default(false),
  autoPhotos: z.boolean().default(true),
  photoRadiusKm: z.number().min(MIN_PHOTO_RADIUS_KM).max(MAX_PHOTO_RADIUS_KM).default(50),
});

export type Preferences = z.infer<typeof preferencesSchema>;
