import { createString } from '../../syntax/builders.ts';
import { listOperands } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { joinChain, readFlag } from '../engine/operands.ts';

/** An escape, a character class, or (captured) the opening of a capture group. */
const TOKEN_PATTERN = /\\.|\[(?:\\.|[^\]\\])*\]|(\((?:\?P?<\w+>|(?!\?)))/gs;

/** Returns null if `pattern` is computed. */
export function countCaptureGroups(pattern: FormulaNode): number | null {
  if (pattern.type !== 'string') return null;
  return [...pattern.value.matchAll(TOKEN_PATTERN)].filter(([, opening]) => opening).length;
}

/** Returns null if `pattern` is computed. */
export function removeCaptureGroups(pattern: FormulaNode): FormulaNode | null {
  if (pattern.type !== 'string') return null;
  return createString(
    pattern.value.replace(TOKEN_PATTERN, (token, opening?: string) => (opening ? '(?:' : token)),
  );
}

/** Moves Excel's case_sensitivity argument into the pattern; null if the argument is computed. */
export function applyCaseMode(pattern: FormulaNode, caseMode: FormulaNode): FormulaNode | null {
  const ignoresCase = readFlag(caseMode, false);
  if (!ignoresCase) return ignoresCase === null ? null : pattern;
  if (pattern.type === 'string') return createString(`(?i)${pattern.value}`);
  return joinChain([createString('(?i)'), ...listOperands(pattern, '&')], '&');
}

/** The inverse of `applyCaseMode`. */
export function extractCaseMode(pattern: FormulaNode): {
  pattern: FormulaNode;
  ignoresCase: boolean;
} {
  if (pattern.type !== 'string' || !pattern.value.startsWith('(?i)')) {
    return { pattern, ignoresCase: false };
  }
  return { pattern: createString(pattern.value.slice('(?i)'.length)), ignoresCase: true };
}
