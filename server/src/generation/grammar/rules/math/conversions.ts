import { choice } from '../../parser/combinators.ts';
import type { ParseInput, Parser } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createArgument, findRole, getLabelText } from '../../semantics/roles.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import { createImplicitField, type NumberLiteral, type Value } from '../../semantics/values.ts';
import { applyArithmetic } from '../arithmetic.ts';
import { field } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { number } from '../numbers.ts';
import { CONVERT, source } from '../operations.ts';
import { asNumber } from './numericSteps.ts';

interface Unit {
  names: string;
  dimension: string;
  /** In the smallest unit of its dimension. */
  size: number;
}

function listUnits(dimension: string, sizes: Record<string, number>): Unit[] {
  return Object.entries(sizes).map(([names, size]) => ({ names, dimension, size }));
}

/** Gallons, pints and tons are missing because their size depends on the country. */
const UNITS: Unit[] = [
  ...listUnits('length', {
    'mm|millimeter|millimeters|millimetre|millimetres': 1,
    'cm|centimeter|centimeters|centimetre|centimetres': 10,
    'meter|meters|metre|metres': 1000,
    'km|kms|kilometer|kilometers|kilometre|kilometres': 1_000_000,
    'inch|inches': 25.4,
    'foot|feet|ft': 304.8,
    'yard|yards': 914.4,
    'mile|miles': 1_609_344,
  }),
  ...listUnits('mass', {
    'gram|grams': 1,
    'kg|kgs|kilo|kilos|kilogram|kilograms': 1000,
    'ounce|ounces|oz': 28.349523125,
    'pound|pounds|lb|lbs': 453.59237,
  }),
  ...listUnits('volume', {
    'ml|milliliter|milliliters|millilitre|millilitres': 1,
    'liter|liters|litre|litres': 1000,
  }),
  ...listUnits('time', {
    'second|seconds|secs': 1,
    'minute|minutes|mins': 60,
    '[decimal] (hour|hours|hrs)': 3600,
  }),
  ...listUnits('period', {
    'yearly|annual|annually|per year': 1,
    'quarterly|per quarter': 4,
    'monthly|per month': 12,
  }),
  ...listUnits('money', { 'cent|cents': 1, 'dollar|dollars': 100 }),
  ...listUnits('temperature', {
    '[degrees|°] (celsius|centigrade)|(degrees|°) c': 1,
    '[degrees|°] fahrenheit|(degrees|°) f': 1.8,
  }),
];

const unit: Parser<Unit> = phraseTable(
  Object.fromEntries(UNITS.map(({ names }, index) => [index, names])),
).map((index) => UNITS[Number(index)] ?? null);

function countDigits(factor: number): number {
  return String(factor).replace(/^[0.]+/, '').length;
}

function applyDefinition(amount: Value, from: Unit, to: Unit): Value {
  if (from.dimension === 'temperature') {
    return to.size > from.size
      ? computeNumber`${amount}*9/5+32`
      : computeNumber`(${amount}-32)*5/9`;
  }
  // Of a factor and its inverse, the shorter one is the exact definition.
  const factor = Number((from.size / to.size).toPrecision(14));
  const divisor = Number((to.size / from.size).toPrecision(14));
  const isFactorExact =
    countDigits(factor) < countDigits(divisor) ||
    (countDigits(factor) === countDigits(divisor) && factor > 1);
  return isFactorExact && !(Number.isInteger(divisor) && divisor > 1)
    ? computeNumber`${amount}*${factor}`
    : computeNumber`${amount}/${divisor}`;
}

function getFactorRole(from: Unit, to: Unit): string {
  return `factor from ${from.names} to ${to.names}`;
}

/** A price per kg scales inversely, and an area by the square. */
const DERIVED_LABELS = /\b(per|price|cost|rate|pace|area|fluid)\b/;

