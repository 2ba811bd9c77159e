import { isOmitted } from '../../formula/syntax/literals.ts';
import type { CallNode } from '../../formula/syntax/nodes.ts';
import { describeValue, describeValues } from './describeValue.ts';
import type { CallExplainer, StepContext } from './phrases.ts';

const OPTIONAL_TEXT_PATTERN = /\[([^\]]*)\]/g;
const PLACEHOLDER_PATTERN = /\{(\d)(\.\.)?(?:\|([^}]*))?\}/g;

/** A plural unit after the count 1, outside quoted text. */
const SINGULAR_PATTERN =
  /(?<!step) 1 (character|decimal place|month|working day|time|row|column|period)s\b(?![^“]*”)/g;

/** Fills a template in the syntax that ExplanationTable documents. */
export function fillExplanation(
  template: string,
  { args }: CallNode,
  context: StepContext,
): string {
  function keepIfGiven(_: string, text: string): string {
    const positions = [...text.matchAll(PLACEHOLDER_PATTERN)].map(([, position]) =>
      Number(position),
    );
    return positions.some((position) => isOmitted(args[position - 1])) ? '' : text;
  }

  function describeArgument(
    _: string,
    position: string,
    ellipsis?: string,
    defaultText?: string,
  ): string {
    const index = Number(position) - 1;
    if (ellipsis) return describeValues(args.slice(index), context);
    return isOmitted(args[index]) && defaultText
      ? defaultText
      : describeValue(args[index], context);
  }

  return template
    .replace(OPTIONAL_TEXT_PATTERN, keepIfGiven)
    .replace(PLACEHOLDER_PATTERN, describeArgument)
    .replace(SINGULAR_PATTERN, ' 1 $1');
}

export function applyExplanation(
  explanation: string | CallExplainer,
  call: CallNode,
  context: StepContext,
): string | null {
  if (typeof explanation === 'string') return fillExplanation(explanation, call, context);
  return explanation(call, context);
}
