import { toColumnIndex } from '../../../../formula/syntax/columnLetters.ts';
import { choice, optional } from '../../parser/combinators.ts';
import { pattern } from '../../parser/pattern.ts';
import { createAreaField, type Field } from '../../semantics/values.ts';
import { cellKey } from '../keys.ts';
import { label } from '../labels.ts';
import { fallbackResult } from '../logic/outcomes.ts';
import { area as statedArea, areaOnBareSheet } from '../references.ts';
import { fetchVerb, matchIn, searchedField } from './lookupSearches.ts';
import { lookUp, returnClause } from './resultColumns.ts';

// Lookups that state the key cell, the searched column and the result column.

const areaOnSheet = choice(
  areaOnBareSheet,
  statedArea.filter(({ sheetName }) => sheetName !== null),
);

const searchOnSheet = choice(
  pattern`(where|when|if) ${areaOnSheet} (matches|equals|=|is [same as|equal to]) ${cellKey}`.map(
    ([keys, found]) => ({ keys, found }),
  ),
  pattern`([by] matching|where|when) ${cellKey} (to|with|against|matches|equals) ${areaOnSheet}`.map(
    ([found, keys]) => ({ keys, found }),
  ),
);

/** "the email from Contacts column C where Contacts column A matches A2". */
export const lookupOnSheet =
  pattern`${optional(fetchVerb)} ${optional(label)} [from|in] ${areaOnSheet} [,] ${searchOnSheet}`.map(
    ([, name, result, { keys, found }]) =>
      result.sheetName === keys.sheetName && !name?.isPlural
        ? lookUp(createAreaField(result), matchIn(found, createAreaField(keys)).condition)
        : null,
  );

const presentKey = choice(
  pattern`if ${cellKey} (is [found|listed|anywhere]|exists|appears) in ${searchedField} [,] [then]`,
  pattern`(is|does) ${cellKey} [exist|appear|anywhere] in ${searchedField} (.|,) if (so|yes|it is|it does) [,] [then]`,
).map((parts) => matchIn(...parts));

/** A bare letter from N to Z is more likely a text, such as Y or X. */
function isCertainColumn({ area, label: name }: Field): boolean {
  return area !== null && (name !== null || area.firstColumn < toColumnIndex('N'));
}

/** In "if H1 is in column A, return column C", C is read in the found row, not the current one. */
export const guardedLookup =
  pattern`${presentKey} ${returnClause} [,|.] (otherwise|else|if not) [,] ${fallbackResult}`
    .map(([search, column, fallback]) =>
      'field' in column && isCertainColumn(column.field)
        ? lookUp(column.field, search.condition, { fallback })
        : null,
    )
    .withCost(-3);
