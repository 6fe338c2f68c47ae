import { errorResponseSchema } from '@concert-history/protocol/errors';
import { z } from 'zod';

export const ERROR_RESPONSES = { default: errorResponseSchema };
export const NO_CONTENT_RESPONSES = { 204: z.undefined(), ...ERROR_RESPONSES };
export const BEARER_SECURITY = [{ bearerToken: [] }];
