import { choice, optional } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createOption, type Fact } from '../../semantics/facts.ts';
import type { List, Summary } from '../../semantics/lists.ts';
import { createImplicitField, type Step, type Value } from '../../semantics/values.ts';
import { addCondition, createListValue, toListStep } from '../arrays/listValues.ts';
import { columns, filter, mentionsQuery, table } from '../arrays/selections.ts';
import { createList } from '../equalities.ts';
import { rangeField } from '../fields.ts';
import type { Category } from '../nonterminals.ts';
import { forbidWord, requireWord } from '../operations.ts';
import { rowNoun } from '../rowFilters.ts';
import { sheetName } from '../sheetNames.ts';

// A list becomes a QUERY when the description asks for one. These rules add what only QUERY has.

const REQUIRES_QUERY: Fact = { kind: 'requiredFunction', name: 'QUERY' };

const summaryName = phraseTable<Summary['name']>({
  sum: 'sum|total|add up|summing|totalling|totals|sums|adds up',
  avg: 'average|averages|mean',
  max: 'max|maximum|highest|biggest|largest|latest',
  min: 'min|minimum|lowest|smallest|earliest',
  count: 'count|counts',
});

/** The number of units is their sum. */
const countedNoun = forbidWord(/^(units|pieces|hours|points)$/, rowNoun);

const summary = choice<Summary>(
  pattern`[its|their|a] ${summaryName} [up] [of] ${rangeField}`.map(([name, measure]) => ({
    name,
    measure,
  })),
  pattern`[a] ((count|counts) [of|how many]|how many|number of) ${optional(choice<unknown>(countedNoun, phrase('times')))} [there are|are there]`.map(
    () => ({ name: 'count', measure: null }),
  ),
  wrapped`[its|their] ${summaryName.filter((name) => name !== 'count')}`
    .map((name) => ({ name, measure: createImplicitField('number') }))
    .withCost(2),
);

const summaries = createList(summary, 'and');
const PER = '(for|in|by) (each|every)|per|by|[and] (grouped|group|broken down|split) by';
const groups = createList<Value>(rangeField, 'and');
const inTable = optional(wrapped`[,] (from|in|on|over|of) ${table}`);

const summaryList = choice<List>(
  pattern`${summaries} ${inTable} ${optional(filter)} [,] (${PER}) ${groups} ${inTable} ${optional(filter)}`.map(
    ([found, , first, keys, , second]) =>
      addCondition({ columns: keys, summaries: found, condition: first }, second),
  ),
  pattern`[list|select] (each|every) ${groups} [,] (and|with|plus) ${summaries}`.map(
    ([keys, found]) => ({ columns: keys, summaries: found }),
  ),
  wrapped`[count] (how many|number|count) [there are] of each ${groups}`.map((keys) => ({
    columns: keys,
    summaries: [{ name: 'count', measure: null }],
  })),
  pattern`group [rows] by ${groups} [,] [and|with] [show] ${summaries}`.map(([keys, found]) => ({
    columns: keys,
    summaries: found,
  })),
  pattern`${summaries} ${inTable} ${filter}`
    .map(([found, , condition]) => ({ columns: [], summaries: found, condition }))
    .withCost(2),
);

const QUERY =
  '[use|using|with|via|in|as|one|[can you] (write|make|give|do) [me]|[i] (need|want)] [a] query [formula|function]';
const SOURCE = '[on|of|over|from|off|for|against]';

/** "QUERY on A1:G12": before the request, or as the request if only conditions follow. */
const queriedTable = choice<unknown>(
  wrapped`${QUERY} ${SOURCE} ${table}`,
  wrapped`${QUERY} ${SOURCE} ${sheetName}`.withFacts((name) => ({ kind: 'sheet', name })),
).withFacts(() => REQUIRES_QUERY);

/** "Import A:D and query it for ...": the listed block becomes the table of the summary. */
function summarizeTable(summary: List): Step {
  return toListStep(({ columns: [block, ...others], condition }) =>
    block?.kind === 'field' && block.area && others.length === 0
      ? addCondition({ ...summary, table: block.area }, condition)
      : null,
  );
}

/** A summary that is filled down cannot be sorted, so an order implies QUERY. */
function mentionsOrder({ dialect, description }: ParseInput): boolean {
  return (
    dialect.target === 'sheets' && /\b(first|sorted|descending|ascending)\b/i.test(description)
  );
}

export const queries: Category = {
  decisions: [
    summaryList
      .map(createListValue)
      .filter((_, input) => mentionsQuery(input) || mentionsOrder(input)),
    pattern`${queriedTable} ${optional(filter)}`
      .map(([, condition]) => createListValue({ columns: [], condition }))
      .withCost(1),
    pattern`query ${columns} ${optional(filter)}`
      .withFacts(() => REQUIRES_QUERY)
      .map(([found, condition]) => createListValue({ columns: found, condition }))
      .withCost(2),
  ],
  steps: [
    choice(
      wrapped`(pivot|pivoted) [it] [on|by] ${rangeField}`,
      wrapped`[with] ${rangeField} (across top|as columns)`,
    ).map((pivot) => toListStep((found) => (found.summaries ? { ...found, pivot } : null))),
    wrapped`query (it|that) (for|to (get|show)) ${summaryList}`
      .withFacts(() => REQUIRES_QUERY)
      .map(summarizeTable),
    wrapped`[to|that] [only] (keep|keeps|show|shows|return|returns|pull|get) [only] ${pattern`${rowNoun} ${filter}`}`.map(
      ([, condition]) => toListStep((found) => addCondition(found, condition)),
    ),
  ],
  remarks: [
    requireWord(
      /^(query|import|importrange|link|url|https:.*)$/,
      phrase('(without|no|excluding) header [row]'),
    )
      .withFacts(() => createOption('omitsHeader'))
      .withCost(-1),
    wrapped`${queriedTable} [to|that|which|for]`,
    phrase(`${QUERY} [to|that|for|which|over an|on an|giving|showing]`).withFacts(
      () => REQUIRES_QUERY,
    ),
    wrapped`(from|on|in|over|out of|using|data [in]|(data|table|range) (is|are) [in]) ${table}`.withCost(
      1,
    ),
  ],
};
