import type { z } from 'zod';
import { getLocalizedName } from '../formula/catalog/localizedNames.ts';
import { formatFormula } from '../formula/display/formatFormula.ts';
import type { Language, Notation } from '../formula/notation.ts';
import type { ExplanationStep } from '../generation/verifiedFormula.ts';
import type { StoredConversion } from './conversionRepository.ts';
import type { conversionSchema, stepSchema } from './schemas.ts';

export type Conversion = z.infer<typeof conversionSchema>;

type Warning = Conversion['warnings'][number];

/** A warning must name a function as the formula above it does. */
function localizeFunctionName(warning: Warning, language: Language): Warning {
  const { functionName } = warning.parameters;
  const localizedName = functionName && getLocalizedName(functionName, language);
  if (!localizedName) return warning;
  return { ...warning, parameters: { ...warning.parameters, functionName: localizedName } };
}

/** Prints a stored conversion in the reader's notation. */
export function presentConversion(stored: StoredConversion, notation: Notation): Conversion {
  const { formula, tokens, warnings } = formatFormula(stored.formula, stored.target, notation);
  const functionLanguage = stored.target === 'excel' ? notation.functionLanguage : 'en';
  return {
    ...stored.details,
    id: stored.id,
    description: stored.description,
    target: stored.target,
    excelVersion: stored.excelVersion,
    createdAt: stored.createdAt.toISOString(),
    formula,
    tokens,
    warnings: [...stored.details.warnings, ...warnings].map((warning) =>
      localizeFunctionName(warning, functionLanguage),
    ),
  };
}

/** Prints each step's part in the reader's notation and locates it among the formula's tokens. */
export function presentSteps(
  stored: StoredConversion,
  steps: ExplanationStep[],
  notation: Notation,
): z.infer<typeof stepSchema>[] {
  const { tokens, storedRanges } = formatFormula(stored.formula, stored.target, notation);
  return steps.map(({ sourceRange, ...step }) => {
    const start = storedRanges.findIndex((range) => range.start >= sourceRange.start);
    const end = storedRanges.findLastIndex((range) => range.end <= sourceRange.end) + 1;
    const partTokens = tokens.slice(start, end);
    return {
      ...step,
      part: partTokens.map(({ text }) => text).join(''),
      tokenRange: { start, end },
    };
  });
}
