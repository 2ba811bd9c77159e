import type { Diagnostic } from '../diagnostic.ts';
import { listNodes } from '../syntax/traverse.ts';
import { findUnevaluatedArrayOperations, getScalarOperands } from './arrayEvaluation.ts';
import type { RuleContext } from './ruleContext.ts';

/** Google does not document whether these evaluate their arguments as arrays. */
const UNCONFIRMED_CONTEXTS = ['LOOKUP', 'MMULT', 'XLOOKUP', 'XMATCH'];

/** Outside an array context, Sheets applies an operation to one cell of a range, without an error. */
export function checkArrayFormula(context: RuleContext): Diagnostic[] {
  const { tree, target, getShape } = context;
  if (target !== 'sheets') return [];

  const [operation] = findUnevaluatedArrayOperations(tree, target, getShape);
  if (!operation) return [];

  const mayBeEvaluated = context
    .findCalls(...UNCONFIRMED_CONTEXTS)
    .some((call) => call.args.flatMap(listNodes).includes(operation));
  // FILTER or QUERY may be known to return one value.
  const operands = getScalarOperands(operation, target).map(getShape);
  const mayBeOneValue =
    operands.length > 0 &&
    operands.every((shape) => (shape.rowCount ?? 1) * (shape.columnCount ?? 1) === 1);

  return [
    context.createDiagnostic(operation, {
      code: 'array_formula_required',
      severity: mayBeEvaluated || mayBeOneValue ? 'hazard' : 'error',
      message: 'Sheets uses only one value of the range here; wrap the formula in ARRAYFORMULA',
    }),
  ];
}
