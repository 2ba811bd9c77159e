import { choice, optional, peek } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { type Conditional, createConditional } from '../../semantics/compileConditional.ts';
import { compare, type Condition, negate } from '../../semantics/conditions.ts';
import { createOption } from '../../semantics/facts.ts';
import type { Outcome } from '../../semantics/outcomes.ts';
import { EMPTY_TEXT, type Step, type Value } from '../../semantics/values.ts';
import { IF, SHOW } from '../../vocabulary/phrases.ts';
import { createAggregate, HIGHEST, LOWEST } from '../aggregates.ts';
import { IS_BLANK, IS_FILLED, isRepeatedIn } from '../complements.ts';
import { applyToImplicit, attribute, predicate } from '../conditions/predicates.ts';
import { field, rangeField } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { type Category, complement, condition, value } from '../nonterminals.ts';
import { resultText } from '../resultTexts.ts';
import { branches, canStandAlone, nestedConditional, otherwise, THEN } from './branches.ts';
import { fallbackResult, outcome } from './outcomes.ts';

function toOutcome(result: Value): Outcome {
  return { kind: 'value', value: result };
}

function decide(found: Condition, yes: Outcome, no: Outcome): Conditional {
  return { branches: [{ condition: found, outcome: yes }], otherwise: no };
}

const title = freeLabel.withFacts((label) => ({ kind: 'title', label }));

const BASED_ON = 'for|from|of|on|by|to|based on|depending on|depends on|according to|going by';
const CLASSIFY =
  'grade|label|classify|categorise|categorize|rate|band|bucket|group|flag|mark|tag|score|map|check|look at';

/** Names the subject of all the branches that follow. */
export const subjectHeader = choice(
  pattern`(turn|convert|map|change|translate) ${field} (into|to) [a|an] ${optional(freeLabel)} [:|,|.|-|where|so]`.map(
    ([found]) => found,
  ),
  wrapped`(${CLASSIFY}|based on|depending on|for|from|using) [each] ${value} [as|into|:|,|.|-]`,
  wrapped`${value} (:|,|-|.)`.withCost(1),
  wrapped`(turn|convert|map|change) ${field} (so [that]|where|:)`,
  pattern`[give|assign] [a|an] ${title} (${BASED_ON}) ${value} (:|,|.|-|is)`.map(
    ([, found]) => found,
  ),
).filter(({ kind }) => kind === 'field' || kind === 'calculation');

const branchList = choice<Conditional>(
  pattern`${branches} ${otherwise}`.map(([found, result]) => ({
    branches: found,
    otherwise: result,
  })),
  branches
    .filter(canStandAlone)
    .map((found) => ({ branches: found }))
    .withCost(4),
);

/** "the highest score in C2:C12", as a condition on the current row. */
const extremeCell = pattern`${phraseTable({ MAX: HIGHEST, MIN: LOWEST })} [in] ${rangeField}`.map(
  ([name, range]) =>
    compare(range, '=', createAggregate(name, { values: [range], condition: undefined })),
);

export const conditional = choice<Conditional>(
  branchList,
  pattern`${subjectHeader} ${branchList}`.map(([subject, found]) => ({ ...found, subject })),
  pattern`${branchList} [,|.] (based on|going by|using|depending on) ${field}`.map(
    ([found, subject]) => ({ ...found, subject }),
  ),
  pattern`${outcome} (next to|beside|for|on|by) ${extremeCell} ${otherwise}`.map(
    ([yes, found, no]) => decide(found, yes, no),
  ),
  pattern`compare ${value} (with|to|and|against) ${value} [:|,|.|-] ${branchList}`.map(
    ([subject, other, found]) => ({ ...found, subject, comparison: compare(subject, '=', other) }),
  ),
  pattern`(map|turn|convert) ${field} (with|using) ${phraseTable({ SWITCH: 'switch', IFS: 'ifs' }).withFacts((name) => ({ kind: 'requiredFunction', name }))} (:|,) ${branchList}`.map(
    ([subject, , found]) => ({ ...found, subject }),
  ),
  pattern`(flag|mark|label|tag) [any] (duplicates|dupes) in ${rangeField} (with|as) ${resultText}`.map(
    ([range, text]) =>
      decide(isRepeatedIn(undefined).apply(range), toOutcome(text), toOutcome(EMPTY_TEXT)),
  ),
  wrapped`(change|turn|convert|map) ${branchList}`.withCost(1),
  pattern`${field} if (there is one|it has (one|a value)|[it is|its] (filled [in]|not (blank|empty)|there)) ${otherwise}`.map(
    ([found, rest]) => decide(IS_FILLED.apply(found), toOutcome(found), rest),
  ),
  pattern`${outcome} [,] unless ${condition} [,] [then|in which case] ${outcome}`.map(
    ([usual, found, exception]) => decide(found, exception, usual),
  ),
);

