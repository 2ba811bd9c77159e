import { parse, parseA1Ref, parseStructRef, tokenize } from '@borgar/fx';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printFormula } from '../../../src/formula/syntax/printFormula.ts';
import { getChildren } from '../../../src/formula/syntax/traverse.ts';
import { createTreeArbitrary } from './treeArbitrary.ts';

// Both parsers' trees are reduced to nested arrays: [operator or function name, ...operands].

function describeNode(node) {
  const children = getChildren(node).map(describeNode);
  switch (node.type) {
    case 'empty':
      return null;
    case 'reference':
      return describeReference(node);
    case 'tableReference':
      return { table: node.tableName ?? '', columns: node.columnNames };
    case 'name':
      return { name: node.name };
    case 'array':
      return ['array', node.rows.length, ...children];
    case 'call':
      return [node.name, ...children];
    case 'invocation':
      return children;
    default:
      return 'operator' in node ? [node.operator, ...children] : node.value;
  }
}

function describeReference({ qualifier, start, end = start }) {
  const sortIndexes = (axis) =>
    start[axis] && [start[axis].index, end[axis].index].sort((left, right) => left - right);
  const sheetNames = [...new Set([qualifier?.name, qualifier?.lastSheetName])].filter(Boolean);
  return { sheet: sheetNames.join(':'), rows: sortIndexes('row'), columns: sortIndexes('column') };
}

function describeFxNode(node) {
  switch (node?.type) {
    case undefined:
      return null;
    case 'Identifier':
      return { name: node.name };
    case 'ReferenceIdentifier':
      return describeFxReference(node);
    case 'ArrayExpression':
      return ['array', node.elements.length, ...node.elements.flat().map(describeFxNode)];
    case 'CallExpression':
      return [
        node.callee.name ?? describeFxNode(node.callee),
        ...node.arguments.map(describeFxNode),
      ];
    case 'LambdaExpression':
      return ['LAMBDA', ...[...node.params, node.body].map(describeFxNode)];
    case 'LetExpression': {
      const pairs = node.declarations.flatMap(({ id, init }) => [id, init]);
      return ['LET', ...[...pairs, node.body].map(describeFxNode)];
    }
    default:
      return node.operator ? [node.operator, ...node.arguments.map(describeFxNode)] : node.value;
  }
}

function describeFxReference({ kind, value }) {
  if (kind === 'name') return { name: value };
  if (kind === 'table') {
    const { table, columns } = parseStructRef(value);
    return { table, columns };
  }
  const { context, range } = parseA1Ref(value);
  return {
    sheet: context.at(-1) ?? '',
    rows: range.top === null ? undefined : [range.top + 1, range.bottom + 1],
    columns: range.left === null ? undefined : [range.left + 1, range.right + 1],
  };
}

function expectSameReading(formula) {
  const options = { negativeNumbers: false };
  const fxTree = parse(tokenize(formula, options), options);
  expect(describeNode(parseValidFormula(formula, 'excel')), formula).toEqual(
    describeFxNode(fxTree),
  );
}

test.each([
  '=-2^2%+3*4&5>=6',
  '=2^3^2-1-1',
  '=IF( A1 = "a""b" , , 1.5E+3 )',
  "=SUM('Q1 Sales'!$A$1:B9,[Book.xlsx]Data!C:C,2:6)",
  '=SUM((A1:A3,C1:C3),A1:B5 B2:C6,A2:INDEX(A:A,9))',
  '=@A:A+SUM(D2#,A1.:.B9)',
  '=Sales[[#Totals],[Unit Price]]+[@Amount]',
  '=LET(total,SUM(B:B),LAMBDA(share,share/total)(B2))',
])('reads %s as fx does', expectSameReading);

test('reads generated formulas as fx does', () => {
  fc.assert(
    fc.property(createTreeArbitrary('excel'), (tree) => {
      const formula = printFormula(tree, 'excel');
      // fx reads neither the path of a workbook nor a sign before a spill range.
      fc.pre(!/C:\\|[-+@][$\w]+#/.test(formula));
      expectSameReading(formula);
    }),
    { seed: 2, numRuns: 2000 },
  );
});
