import { z } from 'zod';
import { readGeneratorSettings, type GeneratorSettings } from './generation/generatorSettings.ts';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimits.ts';

const countSchema = z.coerce.number().int().min(0);

export const portSchema = countSchema.max(65_535).default(3000);

const environmentSchema = z.object({
  PORT: portSchema,
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
  // No default: 0 behind a proxy gives all users one rate limit, and 1 without one trusts a header.
  TRUSTED_PROXY_COUNT: countSchema,
  AI_CALLS_PER_USER_PER_HOUR: countSchema.default(DEFAULT_RATE_LIMITS.aiCallsPerUser.maxCount),
  AI_CALLS_PER_DAY: countSchema.default(DEFAULT_RATE_LIMITS.aiCallsOverall.maxCount),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Configuration {
  port: number;
  databaseUrl: string;
  publicUrl: string;
  trustedProxyCount: number;
  logLevel: string;
  rateLimits: RateLimits;
  generator: GeneratorSettings;
}

/** Reads the production settings, and throws an error that names each missing or invalid one. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: settings, error } = environmentSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in variables ? `${name}: ${message}` : `${name} is not set`;
    });
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  const { aiCallsPerUser, aiCallsOverall } = DEFAULT_RATE_LIMITS;
  return {
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      aiCallsPerUser: { ...aiCallsPerUser, maxCount: settings.AI_CALLS_PER_USER_PER_HOUR },
      aiCallsOverall: { ...aiCallsOverall, maxCount: settings.AI_CALLS_PER_DAY },
    },
    generator: readGeneratorSettings(variables, { isProduction: true }),
  };
}
