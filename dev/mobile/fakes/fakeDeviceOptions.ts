import { z } from 'zod';

/** The states of the fakes. The preview reads them from URL parameters, and screen tests pass them directly. */
export const fakeDeviceOptionsSchema = z.object({
  geocoder: z.enum(['found', 'empty', 'denied', 'unreachable']).default('found'),
});

export type FakeDeviceOptions = z.infer<typeof fakeDeviceOptionsSchema>;
