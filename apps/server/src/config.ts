import { accessSync, constants, statSync } from 'node:fs';
import { z } from 'zod';
import type { AppleSettings } from './adapters/httpAppleIdentity';

export const MEGABYTE = 1024 ** 2;
export const DEFAULT_PHOTO_QUOTA_MEGABYTES = 2048;
export const DEFAULT_ROW_QUOTA = 500_000;
export const DEFAULT_PORT = 8211;

export class ConfigError extends Error {}

function isWritableDirectory(directory: string): boolean {
  try {
    accessSync(directory, constants.W_OK);
    return statSync(directory).isDirectory();
  } catch {
    return false;
  }
}

const variablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SERVER_SECRET: z.string().min(32, 'expected at least 32 characters'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'expected an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  FILE_DIRECTORY: z.string().refine(isWritableDirectory, 'expected an existing, writable directory'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  TRUSTED_PROXIES: z.string().default('loopback'),
  PHOTO_QUOTA_MEGABYTES: z.coerce.number().nonnegative().default(DEFAULT_PHOTO_QUOTA_MEGABYTES),
  ROW_QUOTA: z.coerce.number().int().positive().default(DEFAULT_ROW_QUOTA),
  AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
});

const appleSettingsSchema = z
  .object({
    APPLE_CLIENT_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY', 'expected the content of a .p8 file'),
  })
  .transform((variables): AppleSettings => ({
    clientId: variables.APPLE_CLIENT_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY,
  }));

export type Config = z.infer<typeof variablesSchema> & { appleSettings: AppleSettings | null };

function parseVariables<Output>(schema: z.ZodType<Output>, variables: object): Output {
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join()}: ${issue.message}`);
  throw new ConfigError(
    ['Invalid environment variables (see apps/server/.env.example):', ...lines].join('\n'),
  );
}

/** Throws a `ConfigError` that names each missing or invalid variable. An empty variable counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const hasAppleVariable = Object.keys(appleSettingsSchema.in.shape).some((name) => name in variables);
  return {
    ...parseVariables(variablesSchema, variables),
    appleSettings: hasAppleVariable ? parseVariables(appleSettingsSchema, variables) : null,
  };
}
