import type { Diagnostic } from '../diagnostic.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { getRegexPatterns } from './regexPattern.ts';
import type { RuleContext } from './ruleContext.ts';

const ESCAPE_ONLY_PATTERN = /^[,;]?\s*(\\[nrt])+$/;
const DOUBLED_REGEX_ESCAPE_PATTERN = /(?<!\\)\\\\[dsw]([+*?{)\]]|$)/i;

/** A backslash has no meaning in a formula string, unlike in most programming languages. */
export function checkEscapeSequences(context: RuleContext): Diagnostic[] {
  const patterns = context.calls.flatMap(getRegexPatterns).map(context.resolveValue);
  const replacements = context.findCalls('REGEXREPLACE').flatMap((call) => call.args.slice(2, 3));

  function hasEscapeSequence(node: FormulaNode): boolean {
    if (node.type !== 'string') return false;
    if (patterns.includes(node)) return DOUBLED_REGEX_ESCAPE_PATTERN.test(node.value);
    if (replacements.includes(node)) return /\\[1-9]/.test(node.value);
    const isTypedByUser =
      context.origin === 'generated' && context.description.includes(node.value);
    return ESCAPE_ONLY_PATTERN.test(node.value) && !isTypedByUser;
  }

  return context.nodes.filter(hasEscapeSequence).map((node) =>
    context.createDiagnostic(node, {
      code: 'escape_sequence',
      severity: 'hazard',
      message: String.raw`strings have no escapes: write CHAR(10) for a line break, \d with one backslash in a pattern, and $1 in a replacement`,
    }),
  );
}
