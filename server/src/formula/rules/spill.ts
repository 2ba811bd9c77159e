import type { Diagnostic } from '../diagnostic.ts';
import { GRID_LIMITS } from '../dialect.ts';
import { hasDynamicArrays } from './requirements.ts';
import type { RuleContext } from './ruleContext.ts';
import { isMultiValue } from './shape.ts';

/** Checks that Excel can display a result of several cells. */
export function checkSpill(context: RuleContext): Diagnostic[] {
  const { tree, dialect } = context;
  const shape = context.getShape(tree);
  if (dialect.target !== 'excel' || !isMultiValue(shape)) return [];

  if (!hasDynamicArrays(dialect)) {
    return [
      context.createDiagnostic(tree, {
        code: 'spill_unsupported',
        severity: 'hazard',
        message: `Excel ${dialect.excelVersion} shows one value of an array; write a formula to fill down`,
        parameters: { version: dialect.excelVersion },
      }),
    ];
  }
  if (shape.rowCount !== GRID_LIMITS.excel.lastRow) return [];
  return [
    context.createDiagnostic(tree, {
      code: 'whole_column_spill',
      severity: 'hazard',
      message: 'a result as long as a whole column gives #SPILL!; bound the rows or use one cell',
    }),
  ];
}
