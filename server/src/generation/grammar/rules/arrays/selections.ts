import { choice, list, optional } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { isSingleColumn, listColumnIndexes } from '../../semantics/areas.ts';
import type { Condition } from '../../semantics/conditions.ts';
import type { List } from '../../semantics/lists.ts';
import {
  createAreaField,
  createImplicitField,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { isUnitLabel } from '../../vocabulary/nouns.ts';
import { createList } from '../equalities.ts';
import { isCellField, rangeField } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { condition, rowFilter } from '../nonterminals.ts';
import { area } from '../references.ts';
import { rowNoun, statedRows } from '../rowFilters.ts';

// What a list shows, and which rows it keeps.

/** These ask for several results whatever follows. */
export const LIST =
  '[shopping|drop down|dropdown|clean|simple] list [out|of]|(make|build|create|generate) [me] a list of|filter [for]|spill';

/** These can also ask for the one result of a lookup. */
export const FETCH =
  'pull [out|up|over]|extract|bring (back|over|up)|output|copy [over]|select|selecting|keep|fetch|grab|returning|showing|giving|lists|listing|selects|pulls';

/** "out of A1:H12": the table that the other columns belong to. */
export const table = area
  .filter((found) => !isSingleColumn(found))
  .withFacts((found) => ({ kind: 'table', area: found }));

const fromTable = wrapped`(from|of|in|out of|on) ${table}`;

const WHOLE_ROWS =
  '[whole|full|entire|complete] (rows|row|records|lines)|(all|every) (columns|column)|everything';

/** A query lists its columns as its own language does, without "and". */
const commaList = list(rangeField, wrapped`, ${rangeField}`).filter(
  (found, input) =>
    found.length > 1 &&
    mentionsQuery(input) &&
    found.every(({ area: location }) => !location || isSingleColumn(location)),
);

/** In a query, "total C by A" is a summary instead of a column of totals. */
const shownField = rangeField.filter(
  ({ label }, { description }) =>
    label?.text.toLowerCase() !== 'total' || !/\btotal \S+ (by|per)\b/i.test(description),
);
const fields = wrapped`[only] [columns] ${choice(createList(shownField, 'and|&'), commaList)} [columns] [only]`;

/** "Names and emails in A2:B9" describes the columns of one block. */
const describedBlock =
  pattern`${createList(freeLabel, 'and')} [pairs|combinations|combos] ${choice(wrapped`[in|from] ${area}`, wrapped`\( ${area} \)`)}`.map(
    ([names, block]) =>
      names.length > 1 && names.length === listColumnIndexes(block).length
        ? [createAreaField(block)]
        : null,
  );

export const columns = choice<Value[]>(
  describedBlock,
  pattern`${fields} ${optional(fromTable)}`.map(([found]) => found),
  pattern`[only] (${WHOLE_ROWS}) ${optional(fromTable)}`.map(() => []),
  pattern`${rowNoun} ${fromTable}`.map(() => []).withCost(1),
);

const PEOPLE = 'everyone|everybody|anyone|anybody|who|those|people';

/** "everyone" shows the declared column of names. */
export const people = choice<Value[]>(
  wrapped`(${PEOPLE}) (in|from) ${rangeField}`.map((names) => [names]),
  phrase(PEOPLE)
    .map(() => [createImplicitField('text')])
    .withCost(2),
);

/** After a list, "by B" names a sort key instead of a deadline. */
function isSortKey(test: Condition): boolean {
  return (
    test.kind === 'comparison' &&
    test.operator === '<=' &&
    test.subject.kind === 'implicit' &&
    test.operand.kind === 'field' &&
    !isCellField(test.operand)
  );
}

const rowCondition = choice<Condition>(
  rowFilter.filter((found) => !isSortKey(found)),
  pattern`(of|for) [only] [all|every|any] ${rowNoun} ${rowFilter}`.map(([, found]) => found),
  wrapped`[,] [but] [only] (keeping|keep|showing|show|to|down to|for) [only] ${pattern`${rowNoun} ${rowFilter}`.map(([, found]) => found)}`,
  wrapped`[,] [but] only ${condition}`.withCost(1),
);

export const filter = choice(
  rowCondition,
  pattern`${statedRows} [,] ${rowCondition}`.map(([, found]) => found),
);

/** "A2:A12" without a noun. A lookup names its result, or gives a whole column. */
export function isBoundedRange([column]: Value[]): boolean {
  return column?.kind === 'field' && column.label === null && Boolean(column.area?.lastRow);
}

/** Without a verb, "the units in E that are late" can ask for their sum. */
export function isAmountOfUnits([column, ...otherColumns]: Value[]): boolean {
  const label = column?.kind === 'field' ? column.label : null;
  return otherColumns.length === 0 && label !== null && isUnitLabel(label);
}

export function isPlural(found: Value[]): boolean {
  if (found.length > 1) return true;
  return (
    found.every(({ kind }) => kind === 'field') &&
    found.some((column) => {
      const { label, area: location } = column as Field;
      return label ? label.isPlural : location !== null && !isSingleColumn(location);
    })
  );
}

export function toFilteredList([found, rows]: readonly [Value[], Condition | undefined]): List {
  return { columns: found, condition: rows };
}

export function mentionsQuery({ tokens }: ParseInput): boolean {
  return tokens.some(({ key }) => key === 'query');
}
