import { toColumnIndex } from '../../../formula/syntax/columnLetters.ts';
import { choice, lookahead, token, tokenRuns } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import {
  type Area,
  createColumnArea,
  isCell,
  isSingleRow,
  type RowSpan,
} from '../semantics/areas.ts';
import type { Token } from '../tokens/token.ts';
import { isReservedWord } from '../vocabulary/reservedWords.ts';
import { integer, ordinal } from './numbers.ts';
import { quotedText } from './texts.ts';

const FIRST_CODE_COLUMN = 16;
const FIRST_CODE_ROW = 100;
const WORDS_AFTER_COLUMN =
  /^(is|are|has|holds|contains|equals|says|and|or|where|when|if|for|with|times|plus|minus|column|return|then|to|that|starts|ends|matches|but|not|does)$/;
const SHEET_WORDS = ['sheet', 'table'];
const MAX_SHEET_NAME_WORD_COUNT = 3;

const letterAfterColumn = token(({ kind, text }) =>
  kind === 'word' && /^([A-Za-z]|[A-H][A-Z]|a[a-l])$/.test(text)
    ? createColumnArea(toColumnIndex(text))
    : null,
);

/** "A" and "I" are words too, and so is any lower-case letter where columns have capitals. */
const bareLetter = tokenRuns(({ tokens }, index) => {
  const [current, next] = tokens.slice(index, index + 2);
  if (current?.kind !== 'word' || !/^[A-Za-m]$/.test(current.text)) return [];

  const usesCapitals = tokens.some(
    ({ text, startsSentence }) => /^([B-H]|[A-Z]\d.*)$/.test(text) && !startsSentence,
  );
  const isLowerCase = current.text === current.key;
  const canBeWord = current.key === 'i' || current.text === 'a';
  const precedesWord = next?.kind === 'word' && !WORDS_AFTER_COLUMN.test(next.key);
  const isPronoun =
    canBeWord &&
    precedesWord &&
    (isLowerCase || !/^(in|from|\(|of)$/.test(tokens[index - 1]?.key ?? ''));
  if (
    isPronoun ||
    (isLowerCase && usesCapitals && canBeWord) ||
    (current.text === 'a' && next?.kind === 'number')
  )
    return [];

  const cost = isLowerCase ? 1 + 2 * Number(canBeWord) : 0;
  return [{ result: createColumnArea(toColumnIndex(current.text)), tokenCount: 1, cost }];
});

/** "Col2" of a query is column B only if its data starts in column A. */
const numberedColumn = choice(
  wrapped`[its] ${ordinal} column`,
  wrapped`[its] column ${integer}`,
  token(({ key }) => (/^col\d+$/.test(key) ? Number(key.slice('col'.length)) : null)),
)
  .filter((_, { tokens }) => {
    const table = tokens.find((found) => found.kind === 'reference' && !isCell(found.area));
    return (
      tokens.some(({ key }) => key === 'query') &&
      table?.kind === 'reference' &&
      table.area.firstColumn === 1
    );
  })
  .map((index) => (index > 0 ? createColumnArea(index) : null));

export const column = choice(
  numberedColumn,
  bareLetter,
  wrapped`[whole|entire] column ${letterAfterColumn}`,
  wrapped`${bareLetter} column`,
);

const typedReference = token((current) => (current.kind === 'reference' ? current.area : null));

/** Few sheets reach column P or keep an input below row 99, but many codes look so: P1, Q3, A100. */
export function isCodeLikeCell(current: Token | undefined): boolean {
  if (current?.kind !== 'reference' || !isCell(current.area) || /[$!:]/.test(current.text))
    return false;
  return (
    current.area.firstColumn >= FIRST_CODE_COLUMN || (current.area.firstRow ?? 0) >= FIRST_CODE_ROW
  );
}

const typedCell = typedReference.filter(isCell);

export const cell = choice(
  wrapped`cell ${typedCell}`,
  pattern`${lookahead((next) => !isCodeLikeCell(next))} ${typedCell}`.map(([, found]) => found),
  pattern`${lookahead(isCodeLikeCell)} ${typedCell}`.map(([, found]) => found).withCost(8),
);

const TO = 'to|through|down to|across to|until';

export const rowSpan = choice<RowSpan>(
  pattern`(rows|row|lines) ${integer} (${TO}|-|:) [row] ${integer}`.map(([firstRow, lastRow]) =>
    firstRow > 0 && firstRow < lastRow ? { firstRow, lastRow } : null,
  ),
  pattern`(from|starting [from|at|in|on]) row ${integer} [,] (${TO}) row ${integer}`.map(
    ([firstRow, lastRow]) => (firstRow > 0 && firstRow < lastRow ? { firstRow, lastRow } : null),
  ),
  choice(
    wrapped`(from|starting [from|at|in|on]) row ${integer} [down|downwards|on|onwards]`,
    wrapped`row ${integer} (down|downwards|onwards|and below|to (end|bottom))`,
  ).map((firstRow) => (firstRow > 0 ? { firstRow, lastRow: null } : null)),
);

function spanAreas([first, last]: [Area, Area]): Area | null {
  const isOrdered =
    first.firstColumn <= last.firstColumn && (first.firstRow ?? 0) <= (last.firstRow ?? 0);
  return isOrdered
    ? { ...first, lastColumn: last.lastColumn, lastRow: last.lastRow, isFixed: false }
    : null;
}

/** "B2 to B12" is a range, but "add B2 to C2" is not: the cost lets the other reading win. */
const spelledRange = choice(
  pattern`[cells|range] ${cell} ${TO} ${cell}`.map(spanAreas).withCost(2),
  pattern`columns ${letterAfterColumn} (${TO}|-) ${letterAfterColumn}`.map(spanAreas),
  pattern`${column} (to|through) ${column}`.map(spanAreas).withCost(3),
  wrapped`${cell} (down|downwards|onwards|and below|to (end|bottom) [of column])`
    .map((start) => ({ ...start, lastRow: null }))
    .withCost(1),
  pattern`${column} [,] [in|for|from] ${rowSpan}`.map(([area, span]) => ({ ...area, ...span })),
  pattern`${column} \( ${rowSpan} \)`.map(([area, span]) => ({ ...area, ...span })),
  pattern`${rowSpan} (of|in) ${column}`.map(([span, area]) => ({ ...area, ...span })),
);

const localArea = choice(
  column,
  cell,
  wrapped`[whole|entire] [range|cells|column|columns|table|grid|block] ${typedReference.filter((area) => !isCell(area))}`,
  wrapped`row ${typedReference.filter(isSingleRow)}`,
  spelledRange,
);

/** Capitalized words, or one lower-case word, that can name a sheet. */
const unquotedSheetName = tokenRuns(({ tokens, description }, index) => {
  const words = tokens.slice(index, index + MAX_SHEET_NAME_WORD_COUNT);
  return words.flatMap((last, offset) => {
    const run = words.slice(0, offset + 1);
    const isName = run.every(({ kind, key, isCapitalized, startsSentence }) => {
      if (kind === 'code' || kind === 'number' || (kind === 'reference' && /^q[1-4]$/.test(key)))
        return true;
      if (kind !== 'word' || SHEET_WORDS.includes(key)) return false;
      return isCapitalized && !startsSentence
        ? key.length > 1
        : !isReservedWord(key) && key.length > 1;
    });
    const isLowerCase = run.some(({ kind, isCapitalized }) => kind === 'word' && !isCapitalized);
    const isInterrupted = run.slice(1).some(({ omittedWord }) => omittedWord !== null);
    if (!isName || isInterrupted || /^(second|first|main|current|new|separate)$/.test(last.text))
      return [];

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

export const OWN_SHEET = '(this|current|same|main) (sheet|table)';

function onSheet(area: Area, name: string): Area | null {
  return area.sheetName === null ? { ...area, sheetName: name } : null;
}

/** A cell, column or range, with its sheet if one is named. */
export const area = choice(
  localArea,
  wrapped`${localArea} (here|(on|in|of) ${OWN_SHEET})`,
  pattern`${localArea.filter((local) => !isCell(local))} (of|on|in|from|over (on|in)) ${sheetName}`.map(
    ([local, name]) => onSheet(local, name),
  ),
  // In "the price for B2 from the Prices sheet", the price is on that sheet and B2 is not.
  pattern`${cell} (of|on|in|from|over (on|in)) ${sheetName}`
    .map(([local, name]) => onSheet(local, name))
    .withCost(4),
  pattern`${sheetName} ['s|,|:|in] ${localArea}`.map(([name, local]) => onSheet(local, name)),
);

/** "Prices column A". Elsewhere than in a lookup, such a word is more likely a label. */
export const areaOnBareSheet = choice(
  pattern`${bareSheetName} column ${letterAfterColumn}`.map(([name, local]) =>
    onSheet(local, name),
  ),
  pattern`${localArea} (of|on) ${bareSheetName}`.map(([local, name]) => onSheet(local, name)),
);
