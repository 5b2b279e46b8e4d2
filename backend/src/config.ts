import { existsSync } from 'node:fs';

import { z } from 'zod';

import { StartupError } from '#startup';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureOrigin(value: string): boolean {
  const { protocol, hostname, pathname } = new URL(value);
  return pathname === '/' && (protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname));
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('es', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true });

const listSchema = z.string().transform((list) => list.split(/\s*,\s*/));

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);
// `true` trusts private addresses only; trusting every hop would let a client choose its address.
const trustProxySchema = z.union(
  [
    z.stringbool().transform((isEnabled) => isEnabled && ['loopback', 'uniquelocal']),
    listSchema.pipe(z.array(proxyAddressSchema)),
  ],
  'must be true, false or a comma-separated list of addresses and CIDR ranges',
);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema
    .refine(isSecureOrigin, 'must be an https origin, or http on loopback')
    .transform((value) => new URL(value).origin),
  SIGNING_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SUPPORT_EMAIL: z.email(),
  SCHOOL_NAME: z.string().trim().min(1),
  SCHOOL_TIME_ZONE: z.string().refine(isTimeZone, 'must be an IANA time zone such as America/Lima'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: trustProxySchema.default(false),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PAGES_DIRECTORY: z
    .string()
    .refine((path) => existsSync(`${path}/.`), 'must be an existing directory')
    .optional(),
  APP_IDENTIFIER: z.string().default('app.reencuentro'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  ANDROID_CERTIFICATE_SHA256: listSchema
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/),
      ),
    )
    .optional(),
  WRITES_PER_MINUTE: z.coerce.number().int().positive().default(600),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

const directorySettingsSchema = z.object({
  MEDIA_DIRECTORY: z.string('is required unless the S3_* settings are given'),
});

const s3SettingsSchema = z.object({
  S3_ENDPOINT: httpUrlSchema,
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

export type S3Settings = z.output<typeof s3SettingsSchema>;
export type Config = z.output<typeof settingsSchema> & {
  storage: S3Settings | z.output<typeof directorySettingsSchema>;
};
export type Environment = Record<string, string | undefined>;

/** The process environment, completed from `.env` in the working directory. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const presentSettings = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(presentSettings), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid settings. ${problems.join('; ')}`);
}

export function loadConfig(environment: Environment): Config {
  const usesS3 = Object.keys(s3SettingsSchema.shape).some((name) => environment[name]);
  return {
    ...parseSettings(settingsSchema, environment),
    storage: parseSettings<Config['storage']>(
      usesS3 ? s3SettingsSchema : directorySettingsSchema,
      environment,
    ),
  };
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
