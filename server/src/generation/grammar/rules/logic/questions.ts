import { choice, optional, peek } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createConditional } from '../../semantics/compileConditional.ts';
import type { Condition } from '../../semantics/conditions.ts';
import type { Outcome } from '../../semantics/outcomes.ts';
import { createNumberLiteral, createTextLiteral, type Value } from '../../semantics/values.ts';
import { SHOW } from '../../vocabulary/phrases.ts';
import { attribute, predicate } from '../conditions/predicates.ts';
import { type Category, complement, condition, value } from '../nonterminals.ts';
import { resultText } from '../resultTexts.ts';
import { otherwise } from './branches.ts';
import { decide, toOutcome } from './conditionals.ts';
import { outcome } from './outcomes.ts';

// Questions with two answers: "is B2 over 100? Yes or No".

const question = choice(
  wrapped`(check|test|see|tell|find out|know) [me] (if|whether) ${condition}`,
  wrapped`(whether|check [that]) ${condition}`,
  pattern`(is|are|was) ${value} ${choice(predicate, attribute)}`.map(([subject, found]) =>
    found.apply(subject),
  ),
  wrapped`(does|do|did|has|have) ${condition}`.withCost(1),
  wrapped`(is|are) [there] ${condition}`.withCost(3),
);

type Answers = [yes: Outcome, no: Outcome];

const BOOLEAN_ANSWERS: Answers = [
  toOutcome({ kind: 'boolean', value: true }),
  toOutcome({ kind: 'boolean', value: false }),
];

const AFFIRMATIVE =
  'if (so|yes|true|it is|it does|it has|they are|they do|there is|there are|found)';

const yesText = choice(
  resultText,
  phrase('y').map(() => createTextLiteral('Y')),
).filter(({ value: text }) => /^(yes|y|pass)$/i.test(text));
const noText = choice(
  resultText,
  phrase('n').map(() => createTextLiteral('N')),
);

const answers = choice<Answers>(
  phrase(`[${SHOW}|as] [a] true (or|/) false`).map(() => BOOLEAN_ANSWERS),
  phrase(`[${SHOW}|as] [a] 1 (or|/) 0`).map(() => [
    toOutcome(createNumberLiteral(1)),
    toOutcome(createNumberLiteral(0)),
  ]),
  pattern`[${SHOW}|answer|as|with] [a] ${yesText} (or|/) ${noText}`.map(([yes, no]) => [
    toOutcome(yes),
    toOutcome(no),
  ]),
  pattern`[${SHOW}|answer] ${resultText} (or|/) ${resultText.filter(({ value: text }) => !/^(yes|pass|ok|found|true|good|valid|match)$/i.test(text))}`
    .map(([yes, no]): Answers => [toOutcome(yes), toOutcome(no)])
    .withCost(2),
  pattern`${outcome} (${AFFIRMATIVE}|for yes) ${otherwise}`,
  pattern`${outcome} for yes [,|and] ${outcome} for no`,
  pattern`${AFFIRMATIVE} [,] [then] ${outcome} ${otherwise}`,
);

function answerQuestion(found: Condition, results = BOOLEAN_ANSWERS): Value {
  return createConditional(decide(found, ...results));
}

const oppositeText = resultText.filter(({ value: text }) =>
  /^(odd|even|weekend|weekday)$/i.test(text),
);

/** "Odd or Even for A2": the first result names its own condition. */
const selfDescribingChoice =
  pattern`${peek(complement)} ${oppositeText} (or|/) ${oppositeText} (for|from|of|depending on|based on) ${value}`.map(
    ([found, yes, no, subject]) =>
      answerQuestion(found.apply(subject), [toOutcome(yes), toOutcome(no)]),
  );

const statedQuestion = choice(question, wrapped`(if|depending on (if|whether)) ${condition}`);

export const questions: Category = {
  decisions: [
    pattern`${question} ${optional(wrapped`[.|,|-|:] [and] ${answers}`)}`.map((parts) =>
      answerQuestion(...parts),
    ),
    pattern`${answers} [:|,|-] ${statedQuestion}`.map(([results, found]) =>
      answerQuestion(found, results),
    ),
    selfDescribingChoice,
  ],
};
