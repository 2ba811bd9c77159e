import { toColumnIndex } from './columnLetters.ts';
import type {
  ArrayNode,
  BinaryNode,
  BinaryOperator,
  BooleanNode,
  CallNode,
  EmptyNode,
  Endpoint,
  FormulaNode,
  NameNode,
  NumberNode,
  ReferenceNode,
  StringNode,
  UnaryNode,
} from './nodes.ts';

const ENDPOINT_PATTERN = /^(?:(\$?)([A-Za-z]{1,3}))?(?:(\$?)([1-9]\d*))?$/;

/** Returns a unary minus for a negative `value`. */
export function createNumber(value: number): NumberNode | UnaryNode {
  if (!Number.isFinite(value)) throw new RangeError('value must be a finite number');
  const magnitude: NumberNode = { type: 'number', value: Math.abs(value) };
  return value < 0 ? createUnary('-', magnitude) : magnitude;
}

export function createString(value: string): StringNode {
  return { type: 'string', value };
}

export function createBoolean(value: boolean): BooleanNode {
  return { type: 'boolean', value };
}

export function createEmpty(): EmptyNode {
  return { type: 'empty' };
}

export function createName(name: string): NameNode {
  return { type: 'name', name };
}

export function createArray(rows: FormulaNode[][]): ArrayNode {
  return { type: 'array', rows };
}

export function createCall(name: string, args: FormulaNode[] = []): CallNode {
  return { type: 'call', name, args };
}

export function createUnary(operator: UnaryNode['operator'], operand: FormulaNode): UnaryNode {
  return { type: 'unary', operator, operand };
}

export function createBinary(
  operator: BinaryOperator,
  left: FormulaNode,
  right: FormulaNode,
): BinaryNode {
  return { type: 'binary', operator, left, right };
}

/** `address` is a cell ("B2", "$B$2"), a column ("B") or a row ("2"). */
export function createEndpoint(address: string): Endpoint {
  const [, columnAnchor, letters, rowAnchor, digits] = ENDPOINT_PATTERN.exec(address) ?? [];
  if (!letters && !digits) throw new RangeError('address must be a cell, a column or a row');

  const endpoint: Endpoint = {};
  if (letters) endpoint.column = { index: toColumnIndex(letters), isAbsolute: !!columnAnchor };
  if (digits) endpoint.row = { index: Number(digits), isAbsolute: !!rowAnchor };
  return endpoint;
}

/** For example `createCell('$B$2')`. */
export function createCell(address: string): ReferenceNode {
  return { type: 'reference', start: createEndpoint(address) };
}

/** For example `createRange('A2', 'B9')`, `createRange('B', 'B')` or `createRange('A2', 'A')`. */
export function createRange(startAddress: string, endAddress: string): ReferenceNode {
  return { ...createCell(startAddress), end: createEndpoint(endAddress) };
}
