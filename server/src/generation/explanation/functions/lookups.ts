import { isOmitted, listOperands } from '../../../formula/syntax/literals.ts';
import type { CallNode } from '../../../formula/syntax/nodes.ts';
import { isCondition, readNumber } from '../../../formula/translation/engine/operands.ts';
import { selectColumn } from '../../../formula/translation/engine/ranges.ts';
import { hasWildcards } from '../../../formula/translation/common/wildcards.ts';
import { readMode } from '../chooseExplanation.ts';
import { describeCondition, describePattern } from '../describeCondition.ts';
import { describeValue } from '../describeValue.ts';
import { fillExplanation } from '../fillExplanation.ts';
import type { CallExplainer, ExplanationTable, StepContext } from '../phrases.ts';

/** XLOOKUP's match modes. */
const EXACT = 0;
const NEXT_SMALLER = -1;
const NEXT_LARGER = 1;
const WILDCARD = 2;

const ASCENDING_NOTICE = ' The values searched must be sorted from low to high.';
const DESCENDING_NOTICE = ' The values searched must be sorted from high to low.';
const NOTICES_BY_SEARCH_MODE: Record<number, string> = {
  2: ASCENDING_NOTICE,
  [-2]: DESCENDING_NOTICE,
};

interface Search {
  matchMode: number | null;
  /** A phrase for the searched values; the second argument by default. */
  keys?: string;
  isLast?: boolean;
}

/** Returns a noun phrase for the entry that `call` finds with its first argument. */
function describeMatch(call: CallNode, search: Search, context: StepContext): string | null {
  const [value, keyNode] = call.args;
  if (!value || !keyNode) return null;
  const keys = search.keys ?? describeValue(keyNode, context);
  const ordinal = search.isLast ? 'last' : 'first';

  switch (search.matchMode) {
    case NEXT_SMALLER:
      return `the largest value in ${keys} that is at most ${describeValue(value, context)}`;
    case NEXT_LARGER:
      return `the smallest value in ${keys} that is at least ${describeValue(value, context)}`;
    case WILDCARD:
      return `the ${ordinal} value in ${keys} that ${describePattern(listOperands(value, '&'), false, context)}`;
    case EXACT:
      return readNumber(value) === 1 && isCondition(keyNode)
        ? `the ${ordinal} entry where ${describeCondition(keyNode, context)}`
        : `the ${ordinal} exact match for ${describeValue(value, context)} in ${keys}`;
    default:
      return null;
  }
}

/** The exact mode of MATCH, VLOOKUP and HLOOKUP always expands wildcards. */
function getClassicExactMode({ args: [value] }: CallNode): number {
  return value && hasWildcards(value) ? WILDCARD : EXACT;
}

/** An empty mode argument is 0, whereas a missing one is 1. */
function readClassicMode(call: CallNode, position: number): number | null {
  return readMode(call, position, call.args.length < position ? 1 : 0);
}

function describeTableLine(
  call: CallNode,
  lineNumber: number | null,
  context: StepContext,
): string | null {
  const table = call.args[1];
  const column = call.name === 'VLOOKUP' && table ? selectColumn(table, lineNumber) : null;
  return column && describeValue(column, context);
}

const explainTableLookup: CallExplainer = (call, context) => {
  const [line, crossLine] = call.name === 'VLOOKUP' ? ['column', 'row'] : ['row', 'column'];
  const mode = readClassicMode(call, 4);
  if (mode === null) return null;

  const keys =
    describeTableLine(call, 1, context) ??
    fillExplanation(`the first ${line} of {2}`, call, context);
  const results =
    describeTableLine(call, readMode(call, 3, 0), context) ??
    fillExplanation(`the ${line} at position {3}`, call, context);
  const matchMode = mode === 0 ? getClassicExactMode(call) : NEXT_SMALLER;
  const match = describeMatch(call, { matchMode, keys }, context);
  return `Finds ${match}, and returns the value in the same ${crossLine} from ${results}.${mode === 0 ? '' : ASCENDING_NOTICE}`;
};

