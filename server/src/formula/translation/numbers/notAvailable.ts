import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { findCalls, getChildren } from '../../syntax/traverse.ts';
import { matchCall, readFlag, readNumber } from '../engine/operands.ts';
import { selectColumn } from '../engine/ranges.ts';
import { compileCallRewrites } from '../engine/rewrite.ts';
import { isArray, isSingleColumn } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { hasWildcards } from '../common/wildcards.ts';

// Numbers has neither IFNA nor ISNA. IFERROR would also hide other errors, such as a division by
// zero, so it replaces IFNA only around a call whose sole failure is a failed search.

interface Lookup {
  value: FormulaNode;
  keys: FormulaNode;
  results: FormulaNode;
  /** XLOOKUP's match_mode and search_mode, if given. */
  modes: FormulaNode[];
}

const SEARCH_FUNCTIONS = ['MATCH', 'XMATCH', 'TEXTBEFORE', 'TEXTAFTER', 'REGEXEXTRACT'];
const LOOKUP_FUNCTIONS = ['XLOOKUP', 'VLOOKUP', 'HLOOKUP', 'LOOKUP', ...SEARCH_FUNCTIONS];
const BRANCHING_FUNCTIONS = ['IF', 'IFS', 'SWITCH', 'CHOOSE', 'IFERROR', 'IFNA', 'NA', 'LET'];

function createClassicLookup(
  { value, keys, results }: Omit<Lookup, 'modes'>,
  isApproximate: boolean,
): Lookup {
  if (isApproximate) return { value, keys, results, modes: [buildTree`-1`] };
  return { value, keys, results, modes: hasWildcards(value) ? [buildTree`2`] : [] };
}

function readVerticalLookup(node: FormulaNode): Lookup | null {
  const [value, table, columnNumber, rangeLookup] = matchCall(node, 'VLOOKUP') ?? [];
  if (node.type !== 'call' || !value || !table || !columnNumber || !rangeLookup) return null;

  const isApproximate = readFlag(rangeLookup, node.args.length < 4);
  const keys = selectColumn(table, 1);
  const results = selectColumn(table, readNumber(columnNumber));
  if (!keys || !results || isApproximate === null) return null;
  return createClassicLookup({ value, keys, results }, isApproximate);
}

function readIndexMatch(node: FormulaNode): Lookup | null {
  const index = matchCall(node, 'INDEX');
  const match = index && matchCall(index[1], 'MATCH');
  if (!match || !isOmitted(index[2]) || readNumber(match[2]) !== 0) return null;

  const [value, keys] = match;
  const isVertical = isSingleColumn(keys) && isSingleColumn(index[0]);
  return isVertical ? createClassicLookup({ value, keys, results: index[0] }, false) : null;
}

function readLookup(node: FormulaNode): Lookup | null {
  const args = matchCall(node, 'XLOOKUP');
  if (node.type !== 'call' || !args) return readVerticalLookup(node) ?? readIndexMatch(node);
  const [value, keys, results, notFoundValue] = args;
  return isOmitted(notFoundValue) ? { value, keys, results, modes: node.args.slice(4) } : null;
}

function isSearch(node: FormulaNode): boolean {
  return node.type === 'call' && SEARCH_FUNCTIONS.includes(node.name);
}

/** Returns an expression for each search in `node` that fails when that search finds nothing. */
function listSearches(node: FormulaNode): FormulaNode[] {
  const lookup = readLookup(node);
  if (lookup) return [buildTree`XMATCH(${lookup.value},${lookup.keys},${lookup.modes})`];
  const isLookup = node.type === 'call' && LOOKUP_FUNCTIONS.includes(node.name);
  return isLookup ? [node] : getChildren(node).flatMap(listSearches);
}

function buildNotFoundTest(value: FormulaNode): FormulaNode | null {
  if (findCalls(value, BRANCHING_FUNCTIONS).length > 0) return null;
  const tests = listSearches(value).map((search) => buildTree`ISERROR(${search})`);
  if (tests.length <= 1) return tests[0] ?? null;

  // OR would reduce an array to one value.
  return tests.some(isArray) ? null : buildTree`OR(${tests})`;
}

export const NOT_AVAILABLE_REWRITE = compileCallRewrites({
  IFNA([value, fallback]) {
    if (isSearch(value)) return buildTree`IFERROR(${value},${fallback})`;

    const lookup = readLookup(value);
    if (lookup) {
      const { keys, results, modes } = lookup;
      return buildTree`XLOOKUP(${lookup.value},${keys},${results},${fallback},${modes})`;
    }
    const notFoundTest = buildNotFoundTest(value);
    return notFoundTest && buildTree`IF(${notFoundTest},${fallback},${value})`;
  },

  ISNA: ([value]) => buildNotFoundTest(value),
});
