import { CANONICAL_DIALECT } from '../../dialect.ts';
import { findUnevaluatedArrayOperations, getScalarOperands } from '../../rules/arrayEvaluation.ts';
import { RANGE_REJECTING_FUNCTIONS } from '../../rules/rangeNotAccepted.ts';
import { createCall, createString } from '../../syntax/builders.ts';
import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { compilePatterns } from '../engine/pattern.ts';
import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../engine/ranges.ts';
import { applyPasses, type Rewrite } from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import { COMMON_TEXT_REWRITE_TO_CANONICAL } from '../common/textFunctions.ts';
import { ARRAY_REWRITES } from './arraysToCanonical.ts';
import { removeEmptyRows } from './emptyRows.ts';
import { TEXT_REWRITE } from './textToCanonical.ts';

const OPERATOR_REWRITES = compilePatterns([
  ['ARRAYFORMULA(value)', 'value'],
  ['ADD(left,right)', 'left+right'],
  ['MINUS(left,right)', 'left-right'],
  ['MULTIPLY(left,right)', 'left*right'],
  ['DIVIDE(left,right)', 'left/right'],
  ['POW(left,right)', 'POWER(left,right)'],
  ['CONCAT(left,right)', 'left&right'],
  ['EQ(left,right)', 'left=right'],
  ['NE(left,right)', 'left<>right'],
  ['GT(left,right)', 'left>right'],
  ['GTE(left,right)', 'left>=right'],
  ['LT(left,right)', 'left<right'],
  ['LTE(left,right)', 'left<=right'],
  ['UMINUS(value)', '-value'],
  ['UPLUS(value)', 'value'],
  ['UNARY_PERCENT(value)', 'value%'],
]);

const FUNCTION_REWRITES = compilePatterns([
  ['ROUND(value)', 'ROUND(value,0)'],
  ['ROUNDUP(value)', 'ROUNDUP(value,0)'],
  ['ROUNDDOWN(value)', 'ROUNDDOWN(value,0)'],
  ['CEILING(value)', 'CEILING(value,1)'],
  ['FLOOR(value)', 'FLOOR(value,1)'],
  ['NORM.S.DIST(value)', 'NORM.S.DIST(value,TRUE)'],
  ['JOIN(delimiter,valueList)', 'TEXTJOIN(delimiter,FALSE,valueList)'],
  ['TO_TEXT(value)', 'value&""'],
  ['ISBETWEEN(value,lower,upper)', '(value>=lower)*(value<=upper)=1'],
  ['ISBETWEEN(value,lower,upper,TRUE,TRUE)', '(value>=lower)*(value<=upper)=1'],
  ['ISBETWEEN(value,lower,upper,TRUE,FALSE)', '(value>=lower)*(value<upper)=1'],
  ['ISBETWEEN(value,lower,upper,FALSE,TRUE)', '(value>lower)*(value<=upper)=1'],
  ['ISBETWEEN(value,lower,upper,FALSE,FALSE)', '(value>lower)*(value<upper)=1'],
  ['AVERAGE.WEIGHTED(values,weights)', 'SUMPRODUCT(values,weights)/SUM(weights)'],
  ['PERCENTIF(range,criterion)', 'COUNTIF(range,criterion)/(ROWS(range)*COLUMNS(range))'],
  ['EPOCHTODATE(seconds)', 'DATE(1970,1,1)+seconds/86400'],
]);

/** An empty or omitted result argument gives an empty cell in Sheets and 0 in Excel. */
const fillEmptyResults: Rewrite = (node) => {
  if (node.type !== 'call' || !['IF', 'IFERROR', 'IFNA'].includes(node.name)) return null;
  if (node.args.length === 1) return createCall(node.name, [...node.args, createString('')]);
  if (!node.args.some(isOmitted)) return null;

  const args = node.args.map((argument) => (isOmitted(argument) ? createString('') : argument));
  return createCall(node.name, args);
};

/** Excel's EOMONTH and its relatives give #VALUE! for a range, but accept a computed array. */
const convertRejectedRanges: Rewrite = (node) => {
  if (node.type !== 'call' || !RANGE_REJECTING_FUNCTIONS.includes(node.name)) return null;
  const ranges = getScalarOperands(node, 'excel').filter(
    (operand) => operand.type === 'reference' && isArray(operand),
  );
  if (ranges.length === 0) return null;
  const args = node.args.map((value) => (ranges.includes(value) ? buildTree`${value}+0` : value));
  return createCall(node.name, args);
};

const closeRange: Rewrite = (node) => {
  if (node.type !== 'reference' || !node.end) return null;
  const { column, row } = node.start;
  if (!column || !row || (node.end.column && node.end.row)) return null;

  const end = {
    column: node.end.column ?? { ...column, index: LAST_COLUMN_INDEX },
    row: node.end.row ?? { ...row, index: LAST_ROW_INDEX },
  };
  return { ...node, end };
};

/** The first pass gives each operand the shape that it has in Excel, on which the second relies. */
const PASSES = [
  [
    ...OPERATOR_REWRITES,
    COMMON_TEXT_REWRITE_TO_CANONICAL,
    fillEmptyResults,
    convertRejectedRanges,
    closeRange,
  ],
  [...FUNCTION_REWRITES, ...ARRAY_REWRITES, TEXT_REWRITE],
];

export function translateFromSheets(tree: FormulaNode): FormulaNode {
  // Sheets would use one cell of the range here, and Excel all of them.
  const [intersectedOperation] = findUnevaluatedArrayOperations(tree, 'sheets');
  if (intersectedOperation) rejectNode(intersectedOperation);

  return removeEmptyRows(applyPasses(tree, PASSES, CANONICAL_DIALECT));
}
