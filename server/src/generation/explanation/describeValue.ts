import { getNumberValue, listOperands } from '../../formula/syntax/literals.ts';
import type { BinaryNode, CallNode, FormulaNode, UnaryNode } from '../../formula/syntax/nodes.ts';
import { getNodePrecedence } from '../../formula/syntax/precedence.ts';
import { printExpression } from '../../formula/syntax/printFormula.ts';
import { removeCoercion } from '../../formula/translation/engine/operands.ts';
import {
  describeQualifier,
  describeReference,
  describeTableReference,
} from './describeReference.ts';
import { joinPhrases, quoteText, type StepContext } from './phrases.ts';

const OPERATOR_SIGNS: Record<string, string> = { '*': '×', '/': '÷', '-': '−' };
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const MAX_LISTED_ELEMENT_COUNT = 8;

const TEXT_PHRASES = new Map([
  ['', 'empty text'],
  [' ', 'a space'],
]);

const CONSTANT_PHRASES = new Map([
  ['TODAY()', "today's date"],
  ['NOW()', 'the current date and time'],
  ['TRUE()', 'TRUE'],
  ['FALSE()', 'FALSE'],
  ['NA()', 'the #N/A error'],
  ['PI()', 'pi'],
  ['CHAR(1)', 'an invisible marker'],
  ['CHAR(9)', 'a tab'],
  ['CHAR(10)', 'a line break'],
  ['CHAR(34)', 'a double quote'],
  ['CHAR(160)', 'a non-breaking space'],
]);

/** Returns null unless the three arguments are literals that need no carrying over. */
function describeLiteralDate({ args }: CallNode): string | null {
  const [year, month, day] = args.map(getNumberValue);
  if (!year || !month || !day || year < 1900 || year > 9999) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? DATE_FORMAT.format(date) : null;
}

function describeInlineCall(call: CallNode, context: StepContext): string {
  const text = printExpression(call, context.target);
  if (call.name === 'REGEX') return `the pattern ${describeValue(call.args[0], context)}`;
  if (call.name === 'LAMBDA') return describeValue(call.args.at(-1), context);
  const date = call.name === 'DATE' ? describeLiteralDate(call) : null;
  return date ?? CONSTANT_PHRASES.get(text) ?? text;
}

function describeOperand(operand: FormulaNode, parent: BinaryNode, context: StepContext): string {
  const stepNumber = context.getStepNumber(operand);
  if (stepNumber !== null) return `(result of step ${stepNumber})`;

  const phrase = describeValue(operand, context);
  if (operand.type !== 'binary') return phrase;

  const precedenceGap = getNodePrecedence(operand) - getNodePrecedence(parent);
  const needsParentheses = precedenceGap < 0 || (precedenceGap === 0 && operand === parent.right);
  return needsParentheses ? `(${phrase})` : phrase;
}

/** Spells out `node` itself, even if a step explains it. */
export function describeOperation(node: BinaryNode, context: StepContext): string {
  const { operator, left, right } = node;
  const describeAll = (nodes: FormulaNode[]): string =>
    joinPhrases(nodes.map((operand) => describeValue(operand, context)));

  if (operator === ':') {
    return `the cells from ${describeValue(left, context)} to ${describeValue(right, context)}`;
  }
  if (operator === ' ') return `the overlap of ${describeAll([left, right])}`;
  if (operator === ',') return describeAll(listOperands(node, ','));
  if (operator === '&') {
    return listOperands(node, '&')
      .map((operand) => describeValue(operand, context))
      .join(' followed by ');
  }
  const sign = OPERATOR_SIGNS[operator] ?? operator;
  return `${describeOperand(left, node, context)} ${sign} ${describeOperand(right, node, context)}`;
}

function describePrefixed(node: UnaryNode, context: StepContext): string {
  const { operator, operand } = node;
  if (getNumberValue(node) !== null) return printExpression(node, context.target);
  if (operator === '+') return describeValue(operand, context);
  if (operator === '@') return `this row's value in ${describeValue(operand, context)}`;
  const coercedValue = removeCoercion(node);
  if (coercedValue !== node) return `${describeValue(coercedValue, context)} as a number`;
  return `the negative of ${describeValue(operand, context)}`;
}

/** Returns a noun phrase, such as "column B" or "the result of step 2". */
export function describeValue(node: FormulaNode | undefined, context: StepContext): string {
  if (!node || node.type === 'empty') return 'nothing';
  const stepNumber = context.getStepNumber(node);
  if (stepNumber !== null) return `the result of step ${stepNumber}`;

  switch (node.type) {
    case 'string':
      return TEXT_PHRASES.get(node.value) ?? quoteText(node.value);
    case 'error':
      return `the ${node.value} error`;
    case 'reference':
      return describeReference(node);
    case 'tableReference':
      return describeTableReference(node);
    case 'name':
      return context.isVariable(node)
        ? `the value named ${node.name}`
        : node.name + describeQualifier(node.qualifier);
    case 'array': {
      const elements = node.rows.flat().map((element) => describeValue(element, context));
      const isShort = elements.length <= MAX_LISTED_ELEMENT_COUNT;
      return isShort ? `the list (${elements.join(', ')})` : `a list of ${elements.length} values`;
    }
    case 'call':
      return describeInlineCall(node, context);
    case 'unary':
      return describePrefixed(node, context);
    case 'postfix':
      return node.operator === '#'
        ? `the results that spill from ${describeValue(node.operand, context)}`
        : `${describeValue(node.operand, context)}%`;
    case 'binary':
      return describeOperation(node, context);
    default:
      return printExpression(node, context.target);
  }
}

export function describeValues(nodes: FormulaNode[], context: StepContext): string {
  return joinPhrases(nodes.map((node) => describeValue(node, context)));
}
