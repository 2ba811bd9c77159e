import { choice } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { pattern } from '../../parser/pattern.ts';
import { isCell } from '../../semantics/areas.ts';
import { bareSheetName, sheetName } from '../sheetNames.ts';
import { type Declaration, declarationList } from './declarationItems.ts';

export const I_HAVE = '(i|we) have [got]|there (is|are)|i keep|i got';

/** The cells of a request stay on its own sheet. */
const columnList = declarationList.filter((found) =>
  found.every(({ area }) => !isCell(area) && area.sheetName === null),
);

function withSheet(parser: Parser<[string, Declaration[]]>): Parser<unknown> {
  return parser.withFacts(([sheet, declarations]) =>
    declarations.map(({ label, area }) => ({
      kind: 'declaration',
      label,
      area: { ...area, sheetName: sheet },
    })),
  );
}

/** "Prices tab: SKU in A, price in B". */
export const sheetLayout = withSheet(
  choice(
    pattern`${sheetName} [:|-|,|has|have|holds|lists|contains|[,] (which|that) has|[,] where|(.|,) it has|has got|[,] with] ${columnList}`,
    pattern`${sheetName} \( ${columnList} \)`,
    pattern`(on|in|over on) ${sheetName} [,|:] [${I_HAVE}] ${columnList}`,
    pattern`${columnList} [,] [all|both] (on|in) ${sheetName}`.map(([found, sheet]) => [
      sheet,
      found,
    ]),
    pattern`${bareSheetName} (has|:) ${columnList.filter(({ length }) => length > 1)}`.withCost(6),
  ),
);

/** A sheet after "from" or "on", which holds the columns that name no sheet. */
export const sheetPlace = choice<unknown>(
  sheetName.withFacts((name) => ({ kind: 'sheet', name })),
  sheetLayout,
  withSheet(
    pattern`${bareSheetName} (\(|, [where|with|which has]|:|where|with|which has) ${columnList.filter(({ length }) => length > 1)} [\)]`,
  ).withCost(2),
);