/** A factor that the description states replaces the exact one. */
function convert(input: Value, from: Unit, to: Unit): Value | null {
  if (from.dimension !== to.dimension || from === to) return null;

  const amount = asNumber(input);
  return deferValue('number', [amount], (scope) => {
    const isDerivedUnit = DERIVED_LABELS.test(getLabelText(amount, scope));
    assertValid(
      !isDerivedUnit || ['money', 'period'].includes(from.dimension),
      'a quantity that does not scale with its unit',
    );

    const factor = findRole(getFactorRole(from, to), null, scope);
    if (factor) return computeNumber`${amount}*${factor}`;

    const divisor = findRole(getFactorRole(to, from), null, scope);
    return divisor ? computeNumber`${amount}/${divisor}` : applyDefinition(amount, from, to);
  });
}

/** "Convert the miles in A2 to km": the label of the field names its unit. */
function convertByLabel([input, to]: readonly [Value, Unit]): Value {
  return deferValue('number', [input], (scope) => {
    const words = getLabelText(input, scope).split(' ');
    // "Monthly salary" has its unit first, and "distance miles" last.
    const from = UNITS.find(
      ({ names, dimension }) =>
        dimension === to.dimension &&
        names
          .split('|')
          .some((name) => name === words[0] || name.split(/[() ]/).includes(words.at(-1) || '|')),
    );
    const converted = from && convert(input, from, to);
    assertValid(converted, 'a conversion from an unknown unit');
    return converted;
  });
}

/** Without a second unit in the description, no label can name the one to convert from. */
function mentionsOtherUnit(to: Unit, { tokens }: ParseInput): boolean {
  const others = UNITS.filter((other) => other !== to && other.dimension === to.dimension);
  return others.some(({ names }) =>
    tokens.some(({ key }) => names.split(/[|() ]/).includes(key) && key !== 'per'),
  );
}

const targetUnit = unit.filter(mentionsOtherUnit);

const TO = 'to|into|in|as|->';
const sourceUnit = choice(
  wrapped`[from|in|as|is in|is|which is in|is a (temperature|weight|distance|length) in] ${unit}`,
  wrapped`\( [in] ${unit} \)`,
);

const statedFactor = choice(
  pattern`[use|using|at|where] (1|one|a) ${unit} (=|is|equals) ${number} ${unit}`,
  pattern`[use|using|at|there are] ${number} ${unit} (per|in a|in an|to a|to) ${unit}`.map(
    ([factor, to, from]): [Unit, NumberLiteral, Unit] => [from, factor, to],
  ),
).withFacts(([from, factor, to]) => createArgument(getFactorRole(from, to), factor));

export const conversions: Category = {
  remarks: [statedFactor],
  requests: [
    pattern`[${CONVERT}|treat] ${field} ${sourceUnit} [,|.] [[[and] (${CONVERT}|i (want|need)|what is) [it|that]] (${TO})] ${unit}`.map(
      ([input, from, to]) => convert(input, from, to),
    ),
    pattern`[${CONVERT}] ${unit} (${TO}) ${unit} (for|in|of|on|from) ${source}`.map(
      ([from, to, input]) => convert(input, from, to),
    ),
    pattern`[${CONVERT}] ${unit} in ${field} (${TO}) ${unit}`.map(([from, input, to]) =>
      convert(input, from, to),
    ),
  ],
  decisions: [
    // The stated operation makes the units irrelevant.
    pattern`[${CONVERT}] ${field} (to|into) ${freeLabel} (,|.|:|-|by) ${phraseTable({ '*': '(multiply|multiplying|times) [it] [by]', '/': '(divide|dividing) [it] by' })} ${number}`.map(
      ([amount, , operator, factor]) => applyArithmetic(operator, amount, factor),
    ),
    pattern`[${CONVERT}] ${source} (${TO}) [a] ${targetUnit} [amount|figure]`
      .map(convertByLabel)
      .withCost(2),
    wrapped`(${CONVERT}) (${TO}) ${targetUnit}`
      .map((to) => convertByLabel([createImplicitField('unknown'), to]))
      .withCost(2),
  ],
};
