import { MAX_PUSH_BYTES } from '@concert-history/protocol/limits';
import {
  pullRequestSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@concert-history/protocol/sync';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServiceContext } from '../services/serviceContext';
import { pullChanges } from '../services/sync/pullChanges';
import { pushChanges } from '../services/sync/pushChanges';
import { compileFailFastValidator } from './failFastValidator';
import { BEARER_SECURITY, ERROR_RESPONSES } from './routeSchemas';

/** `scope` must require authentication. */
export function registerSyncRoutes(scope: FastifyInstance, context: ServiceContext): void {
  const routes = scope.withTypeProvider<ZodTypeProvider>();

  routes.post(
    '/sync/pull',
    {
      // The query selects exactly the wire fields, and the device validates the page.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary: 'Read the page of rows after a cursor',
        security: BEARER_SECURITY,
        body: pullRequestSchema,
        response: { 200: pullResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => pullChanges(context, request.ownerId, request.body),
  );
  routes.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      validatorCompiler: () => compileFailFastValidator(pushRequestSchema),
      schema: {
        summary: 'Store a batch of rows',
        security: BEARER_SECURITY,
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => pushChanges(context, request.ownerId, request.body),
  );
}
