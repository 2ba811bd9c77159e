import { chain, choice, lookahead, lookbehind } from '../parser/combinators.ts';
import { after, pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { inCurrentRow } from '../semantics/compileValue.ts';
import { compare, type Condition, join, negate } from '../semantics/conditions.ts';
import { MATCHES_DECLARED_CELL, matchKey } from '../semantics/keyColumns.ts';
import { createLabel } from '../semantics/labels.ts';
import { isEntityLabel, isKnownNoun } from '../vocabulary/nouns.ts';
import { ACTION, EXCLUDING, ROWS } from '../vocabulary/phrases.ts';
import { toSingular } from '../vocabulary/wordSet.ts';
import { compareWithZero, IS_BLANK } from './complements.ts';
import { explicitTest } from './conditions/conditions.ts';
import { applyToImplicit, verbalPredicate, withMorePredicates } from './conditions/predicates.ts';
import { createList, markedEquality, modifierEquality, textEquality } from './equalities.ts';
import { field } from './fields.ts';
import { cellKey } from './keys.ts';
import { label } from './labels.ts';
import { complement, condition } from './nonterminals.ts';
import { rowSpan } from './references.ts';
import { sheetName } from './sheetNames.ts';

const WHERE =
  'where|were|when|whenever|wherever|if|whose|(for|in) which|as long as|provided|that|which|who|[all] what';

const PASSIVE = '(paid|made|sold|done|handled) (by|with|in|to)';

const BY_AGENT = '(made|done|handled|sold|placed|owned|played) by';

/** A noun for the rows themselves, which needs no column: "the orders that ...". */
export const rowNoun = choice<unknown>(
  phrase(
    `${ROWS}|everyone|everybody|anyone|anybody|everything|anything|values|things|stuff|rows of data`,
  ),
  wrapped`[all|any|every] ${label.filter(isEntityLabel)}`,
  phrase(
    'day|days|week|weeks|month|months|years|units|shifts|sales|donations|gifts|payments|expenses|bills|courses',
  ).withCost(2),
);

const sameAsCurrentRow = choice(
  wrapped`(that|this|each|same) (row|line) 's ${field}`,
  wrapped`(that|same|this|(their|its) [own]) ${field} [(as|in|on) (this|that) row]`,
).map((column) => compare(column, '=', inCurrentRow(column)));

const bareSelection = choice(
  withMorePredicates(complement).map(applyToImplicit).withCost(2),
  verbalPredicate.map(applyToImplicit).withCost(2),
);

/** "By rank in B" groups or sorts by a column, while "by Ann in B" selects rows. */
const beforeContent = lookahead(
  (next) => !next || next.isCapitalized || !isKnownNoun(toSingular(next.key)),
);

const afterOtherWord = lookbehind(
  (previous) => !previous || !isEntityLabel(createLabel(previous.key)),
);

const beforeOtherWord = lookahead(
  (next) => next?.kind !== 'reference' && !/^(column|[a-z])$/.test(next?.key ?? ''),
);

/** In "the tenants in B who ...", the noun names the column, so "in B" starts no condition. */
const inTest = choice(
  after(afterOtherWord, wrapped`in ${explicitTest}`),
  wrapped`in ${after(beforeOtherWord, explicitTest)}`,
);

/** Who the rows belong to: "Ann", "the customer in H1". */
export const namedActor = choice(
  explicitTest,
  textEquality.map(applyToImplicit).withCost(2),
  wrapped`(anyone|anybody|someone|everyone) (in|on|from) ${choice(explicitTest, markedEquality.map(applyToImplicit))}`,
);

const selection = choice(
  inTest.withCost(1),
  wrapped`${WHERE} ${condition}`,
  wrapped`(with|having) ${condition}`.withCost(1),
  after(
    phrase('by'),
    after(beforeContent, choice(explicitTest, textEquality.map(applyToImplicit).withCost(1))),
  ).withCost(1),
  wrapped`(for [every|any]|from|on|of|at|to|among|(attributable|related|charged|paid|sold|going|went|sent) to|${BY_AGENT}|[that] [i|we] paid (in|by|with)) ${explicitTest}`.withCost(
    1,
  ),
  explicitTest.withCost(3),
  wrapped`[that] [did|does|has|have] ${namedActor} [has|have] [ever] (${ACTION})`.withCost(3),
  wrapped`(${BY_AGENT}) (anyone|anybody|someone) (other than|except|but) ${markedEquality}`
    .map((found) => negate(applyToImplicit(found)))
    .withCost(2),
  bareSelection,
  wrapped`(for|[came|come] from|in|on|at|to|${PASSIVE}|(paid|went|going) to|marked [as]|labelled|labeled|tagged|(belonging|assigned) to) ${textEquality}`
    .map(applyToImplicit)
    .withCost(2),
  pattern`(for|from|of|on|among) [(any|all) [of]] ${choice(modifierEquality, complement)} ['s] ${rowNoun}`
    .map(([found]) => applyToImplicit(found))
    .withCost(3),
  pattern`(for|from|of|on) ${textEquality} ${rowNoun} only \( ${field} \)`.map(
    ([found, , column]) => found.apply(column),
  ),
  wrapped`(for|matching|on|in|with|that (uses|has|matches)) ${cellKey}`.map(matchKey).withCost(2),
  phrase(
    'for (it|that|that one|them|(one|whichever|whatever) [that] (is|i) (picked|selected|chosen|typed|pick|select|choose|type))',
  ).map(() => MATCHES_DECLARED_CELL),
  phrase(`[that] (they|he|she) [have|has] (${ACTION})`)
    .map(() => MATCHES_DECLARED_CELL)
    .withCost(3),
  wrapped`(that|which) (is|are|was|were) not (${PASSIVE}) ${explicitTest}`.map(negate),
  pattern`for ${cellKey} and ${cellKey}`.map((keys) => join('and', keys.map(matchKey))).withCost(2),
  wrapped`[for|with|in|within|of] ${sameAsCurrentRow} [has|had]`,
);

const excludedKind = choice(
  phrase("[any|all] (zeros|zeroes|zero|0|0s|0 's|zero (values|amounts|cells|scores))").map(() =>
    compareWithZero('='),
  ),
  phrase('[any|all] (negatives|negative (values|numbers|amounts|ones))').map(() =>
    compareWithZero('<'),
  ),
  phrase('[any|all|those] (blanks|empties|blank|empty|(blank|empty) (cells|ones|rows|values))').map(
    () => IS_BLANK,
  ),
);

const excluded = choice(
  createList(excludedKind, 'and|or').map((predicates) =>
    join('or', predicates.map(applyToImplicit)),
  ),
  selection,
  pattern`${rowNoun} ${selection}`.map(([, found]) => found),
  markedEquality.map(applyToImplicit).withCost(2),
  pattern`[any|all] ${markedEquality} ${rowNoun}`
    .map(([found]) => applyToImplicit(found))
    .withCost(2),
);

const filterItem = choice(
  selection,
  pattern`(for|in|on|from|of|across|among) [only|all] ${rowNoun} ${selection}`.map(
    ([, found]) => found,
  ),
  pattern`(only|[only] (counting|including|count|include|use|using|looking [only] at) [only]) ${rowNoun} ${selection}`.map(
    ([, found]) => found,
  ),
  wrapped`(${EXCLUDING}|but not|unless) ${excluded}`.map(negate),
  pattern`(for|in|across) (every|all|any) ${field} (${EXCLUDING}|but [not]) ${textEquality}`.map(
    ([column, found]) => negate(found.apply(column)),
  ),
  pattern`[for|of] ${rowNoun} (${EXCLUDING}|but [not]) ${excluded}`.map(([, found]) =>
    negate(found),
  ),
);

/** "in rows 2 to 12" can stand between the conditions. */
export const rowRange = wrapped`[in|for|on|over|across|of|using] [only] ${rowSpan}`.withFacts(
  (span) => ({ kind: 'rows', ...span }),
);

export const statedRows = choice<unknown>(
  rowRange,
  wrapped`(in|on|from|of) ${sheetName}`.withFacts((name) => ({ kind: 'sheet', name })).withCost(1),
);

const onlyItem = wrapped`[but] [only] ${filterItem} [only]`;

export const rowFilterRules = [
  chain(onlyItem, wrapped`[,] [and] ${onlyItem}`.withCost(1), (head, next): Condition =>
    join('and', [head, next]),
  ),
];
