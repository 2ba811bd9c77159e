import { createCall, createNumber } from '../../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../../formula/syntax/nodes.ts';
import { choice, optional, requireToken } from '../../parser/combinators.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import {
  type Area,
  isCell,
  isSameArea,
  isSingleColumn,
  isSingleRow,
  isVertical,
} from '../../semantics/areas.ts';
import { getBindings, getStatedAreas } from '../../semantics/bindings.ts';
import { compileRange, compileValue } from '../../semantics/compileValue.ts';
import type { Key } from '../../semantics/keyColumns.ts';
import { createLabel, findByLabel } from '../../semantics/labels.ts';
import { assertValid, type Reading } from '../../semantics/Reading.ts';
import type { Scope } from '../../semantics/scope.ts';
import { createAreaField, createScalar, type Value } from '../../semantics/values.ts';
import { MONTH_NAMES } from '../../vocabulary/cellTexts.ts';
import { functionName } from '../aggregates.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import type { Category } from '../nonterminals.ts';
import { RETURN, rowNumber } from './resultColumns.ts';

type Axis = 'row' | 'column';

/** A key, and what the description says about the axis that it belongs to. */
interface GridKey extends Key {
  axis?: Axis;
}

interface Grid {
  row: Area;
  column: Area;
  body: Area;
}

const MONTH_NAME = new RegExp(`^(${MONTH_NAMES.join('|')})$`, 'i');

function isHorizontal(area: Area): boolean {
  return isSingleRow(area) && !isCell(area);
}

function isBlock(area: Area): boolean {
  return !isSingleRow(area) && !isSingleColumn(area);
}

function findOnlyArea(areas: Area[], isAccepted: (area: Area) => boolean): Area | undefined {
  const [first, ...others] = areas.filter(isAccepted);
  assertValid(
    !first || others.every((other) => isSameArea(other, first)),
    'several ranges of one shape',
  );
  return first;
}

/** The row labels, the column headers and the cells between them, told apart by their shapes. */
function findGrid(reading: Reading): Grid {
  const areas = getStatedAreas(reading);
  const [row, column] = [findOnlyArea(areas, isVertical), findOnlyArea(areas, isHorizontal)];
  assertValid(row && column, 'no row labels and column headers');

  const sheetName =
    row.sheetName ?? column.sheetName ?? reading.takeFacts('sheet')[0]?.name ?? null;
  const body = {
    ...row,
    sheetName,
    firstColumn: column.firstColumn,
    lastColumn: column.lastColumn,
  };
  const block = findOnlyArea(areas, isBlock);
  assertValid(
    !block ||
      (block.lastColumn === body.lastColumn &&
        (row.lastRow === null || block.lastRow === row.lastRow)),
    'a block beside its labels',
  );
  return { row: { ...row, sheetName }, column: { ...column, sheetName }, body };
}

function toAxis(area: Area): Axis {
  return isVertical(area) ? 'row' : 'column';
}

function findAxis(found: GridKey, reading: Reading): Axis | undefined {
  const { axis, value } = found;
  const isMonth = value.kind === 'text' && MONTH_NAME.test(value.value);
  const label = found.label ?? (isMonth ? createLabel('month') : null);
  const ranges = getBindings(reading).filter(({ area }) => isVertical(area) || isHorizontal(area));
  const [range] = label ? findByLabel(label, ranges) : [];
  return axis ?? (range && toAxis(range.area));
}

function compileArea(area: Area, scope: Scope): FormulaNode {
  return compileRange(createAreaField(area), scope, 'wholeColumn');
}

function compilePosition({ value }: Key, area: Area, scope: Scope): FormulaNode {
  return createCall('MATCH', [
    compileValue(value, scope),
    compileArea(area, scope),
    createNumber(0),
  ]);
}

function compileGridLookup([first, second]: GridKey[], scope: Scope): FormulaNode {
  assertValid(first && second, 'fewer than two keys');
  const { reading } = scope;
  const grid = findGrid(reading);
  const [firstAxis, secondAxis] = [findAxis(first, reading), findAxis(second, reading)];
  assertValid(firstAxis !== secondAxis, 'keys without an axis each');

  const [rowKey, columnKey] =
    firstAxis === 'row' || secondAxis === 'column' ? [first, second] : [second, first];
  if (reading.isFunctionRequired('XLOOKUP')) {
    const column = createCall('XLOOKUP', [
      compileValue(columnKey.value, scope),
      compileArea(grid.column, scope),
      compileArea(grid.body, scope),
    ]);
    return createCall('XLOOKUP', [
      compileValue(rowKey.value, scope),
      compileArea(grid.row, scope),
      column,
    ]);
  }
  return createCall('INDEX', [
    compileArea(grid.body, scope),
    compilePosition(rowKey, grid.row, scope),
    compilePosition(columnKey, grid.column, scope),
  ]);
}

function getDeclaredKeys(reading: Reading): GridKey[] {
  const cells = getBindings(reading, ['declaration']).filter(({ area }) => isCell(area));
  assertValid(cells.length === 2, 'not two declared keys');
  return cells.map((cell) => ({ value: cell, label: cell.label }));
}

function lookUpInGrid(keys?: GridKey[]): Value {
  return createScalar('unknown', (scope) =>
    compileGridLookup(keys ?? getDeclaredKeys(scope.reading), scope),
  );
}

