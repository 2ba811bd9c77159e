import { choice, optional } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createOption } from '../../semantics/facts.ts';
import type { List } from '../../semantics/lists.ts';
import { createImplicitField, type Value } from '../../semantics/values.ts';
import { getLabelType } from '../../vocabulary/nouns.ts';
import { EXCLUDING } from '../../vocabulary/phrases.ts';
import { rangeField } from '../fields.ts';
import { condition } from '../nonterminals.ts';
import { defineOptions, mergeCategories, requireWord } from '../operations.ts';
import { rowNoun } from '../rowFilters.ts';
import { comparedList } from './comparisons.ts';
import { createListValue, type Refinement, toListStep } from './listValues.ts';
import { DEFAULT_ORDER, ordering, sortBy } from './orders.ts';
import {
  columns,
  FETCH,
  filter,
  isAmountOfUnits,
  isBoundedRange,
  isPlural,
  LIST,
  mentionsQuery,
  people,
  table,
  toFilteredList,
} from './selections.ts';
import { limit, topList } from './topLists.ts';

const DISTINCT = 'unique|distinct|different|deduplicated|deduped';
const DUPLICATES = 'duplicates|dupes|repeats|duplicate (values|rows|entries|names)|doubles';
const SORT = 'sort|order|arrange|reorder';
const SORTED = 'sorted|ordered|arranged|listed';

const shown = choice(columns, people);
const implicitColumn = phrase('it|them|ones').map((): Value[] => [createImplicitField('unknown')]);

const severalValues = columns.filter(
  (found, input) => found.length === 0 || isPlural(found) || mentionsQuery(input),
);

const filteredList = choice<List>(
  pattern`(${LIST}) [me] [all [of]|every|each] ${shown} ${optional(filter)}`.map(toFilteredList),
  pattern`[${FETCH}] (all [of]|every) ${shown} ${filter}`.map(toFilteredList).withCost(-1),
  pattern`(${FETCH}) [me] ${severalValues} ${optional(filter)}`.map(toFilteredList),
  pattern`${severalValues.filter((found) => !isAmountOfUnits(found))} ${optional(filter)}`
    .map(toFilteredList)
    .withCost(2),
  pattern`${columns.filter(isBoundedRange)} ${filter}`.map(toFilteredList).withCost(3),
  pattern`[${FETCH}] ${people} ${filter}`.map(toFilteredList).withCost(1),
  pattern`[${LIST}|${FETCH}] [all] ${rowNoun} ${filter} (from|in|out of) ${table}`.map(([, rows]) =>
    toFilteredList([[], rows]),
  ),
  pattern`(which|what) ${columns.filter(isPlural)} ${condition}`.map(toFilteredList),
  requireWord(/^(list|all|everyone|everybody)$/, wrapped`[(${LIST}) [me]] who ${condition}`).map(
    (found) => toFilteredList([[createImplicitField('text')], found]),
  ),
);

/** "The unique values in A and B" can be one list of both columns instead of their pairs. */
function mayBeUnion(found: Value[], { description }: ParseInput): boolean {
  const hasUnnamedColumn = found.some((column) => column.kind === 'field' && !column.label);
  return (
    found.length > 1 && hasUnnamedColumn && !/\b(combo|combination|pair|row)s?\b/i.test(description)
  );
}

const distinctList = choice(
  pattern`[${LIST}|${FETCH}] [all|every|each] (${DISTINCT}) [list|values|entries|items|combos|combinations|pairs] [of|from|in] ${choice(columns, implicitColumn)} ${optional(filter)}`,
  pattern`[${LIST}] (each|every) ${columns} [only] once ${optional(filter)}`,
  pattern`((remove|drop|delete|strip|get rid of|take out) (${DUPLICATES}) (from|in|out of)|dedupe|deduplicate|de-dupe) ${columns} ${optional(filter)}`,
)
  .filter(([found], input) => !mayBeUnion(found, input))
  .map((found): List => ({ ...toFilteredList(found), isDistinct: true }));

const sortedList = choice<List>(
  choice(
    pattern`(${SORT}|put) ${choice(columns, implicitColumn)} ${optional(filter)} [,] ${ordering}`,
    // "Rank B ascending" asks for rank numbers, and "rank A by B" states no direction.
    pattern`rank ${columns} ${optional(filter)} [,] ${ordering.filter(([first]) => Boolean(first?.key && first.direction))}`,
  ).map(([found, rows, keys]) => sortBy(keys)(toFilteredList([found, rows]))),
  pattern`(sort|alphabetize|alphabetise|sorted [list of]|alphabetical list of) ${choice(columns, implicitColumn)} ${optional(filter)}`
    .map((found): List => ({
      ...toFilteredList(found),
      sortKeys: DEFAULT_ORDER,
    }))
    .withCost(4),
  wrapped`(sorted|alphabetical) [list of] ${distinctList}`.map(sortBy(DEFAULT_ORDER)).withCost(4),
);

const removeDuplicates: Refinement = (found) =>
  found.limit ? null : { ...found, isDistinct: true };

