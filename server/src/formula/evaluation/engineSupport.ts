import { ALL_IMPLEMENTED_FUNCTIONS_SET } from '@univerjs/engine-formula';
import type { FormulaNode } from '../syntax/nodes.ts';
import { resolveVariables } from '../syntax/scopes.ts';
import { listNodes } from '../syntax/traverse.ts';

/** The engine's result differs from Excel's, or describes the engine's own workbook. */
const EXCLUDED_FUNCTIONS = new Set([
  'CELL',
  'FORMULATEXT',
  'IMAGE',
  'INFO',
  'SHEET',
  'SHEETS',
  'TRIMRANGE',
  'WEBSERVICE',
]);

/** False if `tree` needs a function that the engine lacks, or data that a request cannot hold. */
export function isSupportedByEngine(tree: FormulaNode): boolean {
  const variables = resolveVariables(tree);

  return listNodes(tree).every((node) => {
    switch (node.type) {
      case 'call':
        return ALL_IMPLEMENTED_FUNCTIONS_SET.has(node.name) && !EXCLUDED_FUNCTIONS.has(node.name);
      case 'name':
        return variables.has(node);
      case 'reference':
        return !node.trim && !node.qualifier?.containerName && !node.qualifier?.lastSheetName;
      case 'postfix':
        return node.operator !== '#';
      case 'tableReference':
        return false;
      default:
        return true;
    }
  });
}
