import { expect, test } from 'vitest';
import { DEFAULT_NOTATION } from '../../../src/formula/notation.ts';
import { checkFormula } from '../../../src/formula/rules/checkFormula.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { createGrammarGenerator } from '../../../src/generation/grammar/createGrammarGenerator.ts';

const generator = createGrammarGenerator();

export function generate(description, options = {}) {
  const {
    target = 'excel',
    excelVersion = '365',
    notation = DEFAULT_NOTATION,
    columns = [],
  } = options;
  return generator.generateFormula(
    { description, dialect: { target, excelVersion }, notation, columns },
    { pastedDiagnostics: [], failedAttempts: [] },
  );
}

/** One test for each [description, formula] row. The formula must also pass every check. */
export function testFormulas(rows, options = {}) {
  const { target = 'excel', excelVersion = '365' } = options;

  test.each(rows)('%s', async (description, expectedFormula) => {
    const { formula, details } = await generate(description, options);
    expect(formula ?? details).toBe(expectedFormula);

    const diagnostics = checkFormula(parseValidFormula(formula, target), {
      dialect: { target, excelVersion },
      origin: 'generated',
      description,
    });
    expect(diagnostics.filter(({ severity }) => severity === 'error')).toEqual([]);
  });
}

export function testRefusals(descriptions, options = {}) {
  test.each(descriptions)('refuses: %s', async (description) => {
    const { status, formula } = await generate(description, options);
    expect({ status, formula }).toEqual({ status: 'refused', formula: undefined });
  });
}
