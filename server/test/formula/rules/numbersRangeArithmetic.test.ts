import { checkNumbersRangeArithmetic } from '../../../src/formula/rules/numbersRangeArithmetic.ts';
import { testRule } from './ruleTester.ts';

testRule(checkNumbersRangeArithmetic, {
  valid: [
    ['numbers', '=SUMPRODUCT(--(B2:B9<50))'],
    ['numbers', '=SUMPRODUCT(A2:A9,B2:B9)'],
    ['numbers', '=SUMPRODUCT((MONTH(A2:A9)=1)*B2:B9)'],
    ['numbers', '=SUMPRODUCT((A2:A9="x")*B2:B9*C2:C9)'],
    ['excel', '=SUMPRODUCT((A2:A9="x")*B2:B9)'],
  ],
  errors: [
    ['numbers', '=SUMPRODUCT((A2:A9="x")*B2:B9)', 'range_arithmetic'],
    ['numbers', '=SUMPRODUCT(--(A="x"),--(B>5))', 'range_arithmetic'],
  ],
});
