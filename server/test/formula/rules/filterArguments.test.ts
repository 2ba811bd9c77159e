import { checkFilterArguments } from '../../../src/formula/rules/filterArguments.ts';
import { testRule } from './ruleTester.ts';

testRule(checkFilterArguments, {
  valid: [
    ['excel', '=FILTER(A2:C9,B2:B9>5,"none")'],
    ['excel', '=FILTER(A2:C9,B2:B9>5,{"none","",""})'],
    ['sheets', '=FILTER(A2:C9,B2:B9>5,C2:C9="x")'],
    ['sheets', '=FILTER(A2:A9,LEN(A2:A9))'],
  ],
  errors: [
    ['excel', '=FILTER(A2:C9,B2:B9>5,C2:C9="x")', 'filter_condition_as_fallback'],
    ['numbers', '=FILTER(A2:C9,B2:B9>5,ISNUMBER(C2:C9))', 'filter_condition_as_fallback'],
    ['sheets', '=FILTER(A2:B9,B2:B9>5,"")', 'filter_condition_expected'],
    ['sheets', '=FILTER(A2:B9,B2:B9>5,E1)', 'filter_condition_expected'],
    ['all', '=FILTER(A2:B9,"North")', 'filter_condition_expected'],
    ['all', '=FILTER(A2:B9,B2>5)', 'filter_condition_expected'],
  ],
});
