import { choice, requireKey } from '../parser/combinators.ts';
import { after, pattern, wrapped } from '../parser/pattern.ts';
import { applyOperator, compileValue } from '../semantics/compileValue.ts';
import { type Condition, getTests } from '../semantics/conditions.ts';
import { assertUnambiguous, assertValid } from '../semantics/Reading.ts';
import { isSameSubject } from '../semantics/resolveCondition.ts';
import { type RowQuery, selectRows } from '../semantics/rowSet.ts';
import { createScalar, type Value } from '../semantics/values.ts';
import { isMoneyLabel, isUnitLabel } from '../vocabulary/nouns.ts';
import { createAggregate } from './aggregates.ts';
import { COUNT, countedField, countQuery, createCount } from './counts.ts';
import { type Selection, selection, toQuery } from './measures.ts';
import { type Category, condition, rowFilter } from './nonterminals.ts';

// "What percent of ... are ...": a share of rows, or of the sum of a measure.

const SHARE_WORD = 'percent|percentage|fraction|proportion|share|part|%';
const SHARE = `[what] (${SHARE_WORD}) of`;

function divideCounts(matching: RowQuery, population: Value): Value {
  return applyOperator(
    'percent',
    '/',
    createCount(matching),
    createCount({ values: [population], condition: undefined }),
  );
}

/** The matching rows, out of those in which the counted or the tested column is filled. */
function createShareOfRows(matching: RowQuery): Value {
  return createScalar('percent', (scope) => {
    const { condition: found } = selectRows(matching, scope);
    const [firstTest, ...otherTests] = found ? getTests(found) : [];
    assertValid(firstTest && firstTest.kind !== 'blank', 'no population');

    // "Of Ann's orders, what percent are paid" does not say which condition narrows the population.
    const testsOneColumn = otherTests.every(({ subject }) =>
      isSameSubject(subject, firstTest.subject, scope),
    );
    assertUnambiguous(
      testsOneColumn && scope.reading.getFacts('filter').length === 0,
      'a condition that can narrow the population',
    );

    const population = matching.values[0] ?? firstTest.subject;
    assertValid(population.kind === 'field', 'no population');
    assertValid(
      !isMeasure(population) || isSameSubject(population, firstTest.subject, scope),
      'a share of a sum',
    );
    return compileValue(divideCounts(matching, population), scope);
  });
}

function isMeasure(found: Value): boolean {
  return (
    found.kind === 'field' &&
    found.label !== null &&
    (isMoneyLabel(found.label) || isUnitLabel(found.label))
  );
}

function createShareOfSum([found, filter]: [Selection, Condition]): Value {
  return applyOperator(
    'percent',
    '/',
    createAggregate('SUM', toQuery(found, filter)),
    createAggregate('SUM', toQuery(found)),
  );
}

const measureSelection = selection.filter(({ measure }) => isMeasure(measure));
const population = wrapped`[,] out of [all] [of] ${countedField.filter(({ area }) => area !== null)}`;

/** Without such a word, "how many ... out of ..." asks for the count. */
const askingForShare = requireKey(new RegExp(`^(${SHARE_WORD}|rate|decimal)$`));

export const shares: Category = {
  operands: [
    wrapped`${SHARE} ${countQuery}`.map(createShareOfRows),
    after(
      askingForShare,
      pattern`(${SHARE}|what (${SHARE_WORD})|${COUNT}) ${countQuery} ${population}`,
    ).map((parts) => divideCounts(...parts)),
    pattern`${SHARE} [total] [in|of] ${measureSelection} (is|are|was|comes|came|went|goes) ${choice(rowFilter, condition)}`
      .map(createShareOfSum)
      .withCost(-1),
  ],
};
