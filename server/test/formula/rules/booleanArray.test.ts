import { checkBooleanArrays } from '../../../src/formula/rules/booleanArray.ts';
import { testRule } from './ruleTester.ts';

testRule(checkBooleanArrays, {
  valid: [
    ['all', '=SUMPRODUCT(--(A2:A9="x"),B2:B9)'],
    ['all', '=SUM(A2>1,B2>1)'],
    ['all', '=MATCH(TRUE,A2:A9>5,0)+MATCH(1,(A2:A9>5)*(B2:B9>5),0)'],
    ['sheets', '=SUMPRODUCT(A2:A9="x",B2:B9)'],
  ],
  errors: [
    ['excel', '=SUMPRODUCT(A2:A9="x",B2:B9)', 'boolean_as_number'],
    ['excel', '=SUM(ISNUMBER(A2:A9))', 'boolean_as_number'],
    ['sheets', '=ARRAYFORMULA(SUM(A2:A9>5))', 'boolean_as_number'],
    ['all', '=XLOOKUP(1,A2:A9=E2,B2:B9)', 'lookup_key_type'],
    ['all', '=MATCH(TRUE,(A2:A9>5)*(B2:B9>5),0)', 'lookup_key_type'],
  ],
});
