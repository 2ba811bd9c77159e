import { checkRangeSizes } from '../../../src/formula/rules/rangeSize.ts';
import { testRule } from './ruleTester.ts';

testRule(checkRangeSizes, {
  valid: [
    ['all', '=SUMIFS(B2:B9,A2:A9,"x",C3:C10,"y")'],
    ['all', '=SUMIF($A$2:A2,A2,$B$2:B2)'],
    ['all', '=SUMPRODUCT((A2:A7=F2)*(B1:D1=G2)*B2:D7)'],
    ['all', '=XLOOKUP(E2,B1:D1,B2:D9)'],
    ['all', '=FILTER(A2:D9,B2:B9>1)'],
    ['all', '=SUM(IF(E1=1,A2:A9,B2:B20))'],
    ['all', '=CORREL(A2:A5,C1:F1)'],
    ['excel', '=SUMIFS(Sales[Amount],A2:A9,"x")'],
    ['sheets', '=FILTER(A2:C,B2:B>1)'],
    ['sheets', '=SUMIFS(B2:B,A2:A100,"x")'],
    ['numbers', '=SUMIFS(B,A2:A9,"x")'],
  ],
  errors: [
    ['all', '=SUMIFS(B2:B9,A2:A8,"x")', 'range_size_mismatch'],
    ['all', '=SUMIFS(B2:D9,A2:A9,"x")', 'range_size_mismatch'],
    ['all', '=COUNTIFS(A2:A9,"x",B2,"y")', 'range_size_mismatch'],
    ['all', '=SUMIF(A2:A9,"x",B2:D9)', 'range_size_mismatch'],
    ['all', '=FILTER(A2:C9,B2:B10>1)', 'range_size_mismatch'],
    ['all', '=XLOOKUP(E2,A2:A9,B1:B9)', 'range_size_mismatch'],
    ['all', '=SUMPRODUCT(A2:A9,B2:B8)', 'range_size_mismatch'],
    ['all', '=SUMPRODUCT((A2:A9="x")*B2:B8)', 'range_size_mismatch'],
    ['all', '=MAX(IF(A2:A9="x",B2:B8))', 'range_size_mismatch'],
    ['all', '=LET(keys,A2:A9,FILTER(B2:B20,keys="x"))', 'range_size_mismatch'],
    ['all', '=SLOPE(A2:A9,B2:B8)', 'range_size_mismatch'],
    ['excel', '=SORTBY(A2:A9,B2:B8,1)', 'range_size_mismatch'],
    ['excel', '=SUMIFS(B:B,A2:A9,"x")', 'range_size_mismatch'],
    ['sheets', '=FILTER(A2:C,B:B>1)', 'range_size_mismatch'],
  ],
});

testRule(
  checkRangeSizes,
  {
    warnings: [['excel', '=SUMIF(A2:A9,"x",B2)', 'range_size_mismatch']],
  },
  { origin: 'pasted' },
);
