import { chain, choice } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { isCompatibleType } from '../../semantics/bindings.ts';
import {
  compare,
  type Condition,
  deferPredicate,
  joinPredicates,
  type Junction,
  negatePredicate,
  type Predicate,
} from '../../semantics/conditions.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createImplicitField, type Label, type Value } from '../../semantics/values.ts';
import { isIdentifierLabel } from '../../vocabulary/nouns.ts';
import { IS } from '../../vocabulary/phrases.ts';
import { compareWith, IS_BLANK, IS_FILLED, isMultipleOf } from '../complements.ts';
import {
  equalityAfterIs,
  equalityAfterOperator,
  equalityAfterSays,
  textEquality,
} from '../equalities.ts';
import { cellField } from '../fields.ts';
import { complement, value } from '../nonterminals.ts';
import { integer, number } from '../numbers.ts';
import { textLength } from './comparisons.ts';
import { IS_PAST } from './dateComplements.ts';
import { listDescription, listVerbPhrase } from './listPredicates.ts';
import { textMatch } from './textMatches.ts';

const SOMETHING = `something|anything|[a|any] (value|values|entry|date|data|content)
  |(a|an|any) (note|comment|name|email|score|mark|amount|price)`;

const OTHER_THAN =
  '[anything|something|everything] (other than|except|besides|apart from)|(anything|everything) but';

/** "Whose code is in L2". Between two cells, "is in" can also mean "is part of". */
function isKeyIn(cell: Value): Predicate {
  return deferPredicate('unknown', (subject, { rows }) => {
    assertValid(rows, 'a cell in a cell');
    return compare(subject, '=', cell);
  });
}

const numericComplement = complement.filter(({ type }) => type === 'number');

/** What can follow "is" or "is not". */
export const attribute = choice(
  complement,
  equalityAfterIs,
  listDescription,
  wrapped`in ${cellField}`.map(isKeyIn),
  wrapped`(in|from|at) ${textEquality}`.withCost(2),
  wrapped`a (number|value) ${numericComplement}`.map((found) =>
    joinPredicates('and', [IS_FILLED, found]),
  ),
  wrapped`([exactly] equal to|[exactly] same as|identical to) ${equalityAfterOperator}`,
  wrapped`(set to|marked [as]|listed as|labelled|labeled|tagged [as]|flagged [as]|showing) ${equalityAfterSays}`,
  wrapped`different (from|to|than) ${equalityAfterOperator}`.map(negatePredicate),
  wrapped`${OTHER_THAN} ${choice(equalityAfterIs, complement)}`.map(negatePredicate),
);

const REACHES = 'reaches|reach|reached|hits|hit|meets|meet|met';
const EXCEEDS = 'exceeds|exceed|exceeded|beats|beat|tops';

const orderVerb = phraseTable({
  '>': EXCEEDS,
  '>=': `(${REACHES}) [or (${EXCEEDS})]|covers|cover`,
  '<': '(falls|fall|fell) short of',
});

const BECOMES =
  'falls|fall|drops|drop|goes|go|went|gets|comes [to|out [at]]|works out [at|to]|lands|lies';

/** A verb in any form, so that it also follows "does not". */
const verbPhrase = choice(
  textMatch,
  listVerbPhrase,
  pattern`${orderVerb} ${value}`.map(([operator, limit]) => compareWith(operator, limit)),
  wrapped`${BECOMES} ${complement}`,
  wrapped`(divides|divide) [exactly|evenly] by ${integer}`.map(isMultipleOf),
  wrapped`(equals|equal [to]|matches|match) [exactly] ${equalityAfterOperator}`,
  wrapped`(says|say|saying|reads|shows|show) ${equalityAfterSays}`,
  wrapped`(has|have) ${equalityAfterIs.filter(({ type }) => type === 'text')}`.withCost(2),
  wrapped`(has|have) ${textLength}`,
  wrapped`(at|of) ${number}`.map((found) => compareWith('=', found)).withCost(3),
  phrase(`(has|have|has got|contains|contain) (${SOMETHING}) [in (it|them)|entered]`).map(
    () => IS_FILLED,
  ),
  phrase(
    '(has|have|contains) (nothing|no (value|entry|date|data)) [in (it|them)|entered] [yet]',
  ).map(() => IS_BLANK),
  phrase('(has|have) [already] (passed|gone by)').map(() => IS_PAST),
);

const operatorOperand = choice(
  equalityAfterOperator,
  phrase('blank|empty').map(() => IS_BLANK),
);

/** A predicate with its verb or operator. */
export const verbalPredicate = choice(
  wrapped`${IS} [also|still|currently|already] ${attribute}`,
  wrapped`(${IS} [also|still|currently|already] not|(has|have|must|should) not (be|been)) ${attribute} [yet]`.map(
    negatePredicate,
  ),
  wrapped`[also|still] ${verbPhrase}`,
  wrapped`[does|do|did] not ${verbPhrase} [yet]`.map(negatePredicate),
  wrapped`= ${operatorOperand}`,
  wrapped`<> ${operatorOperand}`.map(negatePredicate),
);

const singlePredicate = choice(
  verbalPredicate,
  complement,
  wrapped`not ${attribute}`.map(negatePredicate),
  wrapped`of ${choice(
    complement,
    equalityAfterIs.filter(({ type }) => type === 'number'),
  )}`.withCost(1),
);

function chainPredicates(
  first: Parser<Predicate>,
  kind: Junction['kind'],
  conjunction: string,
): Parser<Predicate> {
  return chain(first, wrapped`${conjunction} [it|its] ${singlePredicate}`, (head, next) =>
    isCompatibleType(head.type, next.type) ? joinPredicates(kind, [head, next]) : null,
  );
}

const lastAlternative = choice(singlePredicate, equalityAfterIs.withCost(1));

/** Predicates that share a subject: "is over 5 and under 10", "is blank or 0". */
export function withMorePredicates(first: Parser<Predicate>): Parser<Predicate> {
  return choice(
    chainPredicates(first, 'and', '[,] (and|but)'),
    pattern`${chainPredicates(first, 'or', 'or')} or [it|its] ${lastAlternative}`.map(
      (predicates) => joinPredicates('or', predicates),
    ),
  );
}

export const predicate = withMorePredicates(singlePredicate);

/** Predicates without a verb: "over 100 but not blank". */
export const content = withMorePredicates(
  choice(complement, wrapped`not ${complement}`.map(negatePredicate)),
);

/** For a condition that leaves its subject to the context or to a declaration. */
export function applyToImplicit(found: Predicate): Condition {
  // A name is rarely what a column of invoice or ticket numbers holds.
  const isLikelyColumn = (name: Label): boolean =>
    found.type !== 'text' || !isIdentifierLabel(name);
  return found.apply({
    ...createImplicitField(found.type),
    isPreferred: found.isPreferred ?? isLikelyColumn,
  });
}
