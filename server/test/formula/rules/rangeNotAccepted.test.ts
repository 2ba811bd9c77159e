import { checkRejectedRanges } from '../../../src/formula/rules/rangeNotAccepted.ts';
import { testRule } from './ruleTester.ts';

testRule(checkRejectedRanges, {
  valid: [
    ['excel', '=EOMONTH(A2:A9+0,0)'],
    ['excel', '=NETWORKDAYS(A2,B2,H2:H9)'],
    ['excel', '=SUMPRODUCT(--ISEVEN(ROW(A2:A9)))'],
    ['sheets', '=ARRAYFORMULA(EOMONTH(A2:A9,0))'],
  ],
  errors: [
    ['excel', '=SUMPRODUCT((EOMONTH(A2:A9,0)=E1)*B2:B9)', 'range_not_accepted'],
    ['excel', '=FILTER(A2:A9,ISEVEN(A2:A9))', 'range_not_accepted'],
  ],
});
