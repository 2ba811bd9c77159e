import type { ExcelVersion } from '../../../formula/dialect.ts';
import type { Note } from '../../notes.ts';
import type { Area, RowSpan } from './areas.ts';
import type { Condition } from './conditions.ts';
import type { Label, Value } from './values.ts';

/** What a description says besides its request. Any rule can attach facts to its match. */
export type Fact =
  /** A field inside the request. */
  | { kind: 'mention'; label: Label | null; area: Area | null }
  /** "salaries are in D". Without a label ("they are in D"), it locates the only unplaced noun. */
  | { kind: 'declaration'; label: Label | null; area: Area }
  /** "commission = ...". */
  | { kind: 'title'; label: Label }
  /** A text that the formula must contain, in exactly this spelling. */
  | { kind: 'spelling'; text: string }
  /** "my data is A1:F20". */
  | { kind: 'table'; area: Area }
  | ({ kind: 'rows' } & RowSpan)
  /** The sheet that holds the columns for which none is named. */
  | { kind: 'sheet'; name: string }
  /** "row 1 is the header". */
  | { kind: 'headerRow' }
  | { kind: 'fillDown' }
  | { kind: 'fixedCell'; area: Area }
  /** The cell that will hold the formula. */
  | { kind: 'destination'; area: Area }
  | { kind: 'requiredFunction'; name: string }
  | { kind: 'forbiddenFunction'; name: string }
  | { kind: 'excelVersion'; version: ExcelVersion }
  | { kind: 'note'; note: Note }
  /** A condition in a clause of its own, for the aggregate, list or lookup of the request. */
  | { kind: 'filter'; condition: Condition }
  /** An input of a named formula, such as the term of a loan. */
  | { kind: 'argument'; role: string; value: Value }
  /** "A2 looks like AB-123". */
  | { kind: 'sample'; text: string }
  /** "so 42 becomes INV-0042". Without an input, it refers to the sample. */
  | { kind: 'workedExample'; input: string | null; output: string }
  /** "one formula for the whole column". */
  | { kind: 'spill' }
  /** A named wish, such as "inclusive", that a rule honours with takeOption(). */
  | { kind: 'option'; name: string };

export type FactOfKind<Kind extends Fact['kind']> = Extract<Fact, { kind: Kind }>;

/** A reading is rejected unless a rule takes each fact of these kinds: no clause is dropped. */
export const BINDING_FACT_KINDS: Fact['kind'][] = ['argument', 'filter', 'option', 'sheet'];

export function createOption(name: string): Fact {
  return { kind: 'option', name };
}

export function createNoteFact(code: Note['code'], parameters: Note['parameters'] = {}): Fact {
  return { kind: 'note', note: { code, parameters } };
}
