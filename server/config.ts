import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;
/** Rejects a placeholder such as a repeated word; 32 random hex digits have about 14. */
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const PLACEHOLDER_WORDS = /secret|change|example|password/i;

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS &&
    !PLACEHOLDER_WORDS.test(secret)
  );
}

const SECRET_MESSAGE = `must be ${MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)`;
const SENDER_MESSAGE = 'must be the address that sign-in codes are sent from';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SERVER_SECRET: z.string(SECRET_MESSAGE).refine(isStrongSecret, SECRET_MESSAGE),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string(SENDER_MESSAGE).includes('@', SENDER_MESSAGE),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SYNC_QUOTA_MB: z.coerce.number().int().positive().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_SHA256: z.string().optional(),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

/** Throws an error that names every invalid variable, and quotes none of their values. */
export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const parsed = environmentSchema.safeParse(environment);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  throw new Error(`Invalid environment variables:\n${problems.join('\n')}`);
}
