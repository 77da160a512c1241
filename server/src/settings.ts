import { pickBy } from 'es-toolkit';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

/** `message` names every missing or invalid variable, and never a value. */
export class SettingsError extends Error {}

const APPLE_VARIABLE_PREFIX = 'APPLE_';
const MODEL_SERVER_VARIABLE_PREFIX = 'MODEL_SERVER_';

const databaseSchema = z.object({
  DATABASE_URL: z.string('expected a postgresql:// URL').regex(/^postgres(ql)?:\/\//),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('expected a sender address').includes('@'),
  PORT: z.coerce.number('expected a port number').int().min(0).max(65_535).default(8787),
  HOST: z.string().optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number('expected an integer of 0 or more').int().min(0).default(0),
  READER_WORKER_COUNT: z.coerce.number('expected an integer of 1 or more').int().min(1).default(1),
});

const appleSchema = z.object({
  APPLE_CLIENT_ID: z.string('expected the iOS bundle identifier'),
  APPLE_TEAM_ID: z.string('expected the developer team id'),
  APPLE_KEY_ID: z.string('expected the id of the Sign in with Apple key'),
  APPLE_PRIVATE_KEY: z
    .string('expected the PEM text of the .p8 key')
    .includes('BEGIN PRIVATE KEY')
    .overwrite((pem) => pem.replaceAll('\\n', '\n')),
  APPLE_ENCRYPTION_KEY: z.hex('expected 64 hexadecimal digits').length(64),
});

const modelServerSchema = z.object({
  MODEL_SERVER_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .overwrite((url) => url.replace(/(\/v1)?\/?$/, '')),
  MODEL_SERVER_MODEL: z.string('expected a model name'),
  MODEL_SERVER_API_KEY: z.string().optional(),
  MODEL_SERVER_TIMEOUT_MS: z.coerce.number('expected 1 to 45000').int().min(1).max(45_000).default(15_000),
});

export type Settings = z.infer<typeof serverSchema> & {
  /** Null unless at least one APPLE_ variable is set. */
  apple: z.infer<typeof appleSchema> | null;
  /** Null unless at least one MODEL_SERVER_ variable is set. */
  modelServer: z.infer<typeof modelServerSchema> | null;
};

function parseSettings<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path.at(-1))}: ${issue.message}`);
  throw new SettingsError(['Missing or invalid environment variables:', ...lines].join('\n'));
}

/** An empty variable counts as unset. */
export function readSettings(environment: Environment = process.env): Settings {
  const variables = pickBy(environment, (value) => Boolean(value));
  const selectGroup = (prefix: string): Environment | null =>
    Object.keys(variables).some((name) => name.startsWith(prefix)) ? variables : null;
  return parseSettings(
    serverSchema.extend({ apple: appleSchema.nullable(), modelServer: modelServerSchema.nullable() }),
    {
      ...variables,
      apple: selectGroup(APPLE_VARIABLE_PREFIX),
      modelServer: selectGroup(MODEL_SERVER_VARIABLE_PREFIX),
    },
  );
}

export function readDatabaseUrl(): string {
  return parseSettings(databaseSchema, process.env).DATABASE_URL;
}
