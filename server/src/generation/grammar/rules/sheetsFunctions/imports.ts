import { choice, optional, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { isCell, toReferenceNode } from '../../semantics/areas.ts';
import { isImported, LINK_ROLE } from '../../semantics/imports.ts';
import type { ListValue } from '../../semantics/lists.ts';
import { assertUnambiguous, assertValid } from '../../semantics/Reading.ts';
import { createArgument } from '../../semantics/roles.ts';
import { createAreaField, createTextLiteral, type Value } from '../../semantics/values.ts';
import { createListValue } from '../arrays/listValues.ts';
import { freeLabel } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { requireWord } from '../operations.ts';
import { area, cell } from '../references.ts';

const FILE =
  '[this|that|a|an] [other|another|different|separate|external|second|source] [google] (spreadsheet|file|workbook|sheet|doc)';
const ADDRESS = 'link|url|address|id|key';
const MIN_FILE_ID_LENGTH = 20;

const typedAddress = token((current) => {
  const text = current.kind === 'quoted' ? current.content : current.text;
  const isAddress =
    /^https:\/\/docs\.google\.com\/spreadsheets\//.test(text) ||
    (/^[\w-]+$/.test(text) && /\d/.test(text) && text.length >= MIN_FILE_ID_LENGTH);
  return isAddress ? createTextLiteral(text) : null;
});

const addressCell = cell.map(createAreaField);

const link = choice<Value>(
  pattern`${freeLabel} (keeps|has) [(her|his|their) [own]] ${FILE} (at|here) [:] ${typedAddress}`.map(
    ([, address]) => address,
  ),
  pattern`${optional(wrapped`${freeLabel} 's`)} ${FILE} is [at|here] [:] ${typedAddress}`.map(
    ([, address]) => address,
  ),
  wrapped`[from|of|in|at] [${FILE}] [,|:|-] [[with|at|whose|its] [this] (${ADDRESS}) [is]|at|here] [:] ${typedAddress}`,
  wrapped`[from|using|with|at] [(from|of|in) ${FILE} [,] [whose|using|with|at|its]] (${ADDRESS}) [(to|of|for) ${FILE}] [is|i (put|pasted)|pasted|stored] in ${addressCell}`,
  pattern`${optional(freeLabel)} ${FILE} ['s] (${ADDRESS}) (is|'s) in ${addressCell}`.map(
    ([, address]) => address,
  ),
  wrapped`(from|of|in) ${FILE} linked in ${addressCell}`,
  wrapped`${addressCell} (has|holds|contains|is) (${ADDRESS}) [(to|of|for) ${FILE}]`,
).withFacts((found) => createArgument(LINK_ROLE, found));

const IMPORT =
  'importrange|import range|import|link to|(bring|pull) (in|over)|pull|bring|copy [over]|fetch|grab|get';

/** The range itself, until a later clause refines it into a QUERY. */
const importedRange = requireWord(
  /^(importrange|import|link|linked|url|file|spreadsheet|https:.*)$/,
  choice(wrapped`(${IMPORT}) [of|everything in|all of|only] ${area}`, area.withCost(1)),
).map((location): ListValue => {
  const value = createListValue({ columns: [createAreaField(location)] });
  return {
    ...value,
    compile(scope) {
      const { reading } = scope;
      assertValid(isImported(reading), 'an import without a link');
      if (reading.getFacts('filter').length > 0) return value.compile(scope);

      assertUnambiguous(
        !reading.takeOption('omitsHeader') || (location.firstRow ?? 1) > 1,
        'an imported range that includes the omitted header',
      );

      const [sheet] = location.sheetName === null ? reading.takeFacts('sheet') : [];
      reading.isSpill = !isCell(location);
      return toReferenceNode({ ...location, sheetName: sheet?.name ?? location.sheetName });
    },
  };
});

export const imports: Category = {
  decisions: [importedRange.filter((_, { dialect }) => dialect.target === 'sheets').withCost(-1)],
  remarks: [
    link,
    requireWord(
      /^(link|url|https:.*)$/,
      phrase(`(from|of|in) ${FILE}|(into|to) this (sheet|one|file|spreadsheet)`),
    ),
  ],
};
