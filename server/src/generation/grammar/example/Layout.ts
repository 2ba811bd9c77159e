import type { CellPosition } from '../../../formula/evaluation/cellAddress.ts';
import type { FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, findNodes } from '../../../formula/syntax/traverse.ts';
import { FIRST_DATA_ROW } from '../semantics/rangeScope.ts';

export const MAX_ROW_COUNT = 5;
const MAX_COLUMN_COUNT = 8;

/** Cells that hold one kind of value: a column of data, a row of lookup keys, or one input cell. */
export interface Series {
  sheetName: string | null;
  positions: CellPosition[];
}

interface Block {
  sheetName: string | null;
  columnIndexes: number[];
  firstRow: number;
  lastRow: number;
}

function listIndexes(first: number, last: number, maxCount: number): number[] {
  return Array.from(
    { length: Math.min(last - first + 1, maxCount) },
    (_, offset) => first + offset,
  );
}

/** The cells of a formula's example, grouped into series. */
export class Layout {
  readonly series: Series[] = [];
  private readonly seriesByReference = new Map<ReferenceNode, Series[]>();

  constructor(
    tree: FormulaNode,
    private readonly isFillDown: boolean,
    private readonly rowCount: number,
  ) {
    const keyRanges = findCalls(tree, ['XLOOKUP', 'XMATCH']).map(({ args }) => args[1]);
    const entries = findNodes(tree, 'reference')
      .map((reference) => ({ reference, block: this.toBlock(reference) }))
      // Long columns come first, so that a cell inside one becomes part of it.
      .sort((left, right) => this.compareBlocks(left.block, right.block));

    for (const { reference, block } of entries) {
      const isKeyRow = block.firstRow === block.lastRow && keyRanges.includes(reference);
      const positionLists = isKeyRow ? [this.listRowPositions(block)] : this.listColumns(block);
      const series = positionLists.map((positions) => this.addSeries(block.sheetName, positions));
      this.seriesByReference.set(reference, series);
    }
  }

  /** The series that the references inside `node` read, without repetition. */
  findSeries(node: FormulaNode): Series[] {
    const references = findNodes(node, 'reference');
    return [...new Set(references.flatMap((found) => this.seriesByReference.get(found) ?? []))];
  }

  /** The series of a bare reference; none for any other node. */
  getSeries(node: FormulaNode | undefined): Series[] {
    return node?.type === 'reference' ? this.findSeries(node) : [];
  }

  /** True if `reference` follows the formula when it is filled down. */
  isMoving({ start, end = start }: ReferenceNode): boolean {
    return this.isFillDown && end.row?.isAbsolute === false;
  }

  private toBlock(reference: ReferenceNode): Block {
    const { start, end = start, qualifier } = reference;
    return {
      sheetName: qualifier?.name ?? null,
      columnIndexes: listIndexes(
        start.column?.index ?? 1,
        end.column?.index ?? 1,
        MAX_COLUMN_COUNT,
      ),
      firstRow: start.row?.index ?? FIRST_DATA_ROW,
      lastRow: this.isMoving(reference) ? Infinity : (end.row?.index ?? Infinity),
    };
  }

  private compareBlocks(left: Block, right: Block): number {
    const isSingleRow = (block: Block): number => Number(block.firstRow === block.lastRow);
    return isSingleRow(left) - isSingleRow(right) || left.firstRow - right.firstRow;
  }

  private listRowPositions({ columnIndexes, firstRow }: Block): CellPosition[] {
    return columnIndexes
      .slice(0, MAX_ROW_COUNT)
      .map((columnIndex) => ({ columnIndex, rowIndex: firstRow }));
  }

  private listColumns({ columnIndexes, firstRow, lastRow }: Block): CellPosition[][] {
    const rowIndexes = listIndexes(firstRow, lastRow, this.rowCount);
    return columnIndexes.map((columnIndex) =>
      rowIndexes.map((rowIndex) => ({ columnIndex, rowIndex })),
    );
  }

  /** Returns the existing series instead, if one holds the first of `positions`. */
  private addSeries(sheetName: string | null, positions: CellPosition[]): Series {
    const [first] = positions;
    const existing = this.series.find(
      (series) =>
        series.sheetName === sheetName &&
        series.positions.some(
          ({ columnIndex, rowIndex }) =>
            columnIndex === first?.columnIndex && rowIndex === first.rowIndex,
        ),
    );
    if (existing) return existing;

    const series = { sheetName, positions };
    this.series.push(series);
    return series;
  }
}

export function isHorizontal({ positions: [first, second] }: Series): boolean {
  return second !== undefined && first?.rowIndex === second.rowIndex;
}
