import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';

/** A fault that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

const DATABASE_URL_HELP =
  'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or server/.env';
const TOKEN_SECRET_HELP = 'Set TOKEN_SECRET to a random string of at least 32 characters';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: DATABASE_URL_HELP }),
  TOKEN_SECRET: z.string(TOKEN_SECRET_HELP).min(32, TOKEN_SECRET_HELP),
  PORT: z.coerce
    .number('Set PORT to a number from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  MEDIA_DIRECTORY: z.string().default(fileURLToPath(new URL('../media', import.meta.url))),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url('Set S3_ENDPOINT to the URL of the S3-compatible store').optional(),
  TRUSTED_PROXY_COUNT: z.coerce
    .number('Set TRUSTED_PROXY_COUNT to the number of reverse proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'Set LOG_LEVEL to debug, info, warn, error or silent',
    )
    .default('info'),
});

export type Config = z.infer<typeof configSchema>;
type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new StartupError(result.error.issues.map((issue) => issue.message).join('. '));
  }
  return result.data;
}

/** Returns the process environment, with defaults from server/.env. */
export function loadEnvironment(): Environment {
  dotenv.config({ path: fileURLToPath(new URL('../.env', import.meta.url)), quiet: true });
  return process.env;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
