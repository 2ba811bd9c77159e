import { choice, lookbehind, optional } from '../../parser/combinators.ts';
import { after, pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { isCell, isSingleColumn } from '../../semantics/areas.ts';
import { createOption } from '../../semantics/facts.ts';
import { createLabel } from '../../semantics/labels.ts';
import { isKnownLabelWord } from '../../vocabulary/nouns.ts';
import { freeLabel } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { atClauseStart, atStepStart, insideClause } from '../punctuation.ts';
import { area, cell, OWN_SHEET } from '../references.ts';
import { rowRange } from '../rowFilters.ts';
import { sheetName } from '../sheetNames.ts';
import { ASCENDING, declarationList } from './declarationItems.ts';
import { I_HAVE, sheetLayout } from './sheetLayouts.ts';

const HERE = `(on|in) ${OWN_SHEET} [,|:] [i have]|${OWN_SHEET} (has|:)|here [,]`;

const rangeArea = area.filter((found) => !isCell(found));
const tableArea = area.filter((found) => !isSingleColumn(found));

const unlabelledColumn = choice(
  wrapped`(they are|those are|these are|it is|its|that is|which (is|are)) [all] [listed] [in] ${area}`,
  after(atClauseStart, wrapped`[in|from] ${rangeArea}`).withCost(3),
);

/** In "B3 in Table 2", the sheet is that of the cell. */
const notAfterCell = lookbehind((previous) => previous?.kind !== 'reference');

const tableLayout =
  pattern`[${I_HAVE}|from|using|as per] [a] ${optional(freeLabel)} table [is] [in|at] ${tableArea} (has|with|:|, with|,|\() ${declarationList} [\)]`.withFacts(
    ([, block, columns]) =>
      [{ label: createLabel('table'), area: block }, ...columns].map((declaration) => ({
        kind: 'declaration',
        ...declaration,
      })),
  );

const anyDeclarations = wrapped`[${I_HAVE}|with|given|${HERE}] ${declarationList} [here]`;

/** Directly after other words, "overdue amounts in C" is more likely the object of a request. */
const ownDeclarations = choice(
  after(atStepStart, anyDeclarations),
  after(
    insideClause,
    anyDeclarations.filter(([first]) => Boolean(first?.label.words.every(isKnownLabelWord))),
  ),
);

export const declarations: Category = {
  remarks: [
    ownDeclarations
      .withFacts((found) => found.map((declaration) => ({ kind: 'declaration', ...declaration })))
      .withCost(1),
    wrapped`[${I_HAVE}|from|using] [a] ${sheetLayout}`,
    pattern`${freeLabel} (is|are|live|lives) [kept] (on|in) ${sheetLayout}`.withCost(2),
    tableLayout,
    pattern`for ${freeLabel} in ${cell}`
      .withFacts(([label, found]) => ({ kind: 'declaration', label, area: found }))
      .withCost(6),
    unlabelledColumn.withFacts((found) => ({ kind: 'declaration', label: null, area: found })),
    wrapped`(data|table|range|everything) [is|are|=|:] [in] ${tableArea}`
      .withFacts((found) => ({ kind: 'table', area: found }))
      .withCost(-2),
    pattern`[(data|it) (is|are|runs|goes|starts|begins)|(data|it) is (in|on)|they are|only] ${rowRange} [only]`,
    wrapped`[data|it] (starts|starting|begins|beginning|start) (at|in|from|with) ${cell}`.withFacts(
      ({ firstRow }) => [{ kind: 'rows', firstRow, lastRow: null }, { kind: 'fillDown' }],
    ),
    pattern`${notAfterCell} (on|in|from|using|(data|it|everything) is (on|in)|its (on|in)|they are (on|in)|all (on|in)) ${sheetName}`
      .withFacts(([, name]) => ({ kind: 'sheet', name }))
      .withCost(1),
    phrase(`[it is|its|they are|table is] (${ASCENDING})`)
      .withFacts(() => createOption('ascendingKeys'))
      .withCost(2),
  ],
};
