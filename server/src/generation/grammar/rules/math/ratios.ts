import { choice, list } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { getFieldType } from '../../semantics/bindings.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import { createArgument, getLabelText, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import {
  acceptOptions,
  computeNumber,
  computePercent,
  deferValue,
} from '../../semantics/templates.ts';
import { hasTrait } from '../../semantics/traits.ts';
import {
  type Calculation,
  createImplicitField,
  type Field,
  isField,
  type NumberLiteral,
  type Step,
  type Value,
} from '../../semantics/values.ts';
import { createAggregate } from '../aggregates.ts';
import { applyArithmetic } from '../arithmetic.ts';
import { field, rangeField } from '../fields.ts';
import { freeLabel, label } from '../labels.ts';
import { type Category, operand, value } from '../nonterminals.ts';
import { number, percentage } from '../numbers.ts';
import { cellField, CONVERT, forbidWord } from '../operations.ts';
import { rowNoun } from '../rowFilters.ts';
import { toColumn, toWholeRange } from './columns.ts';
import { WITH_INPUTS } from './namedFormulas.ts';
import { createNumericStep } from './numericSteps.ts';
import { PERCENT } from './rates.ts';

const OLD_LABELS =
  /\b(old|last|previous|prior|original|start|starting|before|initial|opening|purchase|buy|budget|baseline)\b/;
const NEW_LABELS = /\b(new|this|current|end|ending|after|final|closing|latest|sale|actual)\b/;

const SHARE = `${PERCENT}|share|fraction|proportion|(${PERCENT}) share`;
const CHARGES = 'tip|fee|tax|vat|gst|commission|bonus|deposit|interest';

type Change = 'increase' | 'decrease';

function computeChange(kind: Change, oldValue: Value, newValue: Value): Calculation {
  return kind === 'decrease'
    ? computePercent`(${oldValue}-${newValue})/${oldValue}`
    : acceptOptions(computePercent`(${newValue}-${oldValue})/${oldValue}`, 'signed');
}

/** Higher for a later value: last year, no hint, this year, next year. */
function getRecency(input: Value, scope: Scope): number {
  const text = getLabelText(input, scope);
  if (/\b(new|next)\b/.test(text)) return 2;
  return Number(NEW_LABELS.test(text)) - Number(OLD_LABELS.test(text));
}

/** "Between this year and last year" names the new value first. */
function orderByAge(first: Value, second: Value, scope: Scope): [Value, Value] {
  return getRecency(first, scope) > getRecency(second, scope) ? [second, first] : [first, second];
}

/** Without nouns, "between C2 and B2" can name the new value first too. */
function orderBetween(first: Value, second: Value, scope: Scope): [Value, Value] {
  const isRightToLeft =
    isField(first) &&
    isField(second) &&
    resolveField(first, scope).area.firstColumn > resolveField(second, scope).area.firstColumn;
  assertValid(
    !isRightToLeft || getRecency(first, scope) !== getRecency(second, scope),
    'a change whose old value is unknown',
  );
  return orderByAge(first, second, scope);
}

const change = phraseTable<Change>({
  increase: `(${PERCENT}) [of] (change|increase|growth|gain|rise|return|(increase or decrease))|growth [rate|${PERCENT}]|(change|increase) (${PERCENT}|in (${PERCENT}))
    |(yoy|year (on|over) year|month (on|over) month) (growth|(${PERCENT}) change)|[by] what (${PERCENT}) did it (change|grow|go up)`,
  decrease: `(${PERCENT}) (decrease|drop|reduction|discount|saved|saving|off)|discount (${PERCENT})`,
});

/** "Growth from 2023 to 2024" is not about those two numbers. */
function isNoYear(found: Value): boolean {
  return found.kind !== 'number' || !/^(19|20)\d\d$/.test(String(found.value));
}

