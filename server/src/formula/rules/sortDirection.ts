import type { Diagnostic } from '../diagnostic.ts';
import type { Target } from '../dialect.ts';
import { getNumberValue } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

/** Excel and Numbers take 1 or -1. Sheets takes TRUE or FALSE, and reads -1 as TRUE. */
export function checkSortDirections(context: RuleContext): Diagnostic[] {
  const isSheets = context.target === 'sheets';
  const [ascending, descending] = isSheets ? ['TRUE', 'FALSE'] : ['1', '-1'];

  const sortDiagnostics = context
    .findCalls('SORT', 'SORTBY', 'SORTN')
    .flatMap((call) => getDirections(call, context.target))
    .filter((direction) => !isValidDirection(context.resolveValue(direction), isSheets))
    .map((direction) =>
      context.createDiagnostic(direction, {
        code: 'sort_direction',
        message: `the sort order is ${ascending} for ascending or ${descending} for descending`,
        parameters: { ascending, descending },
      }),
    );

  const rankDiagnostics = context
    .findCalls('RANK', 'RANK.AVG', 'RANK.EQ')
    .flatMap((call) => call.args.slice(2, 3))
    .filter((direction) => (getNumberValue(direction) ?? 0) < 0)
    .map((direction) =>
      context.createDiagnostic(direction, {
        code: 'sort_direction',
        severity: 'hazard',
        message: 'the order of RANK is 0 for descending; any other number is ascending',
        parameters: { ascending: '1', descending: '0' },
      }),
    );

  return [...sortDiagnostics, ...rankDiagnostics];
}

function getDirections({ name, args }: CallNode, target: Target): FormulaNode[] {
  if (name === 'SORT' && target !== 'sheets') return args.slice(2, 3);
  const firstIndex = name === 'SORTN' ? 4 : 2;
  return args.filter((_, index) => index >= firstIndex && index % 2 === 0);
}

function isValidDirection(direction: FormulaNode, isSheets: boolean): boolean {
  if (direction.type === 'string') return false;
  if (direction.type === 'boolean') return isSheets || direction.value;
  const value = getNumberValue(direction);
  if (value === null) return true;
  return isSheets ? value >= 0 : Math.abs(value) === 1;
}
