import type { Diagnostic } from '../diagnostic.ts';
import { getNumberValue, listElements } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

interface Selection {
  indexes: FormulaNode[];
  minimum: number;
  /** Null if the size of the range is unknown. */
  maximum: number | null;
}

/** A literal row or column number must lie within the range that it selects from. */
export function checkIndexBounds(context: RuleContext): Diagnostic[] {
  return context.calls.flatMap((call) =>
    getSelections(call, context).flatMap(({ indexes, minimum, maximum }) =>
      indexes
        .flatMap(listElements)
        .filter((index) => {
          const value = getNumberValue(context.resolveValue(index));
          return value !== null && (value < minimum || Math.trunc(value) > (maximum ?? Infinity));
        })
        .map((index) =>
          context.createDiagnostic(index, {
            code: 'index_out_of_range',
            message: `this index of ${call.name} must be from ${minimum} to ${maximum ?? 'the size of the range'}`,
            parameters: { functionName: call.name },
          }),
        ),
    ),
  );
}

function getSelections({ name, args }: CallNode, context: RuleContext): Selection[] {
  const table = args[name === 'VLOOKUP' || name === 'HLOOKUP' ? 1 : 0];
  if (!table) return [];
  const { rowCount, columnCount } = context.getShape(table);

  switch (name) {
    case 'VLOOKUP':
      return [{ indexes: args.slice(2, 3), minimum: 1, maximum: columnCount }];
    case 'HLOOKUP':
      return [{ indexes: args.slice(2, 3), minimum: 1, maximum: rowCount }];
    case 'CHOOSECOLS':
      return [
        { indexes: args.slice(1), minimum: -(columnCount ?? Infinity), maximum: columnCount },
      ];
    case 'CHOOSEROWS':
      return [{ indexes: args.slice(1), minimum: -(rowCount ?? Infinity), maximum: rowCount }];
    case 'SORT': {
      const maySortColumns = context.target !== 'sheets' && args.length === 4;
      const indexes = args.filter((_, index) => index % 2 === 1);
      return maySortColumns ? [] : [{ indexes, minimum: 1, maximum: columnCount }];
    }
    case 'INDEX': {
      const isIndexAlongRow = rowCount === 1 && args.length === 2;
      return [
        {
          indexes: args.slice(1, 2),
          minimum: 0,
          maximum: isIndexAlongRow ? columnCount : rowCount,
        },
        { indexes: args.slice(2, 3), minimum: 0, maximum: columnCount },
      ];
    }
    default:
      return [];
  }
}
