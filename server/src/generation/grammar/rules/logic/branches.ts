import type { ComparisonOperator } from '../../../../formula/syntax/nodes.ts';
import { choice, list, Nonterminal } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import type { Branch } from '../../semantics/compileConditional.ts';
import {
  compare,
  type Condition,
  getTests,
  join,
  negate,
  type Predicate,
} from '../../semantics/conditions.ts';
import type { Outcome } from '../../semantics/outcomes.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { isSameSubject } from '../../semantics/resolveCondition.ts';
import { createImplicitField, type Value } from '../../semantics/values.ts';
import { IF } from '../../vocabulary/phrases.ts';
import { applyToImplicit, predicate } from '../conditions/predicates.ts';
import { bareEquality } from '../equalities.ts';
import { field, isCellField } from '../fields.ts';
import { label } from '../labels.ts';
import { complement, condition } from '../nonterminals.ts';
import { rowNoun } from '../rowFilters.ts';
import { outcome } from './outcomes.ts';

export const THEN = '[,] [then] [,]|. then|->|=|:|-';

export const ARROW = `->|=|:|-|is|are|gets|get|(is|are) a|means|gives|result is|becomes|equals|[,|.] then|earns|earn|pays|pay|costs|should be|is worth|(count|counts) as|to|into|as`;

const ELSE = `otherwise|else|or else|(if|when) not|(if|when) (it is|its|they are|there is|there are|it does|it has|they do) not|if no|failing that|if neither
  |[for] (anything|everything|everyone|anyone|everybody|anybody|anywhere|everywhere|all) else|[for|beside|next to] [all] (rest|others|other (rows|values|cases|ones))
  |[for] any other (value|case|time)|in [all|any|every] other (case|cases)|[if|when|for] [anything] in between|default`;

const BEYOND = `[anything|everything] (below|under|above|over|less than|more than|lower than|higher than|after|before|beyond) that
  |(anything|everything) (lower|higher|less|more|below|above|under|over|bigger|smaller|heavier|longer)`;

export interface StatedBranch extends Branch {
  /** True if "if" or "when" introduces its condition. */
  isExplicit: boolean;
}

export const nestedConditional = new Nonterminal<Value>();

const relativeOperator = phraseTable({
  '=': '[exactly] (equal|same)|match|tied|a tie|a draw|level',
  '<>': 'different|not (equal|same)|differ|do not match',
  '<': 'less|lower|smaller|below|under|earlier|before',
  '>': 'more|higher|bigger|greater|above|over|later|after',
  '<=': 'on or before|at or (below|under)|equal or (less|lower|below)',
  '>=': 'on or after|at or (above|over)|equal or (more|higher|above)',
});

/** "..., Level if they are equal": the comparison of the branch before, with another operator. */
function repeatComparison(operator: ComparisonOperator, statedSubject?: Value): Condition {
  return {
    kind: 'deferred',
    subject: createImplicitField('unknown'),
    resolve: (scope) => {
      assertValid(scope.previousCondition?.kind === 'comparison', 'no comparison to continue');
      const { subject, operand } = scope.previousCondition;
      if (!statedSubject || isSameSubject(statedSubject, subject, scope))
        return compare(subject, operator, operand);

      assertValid(isSameSubject(statedSubject, operand, scope), 'a field outside the comparison');
      return compare(operand, operator, subject);
    },
  };
}

/** "..., Missing if any is empty": the subjects of the branch before. */
function testPreviousSubjects([kind, found]: ['and' | 'or', Predicate]): Condition {
  return {
    kind: 'deferred',
    subject: createImplicitField('unknown'),
    resolve: ({ previousCondition }) => {
      const subjects = previousCondition
        ? getTests(previousCondition).map(({ subject }) => subject)
        : [];
      assertValid(subjects.length > 1, 'no subjects to continue with');
      return join(kind, subjects.map(found.apply));
    },
  };
}

/** "Normal if it does not contain urgent, Rush if it does". */
const AFFIRMS_PREVIOUS: Condition = {
  kind: 'deferred',
  subject: createImplicitField('unknown'),
  resolve: ({ previousCondition: previous }) => {
    assertValid(
      previous?.kind === 'not' || (previous?.kind === 'comparison' && previous.operator === '<>'),
      'no negation to affirm',
    );
    return negate(previous);
  },
};

/** Later branches leave out the subject: "..., Silver gets 5%". */
export const branchCondition = choice(
  condition,
  wrapped`[a|an|at|anything|its|it is] ${choice(bareEquality.withCost(3), complement)}`.map(
    applyToImplicit,
  ),
  pattern`${rowNoun} [in|with|from|who|that|whose|on|at] ${choice(condition, choice(bareEquality, complement).map(applyToImplicit))}`
    .map(([, found]) => found)
    .withCost(3),
  pattern`${phraseTable({ or: 'any [one]|either [one]|one|at least one', and: 'both|all' })} [of them] ${predicate}`.map(
    testPreviousSubjects,
  ),
  phrase('(it|they) (is|are|does|do|has|have)')
    .map(() => AFFIRMS_PREVIOUS)
    .withCost(2),
  pattern`${field} is ${relativeOperator}`
    .map(([subject, operator]) => repeatComparison(operator, subject))
    .withCost(2),
  wrapped`[it is|its|it was|they are|they|anything|both are] [paid|delivered|finished|done|sent] ${relativeOperator} [it|that]`
    .map((operator) => repeatComparison(operator))
    .withCost(2),
);

