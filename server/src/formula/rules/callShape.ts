import { isScalarParameter } from '../catalog/parameters.ts';
import type { Target } from '../dialect.ts';
import { getNumberValue, isOmitted } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { countCaptureGroups } from './regexStructure.ts';
import {
  broadcastShapes,
  createShape,
  isMultiValue,
  SCALAR_SHAPE,
  stackShapes,
  UNKNOWN_SHAPE,
  type Shape,
  type ShapeGetter,
} from './shapeTypes.ts';

const DATA_SIZED_FUNCTIONS = new Set(
  `ARRAY_CONSTRAIN EXPAND GROUPBY IMPORTDATA IMPORTFEED IMPORTHTML LINEST LOGEST MINVERSE MUNIT
  PIVOTBY QUERY STOCKHISTORY WRAPCOLS WRAPROWS`.split(/\s+/),
);

const UNKNOWN_RESULT_FUNCTIONS = new Set(
  `FILTERXML GOOGLEFINANCE GROWTH IMPORTXML LAMBDA LAMBDA.APPLY REDUCE REGEX.EXTRACT
  TREND`.split(/\s+/),
);

const SELECTING_FUNCTIONS = new Set(['CHOOSE', 'IF', 'IFS', 'SWITCH']);

/** True for a branch of IF or a similar function, which is passed through unchanged. */
export function isBranch(call: CallNode, index: number): boolean {
  if (call.name === 'IFS') return index % 2 === 1;
  if (call.name === 'SWITCH')
    return index > 0 && (index % 2 === 0 || index === call.args.length - 1);
  return ['CHOOSE', 'IF', 'IFERROR', 'IFNA'].includes(call.name) && index > 0;
}

export function inferCallShape(call: CallNode, target: Target, getShape: ShapeGetter): Shape {
  if (DATA_SIZED_FUNCTIONS.has(call.name)) return createShape(null, null);
  if (UNKNOWN_RESULT_FUNCTIONS.has(call.name)) return { ...UNKNOWN_SHAPE, isReference: false };

  const shapes = call.args.map((argument) => getShape(argument));
  if (SELECTING_FUNCTIONS.has(call.name)) return inferSelectionShape(call, shapes);

  const elementwiseShape = broadcastShapes(
    shapes.filter((_, index) => isScalarParameter(call.name, index, target)),
  );
  if (call.name === 'REGEXEXTRACT' && elementwiseShape.kind === 'scalar') {
    return inferExtractionShape(call, target);
  }
  // With an array argument these give an array of references, which SUMIF and SUBTOTAL accept.
  const keepsReferences = call.name === 'INDIRECT' || call.name === 'OFFSET';
  if (isMultiValue(elementwiseShape) && keepsReferences) return UNKNOWN_SHAPE;

  const referenceShape = isMultiValue(elementwiseShape) ? null : inferReferenceShape(call, shapes);
  return referenceShape ?? inferArrayShape(call, shapes) ?? elementwiseShape;
}

function inferSelectionShape(call: CallNode, shapes: Shape[]): Shape {
  const shape = broadcastShapes(shapes);
  if (shapes.some((test, index) => !isBranch(call, index) && isMultiValue(test))) return shape;

  const branches = shapes.filter((_, index) => isBranch(call, index));
  const isReference = branches.some((branch) => branch.isReference);
  if (shape.kind === 'unknown') return { ...shape, isReference };

  const tables = branches.filter(isMultiValue);
  return createShape(
    tables.every((table) => table.rowCount === shape.rowCount) ? shape.rowCount : null,
    tables.every((table) => table.columnCount === shape.columnCount) ? shape.columnCount : null,
    isReference && tables.every((table) => table.isReference),
  );
}

/** Covers the functions that can return a reference; null for any other. */
function inferReferenceShape({ name, args }: CallNode, shapes: Shape[]): Shape | null {
  const [first = SCALAR_SHAPE, second = SCALAR_SHAPE, third = SCALAR_SHAPE] = shapes;
  switch (name) {
    case 'LET':
      return shapes.at(-1) ?? null;
    case 'INDIRECT':
      return UNKNOWN_SHAPE;
    case 'INDEX':
      return inferIndexShape(first, args[1], args[2]);
    case 'XLOOKUP':
      return inferLookupShape(second, third);
    case 'OFFSET': {
      const rowCount = readCount(args[3], first.rowCount);
      const columnCount = readCount(args[4], first.columnCount);
      if (rowCount === null || columnCount === null) return UNKNOWN_SHAPE;
      return createShape(rowCount, columnCount, true);
    }
    case 'TAKE':
      return createShape(
        readCount(args[1], first.rowCount) === 1 ? 1 : keepCount(args[1], first.rowCount),
        readCount(args[2], first.columnCount) === 1 ? 1 : keepCount(args[2], first.columnCount),
        first.isReference,
      );
    case 'DROP':
      return createShape(
        keepCount(args[1], first.rowCount),
        keepCount(args[2], first.columnCount),
        first.isReference,
      );
    case 'TRIMRANGE':
      return createShape(null, first.columnCount === 1 ? 1 : null, true);
    case 'INTERSECT.RANGES':
    case 'UNION.RANGES':
      return UNKNOWN_SHAPE;
    default:
      return null;
  }
}

