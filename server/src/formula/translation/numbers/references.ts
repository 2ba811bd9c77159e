import { isScalarParameter } from '../../catalog/parameters.ts';
import { inferShapes } from '../../rules/shape.ts';
import type { FormulaNode, Qualifier, TableReferenceNode } from '../../syntax/nodes.ts';
import { findNodes, getChildren, mapChildren, mapTree } from '../../syntax/traverse.ts';
import { isSameTree, matchCall, readNumber } from '../engine/operands.ts';
import {
  expandToWholeColumns,
  isOpenEnded,
  isWholeColumn,
  LAST_ROW_INDEX,
  type ColumnRange,
} from '../engine/ranges.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import { findHeaderDependentColumn } from './headerRow.ts';

const FIRST_BODY_ROW_INDEX = 2;
const DEFAULT_TABLE_NAME_PATTERN = /^Table \d+$/i;

function selectBodyRows(range: ColumnRange): ColumnRange {
  const start = { ...range.start, row: { index: FIRST_BODY_ROW_INDEX, isAbsolute: true } };
  const end = { ...range.end, row: { index: LAST_ROW_INDEX, isAbsolute: true } };
  return { ...range, start, end };
}

/** `COUNTA(B:B)-1` subtracts the header, which Numbers' column does not contain. */
function replaceHeaderSubtraction(node: FormulaNode): FormulaNode {
  if (node.type !== 'binary' || node.operator !== '-' || readNumber(node.right) !== 1) return node;
  const column = matchCall(node.left, 'COUNTA')?.[0];
  const countsColumn = column && isSameTree(node.left, buildTree`COUNTA(${column})`);
  return countsColumn && isWholeColumn(column)
    ? buildTree`COUNTA(${selectBodyRows(column)})`
    : node;
}

/** A header name means the current row only outside functions that take a range, such as SUM. */
function rejectAggregatedRowReference(node: FormulaNode, isCurrentRow = true): void {
  if (node.type === 'tableReference' && node.specifiers.includes('thisRow') && !isCurrentRow) {
    rejectNode(node);
  }
  for (const [index, child] of getChildren(node).entries()) {
    const takesOneValue = node.type !== 'call' || isScalarParameter(node.name, index, 'numbers');
    rejectAggregatedRowReference(child, isCurrentRow && takesOneValue);
  }
}

function convertTableReference(node: TableReferenceNode): FormulaNode {
  const [name, lastName] = node.columnNames;
  const isBodyColumn = node.specifiers.every((specifier) =>
    ['data', 'thisRow'].includes(specifier),
  );
  if (!name || lastName || !isBodyColumn) return rejectNode(node);

  const header: FormulaNode = { type: 'name', name };
  if (!node.tableName) return header;
  return { ...header, qualifier: { delimiter: '::', name: node.tableName } };
}

function convertReference(node: FormulaNode): FormulaNode {
  if (node.type === 'tableReference') return convertTableReference(node);
  if (node.type !== 'reference') return node;
  if (node.qualifier?.containerName || node.qualifier?.lastSheetName) return rejectNode(node);

  const qualifier: Qualifier | undefined = node.qualifier && { ...node.qualifier, delimiter: '::' };
  if (!isOpenEnded(node)) return { ...node, qualifier };
  if (node.start.row?.index !== FIRST_BODY_ROW_INDEX) return rejectNode(node);
  return { ...expandToWholeColumns(node), qualifier };
}

/** A sheet name becomes a table name, and a table is taken to have one header row. */
export function convertReferencesFromCanonical(canonicalTree: FormulaNode): FormulaNode {
  rejectAggregatedRowReference(canonicalTree);
  const tree = mapTree(canonicalTree, replaceHeaderSubtraction);
  const headerDependentColumn = findHeaderDependentColumn(tree);
  return headerDependentColumn
    ? rejectNode(headerDependentColumn)
    : mapTree(tree, convertReference);
}

/** A table with its default name is known by the name of its sheet. */
function getSheetName({ name, containerName }: Qualifier): string {
  return containerName && DEFAULT_TABLE_NAME_PATTERN.test(name) ? containerName : name;
}

function rejectSheetNameCollision(tree: FormulaNode): void {
  const tablesBySheetName = new Map<string, string>();
  for (const reference of findNodes(tree, 'reference')) {
    if (!reference.qualifier) continue;
    const sheetName = getSheetName(reference.qualifier);
    const table = [reference.qualifier.containerName, reference.qualifier.name].join('::');
    if ((tablesBySheetName.get(sheetName) ?? table) !== table) rejectNode(reference);
    tablesBySheetName.set(sheetName, table);
  }
}

/** A column that is used as one value means the current row: row 2, to be filled down. */
export function resolveCurrentRow(tree: FormulaNode): FormulaNode {
  const getShape = inferShapes(tree, 'numbers');

  function resolveNode(node: FormulaNode): FormulaNode {
    if (getShape(node).kind !== 'scalar') return mapChildren(node, resolveNode);
    if (node.type === 'name' && node.qualifier) return rejectNode(node);
    if (!isWholeColumn(node)) return mapChildren(node, resolveNode);
    const row = { index: FIRST_BODY_ROW_INDEX, isAbsolute: false };
    return { type: 'reference', qualifier: node.qualifier, start: { ...node.start, row } };
  }
  return resolveNode(tree);
}

export function convertReferencesToCanonical(tree: FormulaNode): FormulaNode {
  rejectSheetNameCollision(tree);
  const dependsOnHeader = findHeaderDependentColumn(tree) !== null;

  return mapTree(tree, (node): FormulaNode => {
    if (node.type === 'name' && node.qualifier) {
      const tableName = node.qualifier.name;
      if (/\s/.test(tableName)) return rejectNode(node);
      return { type: 'tableReference', tableName, specifiers: [], columnNames: [node.name] };
    }
    if (node.type !== 'reference') return node;

    const range = dependsOnHeader && isWholeColumn(node) ? selectBodyRows(node) : node;
    if (!node.qualifier) return range;
    return { ...range, qualifier: { delimiter: '!', name: getSheetName(node.qualifier) } };
  });
}
