import type { Diagnostic } from '../diagnostic.ts';
import { GRID_LIMITS } from '../dialect.ts';
import type { ReferenceNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

export function checkReferenceBounds(context: RuleContext): Diagnostic[] {
  return context.nodes.flatMap((node) => {
    if (node.type === 'reference') return checkReference(node, context) ?? [];
    if (node.type !== 'error' || node.value !== '#REF!') return [];
    return context.createDiagnostic(node, {
      code: 'deleted_reference',
      message: 'this stands for a deleted cell; write a reference',
    });
  });
}

function checkReference(reference: ReferenceNode, context: RuleContext): Diagnostic | null {
  const { start, end = start } = reference;
  const { lastRow, lastColumn } = GRID_LIMITS[context.target];

  const isOpenEnded = !start.row !== !end.row || !start.column !== !end.column;
  if (isOpenEnded && context.target !== 'sheets') {
    return context.createDiagnostic(reference, {
      code: 'open_ended_range',
      message: 'only Sheets has open-ended ranges; write both ends in full, or a whole column',
    });
  }

  const isOutside = [start, end].some(
    ({ row, column }) => (row?.index ?? 1) > lastRow || (column?.index ?? 1) > lastColumn,
  );
  if (!isOutside) return null;
  return context.createDiagnostic(reference, {
    code: 'reference_outside_grid',
    message: `the grid has ${lastRow} rows and ${lastColumn} columns`,
  });
}
