import type { Diagnostic } from '../diagnostic.ts';
import { isKnownFunction } from '../catalog/catalog.ts';
import { getFunctionValues } from '../syntax/functionValues.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

/** The description speaks of a defined name, or contains a formula. */
const NAME_CUE_PATTERN = /\b(named|called|(defined|range) name)\b|(^|\s)=\S/i;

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

    const isStated = isStatedName(name, node, context.description);
    const isInvented = context.origin === 'generated' && !isStated;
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

/** In "sum Sales where B is North", Sales is a column header, B a column and North text. */
function isStatedName(name: string, node: FormulaNode, description: string): boolean {
  if (!description.toLowerCase().includes(name.toLowerCase())) return false;
  if (node.type === 'tableReference') return true;

  const isIdentifier = /[_.\d]|\p{Ll}\p{Lu}/u.test(name);
  return isIdentifier || NAME_CUE_PATTERN.test(description);
}

function getFileDefinedName(node: FormulaNode): string | undefined {
  if (node.type === 'tableReference') return node.tableName;
  return node.type === 'name' && !node.isQuoted ? node.name : undefined;
}
