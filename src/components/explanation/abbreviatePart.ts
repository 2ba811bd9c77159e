import type { FormulaToken, Step } from '../../services/api/schema';
import { getDisplayText } from '../formula/displayText';

/** The text of a step's part, with "…" for each part that an earlier step has explained. */
export function abbreviatePart(step: Step, steps: Step[], tokens: FormulaToken[]): string {
  const { start, end } = step.tokenRange;
  const innerRanges = steps
    .filter((other) => other.order < step.order)
    .map((other) => other.tokenRange)
    .filter((range) => range.start >= start && range.end <= end)
    .filter((range) => range.end - range.start > 1 && range.end - range.start < end - start);

  function isInner(index: number): boolean {
    return innerRanges.some((range) => index >= range.start && index < range.end);
  }

  return tokens
    .slice(start, end)
    .map((token, offset) => {
      if (!isInner(start + offset)) return getDisplayText(token);
      return isInner(start + offset - 1) ? '' : '…';
    })
    .join('');
}
