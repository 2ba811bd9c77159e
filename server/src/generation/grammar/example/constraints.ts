import { getCriteria } from '../../../formula/catalog/parameters.ts';
import { splitCriterion } from '../../../formula/rules/regionalText.ts';
import { createBinary, createNumber, createString } from '../../../formula/syntax/builders.ts';
import { getNumberValue, isOmitted } from '../../../formula/syntax/literals.ts';
import type { CallNode, ComparisonOperator, FormulaNode } from '../../../formula/syntax/nodes.ts';
import { isComparisonOperator } from '../../../formula/syntax/precedence.ts';
import { findCalls, findNodes, getChildren, mapTree } from '../../../formula/syntax/traverse.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import type { Layout, Series } from './Layout.ts';

/** `key` takes its values from `source`, so that a lookup or a criterion finds them. */
export interface Link {
  key: Series;
  source: Series;
  isApproximate: boolean;
}

export interface Constraints {
  /** Conditions on one row. Some rows of the example must pass them and some must not. */
  tests: FormulaNode[];
  links: Link[];
  /** Searched by a lookup, so each value occurs once. */
  keyColumns: Set<Series>;
  /** Hold the ascending thresholds of an approximate lookup. */
  thresholdColumns: Set<Series>;
  /** Grouped or deduplicated, so some values occur more than once. */
  groupColumns: Set<Series>;
  /** True if the formula has a result for a key that is not found. */
  handlesMissingKey: boolean;
}

type Match = [range: FormulaNode, key: FormulaNode];

const TEST_FUNCTIONS = ['ISNUMBER', 'ISEVEN', 'ISODD', 'EXACT'];
const GROUPING_FUNCTIONS = ['UNIQUE', 'MODE'];

function toWildcardTest(range: FormulaNode, criterion: string): FormulaNode {
  const fragment = criterion.replace(/~(.)|\*/g, '$1');
  const hasPrefix = criterion.startsWith('*');
  const hasSuffix = /[^~]\*$/.test(criterion);

  if (hasPrefix && hasSuffix) return buildTree`ISNUMBER(SEARCH(${fragment},${range}))`;
  if (hasPrefix) return buildTree`RIGHT(${range},${fragment.length})=${fragment}`;
  if (hasSuffix) return buildTree`LEFT(${range},${fragment.length})=${fragment}`;
  return createBinary('=', range, createString(fragment));
}

/** The condition on `range` that a criterion such as `">"&H1` or `"*a*"` stands for. */
function toTest(range: FormulaNode, criterion: FormulaNode): FormulaNode {
  if (criterion.type === 'binary' && criterion.left.type === 'string') {
    const operator = splitCriterion(criterion.left.value).operator || '=';
    return createBinary(operator as ComparisonOperator, range, criterion.right);
  }
  if (criterion.type !== 'string') return createBinary('=', range, criterion);

  const { operator, operand } = splitCriterion(criterion.value);
  if (operand !== '' && Number.isFinite(Number(operand))) {
    const comparison = (operator || '=') as ComparisonOperator;
    return createBinary(comparison, range, createNumber(Number(operand)));
  }
  const test = toWildcardTest(range, operand);
  return operator === '<>' ? buildTree`NOT(${test})` : test;
}

function isTest(node: FormulaNode): boolean {
  if (node.type === 'binary') return isComparisonOperator(node.operator);
  if (node.type !== 'call') return false;
  return node.name === 'NOT' ? node.args.every(isTest) : TEST_FUNCTIONS.includes(node.name);
}

/** Returns the innermost tests only, such as both comparisons of `(A="x")+(B="y")>0`. */
function findTests(node: FormulaNode): FormulaNode[] {
  const isNegation = node.type === 'call' && node.name === 'NOT';
  const innerTests = isNegation && isTest(node) ? [] : getChildren(node).flatMap(findTests);
  const impliedTests = node.type === 'call' ? findImpliedTests(node) : [];
  const tests = [...impliedTests, ...innerTests];
  return tests.length === 0 && isTest(node) ? [node] : tests;
}

function listCriteria(call: CallNode): Match[] {
  return getCriteria(call).flatMap((criterion): Match[] => {
    const range = call.args[call.args.indexOf(criterion) - 1];
    return range ? [[range, criterion]] : [];
  });
}

