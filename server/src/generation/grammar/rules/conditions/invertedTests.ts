import { choice, lookahead, optional } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import type { Area } from '../../semantics/areas.ts';
import {
  compare,
  type Condition,
  defer,
  getMembers,
  join,
  type Predicate,
} from '../../semantics/conditions.ts';
import { dependsOnRows } from '../../semantics/rangeScope.ts';
import { AmbiguousReadingError, assertValid } from '../../semantics/Reading.ts';
import { isLiteralEquality, resolveCondition } from '../../semantics/resolveCondition.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import type { Field, Label } from '../../semantics/values.ts';
import { isNameLabel, isProseLabel } from '../../vocabulary/nouns.ts';
import { compareWith, IS_BLANK, IS_FILLED, isListedIn, listField } from '../complements.ts';
import {
  bareEquality,
  createList,
  markedEquality,
  modifierEquality,
  textEquality,
} from '../equalities.ts';
import { cellField, field, toField, withMention } from '../fields.ts';
import { freeLabel, label } from '../labels.ts';
import { number } from '../numbers.ts';
import { area } from '../references.ts';
import { testRange } from './groupTests.ts';
import { content, verbalPredicate } from './predicates.ts';
import { containsAny } from './textMatches.ts';

// Tests whose column follows the predicate: "North in A", "the Sales department (C)".

export const location = choice(wrapped`(in|under|on) ${area}`, wrapped`\( [in] ${area} \)`);

type Located = [name: Label | undefined, found: Predicate, place: Area | undefined];

/** For word orders in which the predicate stands between a noun and its column. */
export function locate(parser: Parser<Located>): Parser<Condition> {
  return parser
    .withFacts(([name = null, , place = null]) => ({ kind: 'mention', label: name, area: place }))
    .map(([name = null, found, place = null]) =>
      found.apply({ kind: 'field', label: name, area: place }),
    );
}

function toTextMatch(test: Condition): Condition {
  return isLiteralEquality(test) ? { ...test, kind: 'textMatch', position: 'anywhere' } : test;
}

/** "uber in the memo" is part of a text, "North in A" is all of it, and "I2 in B" is a search. */
function testContent([found, column]: [Predicate, Field]): Condition {
  return defer(column, (scope) => {
    const stated = found.apply(column);
    const isCellEquality =
      stated.kind === 'comparison' && stated.operator === '=' && stated.operand.kind === 'field';
    if (isCellEquality && !scope.rows && dependsOnRows(column, scope)) {
      return isListedIn(column).apply(stated.operand);
    }

    const name = resolveField(column, scope).label;
    const holdsProse = name && (isProseLabel(name) || (column.label !== null && isNameLabel(name)));
    if (!holdsProse || found.type !== 'text') return stated;
    return join('or', getMembers(resolveCondition(stated, scope), 'or').map(toTextMatch));
  });
}

/** "Ann is in A" selects rows in an aggregate, and elsewhere asks whether any row matches. */
function testOccurrence([found, column]: [Predicate, Field]): Condition {
  const anyRow = testRange('any', column, found);
  return defer(column, ({ rows }) => (rows ? found.apply(column) : anyRow));
}

/** Outside an aggregate, "anywhere in B" can mean in any row as well as within this row's text. */
function testWithinText([found, column]: [Predicate, Field]): Condition {
  return defer(column, (scope) => {
    const name = resolveField(column, scope).label;
    const holdsProse = name !== null && isProseLabel(name);
    assertValid(
      scope.rows || holdsProse || !dependsOnRows(column, scope),
      'any row or any position',
    );
    return found.apply(column);
  });
}

function applyToColumn([found, column]: [Predicate, Field]): Condition {
  return found.apply(column);
}

const anyContent = choice(bareEquality, content);
const textContent = choice(textEquality, content);

