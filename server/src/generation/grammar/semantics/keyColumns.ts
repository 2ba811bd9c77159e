import { getHeadNoun } from '../vocabulary/nouns.ts';
import { isCell, isSameColumn, isSingleColumn, isSingleRow, isVertical } from './areas.ts';
import { type Binding, getBindings, getFieldType, type ResolvedField } from './bindings.ts';
import { compare, type Condition } from './conditions.ts';
import { findByLabel } from './labels.ts';
import { assertValid, type Reading } from './Reading.ts';
import { findField } from './resolveField.ts';
import { type Scope, toRowScope } from './scope.ts';
import { createImplicitField, type Field, type Label, type Value } from './values.ts';

/** What a lookup or an aggregate searches for. */
export interface Key {
  value: Value;
  /** The field that holds the key, if it is not a literal. */
  source?: Field;
  /** The noun that also names the column to search: "the client in B2". */
  label: Label | null;
}

const LOWER_BOUND_WORDS =
  /\b(threshold|cutoff|cut-off|boundary|breakpoint|minimum|min|floor|lower (limit|bound)|(band|bracket|tier|slab|level|range|grade) start|price break|starting (amount|value|score|point|mark|weight))\b/;
const UPPER_BOUND_WORDS = /\b(maximum|max|ceiling|upper (limit|bound))\b/;

/** Which neighbour a key takes in a column of tier bounds; undefined for any other column. */
export function getApproximation(label: Label | null): 'smaller' | 'larger' | undefined {
  const words = label?.words.join(' ') ?? '';
  if (LOWER_BOUND_WORDS.test(words)) return 'smaller';
  return UPPER_BOUND_WORDS.test(words) ? 'larger' : undefined;
}

export function getDeclaredRanges(reading: Reading): Binding[] {
  const ranges = getBindings(reading).filter(
    ({ area }) => isSingleColumn(area) !== isSingleRow(area),
  );
  return ranges.filter(
    (range, index) => ranges.findIndex(({ area }) => isSameColumn(area, range.area)) === index,
  );
}

function findKeyColumn({ label, source }: Key, scope: Scope): Field | null {
  if (!label) return null;

  // The column that supplies the keys is not the one to search.
  const sourceArea = source && (source.area ?? findField(label, toRowScope(scope))?.area);
  const ranges = getDeclaredRanges(scope.reading);
  const hasOtherSheet = ranges.some(({ area }) => area.sheetName !== null);
  const candidates = ranges.filter(({ area }) => {
    if (hasOtherSheet) return area.sheetName !== null;
    return !sourceArea || isCell(sourceArea) || !isSameColumn(area, sourceArea);
  });

  const matches = findByLabel(label, candidates);
  if (matches.length > 0) return matches.length === 1 ? (matches[0] ?? null) : null;

  // The header row or an assumed column can place the noun only if nothing is declared.
  return ranges.length === 0 ? { kind: 'field', label, area: null, isColumn: true } : null;
}

/** With no column stated, the key is in the column of the same name, or in the only one left. */
export function matchKey(key: Key): Condition {
  const labelType = key.source ? getFieldType(key.source) : 'unknown';
  const isDate =
    labelType === 'date' || (key.value.kind === 'calculation' && key.value.type === 'date');
  const implicitColumn = createImplicitField(isDate ? 'date' : 'text');

  return {
    kind: 'deferred',
    subject: implicitColumn,
    resolve: (scope) => compare(findKeyColumn(key, scope) ?? implicitColumn, '=', key.value),
  };
}

/** The rows that match the only declared cell: "its total", "the one that is picked". */
export const MATCHES_DECLARED_CELL: Condition = {
  kind: 'deferred',
  subject: createImplicitField('text'),
  resolve: ({ reading }) => {
    const [cell, ...others] = getBindings(reading, ['declaration']).filter(({ area }) =>
      isCell(area),
    );
    assertValid(cell && others.length === 0, 'no single declared cell');
    return matchKey({ value: cell, source: cell, label: cell.label });
  },
};

function findOnlyText(bindings: Binding[]): Binding | undefined {
  const texts = bindings.filter((binding) => getFieldType(binding) === 'text');
  return texts.length === 1 ? texts[0] : undefined;
}

/**
 * "My SKU is B2; Prices has SKUs in A and prices in C" makes "the price" a lookup. Returns the
 * field that holds the key and the column to search, or null if `column` needs no lookup.
 */
export function findJoin(
  column: ResolvedField,
  reading: Reading,
): { key: Field; keyColumn: Field } | null {
  const isOtherSheet = column.area.sheetName !== null;
  const keyColumns = getDeclaredRanges(reading).filter(
    ({ area }) =>
      isVertical(area) &&
      area.sheetName === column.area.sheetName &&
      !isSameColumn(area, column.area),
  );
  const keys = getBindings(
    reading,
    isOtherSheet ? ['declaration', 'mention'] : ['declaration'],
  ).filter(
    ({ area }) => area.sheetName === null && (isCell(area) || (isOtherSheet && isVertical(area))),
  );

  const joins = keys.flatMap((key) =>
    findByLabel(key.label, keyColumns)
      .filter(({ area }) => !isSameColumn(area, key.area))
      .map((keyColumn) => ({ key, keyColumn })),
  );
  if (joins.length > 0) return joins.length === 1 ? (joins[0] ?? null) : null;

  const [key, keyColumn] = [findOnlyText(keys), findOnlyText(keyColumns)];
  const isGenericName = keyColumn && ['name', 'code', 'id'].includes(getHeadNoun(keyColumn.label));
  return isOtherSheet && key && isGenericName ? { key, keyColumn } : null;
}
