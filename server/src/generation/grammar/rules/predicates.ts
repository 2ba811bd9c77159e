import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { createBinary, createCall, createNumber } from '../../../formula/syntax/builders.ts';
import { chain, choice, optional } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { compileRange } from '../semantics/compileValue.ts';
import { anchorEndpoint } from '../semantics/anchorReferences.ts';
import { assertValid } from '../semantics/Reading.ts';
import { integer, number } from './numbers.ts';
import type { Scope } from '../semantics/scope.ts';
import { isCell } from '../semantics/areas.ts';
import {
  compare,
  type Condition,
  joinPredicates,
  negatePredicate,
  type Predicate,
  type TextMatch,
} from '../semantics/conditions.ts';
import { isCompatibleType } from '../semantics/resolveField.ts';
import { createScalar, createTextLiteral, type Value } from '../semantics/values.ts';
import { isKnownNoun } from '../vocabulary/nouns.ts';
import { IS } from '../vocabulary/phrases.ts';
import {
  compareWith,
  IS_BLANK,
  IS_FILLED,
  isListedIn,
  isRepeatedIn,
  listField,
  textLength,
} from './complements.ts';
import { IS_PAST } from './dateComplements.ts';
import {
  createList,
  equalityAfterIs,
  equalityAfterOperator,
  equalityAfterSays,
  textEquality,
} from './equalities.ts';
import { field } from './fields.ts';
import { complement, value } from './nonterminals.ts';
import {
  cellText,
  digitsText,
  judgementText,
  letterText,
  prefixText,
  symbolText,
} from './texts.ts';

const SOMETHING =
  'something|anything|[a|any] (value|values|entry|date|data|content)|(a|an|any) (note|comment|name|email|score|mark|amount|price)';

const fragment = wrapped`[word|text|letter|letters|phrase|string|number|digit|digits|prefix|a|an] ${choice<Value>(
  cellText,
  judgementText,
  letterText,
  digitsText,
  prefixText,
  symbolText,
  field.filter(({ area }) => area !== null && isCell(area)),
  phrase('space').map(() => createTextLiteral(' ')),
)}`;

function matchText(position: TextMatch['position'], operand: Value): Predicate {
  return { type: 'text', apply: (subject) => ({ kind: 'textMatch', subject, position, operand }) };
}

const textPosition = phraseTable({
  anywhere: 'contains|contain|containing|includes|include|mentions|mention|mentioning',
  start: '(starts|start|starting|begins|begin|beginning) with',
  end: '(ends|end|ending|finish|finishes|finishing) (with|in)',
});

const ANYWHERE = '(anywhere|somewhere) [in (it|them|text|cell)]|in (it|them) [anywhere|somewhere]';

export const containsAny = createList(fragment, 'or').map((fragments) =>
  joinPredicates(
    'or',
    fragments.map((found) => matchText('anywhere', found)),
  ),
);

const textMatch = choice(
  pattern`${textPosition} [either] ${createList(fragment, 'or')} [${ANYWHERE}]`.map(
    ([position, fragments]) =>
      joinPredicates(
        'or',
        fragments.map((found) => matchText(position, found)),
      ),
  ),
  pattern`(contains|contain|containing) [both] ${fragment} and ${fragment}`.map((fragments) =>
    joinPredicates(
      'and',
      fragments.map((found) => matchText('anywhere', found)),
    ),
  ),
  wrapped`(has|have|with|having|say|says) ${containsAny} ${ANYWHERE}`,
  wrapped`(has|have) word ${containsAny}`,
);

const IN_LIST = '[anywhere|somewhere|also|already] (in|on|among|within) [list [in|of|at]]';

const membership = choice(
  wrapped`[listed|found|present|included] ${IN_LIST} ${listField.filter(({ label }) => label === null || label.words.some(isKnownNoun))}`,
  wrapped`(one|any) of ${listField}`,
).map(isListedIn);

const inList = optional(wrapped`(in|within) ${listField}`);

const repetition = wrapped`([a] (duplicate|dupe)|duplicated|repeated|duplicates) ${inList}`.map(
  isRepeatedIn,
);

const rankEnd = phraseTable({
  LARGE: 'top|highest|biggest|largest|best',
  SMALL: 'bottom|lowest|smallest|worst',
});

