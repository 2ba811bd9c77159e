import type { ComparisonOperator } from '../../../formula/syntax/nodes.ts';
import { createBinary, createCall, createNumber } from '../../../formula/syntax/builders.ts';
import { choice, list, optional, peek, token } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { type Area, isCell } from '../semantics/areas.ts';
import { inCurrentRow } from '../semantics/compileValue.ts';
import { compileCondition, joinNodes } from '../semantics/compileCondition.ts';
import { compileCount } from '../semantics/compileCount.ts';
import {
  compare,
  type Condition,
  getMembers,
  getTests,
  join,
  negate,
  negatePredicate,
  type Predicate,
} from '../semantics/conditions.ts';
import { createNoteFact } from '../semantics/facts.ts';
import {
  createAreaField,
  createImplicitField,
  createNumberLiteral,
  createScalar,
  type Field,
  type Label,
  type Value,
} from '../semantics/values.ts';
import { isLiteralEquality, resolveCondition } from '../semantics/resolveCondition.ts';
import { dependsOnRows } from '../semantics/rangeScope.ts';
import { assertValid } from '../semantics/Reading.ts';
import { getBindings, getFieldType, resolveField } from '../semantics/resolveField.ts';
import type { Scope } from '../semantics/scope.ts';
import { DATE_VERBS, isIdentifierLabel, isNameLabel, isProseLabel } from '../vocabulary/nouns.ts';
import { IS_BLANK, IS_FILLED, isListedIn, listField } from './complements.ts';
import {
  bareEquality,
  createList,
  equalityAfterSays,
  markedEquality,
  textEquality,
} from './equalities.ts';
import { field, withMention } from './fields.ts';
import { glossedTest } from './glosses.ts';
import { integer } from './numbers.ts';
import { freeLabel, label } from './labels.ts';
import { complement, condition, value } from './nonterminals.ts';
import { containsAny, predicate, verbalPredicate, withMorePredicates } from './predicates.ts';
import { area } from './references.ts';

/** Verbs that link a row to the value in one of its columns: "scored over 60 in C". */
export const HAVE = `has|have|had|having|with|has got|have got|got|get|gets|scored|score|scores|scoring
  |took|take|takes|taking|use|uses|using|lasted|lasting|gave|give|giving|donated|ordered|bought|made|drove|logged|said|answered|voted|chose|picked|earn|earns|earned|earning|sold|spent|worked|cost|costs|costing|priced|rated|aged|worth|weigh|weighing`;

function applyTo([subject, found]: readonly [Value, Predicate]): Condition {
  return found.apply(subject);
}

export function applyToImplicit(found: Predicate): Condition {
  // A name is rarely what a column of invoice or ticket numbers holds.
  return found.apply({
    ...createImplicitField(found.type),
    isPreferred: found.isPreferred ?? ((name) => found.type !== 'text' || !isIdentifierLabel(name)),
  });
}

const subject = value.filter(({ kind }) => kind === 'field' || kind === 'calculation');

interface Location {
  name?: Label;
  location?: Area;
  found: Predicate;
}

/** For word orders in which the predicate stands between a noun and its column. */
function locate(parser: Parser<Location>): Parser<Condition> {
  const toField = ({ name, location }: Location): Field => ({
    kind: 'field',
    label: name ?? null,
    area: location ?? null,
  });
  return parser
    .withFacts(({ name, location }) => ({
      kind: 'mention',
      label: name ?? null,
      area: location ?? null,
    }))
    .map((located) => located.found.apply(toField(located)));
}

const location = choice(wrapped`(in|under|on) ${area}`, wrapped`\( [in] ${area} \)`);

const content = withMorePredicates(
  choice(complement, wrapped`not ${complement}`.map(negatePredicate)),
);

