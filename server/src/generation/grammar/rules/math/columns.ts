import { isCell, isSameColumn } from '../../semantics/areas.ts';
import { compileRange } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import type { Scope } from '../../semantics/scope.ts';
import { createScalar, type Field, type Value } from '../../semantics/values.ts';
import { asNumber } from './numericSteps.ts';

/** The column or vertical range that holds `input`: for B2, column B or its declared rows. */
export function toColumn(input: Value, scope: Scope): Field {
  const resolved = resolveField(input, scope);
  const { area } = resolved;
  assertValid(area.firstColumn === area.lastColumn, 'a block of columns where one is needed');
  if (!isCell(area)) return resolved;

  const declared = scope.reading
    .getFacts('declaration')
    .find((fact) => !isCell(fact.area) && isSameColumn(fact.area, area));
  return { ...resolved, area: declared?.area ?? { ...area, firstRow: null, lastRow: null } };
}

/** `input` as a range of numbers, even in a formula that is filled down. */
export function toWholeRange(input: Value): Value {
  return createScalar('number', (scope) => compileRange(asNumber(input), scope, 'wholeColumn'));
}
