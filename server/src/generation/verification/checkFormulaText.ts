import type { Diagnostic } from '../../formula/diagnostic.ts';
import { checkFormula } from '../../formula/rules/checkFormula.ts';
import type { FormulaNode } from '../../formula/syntax/nodes.ts';
import { parseFormula } from '../../formula/syntax/parseFormula.ts';
import { printFormula } from '../../formula/syntax/printFormula.ts';
import { toStorableText } from '../storableText.ts';
import type { GenerationRequest } from '../types.ts';

export interface CheckedFormula {
  /** Printer output. */
  formula: string;
  tree: FormulaNode;
  warnings: Diagnostic[];
}

function createSyntaxError(text: string, message: string): Diagnostic {
  return { code: 'syntax_error', severity: 'error', message, parameters: { text } };
}

export function checkFormulaText(
  text: string,
  { dialect, description, notation }: GenerationRequest,
  origin: 'generated' | 'pasted',
): CheckedFormula | { errors: Diagnostic[] } {
  if (!text.startsWith('=')) {
    return { errors: [createSyntaxError(text.slice(0, 1), 'The formula must start with "=".')] };
  }
  if (toStorableText(text) !== text) {
    const message = 'The formula contains a NUL character or a lone surrogate.';
    return { errors: [createSyntaxError('\uFFFD', message)] };
  }

  const parsed = parseFormula(text, dialect.target);
  if ('diagnostic' in parsed) return { errors: [parsed.diagnostic] };

  const diagnostics = checkFormula(parsed.tree, { dialect, origin, description, notation });
  const errors = diagnostics.filter((diagnostic) => diagnostic.severity === 'error');
  if (errors.length > 0) return { errors };

  // The printer can add parentheses, which can exceed the length or nesting limit.
  const formula = printFormula(parsed.tree, dialect.target);
  const reparsed = parseFormula(formula, dialect.target);
  if ('diagnostic' in reparsed) return { errors: [reparsed.diagnostic] };
  return { formula, tree: reparsed.tree, warnings: diagnostics };
}
