import type { Diagnostic } from '../diagnostic.ts';
import type { FormulaNode, StringNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

const ARITHMETIC_OPERATORS = ['+', '-', '*', '/', '^'];

/** Finds text where only a number or a condition can work, as in `A2+" "+B2` and `OR(A2="x","y")`. */
export function checkTextOperands(context: RuleContext): Diagnostic[] {
  const conditions = context
    .findCalls('AND', 'OR', 'XOR')
    .flatMap((call) => call.args)
    .filter((argument) => argument.type === 'string')
    .filter((argument) => !/^(TRUE|FALSE)$/i.test(argument.value))
    .map((argument) =>
      context.createDiagnostic(argument, {
        code: 'text_as_condition',
        message: 'each argument of AND and OR must be a whole comparison, as in OR(A2="x",A2="y")',
      }),
    );

  const operands = context.nodes
    .flatMap((node) =>
      node.type === 'binary' && ARITHMETIC_OPERATORS.includes(node.operator)
        ? [node.left, node.right]
        : [],
    )
    .filter(isNonNumericText)
    .map((operand) =>
      context.createDiagnostic(operand, {
        code: 'text_in_arithmetic',
        message: 'arithmetic on text is an error; join text with &, and parenthesize comparisons',
      }),
    );

  return [...conditions, ...operands];
}

function isNonNumericText(node: FormulaNode): node is StringNode {
  return node.type === 'string' && node.value !== '' && !/\d/.test(node.value);
}
