import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { isCondition, matchCall, readNumber } from '../engine/operands.ts';
import { getFirstCell, isColumnRange } from '../engine/ranges.ts';
import { compileCallRewrites, restrictToMissingFunctions } from '../engine/rewrite.ts';
import { isArray, isComputedArray, isSingleColumn, isSingleRow } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { handleNotFound } from '../common/errorValues.ts';
import { escapeWildcards } from '../common/wildcards.ts';

const MATCH_MODES = { exact: 0, nextSmaller: -1, nextLarger: 1, wildcard: 2 };
const SEARCH_MODES = { first: 1, last: -1, binaryAscending: 2, binaryDescending: -2 };

interface Search {
  value: FormulaNode;
  keys: FormulaNode;
  matchMode: number | null;
  searchMode: number | null;
}

function readSearch(
  value: FormulaNode,
  keys: FormulaNode,
  modes: [FormulaNode, FormulaNode],
): Search {
  const matchMode = readNumber(modes[0], MATCH_MODES.exact);
  return { value, keys, matchMode, searchMode: readNumber(modes[1], SEARCH_MODES.first) };
}

/** LOOKUP skips the errors of the division and, finding no 2, stops at the last 1. */
function buildLastMatch({ value, keys }: Search, results: FormulaNode): FormulaNode {
  const isConditionSearch = readNumber(value) === 1 && isCondition(keys);
  const condition = isConditionSearch ? keys : buildTree`${keys}=${value}`;
  return buildTree`LOOKUP(2,1/${condition},${results})`;
}

function isLastMatch({ matchMode, searchMode }: Search): boolean {
  return matchMode === MATCH_MODES.exact && searchMode === SEARCH_MODES.last;
}

function isUnsortedApproximate({ matchMode, searchMode }: Search): boolean {
  return Math.abs(matchMode ?? 0) === 1 && searchMode === SEARCH_MODES.first;
}

/** MATCH's own approximate modes need sorted keys, so this finds the nearest number first. */
function buildNearestKey({ value, keys, matchMode }: Search): FormulaNode | null {
  if (keys.type !== 'reference' || value.type === 'string') return null;

  // An empty cell must be joined to the operator as 0.
  const bound = value.type === 'reference' ? buildTree`${value}+0` : value;

  return matchMode === MATCH_MODES.nextSmaller
    ? buildTree`SMALL(${keys},COUNTIF(${keys},"<="&${bound}))`
    : buildTree`LARGE(${keys},COUNTIF(${keys},">="&${bound}))`;
}

function buildPosition(search: Search): FormulaNode | null {
  const { value, keys, matchMode, searchMode } = search;
  if (isUnsortedApproximate(search)) {
    const nearestKey = buildNearestKey(search);
    return nearestKey && buildTree`MATCH(${nearestKey},${keys},0)`;
  }
  if (isLastMatch(search)) {
    if (!isColumnRange(keys) || !isSingleColumn(keys)) return null;
    return buildLastMatch(search, buildTree`ROW(${keys})-ROW(${getFirstCell(keys)})+1`);
  }
  if (matchMode === MATCH_MODES.nextSmaller && searchMode === SEARCH_MODES.binaryAscending) {
    return buildTree`MATCH(${value},${keys},1)`;
  }
  if (matchMode === MATCH_MODES.nextLarger && searchMode === SEARCH_MODES.binaryDescending) {
    return buildTree`MATCH(${value},${keys},-1)`;
  }
  if (searchMode === null || searchMode === SEARCH_MODES.last) return null;
  if (matchMode === MATCH_MODES.wildcard) return buildTree`MATCH(${value},${keys},0)`;

  if (matchMode !== MATCH_MODES.exact) return null;

  // Inside INDEX, operations on ranges need no Ctrl+Shift+Enter. Unlike XLOOKUP's exact mode,
  // MATCH expands wildcards.
  const evaluatedKeys = isComputedArray(keys) ? buildTree`INDEX(${keys},0)` : keys;
  return buildTree`MATCH(${escapeWildcards(value)},${evaluatedKeys},0)`;
}

/** `XLOOKUP(a,rows,XLOOKUP(b,columns,table))` is one INDEX with two positions. */
function buildTwoWayLookup(search: Search, results: FormulaNode): FormulaNode | null {
  const inner = matchCall(results, 'XLOOKUP');
  if (!inner || !isOmitted(inner[3])) return null;
  const innerSearch = readSearch(inner[0], inner[1], [inner[4], inner[5]]);
  if (isSingleRow(search.keys) === isSingleRow(innerSearch.keys)) return null;

  const [rowSearch, columnSearch] = isSingleRow(search.keys)
    ? [innerSearch, search]
    : [search, innerSearch];
  const row = buildPosition(rowSearch);
  const column = buildPosition(columnSearch);
  return row && column && buildTree`INDEX(${inner[2]},${row},${column})`;
}

function buildLookup(search: Search, results: FormulaNode): FormulaNode | null {
  const isHorizontal = isSingleRow(search.keys);
  const isVector = !isArray(results) || (isHorizontal ? isSingleRow : isSingleColumn)(results);
  if (isVector && isLastMatch(search)) return buildLastMatch(search, results);

  const position = buildPosition(search);
  if (!position) return null;
  if (isVector) return buildTree`INDEX(${results},${position})`;
  return isHorizontal
    ? buildTree`INDEX(${results},0,${position})`
    : buildTree`INDEX(${results},${position},0)`;
}

export const LOOKUP_REWRITE = restrictToMissingFunctions(
  compileCallRewrites({
    XLOOKUP([value, keys, results, notFoundValue, matchMode, searchMode], { root }) {
      // The older INDEX returns one value for an array of positions.
      if (isArray(value)) return null;

      const search = readSearch(value, keys, [matchMode, searchMode]);
      const lookup = buildTwoWayLookup(search, results) ?? buildLookup(search, results);
      if (!lookup) return null;
      if (isUnsortedApproximate(search)) return handleNotFound(lookup, notFoundValue, root);
      return isOmitted(notFoundValue) ? lookup : buildTree`IFNA(${lookup},${notFoundValue})`;
    },

    XMATCH([value, keys, matchMode, searchMode, omittedValue], { root }) {
      const search = readSearch(value, keys, [matchMode, searchMode]);
      const position = buildPosition(search);
      if (!position || !isUnsortedApproximate(search)) return position;
      return handleNotFound(position, omittedValue, root);
    },
  }),
);