nestedConditional.define(
  pattern`${IF} ${condition} ${THEN} ${outcome} ${otherwise}`.map((parts) =>
    createConditional(decide(...parts)),
  ),
);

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
  phrase('y').map(() => ({ kind: 'text' as const, value: 'Y' })),
).filter(({ value: text }) => /^(yes|y|pass)$/i.test(text));
const noText = choice(
  resultText,
  phrase('n').map(() => ({ kind: 'text' as const, value: 'N' })),
);

const answers = choice<Answers>(
  phrase(`[${SHOW}|as] [a] true (or|/) false`).map(() => BOOLEAN_ANSWERS),
  phrase(`[${SHOW}|as] [a] 1 (or|/) 0`).map(() => [
    toOutcome({ kind: 'number', value: 1, isPercent: false }),
    toOutcome({ kind: 'number', value: 0, isPercent: false }),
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

export function createOverride([found, result]: [Condition, Value]): Step {
  return (input) => {
    // In "D2, but if it is empty then C2", "it" is the value so far.
    return createConditional({
      ...decide(found, toOutcome(result), toOutcome(input)),
      subject: input,
    });
  };
}

const overrideCondition = choice(
  condition,
  phrase('there is (not one|none|nothing [there])|[it is|its] not filled in').map(() =>
    applyToImplicit(IS_BLANK),
  ),
);

/** "B2/C2, but blank if C2 is 0". */
const override = choice(
  pattern`(if|when|unless|except (if|when)) ${overrideCondition} [,] [then|in which case] ${fallbackResult} [instead]`,
  pattern`[or] ${fallbackResult} [instead] (if|when|while) ${overrideCondition}`.map(
    ([result, found]): [Condition, Value] => [found, result],
  ),
  pattern`only (if|when) ${condition} [,|.] [otherwise|else|if not] ${fallbackResult} [otherwise|if not]`.map(
    ([found, result]): [Condition, Value] => [negate(found), result],
  ),
).map(createOverride);

const RATE = '(rate|percent|percentage|%)';

const percentageOptions = [
  phrase(
    `[one] [${RATE}] [is|applies|applied|goes] (on|to) (whole|full|entire) (amount|sale|thing|lot|value|total)|not (marginal|progressive|tiered)`,
  ).withFacts(() => createOption('wholeAmount')),
  phrase(
    `[${SHOW}|i (want|need)] (commission|bonus|discount|fee) amount|[${SHOW}|i (want|need)] amount not ${RATE}|in (dollars|pounds|euros)`,
  ).withFacts(() => createOption('wholeAmount')),
  phrase(`[${SHOW}|i (want|need)] [only] ${RATE} [only|itself] [not (amount|money)]`).withFacts(
    () => createOption('rateOnly'),
  ),
];

export const conditionals: Category = {
  decisions: [
    conditional.map(createConditional),
    pattern`${question} ${optional(wrapped`[.|,|-|:] [and] ${answers}`)}`.map(([found, results]) =>
      answerQuestion(found, results),
    ),
    pattern`${answers} [:|,|-] ${choice(question, wrapped`(if|depending on (if|whether)) ${condition}`)}`.map(
      ([results, found]) => answerQuestion(found, results),
    ),
    selfDescribingChoice,
  ],
  steps: [override.withCost(6)],
  remarks: percentageOptions,
};
