import { hasCriteria } from '../../../formula/catalog/parameters.ts';
import type { FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';
import { printExpression } from '../../../formula/syntax/printFormula.ts';
import { findNodes, mapTree } from '../../../formula/syntax/traverse.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import { LAST_ROW } from './areas.ts';
import { compileValue } from './compileValue.ts';
import { assertValid, type Reading } from './Reading.ts';
import { findRole } from './roles.ts';
import type { Scope } from './scope.ts';

/** The role of the address of another Google Sheets file. */
export const LINK_ROLE = 'link';

export function isImported(reading: Reading): boolean {
  return reading.getFacts('argument').some(({ role }) => role === LINK_ROLE);
}

function printRange(reference: ReferenceNode): string {
  const { end } = reference;
  const isOpenEnded = end?.row?.index === LAST_ROW;
  return printExpression(
    isOpenEnded ? { ...reference, end: { column: end.column } } : reference,
    'sheets',
  );
}

/** If the description names another file, reads the ranges of `tree` from it. */
export function importRanges(tree: FormulaNode, scope: Scope): FormulaNode {
  const link = findRole(LINK_ROLE, null, scope);
  if (!link) return tree;

  const references = findNodes(tree, 'reference');
  const onNamedSheets = references.filter(({ qualifier }) => qualifier);
  const imported =
    onNamedSheets.length > 0
      ? onNamedSheets
      : references.filter((node) => node.end ?? node === tree);
  assertValid(
    tree.type !== 'reference' || scope.reading.getFacts('table').length === 0,
    'an import that omits the stated table',
  );

  // SUMIF and its kin need ranges of their own file.
  const needsLocalRanges = findNodes(tree, 'call').some(({ name }) => hasCriteria(name));
  assertValid(
    scope.reading.dialect.target === 'sheets' && imported.length > 0 && !needsLocalRanges,
    'nothing that can be imported',
  );

  const address = compileValue(
    link.kind === 'field' && link.area ? { ...link, area: { ...link.area, isFixed: true } } : link,
    scope,
  );
  return mapTree(tree, (node) =>
    node.type === 'reference' && imported.includes(node)
      ? buildTree`IMPORTRANGE(${address},${printRange(node)})`
      : node,
  );
}
