import type { FastifyInstance } from 'fastify';
import { verifyAccessToken } from '../services/account/sessions';
import type { ServiceContext } from '../services/serviceContext';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in a scope that `requireAuthentication` guards. */
    ownerId: string;
  }
}

/** Rejects every request to `scope` that lacks a valid access token, before its body is read. */
export function requireAuthentication(scope: FastifyInstance, context: ServiceContext): void {
  scope.decorateRequest('ownerId', '');
  scope.addHook('preParsing', async (request) => {
    const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.ownerId = await verifyAccessToken(context, accessToken);
  });
}
