import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { findCalls } from '../../syntax/traverse.ts';
import { buildTree } from '../engine/template.ts';

const ERROR_TYPE_TESTS = ['IFNA', 'ISNA', 'ISERR', 'ERROR.TYPE'];

/** True if `root` tells #N/A from other errors. Otherwise, all error values are equivalent. */
export function testsErrorType(root: FormulaNode): boolean {
  return findCalls(root, ERROR_TYPE_TESTS).length > 0;
}

export function handlesErrors(root: FormulaNode): boolean {
  return testsErrorType(root) || findCalls(root, ['IFERROR', 'ISERROR']).length > 0;
}

/** Completes a `search` that fails with another error where the function it replaces gives #N/A. */
export function handleNotFound(
  search: FormulaNode,
  notFoundValue: FormulaNode,
  root: FormulaNode,
): FormulaNode {
  if (!isOmitted(notFoundValue)) return buildTree`IFERROR(${search},${notFoundValue})`;
  return testsErrorType(root) ? buildTree`IFERROR(${search},NA())` : search;
}
