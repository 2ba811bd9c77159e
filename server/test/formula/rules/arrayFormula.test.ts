import { checkArrayFormula } from '../../../src/formula/rules/arrayFormula.ts';
import { testRule } from './ruleTester.ts';

testRule(checkArrayFormula, {
  valid: [
    ['sheets', '=IFERROR(XLOOKUP(E2,A:A,B:C),"")'],
    ['sheets', '=ARRAYFORMULA(A2:A*B2:B)'],
    ['sheets', '=SUMPRODUCT((A2:A9="x")*B2:B9)'],
    ['sheets', '=INDEX(C2:C9,MATCH(1,(A2:A9=E2)*(B2:B9=F2),0))'],
    ['sheets', '=IFNA(FILTER(A2:B9,LEN(B2:B9)>5),"none")'],
    ['sheets', '=IF(E1="","",SORT(UNIQUE(A2:A9)))'],
    ['sheets', '=MAP(A2:A9,LAMBDA(value,value*2))'],
    ['sheets', '=NETWORKDAYS(A2,B2,H2:H9)+ROW(A1:A1)'],
    ['excel', '=A2:A9*B2:B9'],
  ],
  errors: [
    ['sheets', '=A2:A*B2:B', 'array_formula_required'],
    ['sheets', '=A2:A9', 'array_formula_required'],
    ['sheets', '=SUM(IF(A2:A9="x",B2:B9))', 'array_formula_required'],
    ['sheets', '=TEXTJOIN(", ",TRUE,UPPER(A2:A9))', 'array_formula_required'],
    ['sheets', '=VLOOKUP(E2:E9,A:B,2,FALSE)', 'array_formula_required'],
    ['sheets', '=SUM(COUNTIF(A2:A9,{"x","y"}))', 'array_formula_required'],
    ['sheets', '=TRIM(SPLIT(A2,","))', 'array_formula_required'],
    ['sheets', '=LET(totals,A2:A9*B2:B9,SUMPRODUCT(totals))', 'array_formula_required'],
  ],
});

testRule(
  checkArrayFormula,
  {
    warnings: [
      ['sheets', '=XLOOKUP(1,(A2:A=E2)*(B2:B=F2),C2:C)', 'array_formula_required'],
      ['sheets', '=FILTER(B2:B9,A2:A9=E2)*2', 'array_formula_required'],
    ],
    errors: [['sheets', '=A2:A*B2:B', 'array_formula_required']],
  },
  { origin: 'pasted' },
);
