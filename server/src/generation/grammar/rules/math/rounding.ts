import { choice, lookahead, optional, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getLabelText } from '../../semantics/roles.ts';
import { acceptOptions, computeNumber, deferValue } from '../../semantics/templates.ts';
import { hasTrait, withTrait } from '../../semantics/traits.ts';
import {
  type Calculation,
  createNumberLiteral,
  type Step,
  type Value,
} from '../../semantics/values.ts';
import { value } from '../nonterminals.ts';
import { integer, number } from '../numbers.ts';
import {
  cellField,
  defineCommand,
  defineNoun,
  defineOptions,
  defineStep,
  IT,
  mergeCategories,
} from '../operations.ts';
import { createNumericStep } from './numericSteps.ts';

type Direction = 'nearest' | 'up' | 'down';

type Precision = { decimalCount: Value } | { multiple: Value } | { significantCount: number };

const DIGIT_FUNCTIONS = { nearest: 'ROUND', up: 'ROUNDUP', down: 'ROUNDDOWN' };

const DECIMALS =
  'decimal|decimals|decimal (place|places|point|points)|dp|d . p [.]|places|digits after [decimal] point';
const CURRENCY = 'dollar|dollars|pound|pounds|euro|euros';

const NAMED_MULTIPLES = {
  1: `(whole|full) [number|numbers|one|${CURRENCY}|unit|units|hour|hours|day|days|box|boxes|point|mark|kg|mile|year|years]|integer|${CURRENCY}|one|unit`,
  0.01: 'cent|cents|penny|pence|hundredth|whole (cent|cents|penny)',
  0.05: 'nickel',
  0.1: 'tenth|dime',
  0.25: 'quarter [point|dollar|mark]',
  0.5: 'half [point|dollar|star|mark]',
  100: 'hundred|hundreds',
  1000: 'thousand|thousands|grand',
  1_000_000: 'million',
};

function toPrecision(multiple: number): Precision | null {
  // "To the nearest .99" asks for a price ending, not for a multiple.
  if (multiple <= 0 || /(9|\.95)$/.test(String(multiple))) return null;
  const exponent = Math.log10(multiple);
  return Number.isInteger(exponent)
    ? { decimalCount: createNumberLiteral(-exponent || 0) }
    : { multiple: createNumberLiteral(multiple) };
}

const minorUnits = choice(
  wrapped`${integer} (cents|cent|pence|p|c)`,
  token(({ kind, key }) => (kind === 'code' && /^\d+[pc]$/.test(key) ? parseInt(key) : null)),
);

/** "Round the minutes to a whole hour" would also need a conversion. */
const namedMultiple = phraseTable(NAMED_MULTIPLES).map((size, { description }) =>
  /\b(minutes|seconds|grams)\b.*\b(whole|full) (hour|kg)/i.test(description)
    ? null
    : toPrecision(Number(size)),
);

const multiple = choice<Precision>(
  namedMultiple,
  wrapped`[multiple of] ${number.filter(({ isPercent }) => !isPercent)}`.map((size) =>
    toPrecision(size.value),
  ),
  minorUnits.map((size) => toPrecision(size / 100)),
  wrapped`[multiple of] ${cellField}`.map((size) => ({ multiple: size })),
);

export const decimalCount = choice(
  wrapped`${integer} (${DECIMALS})`,
  token(({ key }) => (/^\ddp$/.test(key) ? parseInt(key) : null)),
  phrase(`no (${DECIMALS})`).map(() => 0),
);

const digits = choice<Precision>(
  decimalCount.map((found) => ({ decimalCount: createNumberLiteral(found) })),
  wrapped`number of (${DECIMALS}) [given] in ${cellField}`.map((found) => ({
    decimalCount: found,
  })),
  wrapped`${integer} (significant (figures|digits)|sig (figs|fig)|sf)`.map((significantCount) => ({
    significantCount,
  })),
);

const precision = choice(
  wrapped`(to|at|with) ${digits}`,
  wrapped`to (nearest|closest) ${multiple}`,
  wrapped`to [a|an] ${namedMultiple}`,
  wrapped`to [a] ${pattern`multiple of ${multiple}`.map(([found]) => found)}`,
);

