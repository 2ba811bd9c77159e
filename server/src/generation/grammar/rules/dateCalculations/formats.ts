import { hasTranslatedFormatCode } from '../../../../formula/rules/regionalText.ts';
import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeDate, computeNumber, computeText, deferValue } from '../../semantics/templates.ts';
import { createTextLiteral, type Value } from '../../semantics/values.ts';
import { MONTH_NAMES, WEEKDAY_NAMES } from '../../vocabulary/cellTexts.ts';
import { defineForm, mergeCategories, restrictStep } from '../operations.ts';
import { LIKE, rawText } from '../textOperations/rawTexts.ts';
import { createDateStep, moment } from './dateSteps.ts';

const ABBREVIATION_LENGTH = 3;
const MONTHS_PER_YEAR = 12;

function chooseName(index: Value, names: string[], length?: number): Value {
  const texts = names.map((spellings) => {
    const name = spellings.split('|')[0]?.slice(0, length) ?? '';
    return createTextLiteral(name.charAt(0).toUpperCase() + name.slice(1));
  });
  return callFunction('text', 'CHOOSE', [index, ...texts]);
}

/** Each format code through functions, which work in every language of Excel. */
const CODE_FORMULAS: Partial<Record<string, (date: Value) => Value>> = {
  yyyy: (date) => computeNumber`YEAR(${date})`,
  yy: (date) => computeText`RIGHT(YEAR(${date}),2)`,
  mmmm: (date) => chooseName(computeNumber`MONTH(${date})`, MONTH_NAMES),
  mmm: (date) => chooseName(computeNumber`MONTH(${date})`, MONTH_NAMES, ABBREVIATION_LENGTH),
  mm: (date) => computeText`TEXT(MONTH(${date}),"00")`,
  m: (date) => computeNumber`MONTH(${date})`,
  dddd: (date) => chooseName(computeNumber`WEEKDAY(${date},2)`, WEEKDAY_NAMES),
  ddd: (date) => chooseName(computeNumber`WEEKDAY(${date},2)`, WEEKDAY_NAMES, ABBREVIATION_LENGTH),
  dd: (date) => computeText`TEXT(DAY(${date}),"00")`,
  d: (date) => computeNumber`DAY(${date})`,
};

function splitFormat(format: string): string[] {
  return format.match(/([a-z])\1*|[^a-z]+/g) ?? [];
}

export function formatDate(date: Value, format: string, { reading }: Scope): Value {
  const isTranslated =
    reading.dialect.target === 'excel' &&
    hasTranslatedFormatCode(format, reading.notation.functionLanguage);
  if (!isTranslated) return computeText`TEXT(${date},${format})`;

  return splitFormat(format)
    .map((code) => CODE_FORMULAS[code]?.(date) ?? createTextLiteral(code))
    .reduce((left, right) => computeText`${left}&${right}`);
}

/** Null if `word` is none of `names`, and for "may", which is both a full and a short name. */
export function getNameLength(word: string, names: string[]): 'short' | 'full' | null {
  const fullName = names
    .map((spellings) => spellings.split('|')[0] ?? '')
    .find((name) => name.startsWith(word));
  if (!fullName || fullName.length === ABBREVIATION_LENGTH) return null;
  if (word === fullName) return 'full';
  return word.length === ABBREVIATION_LENGTH ? 'short' : null;
}

function getNameCode(word: string, names: string[], letter: string): string | null {
  const length = getNameLength(word, names);
  return length && letter.repeat(length === 'short' ? 3 : 4);
}

/** Returns null for "15 Mar", which does not show whether the fifth is "5" or "05". */
function getDayCode(digits: string, hasFullMonthName: boolean): string | null {
  if (digits.startsWith('0')) return 'dd';
  return digits.length === 1 || hasFullMonthName ? 'd' : null;
}

