import {
  appleCredentialsSchema,
  appleNonceSchema,
  codeConfirmationSchema,
  codeRequestSchema,
  credentialsSchema,
  sessionSchema,
} from '@concert-history/protocol/account';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { createAppleNonce, signInWithApple } from '../services/account/appleSignIn';
import { confirmEmailCode, sendEmailCode } from '../services/account/emailCodes';
import { signInWithPassword } from '../services/account/passwordSignIn';
import type { ServiceContext } from '../services/serviceContext';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES } from './routeSchemas';

const SESSION_RESPONSES = { 200: sessionSchema, ...ERROR_RESPONSES };

export function registerSignInRoutes(scope: FastifyInstance, context: ServiceContext): void {
  const routes = scope.withTypeProvider<ZodTypeProvider>();

  routes.post(
    '/auth/code',
    {
      schema: {
        summary: 'Email a registration or password reset code',
        body: codeRequestSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async (request, reply) => {
      await sendEmailCode(context, request.body);
      return reply.status(204).send();
    },
  );
  routes.post(
    '/auth/confirm',
    {
      schema: {
        summary: 'Set the password with an emailed code',
        body: codeConfirmationSchema,
        response: SESSION_RESPONSES,
      },
    },
    (request) => confirmEmailCode(context, request.body),
  );
  routes.post(
    '/auth/sign-in',
    { schema: { summary: 'Sign in with a password', body: credentialsSchema, response: SESSION_RESPONSES } },
    (request) => signInWithPassword(context, request.body),
  );
  routes.post(
    '/auth/apple/nonce',
    {
      schema: {
        summary: 'Start Sign in with Apple',
        response: { 200: appleNonceSchema, ...ERROR_RESPONSES },
      },
    },
    () => createAppleNonce(context),
  );
  routes.post(
    '/auth/apple',
    { schema: { summary: 'Sign in with Apple', body: appleCredentialsSchema, response: SESSION_RESPONSES } },
    (request) => signInWithApple(context, request.body),
  );
}
