import { setTimeout } from 'node:timers';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Calls `close` once on SIGINT or SIGTERM. Exits with status 1 if it does not finish within the timeout. */
export function closeOnSignal(close: () => Promise<void>): void {
  let isClosing = false;

  function handleSignal(): void {
    if (isClosing) return;
    isClosing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    void close();
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
