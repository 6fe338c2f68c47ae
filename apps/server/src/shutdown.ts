import type { FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Calls `close` once on SIGINT or SIGTERM. Exits with status 1 if it does not finish within the timeout. */
export function closeOnSignal(close: () => Promise<void>): void {
  let isClosing = false;

  function handleSignal(): void {
    if (isClosing) return;
    isClosing = true;
    void sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }).then(() => process.exit(1));
    void close();
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}

/** Without it, the keep-alive connection of a request that is in flight at `app.close()` delays the exit. */
export function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) void reply.header('Connection', 'close');
    done();
  });
}