const contentThenField = choice(
  pattern`${anyContent} (in|under) ${field}`.map(testContent).withCost(1),
  pattern`${choice(markedEquality, content)} (as|for) ${field}`.map(testContent).withCost(2),
  pattern`${textEquality} (appears|is|shows up|occurs|anywhere) [anywhere] in ${listField}`
    .map(testOccurrence)
    .withCost(2),
  pattern`${textEquality} (ones|rows) \( ${listField} \)`.map(applyToColumn),
  pattern`${cellField} \( [in] ${listField} \)`.map(([key, column]) => compare(column, '=', key)),
  pattern`${anyContent} in both ${field} and ${field}`.map(([found, ...columns]) =>
    join('and', columns.map(found.apply)),
  ),
  pattern`${anyContent} in (either|any of) ${createList(field, 'or')}`.map(([found, columns]) =>
    join('or', columns.map(found.apply)),
  ),
);

const fragmentThenField = choice(
  pattern`${containsAny} (appears|occurs|is found) in ${cellField}`.map(applyToColumn).withCost(2),
  pattern`word ${containsAny} [anywhere|somewhere] in ${field}`.map(applyToColumn),
  pattern`${containsAny} ([appears] (anywhere|somewhere)|mentioned) in ${field}`.map(
    testWithinText,
  ),
);

/** "The Expenses table" names a table, not a text in a column of tables. */
const columnNoun = label.filter(({ words }) => words.join() !== 'table');

const locatedContent = locate(
  choice<Located>(
    pattern`${textContent} ${location}`
      .map(([found, place]): Located => [undefined, found, place])
      .withCost(2),
    pattern`${label} [of] ${anyContent} ${location}`,
    pattern`${label} ${verbalPredicate} ${location}`,
    pattern`${number} ${label.filter(({ isPlural }) => isPlural)} ${location}`
      .map(([count, name, place]): Located => [name, compareWith('=', count), place])
      .withCost(2),
    pattern`${choice(modifierEquality, content)} ${columnNoun} ${optional(location)}`
      .map(([found, name, place]): Located => [name, found, place])
      .withCost(1),
  ),
);

const literalEquality = bareEquality.filter(({ type }) => type !== 'unknown');
const beforeMarkedText = lookahead((next) => next?.kind !== 'word' || next.isCapitalized);

/** "status Paid". "The manager rejected" is a sentence, not a column and its text. */
const fieldThenLiteral = choice(
  pattern`${field.filter(({ area: place }) => place !== null)} ${literalEquality}`,
  pattern`${field} ${after(beforeMarkedText, literalEquality)}`,
)
  .map(([column, found]) => found.apply(column))
  .withCost(2);

export const invertedTest = choice(
  contentThenField,
  fragmentThenField,
  locatedContent,
  fieldThenLiteral,
);

const namedField = choice(
  field.filter(({ label: name }) => name !== null),
  withMention(pattern`${freeLabel} [entered|yet] in ${area}`.map(toField)).withCost(2),
);

const LACKING =
  'no|without [a|an|any]|not (a|an|any)|missing [a|an]|[a|an] (blank|empty)|a missing';
const ENTERED = '[is] [entered|typed|written|assigned|listed]';

/** "no date in G", "something in C2". */
export const presenceTest = choice(
  wrapped`${LACKING} ${namedField} [yet]`.map(IS_BLANK.apply).withCost(1),
  wrapped`(nothing|not anything|nobody|no one) ${ENTERED} in ${field} [yet]`.map(IS_BLANK.apply),
  wrapped`(something|anything) ${ENTERED} in ${field}`.map(IS_FILLED.apply),
);

/** "a date in G". "A number in G" would be a test of its type. */
export const presentValue = wrapped`(a|an|any) ${namedField} [entered|filled in]`
  .map((column) =>
    /^(number|text|space)$/.test(column.label?.text ?? '') ? null : IS_FILLED.apply(column),
  )
  .withCost(1);

const detailField = field.filter(
  ({ label: name, area: place }) =>
    place !== null && /^(email|phone|address|date|name|note|comment)$/.test(name?.text ?? ''),
);

/** In "with an email in C and a phone in D", the second test has no verb of its own. */
export const presentDetail = wrapped`(a|an) ${detailField}`.map(IS_FILLED.apply).withCost(1);

/** Without an article, "with email in C" can be a filled cell or the text "email". */
export const ambiguousDetail = wrapped`(with|has|have|having) ${detailField}`
  .map((column) =>
    defer(column, () => {
      throw new AmbiguousReadingError('a filled cell or its text');
    }),
  )
  .withCost(2);
