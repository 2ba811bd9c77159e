import { choice, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { type Area, isCell, isSingleColumn, isSingleRow } from '../semantics/areas.ts';
import { inCurrentRow } from '../semantics/compileValue.ts';
import { compare, type Condition } from '../semantics/conditions.ts';
import { findField } from '../semantics/resolveField.ts';
import {
  createAreaField,
  createImplicitField,
  type Field,
  type Value,
} from '../semantics/values.ts';
import { sheetWithLayout } from './declarations.ts';
import { codeLikeCell } from './equalities.ts';
import { dateLiteral, monthText } from './dates.ts';
import { field, rangeField } from './fields.ts';
import { label } from './labels.ts';
import { condition } from './nonterminals.ts';
import { number } from './numbers.ts';
import { areaOnBareSheet, sheetName } from './references.ts';
import { cellText } from './texts.ts';

/** Which row a lookup finds. */
export interface RowSearch {
  condition: Condition;
  /** The block whose columns "column 3" counts. */
  table?: Area;
}

export interface Key {
  value: Value;
  /** The noun that names the key's column, if the description gives one. */
  noun: Field | null;
}

const literalKey = choice<Value>(cellText, codeLikeCell, number, dateLiteral, monthText);

export const key = choice<Key>(
  wrapped`[each|every|a|this|that] ${field}`.map((found) => ({
    value: found.area && isCell(found.area) ? found : inCurrentRow(found),
    noun: found.label && { ...found, area: null },
  })),
  literalKey.map((found) => ({ value: found, noun: null })).withCost(1),
  pattern`${label} [number|called|named|no .|#] ${literalKey}`
    .map(([name, found]) => ({
      value: found,
      noun: { kind: 'field' as const, label: name, area: null },
    }))
    .withCost(1),
);

/** With no column stated, the key is in the column of the same name, or in the only one left. */
export function matchInferredColumn({ value, noun }: Key): Condition {
  const implicitColumn = createImplicitField('text');
  return {
    kind: 'deferred',
    subject: implicitColumn,
    resolve: (scope) => {
      const named = noun?.label && findField(noun.label, scope);
      const keyArea = value.kind === 'field' ? value.area : null;
      const isKeyItself =
        named &&
        (isCell(named.area) ||
          (scope.reading.getFacts('declaration').some(({ area }) => area.sheetName !== null) &&
            named.area.sheetName === null &&
            !keyArea));
      return compare(named && !isKeyItself ? named : implicitColumn, '=', value);
    },
  };
}

export const sheetPlace = choice<unknown>(
  sheetName.withFacts((name) => ({ kind: 'sheet', name })),
  sheetWithLayout,
);

export const searchedField = choice(
  wrapped`[list [of]] ${rangeField}`,
  areaOnBareSheet.map(createAreaField).withCost(3),
  wrapped`first column of ${rangeField.filter(({ area }) => area !== null)}`,
);

export function matchIn(found: Key, place: Field): RowSearch {
  const { area } = place;
  if (!area || isSingleColumn(area) || isSingleRow(area))
    return { condition: compare(place, '=', found.value) };

  const firstColumn = createAreaField({ ...area, lastColumn: area.firstColumn });
  return { condition: compare(firstColumn, '=', found.value), table: area };
}

export const LOOK_UP =
  'look up|looks up|looking up|find|finds|search for|look for|match|locate|take|check';
export const SEARCH_IN = '[up] (in|against|within|on|from|to|with|along|across|down|among|inside)';

const lookupVerb = choice<unknown>(
  pattern`${LOOK_UP}`,
  ...['VLOOKUP', 'XLOOKUP', 'HLOOKUP'].map((name) =>
    pattern`[use|do] [a|an] ${name.toLowerCase()} [of|on|for|to (find|look up)]`.withFacts(() => ({
      kind: 'requiredFunction',
      name,
    })),
  ),
);

/** "look up E2 in column A". */
export const rowSearch = choice<RowSearch>(
  pattern`${lookupVerb} ${key} [and (find|look|match) it] ${SEARCH_IN} ${searchedField}`.map(
    ([, found, place]) => matchIn(found, place),
  ),
  pattern`look ${key} up (in|on|against) ${searchedField}`.map(([found, place]) =>
    matchIn(found, place),
  ),
  pattern`(search|look (in|through|down|at)|check|scan|search in) ${searchedField} for ${key}`.map(
    ([place, found]) => matchIn(found, place),
  ),
  pattern`${lookupVerb} ${key} ${optional(wrapped`(in|on|from) ${sheetPlace}`)}`
    .map(([, found]) => ({ condition: matchInferredColumn(found) }))
    .withCost(2),
  pattern`${lookupVerb} ${key} (in|on|from) ${sheetPlace} [,] ${searchedField}`
    .map(([, found, , place]) => matchIn(found, place))
    .withCost(1),
  wrapped`(find|look up|get) [first] (row|line) (where|with|that|which|whose|in which) ${condition}`.map(
    (found) => ({ condition: found }),
  ),
);
