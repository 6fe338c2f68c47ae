import type { FastifyInstance } from 'fastify';
import { HOUR_MS } from './services/durations';
import { purgeExpiredData } from './services/purge';
import type { ServiceContext } from './services/serviceContext';

/** Purges when `app` starts listening and then hourly. Closing `app` waits for a running purge. */
export function schedulePurge(app: FastifyInstance, context: ServiceContext): void {
  let lastPurge = Promise.resolve();
  let timer: ReturnType<typeof setInterval> | undefined;

  function reportError(error: unknown): void {
    app.log.error({ err: error }, 'Purge failed');
  }

  function startPurge(): void {
    lastPurge = lastPurge.then(() => purgeExpiredData(context, reportError)).catch(reportError);
  }

  app.addHook('onListen', (done) => {
    startPurge();
    timer = setInterval(startPurge, HOUR_MS);
    done();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await lastPurge;
  });
}