/** "uber in the memo" is part of a text, while "North in A" is all of it. */
function testContent([found, column]: [Predicate, Field]): Condition {
  const resolve = (scope: Scope): Condition => {
    const stated = found.apply(column);
    const [test] = getTests(stated);
    if (
      !scope.rows &&
      test?.kind === 'comparison' &&
      test.operator === '=' &&
      test.operand.kind === 'field' &&
      dependsOnRows(column, scope)
    ) {
      return isListedIn(column).apply(test.operand);
    }

    const name = resolveField(column, scope).label;
    const holdsProse = name && (isProseLabel(name) || (column.label !== null && isNameLabel(name)));
    if (!holdsProse || found.type !== 'text') return stated;

    const tests = getMembers(resolveCondition(stated, scope), 'or');
    return join(
      'or',
      tests.map((test) =>
        isLiteralEquality(test) ? { ...test, kind: 'textMatch', position: 'anywhere' } : test,
      ),
    );
  };
  return { kind: 'deferred', subject: column, resolve };
}

/** "Ann is in A" selects rows in an aggregate, and elsewhere asks whether any row matches. */
function testOccurrence([found, column]: [Predicate, Field]): Condition {
  const anyRow = testRange(['any', column, found]);
  return {
    kind: 'deferred',
    subject: column,
    resolve: ({ rows }) => (rows ? found.apply(column) : anyRow),
  };
}

/** Outside an aggregate, "anywhere in B" can mean in any row as well as within this row's text. */
function testWithinText([found, column]: [Predicate, Field]): Condition {
  const resolve = (scope: Scope): Condition => {
    const name = resolveField(column, scope).label;
    assertValid(
      scope.rows !== null || !dependsOnRows(column, scope) || (name !== null && isProseLabel(name)),
      'any row or any position',
    );
    return found.apply(column);
  };
  return { kind: 'deferred', subject: column, resolve };
}

const cellField = field.filter((found) => found.area !== null && isCell(found.area));

/** "North in A", "client Acme in B", "the Sales department (C)", "over 60 in C". */
const invertedTest = choice(
  pattern`${choice(bareEquality, content)} (in|under) ${field}`.map(testContent).withCost(1),
  pattern`${choice(markedEquality, content)} (as|for) ${field}`.map(testContent).withCost(2),
  pattern`${textEquality} (appears|is|shows up|occurs|anywhere) [anywhere] in ${listField}`
    .map(testOccurrence)
    .withCost(2),
  pattern`${cellField} \( [in] ${listField} \)`.map(([key, column]) => compare(column, '=', key)),
  pattern`${containsAny} (appears|occurs|is found) in ${cellField}`
    .map(([found, column]) => found.apply(column))
    .withCost(2),
  pattern`${choice(bareEquality, content)} in both ${field} and ${field}`.map(
    ([found, ...columns]) => join('and', columns.map(found.apply)),
  ),
  pattern`${choice(bareEquality, content)} in (either|any of) ${createList(field, 'or')}`.map(
    ([found, columns]) => join('or', columns.map(found.apply)),
  ),
  pattern`${textEquality} (ones|rows) \( ${listField} \)`.map(([found, column]) =>
    found.apply(column),
  ),
  pattern`word ${containsAny} [anywhere|somewhere] in ${field}`.map(([found, column]) =>
    found.apply(column),
  ),
  pattern`${containsAny} (anywhere|somewhere|mentioned|appears (anywhere|somewhere)) in ${field}`.map(
    testWithinText,
  ),
  locate(
    pattern`${choice(textEquality, content)} ${location}`.map(([found, place]) => ({
      location: place,
      found,
    })),
  ).withCost(2),
  locate(
    pattern`${label} [of] ${choice(bareEquality, content)} ${location}`.map(
      ([name, found, place]) => ({ name, location: place, found }),
    ),
  ),
  locate(
    pattern`${label} ${verbalPredicate} ${location}`.map(([name, found, place]) => ({
      name,
      location: place,
      found,
    })),
  ),
  locate(
    pattern`${choice(textEquality, content)} ${label.filter((name) => name.words.join() !== 'table')} ${optional(location)}`.map(
      ([found, name, place]) => ({ name, location: place, found }),
    ),
  ).withCost(1),
  // "The manager rejected" is a sentence, not a column and its text.
  pattern`${field} ${peek(token((next) => next))} ${bareEquality.filter(({ type }) => type !== 'unknown')}`
    .map(([column, first, found]) =>
      column.area || first.kind !== 'word' || first.isCapitalized ? found.apply(column) : null,
    )
    .withCost(2),
);

