import { checkRequiredRanges } from '../../../src/formula/rules/rangeRequired.ts';
import { testRule } from './ruleTester.ts';

testRule(checkRequiredRanges, {
  valid: [
    ['excel', '=SUMPRODUCT(SUMIF(INDIRECT(E2:E4&"!A:A"),F1,INDIRECT(E2:E4&"!B:B")))'],
    ['excel', '=SUMIF(A:A,"x",INDEX(B:D,0,2))'],
    ['excel', '=COUNTIF(IF(E1=1,A2:A9,B2:B9),"x")'],
    ['excel', '=COUNTIF(XLOOKUP(E1,A1:D1,A2:D9),"x")'],
    ['excel', '=LET(keys,A2:A9,COUNTIF(keys,"x"))'],
    ['excel', '=BYROW(A2:C9,LAMBDA(values,COUNTIF(values,"x")))'],
    ['excel', '=COUNTIF(INDIRECT(E1),"x")+COUNTIF(D2#,"x")+COUNTIF(Sales[Region],"x")'],
    ['sheets', '=COUNTIF(FILTER(A2:A9,B2:B9>1),"x")'],
    ['numbers', '=MAXIFS({1,2},{1,2},">1")'],
  ],
  errors: [
    ['excel', '=SUMIF(MONTH(A2:A9),1,B2:B9)', 'range_required'],
    ['excel', '=SUMIFS(B2:B9*C2:C9,A2:A9,"x")', 'range_required'],
    ['excel', '=LET(keys,FILTER(A2:A9,B2:B9>1),COUNTIF(keys,"x"))', 'range_required'],
    ['excel', '=RANK(B2,FILTER(B2:B9,A2:A9=A2))', 'range_required'],
    ['sheets', '=SUMIF(A2:A9,"x",SORT(B2:B9))', 'range_required'],
    ['all', '=OFFSET(SORT(A2:A9),1,0)', 'range_required'],
    ['all', '=SUMIFS(A2:A9,"x",B2:B9)', 'range_required'],
  ],
});

testRule(
  checkRequiredRanges,
  {
    warnings: [['sheets', '=SUMIF(ARRAYFORMULA(MONTH(A2:A9)),1,B2:B9)', 'range_required']],
  },
  { origin: 'pasted' },
);
