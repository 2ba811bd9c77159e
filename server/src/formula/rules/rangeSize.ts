import type { Diagnostic } from '../diagnostic.ts';
import { getCriteriaRanges, hasCriteria } from '../catalog/parameters.ts';
import { GRID_LIMITS } from '../dialect.ts';
import { isConstant } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { getScalarOperands } from './arrayEvaluation.ts';
import { getFilterConditions } from './filterArguments.ts';
import type { RuleContext } from './ruleContext.ts';
import { isMultiValue, type Shape } from './shape.ts';

type Dimension = 'rowCount' | 'columnCount';

/** Two nodes that must have the same size in each of `dimensions`. */
interface Pair {
  first: FormulaNode;
  second: FormulaNode;
  dimensions: Dimension[];
}

const DIMENSIONS: Dimension[] = ['rowCount', 'columnCount'];
const PAIRED_SAMPLE_FUNCTIONS = new Set(
  `CORREL COVAR COVARIANCE.P COVARIANCE.S INTERCEPT PEARSON RSQ SLOPE STEYX SUMX2MY2 SUMX2PY2
  SUMXMY2 XIRR`.split(/\s+/),
);
/** These resize their last range without an error, which a pasted formula may rely on. */
const RESIZING_FUNCTIONS = ['AVERAGEIF', 'LOOKUP', 'SUMIF'];

export function checkRangeSizes(context: RuleContext): Diagnostic[] {
  return context.nodes.flatMap((node) => {
    const argumentPairs = node.type === 'call' ? getArgumentPairs(node, context) : [];
    const pair = [...argumentPairs, ...getOperandPairs(node, context)].find((candidate) =>
      isMismatched(candidate, context),
    );
    if (!pair) return [];

    const otherText = context.printExcerpt(pair.first);
    const isResized = node.type === 'call' && RESIZING_FUNCTIONS.includes(node.name);
    return context.createDiagnostic(pair.second, {
      code: 'range_size_mismatch',
      severity: isResized ? 'hazard' : 'error',
      message: `this must have the same size as ${otherText}`,
      parameters: { otherText },
    });
  });
}

/** A single row or column is repeated to fit the other operand, so only longer sides must agree. */
function getOperandPairs(node: FormulaNode, context: RuleContext): Pair[] {
  const isSelection = node.type === 'call' && node.name === 'IF';
  const testsEachRow =
    isSelection && node.args.slice(0, 1).some((test) => hasSeveralValues(test, context));
  const operands = testsEachRow ? node.args : getScalarOperands(node, context.target);

  return DIMENSIONS.flatMap((dimension) =>
    pairWithFirst(
      operands.filter((operand) => context.getShape(operand)[dimension] !== 1),
      [dimension],
    ),
  );
}

function getArgumentPairs(call: CallNode, context: RuleContext): Pair[] {
  const { name, args } = call;
  if (hasCriteria(name)) {
    const ranges = getCriteriaRanges(call).filter((range) => !isConstant(range));
    return pairWithFirst(ranges, DIMENSIONS);
  }
  if (name === 'SUMPRODUCT') {
    return pairWithFirst(
      args.filter((argument) => hasSeveralValues(argument, context)),
      DIMENSIONS,
    );
  }
  if (name === 'FILTER') return pairVectors(args[0], getFilterConditions(call, context), context);
  if (name === 'SORTBY' || (name === 'SORT' && context.target === 'sheets')) {
    return pairVectors(
      args[0],
      args.filter((_, index) => index % 2 === 1),
      context,
    );
  }
  if (name === 'XLOOKUP') return pairVectors(args[2], args.slice(1, 2), context);
  if (name === 'LOOKUP') return pairColumns(args.slice(1), context);
  return PAIRED_SAMPLE_FUNCTIONS.has(name) ? pairColumns(args.slice(0, 2), context) : [];
}

function pairWithFirst([first, ...others]: FormulaNode[], dimensions: Dimension[]): Pair[] {
  return first ? others.map((second) => ({ first, second, dimensions })) : [];
}

/** A column must be as long as `table` is high, and a row as long as it is wide. */
function pairVectors(
  table: FormulaNode | undefined,
  vectors: FormulaNode[],
  context: RuleContext,
): Pair[] {
  if (!table) return [];
  return vectors
    .filter((vector) => hasSeveralValues(vector, context))
    .flatMap((vector) => {
      const isRow = context.getShape(vector).rowCount === 1;
      return pairWithFirst([table, vector], [isRow ? 'columnCount' : 'rowCount']);
    });
}

/** These functions pair a row with a column too, so only two columns are compared. */
function pairColumns(nodes: FormulaNode[], context: RuleContext): Pair[] {
  const columns = nodes.filter((node) => context.getShape(node).columnCount === 1);
  return pairWithFirst(columns, ['rowCount']);
}

function hasSeveralValues(node: FormulaNode, context: RuleContext): boolean {
  return isMultiValue(context.getShape(node));
}

function isMismatched({ first, second, dimensions }: Pair, context: RuleContext): boolean {
  const shapes: [Shape, Shape] = [context.getShape(first), context.getShape(second)];
  const { lastRow, lastColumn } = GRID_LIMITS[context.target];

  return dimensions.some((dimension) => {
    const [firstCount, secondCount] = [shapes[0][dimension], shapes[1][dimension]];
    if (firstCount === null || secondCount === null || firstCount === secondCount) return false;
    if (context.target === 'excel' || firstCount === 1 || secondCount === 1) return true;

    // Outside Excel an open range ends with the sheet or table, whose size is unknown.
    const openCount = (dimension === 'rowCount' ? lastRow : lastColumn) / 2;
    return firstCount > openCount === secondCount > openCount;
  });
}
