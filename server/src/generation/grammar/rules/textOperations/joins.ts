import { choice, list } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { toList } from '../../semantics/lists.ts';
import { createArgument, getRole } from '../../semantics/roles.ts';
import { computeText, deferValue } from '../../semantics/templates.ts';
import { hasTrait } from '../../semantics/traits.ts';
import { createTextLiteral, type Step, type Value } from '../../semantics/values.ts';
import { createList } from '../equalities.ts';
import { rangeField } from '../fields.ts';
import { trailingFilter } from '../measures.ts';
import { defineOptions, mergeCategories, requireWord } from '../operations.ts';
import { FIRST_NAME_LABELS, joinList, joinPieces, LAST_NAME_LABELS } from './concatenation.ts';
import { nameOrder } from './namedParts.ts';
import { delimiter, namedWord } from './rawTexts.ts';
import { JOIN, joinedValue, literalPiece } from './sequences.ts';

// Cells or a range joined with one separator, which can stand in any clause.

const TOGETHER =
  '[together] [(in|into) (one|a single) (cell|string|text|line)|(into|as|to make) [a|one] [full] (name|address|code|key|id)]';
const BETWEEN =
  '[in] between [them|each [one|name|value|item]|two]|in middle|as (separator|delimiter)|separating them';

function withSeparator(parser: typeof delimiter): typeof delimiter {
  return parser.withFacts((found) => createArgument('separator', found));
}

const separatedBy = choice<Value>(
  wrapped`${delimiter} (separated|delimited)`,
  phrase('comma-separated').map(() => createTextLiteral(', ')),
);

const separatorRemark = withSeparator(
  choice<Value>(
    wrapped`(with|using|put|and) [only] ${delimiter} (${BETWEEN})`,
    // These symbols more likely format a piece than separate two.
    wrapped`(with|using|put|and) [only] ${delimiter.filter((found) => found.kind !== 'text' || !/^[$£€%"']$/.test(found.value))}`,
    wrapped`${delimiter} (${BETWEEN})`,
    wrapped`(separated|split|divided|delimited) (by|with) ${delimiter}`,
    wrapped`[as a] ${separatedBy} [list]`,
    wrapped`with ${namedWord} (${BETWEEN})`
      .map(({ value }) => createTextLiteral(` ${value} `))
      .withCost(-1),
    phrase(
      '[each [one]] on (its own|a new|separate|their own|two|2) (line|lines) [in (same|one) cell]',
    ).map(() => computeText`CHAR(10)`),
  ),
);

/** A symbol at the end is the separator instead: "join A2 and B2 and a dash between them". */
function endsInSymbol(found: Value[]): boolean {
  const last = found.at(-1);
  return last?.kind === 'text' && /^[\s\p{P}|]+$/u.test(last.value);
}

/** "The first 2 letters of A2 and B2" can take them from both cells. */
function sharesNoun([first, second]: Value[]): boolean {
  return (
    first !== undefined && hasTrait(first, 'named') && second?.kind === 'field' && !second.label
  );
}

const pieces = choice<Value[]>(
  createList(choice(joinedValue, literalPiece), 'and|&').filter((found) => !sharesNoun(found)),
  pattern`${joinedValue} with ${joinedValue}`,
  list(joinedValue, wrapped`, ${joinedValue}`).withCost(1),
).filter((found) => found.length > 1 && !endsInSymbol(found));

const joinedCells = choice(
  pattern`(add|put|insert) ${withSeparator(delimiter)} [in] between ${pieces}`.map(([, found]) =>
    joinPieces(found, false),
  ),
  wrapped`(${JOIN}|put) [together] ${pieces} ${TOGETHER}`.map((found) => joinPieces(found, false)),
  wrapped`(concatenate|concat) ${pieces} ${TOGETHER}`
    .map((found) => joinPieces(found, true))
    .withCost(-1),
  requireWord(
    /^(joined|combined|merged|concatenated|together|separated|between|one|lines)$/,
    wrapped`${pieces} [joined|combined|merged|concatenated|stuck] ${TOGETHER}`,
  )
    .map((found) => joinPieces(found, false))
    .withCost(3),
);

const joinedNames = choice(
  wrapped`[(${JOIN}|put|show|write|need|want) [them|these] [together]] ${nameOrder}`,
  phrase(`(${JOIN}|put) (them|these|those) ${TOGETHER}|[make|build|create] [a] full name`).map(
    () => 'surnameLast',
  ),
).map((order) =>
  deferValue('text', [], (scope) => {
    const first = getRole('firstName', FIRST_NAME_LABELS, scope);
    const last = getRole('lastName', LAST_NAME_LABELS, scope);
    return order === 'surnameLast'
      ? joinPieces([first, last], false)
      : computeText`${last}&", "&${first}`;
  }),
);

const joinedRange = choice(
  pattern`(${JOIN}) [all] ${rangeField} ${TOGETHER} ${trailingFilter} ${TOGETHER}`,
  requireWord(
    /^(cell|separated|between|comma-separated)$/,
    pattern`(put|list) [all] ${rangeField} ${TOGETHER} ${trailingFilter} ${TOGETHER}`,
  ),
  pattern`${withSeparator(separatedBy)} list [in one cell] of ${rangeField} ${trailingFilter} ${TOGETHER}`.map(
    ([, ...selection]) => selection,
  ),
).map(([column, condition]) => joinList({ columns: [column], condition }));

const inOneCell = phrase(
  `[all] [(${JOIN}|put|joined|combined) [them]] [all] (in|into) (one|a single) (cell|string)|(joined|(${JOIN}) them) [together]`,
).map((): Step => (input) => {
  const found = toList(input);
  return found && joinList(found);
});

export const joins = mergeCategories(
  {
    requests: [joinedCells],
    decisions: [joinedRange.withCost(1), joinedNames.withCost(2)],
    steps: [inOneCell],
    remarks: [separatorRemark],
  },
  defineOptions({
    noSeparator:
      '[with] (no (space|spaces|separator|gap|dots [or spaces]|spaces or dots)|nothing) [[in] between [them]]|without (a space|spaces|a separator|dots)',
  }),
);
