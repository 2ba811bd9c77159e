import { choice } from '../../parser/combinators.ts';
import { pattern } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { negate } from '../../semantics/conditions.ts';
import type { List } from '../../semantics/lists.ts';
import type { Value } from '../../semantics/values.ts';
import { isListedIn, isRepeatedIn, listField } from '../complements.ts';
import { rangeField } from '../fields.ts';
import { label } from '../labels.ts';
import { rowNoun } from '../rowFilters.ts';
import { FETCH, LIST } from './selections.ts';

// Lists of the values that repeat in a column, or that another column has or lacks.

const OPENING = `[${LIST}|${FETCH}|which] [all]`;
const APPEAR = '[that|which] [only] (appear|occur|show up|come up|are (listed|there))';

const values = choice<unknown>(
  rowNoun,
  label.filter(({ isPlural }) => isPlural),
);

const repetition = phraseTable({
  once: `${APPEAR} [exactly|only] once [only]`,
  repeated: `${APPEAR} (more (than|then) once|twice or more|at least twice|multiple times)|(that|which) (repeat|are (repeated|duplicated))`,
});

const byRepetition = choice<readonly [Value, 'once' | 'repeated']>(
  pattern`${OPENING} ${rangeField} ${repetition}`,
  pattern`${OPENING} ${values} ${repetition} in ${rangeField}`.map(([, kind, column]) => [
    column,
    kind,
  ]),
  pattern`(${LIST}) [all] (duplicates|(duplicate|duplicated|repeated) [values]) [in|from] ${rangeField}`.map(
    ([column]) => [column, 'repeated'],
  ),
).map(([column, kind]): List => {
  const isRepeated = isRepeatedIn(column).apply(column);
  return kind === 'once'
    ? { columns: [column], condition: negate(isRepeated) }
    : { columns: [column], condition: isRepeated, isDistinct: true };
});

const ARE = '[that|which] [are|appear] [present|listed|found]';

const byPresence = choice(
  pattern`${OPENING} ${values} ${ARE} (in both|common to [both]) ${listField} and [in] ${listField} [[,] in order of first (list|column)]`.map(
    ([, column, other]): List => ({
      columns: [column],
      condition: isListedIn(other).apply(column),
    }),
  ),
  pattern`${OPENING} ${values} ${ARE} in ${listField} (but|and) not [in] ${listField}`.map(
    ([, column, other]): List => ({
      columns: [column],
      condition: negate(isListedIn(other).apply(column)),
    }),
  ),
);

export const comparedList = choice(byRepetition, byPresence);
