import { choice, list } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { assertUnambiguous } from '../../semantics/Reading.ts';
import { type Calculation, createTextLiteral, type Value } from '../../semantics/values.ts';
import { dateForm } from '../dateCalculations/formats.ts';
import { type Category, operand } from '../nonterminals.ts';
import { integer } from '../numbers.ts';
import { cellField, forbidWord } from '../operations.ts';
import { concatenate } from './concatenation.ts';
import { letterCase } from './letterCase.ts';
import { padStep } from './numberFormats.ts';
import { textPart } from './parts.ts';
import { delimiter, explicitText, symbol } from './rawTexts.ts';

// A text spelled out piece by piece: "the first 3 letters of C2, then a dash, then B2".

export const JOIN =
  'join|joins|joining|combine|combines|combining|concatenate|concatenates|concat|merge|stick|glue|string|put together|textjoin';

const THEN = '[,] ([and] then|followed by|&)';
const MAX_REPEAT_COUNT = 20;

interface Piece {
  value: Value;
  /** True if a letter case follows it directly. */
  hasCase?: boolean;
}

export const joinedValue = operand.filter((found) => found.kind !== 'number');

const repeatedSymbol =
  pattern`${integer.filter((times) => times > 1 && times <= MAX_REPEAT_COUNT)} ${symbol}`.map(
    ([times, { value }]) => createTextLiteral(value.repeat(times)),
  );

export const literalPiece = choice<Value>(delimiter, repeatedSymbol, explicitText.withCost(1));

const piece = choice<Piece>(
  choice(joinedValue, literalPiece).map((value) => ({ value })),
  pattern`${joinedValue} ${choice(wrapped`[as|in] ${dateForm}`, padStep)}`
    .map(([input, apply]) => apply(input))
    .map((value) => ({ value })),
  pattern`${joinedValue} ${choice(letterCase, wrapped`\( ${letterCase} \)`)}`
    .map(([text, apply]) => apply(text))
    .map((value) => ({ value, hasCase: true }))
    .withCost(-1),
);

function isLiteral({ value }: Piece): boolean {
  return value.kind === 'text';
}

/** Without a text among them, "A2 plus B2" and "A2, B2" are no sequence. */
function isSequence(pieces: Piece[]): boolean {
  const hasText = pieces.some(
    (found) =>
      isLiteral(found) || (found.value.kind === 'calculation' && found.value.type === 'text'),
  );
  return hasText && !pieces.every(isLiteral);
}

function toCalculation(pieces: Piece[]): Calculation {
  const joined = concatenate(pieces.map(({ value }) => value));
  const isCaseAmbiguous =
    pieces.at(-1)?.hasCase && pieces.some((found) => !found.hasCase && !isLiteral(found));
  return {
    ...joined,
    compile(scope) {
      assertUnambiguous(!isCaseAmbiguous, 'a letter case for the last piece or for the whole text');
      return joined.compile(scope);
    },
  };
}

const laterPieces = list(
  wrapped`(${THEN}|,|+|plus) ${piece}`,
  wrapped`(${THEN}|,|+|plus|[,] and) ${piece}`,
);

const sequence = choice<Piece[]>(
  pattern`${piece} ${laterPieces.filter((found) => found.length > 1)}`
    .map(([first, rest]) => [first, ...rest])
    .filter(isSequence),
  pattern`${piece} [,] (followed by|&) ${piece}`,
  pattern`${piece} ([,] [and] then|+|plus) ${piece}`.filter(isSequence).withCost(1),
).map(toCalculation);

/** "Hide C2: four asterisks, then the last 4 digits". */
const maskedText =
  pattern`(hide|mask) ${cellField} (,|:|.|-|as|with|so it shows) [show|showing] ${literalPiece} ${THEN} [its] ${textPart}`.map(
    ([text, mask, apply]) => {
      const visible = apply(text);
      return visible && concatenate([mask, visible]);
    },
  );

/** In a conditional, "then" and commas separate its parts. */
const unconditionalSequence = forbidWord(/^(if|otherwise|else|where|when)$/, sequence);

export const sequences: Category = {
  requests: [wrapped`(${JOIN}) ${sequence}`, unconditionalSequence],
  decisions: [maskedText],
};
