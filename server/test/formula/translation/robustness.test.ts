import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TARGETS } from '../../../src/formula/dialect.ts';
import { parseFormula, parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printFormula } from '../../../src/formula/syntax/printFormula.ts';
import { findNodes, listNodes, mapChildren } from '../../../src/formula/syntax/traverse.ts';
import { translateFormula } from '../../../src/formula/translation/translateFormula.ts';
import { explainFromTree } from '../../../src/generation/explanation/explainFromTree.ts';
import { CANONICAL_FORMULAS } from './canonicalFormulas.ts';
import { DIALECTS } from './support.ts';

const TREES = Object.values(CANONICAL_FORMULAS)
  .flat()
  .map(([formula]) => parseValidFormula(formula, 'excel'));

function replaceNode(tree, oldNode, newNode) {
  return tree === oldNode
    ? newNode
    : mapChildren(tree, (child) => replaceNode(child, oldNode, newNode));
}

/** Known formulas in which one sub-expression comes from another formula. */
const splicedFormula = fc
  .tuple(fc.constantFrom(...TREES), fc.nat(), fc.constantFrom(...TREES.flatMap(listNodes)))
  .map(([tree, index, newNode]) => {
    const operands = findNodes(tree, 'call').flatMap(({ args }) => args);
    const oldNode = operands[index % operands.length] ?? tree;
    return printFormula(replaceNode(tree, oldNode, newNode), 'excel');
  })
  .filter((formula) => 'tree' in parseFormula(formula, 'excel'));

test('a translation returns a diagnostic, or a formula that parses and can be explained', () => {
  const source = fc.constantFrom(...TARGETS);
  const destination = fc.constantFrom(...Object.values(DIALECTS));

  fc.assert(
    fc.property(splicedFormula, source, destination, (formula, target, dialect) => {
      const result = translateFormula(parseValidFormula(formula, target), target, dialect);
      if ('diagnostic' in result) return;

      const steps = explainFromTree(printFormula(result.tree, dialect.target), dialect);
      expect(steps.map(({ text }) => text).join(' ')).not.toMatch(/undefined|null/);
    }),
    { seed: 1, numRuns: 1500 },
  );
});
