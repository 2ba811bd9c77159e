import { choice, list } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { type Area, isCell, isSingleColumn } from '../semantics/areas.ts';
import type { Fact } from '../semantics/facts.ts';
import type { Label } from '../semantics/values.ts';
import { STATUS_TEXTS } from '../vocabulary/cellTexts.ts';
import { isKnownNoun } from '../vocabulary/nouns.ts';
import { LOCATED_IN } from './fields.ts';
import { freeLabel } from './labels.ts';
import type { Category } from './nonterminals.ts';
import { area, cell, OWN_SHEET, sheetName } from './references.ts';
import { statedRows } from './rowFilters.ts';

interface Declaration {
  label: Label | null;
  area: Area;
}

function toDeclaration([label, location]: [Label, Area]): Declaration {
  return { label, area: location };
}

function toFact({ label, area: location }: Declaration): Fact {
  return { kind: 'declaration', label, area: location };
}

/** "Paid in F" is a condition. */
const noun = wrapped`[a|an|all|each|their|its|[a] list of] ${freeLabel.filter(({ text }) => !STATUS_TEXTS.has(text.toLowerCase()))} [column|cell]`;

/** "B is North" is a condition too, so here the noun must be a known one. */
const knownNoun = noun.filter(({ words, isPlural }) => isPlural || words.some(isKnownNoun));

const PLACED =
  'is|are|sits|sit|lives|live|goes|go|run|runs|repeat|repeats|is (listed|stored|kept)|are (all|listed|stored|kept)';

const declaration = choice(
  pattern`${noun} [${PLACED}] (${LOCATED_IN}|on) ${area}`.map(toDeclaration),
  pattern`${noun} (is|are|=|:|-) ${area}`.map(toDeclaration),
  pattern`${noun} \( ${area} \)`.map(toDeclaration),
  pattern`${noun} ${area}`.map(toDeclaration).withCost(1),
  pattern`${area} (has|have|holds|hold|lists|list|stores|is for|has got|for) ${noun}`.map(
    ([location, label]) => toDeclaration([label, location]),
  ),
  pattern`${area} [is|are|=|:|-|contains|contain|shows] ${knownNoun}`
    .map(([location, label]) => toDeclaration([label, location]))
    .withCost(1),
  pattern`(i|we) [will] (type|enter|put|pick|select|choose|scan|write) ${noun} (in|into) ${cell}`.map(
    toDeclaration,
  ),
  pattern`${noun} (start|starts|begin|begins) (in|at|from) ${cell}`.map(([label, start]) =>
    toDeclaration([label, { ...start, lastRow: null }]),
  ),
);

const declarationList = list(declaration, wrapped`[,] [and|with] ${declaration}`);

/** The cells of a request stay on its own sheet. */
const columnList = declarationList.filter((found) =>
  found.every((item) => !isCell(item.area) && item.area.sheetName === null),
);

function withSheet(parser: Parser<[string, Declaration[]]>): Parser<unknown> {
  return parser.withFacts(([name, declarations]) =>
    declarations.map(({ label, area: location }) =>
      toFact({ label, area: { ...location, sheetName: name } }),
    ),
  );
}

const I_HAVE = '(i|we) have [got]|there (is|are)|i keep|i got';

export const sheetLayout = choice(
  pattern`${sheetName} (:|-|has|have|holds|lists|contains|with|(which|that) has|where|. it has|has got|[,] with) ${columnList}`,
  pattern`${sheetName} \( ${columnList} \)`,
);

export const sheetWithLayout = withSheet(sheetLayout) as typeof sheetLayout;

const tableArea = area.filter((found) => !isSingleColumn(found));

export const declarations: Category = {
  remarks: [
    wrapped`[${I_HAVE}|with|given|(on|in) ${OWN_SHEET} [,|:] [i have]|${OWN_SHEET} (has|:)|here [,]] ${declaration} [here]`
      .withFacts(toFact)
      .withCost(1),
    wrapped`[${I_HAVE}] [a] ${sheetWithLayout}`,
    withSheet(pattern`(on|in|over on) ${sheetName} [,|:] [${I_HAVE}] ${columnList}`),
    withSheet(
      pattern`${columnList} [,] (all|both) (on|in) ${sheetName}`.map(([found, name]) => [
        name,
        found,
      ]),
    ),
    wrapped`(they are|those are|these are|it is|its|that is|which (is|are)) [all] [in] ${area}`.withFacts(
      (location) => toFact({ label: null, area: location }),
    ),
    wrapped`(data|table|range|everything) (is|are|=|:) [in] ${tableArea}`
      .withFacts((location) => ({ kind: 'table', area: location }))
      .withCost(-2),
    pattern`[(data|it) (is|are|runs|goes|starts|begins)|(data|it) is (in|on)|they are|only] ${statedRows} [only]`,
    wrapped`(on|in|from|using|(data|it|everything) is (on|in)|its (on|in)|they are (on|in)|all (on|in)) ${sheetName}`
      .withFacts((name) => ({ kind: 'sheet', name }))
      .withCost(1),
  ],
};
