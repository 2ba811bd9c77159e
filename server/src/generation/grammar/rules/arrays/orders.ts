import { choice, list, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import type { SortKey } from '../../semantics/lists.ts';
import { createImplicitField, type Value, type ValueType } from '../../semantics/values.ts';
import { rangeField } from '../fields.ts';
import type { Refinement } from './listValues.ts';

/** A direction, and the type of column that its words describe. */
export interface Direction {
  isDescending: boolean;
  type: ValueType;
}

const SCALES: { type: ValueType; high: string; low: string }[] = [
  {
    type: 'number',
    high: 'highest|biggest|largest|greatest|best|most expensive|priciest|dearest|most|high|big|large|top|heaviest|longest|slowest',
    low: 'lowest|smallest|worst|cheapest|least expensive|least|fewest|low|small|lightest|shortest|fastest|quickest',
  },
  { type: 'date', high: 'newest|latest|most recent|new', low: 'oldest|earliest|soonest|old' },
];

/** "highest", "oldest": the end of a scale that comes first. */
export const extreme = choice<Direction>(
  ...SCALES.flatMap(({ type, high, low }) => [
    phrase(high).map(() => ({ isDescending: true, type })),
    phrase(low).map(() => ({ isDescending: false, type })),
  ]),
);

const FIRST = 'first|(at|on) top';

const direction = wrapped`[in|from|with] ${choice<Direction>(
  phrase('ascending|asc|increasing').map(() => ({ isDescending: false, type: 'unknown' })),
  phrase('descending|desc|decreasing').map(() => ({ isDescending: true, type: 'unknown' })),
  phrase('a (to|-) z|alphabetical|alphabetically|alphabetized|alphabetised').map(() => ({
    isDescending: false,
    type: 'text',
  })),
  phrase('z (to|-) a|reverse (alphabetical|alphabetically)').map(() => ({
    isDescending: true,
    type: 'text',
  })),
  phrase('chronological|chronologically').map(() => ({ isDescending: false, type: 'date' })),
  pattern`${extreme} (to|-) ${extreme}`.map(([first, last]) =>
    first.isDescending === last.isDescending ? null : first,
  ),
  wrapped`${extreme} [one|ones|paid|value|values|number|total|totals|count] (${FIRST})`,
)} [order]`;

function toSortKey(key: Value | undefined, found: Direction | undefined): SortKey {
  return {
    key: key ?? createImplicitField(found?.type ?? 'unknown'),
    isDescending: found?.isDescending ?? false,
  };
}

const bracketedDirection = choice(wrapped`[,] ${direction}`, wrapped`\( ${direction} \)`);

const sortKey = choice(
  pattern`${rangeField} ${optional(bracketedDirection)}`.map(([key, found]) =>
    toSortKey(key, found),
  ),
  pattern`${extreme} ${rangeField} (${FIRST})`.map(([found, key]) => toSortKey(key, found)),
);

const BY = 'by|on|based on|according to|using|in order of';
const WITHIN =
  '[(within|inside) (each|that|same) [dept|department|group|category|team|class|region|one]|(for|to break) ties|if tied]';
const nextKey = wrapped`[,] (and then|then|and|and within that|ties [broken]) [${BY}] ${sortKey} ${WITHIN}`;

/** What follows "sort": "by B, biggest first", "A to Z". */
export const ordering = choice<SortKey[]>(
  wrapped`(${BY}) ${list(sortKey, nextKey)}`,
  pattern`${direction} (${BY}) ${rangeField}`.map(([found, key]) => [toSortKey(key, found)]),
  pattern`${extreme} ${rangeField} (${FIRST})`.map(([found, key]) => [toSortKey(key, found)]),
  direction.map((found) => [toSortKey(undefined, found)]).withCost(1),
);

/** A list that has an order accepts a clause that repeats it, or that names its key. */
export function sortBy(sortKeys: SortKey[]): Refinement {
  return (found) => {
    const [current] = found.sortKeys ?? [];
    const [next] = sortKeys;
    if (!current || !next) return found.limit ? null : { ...found, sortKeys };

    const isSameOrder =
      sortKeys.length === 1 &&
      found.sortKeys?.length === 1 &&
      current.isDescending === next.isDescending;
    if (!isSameOrder) return null;
    if (next.key.kind === 'implicit') return found;
    return current.key.kind === 'implicit' ? { ...found, sortKeys } : null;
  };
}
