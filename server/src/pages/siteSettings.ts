import type { GeneratorSettings } from '../generation/generatorSettings.ts';

/** What the operator tells users about the AI provider. */
export interface AiDisclosure {
  provider: GeneratorSettings['provider'];
  /** Null if no provider is used. */
  name: string | null;
  /** How long the provider ordinarily keeps a request. */
  retentionDays: number;
}

/** The facts about a deployment that its web pages state. */
export interface SiteSettings {
  operatorName: string;
  operatorEmail: string;
  backupRetentionDays: number;
  logRetentionDays: number;
  ai: AiDisclosure;
  /** The target of "Make your own" on a shared formula; without it, the link is omitted. */
  appDownloadUrl?: string;
  /** "TEAM_ID.BUNDLE_ID"; without it, universal links are off. */
  appleAppId?: string;
  /** Without it, app links are off. */
  androidApp?: { packageName: string; certificateFingerprints: string[] };
}

const PROVIDER_DISCLOSURES = {
  none: { name: null, retentionDays: 0 },
  openai: { name: 'OpenAI', retentionDays: 30 },
  anthropic: { name: 'Anthropic', retentionDays: 30 },
};

/** `overrides` replace a known provider's published terms, and describe any other provider. */
export function describeAiProvider(
  provider: AiDisclosure['provider'],
  overrides: { name?: string; retentionDays?: number },
): AiDisclosure {
  if (provider === 'none') return { provider, ...PROVIDER_DISCLOSURES.none };

  const published = provider === 'openai-compatible' ? null : PROVIDER_DISCLOSURES[provider];
  const name = overrides.name ?? published?.name;
  const retentionDays = overrides.retentionDays ?? published?.retentionDays;
  if (name === undefined || retentionDays === undefined) {
    throw new Error(
      `AI_PROVIDER_NAME and AI_RETENTION_DAYS are required when AI_PROVIDER is "${provider}"`,
    );
  }
  return { provider, name, retentionDays };
}
