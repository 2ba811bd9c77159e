import type { Diagnostic } from '../diagnostic.ts';
import { isKnownFunction } from '../catalog/catalog.ts';
import { getCriteria } from '../catalog/parameters.ts';
import { listElements, listOperands } from '../syntax/literals.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { isComparison } from '../syntax/precedence.ts';
import { splitCriterion } from './regionalText.ts';
import type { RuleContext } from './ruleContext.ts';

const CELL = String.raw`(?:(?:\w+!)?\$?[A-Z]{1,3}\$?\d+)`;
const CELL_EXPRESSION_PATTERN = new RegExp(`^&?${CELL}([-+*/].+)?$`, 'i');
const QUOTED_CONCATENATION_PATTERN = new RegExp(String.raw`^\*?&${CELL}|\*&${CELL}|${CELL}&\*`);
const FOREIGN_OPERATOR_PATTERN = /^(=>|=<|!=|==|[≥≤≠])/;
const SECOND_CONDITION_PATTERN = /^[<>]=?\s*[-\d.]+\s*(and|or|&+|,|;)?\s*[<>]/i;

/** A criterion string holds one operator and one constant; nothing in it is evaluated. */
export function checkCriteria(context: RuleContext): Diagnostic[] {
  return context.calls
    .flatMap(getCriteria)
    .flatMap(listElements)
    .flatMap((criterion) => checkCriterion(criterion, context) ?? []);
}

function checkCriterion(criterion: FormulaNode, context: RuleContext): Diagnostic | null {
  const parts = listOperands(criterion, '&');
  const leadingText = parts[0]?.type === 'string' ? parts[0].value : '';
  const isConstantText = parts.every((part) => part.type === 'string');
  const text = isConstantText ? parts.map((part) => part.value).join('') : leadingText;
  if (context.isQuotedByUser(splitCriterion(text).operand)) return null;

  if (isConstantText && quotesExpression(text)) {
    return context.createDiagnostic(criterion, {
      code: 'criterion_quotes_expression',
      message: 'text in quotes is not evaluated; close the quotes first, as in ">"&B1',
    });
  }

  const isMalformed =
    FOREIGN_OPERATOR_PATTERN.test(leadingText) || SECOND_CONDITION_PATTERN.test(text);
  if (!isComparison(criterion) && !isMalformed) return null;
  return context.createDiagnostic(criterion, {
    code: 'criterion_malformed',
    severity: 'hazard',
    message: 'a criterion is a string with one of = <> < <= > >= and one value, such as ">=5"',
  });
}

function quotesExpression(criterion: string): boolean {
  const { operator, operand } = splitCriterion(criterion);
  const [, functionName] = /^&?([A-Z.]+)\(.*\)/i.exec(operand) ?? [];
  if (functionName && operator !== '') return isKnownFunction(functionName.toUpperCase());
  if (QUOTED_CONCATENATION_PATTERN.test(operand)) return true;
  if (!CELL_EXPRESSION_PATTERN.test(operand)) return false;

  // "<>A4" may be a paper size and ">=Q2" a quarter, but neither is written with "$".
  const isOrdering = operator !== '' && operator !== '=' && operator !== '<>';
  return operand.includes('$') || (isOrdering && !/^Q[1-4]$/i.test(operand));
}
