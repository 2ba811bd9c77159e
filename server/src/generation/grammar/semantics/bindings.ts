import { toColumnIndex, toColumnLetter } from '../../../formula/syntax/columnLetters.ts';
import { getLabelType } from '../vocabulary/nouns.ts';
import { type Area, createColumnArea, isCell, isSameColumn } from './areas.ts';
import { createLabel, findByLabel } from './labels.ts';
import type { Reading } from './Reading.ts';
import type { Scope } from './scope.ts';
import type { Field, Label, ValueType } from './values.ts';

export interface ResolvedField extends Field {
  area: Area;
}

/** A noun whose location is known. */
export interface Binding extends ResolvedField {
  label: Label;
}

export function getBindings(
  reading: Reading,
  kinds: ('declaration' | 'mention')[] = ['declaration', 'mention'],
): Binding[] {
  return kinds
    .flatMap((kind) => reading.getFacts(kind))
    .flatMap(({ label, area }) => (label && area ? [{ kind: 'field' as const, label, area }] : []));
}

export function getHeaderBindings(reading: Reading): Binding[] {
  return reading.headerColumns.map(({ name, letter }) => ({
    kind: 'field',
    label: createLabel(name),
    area: createColumnArea(toColumnIndex(letter)),
  }));
}

/** Every cell, column and range that the description states. */
export function getStatedAreas(reading: Reading): Area[] {
  const kinds = ['mention', 'declaration', 'table'] as const;
  return kinds.flatMap((kind) => reading.getFacts(kind)).flatMap(({ area }) => area ?? []);
}

/** Records a column that the description did not place, so that the user is told. */
export function mapColumn(reading: Reading, binding: Binding, isAssumed: boolean): Binding {
  const letter = toColumnLetter(binding.area.firstColumn);
  if (!reading.columnMappings.some((mapping) => mapping.letter === letter)) {
    reading.columnMappings.push({ name: binding.label.text, letter, isAssumed });
  }
  return binding;
}

type Preference<Candidate> = (candidate: Candidate) => unknown;

/** Narrows `candidates` by each preference that leaves any, and returns the one that remains. */
export function selectOne<Candidate extends ResolvedField>(
  candidates: Candidate[],
  preferences: Preference<Candidate>[] = [],
): Candidate | null {
  const remaining = preferences.reduce(
    (current, isPreferred) => (current.some(isPreferred) ? current.filter(isPreferred) : current),
    candidates,
  );

  const [first] = remaining;
  const isUnique = first && remaining.every(({ area }) => isSameColumn(area, first.area));
  return isUnique ? first : null;
}

/** A range scope reads columns, on another sheet if there is one; a row scope reads its own row. */
export function getScopePreferences({ rows }: Scope): Preference<ResolvedField>[] {
  return rows
    ? [({ area }) => !isCell(area), ({ area }) => area.sheetName !== null]
    : [({ area }) => area.sheetName === null, ({ area }) => isCell(area)];
}

/** The declarations that no field of the request refers to. */
export function getUnmentionedDeclarations(reading: Reading): ResolvedField[] {
  const bindings = getBindings(reading, ['declaration']);
  const mentionedAreas = reading.getFacts('mention').flatMap(({ label, area }) => {
    if (area) return [area];
    return label ? findByLabel(label, bindings).map((binding) => binding.area) : [];
  });

  return reading
    .getFacts('declaration')
    .filter(({ area }) => !mentionedAreas.some((mentioned) => isSameColumn(mentioned, area)))
    .map(({ label, area }) => ({ kind: 'field', label, area }));
}

export function getFieldType({ label, type }: Field): ValueType {
  const labelType = label ? getLabelType(label) : 'unknown';
  return type && (labelType === 'unknown' || labelType === 'text') ? type : labelType;
}

export function isCompatibleType(first: ValueType, second: ValueType): boolean {
  const types = [first, second].map((type) => (type === 'percent' ? 'number' : type));
  return types.includes('unknown') || types[0] === types[1];
}
