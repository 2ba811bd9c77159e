import fc from 'fast-check';
import {
  createArray,
  createBinary,
  createBoolean,
  createCall,
  createCell,
  createEmpty,
  createName,
  createNumber,
  createRange,
  createString,
  createUnary,
} from '../../../src/formula/syntax/builders.ts';

const OPERATORS = ['+', '-', '*', '/', '^', '&', '=', '<>', '<', '>', '<=', '>='];
const FUNCTION_NAMES = ['SUM', 'IF', 'LOG10', 'STDEV.S', 'TRIM', 'MIRR', 'T', 'TRUE', 'XLOOKUP'];
const SHEET_NAMES = [
  'Data',
  'Q1 Sales',
  "Ann's",
  '2027',
  'Q1',
  'R',
  'true',
  'Übersicht',
  'a-b!',
  'A.B',
];
const HEADER_NAMES = [
  'Unit Price',
  'ID',
  'Age',
  'Q1',
  'Q1 Sales',
  '2027 Sales',
  "Ann's & Bob",
  'x',
  'B total',
];

const column = fc.constantFrom('A', '$B', 'R', 'AA', 'E');
const row = fc.constantFrom('1', '$2', '99', '1000');
const address = fc.tuple(column, row).map((parts) => parts.join(''));

const constant = fc.oneof(
  fc
    .tuple(fc.nat(), fc.integer({ min: -12, max: 22 }))
    .map(([digits, exponent]) => createNumber(Number(`${digits}e${exponent}`))),
  fc.string({ unit: fc.constantFrom(...'a"\',;.\\(){}!é😀 ') }).map(createString),
  fc.boolean().map(createBoolean),
  fc.constantFrom('#N/A', '#DIV/0!', '#NAME?').map((value) => ({ type: 'error', value })),
);

const tableReference = fc.record({
  type: fc.constant('tableReference'),
  tableName: fc.constant('Sales'),
  specifiers: fc.constantFrom([], ['all'], ['thisRow'], ['totals'], ['headers', 'data']),
  columnNames: fc.array(fc.constantFrom('Amount', 'Unit Price', '#1', 'a[b]', "it's", 'a,b'), {
    maxLength: 2,
  }),
});

function createReferenceArbitrary(target) {
  const ends = [fc.tuple(address, address), fc.tuple(column, column), fc.tuple(row, row)];
  if (target === 'sheets') ends.push(fc.tuple(address, column), fc.tuple(address, row));

  const name = fc.constantFrom(...SHEET_NAMES);
  const qualifier =
    target === 'numbers'
      ? fc.record(
          { delimiter: fc.constant('::'), name, containerName: name },
          { requiredKeys: ['delimiter', 'name'] },
        )
      : fc.record(
          {
            delimiter: fc.constant('!'),
            name,
            lastSheetName: name,
            containerName: fc.constantFrom('Book.xlsx', 'C:\\My files\\B 1.xlsx'),
          },
          { requiredKeys: ['delimiter', 'name'] },
        );

  const area = fc.oneof(
    address.map(createCell),
    fc.oneof(...ends).map(([start, end]) => createRange(start, end)),
  );
  return fc.oneof(
    area,
    fc.tuple(area, qualifier).map(([node, prefix]) => ({ ...node, qualifier: prefix })),
  );
}

/** Generates trees with every node type. They are well-formed, though rarely meaningful. */
export function createTreeArbitrary(target) {
  const reference = createReferenceArbitrary(target);
  const names = target === 'numbers' ? HEADER_NAMES : ['TaxRate', 'x', 'größe', 'a.b'];
  const name = fc.constantFrom(...names).map(createName);
  const index = reference.map((range) => createCall('INDEX', [range, createNumber(1)]));

  const referenceOperation = fc.oneof(
    fc
      .tuple(fc.oneof(reference, name), index)
      .map(([left, right]) => createBinary(':', left, right)),
    fc.tuple(name, name).map(([left, right]) => createBinary(':', left, right)),
    fc.tuple(reference, reference).map(([left, right]) => createBinary(',', left, right)),
    address.map((cell) => ({ type: 'postfix', operator: '#', operand: createCell(cell) })),
    ...(target === 'excel'
      ? [fc.tuple(reference, reference).map(([left, right]) => createBinary(' ', left, right))]
      : []),
  );
  const array = fc
    .array(fc.tuple(constant, constant), { minLength: 1, maxLength: 2 })
    .map(createArray);

  return fc.letrec((tie) => ({
    tree: fc.oneof(
      { maxDepth: 4, depthSize: 'medium' },
      tie('leaf'),
      tie('branch'),
      tie('binary'),
      tie('binary'),
    ),
    leaf: fc.oneof(constant, reference, name, tableReference, referenceOperation, array),
    binary: fc
      .tuple(fc.constantFrom(...OPERATORS), tie('tree'), tie('tree'))
      .map((parts) => createBinary(...parts)),
    branch: fc.oneof(tie('call'), tie('unary'), tie('percent'), tie('let'), tie('invocation')),
    call: fc
      .tuple(
        fc.constantFrom(...FUNCTION_NAMES),
        tie('tree'),
        fc.array(fc.oneof(tie('tree'), fc.constant(createEmpty())), { maxLength: 2 }),
      )
      .map(([functionName, first, others]) => createCall(functionName, [first, ...others])),
    // -(5%) and (-5)% are printed alike, since their values are equal.
    unary: fc
      .tuple(
        fc.constantFrom('-', '+', '@'),
        tie('tree').filter((node) => node.operator !== '%'),
      )
      .map((parts) => createUnary(...parts)),
    percent: tie('tree').map((operand) => ({ type: 'postfix', operator: '%', operand })),
    let: fc
      .tuple(tie('tree'), tie('tree'))
      .map(([value, body]) =>
        createCall('LET', [createName('e'), value, createBinary('+', createName('e'), body)]),
      ),
    invocation: tie('tree').map((argument) => ({
      type: 'invocation',
      callee: createCall('LAMBDA', [createName('value'), createName('value')]),
      args: [argument],
    })),
  })).tree;
}
