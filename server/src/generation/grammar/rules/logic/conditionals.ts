import { choice, optional, peek } from '../../parser/combinators.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { type Conditional, createConditional } from '../../semantics/compileConditional.ts';
import { compare, type Condition, hasStatedSubjects } from '../../semantics/conditions.ts';
import { createOption } from '../../semantics/facts.ts';
import { getFields, type Outcome } from '../../semantics/outcomes.ts';
import { EMPTY_TEXT, type Value } from '../../semantics/values.ts';
import { IF, SHOW } from '../../vocabulary/phrases.ts';
import { createAggregate, HIGHEST, LOWEST } from '../aggregates.ts';
import { IS_FILLED, isRepeatedIn } from '../complements.ts';
import { cellField, field, isCellField, rangeField } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { calculation, type Category, condition, value } from '../nonterminals.ts';
import { number, UNIT } from '../numbers.ts';
import { resultText } from '../resultTexts.ts';
import { rowNoun } from '../rowFilters.ts';
import {
  ARROW,
  branchCondition,
  branches,
  canStandAlone,
  literalOutcome,
  nestedConditional,
  otherwise,
  THEN,
} from './branches.ts';
import { outcome } from './outcomes.ts';

export function toOutcome(result: Value): Outcome {
  return { kind: 'value', value: result };
}

export function decide(found: Condition, yes: Outcome, no: Outcome): Conditional {
  return { branches: [{ condition: found, outcome: yes }], otherwise: no };
}

const title = freeLabel.withFacts((label) => ({ kind: 'title', label }));

const BASED_ON =
  'for|from|of|on|by|to|based on|depending on|depends on|according to|going by|goes by|is based on|is set by';
const CLASSIFY =
  'grade|label|classify|categorise|categorize|rate|band|bucket|group|flag|mark|tag|score|map|check|look at';

function isVariable({ kind }: Value): boolean {
  return kind === 'field' || kind === 'calculation';
}

/** Names the subject of all the branches that follow. */
const subjectHeader = choice(
  pattern`(turn|convert|map|change|translate) ${field} (into|to) [a|an] ${optional(freeLabel)} [:|,|.|-|where|so]`.map(
    ([found]) => found,
  ),
  wrapped`(${CLASSIFY}|based on|depending on|for|from|using) [each] ${value} [for me] [as|into|:|,|.|-]`,
  wrapped`${value} (:|,|-|.)`.withCost(1),
  wrapped`(sort|split) ${cellField} into`,
  wrapped`(turn|convert|map|change) ${field} (so [that]|where|:)`,
).filter(isVariable);

const titledSubject = pattern`[give|assign] [a|an] ${title} (${BASED_ON}) ${value} (:|,|.|-|is)`
  .map(([, found]) => found)
  .filter(isVariable);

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

/** In "the year of A2, blank if A2 is empty", the calculation is the result of the other rows. */
function dropsSubject(found: Conditional): boolean {
  return !found.otherwise && found.branches.every((branch) => hasStatedSubjects(branch.condition));
}

const FLAG = 'flag|mark|label|tag';

const flaggedRows =
  pattern`[any|each|every|all] ${rowNoun} [where|with|if|when|that|who|whose] ${condition}`.map(
    ([, found]) => found,
  );

/** "flag the rows where C2 is over 100 with Check". */
const flagging = pattern`(${FLAG}) ${flaggedRows} (with|as) [a|an] ${resultText}`.filter(
  ([found]) => hasStatedSubjects(found),
);

const adjustmentVerb = choice<unknown>(
  phrase('add|subtract|deduct|increase|raise|reduce|decrease|lower'),
  pattern`(take|knock) ${number} [${UNIT}] off`,
);

const adjustedValue = after(peek(adjustmentVerb), calculation);

/** An instruction to change a cell leaves it as it is in the rows that fail `found`. */
function adjustCell(result: Value, found: Condition): Conditional | null {
  const [subject, ...others] = getFields(result);
  const changesOneCell = subject?.kind === 'field' && isCellField(subject) && others.length === 0;
  return changesOneCell && result.kind === 'calculation' && result.operands.includes(subject)
    ? { ...decide(found, toOutcome(result), toOutcome(subject)), subject }
    : null;
}

