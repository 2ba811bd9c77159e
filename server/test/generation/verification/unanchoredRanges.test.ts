import { expect, test } from 'vitest';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { findUnanchoredRanges } from '../../../src/generation/verification/unanchoredRanges.ts';

test.each([
  ['=XLOOKUP(A2,E2:E9,$F$2:$F$9)', 1],
  ['=COUNTIF(Prices!$A2:$A9,A2)', 1],
  ['=VLOOKUP(A2,E$2:F$9,2,FALSE)', 0],
  ['=VLOOKUP(A2,E:F,2,FALSE)', 0],
  ['=COUNTIF($A$2:A3,A3)', 0],
  ['=MATCH(MAX(B2:F2),B2:F2,0)', 0],
  ['=AVERAGE(B2:B4)', 0],
])('%s has %i unanchored ranges', (formula, expectedCount) => {
  expect(findUnanchoredRanges(parseValidFormula(formula, 'excel'))).toHaveLength(expectedCount);
});
