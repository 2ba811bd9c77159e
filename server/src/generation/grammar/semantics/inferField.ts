import { isCell, isSameColumn, isSingleRow, isVertical } from './areas.ts';
import {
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
import { assertValid } from './Reading.ts';
import type { Scope } from './scope.ts';
import type { Field, ImplicitField, ValueType } from './values.ts';

// Finds the field that a request leaves out, as in "total for Acme. Clients in B, amounts in E".

function hasType(field: Field, type: ValueType): boolean {
  return getFieldType(field) !== 'unknown' && isCompatibleType(getFieldType(field), type);
}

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

/** Returns null unless one declared field fits. A choice also rules that field out for others. */
export function findImplicitField(implicit: ImplicitField, scope: Scope): ResolvedField | null {
  const { inferredFields } = scope.reading;
  const chosenArea = inferredFields.get(implicit);
  const takenAreas = [...inferredFields.values()];

  const field = selectOne(getCandidates(implicit.type, scope), [
    ({ area }) => chosenArea && isSameColumn(area, chosenArea),
    ({ label }) => label && implicit.isPreferred?.(label),
    ({ area }) => !takenAreas.some((taken) => isSameColumn(taken, area)),
    ...getScopePreferences(scope),
  ]);
  if (field) inferredFields.set(implicit, field.area);
  return field;
}

export function inferField(implicit: ImplicitField, scope: Scope): ResolvedField {
  const { reading } = scope;
  const field = findImplicitField(implicit, scope);
  if (field) return field;

  const headers = getHeaderBindings(reading).filter((header) => hasType(header, implicit.type));
  const header = selectOne(headers, [({ label }) => implicit.isPreferred?.(label)]);
  assertValid(
    header && reading.getFacts('declaration').length === 0,
    `no single field of type ${implicit.type}`,
  );
  return mapColumn(reading, header, false);
}
