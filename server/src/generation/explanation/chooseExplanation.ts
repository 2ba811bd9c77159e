import type { Target } from '../../formula/dialect.ts';
import { createEmpty } from '../../formula/syntax/builders.ts';
import type { CallNode } from '../../formula/syntax/nodes.ts';
import { readNumber } from '../../formula/translation/engine/operands.ts';
import { applyExplanation, fillExplanation } from './fillExplanation.ts';
import type { CallExplainer } from './phrases.ts';

/**
 * Returns the literal value of the argument at the one-based `position`, with TRUE as 1.
 * Returns `defaultValue` if the argument is omitted, and null if it is computed.
 */
export function readMode(call: CallNode, position: number, defaultValue: number): number | null {
  return readNumber(call.args[position - 1] ?? createEmpty(), defaultValue);
}

/** Selects a template by the value of a mode argument. */
export function chooseByMode(
  position: number,
  defaultValue: number,
  templates: Record<number, string>,
): CallExplainer {
  return (call, context) => {
    const template = templates[readMode(call, position, defaultValue) ?? NaN];
    return template ? fillExplanation(template, call, context) : null;
  };
}

/** For a function whose meaning in `target` differs from that in the other programs. */
export function chooseByTarget(
  target: Target,
  targetExplanation: string | CallExplainer,
  otherExplanation: string | CallExplainer,
): CallExplainer {
  return (call, context) =>
    applyExplanation(
      context.target === target ? targetExplanation : otherExplanation,
      call,
      context,
    );
}
