import { createBinary, createCall, createNumber } from '../../../../formula/syntax/builders.ts';
import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { isSingleColumn, isSingleRow } from '../../semantics/areas.ts';
import { createLookup } from '../../semantics/compileLookup.ts';
import { compileRange, compileValue } from '../../semantics/compileValue.ts';
import type { Key } from '../../semantics/keyColumns.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getFieldType } from '../../semantics/resolveField.ts';
import { createScalar, type Field, type Value } from '../../semantics/values.ts';
import { compareWithZero, IS_FILLED } from '../complements.ts';
import { predicate } from '../conditions/predicates.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { type Category, complement } from '../nonterminals.ts';
import { integer, ordinal } from '../numbers.ts';

const line = rangeField.filter(
  ({ area }) => area !== null && (isSingleColumn(area) || isSingleRow(area)),
);

/** `origin` is "sheet" for a row number, and "range" for a position that counts from its start. */
function findPosition({ value }: Key, range: Field, origin: 'sheet' | 'range'): Value {
  return createScalar('number', (scope) => {
    const rangeNode = compileRange(range, scope, 'wholeColumn');
    assertValid(rangeNode.type === 'reference', 'not a range');

    const position = createCall('MATCH', [compileValue(value, scope), rangeNode, createNumber(0)]);
    const offset = origin === 'sheet' ? (rangeNode.start.row?.index ?? 1) - 1 : 0;
    return offset === 0 ? position : createBinary('+', position, createNumber(offset));
  });
}

const keyInLine = pattern`${key} [is|appears|sits|first appears] [on|at|in] (in|within|on|of) ${line} [on|in]`;

const FILLED = '[not (blank|empty)|filled [in]]';
const ENTRY = '[value|entry|cell|thing|item|one] [entered|typed|filled in]';

/** "The last date" is more likely the latest one. */
const entryLine = wrapped`${FILLED} ${ENTRY} [in|of|from] ${line}`.filter(
  (range) => getFieldType(range) !== 'date' && !/^name/.test(range.label?.text ?? ''),
);

function findEntry(range: Field, occurrence: 1 | 'last'): Value {
  return createLookup({
    query: { values: [range], condition: IS_FILLED.apply(range) },
    occurrence,
  });
}

const firstOrLast = choice<1 | 'last'>(
  phrase('first').map(() => 1),
  phrase('last').map(() => 'last'),
);

export const positions: Category = {
  operands: [
    choice(
      wrapped`row [number] (of|for|where) ${keyInLine}`,
      wrapped`(what|which) row [number] [is|does|has] ${keyInLine}`,
      pattern`[in|on] (what|which) row [number] (in|of) ${line} (has|contains|is) ${key} [in|on]`.map(
        ([range, found]): [Key, Field] => [found, range],
      ),
    )
      .filter(([, { area }]) => area !== null && isSingleColumn(area))
      .map(([found, range]) => findPosition(found, range, 'sheet')),
    choice(
      wrapped`column number (of|for|where) ${keyInLine}`,
      wrapped`(what|which) column number [is|has] ${keyInLine}`,
    )
      .filter(([, { area }]) => area?.firstColumn === 1 && isSingleRow(area))
      .map(([found, range]) => findPosition(found, range, 'range')),
    wrapped`(position of|what position is) ${keyInLine}`.map(([found, range]) =>
      findPosition(found, range, 'range'),
    ),
    pattern`${firstOrLast} ${choice(
      complement,
      phrase('not zero').map(() => compareWithZero('<>')),
    )} ${ENTRY} [in|of|from] ${line}`.map(([occurrence, found, range]) =>
      createLookup({ query: { values: [range], condition: found.apply(range) }, occurrence }),
    ),
    pattern`[value|cell|number] (in|at) ${choice(wrapped`row ${integer}`, wrapped`${ordinal} row`)} [,|and] ${choice(wrapped`column ${integer}`, wrapped`${ordinal} column`)} (of|in) ${rangeField.filter(({ area }) => area !== null && area.firstRow !== null)}`.map(
      ([row, column, block]) =>
        createScalar('unknown', (scope) =>
          createCall('INDEX', [
            compileRange(block, scope, 'wholeColumn'),
            createNumber(row),
            createNumber(column),
          ]),
        ),
    ),
    pattern`${firstOrLast} ${ENTRY} [in|of|from] ${line} (that|which) ${predicate.filter(({ type }) => type !== 'text')}`.map(
      ([occurrence, range, found]) =>
        createLookup({ query: { values: [range], condition: found.apply(range) }, occurrence }),
    ),
    wrapped`(last|final|bottom) ${entryLine}`.map((range) => findEntry(range, 'last')).withCost(1),
    wrapped`first (not (blank|empty)|filled [in]) ${ENTRY} (in|of|from) ${line}`.map((range) =>
      findEntry(range, 1),
    ),
    pattern`${ordinal} ${ENTRY} [in|of|from] ${line.filter(({ area }) => area?.firstRow !== null)}`
      .map(([position, range]) =>
        createScalar('unknown', (scope) =>
          createCall('INDEX', [compileRange(range, scope, 'wholeColumn'), createNumber(position)]),
        ),
      )
      .withCost(3),
  ],
};