/** The comparisons that a function makes without an operator. */
function findImpliedTests(call: CallNode): FormulaNode[] {
  const [subject, ...others] = call.args;
  if (!subject) return [];
  if (call.name === 'COUNTBLANK') return [buildTree`${subject}=""`];
  if (call.name === 'SWITCH') {
    const cases = others.filter((_, index) => index % 2 === 0 && index < others.length - 1);
    return cases.map((found) => createBinary('=', subject, found));
  }

  const [bound] = others;
  const isBounded = /^M(IN|AX)$/.test(call.name) && bound && getNumberValue(bound) !== null;
  if (isBounded) return [createBinary('>', subject, bound)];
  return listCriteria(call).flatMap(([range, criterion]) =>
    criterion.type === 'reference' ? [] : toTest(range, criterion),
  );
}

/** A test of a looked-up value is a test of the column that it comes from. */
function replaceLookups(test: FormulaNode): FormulaNode {
  return mapTree(test, (node) => {
    if (node.type !== 'call') return node;
    if (node.name === 'XLOOKUP') return node.args[2] ?? node;
    return node.name === 'INDEX' ? (node.args[0] ?? node) : node;
  });
}

export function isBlankTest(test: FormulaNode): boolean {
  return findNodes(test, 'string').some(({ value }) => value === '');
}

/** Links the cell or range `keyNode` to the range that is compared with it. */
function addMatch([range, keyNode]: Match, layout: Layout, constraints: Constraints): void {
  const [source] = layout.getSeries(range);
  const [key] = layout.getSeries(keyNode);
  if (!source || !key) return;

  if (key !== source) constraints.links.push({ key, source, isApproximate: false });
  if (key === source || key.positions.length === 1) constraints.groupColumns.add(source);
}

/** Returns null unless `test` is `range=cell`. */
function toMatch(test: FormulaNode): Match | null {
  if (test.type !== 'binary' || test.operator !== '=') return null;

  const { left, right } = test;
  const isRangeAndCell =
    left.type === 'reference' && left.end && right.type === 'reference' && !right.end;
  return isRangeAndCell ? [left, right] : null;
}

/** `B2:B9<>""` beside another test of B only keeps empty rows out, which teaches nothing. */
function isGuard(test: FormulaNode, tests: FormulaNode[], layout: Layout): boolean {
  if (test.type !== 'binary' || test.operator !== '<>' || !isBlankTest(test)) return false;

  const [series] = layout.getSeries(test.left);
  return tests.some(
    (other) => !isBlankTest(other) && series && layout.findSeries(other).includes(series),
  );
}

function addLookup({ args }: CallNode, layout: Layout, constraints: Constraints): void {
  const [keyNode, keys, , , matchMode] = args;
  const [source] = layout.getSeries(keys);
  if (!keyNode || !keys || !source) return;

  const isApproximate = Math.abs(getNumberValue(matchMode) ?? 0) === 1;
  (isApproximate ? constraints.thresholdColumns : constraints.keyColumns).add(source);

  const [key] = layout.findSeries(keyNode);
  if (key && key !== source) constraints.links.push({ key, source, isApproximate });
  if (!key && !isApproximate) constraints.tests.push(toTest(keys, keyNode));
}

/** `tree` has passed through normalizeLookups. */
export function findConstraints(tree: FormulaNode, layout: Layout): Constraints {
  const tests = findTests(tree).map(replaceLookups);
  const lookups = findCalls(tree, ['XLOOKUP', 'XMATCH']);
  const groupedNodes = findCalls(tree, GROUPING_FUNCTIONS).flatMap(({ args }) => args[0] ?? []);
  const constraints: Constraints = {
    tests: tests.filter((test) => !toMatch(test) && !isGuard(test, tests, layout)),
    links: [],
    keyColumns: new Set(),
    thresholdColumns: new Set(),
    groupColumns: new Set(groupedNodes.flatMap((node) => layout.findSeries(node).slice(0, 1))),
    handlesMissingKey:
      findCalls(tree, ['IFERROR', 'IFNA', 'COUNTIF', 'ISNUMBER']).length > 0 ||
      lookups.some(({ args }) => !isOmitted(args[3])),
  };

  const matches = [...tests.map(toMatch), ...findNodes(tree, 'call').flatMap(listCriteria)];
  for (const match of matches) {
    if (match) addMatch(match, layout, constraints);
  }
  for (const lookup of lookups) addLookup(lookup, layout, constraints);
  return constraints;
}
