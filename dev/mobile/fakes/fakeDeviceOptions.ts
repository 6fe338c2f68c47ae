import { z } from 'zod';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;

/** The states of the fakes. The preview reads them from URL parameters, and screen tests pass them directly. */
export const fakeDeviceOptionsSchema = z.object({
  geocoder: z.enum(['found', 'empty', 'denied', 'unreachable']).default('found'),
  photos: z.enum([...PERMISSION_STATUSES, 'limited']).default('undetermined'),
  calendar: z.enum([...PERMISSION_STATUSES, 'readOnly']).default('undetermined'),
});

export type FakeDeviceOptions = z.infer<typeof fakeDeviceOptionsSchema>;
