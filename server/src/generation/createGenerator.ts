import { createAiGenerator } from './ai/createAiGenerator.ts';
import type { GeneratorSettings } from './generatorSettings.ts';
import { createGrammarGenerator } from './grammar/createGrammarGenerator.ts';
import type { FormulaGenerator } from './types.ts';

export function createGenerator(settings: GeneratorSettings): FormulaGenerator {
  return settings.provider === 'none' ? createGrammarGenerator() : createAiGenerator(settings);
}