function round(input: Value, direction: Direction, target: Precision): Calculation {
  const name = DIGIT_FUNCTIONS[direction];
  if ('decimalCount' in target) {
    return { ...callFunction('number', name, [input, target.decimalCount]), supportsArrays: true };
  }
  if ('significantCount' in target) {
    const decimals = computeNumber`${target.significantCount - 1}-INT(LOG10(ABS(${input})))`;
    return callFunction('number', name, [input, decimals]);
  }

  if (direction === 'up') return computeNumber`CEILING(${input},${target.multiple})`;
  if (direction === 'down') return computeNumber`FLOOR(${input},${target.multiple})`;
  // MROUND gives an error for a negative number.
  return computeNumber`ROUND(${input}/${target.multiple},0)*${target.multiple}`;
}

/** These store a fraction or a date serial, so rounding them ignores the displayed unit. */
const SCALED_LABELS = /\b(time|timestamp|date|duration|percent|percentage)$/;

const WHOLE_NUMBER: Precision = { decimalCount: createNumberLiteral(0) };

function toStep(direction: Direction, target: Precision = WHOLE_NUMBER): Step {
  return createNumericStep((input) => {
    if (hasTrait(input, 'roundedUp'))
      return direction === 'up' && target === WHOLE_NUMBER ? input : null;
    if (hasTrait(input, 'roundedDown'))
      return direction === 'down' && target === WHOLE_NUMBER ? input : null;
    // "One decimal" of a percentage could refer to the fraction or to the displayed figure.
    if (input.kind === 'calculation' && input.type === 'percent') return null;

    const rounded = deferValue('number', [input], (scope) => {
      assertValid(
        !SCALED_LABELS.test(getLabelText(input, scope)),
        'a field that displays another number than it stores',
      );
      return acceptOptions(round(input, direction, target), `rounds ${direction}`);
    });
    return withTrait(rounded, 'rounded');
  });
}

const direction = phraseTable({ up: '[always] (up|upwards)', down: '[always] (down|downwards)' });

/** What follows "round": "down to the nearest 100". */
const manner = choice(
  wrapped`[off] ${precision}`.map((target) => toStep('nearest', target)),
  pattern`${direction} ${optional(precision)}`.map(([way, target]) => toStep(way, target)),
  pattern`${precision} [,] [rounding|rounded] ${direction}`.map(([target, way]) =>
    toStep(way, target),
  ),
  wrapped`[up] to next [highest] ${multiple}`.map((target) => toStep('up', target)),
  wrapped`down to (previous|last|next lowest) ${multiple}`.map((target) => toStep('down', target)),
);

const FRACTION =
  '(decimal|decimals|decimal (places|part)|digits after [decimal] point|cents|pence|fraction)';

/** "The decimal point" and "the cents sign" are characters, not the fraction. */
const beforeNoSymbol = lookahead(
  (next) => !/^(point|separator|comma|dot|mark|sign|symbol|bar|slash)s?$/.test(next?.key ?? ''),
);

export const rounding = mergeCategories(
  {
    requests: [
      pattern`[always] round [off] ${value} ${manner}`.map(([input, apply]) => apply(input)),
      pattern`[always] round ${direction} ${value} ${optional(precision)}`.map(
        ([way, input, target]) => toStep(way, target)(input),
      ),
      pattern`(truncate|chop|cut [off]) ${value} [off] ${precision}`.map(([input, target]) =>
        toStep('down', target)(input),
      ),
    ],
    decisions: [wrapped`round [off] ${value} [off]`.map(toStep('nearest')).withCost(3)],
    steps: [
      wrapped`(truncate|truncated|cut off) [${IT}] ${precision}`.map((target) =>
        toStep('down', target),
      ),
      choice(precision, digits)
        .map((target) => toStep('nearest', target))
        .withCost(1),
    ],
  },
  defineStep(wrapped`[always] (round|rounded|rounding) [${IT}|total] ${manner}`),
  defineCommand(
    pattern`(drop|remove|chop off|cut off|get rid of|lose|strip [off]) ${FRACTION} ${beforeNoSymbol}`.map(
      () => toStep('down'),
    ),
    'from|of|off|in|on',
  ),
  defineNoun(phrase('(whole number|integer) (part|portion)').map(() => toStep('down'))),
  defineNoun(
    phrase('(decimal|fractional|cents) (part|portion)').map(() =>
      createNumericStep((input) => computeNumber`${input}-TRUNC(${input})`),
    ),
  ),
  defineOptions({
    'rounds nearest':
      '(normal|standard|regular|ordinary) rounding|up or down|(halves|halfway) (round|rounds|go|goes) up',
    'rounds up': 'exact multiples (stay|remain) [same|as they are|put]|always up|(never|not) down',
    'rounds down':
      '(no|without [any]) rounding [up]|(do not|never) round [it] [up]|always down|(never|not) up',
  }),
);
