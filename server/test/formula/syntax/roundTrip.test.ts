import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TARGETS } from '../../../src/formula/dialect.ts';
import { DEFAULT_NOTATION } from '../../../src/formula/notation.ts';
import { parseFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printFormula } from '../../../src/formula/syntax/printFormula.ts';
import { FRENCH, GERMAN, MEXICAN, POLISH, SEMICOLONS, SWISS } from './notations.ts';
import { createTreeArbitrary } from './treeArbitrary.ts';

const notation = fc.constantFrom(
  DEFAULT_NOTATION,
  SEMICOLONS,
  SWISS,
  GERMAN,
  FRENCH,
  POLISH,
  MEXICAN,
);

/** Removes the properties that record how a node was written. */
function removeSpelling(value) {
  const spellingKeys = ['sourceRange', 'isQuoted', 'exactText'];
  return JSON.parse(
    JSON.stringify(value, (key, item) => (spellingKeys.includes(key) ? undefined : item)),
  );
}

test.each(TARGETS)('a printed %s tree parses to the same tree in every notation', (target) => {
  fc.assert(
    fc.property(createTreeArbitrary(target), notation, (tree, chosenNotation) => {
      const text = printFormula(tree, target, chosenNotation);
      const result = parseFormula(text, target, chosenNotation);
      expect(removeSpelling(result), text).toEqual(removeSpelling({ tree }));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
