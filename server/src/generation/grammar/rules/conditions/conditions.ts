import { choice, list } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { type Condition, join, negate, type Predicate } from '../../semantics/conditions.ts';
import { createNoteFact } from '../../semantics/facts.ts';
import type { Value } from '../../semantics/values.ts';
import { isEntityLabel } from '../../vocabulary/nouns.ts';
import { IS_BLANK, IS_FILLED } from '../complements.ts';
import { createList, textEquality } from '../equalities.ts';
import { condition } from '../nonterminals.ts';
import { datedTest } from './datedTests.ts';
import { glossedTest } from './glosses.ts';
import { gapTest, groupTest, subject } from './groupTests.ts';
import {
  ambiguousDetail,
  invertedTest,
  presenceTest,
  presentDetail,
  presentValue,
} from './invertedTests.ts';
import { columnComparison, measureVerbTest } from './measureTests.ts';
import { applyToImplicit, content, predicate } from './predicates.ts';

/** Verbs that link a row to the value in one of its columns: "scored over 60 in C". */
const HAVE = `has|have|had|having|with|has got|have got|got|get|gets|scored|score|scores|scoring|took
  |take|takes|taking|use|uses|using|lasted|lasting|gave|give|giving|donated|ordered|bought|made|drove
  |logged|said|answered|voted|chose|picked|earn|earns|earned|earning|sold|spent|worked|cost|costs
  |costing|priced|rated|aged|worth|weigh|weighing`;

const LINK = `[they|i|it|still] (${HAVE})|there (is|are)|is|are|it is|says|say|marked
  |(belong|belongs|assigned) to|(play|plays|work|works) (for|in)|(live|lives) in
  |(is|are|was|were) (handled|sold|placed|made|owned) by`;

const NEGATED_LINK = '(does|do|did) not (have|say)|(has|have) not got|(is|are) not [marked]|not';

function applyToSubject([tested, found]: [Value, Predicate]): Condition {
  return found.apply(tested);
}

/** Before a relative clause, "each tenant in B" names all the rows, as "the tenants" does. */
function toPlural(tested: Value): Value {
  if (tested.kind !== 'field' || !tested.label || !isEntityLabel(tested.label)) return tested;
  return { ...tested, label: { ...tested.label, isPlural: true } };
}

/** One test with its subject. */
export const explicitTest = choice(
  pattern`[its|their|a|an] ${subject} [whose (name|text)] ${predicate}`.map(applyToSubject),
  pattern`[its|their|a|an] ${subject.map(toPlural)} (that|which|who) ${predicate}`.map(
    applyToSubject,
  ),
  pattern`${HAVE} [a|an] ${subject} ${predicate}`.map(applyToSubject),
  wrapped`[${LINK}] [a|an|at] ${choice(invertedTest, presenceTest, gapTest)}`,
  wrapped`(has|have|having|with|there is|it has|they have) ${presentValue}`,
  wrapped`${NEGATED_LINK} ${choice(invertedTest, presentValue)}`.map(negate),
  datedTest,
  groupTest,
  ambiguousDetail,
  measureVerbTest,
  columnComparison,
  glossedTest,
  wrapped`\( ${condition} \)`,
);

const implicitTest = choice(
  wrapped`(it|they|that|this) ${predicate}`,
  wrapped`its ${choice(content, textEquality)}`,
  phrase('there is nothing in (it|them|there)').map(() => IS_BLANK),
  phrase('there is (something|anything) in (it|them|there)').map(() => IS_FILLED),
  wrapped`${HAVE} [at] ${content}`.withCost(2),
  predicate.withCost(3),
).map(applyToImplicit);

const neitherTest = pattern`[is|are] neither ${explicitTest} nor ${explicitTest}`
  .map((members) => join('and', members.map(negate)))
  .withCost(1);

const test = choice(explicitTest, implicitTest, neitherTest, presentDetail);

const AND = 'and [also]|but [also|only]|while|&|as well as';
const REPEATED_IF = '[if|when|where|whose]';

function joinAll(members: Condition[]): Condition {
  return join('and', members);
}

function joinAlternatives(members: Condition[]): Condition | null {
  return members.length > 1 ? join('or', members) : null;
}

const conjunction = createList(test, `(${AND}) ${REPEATED_IF}`).map(joinAll);

const disjunction = wrapped`[either] ${createList(conjunction, `or ${REPEATED_IF}`)}`
  .withFacts((members) =>
    members.some(({ kind }) => kind === 'and') ? createNoteFact('and_before_or') : [],
  )
  .map(joinAlternatives)
  .withCost(1);

const alternatives = list(test, wrapped`or ${REPEATED_IF} ${test}`).map(joinAlternatives);

/** "and" binds more tightly than "or", unless "either" or a comma groups the alternatives. */
export const compoundCondition = choice(
  wrapped`[both] ${conjunction}`,
  disjunction,
  pattern`${conjunction} [,] ${AND} either ${alternatives}`.map(joinAll),
  pattern`either ${alternatives} [,] ${AND} ${conjunction}`.map(joinAll),
  pattern`${alternatives} , ${AND} ${conjunction}`.map(joinAll),
);
