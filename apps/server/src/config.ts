import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { KEY_LENGTH } from './crypto/encryption';
import { StartupError } from './startup-error';

const keySchema = z
  .base64()
  .transform((base64) => Buffer.from(base64, 'base64'))
  .refine((key) => key.length === KEY_LENGTH, `expected ${KEY_LENGTH} bytes in base64`);

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const positiveIntegerSchema = z.coerce.number().int().positive();
const portSchema = z.coerce.number().int().min(0).max(65_535);

export const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

export const configSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('Address to listen on.'),
  PORT: portSchema.default(3000).describe('Port to listen on.'),
  METRICS_HOST: z.string().default('127.0.0.1').describe('Address of the metrics server.'),
  METRICS_PORT: portSchema.optional().describe('Port of the metrics server. Unset: no metrics.'),
  PUBLIC_URL: originSchema.describe('Origin under which phones and recipients reach the server.'),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([])
    .describe('Comma-separated addresses or CIDR ranges of the proxies that set X-Forwarded-For.'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).describe('PostgreSQL connection URL.'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10).describe('Connections per process.'),
  DATABASE_TIMEOUT_SECONDS: positiveIntegerSchema.default(15).describe('Limit for one statement.'),
  MASTER_KEYS: listSchema
    .pipe(z.tuple([keySchema], keySchema))
    .describe("Comma-separated keys that wrap the users' data keys. The first is the current one."),
  SECRET_KEY: keySchema.describe('Key from which token, code and PIN hashes are derived.'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('SMTP server, with its credentials.'),
  MAIL_FROM: z.string().describe('Sender of all e-mails.'),
  OPERATOR_NAME: z.string().describe("The operator's legal name, for imprint and privacy notice."),
  OPERATOR_ADDRESS: z.string().describe("The operator's postal address."),
  OPERATOR_EMAIL: z.email().describe('Contact for privacy requests and reports of abuse.'),
  PDF_PROCESS_COUNT: positiveIntegerSchema
    .default(() => Math.min(Math.max(availableParallelism() - 1, 2), 4))
    .describe('Child processes that parse PDFs. With only 1, a merge delays all uploads.'),
  PDF_BUFFER_MEBIBYTES: positiveIntegerSchema
    .min(192)
    .default(400)
    .describe('Total size of the PDFs being uploaded, redacted or merged. One merge can need 192.'),
  MAX_CONCURRENT_REQUESTS: positiveIntegerSchema.default(1000).describe('Requests per process.'),
  SHUTDOWN_TIMEOUT_SECONDS: positiveIntegerSchema.default(25).describe('Deadline after SIGTERM.'),
  RATE_LIMIT_MULTIPLIER: positiveIntegerSchema.default(1).describe('Scales every rate limit.'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info').describe('Log level.'),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws a `StartupError` that names each missing or invalid setting, but no value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path, message }) => `${String(path[0])} (${message})`,
  );
  throw new StartupError(`Invalid configuration: ${problems.join(', ')}`);
}
