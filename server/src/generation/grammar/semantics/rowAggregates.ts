import { createCall } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { isSingleColumn } from './areas.ts';
import { compileRange, compileValue, getCurrentRow } from './compileValue.ts';
import { dependsOnRows } from './rangeScope.ts';
import { assertValid } from './Reading.ts';
import type { Scope } from './scope.ts';
import { createAreaField, type Value } from './values.ts';

/** Filled down, "the total of B to D" means those columns in the current row. */
export function toRowValues(values: Value[], scope: Scope): Value[] | null {
  const areas = values.flatMap((value) => (value.kind === 'field' && value.area) || []);
  const spansColumns = areas.length > 1 || areas.some((area) => !isSingleColumn(area));
  const isFilledDown = scope.reading.getFacts('fillDown').length > 0;
  if (!isFilledDown || !spansColumns || areas.length < values.length) return null;

  return areas.map((area) => {
    const row = area.firstRow ?? getCurrentRow(scope);
    return createAreaField({ ...area, firstRow: row, lastRow: row });
  });
}

/** An aggregate of several cells, or of several ranges, with no condition. */
export function compileListAggregate(name: string, values: Value[], scope: Scope): FormulaNode {
  const isOverColumns = values.some((value) => dependsOnRows(value, scope));
  assertValid(
    !isOverColumns || values.every(({ kind }) => kind === 'field'),
    'columns and constants',
  );

  const args = (toRowValues(values, scope) ?? values).map((value) =>
    dependsOnRows(value, scope)
      ? compileRange(value, scope, 'wholeColumn')
      : compileValue(value, scope),
  );
  return createCall(name, args);
}
