import { getScalarOperands } from '../../rules/arrayEvaluation.ts';
import { isBranch } from '../../rules/callShape.ts';
import { createCell, createNumber } from '../../syntax/builders.ts';
import type { CallNode, FormulaNode, ReferenceNode } from '../../syntax/nodes.ts';
import { findNodes, mapChildren } from '../../syntax/traverse.ts';
import { applyDefault, isEmptyString, matchCall, readNumber } from '../engine/operands.ts';
import { anchorReferences, getFirstCell, isColumnRange } from '../engine/ranges.ts';
import { isArray, isSingleColumn } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import { buildItem } from './listFormulas.ts';
import { isPlainRange, readList, type List } from './readList.ts';

const DEFAULT_COUNTER_CELL = createCell('$A$2');

function releaseRow(cell: ReferenceNode): ReferenceNode {
  const { column, row } = cell.start;
  return { ...cell, start: { column, row: row && { ...row, isAbsolute: false } } };
}

/** `ROWS($A$2:$A2)` is 1 in the first cell, and grows as the formula is filled down. */
function buildCounter(tree: FormulaNode): FormulaNode {
  const range = findNodes(tree, 'reference').find((node) => isColumnRange(node) && node.start.row);
  const cell = range && isColumnRange(range) ? getFirstCell(range) : DEFAULT_COUNTER_CELL;
  return buildTree`ROWS(${{ ...cell, end: releaseRow(cell).start }})`;
}

/** The cells below the end of the result stay empty. */
function limitRows(item: FormulaNode, counter: FormulaNode, maxCount?: FormulaNode): FormulaNode {
  return maxCount ? buildTree`IF(${counter}>${maxCount},"",${item})` : item;
}

function fillList(list: List, counter: FormulaNode): FormulaNode {
  const { emptyValue, maxCount } = list;
  const fallback =
    emptyValue && !isEmptyString(emptyValue) ? buildTree`IF(${counter}=1,${emptyValue},"")` : '';
  return limitRows(buildTree`IFERROR(${buildItem(list, counter)},${fallback})`, counter, maxCount);
}

function readRootList(tree: FormulaNode): List | null {
  const [value, fallback] = matchCall(tree, 'IFERROR') ?? [];
  const list = readList(value ?? tree);
  if (!list || isPlainRange(list) || !isSingleColumn(list.values)) return null;
  return { ...list, emptyValue: list.emptyValue ?? fallback };
}

function buildSequenceItem(
  start: FormulaNode,
  step: FormulaNode,
  counter: FormulaNode,
): FormulaNode {
  const isCounter = readNumber(start, 1) === 1 && readNumber(step, 1) === 1;
  if (isCounter) return counter;
  const one = createNumber(1);
  return buildTree`${applyDefault(start, one)}+(${counter}-1)*${applyDefault(step, one)}`;
}

/** Replaces each column that `tree` processes element by element with its current element. */
function fillElementwise(tree: FormulaNode, counter: FormulaNode): FormulaNode {
  let maxCount: FormulaNode | undefined;

  function selectElement(node: FormulaNode): FormulaNode {
    if (!isArray(node)) return node;
    if (isColumnRange(node)) return releaseRow(getFirstCell(node));
    if (node.type === 'array') {
      maxCount = createNumber(node.rows.length);
      return buildTree`INDEX(${node},${counter})`;
    }
    const sequence = matchCall(node, 'SEQUENCE');
    if (sequence) {
      maxCount = sequence[0];
      return buildSequenceItem(sequence[2], sequence[3], counter);
    }

    const branches =
      node.type === 'call' ? node.args.filter((_, index) => isBranch(node, index)) : [];
    const operands = [...getScalarOperands(node, 'excel'), ...branches];
    const element = mapChildren(node, (child) =>
      operands.includes(child) ? selectElement(child) : child,
    );
    return isArray(element) ? rejectNode(node) : element;
  }

  const element = selectElement(tree);
  return limitRows(element, counter, maxCount);
}

/** Converts a formula that spills down one column to one that gives a row when filled down. */
export function convertToFillDown(spillingTree: FormulaNode): FormulaNode {
  if (!isSingleColumn(spillingTree)) {
    // The diagnostic names the function that spills, not an IFERROR around it.
    const isWrapper = ({ name }: CallNode): boolean => ['IF', 'IFERROR', 'IFNA'].includes(name);
    const source = findNodes(spillingTree, 'call').find(
      (call) => isArray(call) && !isWrapper(call),
    );
    return rejectNode(source ?? spillingTree);
  }

  const tree = anchorReferences(spillingTree);
  const counter = buildCounter(tree);
  const list = readRootList(tree);
  return list ? fillList(list, counter) : fillElementwise(tree, counter);
}
