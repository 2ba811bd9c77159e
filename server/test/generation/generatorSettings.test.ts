import { expect, test } from 'vitest';
import { readGeneratorSettings } from '../../src/generation/generatorSettings.ts';

const PRODUCTION = { isProduction: true };
const DEVELOPMENT = { isProduction: false };
const COMPATIBLE = {
  AI_PROVIDER: 'openai-compatible',
  AI_MODEL: 'local',
  AI_BASE_URL: 'https://ai.example/v1',
};

test.each([{}, { AI_PROVIDER: '' }])('development uses the grammar given %j', (environment) => {
  expect(readGeneratorSettings(environment, DEVELOPMENT)).toEqual({ provider: 'none' });
});

test('production accepts the grammar when it is named', () => {
  expect(readGeneratorSettings({ AI_PROVIDER: 'none' }, PRODUCTION)).toEqual({ provider: 'none' });
});

test('reads the model and key of a provider', () => {
  const environment = {
    AI_PROVIDER: 'anthropic',
    AI_MODEL: 'model',
    AI_API_KEY: 'key\n',
    AI_BASE_URL: '',
  };
  expect(readGeneratorSettings(environment, PRODUCTION)).toEqual({
    provider: 'anthropic',
    model: 'model',
    apiKey: 'key',
  });
});

test('development does not require AI_TRAINING_DISABLED', () => {
  expect(readGeneratorSettings(COMPATIBLE, DEVELOPMENT).provider).toBe('openai-compatible');
});

test.each([
  [{}, /AI_PROVIDER/],
  [{ AI_PROVIDER: 'gemini' }, /AI_PROVIDER must be one of/],
  [{ AI_PROVIDER: 'openai' }, /AI_MODEL.*AI_API_KEY/],
  [{ AI_PROVIDER: 'openai-compatible' }, /AI_MODEL.*AI_BASE_URL.*AI_TRAINING_DISABLED/],
  [{ ...COMPATIBLE, AI_TRAINING_DISABLED: 'false' }, /AI_TRAINING_DISABLED/],
  [{ ...COMPATIBLE, AI_BASE_URL: 'ai.example' }, /AI_BASE_URL must be/],
  [{ ...COMPATIBLE, AI_BASE_URL: 'http://ai.example/v1' }, /AI_BASE_URL must use HTTPS/],
])('production refuses %j', (environment, expectedMessage) => {
  expect(() => readGeneratorSettings(environment, PRODUCTION)).toThrow(expectedMessage);
});