const percentChange = choice<Value>(
  pattern`${change} [[going] from] ${operand.filter(isNoYear)} to ${operand}`.map((parts) =>
    computeChange(...parts),
  ),
  pattern`${change} between ${operand} and ${operand}`.map(([kind, first, second]) =>
    deferValue('percent', [first, second], (scope) =>
      computeChange(kind, ...orderBetween(first, second, scope)),
    ),
  ),
  pattern`${change} (of|in|for) ${operand} (vs|versus|over|against|compared (to|with)|from) ${operand}`.map(
    ([kind, newValue, oldValue]) =>
      deferValue('percent', [oldValue, newValue], (scope) =>
        computeChange(kind, ...orderByAge(oldValue, newValue, scope)),
      ),
  ),
);

const declaredChange = wrapped`${change} ${WITH_INPUTS}`.map((kind) =>
  deferValue('percent', [], (scope) =>
    computeChange(kind, getRole('old', OLD_LABELS, scope), getRole('new', NEW_LABELS, scope)),
  ),
);

const oldAndNew = choice(
  pattern`[it|price] (was|used to be) ${cellField} [,] [and|but] (now [it is|its]|(it is|its|is) now) ${cellField}`,
  pattern`[it|price|sales] (went|goes|changed|grew|rose|fell|dropped) [up|down] from ${cellField} to ${cellField}`,
).withFacts(([oldValue, newValue]) => [
  createArgument('old', oldValue),
  createArgument('new', newValue),
]);

const yearCount = choice<Value>(
  number.filter(isNoYear),
  forbidWord(/^(days|weeks|months|quarters)$/, field),
);

const growthRate =
  pattern`(cagr|compound annual growth [rate]|average (annual|yearly) growth rate) (from|between) ${operand} (to|and) ${operand} [,] (over|across|in) ${yearCount} [years|periods]`.map(
    ([first, second, periodCount]) =>
      deferValue('percent', [first, second], (scope) => {
        const [oldValue, newValue] = orderByAge(first, second, scope);
        return computePercent`(${newValue}/${oldValue})^(1/${periodCount})-1`;
      }),
  );

/** Each row's value divided by the total of its column. */
export function computeShare(part: Value, numerator: Value = part): Calculation {
  return deferValue(
    'percent',
    [part],
    (scope) => computePercent`${numerator}/SUM(${toWholeRange(toColumn(part, scope))})`,
  );
}

const EACH = "(each|every) (row|one|line|value|item|amount) ['s]";
const TOTAL = '[grand|column|overall] total|whole [column]|column';

const shareOfTotal = choice(
  wrapped`[${EACH}] [as a] (${SHARE}) of (${TOTAL}) [of|in|for|for each [row] (in|of)] ${rangeField}`.map(
    (part) => computeShare(part),
  ),
  wrapped`[each|every] ${field} (as a|'s) (${SHARE}) of (${TOTAL}) [of (that|its) column]`.map(
    (part) => computeShare(part),
  ),
  pattern`[each|every] ${field} (as a|'s) (${SHARE}) of ${rangeField} (total|sum)`.map(
    ([part, whole]) =>
      computePercent`${part}/${createAggregate('SUM', { values: [whole], condition: undefined })}`,
  ),
  pattern`what (${SHARE}) of (${TOTAL}) (of|in) ${rangeField} (is|does) each ${choice<unknown>(rowNoun, label)} [make up|represent]`.map(
    ([part]) => computeShare(part),
  ),
  wrapped`what (${SHARE}) of (${TOTAL}) (is|does) [each] ${field} [make up|represent]`.map((part) =>
    computeShare(part),
  ),
  phrase(`[${EACH}] [as a] (${SHARE}) of (${TOTAL})`).map(() =>
    computeShare(createImplicitField('number')),
  ),
);

const ratio = choice<readonly [Value, Value]>(
  pattern`${field} (as a|'s) (${SHARE}) of ${value}`,
  pattern`${field} [is] [a (score|mark)] out of ${value} [,|.] [what is (that|it)|(${CONVERT}) (it|that)|[i] (want|need) it] (as|to|into|in) [a] (${SHARE}|decimal)`,
  pattern`what (${SHARE}) is ${operand} [out] of ${value}`,
  pattern`${field} is what (${SHARE}) of ${value}`,
  pattern`(${PERCENT}) [score|for|of] [:] ${field} out of ${value}`,
  pattern`what (${SHARE}) of ${operand} (is|does) ${field} [make up|represent]`.map(
    ([whole, part]) => [part, whole] as const,
  ),
).map(([part, whole]) =>
  deferValue('percent', [part, whole], (scope) => {
    const partLabel = getLabelText(part, scope);
    assertValid(part.kind !== 'field' || getFieldType(part) !== 'text', 'a share of a text');
    assertValid(partLabel === '' || partLabel !== getLabelText(whole, scope), 'a share of itself');
    return computePercent`${part}/${whole}`;
  }),
);

