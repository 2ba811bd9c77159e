import {
  createBinary,
  createBoolean,
  createCall,
  createNumber,
  createString,
} from '../../../formula/syntax/builders.ts';
import type { BinaryOperator, FormulaNode } from '../../../formula/syntax/nodes.ts';
import { type Area, isCell, isSingleRow, isVertical, toReferenceNode } from './areas.ts';
import { getFieldType, type ResolvedField } from './bindings.ts';
import {
  createRangeScope,
  dependsOnRows,
  type Extent,
  FIRST_DATA_ROW,
  getStatedSpan,
  omitHeader,
} from './rangeScope.ts';
import { assertValid } from './Reading.ts';
import { resolveField, resolveImplicit } from './resolveField.ts';
import { type Scope, toRowScope } from './scope.ts';
import {
  type Calculation,
  createScalar,
  type NumberLiteral,
  type Value,
  type ValueType,
} from './values.ts';

function compileNumber({ value, isPercent }: NumberLiteral): FormulaNode {
  if (!isPercent) return createNumber(value);

  const operand = createNumber(Number((value * 100).toPrecision(15)));
  return { type: 'postfix', operator: '%', operand };
}

/** The row for which a formula that is filled down is written. */
export function getCurrentRow({ reading }: Scope): number {
  const [destination] = reading.getFacts('destination');
  const destinationRow = destination?.area.firstRow ?? FIRST_DATA_ROW;
  return getStatedSpan(reading, null)?.firstRow ?? Math.max(destinationRow, FIRST_DATA_ROW);
}

function placeArea(area: Area, scope: Scope): Area {
  if (isCell(area)) return area;
  if (scope.rows && isSingleRow(area))
    return { ...area, sheetName: area.sheetName ?? scope.rows.sheetName };
  if (scope.rows) return { ...area, ...scope.rows };

  assertValid(isVertical(area) && area.sheetName === null, 'a range where one value is needed');
  const row = omitHeader(area, scope.reading).firstRow ?? getCurrentRow(scope);
  const cell = { ...area, firstRow: row, lastRow: row };
  scope.reading.rowColumns.push(cell);
  return cell;
}

function compileField(field: ResolvedField, scope: Scope): FormulaNode {
  const foundCell = !scope.rows && isVertical(field.area) && scope.readFoundRow?.(field);
  if (foundCell) return foundCell;

  const area = placeArea(field.area, scope);
  scope.reading.usages.push({ area, label: field.label, type: getFieldType(field) });
  return toReferenceNode(area);
}

export function compileValue(value: Value, scope: Scope): FormulaNode {
  const resolved = resolveImplicit(value, scope);
  switch (resolved.kind) {
    case 'number':
      return compileNumber(resolved);
    case 'text':
      return createString(resolved.value);
    case 'boolean':
      return createBoolean(resolved.value);
    case 'field':
      return compileField(resolveField(resolved, scope), scope);
    case 'calculation':
      assertValid(
        !scope.rows || resolved.supportsArrays || !dependsOnRows(resolved, scope),
        'a calculation that does not work on ranges',
      );
      // An implicit field inside the subject would otherwise resolve to the subject recursively.
      return resolved.compile(resolved === scope.subject ? { ...scope, subject: null } : scope);
  }
}

/** Compiles `value` as a range of its own, whatever the scope. */
export function compileRange(value: Value, scope: Scope, extent: Extent): FormulaNode {
  assertValid(dependsOnRows(value, scope), 'one value where a range is needed');
  return compileValue(value, createRangeScope(scope, [value], extent));
}

type Nodes<Operands extends Value[]> = { [Index in keyof Operands]: FormulaNode };

/** A value computed from `operands`; `build` receives them compiled. */
export function calculate<const Operands extends Value[]>(
  type: ValueType,
  operands: Operands,
  build: (nodes: Nodes<Operands>, scope: Scope) => FormulaNode,
): Calculation {
  return {
    kind: 'calculation',
    type,
    operands,
    supportsArrays: false,
    compile: (scope) =>
      build(operands.map((operand) => compileValue(operand, scope)) as Nodes<Operands>, scope),
  };
}

/** Marks a calculation whose functions work row by row on ranges, unlike MIN or EOMONTH. */
export function allowArrays(calculation: Calculation): Calculation {
  return { ...calculation, supportsArrays: true };
}

export function callFunction(type: ValueType, name: string, operands: Value[]): Calculation {
  return calculate(type, operands, (nodes) => createCall(name, nodes));
}

export function applyOperator(
  type: ValueType,
  operator: BinaryOperator,
  left: Value,
  right: Value,
): Calculation {
  return allowArrays(calculate(type, [left, right], (nodes) => createBinary(operator, ...nodes)));
}

/** `value` in the row of the formula, also inside an aggregate: "that row's rep". */
export function inCurrentRow(value: Value): Calculation {
  return createScalar('unknown', (scope) =>
    compileValue(value, { ...toRowScope(scope), subject: scope.rows ? null : scope.subject }),
  );
}
