import { getCriteria } from '../catalog/parameters.ts';
import type { Target } from '../dialect.ts';
import type { Language, Notation } from '../notation.ts';
import { listElements } from '../syntax/literals.ts';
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
    .flatMap(listElements)
    .filter((criterion) => criterion.type === 'string');
}

/** Returns the kind of value in `criterion` that the program reads by region or language. */
export function getRegionalValueKind(criterion: string): 'decimal' | 'date' | 'boolean' | null {
  const { operator, operand } = splitCriterion(criterion);
  if (/^(TRUE|FALSE)$/i.test(operand)) return 'boolean';
  // Without an operator, "1.5" or "10.1.22" may as well be a code that is compared as text.
  if (operator === '') return /^\d+[-/]/.test(operand) && isDateText(operand) ? 'date' : null;
  if (isDateText(operand)) return 'date';
  return /^[-+]?[$€£]?(\d{1,3}(,\d{3})+(\.\d+)?|\d*[.,]\d+)%?$/.test(operand) ? 'decimal' : null;
}

/** The English date and time codes that each language's Excel spells differently. */
const TRANSLATED_FORMAT_CODES = { en: null, de: /[dym]/i, es: /y/i, fr: /[dy]/i, pl: /[yh]/i };

/** Returns the codes of a TEXT format without its quoted text, escapes and colours. */
export function getFormatCodes(format: string): string {
  return format.replace(/"[^"]*"|\\.|\[[^\]]{3,}\]/g, '');
}

export function hasTranslatedFormatCode(format: string, language: Language): boolean {
  // Minutes are "m" in every language; only the German month is "M".
  const codes = getFormatCodes(format).replace(/(?<=h\]?:)m+|m+(?=\]?:s)|AM\/PM/gi, '');
  return TRANSLATED_FORMAT_CODES[language]?.test(codes) ?? false;
}

/** Under semicolons, the array separators of Excel and Numbers differ from region to region. */
export function hasRegionalArraySeparator(
  node: FormulaNode,
  target: Target,
  notation: Notation,
): boolean {
  if (node.type !== 'array' || target === 'sheets') return false;
  return notation.separator === 'semicolon' && node.rows.flat().length > 1;
}
