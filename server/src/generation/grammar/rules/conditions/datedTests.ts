import { choice, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { getBindings, getFieldType } from '../../semantics/bindings.ts';
import { type Condition, defer, type Predicate } from '../../semantics/conditions.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createImplicitField, type Label } from '../../semantics/values.ts';
import { DATE_VERBS } from '../../vocabulary/nouns.ts';
import { locate, location } from './invertedTests.ts';
import { content } from './predicates.ts';

const STEM_LENGTH = 3;

export const dateVerb = token(({ key }) => (DATE_VERBS.has(key) ? key : null));

/** True for "hired" and "hire date". */
export function isDateOf(verb: string, { words }: Label): boolean {
  return words.some((word) => word.slice(0, STEM_LENGTH) === verb.slice(0, STEM_LENGTH));
}

/** The column that the verb names, or else the only column of dates. */
function testDateOf([verb, found]: [string, Predicate]): Condition {
  const implicitDate = createImplicitField('date');

  return defer(implicitDate, ({ reading }) => {
    const dates = getBindings(reading).filter((binding) => getFieldType(binding) === 'date');
    const named = dates.find(({ label }) => isDateOf(verb, label));
    assertValid(
      named ?? dates.every(({ label }) => label.words.length === 1),
      'dates of another event',
    );
    return found.apply(named ?? implicitDate);
  });
}

const datePredicate = content.filter(({ type }) => type === 'date');
const passiveVerb = wrapped`[is|are|was|were|it was|it is|they were] ${dateVerb}`;

/** "hired before 2020", "due in March (D)". */
export const datedTest = choice(
  pattern`${passiveVerb} ${datePredicate}`.map(testDateOf),
  locate(
    pattern`${passiveVerb} ${location} ${datePredicate}`.map(([, place, found]) => [
      undefined,
      found,
      place,
    ]),
  ),
  locate(
    pattern`${passiveVerb} ${datePredicate} ${location}`.map(([, found, place]) => [
      undefined,
      found,
      place,
    ]),
  ),
);
