import type { FormulaNode } from '../../../../formula/syntax/nodes.ts';
import { choice, lookahead, optional, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { isSingleRow } from '../../semantics/areas.ts';
import { createConditional } from '../../semantics/compileConditional.ts';
import { createLookup, type Lookup } from '../../semantics/compileLookup.ts';
import { compileValue } from '../../semantics/compileValue.ts';
import { type Condition, getTests } from '../../semantics/conditions.ts';
import { createOption } from '../../semantics/facts.ts';
import { matchKey } from '../../semantics/keyColumns.ts';
import {
  createAreaField,
  createImplicitField,
  createScalar,
  type Field,
  type ImplicitField,
  type Value,
} from '../../semantics/values.ts';
import {
  DATE_VERBS,
  getHeadNoun,
  isAdditiveLabel,
  isEntityLabel,
  isPersonLabel,
} from '../../vocabulary/nouns.ts';
import { sheetPlace } from '../clauses/sheetLayouts.ts';
import { explicitTest } from '../conditions/conditions.ts';
import { applyToImplicit } from '../conditions/predicates.ts';
import { textEquality } from '../equalities.ts';
import { field, rangeField } from '../fields.ts';
import { DECLARED_KEY, key } from '../keys.ts';
import { label } from '../labels.ts';
import { conditional } from '../logic/conditionals.ts';
import { type Category, condition, rowFilter } from '../nonterminals.ts';
import { integer, ordinal } from '../numbers.ts';
import { rowNoun } from '../rowFilters.ts';
import {
  matchIn,
  requireFunction,
  type RowSearch,
  rowSearch,
  SEARCH_IN,
  searchedField,
} from './lookupSearches.ts';

const RETURN = `return|returns|returning|give|gives|giving|get|gets|bring (back|over|in|across)|brings back|bring|pull [back|in|out|over|through|across]|pulls
  |show|shows|fetch|grab|output|display|tell|copy [over]|retrieve|fill in|[i] (want|need)|take|spit out|read|result [is]`;
const MATCHING =
  "[me] [back] [its|their|that [person 's|row 's]|his|her] [matching|corresponding|associated]";
const FROM_THAT_ROW =
  '[(from|in|on|for|of) (that|same|matching) (row|line)|next to it|beside it|for it|there|back|(under|below) it]';

/** The returned column is never the subject of "for Acme". */
export const NO_SUBJECT = createImplicitField('unknown');

/** What "who" asks for. */
export const PERSON: ImplicitField = {
  ...createImplicitField('text'),
  isPreferred: isPersonLabel,
};

type ResultColumn = (search: RowSearch) => Field | null;

function getTableColumn({ table }: RowSearch, position: number): Field | null {
  const columnIndex = (table?.firstColumn ?? 0) + position - 1;
  const isInTable = table && position > 0 && columnIndex <= table.lastColumn;
  return isInTable
    ? createAreaField({ ...table, firstColumn: columnIndex, lastColumn: columnIndex })
    : null;
}

/** The part of row `rowIndex` that lies under the searched headers. */
function getRowBelow({ condition: found, table }: RowSearch, rowIndex: number): Field | null {
  const [test] = getTests(found);
  const area = test?.subject.kind === 'field' ? test.subject.area : null;
  // In a table that starts below row 1, "row 3" can count from the sheet or from the table.
  const isUnambiguous = area && isSingleRow(area) && (!table || table.firstRow === 1);
  return isUnambiguous ? createAreaField({ ...area, firstRow: rowIndex, lastRow: rowIndex }) : null;
}

const FROM = '[value|what is|whatever is] [in|from]';

const resultColumn = choice<ResultColumn>(
  wrapped`${FROM} ${rangeField}`.map((found) => () => found),
  pattern`${optional(label)} ${FROM} [\(] ${choice(wrapped`column [number|index] ${integer}`, wrapped`${ordinal} column`)} [\)]`.map(
    ([, position]) =>
      (search) =>
        getTableColumn(search, position),
  ),
  pattern`${optional(label)} ${FROM} ${choice(wrapped`row ${integer}`, wrapped`${ordinal} row`)}`.map(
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

/** "and return column C". */
export const returnClause =
  wrapped`[,|.|->] [and|then|and then|to] [${RETURN}] ${MATCHING} ${resultColumn} ${FROM_THAT_ROW}`.map(
    (getResult) => (search: RowSearch) =>
      lookUp(getResult(search), search.condition, { occurrence: search.occurrence }),
  );

const MATCH_ON =
  '[,] [by] (matching|match|matched|looking (it|them) up|looked up|searching|finding it) [it|them] (on|in|against|to|with|by)';

const keyedSearch = choice<RowSearch>(
  pattern`${key} ${optional(wrapped`[,] (from|in|on|using) ${sheetPlace}`)}`
    .map(([found]) => ({ condition: matchKey(found) }))
    .withCost(1),
  pattern`${key} ${optional(wrapped`(from|in|on) ${sheetPlace}`)} (${MATCH_ON}|in|from) ${searchedField}`.map(
    ([found, , place]) => matchIn(found, place),
  ),
  pattern`${key} \( ${searchedField} \)`.map(([found, place]) => matchIn(found, place)),
);

/** A plural asks for a list or a total. */
export const singularField = rangeField.filter(
  (found) =>
    !found.label?.isPlural ||
    /^(hours|points|miles|minutes|days|terms|credits|calories)$/i.test(found.label.text),
);

const resultField = pattern`${singularField} ${optional(wrapped`(from|on|in) ${sheetPlace}`)}`.map(
  ([found]) => found,
);

const filterAfterNoun =
  pattern`${lookahead((next) => /^(where|for|of|whose|with|that|which|who|when|on|from)$/.test(next?.key ?? ''))} ${rowFilter}`.map(
    ([, found]) => found,
  );

const rowChoice = choice(
  wrapped`(for|of|matching|belonging to|that (matches|goes with|belongs to)|next to|based on|using|given|by) ${keyedSearch}`.map(
    (search) => search.condition,
  ),
  pattern`[,] [by] (matching|looking up|finding) ${key} ${SEARCH_IN} ${searchedField}`.map(
    ([found, place]) => matchIn(found, place).condition,
  ),
  wrapped`${MATCH_ON} ${searchedField}`.map((place) => matchIn(DECLARED_KEY, place).condition),
  filterAfterNoun,
  wrapped`(on|in|from) (row|line) ${filterAfterNoun}`.withFacts(() => createOption('uniqueMatch')),
);

const explicitVerb = choice<unknown>(
  phrase(
    `(look up|looks up|find|fetch|pull [in|over|through|up]|bring [back|in|over]|retrieve|grab|fill in|return|get) ${MATCHING}`,
  ),
  requireFunction('VLOOKUP'),
  requireFunction('XLOOKUP'),
);

function isUnlikelyTotal({ label: name }: Field): boolean {
  return (
    name !== null && !isAdditiveLabel(name) && !/^(total|value|expense)$/.test(getHeadNoun(name))
  );
}

/** "miles from D", unlike "miles in D", takes one value out of a column. */
const sourcedField =
  pattern`${label} from ${singularField.filter(({ label: name }) => name === null)}`.map(
    ([name, found]): Field => ({ ...found, label: name }),
  );

const occurrence = choice<number | 'last'>(
  ordinal,
  phrase('[very] last|final|bottom most').map(() => 'last'),
);

const resultThenSearch = choice(
  pattern`${explicitVerb} ${resultField} ${rowChoice}`.map(([, result, found]) =>
    lookUp(result, found),
  ),
  pattern`${choice(resultField.filter(isUnlikelyTotal), sourcedField)} ${rowChoice}`
    .map(([result, found]) => lookUp(result, found))
    .withCost(2),
  pattern`${resultField} ${rowChoice}`
    .map(([result, found]) => lookUp(result, found, { needsUniqueMatch: true }))
    .withCost(3),
  pattern`${optional(explicitVerb)} (whole|entire|full) (row|record) [from|of|in] ${rangeField} (for|of) ${keyedSearch}`
    .map(([, result, search]) => lookUp(result, search.condition, { returnsRow: true }))
    .withCost(-3),
  pattern`${occurrence} ${textEquality} ${singularField.filter(({ label: name }) => name !== null && isEntityLabel(name))}`
    .map(([position, found, result]) =>
      lookUp(result, applyToImplicit(found), { occurrence: position }),
    )
    .withCost(2),
  pattern`${label} looked up for ${key} in ${searchedField} ${returnClause} [,]`.map(
    ([, found, place, complete]) => complete(matchIn(found, place)),
  ),
  pattern`${occurrence} ${resultField} ${choice(rowChoice, rowFilter)}`
    .map(([position, result, found]) => lookUp(result, found, { occurrence: position }))
    .withCost(1),
  pattern`${resultField} (for|of|from|on|in) ${occurrence} ${optional(choice<unknown>(rowNoun, phrase('time|match')))} ${choice(rowFilter, explicitTest)}`.map(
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
);

const ACTION =
  'pay|pays|get|gets|earn|earns|have|has|cost|costs|charge|live in|work in|belong to|drive|teach|manage|on|in|at|from';

const question = choice(
  pattern`(which|what) ${singularField} ${condition}`.map(([result, found]) =>
    lookUp(result, found),
  ),
  pattern`(which|what|how much) ${singularField} (is|does|did|was) ${keyedSearch} [${ACTION}]`.map(
    ([result, search]) =>
      lookUp(result, search.condition, { needsUniqueMatch: !isUnlikelyTotal(result) }),
  ),
  choice(
    wrapped`(who|whose) ${condition}`,
    wrapped`who (drove|worked|works|sold|ordered|booked|lives|went|sits|was|is) ${rowFilter}`,
  ).map((found) => lookUp(PERSON, found)),
  pattern`when (is|was|does|did) ${keyedSearch} ${optional(token(({ key: verb }) => (DATE_VERBS.has(verb) ? verb : null)))}`.map(
    ([search, verb]) =>
      lookUp(
        {
          ...createImplicitField('date'),
          isPreferred: ({ words }) => words.some((word) => word.slice(0, 3) === verb?.slice(0, 3)),
        },
        search.condition,
      ),
  ),
  wrapped`who does ${keyedSearch} belong to`.map((search) => lookUp(PERSON, search.condition)),
  wrapped`who (is|has|owns|lives in|sits at|teaches|manages|drives|handles|bought|ordered) ${keyedSearch}`
    .map((search) => lookUp(PERSON, search.condition))
    .withCost(1),
  pattern`${key.filter(({ source }) => !source?.area || source.label === null)} 's ${singularField.filter(isUnlikelyTotal)}`.map(
    ([found, result]) => lookUp(result, matchKey(found)),
  ),
);

/** "find A2 in column D, and if its quantity in F is over 10 ...". */
const searchThenDecide = pattern`${rowSearch} [,|.] [and|then] ${conditional}`.map(
  ([search, found]) => {
    const decision = createConditional(found);
    return createScalar(decision.type, (scope) => {
      const readFoundRow = (column: Value): FormulaNode =>
        compileValue(
          createLookup({ query: { values: [column], condition: search.condition } }),
          scope,
        );
      return compileValue(decision, { ...scope, readFoundRow });
    });
  },
);

export const lookups: Category = {
  operands: [
    pattern`${rowSearch} ${returnClause}`.map(([search, complete]) => complete(search)),
    resultThenSearch.withCost(2),
    question.withCost(2),
  ],
  decisions: [searchThenDecide],
  remarks: [
    phrase(
      '[there is|there will be] (only|exactly) (one|1) [row|person] [match|matches|will match|matching row|such row]|[they are|each is|(ids|names|codes) are] unique|first (match|one) [only|is fine]',
    ).withFacts(() => createOption('uniqueMatch')),
    phrase('[use|with] [a] (partial|wildcard) match|with wildcards').withFacts(() =>
      createOption('partialMatch'),
    ),
    phrase(
      '[i (want|need)|use|take] [as in|their|his|her|its] (last|bottom|bottom most|lowest) (match|one|occurrence|row [that matches]|matching row) [not first [one]]|(search|searching) from bottom [up]',
    ).withFacts(() => createOption('lastMatch')),
  ],
};
