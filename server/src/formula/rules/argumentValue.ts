import type { Diagnostic } from '../diagnostic.ts';
import type { Target } from '../dialect.ts';
import { getNumberValue } from '../syntax/literals.ts';
import type { CallNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

interface Constraint {
  functionNames: string[];
  index: number;
  /** All targets by default. */
  targets?: Target[];
  /** Inclusive intervals. */
  intervals: [number, number][];
}

const POSITIVE: [number, number][] = [[1, Infinity]];

// prettier-ignore
const CONSTRAINTS: Constraint[] = [
  { functionNames: ['AGGREGATE'], index: 0, intervals: [[1, 19]] },
  { functionNames: ['AGGREGATE'], index: 1, intervals: [[0, 7]] },
  { functionNames: ['CHAR'], index: 0, targets: ['excel'], intervals: [[1, 255]] },
  { functionNames: ['FIND', 'SEARCH'], index: 2, intervals: POSITIVE },
  { functionNames: ['LARGE', 'MID', 'REPLACE', 'SMALL'], index: 1, intervals: POSITIVE },
  { functionNames: ['LEFT', 'REPT', 'RIGHT'], index: 1, intervals: [[0, Infinity]] },
  { functionNames: ['PERCENTILE', 'PERCENTILE.EXC', 'PERCENTILE.INC'], index: 1, intervals: [[0, 1]] },
  { functionNames: ['QUARTILE', 'QUARTILE.EXC', 'QUARTILE.INC'], index: 1, intervals: [[0, 4]] },
  { functionNames: ['SUBSTITUTE'], index: 3, targets: ['excel'], intervals: POSITIVE },
  { functionNames: ['SUBTOTAL'], index: 0, intervals: [[1, 11], [101, 111]] },
  { functionNames: ['WEEKDAY'], index: 1, targets: ['excel', 'sheets'], intervals: [[1, 3], [11, 17]] },
  { functionNames: ['WEEKDAY'], index: 1, targets: ['numbers'], intervals: [[1, 3]] },
  { functionNames: ['WEEKNUM'], index: 1, targets: ['excel', 'sheets'], intervals: [[1, 2], [11, 17], [21, 21]] },
  { functionNames: ['WEEKNUM'], index: 1, targets: ['numbers'], intervals: [[1, 2]] },
  { functionNames: ['XLOOKUP'], index: 4, targets: ['excel'], intervals: [[-1, 3]] },
  { functionNames: ['XLOOKUP'], index: 4, targets: ['sheets', 'numbers'], intervals: [[-1, 2]] },
  { functionNames: ['XLOOKUP'], index: 5, intervals: [[-2, -1], [1, 2]] },
  { functionNames: ['XMATCH'], index: 2, targets: ['excel'], intervals: [[-1, 3]] },
  { functionNames: ['XMATCH'], index: 2, targets: ['sheets', 'numbers'], intervals: [[-1, 2]] },
  { functionNames: ['XMATCH'], index: 3, intervals: [[-2, -1], [1, 2]] },
];

const DATEDIF_UNITS = ['Y', 'M', 'D', 'MD', 'YM', 'YD'];

/** Checks literal modes, types and positions against the values that a function accepts. */
export function checkArgumentValues(context: RuleContext): Diagnostic[] {
  return [
    ...CONSTRAINTS.filter(({ targets }) => targets?.includes(context.target) ?? true).flatMap(
      (constraint) => checkConstraint(constraint, context),
    ),
    ...context.findCalls('DATEDIF').flatMap((call) => checkDateUnit(call, context)),
    ...context.findCalls('DATE').flatMap((call) => checkDateParts(call, context)),
  ];
}

function checkConstraint(constraint: Constraint, context: RuleContext): Diagnostic[] {
  const { functionNames, index, intervals } = constraint;
  return context.findCalls(...functionNames).flatMap((call) => {
    const argument = call.args[index];
    const value = getNumberValue(argument);
    if (!argument || value === null) return [];
    if (intervals.some(([minimum, maximum]) => minimum <= value && value <= maximum)) return [];

    const expected = intervals.map(([minimum, maximum]) => `${minimum} to ${maximum}`).join(' or ');
    return context.createDiagnostic(argument, {
      code: 'invalid_argument',
      message: `argument ${index + 1} of ${call.name} must be ${expected}`,
      parameters: { functionName: call.name },
    });
  });
}

function checkDateUnit(call: CallNode, context: RuleContext): Diagnostic[] {
  const unit = call.args[2];
  if (unit?.type !== 'string' || DATEDIF_UNITS.includes(unit.value.toUpperCase())) return [];
  return [
    context.createDiagnostic(unit, {
      code: 'invalid_argument',
      message: `the unit of DATEDIF must be one of ${DATEDIF_UNITS.join(', ')}`,
      parameters: { functionName: call.name },
    }),
  ];
}

/** DATE never fails on swapped parts or a two-digit year: it returns another date. */
function checkDateParts(call: CallNode, context: RuleContext): Diagnostic[] {
  const [year = null, month = null, day = null] = call.args.map(getNumberValue);
  const hasShortYear = year !== null && year > 0 && year < 1000;
  // Month 13 with day 0 or 1 is an idiom for the turn of the year.
  const hasSwappedMonth = month !== null && day !== null && month > 13;
  if (!hasShortYear && !hasSwappedMonth) return [];
  return [
    context.createDiagnostic(call, {
      code: 'date_parts_swapped',
      severity: 'hazard',
      message: 'DATE takes a four-digit year, then the month, then the day',
    }),
  ];
}
