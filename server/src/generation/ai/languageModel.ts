import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { wrapLanguageModel } from 'ai';
import type { AiSettings } from '../generatorSettings.ts';

export type ProviderModel = Parameters<typeof wrapLanguageModel>[0]['model'];

export function createLanguageModel(settings: AiSettings): ProviderModel {
  const { apiKey, model } = settings;
  switch (settings.provider) {
    case 'openai':
      // Chat Completions, because the default Responses API stores requests unless told not to.
      return createOpenAI({ baseURL: settings.baseUrl, apiKey }).chat(model);
    case 'anthropic':
      return createAnthropic({ baseURL: settings.baseUrl, apiKey })(model);
    case 'openai-compatible':
      return createOpenAICompatible({
        name: 'compatible',
        baseURL: settings.baseUrl,
        apiKey,
        supportsStructuredOutputs: true,
      })(model);
  }
}
