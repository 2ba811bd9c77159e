import type { Target } from '../../../formula/dialect.ts';
import type { ExampleInput, GenerationFeedback, GenerationRequest } from '../../types.ts';
import { COMMON_RULES } from './commonRules.ts';
import { EXCEL_RULES } from './excelRules.ts';
import { LANGUAGE_NAMES } from './languageNames.ts';
import { NUMBERS_RULES } from './numbersRules.ts';
import { REPLY_RULES } from './replyRules.ts';
import { SAMPLE_EXCHANGES } from './sampleExchanges.ts';
import { SHEETS_RULES } from './sheetsRules.ts';

function buildInstructions(target: Target, dialectRules: string): string {
  const samples = SAMPLE_EXCHANGES[target].map(
    ({ description, reply }) =>
      `description: ${JSON.stringify(description)}\nreply: ${JSON.stringify(reply)}`,
  );
  return [REPLY_RULES, COMMON_RULES, dialectRules, '# Samples', ...samples].join('\n\n');
}

export const FORMULA_INSTRUCTIONS: Record<Target, string> = {
  excel: buildInstructions('excel', EXCEL_RULES),
  sheets: buildInstructions('sheets', SHEETS_RULES),
  numbers: buildInstructions('numbers', NUMBERS_RULES),
};

/** The cells as the evaluator received them, which shows the AI a value of an unintended type. */
function summarizeExample(example: ExampleInput | null): object | null {
  return example && { sheets: example.sheets, expectedRows: example.expectedRows };
}

export function buildFormulaInput(
  { description, dialect, notation, language, columns }: GenerationRequest,
  { pastedDiagnostics, failedAttempts }: GenerationFeedback,
): object {
  const isExcel = dialect.target === 'excel';
  return {
    ...(isExcel && {
      excelVersion: dialect.excelVersion,
      functionLanguage: LANGUAGE_NAMES[notation.functionLanguage],
    }),
    separator: notation.separator,
    decimalMark: notation.decimalMark,
    language: LANGUAGE_NAMES[language],
    // In UTC, as the evaluator's TODAY() is.
    today: new Date().toISOString().slice(0, 10),
    headerRow: columns,
    description,
    pastedFormulaProblems: pastedDiagnostics.map((diagnostic) => diagnostic.message),
    failedAttempts: failedAttempts.map(({ candidate, problems }) => ({
      formula: candidate.formula,
      placement: candidate.placementKind,
      cell: candidate.cell,
      example: summarizeExample(candidate.example),
      problems,
    })),
  };
}
