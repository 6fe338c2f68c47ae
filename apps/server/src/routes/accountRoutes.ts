import type { FastifyInstance } from 'fastify';
import { deleteAccount } from '../services/account/accountDeletion';
import type { ServiceContext } from '../services/serviceContext';
import { BEARER_SECURITY, NO_CONTENT_RESPONSES } from './routeSchemas';

/** `scope` must require authentication. */
export function registerAccountRoutes(scope: FastifyInstance, context: ServiceContext): void {
  scope.delete(
    '/account',
    { schema: { summary: 'Delete the account', security: BEARER_SECURITY, response: NO_CONTENT_RESPONSES } },
    async (request, reply) => {
      await deleteAccount(context, request.ownerId, (error) =>
        request.log.error({ err: error }, 'Account cleanup failed; the purge retries it'),
      );
      return reply.status(204).send();
    },
  );
}