/** The format of a date such as "5 Mar 2024" or "2024-03", if it shows only one. */
function inferFormat(sample: string): string | null {
  const numeric = /^\d{4}([-/.])\d\d(\1\d\d)?$/.exec(sample);
  if (numeric) return ['yyyy', 'mm', ...(numeric[2] ? ['dd'] : [])].join(numeric[1]);

  const parts = sample.match(/[a-z]+|\d+|[^a-z\d]+/g) ?? [];
  const monthCode = parts.map((part) => getNameCode(part, MONTH_NAMES, 'm')).find(Boolean);
  const codes = parts.map((part, index) => {
    if (/^[ ,/-]+$/.test(part)) return part;
    if (/^(19|20)\d\d$/.test(part)) return 'yyyy';
    // After a month, "24" can be a day or a year.
    const isDay = /^\d\d?$/.test(part) && (index < parts.length - 1 || Number(part) < 10);
    if (isDay) return getDayCode(part, monthCode === 'mmmm');
    return getNameCode(part, MONTH_NAMES, 'm') ?? getNameCode(part, WEEKDAY_NAMES, 'd');
  });
  return monthCode && codes.length > 1 && !codes.includes(null) ? codes.join('') : null;
}

function readFormat(text: string): string | null {
  const format = text.toLowerCase();
  const codes = splitFormat(format);
  const isFormat =
    codes.length > 1 && codes.every((code) => code in CODE_FORMULAS || /^[ ,./-]+$/.test(code));
  if (isFormat) return format;

  // No format code gives "MAR".
  return /[A-Z]{3}/.test(text) ? null : inferFormat(format);
}

const format = rawText.map(readFormat);

const TEXT = '[a] (text [string]|string|label)';

/** "2025-Q1" or "Q1 2025". */
const quarterLabel = wrapped`(${LIKE}) ${rawText}`.map((sample) => {
  const [, before, after] = /^(?:\d{4}([ /-]?)Q[1-4]|Q[1-4]([ /-])\d{4})$/.exec(sample) ?? [];
  if (before === undefined && after === undefined) return null;

  return createDateStep('text', (date) => {
    const quarter = computeNumber`ROUNDUP(MONTH(${date})/3,0)`;
    return after === undefined
      ? computeText`YEAR(${date})&${`${before}Q`}&${quarter}`
      : computeText`"Q"&${quarter}&${after}&YEAR(${date})`;
  });
});

export const dateForm = choice(
  wrapped`[${TEXT}|month and year [text|label]] [,|\(] [${LIKE}|in [format|form]|formatted [as|like]|format] ${format} [format] [\)] [[,] as ${TEXT}|${TEXT}]`,
  phraseTable({ 'yyyy-mm-dd': `iso (format|date) [${TEXT}]` }),
).map((found) => createDateStep('text', (date, scope) => formatDate(date, found, scope)));

/** The positions of year, month and day in a text such as "20240315" or "15.03.2024". */
function findDateLayout(sample: string): string | null {
  if (/^(19|20)\d\d(\D?)\d\d\2\d\d$/.test(sample))
    return sample.replace(/^\d{4}(\D?)\d\d\D?\d\d/, 'yyyy$1mm$1dd');

  const [, first, separator, second] = /^(\d\d)(\D?)(\d\d)\2(?:19|20)\d\d$/.exec(sample) ?? [];
  if (Number(first) > MONTHS_PER_YEAR) return `dd${separator}mm${separator}yyyy`;
  if (Number(second) > MONTHS_PER_YEAR) return `mm${separator}dd${separator}yyyy`;
  return /^(?=.*yyyy)(?=.*mm)(?=.*dd)[ymd./-]{8,10}$/.test(sample) ? sample : null;
}

/** Only a sample shows where the parts of the date are. */
const parseDate = restrictStep(['text'], (text) =>
  deferValue('date', [text], ({ reading }) => {
    const [layout, ...others] = reading
      .getFacts('sample')
      .map((sample) => findDateLayout(sample.text.toLowerCase()));
    assertValid(
      layout && others.every((other) => other === layout),
      'a date text of unknown layout',
    );

    const extract = (code: string): Value =>
      computeText`MID(${text},${layout.indexOf(code) + 1},${code.length})`;
    return computeDate`DATE(VALUE(${extract('yyyy')}),VALUE(${extract('mm')}),VALUE(${extract('dd')}))`;
  }),
);

const realDate = phrase('[real|proper|actual|normal] (date|dates)').map(() => parseDate);

const monthAndYear =
  pattern`(month and year|year and month|year and quarter|quarter and year|label) [from|of|for] ${moment} [,] [as] ${choice(dateForm, quarterLabel)}`.map(
    ([date, apply]) => apply(date),
  );

export const dateFormats = mergeCategories(
  { requests: [monthAndYear] },
  defineForm(wrapped`[${TEXT}|year and quarter|quarter and year] [,] ${quarterLabel}`),
  defineForm(dateForm),
  defineForm(realDate),
);
