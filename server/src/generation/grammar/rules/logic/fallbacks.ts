import { createCall } from '../../../../formula/syntax/builders.ts';
import { findNodes } from '../../../../formula/syntax/traverse.ts';
import { choice, optional } from '../../parser/combinators.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createConditional } from '../../semantics/compileConditional.ts';
import { calculate } from '../../semantics/compileValue.ts';
import { type Condition, getTests, negate } from '../../semantics/conditions.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { hasTrait } from '../../semantics/traits.ts';
import { EMPTY_TEXT, type Step, type Value } from '../../semantics/values.ts';
import { IS_BLANK } from '../complements.ts';
import { applyToImplicit } from '../conditions/predicates.ts';
import { field } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { type Category, condition } from '../nonterminals.ts';
import { atClauseStart } from '../punctuation.ts';
import { decide, toOutcome } from './conditionals.ts';
import { fallbackResult } from './outcomes.ts';

/** These give an error when nothing matches. SUMIFS and MAXIFS give 0, which no fallback catches. */
const FAILING_FUNCTIONS = /^([XVH]?LOOKUP|MATCH|FILTER|AVERAGE(IFS?)?|MEDIAN|MODE|LARGE|SMALL)$/;

const ERROR =
  '[a|an|any] (error|errors|#div/0!|#div/0|#n/a|n/a|#value!|#value|(div [/] 0|div/0|divide by (zero|0)|#n/a|#div/0!|#div/0) [error|errors])';

const ON_ERROR = `(if|when|where|on|for|in case of) [it is|its|there is|it gives|it throws|it returns|that gives|i get|result is] ${ERROR}
  |if (it|that|this) (errors [out]|fails|breaks|goes wrong)|(instead of|rather than|in place of|not) [showing] ${ERROR}`;

const ABSENT =
  '(not (found|there|listed|(on|in) [that] (list|there|table|sheet|it)|present|matched|available) [at all]|missing)';

const NO_MATCH = `[there (is|are)] (no (match|matches|result|results)|no one|nobody|none|nothing) [is found|found|matches|match|does|is|qualifies]
  |there (is|are|was|were) not (any|one|a match)|nothing (comes|turns|shows) up
  |(it|you|i) (can|does) not find (it|one|anything|them|a match)|(it|they) (does|do) not (exist|match)
  |(it|they) can not be found|no rows match`;

const IF = '(if|when|where|for)';

const subject = choice<unknown>(
  freeLabel,
  field.filter(({ area }) => area !== null),
);

const whenNotFound = choice<unknown>(
  pattern`${IF} ([it is|its|they are|anything|any|ones] ${ABSENT}|${NO_MATCH})`,
  pattern`${IF} ${subject} ((is|are|'s) ${ABSENT}|(does|do) not exist|can not be found|has no match)`,
  pattern`${IF} there is no such ${freeLabel}`,
  pattern`${IF} no ${freeLabel} ([is|was] found|matches)`,
  pattern`for [an] (unknown|unlisted|unmatched) ${freeLabel}`,
);

function catchErrors(fallback: Value): Step {
  return (input) =>
    input.kind === 'calculation'
      ? calculate(input.type, [input, fallback], (nodes) => createCall('IFERROR', nodes))
      : null;
}

function catchNotFound(fallback: Value): Step {
  return (input) => {
    if (input.kind === 'calculation' && input.withFallback) return input.withFallback(fallback);

    return calculate(
      input.kind === 'calculation' ? input.type : 'unknown',
      [input, fallback],
      (nodes) => {
        assertValid(
          findNodes(nodes[0], 'call').some(({ name }) => FAILING_FUNCTIONS.test(name)),
          'nothing that can fail to find',
        );
        return createCall('IFERROR', nodes);
      },
    );
  };
}

function isComputedNumber(input: Value): boolean {
  const isLookup = input.kind === 'calculation' && input.withFallback !== undefined;
  return input.kind === 'calculation' && !isLookup && !['text', 'unknown'].includes(input.type);
}

function createOverride([found, result]: [Condition, Value]): Step {
  const testsInputForBlank = getTests(found).some(
    (test) => test.kind === 'blank' && test.subject.kind === 'implicit',
  );

  return (input) => {
    // After a list, "if it is empty" means that no row matches.
    if (testsInputForBlank && 'list' in input)
      return found.kind === 'blank' ? catchNotFound(result)(input) : null;

    // A computed number is never blank, so "if empty" refers to one of its inputs.
    if (testsInputForBlank && (isComputedNumber(input) || hasTrait(input, 'named'))) return null;

    // In "the days from C2 to D2, use today if D2 is empty", the date replaces an input.
    if (
      result.kind === 'calculation' &&
      result.type === 'date' &&
      input.kind === 'calculation' &&
      input.type === 'number'
    )
      return null;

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

export const fallbacks: Category = {
  steps: [
    override.withCost(6),
    wrapped`[or|with] ${fallbackResult} ${ON_ERROR}`.map(catchErrors),
    wrapped`${ON_ERROR} [,] [then] ${fallbackResult} [instead]`.map(catchErrors),
    wrapped`(no|without|avoid|avoiding|hide|[i] do not want [to see]) ${ERROR} [,|.|-|:] ${fallbackResult} [instead]`.map(
      catchErrors,
    ),
    pattern`(shows|gives|throws|returns|is giving) [me] ${ERROR} (when|if|whenever) ${condition} ${optional(wrapped`(,|.) ${fallbackResult} [instead|then|in that case]`)}`.map(
      ([found, result = EMPTY_TEXT]) => createOverride([found, result]),
    ),
    wrapped`(replace|replacing) ${ERROR} with ${fallbackResult}`.map(catchErrors),
    pattern`[or|with|(default|defaulting|fall back) to] ${fallbackResult} [(instead of|rather than|not) ${ERROR}] ${whenNotFound}`.map(
      ([fallback]) => catchNotFound(fallback),
    ),
    pattern`${whenNotFound} [,|->|=|:] [then] ${fallbackResult} [instead|(instead of|rather than|not) ${ERROR}]`.map(
      ([, fallback]) => catchNotFound(fallback),
    ),
    choice(
      wrapped`(else|otherwise|default [to|is]|defaulting to) ${fallbackResult}`,
      after(atClauseStart, wrapped`or ${fallbackResult}`),
    )
      .map(
        (fallback): Step =>
          (input) =>
            (input.kind === 'calculation' && input.withFallback?.(fallback)) || null,
      )
      .withCost(3),
    wrapped`(no match|not found) (=|->|:|gives|should be) ${fallbackResult}`.map(catchNotFound),
  ],
};
