import type { Diagnostic } from '../diagnostic.ts';
import { getCriteria } from '../catalog/parameters.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { needsQuotes } from '../syntax/printReference.ts';
import type { RuleContext } from './ruleContext.ts';

/** Single quotes never delimit text. Numbers reads them as a header name, without an error. */
export function checkSingleQuotedText(context: RuleContext): Diagnostic[] {
  const isNumbers = context.target === 'numbers';
  const candidates = isNumbers ? context.nodes.flatMap(getLikelyTextOperands) : context.nodes;

  return candidates
    .filter((node) => node.type === 'name')
    .filter(({ isQuoted }) => isQuoted)
    .filter(({ name, qualifier }) => !isNumbers || (!qualifier && !needsQuotes(name, 'numbers')))
    .map((name) =>
      context.createDiagnostic(name, {
        code: 'single_quoted_text',
        severity: isNumbers ? 'hazard' : 'error',
        message: 'text takes double quotes',
      }),
    );
}

function getLikelyTextOperands(node: FormulaNode): FormulaNode[] {
  if (node.type === 'binary') return ['=', '<>'].includes(node.operator) ? [node.right] : [];
  if (node.type !== 'call') return [];
  return ['IF', 'IFERROR'].includes(node.name) ? node.args.slice(1) : getCriteria(node);
}
