import type { Target } from '../../formula/dialect.ts';
import { findFunctionValues } from '../../formula/syntax/functionValues.ts';
import type { FormulaNode, NameNode } from '../../formula/syntax/nodes.ts';
import { resolveVariables } from '../../formula/syntax/scopes.ts';
import { findNodes } from '../../formula/syntax/traverse.ts';
import type { NamedColumn } from '../types.ts';

// The formula grammar accepts much English: any word can be a defined name, a space is Excel's
// intersection operator, and a Numbers header name can have several words.

const CAPITALIZED_PHRASE_PATTERN = /^\p{Lu}.* [\p{Lu}\d]\S*$/u;
const REQUEST_WORD_PATTERN =
  /(^| )(col|columns?|rows?|cells?|if|where|when|is|times|plus|minus|divided|[a-z]|[a-z]{1,2}\d+)( |$)/i;

/** Returns the defined names and header names that have no sheet or table prefix. */
export function findFreeNames(tree: FormulaNode): NameNode[] {
  const variables = resolveVariables(tree);
  const functionValues = findFunctionValues(tree);
  return findNodes(tree, 'name').filter(
    (node) => !node.qualifier && !variables.has(node) && !functionValues.includes(node),
  );
}

function isProseName(node: NameNode, program: Target, columns: NamedColumn[]): boolean {
  const { name, isQuoted } = node;
  const isUserColumn = columns.some((column) => column.name.toLowerCase() === name.toLowerCase());

  // Only Numbers resolves a header or a column letter; elsewhere the user is describing a column.
  if (program !== 'numbers') return isUserColumn || /^[a-z]$/i.test(name);
  if (isUserColumn || isQuoted || !name.includes(' ')) return false;
  return !CAPITALIZED_PHRASE_PATTERN.test(name) || REQUEST_WORD_PATTERN.test(name);
}

function isRangeOperand(node: FormulaNode): boolean {
  if (node.type === 'binary') return node.operator === ' ' || node.operator === ':';
  return node.type === 'tableReference' || (node.type === 'reference' && node.end !== undefined);
}

/** True if `tree` is more likely a request in English than a formula of `program`. */
export function isProse(tree: FormulaNode, program: Target, columns: NamedColumn[]): boolean {
  if (tree.type === 'name' && !tree.qualifier) return true;

  const intersectsWords = findNodes(tree, 'binary').some(
    ({ operator, left, right }) => operator === ' ' && ![left, right].every(isRangeOperand),
  );
  return intersectsWords || findFreeNames(tree).some((node) => isProseName(node, program, columns));
}
