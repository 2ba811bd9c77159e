import { createCall, createNumber } from '../../../../formula/syntax/builders.ts';
import type { ComparisonOperator } from '../../../../formula/syntax/nodes.ts';
import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { toWholeColumn } from '../../semantics/areas.ts';
import { compileCondition, joinNodes } from '../../semantics/compileCondition.ts';
import { compileCount } from '../../semantics/compileCount.ts';
import { inCurrentRow } from '../../semantics/compileValue.ts';
import {
  compare,
  type Condition,
  join,
  negate,
  type Predicate,
} from '../../semantics/conditions.ts';
import { assertValid } from '../../semantics/Reading.ts';
import type { RowQuery } from '../../semantics/rowSet.ts';
import {
  createAreaField,
  createNumberLiteral,
  createScalar,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { IS_BLANK, listField } from '../complements.ts';
import { createList, equalityAfterSays } from '../equalities.ts';
import { value } from '../nonterminals.ts';
import { integer } from '../numbers.ts';
import { content, predicate, verbalPredicate } from './predicates.ts';

// Tests of several cells at once: "C2 and D2 are both over 50", "any of B2:F2 is blank".

export const subject = value.filter(({ kind }) => kind === 'field' || kind === 'calculation');

const subjects = createList(subject, 'and').filter(({ length }) => length > 1);
const alternativeSubjects = createList(subject, 'or').filter(({ length }) => length > 1);

const sharedPredicate = choice(
  predicate,
  wrapped`are (both|all) ${choice(content, equalityAfterSays)}`,
);

function testAll([members, found]: [Value[], Predicate]): Condition {
  return join('and', members.map(found.apply));
}

function testAny([members, found]: [Value[], Predicate]): Condition {
  return join('or', members.map(found.apply));
}

const sameness = phraseTable({
  '=': 'match|[are] [exactly] (same [date|day|value|number|amount]|equal|identical)',
  '<>': 'differ|do not match|are (different|not (same|equal))',
});

const sharedTest = choice(
  pattern`[both|all [of]] ${subjects} [both|all] ${sharedPredicate}`.map(testAll),
  pattern`[either|(any|either|one|(at least|minimum) one) of] ${alternativeSubjects} ${predicate}`.map(
    testAny,
  ),
  pattern`(any|either|at least one) of ${subjects} ${predicate}`.map(testAny),
  pattern`neither ${subject} nor ${subject} ${predicate}`.map(([first, second, found]) =>
    negate(testAny([[first, second], found])),
  ),
  pattern`${subject} and ${subject} ${sameness}`.map(([first, second, operator]) =>
    compare(first, operator, second),
  ),
).withCost(1);

function compareCount(query: RowQuery, operator: ComparisonOperator, count: number): Condition {
  const matchCount = createScalar('number', (scope) => compileCount(query, scope));
  return compare(matchCount, operator, createNumberLiteral(count));
}

function countCells({ area }: Field): number {
  const { firstColumn = 0, lastColumn = 0, firstRow, lastRow } = area ?? {};
  return (lastColumn - firstColumn + 1) * ((lastRow ?? 0) - (firstRow ?? 0) + 1);
}

export function testRange(
  quantifier: 'any' | 'all' | 'none',
  range: Field,
  found: Predicate,
): Condition {
  const query = { values: [range], condition: found.apply(range) };
  if (quantifier === 'any') return compareCount(query, '>', 0);
  return compareCount(query, '=', quantifier === 'all' ? countCells(range) : 0);
}

const boundedField = listField.filter(({ area }) => area !== null && area.lastRow !== null);

const existence = phraseTable({
  any: '(any|at least one) [of|cell in|value in|one of]|anything in',
  none: 'none of|nothing in|no (cell|value) in',
});

const ALL = 'all [of]|every (cell|value|one) (in|of)|everything in';

const quantifiedTest = choice(
  pattern`${existence} ${listField} ${predicate}`.map((parts) => testRange(...parts)),
  choice(
    pattern`${ALL} ${boundedField} ${predicate}`,
    pattern`${boundedField} (are all|all) ${choice(content, equalityAfterSays, verbalPredicate)}`,
  ).map((parts) => testRange('all', ...parts)),
).withCost(-1);

/** Follows "there are". */
export const gapTest =
  pattern`${phraseTable({ none: 'no', any: '[any]' })} (blanks|gaps|(empty|blank) cells) in ${boundedField}`.map(
    ([quantifier, range]) => testRange(quantifier, range, IS_BLANK),
  );

const countBound = choice<[ComparisonOperator, number]>(
  pattern`${phraseTable({ '>=': 'at least', '>': 'more than', '=': 'exactly', '<': '(fewer|less) than' })} ${integer}`,
  wrapped`${integer} or more`.map((count) => ['>=', count]),
);

function countPassing(members: Value[], found: Predicate): Value {
  return createScalar('number', (scope) => {
    assertValid(scope.rows === null, 'several columns in an aggregate');

    const tests = members.map((member) => compileCondition(found.apply(member), scope));
    return joinNodes(
      '+',
      tests.map((test) => createCall('IF', [test, createNumber(1), createNumber(0)])),
    );
  });
}

/** "two or more of C2:E2 are under 60". */
const countedTest = choice(
  pattern`${countBound} (of|cells in|values in) ${listField} ${predicate}`.map(
    ([[operator, count], range, found]) =>
      compareCount({ values: [range], condition: found.apply(range) }, operator, count),
  ),
  pattern`${countBound} of ${subjects} ${predicate}`.map(([[operator, count], members, found]) =>
    compare(countPassing(members, found), operator, createNumberLiteral(count)),
  ),
);

function matchOwnColumn(member: Value): Condition {
  const column =
    member.kind === 'field' && member.area ? createAreaField(toWholeColumn(member.area)) : member;
  return compare(column, '=', inCurrentRow(member));
}

const IS_REPEATED = `(appears|occurs|shows up|is (repeated|duplicated|a duplicate))
  [more than once|(on|in) more than one row|twice or more]`;

const repeatedCombination =
  wrapped`[same] (combination|combo|pair) [of] ${subjects} ${IS_REPEATED}`.map((members) =>
    compareCount({ values: [], condition: join('and', members.map(matchOwnColumn)) }, '>', 1),
  );

export const groupTest = choice(sharedTest, quantifiedTest, countedTest, repeatedCombination);
