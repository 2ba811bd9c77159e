import type { Diagnostic } from '../diagnostic.ts';
import { isKnownFunction } from '../catalog/catalog.ts';
import { getFunctionValues } from '../syntax/functionValues.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

/**
 * A name works only if the user's file defines it, so a generator may not invent one. Any word can
 * be a header in Numbers, which cannot be checked without the document.
 */
export function checkUndefinedNames(context: RuleContext): Diagnostic[] {
  if (context.target === 'numbers') return [];
  const builtInFunctions: FormulaNode[] = context.calls
    .flatMap(getFunctionValues)
    .filter((value) => isKnownFunction(value.name));

  return context.nodes.flatMap((node) => {
    const name = getFileDefinedName(node);
    if (!name || context.variables.has(node) || builtInFunctions.includes(node)) return [];

    const isMentioned = context.description.toLowerCase().includes(name.toLowerCase());
    const isInvented = context.origin === 'generated' && !isMentioned;
    // A table name cannot be a forgotten pair of quotes, so it needs no warning.
    if (node.type === 'tableReference' && !isInvented) return [];
    return context.createDiagnostic(node, {
      code: 'undefined_name',
      severity: isInvented ? 'error' : 'warning',
      message: `the file may not define ${name}; use cell references, and double quotes for text`,
      parameters: { text: name },
    });
  });
}

function getFileDefinedName(node: FormulaNode): string | undefined {
  if (node.type === 'tableReference') return node.tableName;
  return node.type === 'name' && !node.isQuoted ? node.name : undefined;
}
