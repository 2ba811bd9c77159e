import { choice, token } from '../../parser/combinators.ts';
import { wrapped } from '../../parser/pattern.ts';
import { compileValue } from '../../semantics/compileValue.ts';
import { createScalar } from '../../semantics/values.ts';
import type { Category } from '../nonterminals.ts';
import { cellField, requireWord } from '../operations.ts';
import { sheetName } from '../sheetNames.ts';

// Another sheet, or in Numbers another table, of the same document.

/** "Show B4 from Table 2" needs no function. */
const linkedCell =
  wrapped`[(bring|pull) (in|over)|pull|copy|fetch|grab|link [to]|reference|refer to|mirror] ${cellField.filter(
    ({ area }) => Boolean(area?.sheetName),
  )} [here|(into|in|on) this (cell|table|sheet)]`.map((found) =>
    createScalar('unknown', (scope) => compileValue(found, scope)),
  );

/** "I have a table named Expenses" is where "its column B" is. */
const introducedSheet = choice(
  requireWord(/^its$/, wrapped`(i have|there is) [got] ${sheetName}`),
  wrapped`(of|on|in|from) its ${sheetName}`,
).withFacts((name) => ({ kind: 'sheet', name }));

/** The name of the program looks like a condition on a capitalized text. */
const inNumbers =
  wrapped`[i am] (in|on|using) [apple] ${token(({ key }) => key === 'numbers' || null)} [on (ipad|iphone|mac|phone)]`.filter(
    (_, { dialect }) => dialect.target === 'numbers',
  );

export const otherTables: Category = {
  decisions: [linkedCell],
  remarks: [introducedSheet, inNumbers],
};
