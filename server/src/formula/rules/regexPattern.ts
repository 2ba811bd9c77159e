import type { Diagnostic } from '../diagnostic.ts';
import type { CallNode, FormulaNode, StringNode } from '../syntax/nodes.ts';
import { getPatternStructure } from './regexStructure.ts';
import type { RuleContext } from './ruleContext.ts';

const REGEX_FUNCTIONS = [
  'REGEX',
  'REGEX.EXTRACT',
  'REGEXEXTRACT',
  'REGEXMATCH',
  'REGEXREPLACE',
  'REGEXTEST',
];

/** Lookaround, atomic groups, conditionals, recursion and possessive quantifiers. */
const NON_RE2_GROUP_PATTERN = /\(\?(<?[=!]|>|\(|R|P[=>])|[*+?}]\+/;
/** Backreferences, Unicode classes, \uFFFF and PCRE's own escapes. */
const NON_RE2_ESCAPE_PATTERN = /^\\[1-9kpPuKRGhZ]$/;

export function checkRegexPatterns(context: RuleContext): Diagnostic[] {
  return context.calls
    .flatMap(getRegexPatterns)
    .map(context.resolveValue)
    .filter((pattern) => pattern.type === 'string')
    .flatMap((pattern) => checkPattern(pattern, context) ?? []);
}

export function getRegexPatterns({ name, args }: CallNode): FormulaNode[] {
  if (!REGEX_FUNCTIONS.includes(name)) return [];
  return name === 'REGEX' ? args.slice(0, 1) : args.slice(1, 2);
}

function checkPattern(pattern: StringNode, context: RuleContext): Diagnostic | null {
  const structure = getPatternStructure(pattern.value);
  if (!isWellFormed(structure)) {
    return context.createDiagnostic(pattern, {
      code: 'regex_invalid',
      message: 'the pattern has an unbalanced bracket, or a quantifier without an operand',
    });
  }

  if (context.target !== 'sheets') return null;
  const escapes = pattern.value.match(/\\./gs) ?? [];
  const isUnsupported =
    NON_RE2_GROUP_PATTERN.test(structure) ||
    escapes.some((escape) => NON_RE2_ESCAPE_PATTERN.test(escape));
  if (!isUnsupported) return null;
  return context.createDiagnostic(pattern, {
    code: 'regex_unsupported',
    message: 'RE2 in Sheets has no lookaround, backreference or Unicode class; use a capture group',
  });
}

function isWellFormed(structure: string): boolean {
  if (/[[\\]|(^|\|)[*+?]|\(\+/.test(structure)) return false;
  let depth = 0;
  for (const character of structure) {
    if (character === '(') depth += 1;
    if (character === ')') depth -= 1;
    if (depth < 0) return false;
  }
  return depth === 0;
}
