import type { Diagnostic } from '../diagnostic.ts';
import { getCriteria } from '../catalog/parameters.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';
import { isMultiValue } from './shape.ts';

const TOTALLING_FUNCTIONS = [
  'AVERAGE',
  'COUNT',
  'COUNTA',
  'MAX',
  'MEDIAN',
  'MIN',
  'PRODUCT',
  'SUM',
];
/** Unlike SUMIF and COUNTIFS, these use only the first of several criteria in Sheets. */
const SHEETS_SINGLE_CRITERION_FUNCTIONS = ['AVERAGEIFS', 'MAXIFS', 'MINIFS', 'SUMIFS'];

/** Finds a function that gives one result where the formula asks for one per row. */
export function checkResultsPerRow(context: RuleContext): Diagnostic[] {
  const totals = getRowResults(context)
    .filter((node) => node.type === 'call')
    .filter((call) => combinesColumns(call, context));

  return [...totals, ...findUnrepeatedCalls(context)].map((call) =>
    context.createDiagnostic(call, {
      code: 'result_not_per_row',
      severity: 'hazard',
      message: `${call.name} gives one result for all rows; use BYROW or MAP, or fill down a formula for one row`,
    }),
  );
}

/** Returns the nodes whose position shows that one result per row is intended. */
function getRowResults(context: RuleContext): FormulaNode[] {
  const { tree, getShape } = context;
  // Around a total of plain ranges, ARRAYFORMULA has no other purpose.
  const bodies = context
    .findCalls('ARRAYFORMULA')
    .flatMap((call) => call.args)
    .filter(
      (body) =>
        body.type === 'call' && body.args.every((argument) => getShape(argument).kind !== 'array'),
    );

  const spillsRows = isMultiValue(getShape(tree));
  const branches = context
    .findCalls('IF')
    .flatMap(({ args: [test, ...results] }) =>
      spillsRows && test && isMultiValue(getShape(test)) ? results : [],
    );
  return [...bodies, ...branches];
}

/** `SUM(B2:B9)` is a plausible grand total; `SUM(B2:B9,C2:C9)` and `MAX(0,B2:B9)` are not. */
function combinesColumns({ name, args }: CallNode, context: RuleContext): boolean {
  const isConcatenation = name === 'CONCATENATE' && context.target !== 'excel';
  if (!TOTALLING_FUNCTIONS.includes(name) && !isConcatenation) return false;

  return args
    .map((argument) => context.getShape(argument))
    .some(
      ({ rowCount, columnCount }) =>
        (rowCount ?? 1) > 1 && (args.length > 1 || (columnCount ?? 1) > 1),
    );
}

function findUnrepeatedCalls(context: RuleContext): CallNode[] {
  if (context.target !== 'sheets') return [];
  return context.findCalls(...SHEETS_SINGLE_CRITERION_FUNCTIONS, 'INDEX').filter((call) => {
    const selectors = call.name === 'INDEX' ? call.args.slice(1) : getCriteria(call);
    return selectors.some((selector) => isMultiValue(context.getShape(selector)));
  });
}
