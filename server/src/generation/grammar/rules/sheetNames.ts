import { choice, tokenRuns } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { wrapped } from '../parser/pattern.ts';
import type { Token } from '../tokens/token.ts';
import { isReservedWord } from '../vocabulary/reservedWords.ts';
import { quotedText } from './texts.ts';

const SHEET_WORDS = ['sheet', 'table'];
const MAX_WORD_COUNT = 3;

function isSheetNameWord({ kind, key, isCapitalized, startsSentence }: Token): boolean {
  if (kind === 'code' || kind === 'number' || /^q[1-4]$/.test(key)) return true;
  if (kind !== 'word' || key.length === 1 || SHEET_WORDS.includes(key)) return false;
  if (isCapitalized && !startsSentence) return true;
  return !isReservedWord(key) && !/^(second|first|main|current|new|separate)$/.test(key);
}

/** Words that can name a sheet. Those in lower case cost more. */
const unquotedSheetName = tokenRuns(({ tokens, description }, index) => {
  const words = tokens.slice(index, index + MAX_WORD_COUNT);

  return words.flatMap((last, offset) => {
    const run = words.slice(0, offset + 1);
    const isInterrupted = run.slice(1).some(({ omittedWord }) => omittedWord !== null);
    if (isInterrupted || !run.every(isSheetNameWord)) return [];

    const isLowerCase = run.some(({ kind, isCapitalized }) => kind === 'word' && !isCapitalized);
    const name = description.slice(words[0]?.start, last.end);
    return [{ result: name, tokenCount: run.length, cost: isLowerCase ? 2 * run.length : 0 }];
  });
});

const givenName = choice(
  quotedText.map(({ value }) => value),
  unquotedSheetName,
);

const numberedSheetName = tokenRuns(({ tokens, description }, index) => {
  const [first, second] = tokens.slice(index, index + 2);
  if (first && /^(sheet|table)\d+$/.test(first.key)) return [{ result: first.text, tokenCount: 1 }];

  const isNumbered = first && SHEET_WORDS.includes(first.key) && second?.kind === 'number';
  return isNumbered ? [{ result: description.slice(first.start, second.end), tokenCount: 2 }] : [];
});

function createSheetParser(noun: string): Parser<string> {
  return choice(
    wrapped`${givenName} ${noun}`,
    wrapped`[a|another|a (second|separate|different)|second|other] ${noun} (called|named) ${givenName}`,
    wrapped`(another|a (second|separate|different)|other) ${noun} \( ${givenName} \)`,
    wrapped`${noun} ${givenName.filter((name) => !/^\d+$/.test(name))}`.withCost(2),
  );
}

/** Only in Numbers is a table addressed like a sheet. */
export const sheetName = choice(
  createSheetParser('sheet'),
  createSheetParser('table').filter(
    (name, { dialect }) => dialect.target === 'numbers' && !/^\p{Ll}/u.test(name),
  ),
  numberedSheetName.filter((name, { dialect }) => {
    const isTable = /^table/i.test(name);
    // Excel and Sheets name their sheets "Sheet2", so "sheet 2" could be a name or a position.
    return dialect.target === 'numbers' ? isTable : !isTable && !name.includes(' ');
  }),
);

/** A sheet without the word "sheet", which only its position beside a column reveals. */
export const bareSheetName = givenName.filter((name) => /^\p{Lu}/u.test(name));
