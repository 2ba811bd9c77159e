import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { isSingleColumn, isSingleRow, isVertical } from '../../semantics/areas.ts';
import { createLookup, type Lookup } from '../../semantics/compileLookup.ts';
import { type Condition, getTests } from '../../semantics/conditions.ts';
import {
  createAreaField,
  createImplicitField,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { rangeField } from '../fields.ts';
import { label } from '../labels.ts';
import { integer, ordinal } from '../numbers.ts';
import type { RowSearch } from './lookupSearches.ts';

// "... and return column C": the second half of a lookup.

export const RETURN = `return|returns|returning|give|gives|giving|get|gets|(bring|brings) [back|over|in|across]
  |pull [back|in|out|over|through|across]|pulls|show|shows|fetch|grab|output|display|tell|copy [over]
  |retrieve|fill in|[i] (want|need)|take|spit out|read|result [is]`;

export const MATCHING = `[me] [back] [its|their|that [person 's|row 's]|his|her]
  [matching|corresponding|associated]`;

const FROM = '[value|what is|whatever is] [in|from]';

const BESIDE = '(next to|beside) it|(from|in|on) (that|same) (row|line)';

const FROM_THAT_ROW = `[(from|in|on|for|of) (that|same|matching) (row|line)|next to it|beside it|for it
  |there|back|(under|below) it]`;

/** The returned column is never the subject of "for Acme". */
export const NO_SUBJECT = createImplicitField('unknown');

export function lookUp(
  result: Value,
  found: Condition,
  options: Omit<Lookup, 'query'> = {},
): Value {
  return createLookup({
    query: { values: [result], condition: found, subject: NO_SUBJECT },
    ...options,
  });
}

/** A plural asks for a list or a total. */
export const singularField = rangeField.filter(
  ({ label: name }) =>
    !name?.isPlural ||
    /\b(hours|points|miles|minutes|days|terms|credits|calories)$/i.test(name.text),
);

export const columnNumber = choice(
  wrapped`column [number|index] ${integer}`,
  wrapped`${ordinal} column`,
);
export const rowNumber = choice(wrapped`row ${integer}`, wrapped`${ordinal} row`);

export type ResultColumn =
  { field: Field } | { columnNumber: number } | { rowNumber: number } | { columnOffset: number };

function getTableColumn({ table }: RowSearch, position: number): Field | null {
  const columnIndex = (table?.firstColumn ?? 0) + position - 1;
  const isInTable = table && position > 0 && columnIndex <= table.lastColumn;
  return isInTable
    ? createAreaField({ ...table, firstColumn: columnIndex, lastColumn: columnIndex })
    : null;
}

/** The part of row `rowIndex` that lies under the searched headers. */
function getRowBelow({ condition: found, table }: RowSearch, rowIndex: number): Field | null {
  const [test] = getTests(found);
  const area = test?.subject.kind === 'field' ? test.subject.area : null;
  // In a table that starts below row 1, "row 3" can count from the sheet or from the table.
  const isUnambiguous = area && isSingleRow(area) && (!table || table.firstRow === 1);
  return isUnambiguous ? createAreaField({ ...area, firstRow: rowIndex, lastRow: rowIndex }) : null;
}

/** The column that lies `offset` columns to the right of the only searched one. */
function getOffsetColumn({ condition: found }: RowSearch, offset: number): Field | null {
  const area = found.kind === 'comparison' && found.subject.kind === 'field' && found.subject.area;
  if (!area || !isVertical(area) || area.firstColumn + offset < 1) return null;

  const columnIndex = area.firstColumn + offset;
  return createAreaField({ ...area, firstColumn: columnIndex, lastColumn: columnIndex });
}

function getResultField(search: RowSearch, column: ResultColumn): Field | null {
  if ('field' in column) return column.field;
  if ('columnOffset' in column) return getOffsetColumn(search, column.columnOffset);
  return 'columnNumber' in column
    ? getTableColumn(search, column.columnNumber)
    : getRowBelow(search, column.rowNumber);
}

export function completeLookup([search, column]: [RowSearch, ResultColumn]): Value | null {
  const result = getResultField(search, column);
  if (!result) return null;

  const { area } = result;
  const returnsRow = !search.table && area !== null && !isSingleColumn(area) && !isSingleRow(area);
  return lookUp(result, search.condition, { occurrence: search.occurrence, returnsRow });
}

const bareColumn = rangeField.filter(({ area, label: name }) => area !== null && name === null);

/** "the price next to it in C", "the phone number, which is over in C". */
const distantField =
  pattern`${label} (${BESIDE}|[,] (which|that) is [over|back]|over|back) (in|from) ${bareColumn}`
    .map(([name, found]): Field => ({ ...found, label: name }))
    .withCost(1);

const columnOffset =
  pattern`(value|cell|number|what is|whatever is) ${optional(wrapped`${integer} (column|columns|cell|cells)`)} (to|on) [its] ${phraseTable({ right: 'right', left: 'left' })} [of it]`.map(
    ([count = 1, side]) => ({ columnOffset: side === 'right' ? count : -count }),
  );

const resultColumn = choice<ResultColumn>(
  columnOffset,
  distantField.map((found) => ({ field: found })),
  wrapped`${FROM} ${rangeField}`.map((found) => ({ field: found })),
  pattern`${optional(label)} [,] ${FROM} [\(] ${columnNumber} [\)]`.map(([, position]) => ({
    columnNumber: position,
  })),
  pattern`${optional(label)} ${FROM} [of] ${rowNumber}`.map(([, position]) => ({
    rowNumber: position,
  })),
);

export const returnClause = wrapped`[,|.|->] [and|then|and then|to] [${RETURN}] ${MATCHING} ${resultColumn} ${FROM_THAT_ROW}`;
