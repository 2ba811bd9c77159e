import { choice } from '../../parser/combinators.ts';
import { wrapped } from '../../parser/pattern.ts';
import { isCell } from '../../semantics/areas.ts';
import type { ResolvedField } from '../../semantics/bindings.ts';
import { callFunction, compileRange } from '../../semantics/compileValue.ts';
import { toColumnScope } from '../../semantics/rangeScope.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import { createArgument, findRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import {
  type Calculation,
  createAreaField,
  createScalar,
  type Value,
} from '../../semantics/values.ts';
import { EXCLUDING } from '../../vocabulary/phrases.ts';
import { defineOptions, mergeCategories } from '../operations.ts';
import { area } from '../references.ts';

const HOLIDAYS = '[bank|public|company] (holidays|holiday [list|dates])|days off';

function toDateRange(holidays: ResolvedField): Value {
  const dates = { ...holidays, type: 'date' as const };
  if (isCell(dates.area)) return { ...dates, area: { ...dates.area, isFixed: true } };
  return createScalar('date', (scope) => compileRange(dates, scope, 'bounded'));
}

/** Calls WORKDAY or NETWORKDAYS, with the holidays if the description locates any. */
export function callWithHolidays(
  name: 'WORKDAY' | 'NETWORKDAYS',
  args: Value[],
  scope: Scope,
): Calculation {
  const holidays = findRole('holidays', /\bholiday( list| date)?$/, scope);
  scope.reading.takeOption('skipsWeekends');
  if (!holidays) scope.reading.takeOption('noHolidays');

  const holidayArgs = holidays ? [toDateRange(resolveField(holidays, toColumnScope(scope)))] : [];
  return callFunction(name === 'WORKDAY' ? 'date' : 'number', name, [...args, ...holidayArgs]);
}

const holidayList = choice(
  wrapped`[also] (${EXCLUDING}|minus|less|and) [any] (${HOLIDAYS}|dates) [listed|i (listed|have)|which are|that are] (in|at) ${area}`,
  wrapped`[also] (${EXCLUDING}|minus|less|and) (${HOLIDAYS}) \( [in] ${area} \)`,
  wrapped`(${HOLIDAYS}) (to skip|to exclude) [are] [listed] in ${area}`,
).withFacts((location) => createArgument('holidays', createAreaField(location)));

export const holidays = mergeCategories(
  { remarks: [holidayList] },
  defineOptions({
    skipsWeekends: `(${EXCLUDING}|no|not) (weekends|(saturdays|saturday|sat) (and|or|/) (sundays|sunday|sun))|weekends (do not count|excluded|off)
      |[counting] [only] (mon|monday) (to|-|through) (fri|friday) [only]|mon-fri [only]|monday-friday [only]|weekdays only`,
    noHolidays: `(no|ignore|ignoring|without|do not worry about|forget) (${HOLIDAYS}) [to worry about]|(${HOLIDAYS}) do not matter`,
  }),
);
