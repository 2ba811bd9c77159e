import { toColumnIndex } from '../../../formula/syntax/columnLetters.ts';
import { choice, lookahead, token, tokenRuns } from '../parser/combinators.ts';
import type { ParseInput } from '../parser/Parser.ts';
import { after, pattern, wrapped } from '../parser/pattern.ts';
import {
  type Area,
  createColumnArea,
  isCell,
  isSingleRow,
  type RowSpan,
} from '../semantics/areas.ts';
import type { Token } from '../tokens/token.ts';
import { integer, ordinal } from './numbers.ts';
import { bareSheetName, sheetName } from './sheetNames.ts';

const FIRST_CODE_COLUMN = 16;
const FIRST_CODE_ROW = 100;
const WORDS_AFTER_COLUMN =
  /^(is|are|has|holds|contains|equals|says|and|or|where|when|if|for|with|times|plus|minus|column|return|then|to|that|starts|ends|matches|but|not|does)$/;

const letterAfterColumn = token(({ kind, text }) =>
  kind === 'word' && /^([A-Za-z]|[A-H][A-Z]|a[a-l])$/.test(text)
    ? createColumnArea(toColumnIndex(text))
    : null,
);

/** True if "a", "i" or "I" is the article or the pronoun. */
function isWordNotLetter(tokens: Token[], index: number): boolean {
  const [previous, current, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const precedesWord = next?.kind === 'word' && !WORDS_AFTER_COLUMN.test(next.key);
  if (current?.text === 'I') return precedesWord && !/^(in|from|\(|of)$/.test(previous?.key ?? '');

  const usesCapitals = tokens.some(
    ({ text, startsSentence }) => /^([B-H]|[A-Z]\d.*)$/.test(text) && !startsSentence,
  );
  return precedesWord || usesCapitals || next?.kind === 'number';
}

const bareLetter = tokenRuns(({ tokens }, index) => {
  const text = tokens[index]?.kind === 'word' ? tokens[index].text : '';
  const canBeWord = /^[aiI]$/.test(text);
  if (!/^[A-Za-m]$/.test(text) || (canBeWord && isWordNotLetter(tokens, index))) return [];

  const cost = /[a-m]/.test(text) ? 1 + 2 * Number(canBeWord) : 0;
  return [{ result: createColumnArea(toColumnIndex(text)), tokenCount: 1, cost }];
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
  after(
    lookahead((next) => !isCodeLikeCell(next)),
    typedCell,
  ),
  after(lookahead(isCodeLikeCell), typedCell).withCost(8),
);

const TO = 'to|through|down to|across to|until';

const FROM_ROW = '(from|starting [from|at|in|on]) row';

export const rowSpan = choice<RowSpan>(
  choice(
    pattern`(rows|row|lines) ${integer} (${TO}|-|:) [row] ${integer}`,
    pattern`${FROM_ROW} ${integer} [,] ${TO} row ${integer}`,
  ).map(([firstRow, lastRow]) =>
    firstRow > 0 && firstRow < lastRow ? { firstRow, lastRow } : null,
  ),
  choice(
    wrapped`${FROM_ROW} ${integer} [down|downwards|on|onwards]`,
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

export const OWN_SHEET = '(this|current|same|main) (sheet|table)';

/** In "A2 and B2 of Table 2" and "A2 plus B2 from Table 2", the table can hold both cells. */
const CELL_PAIR_ON_SHEET =
  /\b[a-z]\d+( (and|or|plus|minus|less|times|x|over|to|from|with|(divided |multiplied )?by) | ?[-+*/×&,] ?)[a-z]\d+ (over )?(of|on|in|from) /i;

/** Also true for "the price in B2 plus the tax in C2 from Table 2", whose cells share a row. */
function maySheetCoverOtherCell(local: Area, { description, tokens }: ParseInput): boolean {
  const hasCellInSameRow = tokens.some(
    (current, index) =>
      current.kind === 'reference' &&
      isCell(current.area) &&
      current.area.sheetName === null &&
      current.area.firstRow === local.firstRow &&
      current.area.firstColumn !== local.firstColumn &&
      !/^(here|of|on|in|from)$/.test(tokens[index + 1]?.key ?? ''),
  );
  return hasCellInSameRow || CELL_PAIR_ON_SHEET.test(description);
}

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
    .filter(([local], input) => !maySheetCoverOtherCell(local, input))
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
