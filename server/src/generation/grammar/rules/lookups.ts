import { choice, lookahead, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { type Area, isSingleRow } from '../semantics/areas.ts';
import { createConditional } from '../semantics/compileConditional.ts';
import { createLookup, type Lookup } from '../semantics/compileLookup.ts';
import { compileValue } from '../semantics/compileValue.ts';
import { compare, type Condition, getMembers, getTests, join } from '../semantics/conditions.ts';
import {
  createAreaField,
  createImplicitField,
  createScalar,
  type Field,
  type Value,
} from '../semantics/values.ts';
import { getHeadNoun } from '../vocabulary/nouns.ts';
import { toWordSet } from '../vocabulary/wordSet.ts';
import { createAggregate, EARLIEST, HIGHEST, LATEST, LOWEST } from './aggregates.ts';
import { conditional } from './conditionals.ts';
import { field, rangeField } from './fields.ts';
import { label } from './labels.ts';
import {
  key,
  matchIn,
  matchInferredColumn,
  rowSearch,
  type RowSearch,
  SEARCH_IN,
  searchedField,
  sheetPlace,
} from './lookupSearches.ts';
import { type Category, condition, rowFilter } from './nonterminals.ts';
import { integer, ordinal } from './numbers.ts';
import { rowNoun } from './rowFilters.ts';

/** "The amount for Acme" can as well be the total of several rows. */
const ADDITIVE_NOUNS = toWordSet(
  'amount revenue income spend spending total profit expense turnover sale hour',
);

const RETURN = `return|returns|returning|give|gives|giving|get|gets|bring (back|over|in|across)|brings back|bring|pull [back|in|out|over|through|across]|pulls
  |show|shows|fetch|grab|output|display|tell|copy [over]|retrieve|fill in|[i] (want|need)`;
const MATCHING = '[me] [back] [its|their|that|his|her] [matching|corresponding|associated]';
const FROM_THAT_ROW =
  '[(from|in|on|for|of) (that|same|matching) (row|line)|next to it|beside it|for it|there|back|(under|below) it]';

/** The returned column is never the subject of "for Acme". */
const NO_SUBJECT = createImplicitField('unknown');

type ResultColumn = (search: RowSearch) => Field | null;

function getTableColumn(table: Area | undefined, position: number): Field | null {
  const columnIndex = (table?.firstColumn ?? 0) + position - 1;
  const isInTable = table && position > 0 && columnIndex <= table.lastColumn;
  return isInTable
    ? createAreaField({ ...table, firstColumn: columnIndex, lastColumn: columnIndex })
    : null;
}

/** The part of row `rowIndex` that lies under the searched headers. */
function getRowBelow({ condition: found }: RowSearch, rowIndex: number): Field | null {
  const [test] = getTests(found);
  const area = test?.subject.kind === 'field' ? test.subject.area : null;
  return area && isSingleRow(area)
    ? createAreaField({ ...area, firstRow: rowIndex, lastRow: rowIndex })
    : null;
}

const FROM = '[value|what is|whatever is] [in|from]';

const resultColumn = choice<ResultColumn>(
  wrapped`${FROM} ${rangeField}`.map((found) => () => found),
  pattern`${optional(label)} ${FROM} ${choice(wrapped`column [number] ${integer}`, wrapped`${ordinal} column`)}`.map(
    ([, position]) =>
      ({ table }) =>
        getTableColumn(table, position),
  ),
  pattern`${optional(label)} ${FROM} row ${integer}`.map(
    ([, rowIndex]) =>
      (search) =>
        getRowBelow(search, rowIndex),
  ),
);

function lookUp(
  result: Value | null,
  found: Condition,
  options: Omit<Lookup, 'query'> = {},
): Value | null {
  return (
    result &&
    createLookup({ query: { values: [result], condition: found, subject: NO_SUBJECT }, ...options })
  );
}

const searchThenReturn =
  pattern`${rowSearch} [,|.|->] [and|then|and then|to] [${RETURN}] ${MATCHING} ${resultColumn} ${FROM_THAT_ROW} [,]`.map(
    ([search, getResult]) => lookUp(getResult(search), search.condition),
  );

const MATCH_ON =
  '[,] [by] (matching|match|matched|looking (it|them) up|looked up|searching|finding it) [it|them] (on|in|against|to|with|by)';

const keyedSearch = choice<RowSearch>(
  pattern`${key} ${optional(wrapped`[,] (from|in|on|using) ${sheetPlace}`)}`
    .map(([found]) => ({ condition: matchInferredColumn(found) }))
    .withCost(1),
  pattern`${key} ${optional(wrapped`(from|in|on) ${sheetPlace}`)} (${MATCH_ON}|in|from) ${searchedField}`.map(
    ([found, , place]) => matchIn(found, place),
  ),
  pattern`${key} \( ${searchedField} \)`.map(([found, place]) => matchIn(found, place)),
);

const singularField = rangeField.filter(
  (found) =>
    !found.label?.isPlural || /^(hours|points|units|details|credits)$/i.test(found.label.text),
);

const resultField = pattern`${singularField} ${optional(wrapped`(from|on|in) ${sheetPlace}`)}`.map(
  ([found]) => found,
);

function isKeyCondition(found: Condition): boolean {
  return getMembers(found, 'and').every(
    (member) =>
      member.kind === 'deferred' ||
      member.kind === 'textMatch' ||
      (member.kind === 'comparison' && member.operator === '='),
  );
}

const filterAfterNoun =
  pattern`${lookahead((next) => /^(where|for|of|whose|with|that|which|who|when|on)$/.test(next?.key ?? ''))} ${rowFilter}`.map(
    ([, found]) => found,
  );

const rowChoice = choice(
  wrapped`(for|of|matching|belonging to|that (matches|goes with|belongs to)|next to|based on|using) ${keyedSearch}`.map(
    (search) => search.condition,
  ),
  wrapped`[by] (matching|looking up|finding) ${pattern`${key} ${SEARCH_IN} ${searchedField}`}`.map(
    ([found, place]) => matchIn(found, place).condition,
  ),
  filterAfterNoun.filter(isKeyCondition),
);

const explicitVerb = choice<unknown>(
  phrase(
    `(look up|looks up|find|fetch|pull [in|over|through|up]|bring (back|in|over)|retrieve|grab|fill in|return|get) ${MATCHING}`,
  ),
  ...['VLOOKUP', 'XLOOKUP'].map((name) =>
    phrase(name.toLowerCase()).withFacts(() => ({ kind: 'requiredFunction', name })),
  ),
);

function isUnlikelyTotal({ label: name }: Field): boolean {
  return name !== null && !ADDITIVE_NOUNS.has(getHeadNoun(name));
}

const occurrence = choice<number | 'last'>(
  ordinal,
  phrase('[very] last|final|bottom most').map(() => 'last'),
);

const resultThenSearch = choice(
  pattern`${explicitVerb} ${resultField} ${rowChoice}`.map(([, result, found]) =>
    lookUp(result, found),
  ),
  pattern`${resultField.filter(isUnlikelyTotal)} ${rowChoice}`
    .map(([result, found]) => lookUp(result, found))
    .withCost(2),
  pattern`${label} looked up for ${key} in ${searchedField} [,] ${RETURN} ${resultColumn} [,]`.map(
    ([, found, place, getResult]) => {
      const search = matchIn(found, place);
      return lookUp(getResult(search), search.condition);
    },
  ),
  pattern`${occurrence} ${resultField} ${choice(rowChoice, rowFilter)}`
    .map(([position, result, found]) => lookUp(result, found, { occurrence: position }))
    .withCost(1),
  pattern`${resultField} (for|of|from|on|in) ${occurrence} ${choice<unknown>(rowNoun, phrase('time|match'))} ${choice(rowFilter, condition)}`.map(
    ([result, position, , found]) => lookUp(result, found, { occurrence: position }),
  ),
  pattern`${resultField} (for|of|from|on) ${occurrence} ${field} ${rowFilter}`
    .map(([result, position, subject, found]) =>
      createLookup({
        query: { values: [result], condition: found, subject },
        occurrence: position,
      }),
    )
    .withCost(2),
  pattern`(which|what) ${singularField} ${condition.filter(isKeyCondition)}`.map(
    ([result, found]) => lookUp(result, found),
  ),
  choice(wrapped`who ${condition}`, wrapped`whose ${condition}`)
    .filter(isKeyCondition)
    .map((found) => lookUp(createImplicitField('text'), found)),
);

const extreme = phraseTable({
  MAX: `${HIGHEST}|most|${LATEST}`,
  MIN: `${LOWEST}|least|fewest|${EARLIEST}`,
});

/** The row in which `measure` is highest or lowest, among those that pass `filter`. */
function matchExtreme([name, measure, filter]: [
  name: 'MAX' | 'MIN',
  Value,
  Condition | undefined,
]): Condition {
  const best = createAggregate(name, { values: [measure], condition: filter });
  return join('and', [filter ?? [], compare(measure, '=', best)].flat());
}

const extremeRow =
  pattern`${extreme} [in|value in] ${rangeField} ${optional(wrapped`[,] ${rowFilter}`)}`.map(
    matchExtreme,
  );

const WITH =
  'with|has|had|have|got|having|(that|who|which) (has|had|got)|scored|sold|made|earned|next to|for|of|on';

const extremeLookup = choice(
  pattern`[which|what] ${singularField} ${optional(wrapped`(of|for|from) ${rowNoun}`)} ${WITH} ${extremeRow}`.map(
    ([result, , found]) => lookUp(result, found),
  ),
  wrapped`who ${WITH} ${extremeRow}`.map((found) => lookUp(createImplicitField('text'), found)),
).withFacts(() => ({ kind: 'note', note: { code: 'first_match', parameters: {} } }));

/** "find A2 in column D, and if its quantity in F is over 10 ...". */
const searchThenDecide = pattern`${rowSearch} [,|.] [and|then] ${conditional}`.map(
  ([search, found]) => {
    const decision = createConditional(found);
    return createScalar(decision.type, (scope) => {
      const readFoundRow = (column: Value): ReturnType<typeof compileValue> =>
        compileValue(
          createLookup({ query: { values: [column], condition: search.condition } }),
          scope,
        );
      return compileValue(decision, { ...scope, readFoundRow });
    });
  },
);

export const lookups: Category = {
  operands: [searchThenReturn, resultThenSearch.withCost(2), extremeLookup],
  decisions: [searchThenDecide],
};
