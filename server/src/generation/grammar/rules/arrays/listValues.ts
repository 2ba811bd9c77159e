import { createCall } from '../../../../formula/syntax/builders.ts';
import { compileQuery } from '../../semantics/compileQuery.ts';
import { join, type Condition } from '../../semantics/conditions.ts';
import { isImported } from '../../semantics/imports.ts';
import { compileList, type List, type ListValue, toList } from '../../semantics/lists.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createScalar, type Step } from '../../semantics/values.ts';

/** Returns null if the clause does not fit the list. */
export type Refinement = (list: List) => List | null;

export function createListValue(list: List): ListValue {
  const calculation = createScalar('unknown', (scope) => {
    const { reading } = scope;
    assertValid(reading.getFacts('fillDown').length === 0, 'a list in each row');
    reading.isSpill = true;
    if (!list.isHorizontal) reading.takeOption('listed');
    if (!list.sortKeys) reading.takeOption('originalOrder');
    if (!list.isDistinct) reading.takeOption('keepsDuplicates');

    const isSortedSummary = Boolean(list.summaries && list.sortKeys);
    const needsQuery =
      reading.isFunctionRequired('QUERY') ||
      isSortedSummary ||
      (isImported(reading) && !list.isDistinct);
    const tree = needsQuery ? compileQuery(list, scope) : compileList(list, scope, 'spilled');
    assertValid(reading.rowColumns.length === 0, 'a list that reads the current row');

    // "Top 3 scores, names in A" may ask for the names.
    const readsDeclaredColumns = reading
      .getFacts('declaration')
      .every(({ area }) =>
        reading.usages.some(
          ({ area: used }) =>
            used.firstColumn <= area.firstColumn && area.firstColumn <= used.lastColumn,
        ),
      );
    assertValid(!list.limit || readsDeclaredColumns, 'a top list that omits a declared column');
    return list.isHorizontal ? createCall('TRANSPOSE', [tree]) : tree;
  });
  return {
    ...calculation,
    list,
    withFallback: (fallback) => (list.fallback ? null : createListValue({ ...list, fallback })),
  };
}

export function toListStep(refine: Refinement): Step {
  return (input) => {
    const list = toList(input);
    const refined = list && refine(list);
    return refined && createListValue(refined);
  };
}

export function addCondition(list: List, condition: Condition | undefined): List {
  if (!condition) return list;
  return {
    ...list,
    condition: list.condition ? join('and', [list.condition, condition]) : condition,
  };
}
