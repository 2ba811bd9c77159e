import { toColumnIndex } from '../../../formula/syntax/columnLetters.ts';
import { isCalendarLabel, isGenericLabel, isKnownLabelWord } from '../vocabulary/nouns.ts';
import { createColumnArea, isCell } from './areas.ts';
import { type Binding, getBindings, getFieldType, getStatedAreas, mapColumn } from './bindings.ts';
import { createLabel } from './labels.ts';
import { InvalidReadingError, type Reading } from './Reading.ts';
import type { Scope } from './scope.ts';
import type { Label } from './values.ts';

/** Beside stated columns, an unplaced noun is more likely something that was not understood. */
function canAssumeColumns({ reading, rows }: Scope): boolean {
  const statedAreas = getStatedAreas(reading);
  const statesOnlyKey =
    statedAreas.length === 1 &&
    getBindings(reading).some((key) => isCell(key.area) && getFieldType(key) === 'text');
  return (
    reading.headerColumns.length === 0 &&
    (statedAreas.length === 0 || (rows !== null && statesOnlyKey))
  );
}

function isColumnName(label: Label): boolean {
  const isPartOfText = label.words.some((word) => word === 'letter' || word === 'word');
  return (
    !isPartOfText &&
    !isGenericLabel(label) &&
    !isCalendarLabel(label) &&
    label.words.every(isKnownLabelWord)
  );
}

function findFreeColumn(reading: Reading): number {
  const usedIndexes = [
    ...getStatedAreas(reading).map((area) => area.firstColumn),
    ...reading.columnMappings.map(({ letter }) => toColumnIndex(letter)),
  ];

  let columnIndex = 1;
  while (usedIndexes.includes(columnIndex)) columnIndex += 1;
  return columnIndex;
}

/** Gives the nouns of "sum sales where region is North" the first free columns. */
export function assumeColumn(label: Label, scope: Scope): Binding {
  if (!canAssumeColumns(scope) || !isColumnName(label)) {
    throw new InvalidReadingError('unplaced noun', label.text);
  }

  const { reading } = scope;
  const mapping = reading.columnMappings.find(
    ({ name }) => createLabel(name).words.join() === label.words.join(),
  );
  const columnIndex = mapping ? toColumnIndex(mapping.letter) : findFreeColumn(reading);
  return mapColumn(reading, { kind: 'field', label, area: createColumnArea(columnIndex) }, true);
}
