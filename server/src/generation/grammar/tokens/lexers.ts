import type { Notation } from '../../../formula/notation.ts';
import { toColumnIndex } from '../../../formula/syntax/columnLetters.ts';
import type { TokenContent } from './token.ts';

type Groups = Partial<Record<string, string>>;

export interface Lexer {
  /** Sticky, so that it matches only at the current offset. */
  pattern: RegExp;
  /** Returns null to pass the text on to the next lexer. */
  readContent(groups: Groups, notation: Notation): TokenContent | null;
}

const WORD_END = String.raw`(?![\p{L}\p{N}_])`;
const COLUMN = '[a-z]{1,2}';
const ROW = String.raw`[1-9]\d{0,5}`;
const SHEET_PREFIX = String.raw`(?:(?:['‘’](?<quotedSheet>[^'‘’]+)['‘’]|(?<sheet>[\p{L}\p{N}_]+))(?:!|::))?`;
const MAGNITUDES: Partial<Record<string, number>> = { k: 1e3, m: 1e6, mil: 1e6, bn: 1e9 };
const TWO_DIGIT_YEAR_PIVOT = 50;

const CURRENCY = '(?<currency>[$€£¥] ?)?';
const DIGITS = String.raw`(?<digits>\d+(?:[.,]\d+)*|(?<![\p{L}\p{N}.])\.\d+)`;
/** A unit that touches its number, as in "5kg", becomes a token of its own. */
const BEFORE_UNIT = `(?=(?:kg|g|km|lbs?|hrs?|h|x)${WORD_END})`;
const NUMBER_END = `(?:(?<percent> ?%)|(?<magnitude>k|mil|m|bn)?(?:[€£]|${WORD_END})|${BEFORE_UNIT})`;

function createLexer(source: string, readContent: Lexer['readContent']): Lexer {
  return { pattern: new RegExp(source, 'iuy'), readContent };
}

function readReference(groups: Groups): TokenContent | null {
  const { firstColumn = '', lastColumn = firstColumn, firstRow, lastRow } = groups;
  const isCell = groups.lastColumn === undefined;
  const area = {
    sheetName: groups.quotedSheet ?? groups.sheet ?? null,
    firstColumn: toColumnIndex(firstColumn.toUpperCase()),
    lastColumn: toColumnIndex(lastColumn.toUpperCase()),
    firstRow: firstRow ? Number(firstRow) : null,
    lastRow: (isCell ? Number(firstRow) : Number(lastRow)) || null,
    isFixed: isCell && Boolean(groups.rowAnchor),
  };
  const isReversed =
    area.firstColumn > area.lastColumn || (area.firstRow ?? Infinity) > (area.lastRow ?? Infinity);
  return isReversed ? null : { kind: 'reference', area };
}

export function isValidDate(year: number, month: number, day: number): boolean {
  const date = new Date(Date.UTC(year, month - 1, day));
  return year >= 1900 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

function readDate(year: number, month: number, day: number): TokenContent {
  return isValidDate(year, month, day) ? { kind: 'date', year, month, day } : { kind: 'ambiguous' };
}

function readRegionalDate(groups: Groups): TokenContent {
  const first = Number(groups.first);
  const second = Number(groups.second);
  let year = Number(groups.year);
  if (year < 100) year += year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;

  // Only regions that put the day first separate the parts with points.
  if (first > 12 || first === second || groups.separator === '.') {
    return readDate(year, second, first);
  }
  return second > 12 ? readDate(year, first, second) : { kind: 'ambiguous' };
}

function readTime(groups: Groups): TokenContent | null {
  const minute = Number(groups.minute ?? 0);
  const meridiem = groups.meridiem?.toLowerCase();
  let hour = Number(groups.hour);
  if (meridiem) hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0);

  const isTime = (groups.minute ?? meridiem) !== undefined && hour < 24 && minute < 60;
  return isTime ? { kind: 'time', hour, minute } : null;
}

/** Returns null if `digits` is a list such as "1,2,3", and NaN if it has two readings. */
function parseDigits(digits: string, notation: Notation): number | null {
  const usesDecimalComma = notation.decimalMark === 'comma';
  if (usesDecimalComma && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return NaN;
  // A fraction is rarely typed with a trailing zero, so "1.500" can be 1500 in any notation.
  if (/^[1-9]\d{0,2}\.\d\d0$/.test(digits)) return NaN;
  if (/^(\d*\.)?\d+$/.test(digits)) return Number(digits);
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(digits)) return Number(digits.replaceAll(',', ''));
  if (/^\d+,\d+$/.test(digits)) return usesDecimalComma ? Number(digits.replace(',', '.')) : NaN;
  return null;
}

