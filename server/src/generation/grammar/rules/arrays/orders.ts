import { choice, list, optional } from '../../parser/combinators.ts';
import type { ParseInput, Parser } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import type { Scale, SortKey } from '../../semantics/sortKeys.ts';
import type { Value } from '../../semantics/values.ts';
import { rangeField } from '../fields.ts';
import type { Refinement } from './listValues.ts';

export type Direction = NonNullable<SortKey['direction']>;

/** "Sorted", with neither key nor direction. */
export const DEFAULT_ORDER: SortKey[] = [{ key: null, direction: null }];

function createDirections(scale: Scale, descending: string, ascending: string): Parser<Direction> {
  return choice<Direction>(
    phrase(descending).map(() => ({ isDescending: true, scale })),
    phrase(ascending).map(() => ({ isDescending: false, scale })),
  );
}

/** "highest", "oldest": the end of a scale that comes first. */
export const extreme = choice(
  createDirections(
    'number',
    'highest|biggest|largest|greatest|most expensive|priciest|dearest|most|high|big|large|heaviest',
    'lowest|smallest|cheapest|least expensive|least|fewest|low|small|lightest',
  ),
  createDirections('length', 'longest', 'shortest'),
  createDirections('speed', 'slowest', 'fastest|quickest'),
  createDirections('merit', 'best', 'worst'),
  createDirections('rank', 'top', 'bottom'),
  createDirections('date', 'newest|latest|most recent|new|youngest', 'oldest|earliest|soonest|old'),
);

const FIRST = 'first|(at|on) top';
const ITEM = '[one|ones|paid|value|values|number|total|totals|count|due]';

const direction = wrapped`[in|from|with] ${choice(
  createDirections('unknown', 'descending|desc|decreasing', 'ascending|asc|increasing'),
  createDirections(
    'text',
    'z (to|-) a|reverse (alphabetical|alphabetically)',
    'a (to|-) z|alphabetical|alphabetically|alphabetized|alphabetised',
  ),
  createDirections('date', 'reverse chronological', 'chronological|chronologically'),
  pattern`${extreme} (to|-|down to) ${extreme}`.map(([first, last]) =>
    first.isDescending === last.isDescending ? null : first,
  ),
  wrapped`${extreme} ${ITEM} (${FIRST})`,
  wrapped`(starting|beginning) (with|from) ${extreme} ${ITEM}`,
)} [order]`;

function toSortKey([key, found]: readonly [Value | null, Direction | undefined]): SortKey {
  return { key, direction: found ?? null };
}

const trailingDirection = optional(choice(wrapped`[,] ${direction}`, wrapped`\( ${direction} \)`));

const extremeKey = pattern`${extreme} ${rangeField} (${FIRST})`.map(([found, key]) =>
  toSortKey([key, found]),
);

const sortKey = choice(pattern`${rangeField} ${trailingDirection}`.map(toSortKey), extremeKey);

const BY = 'by|on|based on|according to|using';
const WITHIN =
  '[(within|inside) (each|that|same) [department|group|category|team|class|region|one]|(for|to break) ties|if tied]';

const nextKey = wrapped`[,] (and then|then|and|and within that|ties [broken]) [${BY}] ${sortKey} ${WITHIN}`;

const singleKey = choice(
  extremeKey,
  pattern`in ${rangeField} order ${trailingDirection}`.map(toSortKey),
  // Without a noun, "in the order of A" can mean the order in which A stands.
  pattern`in order of ${rangeField.filter(({ label }) => label !== null)} ${trailingDirection}`.map(
    toSortKey,
  ),
  pattern`${direction} (${BY}|of) ${rangeField}`.map(([found, key]) => toSortKey([key, found])),
  direction.map((found) => toSortKey([null, found])).withCost(1),
);

/** In "by B and C descending", the direction can cover both keys. */
function isUnambiguous(keys: SortKey[], { tokens }: ParseInput): boolean {
  const sharesDirection =
    keys.length > 1 && !keys[0]?.direction && keys.at(-1)?.direction?.isDescending;
  return !sharesDirection || tokens.some(({ key }) => key === 'then');
}

/** What follows "sort": "by B, biggest first", "A to Z". */
export const ordering = choice(
  pattern`so [that] ${extreme} ${rangeField} (is|are|comes|come) (${FIRST})`.map(([found, key]) => [
    toSortKey([key, found]),
  ]),
  wrapped`(${BY}) ${list(sortKey, nextKey)}`.filter(isUnambiguous),
  singleKey.map((key) => [key]),
);

/** A list that has an order accepts a clause that repeats or completes it. */
export function sortBy(sortKeys: SortKey[]): Refinement {
  return (found) => {
    const [current, ...otherCurrent] = found.sortKeys ?? [];
    const [next, ...otherNext] = sortKeys;
    if (!current || !next) return found.limit ? null : { ...found, sortKeys };

    const hasSeveralKeys = otherCurrent.length + otherNext.length > 0 || (current.key && next.key);
    const isContradicted =
      current.direction &&
      next.direction &&
      current.direction.isDescending !== next.direction.isDescending;
    // "The top 5, A to Z" selects by one order and shows another.
    const isSecondOrder = found.limit && next.direction?.scale === 'text';
    if (hasSeveralKeys || isContradicted || isSecondOrder) return null;
    return {
      ...found,
      sortKeys: [{ key: current.key ?? next.key, direction: current.direction ?? next.direction }],
    };
  };
}