const explainMatch: CallExplainer = (call, context) => {
  const mode = readClassicMode(call, 3);
  if (mode === null) return null;

  const matchMode = mode === 0 ? getClassicExactMode(call) : -Math.sign(mode);
  const notice = NOTICES_BY_SEARCH_MODE[2 * Math.sign(mode)] ?? '';
  return `Finds the position of ${describeMatch(call, { matchMode }, context)}.${notice}`;
};

/** `modePosition` is the one-based position of match_mode, which search_mode follows. */
function explainModernLookup(modePosition: number, action: string, ending: string): CallExplainer {
  return (call, context) => {
    const searchMode = readMode(call, modePosition + 1, 1);
    const matchMode = readMode(call, modePosition, EXACT);
    const match = describeMatch(call, { matchMode, isLast: searchMode === -1 }, context);
    if (!match || searchMode === null) return null;
    const notice = NOTICES_BY_SEARCH_MODE[searchMode] ?? '';
    return `${action} ${match}${fillExplanation(ending, call, context)}${notice}`;
  };
}

const explainLookup: CallExplainer = (call, context) => {
  const [value, keys] = call.args;
  const ending = fillExplanation('[, and returns the matching value from {3}].', call, context);
  const isQuotient =
    keys?.type === 'binary' && keys.operator === '/' && readNumber(keys.left) === 1;
  if (isQuotient && value && readNumber(value) === 2) {
    return `Finds the last entry where ${describeCondition(keys.right, context)}${ending}`;
  }

  // With two arguments and a table, LOOKUP searches one edge and returns from the opposite one.
  const shape = keys && context.getShape(keys);
  if (shape?.columnCount !== 1 && shape?.rowCount !== 1) return null;
  return `Finds ${describeMatch(call, { matchMode: NEXT_SMALLER }, context)}${ending}${ASCENDING_NOTICE}`;
};

function selectIndexTemplate(call: CallNode): string {
  const hasRow = readMode(call, 2, 0) !== 0;
  const hasColumn = readMode(call, 3, 0) !== 0;
  if (hasRow && hasColumn)
    return 'From {1}, takes the value whose row number is {2} and whose column number is {3}.';
  if (hasColumn) return 'From {1}, takes the whole column whose number is {3}.';
  if (!hasRow) return 'Passes on all values of {1}.';
  return call.args.length > 2
    ? 'From {1}, takes the whole row whose number is {2}.'
    : 'From {1}, takes the entry whose position is {2}.';
}

export const LOOKUP_EXPLANATIONS: ExplanationTable = {
  'VLOOKUP HLOOKUP': explainTableLookup,
  XLOOKUP: explainModernLookup(
    5,
    'Finds',
    ', and returns the matching value from {3}.[ If there is none, it gives {4}.]',
  ),
  XMATCH: explainModernLookup(3, 'Finds the position of', '.'),
  MATCH: explainMatch,
  LOOKUP: explainLookup,
  INDEX: (call, context) =>
    isOmitted(call.args[3]) ? fillExplanation(selectIndexTemplate(call), call, context) : null,
  OFFSET:
    'Starts at {1} and moves down by {2|0} and right by {3|0}[, with a height of {4}][, with a width of {5}].',
  INDIRECT: 'Reads {1} as an address, and refers to the cells at that address.',
  ADDRESS: 'Writes the address of the cell whose row number is {1} and whose column number is {2}.',
  ROW: "Gives the row number of {1|the formula's own cell}.",
  COLUMN: "Gives the column number of {1|the formula's own cell}.",
  ROWS: 'Counts the rows in {1}.',
  COLUMNS: 'Counts the columns in {1}.',
  HYPERLINK: 'Makes a link to {1}[ that reads {2}].',
};