const axisName = phraseTable({
  row: 'row [label|name|header]',
  column: 'column [header|heading|name]|header|heading',
});
const axisField = rangeField.filter(
  ({ area }) => area !== null && (isVertical(area) || isHorizontal(area)),
);
const axisPlace = choice(
  wrapped`(in|down|across|along|from|against) ${axisField}`,
  wrapped`\( [in|down|across] ${axisField} \)`,
);
const MATCHES =
  '[is|=|matches|matching|equals|equal to|for|of|by|named|called|with|that matches|headed|labelled]';

const gridKey = choice<GridKey>(
  pattern`${optional(wrapped`${axisName} ${MATCHES}`)} ${key} ${optional(axisPlace)}`.map(
    ([axis, found, place]) => ({ ...found, axis: place?.area ? toAxis(place.area) : axis }),
  ),
  pattern`${key} (is|as|for) ${axisName}`.map(([found, axis]) => ({ ...found, axis })),
  pattern`${axisField} (is|=|matches|equals) ${key}`.map(([{ area }, found]) => ({
    ...found,
    axis: area ? toAxis(area) : undefined,
  })),
);

const gridKeys = pattern`${gridKey} (and|[,] and|,|in|on|for|x|by|at|under) ${gridKey}`;

const TWO_WAY = '(two|2) (way|d|dimensional) look up|(2d|matrix|grid) look up|index match match';

const gridResult = choice<unknown>(rangeField, phrase('value|number|figure|cell'));

/** The position of a header, for INDEX with a whole column as its result. */
const headedColumn = choice(
  pattern`(whichever|whatever|which) column (of|in) ${rangeField} ((has|with) header|is headed) ${optional(axisPlace)} [that] [i (typed|type|put) in|in|matching] ${key}`.map(
    ([, , found]) => found,
  ),
  pattern`column ${optional(wrapped`(of|in) ${rangeField}`)} (whose|where|with) (header|heading) ${optional(axisPlace)} ${MATCHES} ${key}`.map(
    ([, , found]) => found,
  ),
);

function aggregateHeadedColumn([name, header]: [string, Key]): Value {
  return createScalar('number', (scope) => {
    const areas = getStatedAreas(scope.reading);
    const [block, headers] = [findOnlyArea(areas, isBlock), findOnlyArea(areas, isHorizontal)];
    assertValid(block && headers?.firstColumn === block.firstColumn, 'no block under headers');

    const column = createCall('INDEX', [
      compileArea(block, scope),
      createNumber(0),
      compilePosition(header, headers, scope),
    ]);
    return createCall(name, [column]);
  });
}

/** "the figure in row 5 for the month in G1", with the months declared as a row of headers. */
function lookUpInRow([rowIndex, header]: [number, Key]): Value {
  return createScalar('unknown', (scope) => {
    const areas = getStatedAreas(scope.reading);
    const headers = findOnlyArea(areas, isHorizontal);
    assertValid(headers && !areas.some(isBlock), 'a row number that can count from a block');

    const row = { ...headers, firstRow: rowIndex, lastRow: rowIndex };
    return createCall('INDEX', [compileArea(row, scope), compilePosition(header, headers, scope)]);
  });
}

const rowResult = choice(
  wrapped`(value|number|figure|amount|what is) (in|from|on) ${rowNumber}`,
  wrapped`${rowNumber} (value|number|figure|amount)`,
);

/** Without a row of headers, these wordings would only crowd out the parses of other lookups. */
const withHeaderRange = requireToken(
  (current) => current.kind === 'reference' && isHorizontal(current.area),
);

export const gridLookups: Category = {
  operands: [
    pattern`[(${TWO_WAY}) [:|,|.|-]] [look up|pull|return|get|find] ${gridResult} (for|where|at|of|at intersection of|matching|using) ${gridKeys} [meet|cross|intersect]`
      .map(([, keys]) => lookUpInGrid(keys))
      .withCost(1),
    wrapped`((${TWO_WAY}) [:|,|.|-|for|of|with|using] [find|look up|match]|look up|find|match|intersection of|where) ${gridKeys} [meet|cross|intersect] [[,] [and] (return|give|get) [me] (value|number|cell|intersection|it) [where they (meet|cross|intersect)|at intersection]]`.map(
      lookUpInGrid,
    ),
    pattern`${gridKeys} [,|.] [and] [return|give me|get] ${gridResult}`
      .map(([keys]) => lookUpInGrid(keys))
      .withCost(2),
    phrase(`${TWO_WAY}|(value|number|cell) where they (meet|cross|intersect)`).map(() =>
      lookUpInGrid(),
    ),
    pattern`${rowResult} (for|under) ${key}`.map(lookUpInRow),
    pattern`for ${key} [,] (${RETURN}) [me] ${rowResult}`.map(([header, rowIndex]) =>
      lookUpInRow([rowIndex, header]),
    ),
    pattern`${functionName} [number|value] [of|in] ${headedColumn}`.map(aggregateHeadedColumn),
    pattern`(${TWO_WAY}) [over|on|of|in] ${rangeField} [:|,|.|-] ${gridKeys}`.map(([, keys]) =>
      lookUpInGrid(keys),
    ),
  ].map((parser) => after(withHeaderRange, parser)),
};
