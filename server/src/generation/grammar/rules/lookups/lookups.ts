import type { FormulaNode } from '../../../../formula/syntax/nodes.ts';
import { choice, optional } from '../../parser/combinators.ts';
import { after, pattern, startingWith, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { type Conditional, createConditional } from '../../semantics/compileConditional.ts';
import { createLookup } from '../../semantics/compileLookup.ts';
import { compileValue } from '../../semantics/compileValue.ts';
import { createOption } from '../../semantics/facts.ts';
import { matchKey } from '../../semantics/keyColumns.ts';
import { createLabel } from '../../semantics/labels.ts';
import {
  createImplicitField,
  createNamedField,
  createScalar,
  type Field,
  type ImplicitField,
  type Value,
} from '../../semantics/values.ts';
import {
  getHeadNoun,
  isAdditiveLabel,
  isEntityLabel,
  isPersonLabel,
} from '../../vocabulary/nouns.ts';
import { sheetPlace } from '../clauses/sheetLayouts.ts';
import { explicitTest } from '../conditions/conditions.ts';
import { dateVerb, isDateOf } from '../conditions/datedTests.ts';
import { applyToImplicit } from '../conditions/predicates.ts';
import { markedEquality, textEquality } from '../equalities.ts';
import { field, rangeField } from '../fields.ts';
import { DECLARED_KEY, key } from '../keys.ts';
import { label } from '../labels.ts';
import { conditional } from '../logic/conditionals.ts';
import { type Category, condition, remark, rowFilter } from '../nonterminals.ts';
import { ordinal } from '../numbers.ts';
import { rowNoun } from '../rowFilters.ts';
import { guardedLookup, lookupOnSheet } from './keyedLookups.ts';
import {
  matchIn,
  fetchVerb,
  type RowSearch,
  rowSearch,
  SEARCH_IN,
  searchedField,
} from './lookupSearches.ts';
import { completeLookup, lookUp, returnClause, singularField } from './resultColumns.ts';

/** What "who" asks for. */
export const PERSON: ImplicitField = { ...createImplicitField('text'), isPreferred: isPersonLabel };

const MATCH_ON = `[,] [by] (matching|match|matched|looking (it|them) up|looked up|searching|finding it)
  [it|them] (on|in|against|to|with|by)`;

const onSheet = optional(wrapped`(from|in|on) ${sheetPlace}`);

/** "B2", "B2 from the Prices sheet", "Ann Lee (column B)". */
const keyedSearch = choice<RowSearch>(
  wrapped`${key} ${optional(wrapped`[,] (from|in|on|using) ${sheetPlace}`)}`
    .map((found) => ({ condition: matchKey(found) }))
    .withCost(1),
  pattern`${key} ${onSheet} (${MATCH_ON}|in|from) ${searchedField}`.map(([found, , place]) =>
    matchIn(found, place),
  ),
  pattern`${key} \( ${searchedField} \)`.map((parts) => matchIn(...parts)),
).map((search) => search.condition);

const filterAfterNoun = startingWith(
  'where|for|of|whose|with|that|which|who|when|on|from',
  rowFilter,
);

const rowChoice = choice(
  wrapped`(for|of|matching|belonging to|that (matches|goes with|belongs to)|next to|based on|using|given|by) ${keyedSearch}`,
  pattern`[,] [by] (matching|looking up|finding) ${key} ${SEARCH_IN} ${searchedField}`.map(
    (parts) => matchIn(...parts).condition,
  ),
  wrapped`${MATCH_ON} ${searchedField}`.map((place) => matchIn(DECLARED_KEY, place).condition),
  filterAfterNoun,
  wrapped`(on|in|from) (row|line) ${filterAfterNoun}`.withFacts(() => createOption('uniqueMatch')),
);

function isUnlikelyTotal({ label: name }: Field): boolean {
  return (
    name !== null && !isAdditiveLabel(name) && !/^(total|value|expense)$/.test(getHeadNoun(name))
  );
}

const resultField = wrapped`${singularField} ${onSheet}`;

/** "miles from D", unlike "miles in D", takes one value out of a column. */
const sourcedField =
  pattern`${label} from ${singularField.filter(({ label: name }) => name === null)}`.map(
    ([name, found]): Field => ({ ...found, label: name }),
  );

/** "the price for B2". */
const resultThenSearch = choice(
  pattern`${after(fetchVerb, resultField)} ${rowChoice}`.map((parts) => lookUp(...parts)),
  pattern`${choice(resultField.filter(isUnlikelyTotal), sourcedField)} ${rowChoice}`
    .map((parts) => lookUp(...parts))
    .withCost(2),
  pattern`${resultField} ${rowChoice}`
    .map((parts) => lookUp(...parts, { needsUniqueMatch: true }))
    .withCost(3),
  pattern`${optional(fetchVerb)} (whole|entire|full) (row|record) [from|of|in] ${rangeField} (for|of) ${keyedSearch}`
    .map(([, result, found]) => lookUp(result, found, { returnsRow: true }))
    .withCost(-3),
  pattern`${label} looked up for ${key} in ${searchedField} ${returnClause} [,]`.map(
    ([, found, place, column]) => completeLookup([matchIn(found, place), column]),
  ),
);

/** "for each ID in J, get the salary from D". */
const searchThenResult =
  pattern`(for|using|based on) ${key.filter(({ source }) => Boolean(source?.area))} [,] ${after(fetchVerb, resultField)}`.map(
    ([found, result]) => lookUp(result, matchKey(found)),
  );

const position = choice<number | 'last'>(
  ordinal,
  phrase('[very] last|final|bottom most').map(() => 'last'),
);
const entityField = singularField.filter(({ label: name }) => name !== null && isEntityLabel(name));
const personField = singularField.filter(({ label: name }) => name !== null && isPersonLabel(name));
const matchNoun = optional(choice<unknown>(rowNoun, phrase('time|match')));

/** "the last amount for Acme", "the date of the second order over 100". */
const nthMatch = choice(
  pattern`who (is|was) ${position} ${personField} ${rowFilter}`.map(([occurrence, result, found]) =>
    lookUp(result, found, { occurrence }),
  ),
  pattern`${position} ${resultField} ${choice(rowChoice, rowFilter)}`
    .map(([occurrence, result, found]) => lookUp(result, found, { occurrence }))
    .withCost(1),
  pattern`${position} ${textEquality} ${entityField}`
    .map(([occurrence, found, result]) => lookUp(result, applyToImplicit(found), { occurrence }))
    .withCost(2),
  pattern`${resultField} (for|of|from|on|in) ${position} ${matchNoun} ${choice(rowFilter, explicitTest, markedEquality.map(applyToImplicit).withCost(2))}`.map(
    ([result, occurrence, , found]) => lookUp(result, found, { occurrence }),
  ),
  pattern`${resultField} (for|of|from|on) ${textEquality} 's ${position} ${rowNoun}`.map(
    ([result, owner, occurrence]) => lookUp(result, applyToImplicit(owner), { occurrence }),
  ),
  pattern`${resultField} (for|of|from|on) ${position} ${field} ${rowFilter}`
    .map(([result, occurrence, subject, found]) =>
      createLookup({ query: { values: [result], condition: found, subject }, occurrence }),
    )
    .withCost(2),
);

const OWNS = `has|owns|lives in|sits at|teaches|manages|drives|handles|bought|ordered|placed|made
  |booked|took|sent|wrote|runs`;

const personCondition = choice(
  wrapped`(who|whose) ${condition}`,
  wrapped`who (drove|worked|works|sold|ordered|booked|lives|went|sits|was|is) ${rowFilter}`,
  wrapped`who (does|is) ${keyedSearch} (belong|assigned) to`,
  wrapped`who (is|${OWNS}) ${keyedSearch}`.withCost(1),
);

export function inferDate(verb: string | undefined): Value {
  return {
    ...createImplicitField('date'),
    isPreferred: (name) => verb !== undefined && isDateOf(verb, name),
  };
}

const RELATION = `pay|pays|get|gets|earn|earns|have|has|cost|costs|charge|live in|work in|belong to|drive
  |teach|manage|(play|work) for|(sit|sitting|seated) at|assigned to|on|in|at|from`;

/** In "the worker in B2's rate", the possessive would belong to the cell. */
const possessor = key.filter(({ source }) => !source?.area || source.label === null);

const question = choice(
  pattern`(which|what) ${singularField} ${condition}`.map((parts) => lookUp(...parts)),
  pattern`(which|what|how much) ${singularField} (is|does|did|was) ${keyedSearch} [${RELATION}]`.map(
    ([result, found]) => lookUp(result, found, { needsUniqueMatch: !isUnlikelyTotal(result) }),
  ),
  pattern`(which|what) ${singularField} (they|he|she|it) [is|are] (${RELATION})`.map(([result]) =>
    lookUp(result, matchKey(DECLARED_KEY)),
  ),
  pattern`(which|what) ${singularField.filter(isUnlikelyTotal)} (did|do) (i|we) (get|have|use|give) ${rowChoice}`.map(
    (parts) => lookUp(...parts),
  ),
  pattern`(which|what) ${entityField} (${OWNS}) ${keyedSearch}`
    .map((parts) => lookUp(...parts))
    .withCost(1),
  pattern`who (is|was) ${personField} ${rowChoice}`.map((parts) => lookUp(...parts)).withCost(-1),
  choice(
    wrapped`what did (i|we) (get|score) (in|for|on) ${keyedSearch}`,
    wrapped`what did ${keyedSearch} (get|score)`,
  ).map((found) => lookUp(createImplicitField('number'), found)),
  wrapped`how old is ${keyedSearch}`.map((found) =>
    lookUp(createNamedField(createLabel('age')), found),
  ),
  personCondition.map((found) => lookUp(PERSON, found)),
  pattern`when (is|was|does|did) ${keyedSearch} ${optional(dateVerb)}`.map(([found, verb]) =>
    lookUp(inferDate(verb), found),
  ),
  pattern`${possessor} 's ${singularField.filter(isUnlikelyTotal)}`.map(([found, result]) =>
    lookUp(result, matchKey(found)),
  ),
);

/** "find A2 in column D, and if its quantity in F is over 10 ...": columns mean the found row. */
function decideOnFoundRow([search, stated]: [RowSearch, Conditional]): Value {
  const decision = createConditional(stated);

  return createScalar(decision.type, (scope) => {
    const readFoundRow = (column: Value): FormulaNode =>
      compileValue(lookUp(column, search.condition), scope);
    return compileValue(decision, { ...scope, readFoundRow });
  });
}

export const lookups: Category = {
  operands: [
    pattern`${rowSearch} ${returnClause}`.map(completeLookup),
    pattern`${rowSearch} (,|.) ${remark} ${startingWith(',|.|and', returnClause)}`
      .map(([search, , column]) => completeLookup([search, column]))
      .withCost(2),
    choice(resultThenSearch, lookupOnSheet, searchThenResult, nthMatch, question).withCost(2),
  ],
  decisions: [
    pattern`${rowSearch} [,|.] [and|then] ${conditional}`.map(decideOnFoundRow),
    guardedLookup,
  ],
  remarks: [
    phraseTable({
      uniqueMatch: `[there is|there will be] (only|exactly) (one|1) [row|person] [match|matches|will match|matching row|such row]
        |[they are|each is|(ids|names|codes) are] unique|first (match|one) [only|is fine]`,
      laterMatch: 'not first [one|match]',
      partialMatch: '[use|with] [a] (partial|wildcard) match|with wildcards',
      lastMatch: `[i (want|need)|use|take] [as in|their|his|her|its] (last|bottom|bottom most|lowest)
        (match|one|occurrence|row [that matches]|matching row) [not first [one]]|(search|searching) from bottom [up]`,
    }).withFacts(createOption),
  ],
};