function readNumber(groups: Groups, notation: Notation): TokenContent | null {
  const parsed = parseDigits(groups.digits ?? '', notation);
  if (parsed === null) return null;
  // Without a currency, "5m" can also be metres or minutes.
  const hasUnclearMagnitude = groups.magnitude?.toLowerCase() === 'm' && !groups.currency;
  if (Number.isNaN(parsed) || hasUnclearMagnitude) return { kind: 'ambiguous' };

  const isPercent = groups.percent !== undefined;
  const scale = isPercent ? 0.01 : (MAGNITUDES[groups.magnitude?.toLowerCase() ?? ''] ?? 1);
  // A spreadsheet keeps 15 digits; rounding to them also removes the error of the multiplication.
  return { kind: 'number', value: Number((parsed * scale).toPrecision(15)), isPercent };
}

/** In order of priority. */
export const LEXERS: Lexer[] = [
  createLexer(String.raw`https?://[^\s"”]*[^\s"”.,;)]`, () => ({ kind: 'url' })),
  createLexer(
    String.raw`${SHEET_PREFIX}\$?(?<firstColumn>${COLUMN})(?:\$?(?<firstRow>${ROW}))?:\$?(?<lastColumn>${COLUMN})(?:\$?(?<lastRow>${ROW}))?${WORD_END}`,
    readReference,
  ),
  createLexer(
    String.raw`${SHEET_PREFIX}\$?(?<firstColumn>a?[a-z])(?<rowAnchor>\$)?(?<firstRow>${ROW})${WORD_END}`,
    readReference,
  ),
  // Numbers writes a whole column as `Rates::B`.
  createLexer(String.raw`(?<sheet>[\p{L}\p{N}_]+)::\$?(?<firstColumn>[a-z])${WORD_END}`, (groups) =>
    readReference({ ...groups, lastColumn: groups.firstColumn }),
  ),
  createLexer(String.raw`["“”„](?<content>[^"“”]*)["“”]`, ({ content = '' }) => ({
    kind: 'quoted',
    content,
  })),
  createLexer(
    String.raw`(?<![\p{L}\p{N}])['‘’](?<content>.*?)['‘’]${WORD_END}`,
    ({ content = '' }) => ({ kind: 'quoted', content }),
  ),
  createLexer(
    String.raw`(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)${WORD_END}`,
    ({ year, month, day }) => readDate(Number(year), Number(month), Number(day)),
  ),
  createLexer(
    String.raw`(?<first>\d\d?)(?<separator>[-/.])(?<second>\d\d?)\k<separator>(?<year>\d{4}|\d\d)${WORD_END}`,
    readRegionalDate,
  ),
  createLexer(
    String.raw`(?<hour>\d\d?)(?::(?<minute>\d\d))?(?: ?(?<meridiem>[ap]m))?${WORD_END}`,
    readTime,
  ),
  createLexer(String.raw`(?<digits>\d+)(?:st|nd|rd|th)${WORD_END}`, ({ digits }) => ({
    kind: 'ordinal',
    value: Number(digits),
  })),
  // Leading zeros and digits beyond the fifteenth survive only in text.
  createLexer(String.raw`(?:0\d+|\d{16,})${WORD_END}`, () => ({ kind: 'code' })),
  createLexer(`${CURRENCY}${DIGITS}${NUMBER_END}`, readNumber),
  createLexer(String.raw`(?<digits>\d+)(?=,)`, readNumber),
  createLexer(
    String.raw`[\w.+-]*@[\w-]+(?:\.[\w-]+)*|[\w-]*\.(?:com|org|net|edu|gov|io|co\.uk|pdf|csv|xlsx|jpg|png)${WORD_END}|(?<= )\.[a-z]{2,4}${WORD_END}|n/a${WORD_END}|#(?:n/a|div/0!?|value!?|ref!?)`,
    () => ({ kind: 'code' }),
  ),
  createLexer(
    String.raw`(?:2-way|w/o|(?:\p{L}+n['’]t|(?:i|it|we|they|that|there|what|who|how)['’]\p{L}+))${WORD_END}`,
    () => ({
      kind: 'word',
    }),
  ),
  createLexer(String.raw`['’]s${WORD_END}`, () => ({ kind: 'word' })),
  createLexer(
    String.raw`(?<word>(?:R&D|[\p{L}\p{N}_]+)(?:(?:(?<=[\p{L}\p{N}]{2})-(?![a-z]\d+${WORD_END})|-(?=\p{L}{2}|\d{3})|(?<=\p{L})-(?=\d)|['’](?=\p{L}{2}))[\p{L}\p{N}_]+)*)`,
    ({ word = '' }) => ({ kind: /\d/.test(word) ? 'code' : 'word' }),
  ),
  createLexer(String.raw`-->|->|=>|[<>!=]=|=<|<>|[^ ]`, () => ({ kind: 'symbol' })),
];