const refinement = choice<Refinement>(
  wrapped`[only] [show|keep|take] [only] top ${limit} [rows|results] [only]`.map(
    (count): Refinement =>
      (found) =>
        found.limit || !found.sortKeys?.[0]?.direction ? null : { ...found, limit: count },
  ),
  phrase(
    '[going|listed|spilled|laid out] (across [[a|one] row|columns]|horizontally|sideways|in (a|one) row) [[,] (not|instead of) down]',
  ).map(
    (): Refinement => (found) =>
      found.columns.length === 1 ? { ...found, isHorizontal: true } : null,
  ),
  wrapped`(${SORT}|${SORTED}|sorting|put) [it|them|list|result|results] ${ordering}`.map(sortBy),
  wrapped`ranked ${ordering.filter(([first]) => Boolean(first?.direction))}`.map(sortBy),
  // Without a verb or a direction, "by B" can also filter or group.
  ordering
    .filter(
      (keys, { description }) =>
        keys.some(({ direction }) => direction) || / order\b/i.test(description),
    )
    .map(sortBy),
  phrase(`(sort|sorted) [it|them|list]|in order`)
    .map(() => sortBy(DEFAULT_ORDER))
    .withCost(4),
  phrase(
    `[with] (no|without [any]|remove|removing|minus) (${DUPLICATES})|[with] (${DUPLICATES}) removed|[${LIST}|show] each [one|name|value|item] [listed|mentioned|shown|appearing] [only] (once|one time) [only]|[only] once each|[only] one of each|(${DISTINCT}) [ones|values] only|deduped|deduplicated|[with] (nobody|no one|nothing|none) [listed|appearing] twice`,
  ).map(() => removeDuplicates),
  wrapped`([only] [show|keep|take] [only] first|limit [it] [to]|limited to|max) ${limit} [rows|results] [only]`.map(
    (count): Refinement =>
      (found) =>
        found.limit ? null : { ...found, limit: count },
  ),
);

/** In "the top 3 in A, scores in B", the scores are the key instead of what is shown. */
function namesSortKey([column, ...others]: Value[], { sortKeys }: List): boolean {
  const key = sortKeys?.[0]?.key;
  const name = column?.kind === 'field' && others.length === 0 ? column.label : null;
  return (
    key?.kind === 'field' &&
    !key.label &&
    name !== null &&
    ['number', 'date'].includes(getLabelType(name))
  );
}

/** Names the columns of a list whose request had none: "the 3 cheapest. I want the whole row". */
const columnChoice =
  wrapped`[[i] [only] (want|need)|show [me]|return|give me|${LIST}|${FETCH}] ${columns} [back]`.map(
    (chosen): Refinement =>
      (found) =>
        found.columns.length === 0 && !found.summaries && !namesSortKey(chosen, found)
          ? { ...found, columns: chosen }
          : null,
  );

const BLANKS = 'blanks|empties|gaps|(blank|empty) (cells|ones|rows|values)';
const WITHOUT_BLANKS = `(${EXCLUDING}|no|with no|remove|drop|minus|close [up]|get rid of) [any] (${BLANKS})|[with] (${BLANKS}) (skipped|removed|left out|ignored|taken out|closed up)`;

const withoutDuplicatesOrBlanks = phrase(
  `([with] no|without [any]|remove|removing) ((${DUPLICATES}) (or|and [no]) (${BLANKS})|(${BLANKS}) (or|and [no]) (${DUPLICATES}))`,
)
  .withFacts(() => createOption('skipsBlanks'))
  .map(() => toListStep(removeDuplicates));

const compactedList = choice(
  wrapped`${rangeField} [,] [but] (${WITHOUT_BLANKS})`,
  wrapped`(${WITHOUT_BLANKS}) (from|in|out of) ${rangeField}`,
)
  .withFacts(() => createOption('skipsBlanks'))
  .map((column): List => ({ columns: [column] }));

export const lists = mergeCategories(
  {
    decisions: [
      choice(
        filteredList,
        distinctList,
        comparedList,
        compactedList.withCost(1),
        sortedList,
        wrapped`[${LIST}|${FETCH}] ${topList}`,
      ).map(createListValue),
    ],
    steps: [
      refinement.map(toListStep),
      withoutDuplicatesOrBlanks,
      columnChoice.map(toListStep).withCost(1),
    ],
  },
  defineOptions({
    listed: `[listed|going|spilled|spilling] (down [a|one] column|downwards|downward|vertically|vertical)|(listed|going|spilling) down|[as|in] a (list|column)|one (under|below) (another|other)|[(it|that) [should]] (spill|spills) [down]
      |side by side|[keep them] [in|as] (two|2|three|3) columns|[i] [want|need] all of them|(that|which|it should) (updates|update) (automatically|itself)|(with|using|by) [a] formula`,
    originalOrder:
      '[keep|keeping|in] [their] (same|original|sheet) order [[as] they [first] (appear|come|are [now|in])|as (sheet|list|now)]|in order [that] they [first] (appear|come up|show up|occur)|in order of [first] appearance|no sorting|(do not|no need to) sort [them|it]|unsorted',
    keepsDuplicates: `(${DUPLICATES}) [are] (fine|ok|okay|allowed)|(keep|keeping|including) (${DUPLICATES})`,
    skipsBlanks: WITHOUT_BLANKS,
  }),
);