const weightedPart = choice(
  pattern`${percentage} of ${cellField}`.map(([weight, score]): [Field, NumberLiteral] => [
    score,
    weight,
  ]),
  pattern`${cellField} (is worth|worth|counts [for|as]|is weighted [at]|weighted [at]|makes up|is) ${percentage}`,
);
const FINAL_MARK = '[what is] (final|overall|weighted|total) (mark|grade|score|average|total)';

/** Weights that add up to 100% leave no doubt that they are weights. */
const weightedSum =
  wrapped`[${FINAL_MARK} [:|,|=|is|where|if]] ${list(weightedPart, wrapped`(,|[,] and) ${weightedPart}`)} [[,|.] ${FINAL_MARK}]`
    .filter(
      (parts) =>
        parts.length > 1 &&
        Math.abs(parts.reduce((sum, [, weight]) => sum + weight.value, 0) - 1) < 1e-9,
    )
    .map((parts) =>
      parts
        .map(([score, weight]) => computeNumber`${score}*${weight}`)
        .reduce((left, right) => computeNumber`${left}+${right}`),
    );

function retype(type: 'number' | 'percent'): Step {
  return createNumericStep((input) => {
    // "Two decimals, as a percentage" could refer to the fraction or to the displayed figure.
    const isAmbiguous =
      (type === 'percent' && hasTrait(input, 'rounded')) || hasTrait(input, 'roundedDown');
    return input.kind === 'calculation' && !isAmbiguous ? { ...input, type } : null;
  });
}

const FORMAT_LATER = `(i|we) (can|will) format [it|cell] (as [a] (${PERCENT})|myself|later) [myself|later]|to format as [a] (${PERCENT})`;

/** In "cost per litre, F2 divided by E2", "per" names the result and groups no rows. */
const namedQuotient =
  pattern`${freeLabel} per ${freeLabel} (,|:|=|-|is) ${cellField} (divided by|over|/) ${cellField}`.map(
    ([, , dividend, divisor]) => applyArithmetic('/', dividend, divisor),
  );

export const ratios: Category = {
  operands: [percentChange, shareOfTotal],
  requests: [ratio.withCost(1), growthRate],
  decisions: [declaredChange, weightedSum, namedQuotient],
  remarks: [oldAndNew],
  steps: [
    // "Just the tip" rules out the total, which "18% tip on F2" does not include anyway.
    phrase(`[only] (${CHARGES}) [amount] [only|on its own] [[,] not total]`)
      .map(
        (): Step => (input) =>
          input.kind === 'calculation' && input.percentageBase ? input : null,
      )
      .withCost(1),
    phrase(
      `[(show|give|return) [it|result|answer]|expressed|shown|result] as [a] [plain] (decimal [fraction|number]|fraction|ratio) [[that|so] ${FORMAT_LATER}]|decimal [is fine]`,
    ).map(() => retype('number')),
    phrase(
      `[(show|give|return) [it|result|answer]|expressed|shown|result] (as [a]|in) (${PERCENT})|${FORMAT_LATER}`,
    ).map(() => retype('percent')),
    phraseTable({ 1000: 'in thousands', 1_000_000: 'in millions' }).map((size) =>
      createNumericStep((input) =>
        hasTrait(input, 'rounded') ? null : computeNumber`${input}/${Number(size)}`,
      ),
    ),
    phrase(`(as a (number|score|figure)|on a scale) (out of|from 0 to|of 0 to) 100`).map(() =>
      createNumericStep((input) =>
        input.kind === 'calculation' && input.type === 'percent'
          ? computeNumber`${input}*100`
          : null,
      ),
    ),
  ],
};
