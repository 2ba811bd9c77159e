import type { Diagnostic } from '../diagnostic.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { hasExcessDigits, printNumber } from '../syntax/numberText.ts';
import type { RuleContext } from './ruleContext.ts';

const EXCEL_MAX_STRING_LENGTH = 255;

export function checkLiteralLimits(context: RuleContext): Diagnostic[] {
  return context.nodes.flatMap((node) => checkLiteral(node, context) ?? []);
}

function checkLiteral(node: FormulaNode, context: RuleContext): Diagnostic | null {
  // Numbers keeps more digits. Rounding a fraction is harmless, but a rounded id is another id.
  const isInteger = node.type === 'number' && context.target !== 'numbers' && node.value >= 1e15;
  if (isInteger && hasExcessDigits(printNumber(node))) {
    return context.createDiagnostic(node, {
      code: 'number_too_precise',
      severity: 'hazard',
      message: 'only 15 significant digits are kept; write a long id as a string',
    });
  }

  if (node.type !== 'string' || context.target !== 'excel') return null;
  if (node.value.length <= EXCEL_MAX_STRING_LENGTH) return null;
  return context.createDiagnostic(node, {
    code: 'string_too_long',
    message: `a string holds at most ${EXCEL_MAX_STRING_LENGTH} characters; join shorter ones with &`,
    parameters: { maxLength: String(EXCEL_MAX_STRING_LENGTH) },
  });
}
