import { choice, token, tokenRuns } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { createNumberLiteral, type NumberLiteral } from '../semantics/values.ts';
import { isReservedWord } from '../vocabulary/reservedWords.ts';
import { toSingular } from '../vocabulary/wordSet.ts';

const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

const CURRENCY = 'dollar|dollars|euro|euros|pound|pounds|quid|bucks|usd|eur|gbp';

/** Units that only repeat what a column holds. Days and hours have rules of their own. */
export const UNIT = `units|unit|items|item|points|point|pts|marks|stars|star|pieces|pcs|kg|kilos|g|grams
  |lb|lbs|km|miles|mile|degrees|steps|calories|people|guests|nights|orders|sales|credits|pages|kwh`;

const STEM_LENGTH = 3;
const TIME_UNIT = /^(day|week|month|year)s?$/;

/** A noun that only repeats the label of the number's column: "bedrooms in G2 ... 2 beds". */
const repeatedNoun = tokenRuns(({ tokens }, index) => {
  const noun = tokens[index];
  if (
    noun?.kind !== 'word' ||
    noun.isCapitalized ||
    noun.key.length < STEM_LENGTH ||
    isReservedWord(noun.key) ||
    TIME_UNIT.test(noun.key)
  )
    return [];

  const stem = toSingular(noun.key);
  const isRepeated = tokens.some(
    (other, otherIndex) =>
      other.key.startsWith(stem) &&
      otherIndex !== index &&
      tokens[otherIndex - 1]?.kind !== 'number',
  );
  return isRepeated ? [{ result: true, tokenCount: 1, cost: 2 }] : [];
});

export const unit = choice(phrase(UNIT), repeatedNoun);

const unsignedNumber = token<NumberLiteral>((current) => {
  if (current.kind === 'number') {
    return { kind: 'number', value: current.value, isPercent: current.isPercent };
  }
  const wordValue = NUMBER_WORDS.indexOf(current.key);
  return wordValue >= 0 ? createNumberLiteral(wordValue) : null;
});

function scaleNumber({ value }: NumberLiteral, factor: number): NumberLiteral {
  return createNumberLiteral(Number((value * factor).toPrecision(15)));
}

const plainNumber = unsignedNumber.filter(({ isPercent }) => !isPercent);

const magnitude = choice(
  unsignedNumber,
  wrapped`${plainNumber} (percent|per cent)`.map((literal) => ({
    ...scaleNumber(literal, 0.01),
    isPercent: true,
  })),
  wrapped`${plainNumber} hundred`.map((literal) => scaleNumber(literal, 1e2)),
  wrapped`${plainNumber} (thousand|grand)`.map((literal) => scaleNumber(literal, 1e3)),
  wrapped`${plainNumber} million`.map((literal) => scaleNumber(literal, 1e6)),
  wrapped`${plainNumber} ${CURRENCY}`,
);

/** A hyphen is a sign only if it touches the number and not what precedes it. */
const sign = tokenRuns(({ tokens }, index) => {
  const [previous, hyphen, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isDetached = !previous || previous.kind === 'symbol' || previous.end < (hyphen?.start ?? 0);
  const isSign =
    hyphen?.key === '-' && hyphen.end === next?.start && isDetached && previous?.key !== ')';
  return isSign ? [{ result: true, tokenCount: 1 }] : [];
});

export const number = choice(
  magnitude,
  pattern`${sign} ${magnitude}`.map(([, literal]) => ({ ...literal, value: -literal.value })),
);

export const percentage = number.filter(({ isPercent }) => isPercent);

/** A whole number from 0 up, in digits or as a word. */
export const integer = plainNumber.map(({ value }) => (Number.isInteger(value) ? value : null));

/** "2nd" or "second", as its number. */
export const ordinal = token((current) => {
  if (current.kind === 'ordinal') return current.value || null;
  return ORDINAL_WORDS.indexOf(current.key) + 1 || null;
});
