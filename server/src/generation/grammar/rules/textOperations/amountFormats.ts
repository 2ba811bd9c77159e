import { choice, list } from '../../parser/combinators.ts';
import { wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { computeNumber, computeText } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { decimalCount } from '../math/rounding.ts';
import { defineForm, restrictStep } from '../operations.ts';
import { LIKE, rawText } from './rawTexts.ts';

// An amount as text. FIXED uses the separators of the user's region, unlike a TEXT format.

interface AmountFormat {
  currency?: string;
  isGrouped?: boolean;
  decimalCount?: number;
  isPercent?: boolean;
}

function formatAmount(amount: Value, format: AmountFormat & { decimalCount: number }): Value {
  const scaled = format.isPercent ? computeNumber`${amount}*100` : amount;
  const digits = format.isGrouped
    ? computeText`FIXED(${scaled},${format.decimalCount})`
    : computeText`FIXED(${scaled},${format.decimalCount},TRUE)`;
  if (format.isPercent) return computeText`${digits}&"%"`;
  return format.currency ? computeText`${format.currency}&${digits}` : digits;
}

/** "$1,200.50" shows every feature; "$12.50" does not show whether thousands are grouped. */
function readSample(sample: string): AmountFormat | null {
  const [, currency, digits, decimals = '', percentSign] =
    /^([$£€]?)([1-9][\d,]*|0)(?:\.(\d+))?(%?)$/.exec(sample) ?? [];
  if (!digits || (!currency && !percentSign && !digits.includes(','))) return null;
  return {
    ...(currency && { currency }),
    ...(digits.length > 3 && { isGrouped: digits.includes(',') }),
    ...(percentSign && { isPercent: true }),
    decimalCount: decimals.length,
  };
}

const feature = choice<AmountFormat>(
  phraseTable({
    $: '[a] (dollar|$) sign',
    '£': '[a] (pound|£) sign',
    '€': '[a] (euro|€) sign',
  }).map((currency) => ({ currency })),
  phrase('[a] (thousands|thousand) (comma|commas|separator|separators)|commas [for thousands]').map(
    () => ({ isGrouped: true }),
  ),
  phrase('[a] (percent|%) sign|(in|as [a]) (percent|percentage) [format]').map(() => ({
    isPercent: true,
  })),
  decimalCount.map((found) => ({ decimalCount: found })),
  wrapped`(${LIKE}) ${rawText}`.map(readSample),
);

/** Returns null if the features contradict each other or leave the decimals open. */
function toStep(features: AmountFormat[]): Step | null {
  const format = features.reduce((merged, next) => ({ ...merged, ...next }));
  const isConsistent = features.every((found) =>
    Object.entries(found).every(([key, stated]) => format[key as keyof AmountFormat] === stated),
  );
  const { decimalCount: count } = format;
  if (!isConsistent || count === undefined) return null;

  const isGrouped = format.isGrouped ?? format.currency !== undefined;
  return restrictStep(['number', 'percent'], (amount) =>
    formatAmount(amount, { ...format, isGrouped, decimalCount: count }),
  );
}

export const amountFormats = defineForm(
  wrapped`[currency|percentage|percent] (text|string) [,] [with] ${list(feature, wrapped`[,] [and|with] ${feature}`)}`.map(
    toStep,
  ),
);