const anyField = choice(
  field,
  withMention(
    pattern`${freeLabel} [entered|yet] in ${area}`.map(([name, place]): Field => ({
      kind: 'field',
      label: name,
      area: place,
    })),
  ).withCost(2),
);

const boundedField = listField.filter(
  (found) => found.area !== null && found.area.lastRow !== null && !isCell(found.area),
);

/** "no date in G", "something in C2". */
const presenceTest = choice(
  wrapped`(no|without [a|an|any]|not (a|an|any)|missing [a|an]|(a|an) (blank|empty|missing)|blank|empty) ${anyField.filter((found) => found.label !== null)} [yet]`
    .map(IS_BLANK.apply)
    .withCost(1),
  wrapped`(nothing|not anything|nobody|no one) [is] [entered|typed|written|assigned|listed] in ${field} [yet]`.map(
    IS_BLANK.apply,
  ),
  wrapped`no (blanks|gaps|(empty|blank) cells) in ${boundedField}`.map((range) =>
    testRange(['none', range, IS_BLANK]),
  ),
  wrapped`[any] (blanks|gaps|(empty|blank) cells) in ${boundedField}`.map((range) =>
    testRange(['any', range, IS_BLANK]),
  ),
  wrapped`(something|anything) [is] [entered|typed|written] in ${field}`.map(IS_FILLED.apply),
);

const presentValue =
  wrapped`(a|an|any) ${anyField.filter((found) => found.label !== null && !/^(number|text|space)$/.test(found.label.text))} [entered|filled in]`
    .map(IS_FILLED.apply)
    .withCost(1);

const fieldList = createList(subject, 'and').filter((fields) => fields.length > 1);
const fieldAlternatives = createList(subject, 'or').filter((fields) => fields.length > 1);

const sharedPredicate = choice(
  predicate,
  wrapped`are (both|all) ${choice(content, equalityAfterSays)}`,
);

/** "C2 and D2 are both over 50". */
const sharedTest = choice(
  pattern`[both|all [of]] ${fieldList} [both|all] ${sharedPredicate}`.map(([fields, found]) =>
    join('and', fields.map(found.apply)),
  ),
  pattern`[either|(any|either|one|(at least|minimum) one) of] ${fieldAlternatives} ${predicate}`.map(
    ([fields, found]) => join('or', fields.map(found.apply)),
  ),
  pattern`(any|either|at least one) of ${fieldList} ${predicate}`.map(([fields, found]) =>
    join('or', fields.map(found.apply)),
  ),
  pattern`neither ${subject} nor ${subject} ${predicate}`.map(([first, second, found]) =>
    negate(join('or', [found.apply(first), found.apply(second)])),
  ),
  pattern`${subject} and ${subject} (match|are [exactly] (same [date|day|value|number|amount]|equal|identical))`.map(
    ([first, second]): Condition => ({
      kind: 'comparison',
      subject: first,
      operator: '=',
      operand: second,
    }),
  ),
  pattern`${subject} and ${subject} (differ|do not match|are (different|not (same|equal)))`.map(
    ([first, second]): Condition => ({
      kind: 'comparison',
      subject: first,
      operator: '<>',
      operand: second,
    }),
  ),
).withCost(1);

const quantifier = phraseTable({
  any: '(any|at least one) [of|cell in|value in|one of]|anything in',
  all: 'all [of]|every (cell|value|one) (in|of)|everything in',
  none: 'none of|nothing in|no (cell|value) in',
});

