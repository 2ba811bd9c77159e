import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls } from '../../../formula/syntax/traverse.ts';
import { assertUnambiguous, type Reading } from './Reading.ts';

// "Best" and "worst" have a direction only for a known measure.

/** For these, the better value can be the lower or the higher one. */
export const UNORDERED_LABELS =
  /\b(time|price|cost|date|golf|error|duration|lap|age|rank|position|delay|wait|stroke|complaint|defect|mistake|penalty|absence|pace|minute|second)\b/;

const MERIT_LABELS =
  /\b(score|mark|point|goal|win|rating|result|sale|sold|revenue|profit|margin|income|earning|taking|growth|yield|attendance)$/;

const EXTREME_FUNCTIONS = ['MAX', 'MIN', 'MAXIFS', 'MINIFS', 'LARGE', 'SMALL'];
const BARE_MERIT_WORD = /\b(best|worst)\b(?![ -](paid|selling|scoring|rated|earning))/i;
const DIRECTION_WORD =
  /\b(highest|lowest|largest|smallest|biggest|most|least|fewest|cheapest|max|maximum|min|minimum)\b/i;

export function isHigherBetter(labelText: string): boolean {
  return MERIT_LABELS.test(labelText) && !UNORDERED_LABELS.test(labelText);
}

/** The rules read "best" as the maximum, which is wrong for a time or an expense. */
export function assertMeritDirection(
  tree: FormulaNode,
  description: string,
  reading: Reading,
): void {
  const dependsOnMerit =
    BARE_MERIT_WORD.test(description) &&
    !DIRECTION_WORD.test(description) &&
    findCalls(tree, EXTREME_FUNCTIONS).length > 0;
  if (!dependsOnMerit) return;

  const labels = [...reading.usages, ...reading.getFacts('mention')].map(({ label }) => label);
  assertUnambiguous(
    labels.some((label) => label && isHigherBetter(label.words.join(' '))),
    'the best or worst of a measure that has no known direction',
  );
}
