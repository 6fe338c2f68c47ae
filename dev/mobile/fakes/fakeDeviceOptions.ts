import { z } from 'zod';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;

/** The states of the fakes. The preview reads them from URL parameters, and screen tests pass them directly. */
export const fakeDeviceOptionsSchema = z.object({
  geocoder: z.enum(['found', 'empty', 'denied', 'unreachable']).default('found'),
  photos: z.enum([...PERMISSION_STATUSES, 'limited']).default('undetermined'),
  calendar: z.enum([...PERMISSION_STATUSES, 'readOnly']).default('undetermined'),
  store: z
    .enum(['available', 'owned', 'deferred', 'failed', 'unreachable', 'unresponsive'])
    .default('available'),
  network: z.enum(['online', 'offline']).default('online'),
  maps: z.enum(['available', 'missing']).default('available'),
  camera: z.enum(PERMISSION_STATUSES).default('undetermined'),
  location: z.enum(PERMISSION_STATUSES).default('undetermined'),
  gps: z.enum(['on', 'off', 'searching', 'failing']).default('on'),
  lat: z.coerce.number().default(53.548),
  lng: z.coerce.number().default(9.985),
  compass: z.enum(['ready', 'uncalibrated', 'unavailable']).default('ready'),
  heading: z.coerce.number().default(284),
});

export type FakeDeviceOptions = z.infer<typeof fakeDeviceOptionsSchema>;
