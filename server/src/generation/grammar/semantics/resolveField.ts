import { toColumnIndex, toColumnLetter } from '../../../formula/syntax/columnLetters.ts';
import {
  getLabelType,
  isCalendarLabel,
  isGenericLabel,
  isKnownLabelWord,
} from '../vocabulary/nouns.ts';
import {
  type Area,
  createColumnArea,
  isCell,
  isSameArea,
  isSameColumn,
  isSingleRow,
  isVertical,
} from './areas.ts';
import { createLabel, findByLabel } from './labels.ts';
import { assertValid, type Reading } from './Reading.ts';
import type { Scope } from './scope.ts';
import type { Field, ImplicitField, Label, Value, ValueType } from './values.ts';

export interface ResolvedField extends Field {
  area: Area;
}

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

function getHeaderBindings(reading: Reading): Binding[] {
  return reading.headerColumns.map(({ name, letter }) => ({
    kind: 'field',
    label: createLabel(name),
    area: createColumnArea(toColumnIndex(letter)),
  }));
}

function mapColumn(reading: Reading, binding: Binding, isAssumed: boolean): Binding {
  const letter = toColumnLetter(binding.area.firstColumn);
  if (!reading.columnMappings.some((mapping) => mapping.letter === letter)) {
    reading.columnMappings.push({ name: binding.label.text, letter, isAssumed });
  }
  return binding;
}

/** Narrows `candidates` by each preference that leaves any, and returns the one that remains. */
function selectOne<Candidate extends ResolvedField>(
  candidates: Candidate[],
  preferences: ((area: Area) => boolean)[] = [],
): Candidate | null {
  const remaining = preferences.reduce(
    (current, isPreferred) => narrow(current, ({ area }) => isPreferred(area)),
    candidates,
  );

  const [first] = remaining;
  const isUnique = first && remaining.every(({ area }) => isSameColumn(area, first.area));
  return isUnique ? first : null;
}

/** A range scope reads columns, on another sheet if there is one; a row scope reads its own row. */
function getPreferences({ rows }: Scope): ((area: Area) => boolean)[] {
  return rows
    ? [(area) => !isCell(area), (area) => area.sheetName !== null]
    : [(area) => area.sheetName === null, isCell];
}

function assumeColumn(label: Label, { reading, rows }: Scope): Binding {
  const statedAreas = reading.facts.flatMap((fact) => ('area' in fact && fact.area) || []);
  // Beside stated columns, an unplaced noun is more likely something that was not understood.
  const canAssume =
    statedAreas.length === 0 ||
    (rows !== null &&
      statedAreas.length === 1 &&
      getBindings(reading, ['mention']).some(
        (key) => isCell(key.area) && getFieldType(key) === 'text',
      ));
  const isColumnName =
    !isGenericLabel(label) && !isCalendarLabel(label) && label.words.every(isKnownLabelWord);
  assertValid(canAssume && isColumnName && reading.headerColumns.length === 0, 'unplaced noun');

  const assumedBindings = reading.columnMappings.map(({ name, letter }) => ({
    label: createLabel(name),
    columnIndex: toColumnIndex(letter),
  }));
  let columnIndex = assumedBindings.find(
    (binding) => binding.label.words.join() === label.words.join(),
  )?.columnIndex;

  if (columnIndex === undefined) {
    const usedIndexes = [
      ...statedAreas.map((area) => area.firstColumn),
      ...assumedBindings.map((binding) => binding.columnIndex),
    ];
    for (columnIndex = 1; usedIndexes.includes(columnIndex);) columnIndex += 1;
  }
  return mapColumn(reading, { kind: 'field', label, area: createColumnArea(columnIndex) }, true);
}

/** "They are in column E" places the noun of a request that has only one. */
function findUnlabelledDeclaration(label: Label, reading: Reading): Binding | null {
  const declarations = reading.getFacts('declaration').filter((fact) => fact.label === null);
  const unplacedMentions = reading.getFacts('mention').filter((fact) => fact.area === null);
  const [declaration] = declarations;
  const isUnique =
    declaration &&
    declarations.length === 1 &&
    new Set(unplacedMentions.map((fact) => fact.label?.words.join())).size === 1;
  return isUnique ? { kind: 'field', label, area: declaration.area } : null;
}

/** Returns null if neither the description nor the header row places `label`. */
export function findField(label: Label, scope: Scope, isColumn = false): ResolvedField | null {
  const { reading } = scope;
  const bindings = getBindings(reading);
  const matches = findByLabel(
    label,
    bindings.filter(({ area }) => !isColumn || !isCell(area)),
  );
  if (matches.length > 0) return selectOne(matches, getPreferences(scope));

  const header = selectOne(findByLabel(label, getHeaderBindings(reading)));
  return header ? mapColumn(reading, header, false) : findUnlabelledDeclaration(label, reading);
}

