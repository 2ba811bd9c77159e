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

/** A key without a direction is ascending, unless a later clause states one. */
interface StatedSortKey extends SortKey {
  isDefaultDirection: boolean;
}

function toSortKey(key: Value | undefined, found: Direction | undefined): StatedSortKey {
  return {
    key: key ?? createImplicitField(found?.type ?? 'unknown'),
    isDescending: found?.isDescending ?? false,
    isDefaultDirection: !found,
  };
}

/** "Sorted", with neither key nor direction. */
export const DEFAULT_ORDER = [toSortKey(undefined, undefined)];

function hasDefaultDirection(key: SortKey): boolean {
  return 'isDefaultDirection' in key && key.isDefaultDirection === true;
}

const bracketedDirection = choice(wrapped`[,] ${direction}`, wrapped`\( ${direction} \)`);

const sortKey = choice(
  pattern`${rangeField} ${optional(bracketedDirection)}`.map(([key, found]) =>
    toSortKey(key, found),
  ),
  pattern`${extreme} ${rangeField} (${FIRST})`.map(([found, key]) => toSortKey(key, found)),
);

const BY = 'by|on|based on|according to|using';
const WITHIN =
  '[(within|inside) (each|that|same) [dept|department|group|category|team|class|region|one]|(for|to break) ties|if tied]';
const nextKey = wrapped`[,] (and then|then|and|and within that|ties [broken]) [${BY}] ${sortKey} ${WITHIN}`;

/** What follows "sort": "by B, biggest first", "A to Z". */
export const ordering = choice<SortKey[]>(
  wrapped`(${BY}) ${list(sortKey, nextKey)}`,
  // "In the order of A" can mean the order in which A stands.
  pattern`in order of ${rangeField.filter(({ label }) => label !== null)} ${optional(bracketedDirection)}`.map(
    ([key, found]) => [toSortKey(key, found)],
  ),
  wrapped`in ${rangeField} order`.map((key) => [toSortKey(key, undefined)]),
  pattern`${direction} (${BY}|of) ${rangeField}`.map(([found, key]) => [toSortKey(key, found)]),
  pattern`${extreme} ${rangeField} (${FIRST})`.map(([found, key]) => [toSortKey(key, found)]),
  direction.map((found) => [toSortKey(undefined, found)]).withCost(1),
);

/** A list that has an order accepts a clause that repeats or completes it. */
export function sortBy(sortKeys: SortKey[]): Refinement {
  return (found) => {
    const [current, ...otherCurrent] = found.sortKeys ?? [];
    const [next, ...otherNext] = sortKeys;
    if (!current || !next) return found.limit ? null : { ...found, sortKeys };

    const hasOneKey =
      otherCurrent.length + otherNext.length === 0 &&
      [current, next].some(({ key }) => key.kind === 'implicit');
    const directed = [current, next].filter((key) => !hasDefaultDirection(key));
    if (
      !hasOneKey ||
      directed.some(({ isDescending }) => isDescending !== directed[0]?.isDescending)
    )
      return null;

    const key =
      current.key.kind === 'implicit' &&
      (next.key.kind !== 'implicit' || hasDefaultDirection(current))
        ? next.key
        : current.key;
    return { ...found, sortKeys: [{ ...(directed[0] ?? current), key }] };
  };
}
