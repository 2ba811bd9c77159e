import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import type { Condition } from '../../semantics/conditions.ts';
import type { List } from '../../semantics/lists.ts';
import type { Field, Value } from '../../semantics/values.ts';
import { getLabelType } from '../../vocabulary/nouns.ts';
import { rangeField } from '../fields.ts';
import { label } from '../labels.ts';
import { integer } from '../numbers.ts';
import { rowNoun } from '../rowFilters.ts';
import { type Direction, extreme } from './orders.ts';
import { columns, filter, people } from './selections.ts';

// "The top 3 amounts", "the names of the 5 highest paid".

interface Ranking {
  direction: Direction;
  limit: number;
}

export const limit = integer.filter((found) => found > 1);

const ranking = choice<Ranking>(
  pattern`[top] ${limit} ${extreme}`.map(([count, direction]) => ({ direction, limit: count })),
  pattern`${extreme} ${limit}`.map(([direction, count]) => ({ direction, limit: count })),
);

function rankRows(
  shown: Value[],
  found: Ranking,
  key: Value | undefined,
  condition?: Condition,
): List {
  return {
    columns: shown,
    condition,
    sortKeys: [{ key: key ?? null, direction: found.direction }],
    limit: found.limit,
  };
}

/** "The 3 newest orders in A" are not the 3 highest values of A. */
function canBeRanked({ label: name }: Field, { direction }: Ranking): boolean {
  const types = direction.scale === 'date' ? ['date', 'unknown'] : ['number', 'percent', 'unknown'];
  return name === null || types.includes(getLabelType(name));
}

const RANKED = '[paid|scoring|selling|rated|priced|earning|spending|performing|ranked]';

const rankedBy = wrapped`[,] (by|based on|ranked by|according to|going by) ${rangeField}`;
const rankedNoun = choice<unknown>(
  rowNoun,
  // The biggest losses have the lowest profit.
  label.filter(({ isPlural, text }) => isPlural && !/loss|loser|drop/i.test(text)).withCost(1),
  phrase('earners|scorers|sellers|spenders|performers'),
);
const rowCondition = optional(filter);

const rankedRows = choice<readonly [Ranking, Value | undefined]>(
  pattern`${ranking} [in|of] ${rangeField}`.filter(([found, key]) => canBeRanked(key, found)),
  pattern`${ranking} ${RANKED} ${optional(rankedNoun)} [i (sell|have)] ${optional(rankedBy)}`.map(
    ([found, , key]) => [found, key],
  ),
);

export const topList = choice<List>(
  pattern`${ranking} [values|numbers] [in|of|from] ${rangeField} ${rowCondition}`.map(
    ([found, column, condition]) =>
      rankRows([column], found, canBeRanked(column, found) ? column : undefined, condition),
  ),
  pattern`${ranking} ${RANKED} [of|from|in] ${columns} ${rankedBy} ${rowCondition}`.map(
    ([found, shown, key, condition]) => rankRows(shown, found, key, condition),
  ),
  pattern`${ranking} ${RANKED} ${columns.filter((shown) => shown.length === 0)}`.map(([found]) =>
    rankRows([], found, undefined),
  ),
  pattern`${choice(columns, people)} (of|for|with|behind|who (have|has|got)|that have) ${rankedRows} ${rowCondition}`.map(
    ([shown, [found, key], condition]) => rankRows(shown, found, key, condition),
  ),
  pattern`${limit} ${columns} (with|who have|that have|having) ${extreme} ${rangeField} ${rowCondition}`.map(
    ([count, shown, direction, key, condition]) =>
      rankRows(shown, { direction, limit: count }, key, condition),
  ),
  // A later clause names the columns.
  rankedRows.map(([found, key]) => rankRows([], found, key)).withCost(3),
);
