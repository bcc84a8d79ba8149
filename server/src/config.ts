import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import proxyAddr from 'proxy-addr';
import { z } from 'zod';

import { clamp } from './math/statistics';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));
const DEFAULT_MODEL_DIRECTORY = fileURLToPath(new URL('../../models', import.meta.url));

/** Every worker loads its own copy of the models, so the default does not grow with the cores. */
const DEFAULT_WORKER_COUNT = Math.min(2, availableParallelism());
/** The models are small, so each further thread gains less and costs more CPU time. */
const MAX_DEFAULT_THREAD_COUNT = 4;

// Variables that are already set take precedence over the file.
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  modelDirectory: string;
  rateLimitPerMinute: number;
  offerMaxAgeDays: number;
  workerCount: number;
  /** The threads that each worker uses for model inference. */
  workerThreadCount: number;
  /** Whether workers load their models at start-up, or on first use. */
  warmUpWorkers: boolean;
  tls: { certificatePath: string; keyPath: string } | null;
  /** The addresses and CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  logLevel: string;
}

function isValidProxyList(ranges: string[]): boolean {
  try {
    proxyAddr.compile(ranges);
    return true;
  } catch {
    return false;
  }
}

const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error:
    'must be set to the address of a PostgreSQL database, such as ' +
    'postgres://user:password@127.0.0.1:5432/siskin, in the environment or in .env',
});

const modelDirectorySchema = z
  .string()
  .default(DEFAULT_MODEL_DIRECTORY)
  .transform((path) => resolve(path));

const positiveIntegerSchema = z.coerce.number('must be a positive integer').int().positive();
const filePathSchema = z.string().refine(existsSync, 'must be the path of an existing file');

const serverEnvironmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65_535)
      .default(8787),
    MODEL_DIRECTORY: modelDirectorySchema,
    RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(1200),
    OFFER_MAX_AGE_DAYS: positiveIntegerSchema.default(14),
    WORKER_COUNT: positiveIntegerSchema.default(DEFAULT_WORKER_COUNT),
    WORKER_THREAD_COUNT: positiveIntegerSchema.optional(),
    WARM_UP_WORKERS: z.stringbool('must be true or false').default(true),
    TLS_CERTIFICATE_FILE: filePathSchema.optional(),
    TLS_KEY_FILE: filePathSchema.optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((range) => range.trim()))
      .refine(isValidProxyList, 'must be a comma-separated list of IP addresses or CIDR ranges')
      .default([]),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
      .default('info'),
  })
  .refine((variables) => !variables.TLS_CERTIFICATE_FILE === !variables.TLS_KEY_FILE, {
    path: ['TLS_CERTIFICATE_FILE'],
    error: 'and TLS_KEY_FILE must be set together',
  });

/** Treats an empty variable as unset. Throws a one-line error that names each invalid variable. */
function parseEnvironment<Variables>(schema: z.ZodType<Variables>, env: Environment): Variables {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error(problems.join(' '));
}

export function readDatabaseUrl(env: Environment): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), env).DATABASE_URL;
}

export function readModelDirectory(env: Environment): string {
  return parseEnvironment(z.object({ MODEL_DIRECTORY: modelDirectorySchema }), env).MODEL_DIRECTORY;
}

export function readServerConfig(env: Environment): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, env);
  const { TLS_CERTIFICATE_FILE: certificatePath, TLS_KEY_FILE: keyPath } = variables;
  const coresPerWorker = Math.floor(availableParallelism() / variables.WORKER_COUNT);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    modelDirectory: variables.MODEL_DIRECTORY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    offerMaxAgeDays: variables.OFFER_MAX_AGE_DAYS,
    workerCount: variables.WORKER_COUNT,
    workerThreadCount:
      variables.WORKER_THREAD_COUNT ?? clamp(coresPerWorker, 1, MAX_DEFAULT_THREAD_COUNT),
    warmUpWorkers: variables.WARM_UP_WORKERS,
    tls: certificatePath && keyPath ? { certificatePath, keyPath } : null,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
  };
}
