import { accessTokenSchema, refreshTokenSchema } from '@concert-history/protocol/account';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { refreshSession, revokeSession } from '../services/account/sessions';
import type { ServiceContext } from '../services/serviceContext';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES } from './routeSchemas';

export function registerSessionRoutes(scope: FastifyInstance, context: ServiceContext): void {
  const routes = scope.withTypeProvider<ZodTypeProvider>();

  routes.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Get a new access token',
        body: refreshTokenSchema,
        response: { 200: accessTokenSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => refreshSession(context, request.body.refreshToken),
  );
  routes.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke a session', body: refreshTokenSchema, response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      await revokeSession(context, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
