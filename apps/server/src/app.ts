import fastifyCompress from '@fastify/compress';
import fastifyHelmet from '@fastify/helmet';
import fastifySwagger from '@fastify/swagger';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { constants as zlibConstants } from 'node:zlib';
import { getLoggerOptions, type LogSettings } from './logging';
import { schedulePurge } from './purgeSchedule';
import { registerAccountRoutes } from './routes/accountRoutes';
import { requireAuthentication } from './routes/authentication';
import { registerClientRateLimit } from './routes/clientRateLimit';
import { handleError, handleUnknownRoute } from './routes/errorHandler';
import { registerOperationRoutes } from './routes/operationRoutes';
import { registerPhotoRoutes } from './routes/photoRoutes';
import { registerSessionRoutes } from './routes/sessionRoutes';
import { registerSignInRoutes } from './routes/signInRoutes';
import { registerSyncRoutes } from './routes/syncRoutes';
import type { ServiceContext } from './services/serviceContext';
import { disableKeepAliveOnClose } from './shutdown';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const GZIP_CHUNK_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppDependencies extends ServiceContext {
  log: LogSettings;
  /** Addresses, CIDR ranges or `loopback`, separated by commas, whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string;
  /** Per client IP address, across the sign-in routes. */
  authRequestsPerMinute: number;
}

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { log, trustedProxies, authRequestsPerMinute, ...context } = dependencies;
  const app = fastify({
    logger: getLoggerOptions(log),
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header('Cache-Control', 'no-store');
    done();
  });

  await app.register(fastifyHelmet);
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED, chunkSize: GZIP_CHUNK_BYTES },
    globalDecompression: false,
  });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Concert History API', version: '1.0.0' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: jsonSchemaTransform,
  });

  registerOperationRoutes(app, context);
  registerSessionRoutes(app, context);
  await app.register(async (scope) => {
    await registerClientRateLimit(scope, context, authRequestsPerMinute);
    registerSignInRoutes(scope, context);
  });
  await app.register(async (scope) => {
    requireAuthentication(scope, context);
    registerAccountRoutes(scope, context);
    registerSyncRoutes(scope, context);
    await registerPhotoRoutes(scope, context);
  });
  schedulePurge(app, context);
  disableKeepAliveOnClose(app);
  return app;
}
