import { checkResultsPerRow } from '../../../src/formula/rules/resultPerRow.ts';
import { testRule } from './ruleTester.ts';

testRule(checkResultsPerRow, {
  valid: [
    ['sheets', '=ARRAYFORMULA(SUM(A2:A9*B2:B9))'],
    ['sheets', '=ARRAYFORMULA(IF(A2:A="",,B2:B/SUM(B2:B)))'],
    ['sheets', '=ARRAYFORMULA(SUMIF(A2:A9,E2:E4,B2:B9))'],
    ['excel', '=SUMIFS(B2:B9,A2:A9,E2:E4)'],
    ['excel', '=IF(A2:A9="",AVERAGE(A2:A9),A2:A9)'],
  ],
  errors: [
    ['sheets', '=ARRAYFORMULA(SUM(A2:C9))', 'result_not_per_row'],
    ['sheets', '=ARRAYFORMULA(CONCATENATE(A2:A," ",B2:B))', 'result_not_per_row'],
    ['sheets', '=ARRAYFORMULA(IF(A2:A="",,MAX(0,B2:B-C2:C)))', 'result_not_per_row'],
    ['excel', '=IF(A2:A9="","",SUM(B2:D9))', 'result_not_per_row'],
    ['sheets', '=ARRAYFORMULA(SUMIFS(B2:B9,A2:A9,E2:E4))', 'result_not_per_row'],
    ['sheets', '=SUMPRODUCT(SUMIFS(B2:B9,A2:A9,{"x","y"}))', 'result_not_per_row'],
    ['sheets', '=ARRAYFORMULA(INDEX(B2:B9,MATCH(E2:E4,A2:A9,0)))', 'result_not_per_row'],
  ],
});
