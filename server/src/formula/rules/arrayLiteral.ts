import type { Diagnostic } from '../diagnostic.ts';
import { isConstant } from '../syntax/literals.ts';
import type { ArrayNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';
import { stackShapes } from './shapeTypes.ts';

export function checkArrayLiterals(context: RuleContext): Diagnostic[] {
  return context.nodes.flatMap((node) => {
    if (node.type !== 'array') return [];

    // Only constants are confirmed in Numbers, so a pasted formula keeps anything else.
    if (context.target !== 'sheets' && !node.rows.flat().every(isConstant)) {
      return context.createDiagnostic(node, {
        code: 'array_literal_not_constant',
        severity: context.target === 'excel' ? 'error' : 'hazard',
        message: 'an array literal holds only constants; use HSTACK, VSTACK or CHOOSE',
      });
    }
    if (!isRagged(node, context)) return [];
    return context.createDiagnostic(node, {
      code: 'array_literal_ragged',
      message: 'the parts of an array literal must form a rectangle',
    });
  });
}

function isRagged({ rows }: ArrayNode, context: RuleContext): boolean {
  const shapeRows = rows.map((row) => row.map((element) => context.getShape(element)));
  const rowWidths = shapeRows.map((shapes) => stackShapes(shapes, 'horizontal').columnCount);
  const heightRows = shapeRows.map((shapes) => shapes.map((shape) => shape.rowCount));
  return [rowWidths, ...heightRows].some(
    (counts) => new Set(counts.filter((count) => count !== null)).size > 1,
  );
}
