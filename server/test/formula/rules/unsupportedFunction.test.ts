import { checkUnsupportedFunctions } from '../../../src/formula/rules/unsupportedFunction.ts';
import { testRule } from './ruleTester.ts';

testRule(checkUnsupportedFunctions, {
  valid: [
    ['all', '=SUM(B2:B9)'],
    ['excel', '=LET(double,LAMBDA(x,x*2),double(A2))'],
    ['excel', '=GROUPBY(A2:A9,B2:B9,SUM)'],
    ['excel 2021', '=XLOOKUP(E2,A:A,B:B)'],
    ['numbers', '=FILTER(A,B>5)'],
  ],
  errors: [
    ['all', '=SUMM(B2:B9)', 'unknown_function'],
    ['excel', '=LET(total,1,double(total))', 'unknown_function'],
    ['excel', '=QUERY(A:B,"select A",1)', 'unsupported_function'],
    ['sheets', '=TEXTSPLIT(A2,",")', 'unsupported_function'],
    ['numbers', '=IF(ISNA(A2),0,1)', 'unsupported_function'],
    ['excel 2019', '=XLOOKUP(E2,A:A,B:B)', 'function_too_new'],
    ['excel 2016', '=TEXTJOIN(",",TRUE,A2:A9)', 'function_too_new'],
    ['excel 2024', '=BYROW(A2:C9,PERCENTOF)', 'function_too_new'],
    ['numbers', '=DAYS(B2,A2)', 'function_too_new'],
  ],
});