function testRange([kind, range, found]: readonly [
  'any' | 'all' | 'none',
  Field,
  Predicate,
]): Condition {
  const query = { values: [range], condition: found.apply(range) };
  const matchCount = createScalar('number', (scope) => compileCount(query, scope));
  const { firstColumn = 0, lastColumn = 0, firstRow, lastRow } = range.area ?? {};
  const cellCount = (lastColumn - firstColumn + 1) * ((lastRow ?? 0) - (firstRow ?? 0) + 1);

  return {
    kind: 'function',
    subject: matchCount,
    needsBlankGuard: false,
    compile: (count) =>
      createBinary(kind === 'any' ? '>' : '=', count, createNumber(kind === 'all' ? cellCount : 0)),
  };
}

/** "any of B2:F2 is blank". */
const quantifiedTest = choice(
  pattern`${quantifier} ${boundedField} ${predicate}`.map(testRange),
  pattern`${quantifier.filter((kind) => kind !== 'all')} ${listField} ${predicate}`.map(testRange),
  pattern`${boundedField} (are all|all) ${choice(content, equalityAfterSays, verbalPredicate)}`.map(
    ([range, found]) => testRange(['all', range, found]),
  ),
).withCost(-1);

const dateVerb = token(({ key }) => (DATE_VERBS.has(key) ? key : null));

/** "hired before 2020": the column that the verb names, or else the only column of dates. */
function testDateOf([verb, found]: [string, Predicate]): Condition {
  const implicitDate = createImplicitField('date');
  const resolve = (scope: Scope): Condition => {
    const dates = getBindings(scope.reading, ['declaration', 'mention']).filter(
      (binding) => getFieldType(binding) === 'date',
    );
    const named = dates.find((binding) =>
      binding.label.words.some((word) => word.slice(0, 3) === verb.slice(0, 3)),
    );
    assertValid(
      named ?? dates.every((binding) => binding.label.words.length === 1),
      'dates of another kind',
    );
    return found.apply(named ?? implicitDate);
  };
  return { kind: 'deferred', subject: implicitDate, resolve };
}

const datePredicate = content.filter(({ type }) => type === 'date');

const datedTest = choice(
  pattern`[is|are|was|were|it was|it is|they were] ${dateVerb} ${datePredicate}`.map(testDateOf),
  locate(
    pattern`[is|are|was|were] ${dateVerb} ${choice(
      pattern`${location} ${datePredicate}`,
      pattern`${datePredicate} ${location}`.map(([found, place]): [Area, Predicate] => [
        place,
        found,
      ]),
    )}`.map(([, [place, found]]) => ({ location: place, found })),
  ),
);

/** "the combination of C2 and D2 appears more than once". */
const repeatedCombination =
  wrapped`[same] (combination|combo|pair) [of] ${fieldList} (appears|occurs|shows up|is (repeated|duplicated|a duplicate)) [more than once|(on|in) more than one row|twice or more]`.map(
    (fields) => {
      const matches = fields.map((found) =>
        compare(
          found.kind === 'field' && found.area
            ? createAreaField({ ...found.area, firstRow: null, lastRow: null })
            : found,
          '=',
          inCurrentRow(found),
        ),
      );
      const query = { values: [], condition: join('and', matches) };
      return compare(
        createScalar('number', (scope) => compileCount(query, scope)),
        '>',
        createNumberLiteral(1),
      );
    },
  );

const matchCount = choice<[ComparisonOperator, number]>(
  pattern`${phraseTable({ '>=': 'at least', '>': 'more than', '=': 'exactly', '<': '(fewer|less) than' })} ${integer}`,
  wrapped`${integer} or more`.map((count) => ['>=', count]),
);

/** "two or more of C2:E2 are under 60". */
const countedTest = pattern`${matchCount} (of|cells in|values in) ${listField} ${predicate}`.map(
  ([[operator, count], range, found]) => {
    const query = { values: [range], condition: found.apply(range) };
    return compare(
      createScalar('number', (scope) => compileCount(query, scope)),
      operator,
      createNumberLiteral(count),
    );
  },
);

