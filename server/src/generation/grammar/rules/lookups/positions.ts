import { createBinary, createCall, createNumber } from '../../../../formula/syntax/builders.ts';
import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { isSingleColumn, isSingleRow } from '../../semantics/areas.ts';
import { getFieldType } from '../../semantics/bindings.ts';
import { createLookup } from '../../semantics/compileLookup.ts';
import { compileRange, compileValue } from '../../semantics/compileValue.ts';
import type { Predicate } from '../../semantics/conditions.ts';
import type { Key } from '../../semantics/keyColumns.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createScalar, type Field, type Value } from '../../semantics/values.ts';
import { createAggregate, HIGHEST, LOWEST } from '../aggregates.ts';
import { compareWithZero, IS_FILLED } from '../complements.ts';
import { predicate } from '../conditions/predicates.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { type Category, complement } from '../nonterminals.ts';
import { ordinal } from '../numbers.ts';
import { columnNumber, rowNumber } from './resultColumns.ts';

// Where a value is in a list, and which value is at a position.

const line = wrapped`[list] ${rangeField}`.filter(
  ({ area }) => area !== null && (isSingleColumn(area) || isSingleRow(area)),
);
const boundedField = rangeField.filter(({ area }) => area !== null && area.firstRow !== null);

/** `origin` is "sheet" for a row number, and "range" for a position that counts from its start. */
function findPosition([{ value }, range]: [Key, Field], origin: 'sheet' | 'range'): Value {
  return createScalar('number', (scope) => {
    const rangeNode = compileRange(range, scope, 'wholeColumn');
    assertValid(rangeNode.type === 'reference', 'not a range');

    const position = createCall('MATCH', [compileValue(value, scope), rangeNode, createNumber(0)]);
    const offset = origin === 'sheet' ? (rangeNode.start.row?.index ?? 1) - 1 : 0;
    return offset === 0 ? position : createBinary('+', position, createNumber(offset));
  });
}

const keyInLine = pattern`${key} [is|appears|sits|first appears] [on|at|in] (in|within|on|of) ${line} [on|in]`;

const rowOfKey = choice(
  pattern`(look up|find|match|search for) ${key} in ${line} [,] [and] (return|give [me]|tell me|show [me]) [its] row number`,
  wrapped`(row [number] (of|for|where)|(what|which) row [number] [is|does|has]) ${keyInLine}`,
  pattern`[in|on] (what|which) row [number] (in|of) ${line} (has|contains|is) ${key} [in|on]`.map(
    ([range, found]): [Key, Field] => [found, range],
  ),
).filter(([, { area }]) => area !== null && isSingleColumn(area));

/** From column A on, a column's number is also its position. */
const columnOfKey =
  wrapped`(column number (of|for|where)|(what|which) column number [is|has]) ${keyInLine}`.filter(
    ([, { area }]) => area?.firstColumn === 1 && isSingleRow(area),
  );

function findExtremeRow([name, range]: ['MAX' | 'MIN', Field]): Value {
  const value = createAggregate(name, { values: [range], condition: undefined });
  return findPosition([{ value, label: null }, range], 'sheet');
}

const rowOfExtreme =
  pattern`(row number of|(what|which) row [number] (is|has)) ${phraseTable({ MAX: HIGHEST, MIN: LOWEST })} [value|number] [in] ${line} [on|in]`
    .filter(([, { area }]) => area !== null && isSingleColumn(area))
    .map(findExtremeRow);

const positionOfKey = choice(
  rowOfExtreme,
  pattern`how far down ${line} is ${key}`.map(([range, found]) =>
    findPosition([found, range], 'range'),
  ),
  rowOfKey.map((parts) => findPosition(parts, 'sheet')),
  choice(columnOfKey, wrapped`(position of|what position is) ${keyInLine}`).map((parts) =>
    findPosition(parts, 'range'),
  ),
);

const FILLED = 'not (blank|empty)|filled [in]';
const ENTRY = '[value|entry|cell|thing|item|one] [entered|typed|filled in] [in|of|from]';

function findEntry(occurrence: 1 | 'last', found: Predicate, range: Field): Value {
  return createLookup({ query: { values: [range], condition: found.apply(range) }, occurrence });
}

const end = choice<1 | 'last'>(
  phrase('first').map(() => 1),
  phrase('last').map(() => 'last'),
);
const quality = choice(
  complement,
  phrase('not zero').map(() => compareWithZero('<>')),
);

/** "The last date" is more likely the latest one, and "the last name" a surname. */
const entryLine = line.filter(
  (range) => getFieldType(range) !== 'date' && !range.label?.text.startsWith('name'),
);

const endEntry = choice(
  wrapped`(last|final|bottom|rightmost|right most) [${FILLED}] ${ENTRY} ${entryLine}`
    .map((range) => findEntry('last', IS_FILLED, range))
    .withCost(1),
  wrapped`first ${FILLED} ${ENTRY} ${line}`.map((range) => findEntry(1, IS_FILLED, range)),
  pattern`${end} ${quality} ${ENTRY} ${line}`.map((parts) => findEntry(...parts)),
  pattern`${end} ${ENTRY} ${line} (that|which) ${predicate}`.map(([occurrence, range, found]) =>
    found.type === 'text' ? null : findEntry(occurrence, found, range),
  ),
);

function readAt(range: Field, indexes: number[]): Value {
  return createScalar('unknown', (scope) =>
    createCall('INDEX', [compileRange(range, scope, 'wholeColumn'), ...indexes.map(createNumber)]),
  );
}

const entryAt = choice(
  pattern`${ordinal} (${ENTRY}|(name|value|entry|item|one) [down] (in|on) list) ${line}`
    .map(([index, range]) => (range.area?.firstRow ? readAt(range, [index]) : null))
    .withCost(3),
  pattern`[value|cell|number] (in|at) ${rowNumber} [,|and] ${columnNumber} (of|in) ${boundedField}`.map(
    ([row, column, block]) => readAt(block, [row, column]),
  ),
);

export const positions: Category = { operands: [positionOfKey, endEntry, entryAt] };