/** Covers the functions that compute an array; null for any other. */
function inferArrayShape({ name, args }: CallNode, shapes: Shape[]): Shape | null {
  const [first = SCALAR_SHAPE, second = SCALAR_SHAPE] = shapes;
  const { rowCount, columnCount } = first;
  switch (name) {
    case 'ARRAYFORMULA':
      return broadcastShapes([first]);
    case 'SORT':
    case 'SORTBY':
    case 'MAP':
      return createShape(rowCount, columnCount);
    case 'SCAN':
      return createShape(second.rowCount, second.columnCount);
    case 'TRANSPOSE':
      return createShape(columnCount, rowCount);
    case 'MMULT':
      return createShape(rowCount, second.columnCount);
    case 'FILTER':
      return second.rowCount === 1 ? createShape(rowCount, null) : createShape(null, columnCount);
    case 'UNIQUE':
      return rowCount === 1
        ? createShape(1, null)
        : createShape(null, keepCount(args[1], columnCount));
    case 'SORTN':
      return createShape(readCount(args[1], 1) === 1 && args.length < 3 ? 1 : null, columnCount);
    case 'BYROW':
      return createShape(rowCount, 1);
    case 'BYCOL':
      return createShape(1, columnCount);
    case 'ROW':
      return first.kind === 'unknown' ? null : createShape(rowCount, 1);
    case 'COLUMN':
      return first.kind === 'unknown' ? null : createShape(1, columnCount);
    case 'CHOOSECOLS':
      return createShape(rowCount, stackShapes(shapes.slice(1), 'horizontal').columnCount);
    case 'CHOOSEROWS':
      return createShape(shapes.slice(1).some(isMultiValue) ? null : args.length - 1, columnCount);
    case 'HSTACK':
      return stackShapes(shapes, 'horizontal');
    case 'VSTACK':
      return stackShapes(shapes, 'vertical');
    case 'MAKEARRAY':
    case 'RANDARRAY':
    case 'SEQUENCE':
      return createShape(readCount(args[0], 1), readCount(args[1], 1));
    case 'FLATTEN':
    case 'FREQUENCY':
    case 'MODE.MULT':
    case 'TOCOL':
      return createShape(null, 1);
    case 'TOROW':
      return createShape(1, null);
    case 'SPLIT':
      return createShape(rowCount ?? 1, null);
    case 'TEXTSPLIT':
      return createShape(keepCount(args[2], 1), keepCount(args[1], 1));
    case 'IMPORTRANGE':
      return args[1]?.type === 'string' && args[1].value.includes(':')
        ? createShape(null, null)
        : { ...UNKNOWN_SHAPE, isReference: false };
    default:
      return null;
  }
}

function inferIndexShape(table: Shape, row?: FormulaNode, column?: FormulaNode): Shape {
  const { rowCount, columnCount, isReference } = table;
  const hasRow = !isOmitted(row) && getNumberValue(row) !== 0;
  const hasColumn = !isOmitted(column) && getNumberValue(column) !== 0;

  if (hasRow && hasColumn) return createShape(1, 1, isReference);
  if (hasRow && column === undefined) {
    // One index selects an element of a vector, and a whole row of a table.
    const isVector = rowCount === 1 || columnCount === 1;
    return isVector ? createShape(1, 1, isReference) : { ...UNKNOWN_SHAPE, isReference };
  }
  if (table.kind === 'unknown') return table;
  return createShape(hasRow ? 1 : rowCount, hasColumn ? 1 : columnCount, isReference);
}

/** Sheets always returns the capture groups; Excel does so in mode 2, and all matches in mode 1. */
function inferExtractionShape({ args: [, pattern, mode] }: CallNode, target: Target): Shape {
  if (getNumberValue(mode) === 1) return createShape(null, null);
  const returnsGroups = target === 'sheets' || getNumberValue(mode) === 2;
  const groupCount =
    returnsGroups && pattern?.type === 'string' ? countCaptureGroups(pattern.value) : 1;
  return createShape(1, Math.max(groupCount, 1));
}

function inferLookupShape(keys: Shape, results: Shape): Shape {
  const isHorizontal = keys.rowCount === 1 && keys.columnCount !== 1;
  const count = isHorizontal ? results.rowCount : results.columnCount;
  if (count === null) return { ...UNKNOWN_SHAPE, isReference: results.isReference };
  return createShape(isHorizontal ? count : 1, isHorizontal ? 1 : count, results.isReference);
}

/** Returns the size that a literal `argument` states, or null for a computed one. */
function readCount(argument: FormulaNode | undefined, defaultCount: number | null): number | null {
  if (isOmitted(argument)) return defaultCount;
  const value = getNumberValue(argument);
  return value === null ? null : Math.abs(value);
}

/** Returns `count` if `argument`, which would change it, is omitted. */
function keepCount(argument: FormulaNode | undefined, count: number | null): number | null {
  return isOmitted(argument) ? count : null;
}
