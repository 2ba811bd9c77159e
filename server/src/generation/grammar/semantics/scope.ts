import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import type { RowSpan } from './areas.ts';
import type { ResolvedField } from './bindings.ts';
import type { Condition } from './conditions.ts';
import type { Reading } from './Reading.ts';
import type { Value } from './values.ts';

/** The rows that the columns of one aggregate, list or lookup share. */
export interface RowRange extends RowSpan {
  sheetName: string | null;
}

export interface Scope {
  reading: Reading;
  /** What a column stands for: these rows, or its cell in the current row if null. */
  rows: RowRange | null;
  /** What "it" and a condition without a subject refer to. */
  subject: Value | null;
  /** The condition of the branch before, which "if equal" continues. */
  previousCondition?: Condition;
  /** In a row scope: the cell of `column` in a row that is looked up, or null for the current row. */
  readFoundRow?: (column: ResolvedField) => FormulaNode | null;
}

export function toRowScope(scope: Scope): Scope {
  return { ...scope, rows: null };
}

function hasImplicitField(value: Value, reading: Reading): boolean {
  reading.countVisit();
  return (
    value.kind === 'implicit' ||
    (value.kind === 'calculation' &&
      value.operands.some((operand) => hasImplicitField(operand, reading)))
  );
}

export function withSubject(scope: Scope, subject: Value | null): Scope {
  // An implicit subject would resolve to itself.
  return subject === null || hasImplicitField(subject, scope.reading)
    ? scope
    : { ...scope, subject };
}
