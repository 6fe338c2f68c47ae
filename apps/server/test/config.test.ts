import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:password@127.0.0.1/concert_history',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'no-reply@example.com',
  FILE_DIRECTORY: tmpdir(),
};

test('the required variables alone give a loopback server without Sign in with Apple', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8211,
    appleSettings: null,
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('an empty %s is reported as not set', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: not set`);
});

test.each([
  ['SERVER_SECRET', 'too short'],
  ['FILE_DIRECTORY', path.join(__dirname, 'missing')],
  ['SMTP_URL', 'smtp.example.com'],
  ['PORT', 'http'],
])('an invalid %s is named', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test('incomplete Apple settings name what is missing', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, APPLE_CLIENT_ID: 'com.example' })).toThrow(
    'APPLE_TEAM_ID: not set',
  );
});

test('the production entry point exits, naming the missing variable', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../src/main.ts')],
    {
      env: { ...REQUIRED_VARIABLES, DATABASE_URL: '' },
      encoding: 'utf8',
    },
  );

  expect(status).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL: not set\n$/);
});
