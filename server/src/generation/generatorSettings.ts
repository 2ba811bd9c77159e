import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const providerSchema = z.enum(['none', 'openai', 'anthropic', 'openai-compatible']);
const baseUrlSchema = z.url({ protocol: /^https?$/ });

export type AiSettings =
  | { provider: 'openai' | 'anthropic'; model: string; apiKey: string; baseUrl?: string }
  | { provider: 'openai-compatible'; model: string; apiKey?: string; baseUrl: string };

export type GeneratorSettings = AiSettings | { provider: 'none' };

function findBaseUrlProblem(baseUrl: string, isProduction: boolean): string | null {
  if (!baseUrlSchema.safeParse(baseUrl).success) return 'AI_BASE_URL must be an HTTP or HTTPS URL';
  const { protocol, hostname } = new URL(baseUrl);
  if (isProduction && protocol !== 'https:' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
    return 'AI_BASE_URL must use HTTPS in production, unless its host is a loopback address';
  }
  return null;
}

/** Throws an Error that names every missing or refused variable, and none of their values. */
export function readGeneratorSettings(
  environment: Record<string, string | undefined>,
  { isProduction }: { isProduction: boolean },
): GeneratorSettings {
  const problems: string[] = [];

  function readOptional(name: string): string | undefined {
    return environment[name]?.trim() || undefined;
  }

  function readRequired(name: string): string {
    const value = readOptional(name);
    if (!value) problems.push(`${name} is required when AI_PROVIDER is "${provider}"`);
    return value ?? '';
  }

  const defaultProvider = isProduction ? undefined : 'none';
  const provider = providerSchema.safeParse(readOptional('AI_PROVIDER') ?? defaultProvider).data;
  if (!provider) throw new Error(`AI_PROVIDER must be one of ${providerSchema.options.join(', ')}`);
  if (provider === 'none') return { provider };

  const model = readRequired('AI_MODEL');
  const settings: AiSettings =
    provider === 'openai-compatible'
      ? {
          provider,
          model,
          apiKey: readOptional('AI_API_KEY'),
          baseUrl: readRequired('AI_BASE_URL'),
        }
      : {
          provider,
          model,
          apiKey: readRequired('AI_API_KEY'),
          baseUrl: readOptional('AI_BASE_URL'),
        };

  const baseUrlProblem = settings.baseUrl && findBaseUrlProblem(settings.baseUrl, isProduction);
  if (baseUrlProblem) problems.push(baseUrlProblem);

  const isTrainingDisabled = readOptional('AI_TRAINING_DISABLED') === 'true';
  if (isProduction && provider === 'openai-compatible' && !isTrainingDisabled) {
    problems.push(
      'AI_TRAINING_DISABLED must be "true" to confirm that the openai-compatible provider does not train on requests',
    );
  }

  if (problems.length > 0) throw new Error(problems.join('; '));
  return settings;
}
