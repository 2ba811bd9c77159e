import { checkArgumentValues } from '../../../src/formula/rules/argumentValue.ts';
import { testRule } from './ruleTester.ts';

testRule(checkArgumentValues, {
  valid: [
    ['all', '=WEEKDAY(A2,2)+WEEKNUM(A2,B2)'],
    ['excel', '=WEEKNUM(A2,21)'],
    ['all', '=DATEDIF(A2,B2,"ym")'],
    ['all', '=DATE(2027,13,0)'],
    ['all', '=XLOOKUP(E2,A2:A9,B2:B9,"",0,-1)'],
  ],
  errors: [
    ['numbers', '=WEEKNUM(A2,21)', 'invalid_argument'],
    ['numbers', '=WEEKDAY(A2,11)', 'invalid_argument'],
    ['all', '=MID(A2,0,3)', 'invalid_argument'],
    ['all', '=PERCENTILE(B2:B9,90)', 'invalid_argument'],
    ['all', '=SUBTOTAL(12,B2:B9)', 'invalid_argument'],
    ['all', '=XLOOKUP(E2,A2:A9,B2:B9,"",0,0)', 'invalid_argument'],
    ['sheets', '=XLOOKUP(E2,A2:A9,B2:B9,"",3)', 'invalid_argument'],
    ['all', '=DATEDIF(A2,B2,"W")', 'invalid_argument'],
    ['excel', '=CHAR(10003)', 'invalid_argument'],
    ['all', '=DATE(27,1,31)', 'date_parts_swapped'],
    ['all', '=DATE(2027,31,1)', 'date_parts_swapped'],
  ],
});
