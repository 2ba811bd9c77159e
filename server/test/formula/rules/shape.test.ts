import { expect, test } from 'vitest';
import { inferShapes } from '../../../src/formula/rules/shape.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';

test.each([
  ['excel', '=A2', 'scalar', 1, 1],
  ['excel', '=B9:A2', 'range', 8, 2],
  ['excel', '=B:B', 'range', 1_048_576, 1],
  ['excel', '=D2#', 'range', null, null],
  ['excel', '=Sales[Amount]', 'range', null, 1],
  ['excel', '=[@Amount]', 'scalar', 1, 1],
  ['excel', '=TaxRate*2', 'unknown', null, null],
  ['excel', '=A2:A9*B1:D1', 'array', 8, 3],
  ['excel', '=SUM(A2:A9*2)', 'scalar', 1, 1],
  ['excel', '=COUNTIF(A:A,E2:E4)', 'array', 3, 1],
  ['excel', '=IF(E1,A2:A9,B2:B20)', 'range', null, 1],
  ['excel', '=INDEX(A2:C9,0,2)', 'range', 8, 1],
  ['excel', '=INDEX(FILTER(A2:A9,B2:B9>1),2)', 'scalar', 1, 1],
  ['excel', '=XLOOKUP(E2,A:A,B:B)', 'scalar', 1, 1],
  ['excel', '=XLOOKUP(E2,A:A,B:D)', 'range', 1, 3],
  ['excel', '=FILTER(A2:C9,B2:B9>1)', 'array', null, 3],
  ['excel', '=TAKE(SORT(A2:A9),1)', 'scalar', 1, 1],
  ['excel', '=TRANSPOSE(HSTACK(A2:A9,C2:D9))', 'array', 3, 8],
  ['excel', '=SEQUENCE(5)', 'array', 5, 1],
  ['excel', '=ROW(1:1)', 'scalar', 1, 1],
  ['excel', '=LET(values,A2:A9,values*2)', 'array', 8, 1],
  ['sheets', '={"a","b";A2:B9}', 'array', 9, 2],
  ['sheets', '=SPLIT(A2,",")', 'array', 1, null],
  ['sheets', '=REGEXEXTRACT(A2,"(\\w+) (\\w+)")', 'array', 1, 2],
  ['sheets', '=REGEXEXTRACT(A2,"(?:a|b)\\((\\w+)\\)")', 'scalar', 1, 1],
  ['numbers', '=B*Price', 'scalar', 1, 1],
  ['numbers', '=FILTER(A,B>1)', 'array', null, 1],
])('%s: %s is a %s of %s by %s', (target, formula, kind, rowCount, columnCount) => {
  const tree = parseValidFormula(formula, target);
  expect(inferShapes(tree, target)(tree)).toMatchObject({ kind, rowCount, columnCount });
});
