import { checkUnquotedDates } from '../../../src/formula/rules/unquotedDate.ts';
import { testRule } from './ruleTester.ts';

testRule(checkUnquotedDates, {
  valid: [
    ['all', '=A2>DATE(2027,1,31)'],
    ['all', '=A2>2000/12/30'],
    ['all', '=SUMPRODUCT(--(2:2="x"))'],
  ],
  errors: [
    ['all', '=A2>1/31/2027', 'unquoted_date'],
    ['all', '=A2<=2027-01-31', 'unquoted_date'],
    ['all', '=COUNTIF(A2:A9,">"&31/1/2027)', 'unquoted_date'],
    ['all', '=IF(A2>9:30,"late","")', 'unquoted_date'],
  ],
});
