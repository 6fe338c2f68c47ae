import { createDirectoryFileStore } from './adapters/directoryFileStore';
import { APPLE_ISSUER, createHttpAppleIdentity } from './adapters/httpAppleIdentity';
import { createSmtpMailer } from './adapters/smtpMailer';
import { buildApp } from './app';
import { ConfigError, MEGABYTE, parseConfig } from './config';
import { openDatabase } from './database/openDatabase';
import { closeOnSignal } from './shutdown';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const database = await openDatabase(config.DATABASE_URL);
  const app = await buildApp({
    database,
    clock: { getNow: () => new Date() },
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStore: createDirectoryFileStore(config.FILE_DIRECTORY),
    appleIdentity:
      config.appleSettings && (await createHttpAppleIdentity(config.appleSettings, APPLE_ISSUER)),
    secret: config.SERVER_SECRET,
    rowQuota: config.ROW_QUOTA,
    photoQuotaBytes: config.PHOTO_QUOTA_MEGABYTES * MEGABYTE,
    log: { level: 'info', stream: process.stdout },
    trustedProxies: config.TRUSTED_PROXIES,
    authRequestsPerMinute: config.AUTH_REQUESTS_PER_MINUTE,
  });

  closeOnSignal(async () => {
    await app.close();
    await database.destroy();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
