import { expect, test } from 'vitest';
import { getRequirements } from '../../../src/formula/rules/requirements.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { toDialects } from './ruleTester.ts';

function getRequirementsOf(program, formula) {
  const [dialect] = toDialects(program);
  return getRequirements(parseValidFormula(formula, dialect.target), dialect);
}

test.each([
  ['excel', '=MAXIFS(B:B,A:A,"x")', null],
  ['excel', '=SUMPRODUCT((A2:A9="x")*B2:B9)', null],
  ['excel', '=XLOOKUP(E2,A:A,B:B)', '2021'],
  ['excel', '=SUM(IF(A2:A9="x",B2:B9))', '2021'],
  ['excel', '=A2:A9*2', '2021'],
  ['excel', '=TAKE(SORT(A2:A9),3)', '2024'],
  ['excel', '=SUM(A:.A)', '365'],
  ['sheets', '=XLOOKUP(E2,A:A,B:B)', null],
  ['numbers', '=XLOOKUP(E2,A,B)', null],
  ['numbers', '=IF(B>5,B*C,SUMIF(A,A,B))', null],
  ['numbers', '=UNIQUE(A)', '14.4'],
  ['numbers', '=SUMPRODUCT((MONTH(A)=1)*B)', '14.4'],
])('%s: %s has the minimum version %s', (program, formula, minimumVersion) => {
  expect(getRequirementsOf(program, formula)).toEqual({ minimumVersion, needsArrayEntry: false });
});

test.each([
  ['=SUMPRODUCT((A2:A9<>"")/COUNTIF(A2:A9,A2:A9&""))', false],
  ['=LOOKUP(2,1/((A2:A99=E2)*(B2:B99=F2)),C2:C99)', false],
  ['=AGGREGATE(14,6,B2:B99/(A2:A99=E2),1)', false],
  ['=INDEX(C2:C9,MATCH(1,INDEX((A2:A9=E2)*(B2:B9=F2),0),0))', false],
  ['=SUM(COUNTIF(A2:A9,{"x","y"}))', false],
  ['=INDEX(C2:C9,MATCH(1,(A2:A9=E2)*(B2:B9=F2),0))', true],
  ['=INDEX($A$2:$A$99,MATCH(0,COUNTIF($D$1:D1,$A$2:$A$99),0))', true],
  ['=SUMPRODUCT(IF(A2:A9="x",B2:B9,0))', true],
  ['=SUM(IFERROR(A2:A9,0))', true],
])('Excel 2016: %s needs Ctrl+Shift+Enter: %s', (formula, needsArrayEntry) => {
  expect(getRequirementsOf('excel 2016', formula)).toEqual({
    minimumVersion: null,
    needsArrayEntry,
  });
});