/** "C2 is the highest in C2:C12". */
const columnExtreme =
  pattern`${phraseTable({ MAX: 'highest|biggest|largest|top|max', MIN: 'lowest|smallest|cheapest|min' })} [one|value] (in|of) ${listField}`.map(
    ([name, range]) =>
      compareWith(
        '=',
        createScalar('number', (scope) =>
          createCall(name, [compileRange(range, scope, 'wholeColumn')]),
        ),
      ),
  );

/** "B2 is in the top 3 of B2:B12". */
const topRank = pattern`(in|one of|among) ${choice(
  pattern`${rankEnd} ${integer}`,
  pattern`${integer} ${rankEnd}`.map(([count, end]): ['LARGE' | 'SMALL', number] => [end, count]),
)} [values|scores] (in|of) ${listField}`.map(([[name, count], range]) =>
  compareWith(
    name === 'LARGE' ? '>=' : '<=',
    createScalar('number', (scope) =>
      createCall(name, [compileRange(range, scope, 'wholeColumn'), createNumber(count)]),
    ),
  ),
);

/** Counts the value of `cell` from the first row down to the current one. */
export function countRowsSoFar(cell: FormulaNode): FormulaNode {
  assertValid(cell.type === 'reference' && !cell.end && cell.start.row, 'not a cell');
  return createCall('COUNTIF', [
    { ...cell, start: anchorEndpoint(cell.start), end: cell.start },
    cell,
  ]);
}

const IS_SEEN_BEFORE: Predicate = {
  type: 'unknown',
  apply: (subject) => ({
    kind: 'function',
    subject,
    needsBlankGuard: false,
    compile: (node) => createBinary('>', countRowsSoFar(node), createNumber(1)),
  }),
};

/** "Whose code is in L2". Between two cells, "is in" can also mean "is part of". */
function isKeyOf(cell: Value): Predicate {
  const resolve = (subject: Value, { rows }: Scope): Condition => {
    assertValid(rows, 'a cell in a cell');
    return compare(subject, '=', cell);
  };
  return {
    type: 'unknown',
    apply: (subject) => ({
      kind: 'deferred',
      subject,
      resolve: (scope) => resolve(subject, scope),
    }),
  };
}

/** What can follow "is" or "is not". */
const description = choice(
  complement,
  equalityAfterIs,
  membership,
  wrapped`in ${field.filter(({ area }) => area !== null && isCell(area))}`.map(isKeyOf),
  wrapped`a (number|value) ${complement.filter(({ type }) => type === 'number')}`.map((found) =>
    joinPredicates('and', [IS_FILLED, found]),
  ),
  repetition,
  wrapped`(in|on) ${listField} (more than once|twice or more|multiple times)`.map(isRepeatedIn),
  phrase('in there (more than once|twice or more)').map(() => isRepeatedIn(undefined)),
  wrapped`(in|from|at) ${textEquality}`.withCost(2),
  columnExtreme,
  topRank,
  phrase('a repeat|already (above|listed above|in list above)').map(() => IS_SEEN_BEFORE),
  phrase('first (occurrence|time it appears|instance)').map(() => negatePredicate(IS_SEEN_BEFORE)),
  wrapped`unique ${inList}`.map((range) => negatePredicate(isRepeatedIn(range))),
  wrapped`([exactly] equal to|[exactly] same as|identical to) ${equalityAfterOperator}`,
  wrapped`(set to|marked [as]|listed as|labelled|labeled|tagged [as]|flagged [as]|showing) ${equalityAfterSays}`,
  wrapped`different (from|to|than) ${equalityAfterOperator}`.map(negatePredicate),
  wrapped`([anything|something|everything] (other than|except|besides|apart from)|(anything|everything) but) ${choice(equalityAfterIs, complement)}`.map(
    negatePredicate,
  ),
);

