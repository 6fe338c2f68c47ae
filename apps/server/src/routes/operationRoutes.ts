import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { checkHealth } from '../services/checkHealth';
import type { ServiceContext } from '../services/serviceContext';
import { ERROR_RESPONSES } from './routeSchemas';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerOperationRoutes(scope: FastifyInstance, context: ServiceContext): void {
  scope.get(
    '/health',
    {
      schema: {
        summary: 'Check the database connection',
        response: { 200: healthSchema, ...ERROR_RESPONSES },
      },
    },
    () => checkHealth(context),
  );
  scope.get('/openapi.json', { schema: { summary: 'Get this description' } }, () => scope.swagger());
}
