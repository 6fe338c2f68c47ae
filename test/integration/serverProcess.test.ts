import { sql } from 'kysely';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { insertTestEvent } from '../../apps/mobile/test/support/testContext';
import { dumpDatabase, setUpTestServer } from '../../apps/server/test/support/testServer';
import { startServerProcess } from '../../dev/server/serverProcess';
import { createDevice, listEvents, openAccount, signInDevice, syncDevices } from './support/testDevice';
import { addManualPhoto, listFilePaths } from './support/testPhotos';

// The server process uses the real time, so this instance must too.
const server = setUpTestServer({ clock: { getNow: () => new Date() } });

describe('with the phone on a server process and the tablet on another instance', () => {
  let serverProcess;
  let phone;
  let tablet;
  let event;

  beforeEach(async () => {
    serverProcess = await startServerProcess(server);
    phone = await signInDevice(server, { device: createDevice(serverProcess) });
    tablet = await signInDevice(server, { account: phone.account });
    event = await insertTestEvent(phone);
  });

  afterEach(() => serverProcess.stop('SIGKILL'));

  async function waitForBlockedBackend() {
    const query = sql`SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%INSERT INTO "events"%'`;
    const [backend] = (await query.execute(server.dependencies.database)).rows;
    return backend ?? sleep(10).then(waitForBlockedBackend);
  }

  /** Calls `interrupt` while the push has written its artist and venue, but not its event. */
  async function syncWithInterruptedPush(interrupt) {
    let outcome;
    await server.dependencies.database.transaction().execute(async (transaction) => {
      await sql`LOCK TABLE events IN SHARE MODE`.execute(transaction);
      outcome = phone.scheduler.syncNow();
      await interrupt(await waitForBlockedBackend());
    });
    return outcome;
  }

  test('rows and photos sync across the instances', async () => {
    const photo = await addManualPhoto(phone, event.id);
    await insertTestEvent(tablet, { date: '2020' });

    await syncDevices(phone, tablet, phone);

    expect(await listEvents(tablet)).toHaveLength(2);
    expect(await listEvents(phone)).toEqual(await listEvents(tablet));
    expect(listFilePaths(tablet)).toEqual([photo.filePath]);
  });

  test('killing the process during a push stores no part of it and loses nothing', async () => {
    expect(await syncWithInterruptedPush(() => serverProcess.stop('SIGKILL'))).toBe('unreachable');
    expect(await dumpDatabase(server)).not.toContain(event.venueId);

    const { accountApi, syncApi } = createDevice(server);
    await syncDevices(await openAccount({ ...phone, accountApi, syncApi }, phone.account), tablet);

    expect(await listEvents(tablet)).toEqual([{ ...event, syncState: 'synced' }]);
  });

  test('SIGTERM lets a push finish before the process exits', async () => {
    let exitCode;

    const outcome = await syncWithInterruptedPush(async () => {
      exitCode = serverProcess.stop('SIGTERM');
      while ((await fetch(`${serverProcess.url}/health`).catch(() => null))?.ok) await sleep(10);
    });

    expect(outcome).toBe('synced');
    expect(await exitCode).toBe(0);
  });

  test('the process survives the loss of a database connection', async () => {
    const outcome = await syncWithInterruptedPush(({ pid }) =>
      sql`SELECT pg_terminate_backend(${pid})`.execute(server.dependencies.database),
    );

    expect(outcome).toBe('failed');
    expect(await phone.scheduler.syncNow()).toBe('synced');
  });
});

test('the dev entry point says what to start or set when it cannot use PostgreSQL', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../../dev/server/main.ts')],
    {
      // The address of a server that does not speak PostgreSQL's protocol.
      env: { DATABASE_URL: `postgres://user@${new URL(server.url).host}/concert_history` },
      encoding: 'utf8',
    },
  );

  expect(status).toBe(1);
  expect(stderr).toMatch(/Start PostgreSQL.*set DATABASE_URL/s);
  expect(stderr).not.toContain('    at ');
});