function isLiteral(result: Outcome): boolean {
  return (
    result.kind === 'letter' ||
    (result.kind === 'value' && ['text', 'number', 'boolean'].includes(result.value.kind))
  );
}

function isPercentageOf(result: Outcome): boolean {
  return (
    result.kind === 'value' &&
    result.value.kind === 'calculation' &&
    'percentageBase' in result.value
  );
}

function hasTextOutcome({ outcome: result }: Branch): boolean {
  return result.kind === 'value' && result.value.kind === 'text';
}

function toExplicitBranch([found, result]: [Condition, Outcome]): StatedBranch {
  return { condition: found, outcome: result, isExplicit: true };
}

function toTerseBranch([found, result]: [Condition, Outcome]): StatedBranch {
  return { condition: found, outcome: result, isExplicit: false };
}

function swap([result, found]: [Outcome, Condition]): [Condition, Outcome] {
  return [found, result];
}

export const literalOutcome = outcome.filter(isLiteral);

const branch = choice(
  pattern`${IF} ${branchCondition} ${THEN} ${outcome}`.map(toExplicitBranch),
  pattern`${IF} ${branchCondition} [,] [then|check] ${nestedConditional}`
    .map(([found, nested]) => toExplicitBranch([found, { kind: 'value', value: nested }]))
    .withCost(3),
  pattern`${outcome} [,] [but] ${IF} ${branchCondition}`.map(swap).map(toExplicitBranch),
  pattern`unless ${condition} ${THEN} ${literalOutcome}`.map(([found, result]) =>
    toExplicitBranch([negate(found), result]),
  ),
  pattern`${outcome} (for|where) ${branchCondition}`.map(swap).map(toTerseBranch).withCost(1),
  pattern`${literalOutcome} [at] [anything] ${complement.map(applyToImplicit)}`
    .map(swap)
    .map(toTerseBranch)
    .withCost(3),
  pattern`${literalOutcome} \( ${complement.map(applyToImplicit)} \)`
    .map(swap)
    .map(toTerseBranch)
    .withCost(2),
  pattern`[for|where] ${branchCondition} ${ARROW} ${outcome}`.map(toTerseBranch).withCost(2),
  pattern`[for|where] ${branchCondition} [,] [a|an] ${literalOutcome}`
    .map(toTerseBranch)
    .withCost(3),
);

export const branches = list(
  branch,
  choice(
    wrapped`(,|.|/|[,|.] (and|or)) ${branch}`,
    wrapped`[,|.] (else|otherwise [,]) ${branch.filter(({ isExplicit }) => isExplicit)}`,
    wrapped`[,|.] (else|otherwise [,]) ${branch.filter(hasTextOutcome)}`.withCost(3),
    branch.withCost(1),
    wrapped`[,|.] (but|except|however [,]) ${branch.filter(({ isExplicit }) => isExplicit)}`.map(
      (found) => ({ ...found, isException: true }),
    ),
  ),
);

export const otherwise = choice(
  wrapped`[,|.|/] [and|but] (${ELSE}|${BEYOND}) [${ARROW}|,|a|an] ${outcome}`,
  wrapped`[,|.|/] [and|or] ${outcome} [for] (${ELSE}|${BEYOND})`,
  choice(
    pattern`[,|.] [and] [for] (all|any|every) other ${label} [${ARROW}] ${outcome}`.map(
      ([, result]) => result,
    ),
    pattern`[,|.] [and] ${outcome} for (all|any|every) other ${label}`.map(([result]) => result),
  ),
  wrapped`[,] or ${outcome}`.withCost(4),
  phrase(
    '[,|.] [and] (leave|keep) (others|rest|everything else) (alone|as (is|they are)|unchanged|same)',
  ).map((): Outcome => ({ kind: 'unchanged' })),
  phrase('[,|.] [and] leave (others|rest|everything else) (blank|empty)').map((): Outcome => ({
    kind: 'value',
    value: { kind: 'text', value: '' },
  })),
);

/** Without "otherwise", few words mark a conditional, and a lookup or list could be misread as one. */
export function canStandAlone([first, ...others]: StatedBranch[]): boolean {
  if (!first) return false;
  if (others.length > 0) {
    return [first, ...others].every(
      ({ isExplicit, outcome: result }) =>
        isExplicit || isLiteral(result) || isPercentageOf(result),
    );
  }

  const { isExplicit, condition: found, outcome: result } = first;
  const isCellResult =
    result.kind === 'value' && result.value.kind === 'field' && isCellField(result.value);
  const hasSubject = getTests(found).some(({ subject }) => subject.kind !== 'implicit');
  return isExplicit && hasSubject && (isLiteral(result) || isCellResult);
}
