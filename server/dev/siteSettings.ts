import type { GeneratorSettings } from '../src/generation/generatorSettings.ts';
import { describeAiProvider, type SiteSettings } from '../src/pages/siteSettings.ts';

const BROWSER_PREVIEW_URL = 'http://localhost:8081';

export function createDevSiteSettings({ provider }: GeneratorSettings): SiteSettings {
  const overrides =
    provider === 'openai-compatible' ? { name: 'your AI server', retentionDays: 0 } : {};
  return {
    operatorName: 'Example Operator Ltd',
    operatorEmail: 'privacy@example.com',
    backupRetentionDays: 30,
    logRetentionDays: 30,
    ai: describeAiProvider(provider, overrides),
    appDownloadUrl: BROWSER_PREVIEW_URL,
  };
}
