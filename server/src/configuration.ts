import { z } from 'zod';
import type { GoogleSettings } from './auth/google/createGoogleProvider.ts';
import { readGeneratorSettings, type GeneratorSettings } from './generation/generatorSettings.ts';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimits.ts';
import type { SmtpSettings } from './mail/createSmtpMailer.ts';
import { describeAiProvider, type SiteSettings } from './pages/siteSettings.ts';

const countSchema = z.coerce.number().int().min(0);
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });
const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be SHA-256 fingerprints such as AA:BB:...');

export const portSchema = countSchema.max(65_535).default(3000);

const environmentSchema = z.object({
  PORT: portSchema,
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  PUBLIC_URL: httpsUrlSchema,
  // No default: 0 behind a proxy gives all users one rate limit, and 1 without one trusts a header.
  TRUSTED_PROXY_COUNT: countSchema,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  AI_CALLS_PER_USER_PER_HOUR: countSchema.default(DEFAULT_RATE_LIMITS.aiCallsPerUser.maxCount),
  AI_CALLS_PER_DAY: countSchema.default(DEFAULT_RATE_LIMITS.aiCallsOverall.maxCount),
  AI_PROVIDER_NAME: z.string().optional(),
  AI_RETENTION_DAYS: countSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email().optional(),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email(),
  BACKUP_RETENTION_DAYS: countSchema.default(30),
  LOG_RETENTION_DAYS: countSchema.default(30),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APP_DOWNLOAD_URL: httpsUrlSchema.optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
    .optional(),
  ANDROID_PACKAGE: z.string().default('app.formulark'),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});

type Settings = z.infer<typeof environmentSchema>;

export interface Configuration {
  port: number;
  databaseUrl: string;
  publicUrl: string;
  trustedProxyCount: number;
  logLevel: string;
  rateLimits: RateLimits;
  generator: GeneratorSettings;
  smtp: SmtpSettings;
  google: GoogleSettings | null;
  site: SiteSettings;
}

function parseSettings(variables: NodeJS.ProcessEnv): Settings {
  const { data: settings, error } = environmentSchema.safeParse(variables);
  if (settings) return settings;
  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

function getRateLimits(settings: Settings): RateLimits {
  const { aiCallsPerUser, aiCallsOverall } = DEFAULT_RATE_LIMITS;
  return {
    ...DEFAULT_RATE_LIMITS,
    aiCallsPerUser: { ...aiCallsPerUser, maxCount: settings.AI_CALLS_PER_USER_PER_HOUR },
    aiCallsOverall: { ...aiCallsOverall, maxCount: settings.AI_CALLS_PER_DAY },
  };
}

function getGoogleSettings(settings: Settings): GoogleSettings | null {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = settings;
  if (clientId && clientSecret) return { clientId, clientSecret };
  if (!clientId && !clientSecret) return null;
  throw new Error('GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must be set together');
}

function getSiteSettings(settings: Settings, { provider }: GeneratorSettings): SiteSettings {
  const { ANDROID_PACKAGE: packageName, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints } = settings;
  return {
    operatorName: settings.OPERATOR_NAME,
    operatorEmail: settings.OPERATOR_EMAIL,
    backupRetentionDays: settings.BACKUP_RETENTION_DAYS,
    logRetentionDays: settings.LOG_RETENTION_DAYS,
    ai: describeAiProvider(provider, {
      name: settings.AI_PROVIDER_NAME,
      retentionDays: settings.AI_RETENTION_DAYS,
    }),
    appDownloadUrl: settings.APP_DOWNLOAD_URL,
    appleAppId: settings.APPLE_APP_ID,
    androidApp: fingerprints && { packageName, certificateFingerprints: fingerprints },
  };
}

/** Reads the production settings, and throws an error that names each missing or invalid one. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const settings = parseSettings(variables);
  const generator = readGeneratorSettings(variables, { isProduction: true });
  return {
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    rateLimits: getRateLimits(settings),
    generator,
    smtp: { url: settings.SMTP_URL, senderAddress: settings.MAIL_FROM ?? settings.OPERATOR_EMAIL },
    google: getGoogleSettings(settings),
    site: getSiteSettings(settings, generator),
  };
}
