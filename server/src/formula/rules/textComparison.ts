import type { Diagnostic } from '../diagnostic.ts';
import type { BinaryNode, FormulaNode, StringNode } from '../syntax/nodes.ts';
import { isComparison } from '../syntax/precedence.ts';
import { isDateText } from './regionalText.ts';
import type { RuleContext } from './ruleContext.ts';

const NUMERIC_FUNCTIONS = new Set(
  `AVERAGE COUNT COUNTA COUNTIF COUNTIFS DATE DAY EDATE EOMONTH HOUR LEN MAX MIN MINUTE MOD MONTH
  NOW ROUND SUM SUMIF SUMIFS TODAY VALUE WEEKDAY WEEKNUM YEAR`.split(/\s+/),
);
const NUMBER_TEXT_PATTERN = /^(-?[$€£]?\d[\d.,]*%?|\d{1,2}:\d\d(:\d\d)?( ?[AP]M)?)$/i;
const WILDCARD_PATTERN = /^\*[^*]+\*?$|^[^*]+\*$/;

/** A comparison operator neither expands wildcards nor converts text to a number or a date. */
export function checkTextComparisons(context: RuleContext): Diagnostic[] {
  return context.nodes.filter(isComparison).flatMap((comparison) => {
    const { left, right } = comparison;
    if (right.type === 'string') return checkOperands(comparison, right, left, context) ?? [];
    if (left.type === 'string') return checkOperands(comparison, left, right, context) ?? [];
    return [];
  });
}

function checkOperands(
  comparison: BinaryNode,
  literal: StringNode,
  other: FormulaNode,
  context: RuleContext,
): Diagnostic | null {
  const { value } = literal;
  const isEquality = comparison.operator === '=' || comparison.operator === '<>';
  if (isEquality && context.isQuotedByUser(value)) return null;

  if (isEquality && WILDCARD_PATTERN.test(value) && /\p{L}/u.test(value)) {
    return context.createDiagnostic(literal, {
      code: 'wildcard_in_comparison',
      severity: 'hazard',
      message: '= and <> do not expand wildcards; use ISNUMBER(SEARCH()), LEFT, RIGHT or COUNTIF',
    });
  }

  const isNumeric = other.type === 'call' && NUMERIC_FUNCTIONS.has(other.name);
  const isCell = other.type === 'reference' || other.type === 'tableReference';
  // A cell can hold a code such as "007" as text, but nobody orders such codes with ">".
  const isMistyped = isDateText(value)
    ? isNumeric || isCell
    : NUMBER_TEXT_PATTERN.test(value) && (isNumeric || (isCell && !isEquality));
  if (!isMistyped) return null;
  return context.createDiagnostic(literal, {
    code: 'comparison_with_text',
    severity: 'hazard',
    message: 'this is compared as text; write a number without quotes, DATE() or TIME()',
  });
}
