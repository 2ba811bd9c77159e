import {
  type Area,
  includesColumns,
  isCell,
  isSameArea,
  isSameColumn,
  isSingleRow,
  isVertical,
} from './areas.ts';
import { assumeColumn } from './assumeColumn.ts';
import {
  type Binding,
  getBindings,
  getFieldType,
  getHeaderBindings,
  getScopePreferences,
  getUnmentionedDeclarations,
  isCompatibleType,
  mapColumn,
  type ResolvedField,
  selectOne,
} from './bindings.ts';
import { inferField } from './inferField.ts';
import { findByLabel } from './labels.ts';
import { assertValid, type Reading } from './Reading.ts';
import type { Scope } from './scope.ts';
import type { ImplicitField, Label, Value, ValueType } from './values.ts';

/** "They are in column E" places the noun of a request that has only one. */
function findUnlabelledDeclaration(label: Label, reading: Reading): Binding | null {
  const [declaration, ...others] = reading.getFacts('declaration').filter((fact) => !fact.label);
  const unplacedMentions = reading.getFacts('mention').filter((fact) => fact.area === null);
  const unplacedNouns = new Set(unplacedMentions.map((fact) => fact.label?.words.join()));

  const isUnique = declaration && others.length === 0 && unplacedNouns.size === 1;
  return isUnique ? { kind: 'field', label, area: declaration.area } : null;
}

/** Returns null if neither the description nor the header row places `label`. */
export function findField(label: Label, scope: Scope, isColumn = false): ResolvedField | null {
  const { reading } = scope;
  const bindings = getBindings(reading).filter(({ area }) => !isColumn || !isCell(area));
  const matches = findByLabel(label, bindings);
  if (matches.length > 0) return selectOne(matches, getScopePreferences(scope));

  const header = selectOne(findByLabel(label, getHeaderBindings(reading)));
  return header ? mapColumn(reading, header, false) : findUnlabelledDeclaration(label, reading);
}

/** Adds the label, and for a whole column the rows, that a declaration gives to `area`. */
function completeField(label: Label | null, area: Area, reading: Reading): ResolvedField {
  const bindings = [...getBindings(reading), ...getHeaderBindings(reading)];
  const binding =
    bindings.find((candidate) => isSameArea(candidate.area, area)) ??
    bindings.find((candidate) => isSameColumn(candidate.area, area) && isVertical(candidate.area));

  const boundedAreas = bindings
    .map((candidate) => candidate.area)
    .filter((other) => other.firstRow !== null && !isSingleRow(other));
  const enclosingArea =
    area.firstRow === null ? boundedAreas.find((other) => includesColumns(other, area)) : undefined;
  const { firstRow, lastRow } = enclosingArea ?? area;

  return {
    kind: 'field',
    label: label ?? binding?.label ?? null,
    area: { ...area, firstRow, lastRow },
  };
}

/** "Count A in March, dates in C": a column that was declared for the purpose comes first. */
function hasDeclaredColumn(
  { type }: ImplicitField,
  subjectType: ValueType,
  reading: Reading,
): boolean {
  const mayBeOtherColumn = type === 'date' || type === 'text' || subjectType === 'unknown';
  return (
    mayBeOtherColumn &&
    getUnmentionedDeclarations(reading).some(
      (field) => !isCell(field.area) && getFieldType(field) === type,
    )
  );
}

/** Replaces an implicit field with the scope's subject or with a declared field. */
export function resolveImplicit(value: Value, scope: Scope): Exclude<Value, ImplicitField> {
  scope.reading.countVisit();
  if (value.kind !== 'implicit') return value;

  const { subject, reading, rows } = scope;
  if (!subject || subject.kind === 'implicit') return inferField(value, scope);
  if (!rows && value.type !== 'date') return subject;

  const subjectType = getValueType(subject, scope);
  const isOtherColumn = rows !== null && hasDeclaredColumn(value, subjectType, reading);
  return !isOtherColumn && isCompatibleType(subjectType, value.type)
    ? subject
    : inferField(value, scope);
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
