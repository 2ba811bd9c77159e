import { createCall, createName } from '../../../formula/syntax/builders.ts';
import { toColumnLetter } from '../../../formula/syntax/columnLetters.ts';
import type { FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, findNodes, getChildren, mapTree } from '../../../formula/syntax/traverse.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import type { PlacedFormula } from './anchorReferences.ts';
import { isVertical, LAST_ROW } from './areas.ts';
import { joinNodes } from './compileCondition.ts';
import { getStatedSpan } from './rangeScope.ts';
import { assertValid, type Reading } from './Reading.ts';
import { NON_ELEMENTWISE_FUNCTIONS } from './templates.ts';

// Turns a formula that is filled down into one formula that computes every row.

const JUNCTION_OPERATORS: Partial<Record<string, '*' | '+'>> = { AND: '*', OR: '+' };

function isMoving(node: FormulaNode): node is ReferenceNode {
  return node.type === 'reference' && (node.end ?? node.start).row?.isAbsolute === false;
}

function hasMovingReference(node: FormulaNode): boolean {
  return isMoving(node) || getChildren(node).some(hasMovingReference);
}

/** Null if the rows are open-ended. */
function findLastRow(firstRow: number, reading: Reading): number | null {
  const spans = [
    ...reading.getFacts('mention'),
    ...reading.getFacts('declaration'),
    ...reading.getFacts('destination'),
  ]
    .flatMap(({ area }) =>
      area && area.sheetName === null && area.firstRow === firstRow && area.lastRow !== firstRow
        ? area
        : [],
    )
    .filter(
      (area) =>
        reading.rowColumns.some(({ firstColumn }) => firstColumn === area.firstColumn) ||
        !isVertical(area),
    );
  return (getStatedSpan(reading, null) ?? spans[0])?.lastRow ?? null;
}

function toRange({ start, end = start }: ReferenceNode, lastRow: number): ReferenceNode {
  return { type: 'reference', start, end: { ...end, row: { index: lastRow, isAbsolute: false } } };
}

/** AND and OR reduce an array to one value, so they become products and sums. */
function expandOperations(tree: FormulaNode, lastRow: number): FormulaNode {
  return mapTree(tree, (node) => {
    if (isMoving(node)) return toRange(node, lastRow);

    const operator = node.type === 'call' ? JUNCTION_OPERATORS[node.name] : undefined;
    if (!operator || node.type !== 'call') return node;
    const junction = joinNodes(operator, node.args);
    return operator === '+' ? buildTree`${junction}>0` : junction;
  });
}

/** Passes the cells of each row to a LAMBDA, for functions that do not work on arrays. */
function mapRows(tree: FormulaNode, moving: ReferenceNode[], lastRow: number): FormulaNode {
  const getName = ({ start, end }: ReferenceNode): string =>
    end ? 'row_values' : `${toColumnLetter(start.column?.index ?? 1).toLowerCase()}_value`;
  const references = [
    ...new Map(
      moving.map((reference) => [JSON.stringify([reference.start, reference.end]), reference]),
    ).values(),
  ];
  const isRowRange = references.some(({ end }) => end);
  assertValid(!isRowRange || references.length === 1, 'a row range beside other cells');

  const body = mapTree(tree, (node) => (isMoving(node) ? createName(getName(node)) : node));
  const lambda = createCall('LAMBDA', [
    ...references.map((reference) => createName(getName(reference))),
    body,
  ]);
  return createCall(isRowRange ? 'BYROW' : 'MAP', [
    ...references.map((reference) => toRange(reference, lastRow)),
    lambda,
  ]);
}

function guardEmptyRows(tree: FormulaNode, first: ReferenceNode): FormulaNode {
  const [condition] = tree.type === 'call' && tree.name === 'IF' ? tree.args : [];
  const isGuarded =
    condition?.type === 'binary' &&
    condition.right.type === 'string' &&
    condition.right.value === '';
  if (isGuarded) return tree;
  return first.end
    ? buildTree`IF(COUNTA(${first})=0,"",${tree})`
    : buildTree`IF(${first}="","",${tree})`;
}

export function spillRows(placed: PlacedFormula, reading: Reading): PlacedFormula {
  const isRequired = reading.isFunctionRequired('ARRAYFORMULA');
  if (!isRequired && reading.getFacts('spill').length === 0) return placed;
  if (placed.placementKind === 'spill' && !isRequired) return placed;

  const moving = findNodes(placed.tree, 'reference').filter(isMoving);
  const [first] = moving;
  const firstRow = first?.start.row?.index;
  const isOneRow = moving.every(
    ({ start }) => start.row?.index === firstRow && !start.row?.isAbsolute,
  );
  assertValid(
    first && firstRow && isOneRow && placed.placementKind === 'fillDown',
    'no calculation of a single row',
  );

  const { target } = reading.dialect;
  const statedLastRow = findLastRow(firstRow, reading);
  assertValid(
    target === 'sheets' || (statedLastRow !== null && !isRequired),
    'an open-ended spill outside Sheets',
  );

  const needsGuard = reading.takeOption('skipsBlanks') || statedLastRow === null;
  const rowTree = needsGuard ? guardEmptyRows(placed.tree, first) : placed.tree;
  const isElementwise =
    moving.every(({ end }) => !end) &&
    !(rowTree.type === 'call' && rowTree.name === 'AND') &&
    findCalls(rowTree, NON_ELEMENTWISE_FUNCTIONS).every(
      (call) => call.name in JUNCTION_OPERATORS || !hasMovingReference(call),
    );

  const lastRow = statedLastRow ?? LAST_ROW;
  const tree = isElementwise
    ? expandOperations(rowTree, lastRow)
    : mapRows(rowTree, moving, lastRow);
  const isWrapped = target === 'sheets' && (isElementwise || isRequired);
  return { tree: isWrapped ? createCall('ARRAYFORMULA', [tree]) : tree, placementKind: 'spill' };
}
