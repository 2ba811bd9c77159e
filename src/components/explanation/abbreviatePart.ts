import type { FormulaToken, Step } from '../../services/api/schema';
import { getDisplayText } from '../formula/displayText';

type TokenRange = Step['tokenRange'];

function getLength({ start, end }: TokenRange): number {
  return end - start;
}

/** A call that occurs several times has only one step, so its repeats are matched by their text. */
function occursAt(range: TokenRange, index: number, tokens: FormulaToken[]): boolean {
  if (range.start === index) return true;

  const partTokens = tokens.slice(range.start, range.end);
  const isCall = partTokens[0]?.kind === 'function' && partTokens.at(-1)?.kind === 'close';
  return isCall && partTokens.every(({ text }, offset) => text === tokens[index + offset]?.text);
}

/** The text of a step's part, with "…" for each part that an earlier step has explained. */
export function abbreviatePart(step: Step, steps: Step[], tokens: FormulaToken[]): string {
  const { start, end } = step.tokenRange;
  const explainedRanges = steps
    .filter((other) => other.order < step.order)
    .map((other) => other.tokenRange)
    .filter((range) => getLength(range) > 1 && getLength(range) < end - start)
    .sort((left, right) => getLength(right) - getLength(left));

  let text = '';
  let index = start;
  while (index < end) {
    const token = tokens[index];
    const range = explainedRanges.find((candidate) => occursAt(candidate, index, tokens));

    if (range) text += '…';
    else if (token) text += getDisplayText(token);
    index += range ? getLength(range) : 1;
  }
  return text;
}
