import { choice, optional } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { type Area, isSingleColumn, isSingleRow } from '../../semantics/areas.ts';
import { compare, type Condition, join } from '../../semantics/conditions.ts';
import { createOption } from '../../semantics/facts.ts';
import { type Key, matchKey } from '../../semantics/keyColumns.ts';
import { createAreaField, type Field } from '../../semantics/values.ts';
import { sheetPlace } from '../clauses/sheetLayouts.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { condition } from '../nonterminals.ts';
import { areaOnBareSheet } from '../references.ts';
import { MATCHING } from './resultColumns.ts';

/** Which row a lookup finds. */
export interface RowSearch {
  condition: Condition;
  /** The block whose columns "column 3" counts. */
  table?: Area;
  occurrence?: 'last';
}

export const searchedField = choice(
  wrapped`[list [of|in]|table [in|at]] ${rangeField}`,
  areaOnBareSheet.map(createAreaField).withCost(1),
  wrapped`(first|left) column of ${rangeField.filter(({ area }) => area !== null)}`,
);

export function matchIn({ value }: Key, place: Field): RowSearch {
  const { area } = place;
  if (!area || isSingleColumn(area) || isSingleRow(area))
    return { condition: compare(place, '=', value) };

  const firstColumn = createAreaField({ ...area, lastColumn: area.firstColumn });
  return { condition: compare(firstColumn, '=', value), table: area };
}

const LOOK_UP =
  'look up|looks up|looking up|find|finds|search for|search|look for|match|locate|take|check';

export const SEARCH_IN = '[up] (in|against|within|on|from|to|with|along|across|down|among|inside)';

function requireFunction(name: string): Parser<unknown> {
  return phrase(
    `[use|do] [a|an] ${name.toLowerCase()} [of|on|for|to (find|look up)|,|:]`,
  ).withFacts(() => ({ kind: 'requiredFunction', name }));
}

const lookupVerb = phrase(
  `[exact|reverse|left] (${LOOK_UP})|look up (of|for|on)|exact match [of|for|on]`,
);

/** The verb before a result column. */
export const fetchVerb = choice<unknown>(
  phrase(`(look up|looks up|find|fetch|pull [in|over|through|up]|bring [back|in|over]|retrieve|grab
    |fill in|return|get) ${MATCHING}`),
  requireFunction('VLOOKUP'),
  requireFunction('XLOOKUP'),
);

const searchVerb = choice<unknown>(
  lookupVerb,
  requireFunction('VLOOKUP'),
  requireFunction('XLOOKUP'),
  phrase('index [/|+|and|&] match [for|of|on|,|:]').withFacts(() => ({
    kind: 'requiredFunction',
    name: 'INDEX',
  })),
  phrase('(approximate|approx) (match|look up) [of|for|on]').withFacts(() =>
    createOption('nextSmaller'),
  ),
  phrase('(partial|wildcard) (match|look up) [of|for|on]').withFacts(() =>
    createOption('partialMatch'),
  ),
);

const horizontalSearch =
  pattern`${requireFunction('HLOOKUP')} ${key} ${SEARCH_IN} ${searchedField}`.map(
    ([, found, place]): RowSearch | null => {
      const table = place.area;
      if (!table || table.firstRow === null) return null;
      return {
        condition: compare(
          createAreaField({ ...table, lastRow: table.firstRow }),
          '=',
          found.value,
        ),
        table,
      };
    },
  );

/** "look up E2 in column A". */
export const rowSearch = choice<RowSearch>(
  pattern`${searchVerb} ${key} [[,] [and] (find|look|match) it] ${SEARCH_IN} ${searchedField}`.map(
    ([, found, place]) => matchIn(found, place),
  ),
  pattern`${lookupVerb} ${key} and ${key} in ${rangeField} and ${rangeField} [respectively]`.map(
    ([, firstKey, secondKey, firstColumn, secondColumn]) => ({
      condition: join('and', [
        compare(firstColumn, '=', firstKey.value),
        compare(secondColumn, '=', secondKey.value),
      ]),
    }),
  ),
  pattern`look ${key} up (in|on|against) ${searchedField}`.map(([found, place]) =>
    matchIn(found, place),
  ),
  pattern`(search|look (in|through|down|across|along|at)|check|scan|search in) ${searchedField} for ${key}`.map(
    ([place, found]) => matchIn(found, place),
  ),
  pattern`${searchVerb} ${key} ${optional(wrapped`(in|on|from) ${sheetPlace}`)}`
    .map(([, found]) => ({ condition: matchKey(found) }))
    .withCost(2),
  pattern`${searchVerb} ${key} (in|on|from) ${sheetPlace} [,] ${searchedField}`
    .map(([, found, , place]) => matchIn(found, place))
    .withCost(1),
  wrapped`(find|look up|get) [first] (row|line) (where|with|that|which|whose|in which) ${condition}`.map(
    (found) => ({ condition: found }),
  ),
  wrapped`(find|look up|get) last (row|line) (where|with|that|which|whose|in which) ${condition}`.map(
    (found) => ({ condition: found, occurrence: 'last' as const }),
  ),
  pattern`[find|look up] (last|final) [match|occurrence|instance|time] [of|for] ${key} [appears] in ${searchedField}`.map(
    ([found, place]) => ({ ...matchIn(found, place), occurrence: 'last' as const }),
  ),
  pattern`[find|look up] first (match|occurrence|instance|time) [of|for] ${key} [appears] in ${searchedField}`.map(
    ([found, place]) => matchIn(found, place),
  ),
  pattern`(look up|find|match) [with|on|using] [(two|2|three|3|multiple) (criteria|conditions)] [:|,|-] ${condition.filter(({ kind }) => kind === 'and')}`
    .map(([found]) => ({ condition: found }))
    .withCost(3),
  pattern`${lookupVerb} ${key} (somewhere|anywhere) (inside|within) ${searchedField}`
    .withFacts(() => createOption('partialMatch'))
    .map(([, found, place]) => matchIn(found, place)),
  horizontalSearch,
);
