import { expect, test } from 'vitest';
import { EXCEL_RULES } from '../../../src/generation/ai/prompts/excelRules.ts';
import { NUMBERS_RULES } from '../../../src/generation/ai/prompts/numbersRules.ts';
import { SHEETS_RULES } from '../../../src/generation/ai/prompts/sheetsRules.ts';
import { checkFormulaText } from '../../../src/generation/verification/checkFormulaText.ts';
import { createGenerationRequest } from '../../support/generation.ts';

/** A formula starts with " =" and ends at the first space outside a string literal. */
function findFormulas(text) {
  const matches = text.match(/(?<= )=[A-Z(](?:"[^"]*"|[^\s"])*/g);
  return matches.map((formula) => formula.replace(/[.,]$/, ''));
}

const [modernExcelRules, olderExcelRules] = EXCEL_RULES.split('2016 and 2019 cannot spill');

test.each([
  ['excel', '365', modernExcelRules],
  ['excel', '2016', olderExcelRules],
  ['sheets', '365', SHEETS_RULES],
  ['numbers', '365', NUMBERS_RULES],
])(
  'every formula that the %s %s prompt recommends passes the checks',
  (target, excelVersion, rules) => {
    const request = createGenerationRequest({ target, excelVersion });
    const errors = findFormulas(rules).flatMap(
      (formula) => checkFormulaText(formula, request, 'generated').errors ?? [],
    );
    expect(errors).toEqual([]);
  },
);
