import { choice, list, Nonterminal, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import {
  type Branch,
  type Conditional,
  createConditional,
} from '../semantics/compileConditional.ts';
import { type Condition, negate } from '../semantics/conditions.ts';
import type { Outcome } from '../semantics/outcomes.ts';
import type { Step, Value } from '../semantics/values.ts';
import { IF } from '../vocabulary/phrases.ts';
import { applyToImplicit } from './conditions.ts';
import { bareEquality } from './equalities.ts';
import { field } from './fields.ts';
import { freeLabel } from './labels.ts';
import { type Category, complement, condition, value } from './nonterminals.ts';
import { fallbackResult, outcome } from './outcomes.ts';
import { predicate } from './predicates.ts';
import { equalityAfterIs } from './equalities.ts';
import { resultText } from './texts.ts';

const THEN = '[,] [then] [,]|->|=|:|-';
const ARROW =
  '->|=|:|-|is|are|gets|get|means|gives|becomes|equals|then|earns|pays|should be|is worth|counts as|to|as|[,]';
const ELSE = `otherwise|else|or else|if not|if (it is|its|they are|there is|it does|it has) not|if no|failing that
  |[for] (anything|everything|everyone|anyone|everybody|all) else|[for] [all] (rest|others|other (rows|values|cases))|any other (value|case)|in (all|any) other (case|cases)`;
const BEYOND =
  '[anything] (below|under|above|over|less than|more than|lower than|higher than|after) that|anything (lower|higher|less|more|below|above)';

const nestedConditional = new Nonterminal<Value>();

/** Later branches leave out the subject: "..., Silver gets 5%". */
const branchCondition = choice(
  condition,
  wrapped`[a|an|anything|its] ${choice(bareEquality, complement)}`.map(applyToImplicit).withCost(3),
);

function toBranch([found, result]: [Condition, Outcome]): Branch {
  return { condition: found, outcome: result };
}

const branch = choice(
  pattern`${IF} ${branchCondition} ${THEN} ${outcome}`.map(toBranch),
  pattern`${IF} ${branchCondition} [,] [then|check] ${nestedConditional}`
    .map(([found, nested]) => toBranch([found, { kind: 'value', value: nested }]))
    .withCost(3),
  pattern`${outcome} [,] (${IF}|for) ${branchCondition}`.map(([result, found]) =>
    toBranch([found, result]),
  ),
  pattern`${outcome} [for|at] [anything] ${complement.map(applyToImplicit)}`
    .map(([result, found]) => toBranch([found, result]))
    .withCost(5),
  pattern`[for] ${branchCondition} ${ARROW} ${outcome}`.map(toBranch).withCost(2),
);

const SEPARATOR = '[,|.|/] [and|or|else|otherwise [,]]';

const branches = list(
  branch,
  choice(
    wrapped`${SEPARATOR} ${branch}`,
    wrapped`[,|.] (but|except|however [,]) ${branch}`.map((found) => ({
      ...found,
      isException: true,
    })),
  ),
);

const otherwise = choice(
  wrapped`[,|.|/] [and|but] (${ELSE}|${BEYOND}) [${ARROW}] ${outcome}`,
  wrapped`[,|.|/] [and|or] ${outcome} [for] (${ELSE}|${BEYOND})`,
  wrapped`[,] or ${outcome}`.withCost(4),
);

const subjectHeader = choice(
  wrapped`(turn|convert|map|change|translate) ${field} (into|to) [a|an] ${freeLabel} [:|,|.|-|where|so]`,
  wrapped`(grade|label|classify|categorise|categorize|rate|band|bucket|flag|mark|tag|check|look at|based on|depending on|for|from|using) ${value} [as|into|:|,|.|-]`,
  wrapped`${value} (:|,|-|.)`.withCost(1),
  pattern`[give|assign] [a|an] ${freeLabel.withFacts((label) => ({ kind: 'title', label }))} (for|from|of|on|by|to|based on|depending on|depends on|according to) ${value} (:|,|.|-)`.map(
    ([, found]) => found,
  ),
).filter(({ kind }) => kind === 'field' || kind === 'calculation');

const branchList = choice<Conditional>(
  pattern`${branches} ${otherwise}`.map(([found, result]) => ({
    branches: found,
    otherwise: result,
  })),
  branches.map((found) => ({ branches: found })).withCost(4),
);

export const conditional = choice<Conditional>(
  branchList,
  pattern`${subjectHeader} ${branchList}`.map(([subject, found]) => ({ ...found, subject })),
  pattern`${outcome} [,] unless ${condition} [,] [then|in which case] ${outcome}`.map(
    ([usual, found, exception]) => ({
      branches: [toBranch([found, exception])],
      otherwise: usual,
    }),
  ),
);

nestedConditional.define(
  pattern`${IF} ${condition} ${THEN} ${outcome} ${otherwise}`.map(([found, result, rest]) =>
    createConditional({ branches: [toBranch([found, result])], otherwise: rest }),
  ),
);

const question = choice(
  wrapped`(check|test|see|tell|find out|know) [me] (if|whether) ${condition}`,
  wrapped`whether ${condition}`,
  pattern`(is|are|was) ${value} ${choice(predicate, equalityAfterIs)}`.map(([subject, found]) =>
    found.apply(subject),
  ),
  pattern`(does|do|has) ${value} ${predicate}`.map(([subject, found]) => found.apply(subject)),
  wrapped`(is|are) ${condition}`.withCost(3),
);

function toOutcome(result: Value): Outcome {
  return { kind: 'value', value: result };
}

const BOOLEAN_ANSWERS: [Outcome, Outcome] = [
  toOutcome({ kind: 'boolean', value: true }),
  toOutcome({ kind: 'boolean', value: false }),
];

const AFFIRMATIVE = 'if (so|yes|true|it is|it does|they are|they do|there is)';

/** The results for yes and for no, in that order. */
const answers = choice<[Outcome, Outcome]>(
  phrase('[return|give|show|as] [me] [a] true (or|/) false').map(() => BOOLEAN_ANSWERS),
  pattern`[say|show|return|answer|give|put|as|with] [me] [a] ${resultText.filter(({ value: text }) => /^(yes|y|pass)$/i.test(text))} (or|/) ${resultText}`.map(
    ([yes, no]) => [toOutcome(yes), toOutcome(no)],
  ),
  pattern`${outcome} (${AFFIRMATIVE}|for yes) ${otherwise}`,
  pattern`${AFFIRMATIVE} [,] [then] ${outcome} ${otherwise}`,
);

function answerQuestion(found: Condition, [yes, no] = BOOLEAN_ANSWERS): Value {
  return createConditional({ branches: [toBranch([found, yes])], otherwise: no });
}

function createOverride([found, result]: [Condition, Value]): Step {
  return (input) =>
    createConditional({
      subject: input.kind === 'field' ? input : undefined,
      branches: [toBranch([found, toOutcome(result)])],
      otherwise: toOutcome(input),
    });
}

/** "B2/C2, but blank if C2 is 0". */
const override = choice(
  pattern`(if|when|unless) ${condition} [,] [then|in which case] ${fallbackResult} [instead]`,
  pattern`[or] ${fallbackResult} [instead] (if|when|where) ${condition}`.map(
    ([result, found]): [Condition, Value] => [found, result],
  ),
).map(createOverride);

const restriction =
  pattern`only (if|when) ${condition} [,] [otherwise|else] ${fallbackResult} [otherwise]`.map(
    ([found, result]) => createOverride([negate(found), result]),
  );

export const conditionals: Category = {
  decisions: [
    conditional.map(createConditional),
    pattern`${question} ${optional(wrapped`[.|,|-|:] [and] ${answers}`)}`.map(([found, results]) =>
      answerQuestion(found, results),
    ),
    pattern`${answers} [:|,|-] ${choice(question, wrapped`(if|depending on (if|whether)) ${condition}`)}`.map(
      ([results, found]) => answerQuestion(found, results),
    ),
  ],
  steps: [override.withCost(8), restriction.withCost(8)],
};
