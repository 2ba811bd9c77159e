import { getLocalizedName } from '../catalog/localizedNames.ts';
import { removeDuplicates, type Diagnostic, type DiagnosticCode } from '../diagnostic.ts';
import type { Target } from '../dialect.ts';
import type { Notation } from '../notation.ts';
import {
  getFormatCodes,
  getRegionalValueKind,
  getTextCriteria,
  hasRegionalArraySeparator,
  hasTranslatedFormatCode,
} from '../rules/regionalText.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { printFormula } from '../syntax/printFormula.ts';
import { getPunctuation, type Punctuation } from '../syntax/punctuation.ts';
import { listNodes } from '../syntax/traverse.ts';

/** Finds what `notation` cannot convert, since text inside a string is never rewritten. */
export function findNotationWarnings(
  tree: FormulaNode,
  target: Target,
  notation: Notation,
): Diagnostic[] {
  const punctuation = getPunctuation(target, notation);
  const warnings: Diagnostic[] = [];

  function addWarning(code: DiagnosticCode, node: FormulaNode): void {
    const text = node.type === 'call' ? node.name : printFormula(node, target, notation).slice(1);
    warnings.push({
      code,
      severity: 'warning',
      message: `${text} cannot be converted to this notation`,
      parameters: node.type === 'call' ? { functionName: text } : { text },
      sourceRange: node.sourceRange,
    });
  }

  for (const node of listNodes(tree)) {
    if (hasRegionalArraySeparator(node, target, notation)) addWarning('regional_array', node);
    if (node.type !== 'call') continue;

    if (!getLocalizedName(node.name, punctuation.language)) addWarning('name_not_localized', node);
    const format = getRegionalFormat(node, punctuation);
    if (format) addWarning('regional_format', format);
    for (const criterion of getTextCriteria(node)) {
      if (isMisread(criterion.value, punctuation)) addWarning('regional_criterion', criterion);
    }
  }
  return removeDuplicates(warnings);
}

function isMisread(criterion: string, { decimalMark, language }: Punctuation): boolean {
  const kind = getRegionalValueKind(criterion);
  return kind === 'boolean' ? language !== 'en' : kind !== null && decimalMark === ',';
}

function getRegionalFormat(call: CallNode, punctuation: Punctuation): FormulaNode | null {
  const format = call.args[1];
  if (call.name !== 'TEXT' || format?.type !== 'string') return null;

  const codes = getFormatCodes(format.value);
  const hasTranslatedCode = hasTranslatedFormatCode(format.value, punctuation.language);
  const hasNumberMark = punctuation.decimalMark === ',' && /[0#][.,]|[.,][0#]/.test(codes);
  return hasTranslatedCode || hasNumberMark ? format : null;
}
