import { type Area, includesColumns, isCell, isSameColumn, isSingleColumn } from './areas.ts';
import { getBindings, getFieldType, getStatedAreas, type ResolvedField } from './bindings.ts';
import { createLookup, getStatedApproximation } from './compileLookup.ts';
import { compileValue, inCurrentRow } from './compileValue.ts';
import { compare } from './conditions.ts';
import { getApproximation, getDeclaredRanges } from './keyColumns.ts';
import { findByLabel } from './labels.ts';
import { assertValid, type Reading } from './Reading.ts';
import { createAreaField, createScalar, type Field, type Value } from './values.ts';

// A table of tiers is described in many ways, so its parts are found among the declarations.

function findTwoColumnTable(reading: Reading): Field[] {
  const table = getStatedAreas(reading).find((area) => area.lastColumn === area.firstColumn + 1);
  if (!table) return [];
  return [table.firstColumn, table.lastColumn].map((index) =>
    createAreaField({ ...table, firstColumn: index, lastColumn: index }),
  );
}

function findBounds(reading: Reading): ResolvedField {
  const hasBounds = ({ label }: Field): boolean => getApproximation(label) !== undefined;
  const hasTiers =
    getStatedApproximation(reading) ?? getBindings(reading, ['declaration']).some(hasBounds);
  const bounds = getDeclaredRanges(reading).find(hasBounds) ?? findTwoColumnTable(reading)[0];
  assertValid(hasTiers && bounds?.area, 'no table of tiers');
  return { ...bounds, area: bounds.area };
}

function isBeside(area: Area, bounds: Area): boolean {
  return area.sheetName === bounds.sheetName && area.lastRow === bounds.lastRow;
}

function findResults(stated: Field | undefined, bounds: Area, reading: Reading): Field {
  if (stated?.area) return stated;

  const columns = getDeclaredRanges(reading).filter(
    ({ area }) => isBeside(area, bounds) && !isSameColumn(area, bounds),
  );
  const named = stated?.label ? findByLabel(stated.label, columns) : [];
  const candidateGroups = [named, columns, findTwoColumnTable(reading).slice(1)];
  const [results, ...others] = candidateGroups.find(({ length }) => length > 0) ?? [];
  assertValid(results && others.length === 0, 'no single column of results');
  return results;
}

/** An amount that the request leaves out is the only field outside the table. */
function findAmount(bounds: Area, reading: Reading): Value {
  const blocks = getStatedAreas(reading).filter((area) => !isSingleColumn(area));
  const isOutsideTable = (area: Area): boolean =>
    isCell(area) ||
    (area.sheetName === null &&
      !isBeside(area, bounds) &&
      !blocks.some((block) => includesColumns(block, area)));

  const labelled = getBindings(reading).filter(
    (binding) => getFieldType(binding) !== 'text' && isOutsideTable(binding.area),
  );
  const cells = getStatedAreas(reading).filter(isCell).map(createAreaField);
  const [amount, ...others] = labelled.length > 0 ? labelled : cells;
  assertValid(amount && others.length === 0, 'no single amount');
  return amount;
}

/** Looks up the tier of `amount`. What is left out comes from the declarations. */
export function lookUpTier(result: Field | undefined, amount?: Value): Value {
  return createScalar('unknown', (scope) => {
    const { reading } = scope;
    // One rate applies to the whole amount in any case.
    reading.takeOption('wholeAmount');

    const bounds = findBounds(reading);
    const condition = compare(
      bounds,
      '=',
      inCurrentRow(amount ?? findAmount(bounds.area, reading)),
    );
    const query = { values: [findResults(result, bounds.area, reading)], condition };
    const approximation =
      getStatedApproximation(reading) ?? getApproximation(bounds.label) ?? 'smaller';
    return compileValue(createLookup({ query, approximation }), scope);
  });
}
