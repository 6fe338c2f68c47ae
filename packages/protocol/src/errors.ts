import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'invalidCode',
    'invalidCredentials',
    'unauthorized',
    'accountDeleted',
    'quotaExceeded',
    'notFound',
    'appleNotConfigured',
    'payloadTooLarge',
    'invalidImage',
    'rateLimited',
    'internalError',
  ]),
  message: z.string(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['code'];
