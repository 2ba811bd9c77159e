import type { CellType } from '../../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import type { Area } from './areas.ts';
import type { Scope } from './scope.ts';

export type ValueType = CellType | 'unknown';

/** The noun phrase that names a column or cell: "due dates". */
export interface Label {
  text: string;
  /** Normalized and singular. */
  words: string[];
  isPlural: boolean;
}

/** A reference, a noun, or both: "B2", "salary", "salary (D)". */
export interface Field {
  kind: 'field';
  label: Label | null;
  area: Area | null;
  /** The type that its role implies, such as a number for what is summed. */
  type?: ValueType;
  /** True if the noun names the column to search, although a cell has the same label. */
  isColumn?: boolean;
}

/** A column or cell that the request leaves out: the subject of "for Acme", or "it". */
export interface ImplicitField {
  kind: 'implicit';
  /** What the field must hold. */
  type: ValueType;
  /** Chooses between several declared fields of that type. */
  isPreferred?: (label: Label) => boolean;
}

export interface NumberLiteral {
  kind: 'number';
  value: number;
  isPercent: boolean;
}

export interface TextLiteral {
  kind: 'text';
  value: string;
}

export interface BooleanLiteral {
  kind: 'boolean';
  value: boolean;
}

/** Any computed value. It is compiled once the whole description is known. */
export interface Calculation {
  kind: 'calculation';
  type: ValueType;
  /** The values that it reads row by row. An aggregate has none. */
  operands: Value[];
  /** True if it yields one result for each row when its operands are ranges. */
  supportsArrays: boolean;
  compile(scope: Scope): FormulaNode;
  /** On a date: its position, so that tiers of dates can be ordered. */
  position?: { origin: 'epoch' | 'today'; dayCount: number };
  /** On "10% of B2": B2, to which the bare "5%" of another tier applies too. */
  percentageBase?: Value;
  /** On a measurement that a condition implies, such as a length: what "it" still refers to. */
  measuredValue?: Value;
  /** On an aggregate or count: what it reads, and whether a condition follows it. */
  aggregation?: { name: string; values: Value[]; isFiltered: boolean };
  /** On a lookup or list: sets the result for no match. Returns null if one is already set. */
  withFallback?(fallback: Value): Value | null;
}

export type Value =
  Field | ImplicitField | NumberLiteral | TextLiteral | BooleanLiteral | Calculation;

/** A follow-up to a value: "rounded to 2 decimals". Returns null if it does not apply. */
export type Step = (input: Value) => Value | null;

export const EMPTY_TEXT: TextLiteral = { kind: 'text', value: '' };

export function createImplicitField(type: ValueType): ImplicitField {
  return { kind: 'implicit', type };
}

export function createAreaField(area: Area): Field {
  return { kind: 'field', label: null, area };
}

export function createNamedField(label: Label): Field {
  return { kind: 'field', label, area: null };
}

export function createNumberLiteral(value: number): NumberLiteral {
  return { kind: 'number', value, isPercent: false };
}

export function createTextLiteral(value: string): TextLiteral {
  return { kind: 'text', value };
}

/** A value that resolves its own references and is the same for every row of a range. */
export function createScalar(type: ValueType, compile: Calculation['compile']): Calculation {
  return { kind: 'calculation', type, operands: [], supportsArrays: true, compile };
}

export function isField(value: Value): value is Field | ImplicitField {
  return value.kind === 'field' || value.kind === 'implicit';
}
