import type { Target } from '../../formula/dialect.ts';
import type { ShapeGetter } from '../../formula/rules/shape.ts';
import type { CallNode, FormulaNode } from '../../formula/syntax/nodes.ts';

/** What the text of one step can refer to. */
export interface StepContext {
  target: Target;
  getShape: ShapeGetter;
  /** The one-based number of the earlier step that explains `node`, or null. */
  getStepNumber(node: FormulaNode): number | null;
  isVariable(node: FormulaNode): boolean;
}

/** Returns one or two sentences, or null if the call has a form that it does not cover. */
export type CallExplainer = (call: CallNode, context: StepContext) => string | null;

/**
 * Explanations by function name; a key can list several names, separated by spaces. In a template,
 * `{2}` is the second argument, `{2|1}` adds a default, `{2..}` lists the arguments from the second
 * on, and text in square brackets appears only if the arguments in it are given.
 */
export type ExplanationTable = Record<string, string | CallExplainer>;

const LIST_FORMATS = {
  and: new Intl.ListFormat('en-GB', { type: 'conjunction' }),
  or: new Intl.ListFormat('en-GB', { type: 'disjunction' }),
};
const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };

export function joinPhrases(phrases: string[], conjunction: 'and' | 'or' = 'and'): string {
  return LIST_FORMATS[conjunction].format(phrases);
}

export function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(value)] ?? 'th'}`;
}

export function quoteText(text: string): string {
  return `“${text}”`;
}