/** A verb in any form, so that it also follows "does not". */
const verbPhrase = choice(
  textMatch,
  wrapped`(equals|equal [to]|matches|match) [exactly] ${equalityAfterOperator}`,
  wrapped`(says|say|saying|reads|shows|show) ${equalityAfterSays}`,
  wrapped`(has|have) ${equalityAfterIs.filter(({ type }) => type === 'text')}`.withCost(2),
  wrapped`(matches|match) (one|any|anything|something) (of|in) ${listField}`.map(isListedIn),
  wrapped`(exceeds|exceed|exceeded|beats|beat|tops) ${value}`.map((limit) =>
    compareWith('>', limit),
  ),
  wrapped`(reaches|reach|reached|hits|hit|meets [or (exceeds|beats)]|meet|met|covers|cover) ${value}`.map(
    (limit) => compareWith('>=', limit),
  ),
  wrapped`(falls|fall|drops|drop|goes|go|went|gets|comes [to|out [at]]|works out [at|to]|lands|lies) ${complement}`,
  wrapped`(has|have) ${textLength}`,
  wrapped`(falls|fall|fell) short of ${value}`.map((limit) => compareWith('<', limit)),
  wrapped`(at|of) ${number}`.map((found) => compareWith('=', found)).withCost(3),
  wrapped`(meets|meet|met|reach|reached|reaches|hit|hits) or (beat|beats|exceed|exceeds|exceeded) ${value}`.map(
    (limit) => compareWith('>=', limit),
  ),
  wrapped`(appears|appear|exists|exist|shows up|show up|occurs|occur) ${membership}`,
  wrapped`(appears|appear|occurs|occur|shows up|show up|comes up) (more than once|twice or more|multiple times) ${inList}`.map(
    isRepeatedIn,
  ),
  phrase(`(has|have|has got|contains|contain) (${SOMETHING}) [in (it|them)|entered]`).map(
    () => IS_FILLED,
  ),
  phrase(
    `(has|have|contains) (nothing|no (value|entry|date|data)) [in (it|them)|entered] [yet]`,
  ).map(() => IS_BLANK),
  phrase(
    '[has] [already] (appeared|appears|come up|shown up|been (seen|listed|used)) (above|before|earlier|already|higher up|further up) [in [that|same] (column|list)]',
  ).map(() => IS_SEEN_BEFORE),
  pattern`(appears|comes [up]|shows up|occurs) for first time ${inList}`.map(() =>
    negatePredicate(IS_SEEN_BEFORE),
  ),
  phrase('(has|have) [already] (passed|gone by)').map(() => IS_PAST),
);

const descriptionOrNegation = choice(
  description,
  wrapped`not ${description} [yet]`.map(negatePredicate),
);

/** A predicate with its verb or operator. */
export const verbalPredicate = choice(
  wrapped`${IS} [also|still|currently|already] ${descriptionOrNegation}`,
  wrapped`(has|have|must|should) not (be|been) ${description} [yet]`.map(negatePredicate),
  wrapped`[also|still] ${verbPhrase}`,
  wrapped`[does|do|did] not ${verbPhrase} [yet]`.map(negatePredicate),
  wrapped`= ${choice(
    equalityAfterOperator,
    phrase('blank|empty').map(() => IS_BLANK),
  )}`,
  wrapped`<> ${choice(
    equalityAfterOperator,
    phrase('blank|empty').map(() => IS_BLANK),
  )}`.map(negatePredicate),
);

const singlePredicate = choice(
  verbalPredicate,
  complement,
  wrapped`not ${description}`.map(negatePredicate),
  wrapped`of ${choice(
    complement,
    equalityAfterIs.filter(({ type }) => type === 'number'),
  )}`.withCost(1),
);

function chainPredicates(
  first: Parser<Predicate>,
  kind: 'and' | 'or',
  conjunction: string,
): Parser<Predicate> {
  return chain(first, wrapped`${conjunction} [it|its] ${singlePredicate}`, (head, next) =>
    isCompatibleType(head.type, next.type) ? joinPredicates(kind, [head, next]) : null,
  );
}

/** Predicates that share a subject: "is over 5 and under 10", "is blank or 0". */
export function withMorePredicates(first: Parser<Predicate>): Parser<Predicate> {
  return choice(
    chainPredicates(first, 'and', '[,] (and|but)'),
    pattern`${chainPredicates(first, 'or', 'or')} or [it|its] ${choice(singlePredicate, equalityAfterIs.withCost(1))}`.map(
      (predicates) => joinPredicates('or', predicates),
    ),
  );
}

export const predicate = withMorePredicates(singlePredicate);