/** Adds the label, and for a whole column the rows, that a declaration gives to `area`. */
function completeField(label: Label | null, area: Area, reading: Reading): ResolvedField {
  const bindings = [...getBindings(reading), ...getHeaderBindings(reading)];
  const binding =
    bindings.find((candidate) => isSameArea(candidate.area, area)) ??
    bindings.find((candidate) => isSameColumn(candidate.area, area) && isVertical(candidate.area));
  const block = bindings.find(
    (candidate) =>
      candidate.area.sheetName === area.sheetName &&
      candidate.area.firstColumn <= area.firstColumn &&
      area.lastColumn <= candidate.area.lastColumn &&
      !isSingleRow(candidate.area) &&
      candidate.area.firstRow !== null,
  );
  const { firstRow, lastRow } = area.firstRow === null && block ? block.area : area;

  return {
    kind: 'field',
    label: label ?? binding?.label ?? null,
    area: { ...area, firstRow, lastRow },
  };
}

export function isCompatibleType(first: ValueType, second: ValueType): boolean {
  const types = [first, second].map((type) => (type === 'percent' ? 'number' : type));
  return types.includes('unknown') || types[0] === types[1];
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

function hasType(field: Field, type: ValueType): boolean {
  return getFieldType(field) !== 'unknown' && isCompatibleType(getFieldType(field), type);
}

/** The declared fields that could be meant by an implicit one of `type`. */
function getCandidates(type: ValueType, { reading, rows }: Scope): ResolvedField[] {
  const isUsable = ({ area }: ResolvedField): boolean => {
    if (!rows) return area.sheetName === null;
    return isVertical(area) || (!isCell(area) && (type === 'number' || isSingleRow(area)));
  };
  const unmentioned = getUnmentionedDeclarations(reading).filter(isUsable);
  // In a row scope, "it" is a declared cell rather than a column of the table that is searched.
  const cells = unmentioned.filter(({ area }) => isCell(area));
  if (type === 'unknown') return cells.length > 0 ? cells : unmentioned;

  const mentioned = type === 'date' ? getBindings(reading) : [];
  const candidateGroups = [
    unmentioned.filter((field) => hasType(field, type)),
    mentioned.filter((field) => isUsable(field) && hasType(field, type)),
    unmentioned.filter((field) => getFieldType(field) === 'unknown'),
  ];
  return candidateGroups.find(({ length }) => length > 0) ?? [];
}

function narrow<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  const preferred = items.filter(isPreferred);
  return preferred.length > 0 ? preferred : items;
}

/** Returns null unless one declared field fits. A choice also rules that field out for others. */
export function findImplicitField(implicit: ImplicitField, scope: Scope): ResolvedField | null {
  const { inferredFields } = scope.reading;
  const takenAreas = [...inferredFields].flatMap(([other, area]) =>
    other === implicit ? [] : area,
  );
  const chosenArea = inferredFields.get(implicit);

  let candidates = getCandidates(implicit.type, scope);
  candidates = narrow(
    candidates,
    ({ area }) => chosenArea !== undefined && isSameColumn(area, chosenArea),
  );
  candidates = narrow(candidates, ({ label }) => Boolean(label && implicit.isPreferred?.(label)));
  candidates = narrow(
    candidates,
    ({ area }) => !takenAreas.some((taken) => isSameColumn(taken, area)),
  );

  const field = selectOne(candidates, getPreferences(scope));
  if (field) inferredFields.set(implicit, field.area);
  return field;
}

function inferField(implicit: ImplicitField, scope: Scope): ResolvedField {
  const { reading } = scope;
  const field = findImplicitField(implicit, scope);
  if (field) return field;

  const headers = getHeaderBindings(reading).filter((header) => hasType(header, implicit.type));
  const header = selectOne(narrow(headers, ({ label }) => Boolean(implicit.isPreferred?.(label))));
  assertValid(
    header && reading.getFacts('declaration').length === 0,
    `no single field of type ${implicit.type}`,
  );
  return mapColumn(reading, header, false);
}

/** Replaces an implicit field with the scope's subject or with a declared field. */
export function resolveImplicit(value: Value, scope: Scope): Exclude<Value, ImplicitField> {
  if (value.kind !== 'implicit') return value;

  const { subject, reading, rows } = scope;
  if (!subject || subject.kind === 'implicit') return inferField(value, scope);

  if (!rows && value.type !== 'date') return subject;

  // "Count A in March, dates in C": a column that was declared for the purpose comes first.
  const hasDeclaredField =
    rows !== null &&
    (value.type === 'date' ||
      value.type === 'text' ||
      getValueType(subject, scope) === 'unknown') &&
    getUnmentionedDeclarations(reading).some(
      (field) => !isCell(field.area) && getFieldType(field) === value.type,
    );
  const isSubject = !hasDeclaredField && isCompatibleType(getValueType(subject, scope), value.type);
  return isSubject ? subject : inferField(value, scope);
}

export function resolveField(value: Value, scope: Scope): ResolvedField {
  const field = resolveImplicit(value, scope);
  assertValid(field.kind === 'field', 'not a field');

  const { label, area, type, isColumn } = field;
  if (area) return { ...completeField(label, area, scope.reading), type };

  assertValid(label, 'a field without label or area');
  const found = findField(label, scope, isColumn) ?? assumeColumn(label, scope);
  return { ...completeField(found.label, found.area, scope.reading), type };
}

export function getValueType(value: Value, scope: Scope): ValueType {
  const resolved = resolveImplicit(value, scope);
  switch (resolved.kind) {
    case 'field':
      return getFieldType(resolveField(resolved, scope));
    case 'calculation':
      return resolved.type;
    case 'number':
      return resolved.isPercent ? 'percent' : 'number';
    default:
      return resolved.kind;
  }
}
