import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { acceptOptions, computeNumber, deferValue } from '../../semantics/templates.ts';
import { withTrait } from '../../semantics/traits.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { applyArithmetic } from '../arithmetic.ts';
import { field } from '../fields.ts';
import { operand, value } from '../nonterminals.ts';
import { integer, number, ordinal } from '../numbers.ts';
import {
  applyStep,
  cellField,
  defineCommand,
  defineOptions,
  defineStep,
  IT,
  mergeCategories,
  source,
} from '../operations.ts';
import { createNumericStep } from './numericSteps.ts';

const toAbsolute = createNumericStep((input) => computeNumber`ABS(${input})`);
const toNegated = createNumericStep((input) => computeNumber`-${input}`);

const FUNCTIONS = {
  'square root|sqrt': (input) => computeNumber`SQRT(${input})`,
  'cube root': (input) => computeNumber`${input}^(1/3)`,
  square: (input) => computeNumber`${input}^2`,
  cube: (input) => computeNumber`${input}^3`,
  'absolute value|abs': (input) => computeNumber`ABS(${input})`,
  'natural (log|logarithm)|ln': (input) => computeNumber`LN(${input})`,
  'log10|log base 10|base 10 (log|logarithm)': (input) => computeNumber`LOG10(${input})`,
  factorial: (input) => computeNumber`FACT(${input})`,
  reciprocal: (input) => computeNumber`1/${input}`,
} satisfies Record<string, (input: Value) => Value>;

const functionName = choice<Step>(
  ...Object.entries(FUNCTIONS).map(([names, build]) =>
    phrase(names).map(() => createNumericStep(build)),
  ),
);

const power = choice(
  phraseTable({ 2: 'squared', 3: 'cubed' }).map(Number),
  wrapped`power [of] ${integer}`,
  wrapped`[raised] to ${ordinal} power`,
);

const divisor = choice<Value>(number, field);

const remainder = choice(
  pattern`(remainder|what is left [over]|leftover) (of|when|after|from) ${operand} [is] (divided by|/) ${divisor}`,
  pattern`(remainder|what is left [over]|leftover) (after|when|from) (dividing|you divide|i divide) ${operand} by ${divisor}`,
  pattern`${field} (mod|modulo) ${divisor}`,
).map(([dividend, by]) => computeNumber`MOD(${dividend},${by})`);

const quotient =
  pattern`how many (whole|full) times (does|will) ${divisor} (go|fit) (into|in) ${operand}`.map(
    ([by, dividend]) => computeNumber`INT(${dividend}/${by})`,
  );

const difference = choice(
  pattern`absolute (difference|gap) (between|of) ${operand} and ${operand}`,
  pattern`(absolute value|abs) of ${field} (minus|-) ${field}`.withCost(-1),
).map(([first, second]) =>
  acceptOptions(computeNumber`ABS(${applyArithmetic('-', first, second)})`, 'positive'),
);

/** "The difference between A2 and B2" leaves the sign open, so it needs the wish for none. */
const unsignedDifference = choice(
  pattern`(difference|gap) between ${operand} and ${operand}`,
  pattern`how far (apart are|apart|is) ${operand} (and|from) ${operand} [are]`,
).map(([first, second]) =>
  deferValue('number', [first, second], (scope) => {
    assertValid(scope.reading.takeOption('positive'), 'a difference whose sign is not stated');
    return computeNumber`ABS(${applyArithmetic('-', first, second)})`;
  }),
);

const shareCount = choice<Value>(
  wrapped`${divisor} ways`,
  wrapped`(between|among|amongst) ${choice<Value>(
    number,
    cellField.filter(({ label }) => label !== null),
  )} [people|friends|of us]`,
);

const rescaled = choice(
  pattern`${field} is [a (mark|score)] out of ${divisor} (,|.) (make|scale|convert|turn|what is) (it|that) [to|into|as] [a (mark|score)] out of ${divisor}`,
  pattern`(scale|rescale|convert|turn) ${field} (from [[a] (mark|score)] out of|out of) ${divisor} (to|into) [[a] (mark|score)] out of ${divisor}`,
).map(([score, oldMaximum, newMaximum]) => computeNumber`${score}/${oldMaximum}*${newMaximum}`);

const bound = choice<Value | number>(integer, cellField);

export const functions = mergeCategories(
  {
    operands: [
      pattern`${functionName} of ${source}`
        .map(applyStep)
        .map((found) => withTrait(found, 'prefixed')),
      remainder,
      difference,
      unsignedDifference,
      pattern`${field} ${power}`.map(([base, exponent]) => computeNumber`${base}^${exponent}`),
      pattern`random (whole number|integer|number) (between|from) ${bound} (and|to) ${bound}`.map(
        ([lowest, highest]) =>
          highest === 1
            ? null
            : acceptOptions(computeNumber`RANDBETWEEN(${lowest},${highest})`, 'inclusive'),
      ),
    ],
    // Anywhere else, "over" compares.
    decisions: [
      pattern`${cellField} over ${cellField}`
        .map(([dividend, by]) => applyArithmetic('/', dividend, by))
        .withCost(4),
    ],
    requests: [
      quotient,
      wrapped`square ${cellField}`.map((base) => computeNumber`${base}^2`),
      rescaled,
      pattern`(split|share|divide) ${source} [evenly|equally] ${shareCount} [evenly|equally]`.map(
        ([amount, count]) => applyArithmetic('/', amount, count),
      ),
      pattern`raise ${source} to power [of] ${operand}`.map(
        ([base, exponent]) => computeNumber`${base}^${exponent}`,
      ),
      wrapped`(make|turn) ${value} [always] positive`.map(toAbsolute),
      wrapped`(make|turn) ${value} [always] negative`.map(
        createNumericStep((input) => computeNumber`-ABS(${input})`),
      ),
      wrapped`negate ${source}`.map(toNegated),
    ],
  },
  defineStep(wrapped`[its|take] ${functionName} [of (${IT})]`.withCost(1)),
  defineCommand(
    phrase('(flip|reverse|switch|swap|invert|change) sign').map(() => toNegated),
    'of|on|in',
  ),
  defineCommand(
    phrase('(remove|drop|get rid of|strip) (minus|negative) sign').map(() => toAbsolute),
    'from|of|on|in',
  ),
  defineStep(phrase(`(flip|reverse) its sign|negate (${IT})`).map(() => toNegated)),
  defineOptions({
    positive: `[(show|give|want|need|i want|make) [it|result|answer]|shown] (as [a]|always [a]|should [always] be [a]) positive [number|value|amount|figure]|positive (number|result|value|amount|figure)
      |(ignoring|ignore|without|no) [minus] sign|(no matter|regardless of|does not matter) which [one] is (bigger|larger|higher|first|earlier|later)|whichever (is (bigger|larger|higher)|way round|comes first)`,
    signed: `[it] [should be|goes|show] negative (if|when|once) (it|its|it is|it has|they) [already] (gone [down|past|by]|passed|past|went down|fell|dropped|drops|overdue|late|in past)
      |negative (if|for|when) [a] (overdue|past|drop|decrease|late|early)|negative is (fine|ok)|negatives are (fine|ok)|can (be|go) negative`,
  }),
);