/** "at least two of C2, D2 and E2 are over 80". */
const countedListTest = pattern`${matchCount} of ${fieldList} ${predicate}`.map(
  ([[operator, count], fields, found]) => {
    const total = createScalar('number', (scope) => {
      assertValid(scope.rows === null, 'several columns in an aggregate');
      return joinNodes(
        '+',
        fields.map((member) =>
          createCall('IF', [
            compileCondition(found.apply(member), scope),
            createNumber(1),
            createNumber(0),
          ]),
        ),
      );
    });
    return compare(total, operator, createNumberLiteral(count));
  },
);

/** One test with its subject. */
export const explicitTest = choice(
  pattern`[its|their|a|an] ${subject} [that|which|who] ${predicate}`.map(applyTo),
  datedTest,
  wrapped`[[they|i|it|still] (${HAVE})|there (is|are)|is|are|it is|it has|they have|says|say|marked|(belong|belongs|assigned) to|(play|plays|work|works) (for|in)|(live|lives) in] [a|an|at] ${choice(invertedTest, presenceTest)}`,
  wrapped`(has|have|having|with|there is|it has|they have) ${presentValue}`,
  wrapped`((does|do|did) not (have|say)|(has|have) not got|(is|are) not [marked]|not) ${choice(invertedTest, presentValue)}`.map(
    negate,
  ),
  wrapped`${HAVE} [a|an] ${pattern`${subject} ${predicate}`.map(applyTo)}`,
  sharedTest,
  glossedTest,
  countedTest,
  countedListTest,
  repeatedCombination,
  quantifiedTest,
  wrapped`\( ${condition} \)`,
);

const implicitTest = choice(
  wrapped`(it|they|that|this) ${predicate}`.map(applyToImplicit),
  phrase('there is nothing in (it|them|there)').map(() => applyToImplicit(IS_BLANK)),
  phrase('there is (something|anything) in (it|them|there)').map(() => applyToImplicit(IS_FILLED)),
  wrapped`its ${choice(content, textEquality)}`.map(applyToImplicit),
  wrapped`${HAVE} [at] ${content}`.map(applyToImplicit).withCost(2),
  predicate.map(applyToImplicit).withCost(3),
);

const test = choice(explicitTest, implicitTest);

const AND = 'and [also]|but [also|only]|while|&|as well as';
const REPEATED_IF = '[if|when|where|whose]';

function joinList(
  item: Parser<Condition>,
  kind: 'and' | 'or',
  conjunction: string,
): Parser<Condition> {
  return createList(item, `(${conjunction}) ${REPEATED_IF}`).map((members) => join(kind, members));
}

const conjunction = joinList(test, 'and', AND);

const disjunction = pattern`${phrase('[either]')} ${createList(conjunction, `or ${REPEATED_IF}`)}`
  .map(([, members]) => members)
  .filter((members) => members.length > 1)
  .withFacts((members) =>
    members.some(({ kind }) => kind === 'and') ? createNoteFact('and_before_or') : [],
  )
  .map((members) => join('or', members))
  .withCost(1);

const simpleDisjunction = list(test, wrapped`or ${REPEATED_IF} ${test}`)
  .filter((members) => members.length > 1)
  .map((members) => join('or', members));

/** "and" binds more tightly than "or", unless "either" or a comma groups the alternatives. */
export const conditionRules = [
  wrapped`[both] ${conjunction}`,
  disjunction,
  pattern`${conjunction} [,] ${AND} either ${simpleDisjunction}`.map((members) =>
    join('and', members),
  ),
  pattern`either ${simpleDisjunction} [,] ${AND} ${conjunction}`.map((members) =>
    join('and', members),
  ),
  pattern`${simpleDisjunction} , ${AND} ${conjunction}`.map((members) => join('and', members)),
];
