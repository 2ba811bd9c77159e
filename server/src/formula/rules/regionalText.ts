import { getCriteria } from '../catalog/parameters.ts';
import type { CallNode, FormulaNode, StringNode } from '../syntax/nodes.ts';

const MONTH_NAME = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DATE_PATTERNS = [
  /^\d{4}[-/.]\d{1,2}[-/.]\d{1,2}( \d{1,2}:\d\d.*)?$/,
  /^\d{1,2}[-/.]\d{1,2}[-/.](\d\d|\d{4})( \d{1,2}:\d\d.*)?$/,
  new RegExp(`^\\d{1,2}[- ]${MONTH_NAME}[- ]\\d{2,4}$`, 'i'),
  new RegExp(`^${MONTH_NAME} \\d{1,2},? \\d{4}$`, 'i'),
];

export function isDateText(text: string): boolean {
  return DATE_PATTERNS.some((pattern) => pattern.test(text.trim()));
}

/** Splits a criterion such as ">=5" into its operator, which may be "", and its operand. */
export function splitCriterion(criterion: string): { operator: string; operand: string } {
  const [operator = ''] = /^(<>|<=|>=|<|>|=)/.exec(criterion) ?? [];
  return { operator, operand: criterion.slice(operator.length).trim() };
}

export function getTextCriteria(call: CallNode): StringNode[] {
  return getCriteria(call)
    .flatMap((criterion): FormulaNode[] =>
      criterion.type === 'array' ? criterion.rows.flat() : [criterion],
    )
    .filter((criterion) => criterion.type === 'string');
}

/** Returns the kind of value in `criterion` that the program reads by region or language. */
export function getRegionalValueKind(criterion: string): 'decimal' | 'date' | 'boolean' | null {
  const { operator, operand } = splitCriterion(criterion);
  if (/^(TRUE|FALSE)$/i.test(operand)) return 'boolean';
  // Without an operator, "1.5" or "10.1.22" may as well be a code that is compared as text.
  if (operator === '') return /^\d+[-/]/.test(operand) && isDateText(operand) ? 'date' : null;
  if (isDateText(operand)) return 'date';
  return /^[-+]?[$€£]?\d*([.,]\d+)+%?$/.test(operand) ? 'decimal' : null;
}
