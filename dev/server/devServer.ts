import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createDirectoryFileStore } from '../../apps/server/src/adapters/directoryFileStore';
import { createHttpAppleIdentity } from '../../apps/server/src/adapters/httpAppleIdentity';
import { buildApp, type AppDependencies } from '../../apps/server/src/app';
import { DEFAULT_PHOTO_QUOTA_MEGABYTES, DEFAULT_ROW_QUOTA, MEGABYTE } from '../../apps/server/src/config';
import { openDatabase } from '../../apps/server/src/database/openDatabase';
import type { MailMessage } from '../../apps/server/src/ports/mailer';
import { APPLE_AUTHORIZATION_PATH } from './fakeAppleAuthentication';
import { startFakeAppleServer, type FakeAppleServer } from './fakeAppleServer';
import { createFakeMailer, type FakeMailer } from './fakeMailer';

export const DEV_SECRET = 'development-secret-for-loopback-use-only';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServerOptions {
  databaseUrl: string;
  fileDirectory: string;
  /** The default, 0, selects a free port. */
  port?: number;
  onMessage?: (message: MailMessage) => void;
  overrides?: Partial<AppDependencies>;
}

export interface DevServer {
  url: string;
  app: FastifyInstance;
  dependencies: AppDependencies;
  mailer: FakeMailer;
  appleServer: FakeAppleServer;
  close: () => Promise<void>;
}

/** Runs the production app on loopback, with fakes for SMTP and Apple, and CORS for the browser preview. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const database = await openDatabase(options.databaseUrl);
  const appleServer = await startFakeAppleServer();
  const mailer = createFakeMailer(options.onMessage);
  const dependencies: AppDependencies = {
    database,
    clock: { getNow: () => new Date() },
    mailer,
    fileStore: createDirectoryFileStore(options.fileDirectory),
    appleIdentity: await createHttpAppleIdentity(appleServer.settings, appleServer.url),
    secret: DEV_SECRET,
    rowQuota: DEFAULT_ROW_QUOTA,
    photoQuotaBytes: DEFAULT_PHOTO_QUOTA_MEGABYTES * MEGABYTE,
    log: { level: 'error', stream: process.stderr },
    trustedProxies: 'loopback',
    // Every simulated device has the same address.
    authRequestsPerMinute: 100_000,
    ...options.overrides,
  };

  const app = await buildApp(dependencies);
  await app.register(fastifyCors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  app.post<{ Body: { sub: string; nonce: string } }>(
    APPLE_AUTHORIZATION_PATH,
    { schema: { hide: true } },
    async ({ body }) => ({
      status: 'authorized',
      ...(await appleServer.createAuthorization(body)),
    }),
  );
  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });

  async function close(): Promise<void> {
    await app.close();
    await appleServer.close();
    await database.destroy();
  }

  return { url, app, dependencies, mailer, appleServer, close };
}
