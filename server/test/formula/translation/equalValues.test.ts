import { describe, expect, test } from 'vitest';
import { checkFormula } from '../../../src/formula/rules/checkFormula.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { translateFromCanonical } from '../../../src/formula/translation/translateFormula.ts';
import { CANONICAL_FORMULAS } from './canonicalFormulas.ts';
import { computeRows, DIALECTS, translateText } from './support.ts';

describe.each(Object.entries(DIALECTS))('%s', (dialectName, dialect) => {
  const cases = Object.values(CANONICAL_FORMULAS).flat();
  const refusedFormulas = cases
    .filter(([, refusingDialects = []]) => refusingDialects.includes(dialectName))
    .map(([formula]) => formula);
  const formulas = cases
    .map(([formula]) => formula)
    .filter((formula) => !refusedFormulas.includes(formula));

  test.each(formulas)('computes the same values as %s', async (formula) => {
    const expectedRows = await computeRows(formula, 'excel');
    expect(expectedRows).not.toBe('unavailable');

    const { isFillDown } = translateFromCanonical(parseValidFormula(formula, 'excel'), dialect);
    const translation = translateText(formula, dialectName);
    expect(translation).toBeTypeOf('string');
    const rows = await computeRows(
      translation,
      dialect.target,
      isFillDown ? expectedRows.length : 1,
    );
    expect(rows, translation).toEqual(expectedRows);
  });

  test('every translation passes the checks for a generated formula', () => {
    const messages = formulas.flatMap((formula) => {
      const tree = parseValidFormula(translateText(formula, dialectName), dialect.target);
      const diagnostics = checkFormula(tree, { dialect, origin: 'generated', description: '' });
      return diagnostics.map(({ message }) => message);
    });
    expect(messages).toEqual([]);
  });

  test.each(refusedFormulas)('refuses %s and names the cause', (formula) => {
    expect(translateText(formula, dialectName)).toEqual({
      code: expect.any(String),
      name: expect.any(String),
    });
  });
});