/** "add 5 to C2 if G2 is Yes". */
const adjustment = choice(
  pattern`${adjustedValue} [,] [but] ${IF} ${condition}`.map((parts) => adjustCell(...parts)),
  pattern`${IF} ${condition} ${THEN} ${adjustedValue}`.map(([found, result]) =>
    adjustCell(result, found),
  ),
);

export const conditional = choice<Conditional>(
  branchList,
  adjustment.withCost(6),
  pattern`${flagging} ${optional(otherwise)}`.map(([[found, text], rest]) => ({
    branches: [{ condition: found, outcome: toOutcome(text) }],
    otherwise: rest,
  })),
  pattern`[everyone|everybody|everything] ${literalOutcome} [,] except [for|if|when] ${branchCondition} [,] (which|who|they|those|where it|then it) (${ARROW}) ${literalOutcome}`.map(
    ([usual, found, exception]) => decide(found, exception, usual),
  ),
  pattern`${subjectHeader} ${branchList}`.map(([subject, found]) =>
    subject.kind === 'calculation' && dropsSubject(found) ? null : { ...found, subject },
  ),
  pattern`${titledSubject} ${branchList}`.map(([subject, found]) =>
    dropsSubject(found) ? null : { ...found, subject },
  ),
  pattern`${branchList} [,|.] (based on|going by|using|depending on) ${field}`.map(
    ([found, subject]) => ({ ...found, subject }),
  ),
  pattern`${branchList} [,] for ${cellField.filter(({ label }) => label === null)}`.map(
    ([found, subject]) => ({ ...found, subject }),
  ),
  pattern`${outcome} (next to|beside|for|on|by) ${extremeCell} ${otherwise}`.map(
    ([yes, found, no]) => decide(found, yes, no),
  ),
  pattern`compare ${value} (with|to|and|against) ${value} [:|,|.|-|and] ${branchList}`.map(
    ([subject, other, found]) => ({ ...found, subject, comparison: compare(subject, '=', other) }),
  ),
  pattern`(map|turn|convert) ${field} (with|using) ${phraseTable({ SWITCH: 'switch', IFS: 'ifs' }).withFacts((name) => ({ kind: 'requiredFunction', name }))} (:|,) ${branchList}`.map(
    ([subject, , found]) => ({ ...found, subject }),
  ),
  pattern`(${FLAG}) [any] (duplicates|dupes) in ${rangeField} (with|as) ${resultText}`.map(
    ([range, text]) =>
      decide(isRepeatedIn(undefined).apply(range), toOutcome(text), toOutcome(EMPTY_TEXT)),
  ),
  wrapped`(change|turn|convert|map) ${branchList}`.withCost(1),
  pattern`${field} if (there is one|it has (one|a value)|[it is|its] (filled [in]|not (blank|empty)|there)) ${otherwise}`.map(
    ([found, rest]) => decide(IS_FILLED.apply(found), toOutcome(found), rest),
  ),
  pattern`${outcome} [,] unless ${condition} [,] [then|in which case] ${outcome}`.map(
    ([usual, found, exception]) => ({
      ...decide(found, exception, usual),
      // In "B2 unless it is blank", "it" is the usual result.
      subject: usual.kind === 'value' && usual.value.kind === 'field' ? usual.value : undefined,
    }),
  ),
);

nestedConditional.define(
  pattern`${IF} ${condition} ${THEN} ${outcome} ${otherwise}`.map((parts) =>
    createConditional(decide(...parts)),
  ),
);

const RATE = '(rate|percent|percentage|%)';

const WANT = `[${SHOW}|i (want|need)]`;

const percentageOption = phraseTable({
  wholeAmount: `[one] [${RATE}] [is|applies|applied|goes] (on|to) (whole|full|entire) (amount|sale|thing|lot|value|total)
    |not (marginal|progressive|tiered)|in (dollars|pounds|euros)
    |${WANT} ((commission|bonus|discount|fee) amount|amount not ${RATE})`,
  rateOnly: `${WANT} [only] ${RATE} [only|itself] [not (amount|money)]`,
}).withFacts(createOption);

export const conditionals: Category = {
  decisions: [conditional.map(createConditional)],
  remarks: [percentageOption],
};
