import {
  createBinary,
  createBoolean,
  createCall,
  createEmpty,
  createNumber,
} from '../../../formula/syntax/builders.ts';
import type { FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';
import { assertValid, type Reading } from './Reading.ts';

const MATCH_MODES = { exact: 0, smaller: -1, larger: 1, wildcard: 2 };
const SEARCH_FROM_END = -1;

/** The compiled parts of a lookup. Several conditions are a search for 1 in their mask. */
export interface Search {
  key: FormulaNode;
  keys: FormulaNode;
  results: FormulaNode;
  mode: keyof typeof MATCH_MODES;
  findsLast: boolean;
}

export function catchError(node: FormulaNode, fallback: FormulaNode | undefined): FormulaNode {
  return fallback ? createCall('IFERROR', [node, fallback]) : node;
}

function createXlookup(
  { key, keys, results, mode, findsLast }: Search,
  fallback?: FormulaNode,
): FormulaNode {
  const args = [key, keys, results];
  const needsMode = mode !== 'exact' || findsLast;
  if (fallback || needsMode) args.push(fallback ?? createEmpty());
  if (needsMode) args.push(createNumber(MATCH_MODES[mode]));
  if (findsLast) args.push(createNumber(SEARCH_FROM_END));
  return createCall('XLOOKUP', args);
}

/** VLOOKUP or HLOOKUP over the block from the keys to the results. */
function createTableLookup(
  name: string,
  { key, keys, results, mode, findsLast }: Search,
): FormulaNode {
  assertValid(
    keys.type === 'reference' && results.type === 'reference' && !findsLast,
    `no form of ${name}`,
  );

  const getIndex = ({ start }: ReferenceNode): number =>
    (name === 'VLOOKUP' ? start.column : start.row)?.index ?? 0;
  const offset = getIndex(results) - getIndex(keys);
  assertValid(offset >= 0, `${name} cannot return what precedes its keys`);

  const table = { ...keys, end: results.end };
  return createCall(name, [
    key,
    table,
    createNumber(offset + 1),
    createBoolean(mode === 'smaller'),
  ]);
}

function createIndexMatch({ key, keys, results, mode }: Search): FormulaNode {
  const position = createCall('MATCH', [key, keys, createNumber(mode === 'smaller' ? 1 : 0)]);
  return createCall('INDEX', [results, position]);
}

/** LOOKUP skips the errors of 1/FALSE and, never finding 2, stops at the last 1. */
function createLastMatch({ key, keys, results, mode }: Search): FormulaNode {
  assertValid(mode === 'exact', 'no inexact last match without XLOOKUP');

  const mask = keys.type === 'reference' ? createBinary('=', keys, key) : keys;
  return createCall('LOOKUP', [createNumber(2), createBinary('/', createNumber(1), mask), results]);
}

/** XLOOKUP, which translation rewrites where needed, unless the description wants another form. */
export function compileSearch(
  search: Search,
  fallback: FormulaNode | undefined,
  reading: Reading,
): FormulaNode {
  const tableFunction = ['VLOOKUP', 'HLOOKUP'].find((name) => reading.isFunctionRequired(name));
  const wantsIndex = reading.isFunctionForbidden('XLOOKUP') || reading.isFunctionRequired('INDEX');
  if (!tableFunction && !wantsIndex) return createXlookup(search, fallback);

  assertValid(search.mode !== 'larger', 'no next larger key without XLOOKUP');
  if (search.mode === 'smaller') reading.addNote('needs_ascending_keys');

  if (tableFunction) return catchError(createTableLookup(tableFunction, search), fallback);
  return catchError(
    search.findsLast ? createLastMatch(search) : createIndexMatch(search),
    fallback,
  );
}
