import { isDeepStrictEqual } from 'node:util';
import { ERROR_TYPE_SET, type ErrorType } from '@univerjs/engine-formula';
import { createCall } from '../syntax/builders.ts';
import type { FormulaNode, ReferenceNode } from '../syntax/nodes.ts';
import { parseFormula } from '../syntax/parseFormula.ts';
import { printFormula } from '../syntax/printFormula.ts';
import { findNodes } from '../syntax/traverse.ts';
import { type CellPosition, DEFAULT_POSITION, parseAddress } from './cellAddress.ts';
import { trimEmptyRows } from './cellValues.ts';
import { createEngineWorkbook, type EngineWorkbook, type SheetLayout } from './engineWorkbook.ts';
import { isSupportedByEngine } from './engineSupport.ts';
import { applyEngineWorkarounds } from './engineWorkarounds.ts';
import { canDependOnSheetSize, clampOpenRanges, findOpenRanges } from './openRanges.ts';
import { findReferencedSheet } from './referencedSheet.ts';
import type { EvaluationRequest, EvaluationResult, SheetData } from './types.ts';

/** The numbers of empty rows and columns after the last used cell. */
const SMALL_PADDING_COUNT = 3;
const LARGE_PADDING_COUNT = 10;

/** The formula's own sheet comes first, and exists even if the request has no cells for it. */
function orderSheets(sheets: SheetData[]): SheetData[] {
  const ownSheet = sheets.find((sheet) => sheet.name === null) ?? { name: null, cells: {} };
  return [ownSheet, ...sheets.filter((sheet) => sheet !== ownSheet)];
}

function layOutSheets(
  request: EvaluationRequest,
  openRanges: ReferenceNode[],
  paddingCount: number,
): SheetLayout[] {
  const rangeStarts = openRanges.map(({ start }) => ({
    rowIndex: start.row?.index ?? 1,
    columnIndex: start.column?.index ?? 1,
  }));
  const sheets = orderSheets(request.sheets);

  return sheets.map((sheet) => {
    // Unless they are tables, sheets have one size, so that whole columns of two sheets align.
    const measuredSheets = request.endsAtLastRow ? [sheet] : sheets;
    const addresses = measuredSheets.flatMap(({ cells }) => Object.keys(cells));
    const positions = [...addresses.map(parseAddress), ...rangeStarts];
    return {
      ...sheet,
      rowCount: Math.max(2, ...positions.map(({ rowIndex }) => rowIndex)) + paddingCount,
      columnCount: Math.max(1, ...positions.map(({ columnIndex }) => columnIndex)) + paddingCount,
    };
  });
}

async function evaluateTree(
  workbook: EngineWorkbook,
  sheets: SheetLayout[],
  sourceTree: FormulaNode | null,
  position: CellPosition,
): Promise<EvaluationResult> {
  // These are tested first, because an IFERROR in the formula would hide the engine's error.
  if (!sourceTree || !isSupportedByEngine(sourceTree)) return { status: 'unavailable' };
  const references = findNodes(sourceTree, 'reference');
  if (!references.every((reference) => findReferencedSheet(reference, sheets))) {
    return { status: 'error', errorValue: '#REF!' };
  }

  const tree = applyEngineWorkarounds(clampOpenRanges(sourceTree, sheets));
  const rows = await workbook.computeFormula(printFormula(tree, 'excel'), position);
  if (!rows) return { status: 'unavailable' };

  const values = rows.flat();
  const errorValue = values.find((value) => ERROR_TYPE_SET.has(value as ErrorType));
  if (errorValue) return { status: 'error', errorValue: String(errorValue) };
  if (!values.includes(0)) return { status: 'computed', rows };

  // The engine reports an empty cell as 0.
  const blankTest = printFormula(createCall('ISBLANK', [tree]), 'excel');
  const blankRows = await workbook.computeFormula(blankTest, position);
  return {
    status: 'computed',
    rows: rows.map((row, rowIndex) =>
      row.map((value, columnIndex) =>
        value === 0 && blankRows?.[rowIndex]?.[columnIndex] === true ? null : value,
      ),
    ),
  };
}

async function evaluateTrees(
  trees: (FormulaNode | null)[],
  sheets: SheetLayout[],
  { position: firstPosition = DEFAULT_POSITION, isFillDown }: EvaluationRequest,
): Promise<EvaluationResult[]> {
  const workbook = createEngineWorkbook(sheets);
  const results: EvaluationResult[] = [];

  for (const [index, tree] of trees.entries()) {
    const rowIndex = firstPosition.rowIndex + (isFillDown ? index : 0);
    const position = { ...firstPosition, rowIndex };
    const result = await evaluateTree(workbook, sheets, tree, position);
    if (isFillDown && result.status === 'computed') {
      workbook.setCellValue(position, result.rows[0]?.[0] ?? 0);
    }
    results.push(result);
  }

  workbook.disposeWorkbook();
  return results;
}

/** Compares the results of one formula on two sheet sizes. */
function reconcileResults(result: EvaluationResult, other?: EvaluationResult): EvaluationResult {
  if (isDeepStrictEqual(result, other)) return result;
  if (result.status === 'computed' && other?.status === 'computed') {
    const rows = trimEmptyRows(result.rows);
    if (isDeepStrictEqual(rows, trimEmptyRows(other.rows))) return { status: 'computed', rows };
  }
  return { status: 'sizeDependent' };
}

/**
 * A real sheet has up to a million rows, and ours a few. A formula that could count the empty
 * ones is therefore evaluated on two sizes, and has a value only if both agree.
 */
export async function evaluateWorkbook(request: EvaluationRequest): Promise<EvaluationResult[]> {
  const trees = request.formulas.map((formula) => {
    const parsed = parseFormula(formula, 'excel');
    return 'tree' in parsed ? parsed.tree : null;
  });
  const openRanges = trees.flatMap((tree) => (tree ? findOpenRanges(tree) : []));

  function evaluateWithPadding(paddingCount: number): Promise<EvaluationResult[]> {
    const sheets = layOutSheets(request, openRanges, paddingCount);
    return evaluateTrees(trees, sheets, request);
  }

  if (request.endsAtLastRow) return evaluateWithPadding(0);
  const results = await evaluateWithPadding(SMALL_PADDING_COUNT);
  if (!trees.some((tree) => tree && canDependOnSheetSize(tree))) return results;

  const otherResults = await evaluateWithPadding(LARGE_PADDING_COUNT);
  return results.map((result, index) => reconcileResults(result, otherResults[index]));
}
