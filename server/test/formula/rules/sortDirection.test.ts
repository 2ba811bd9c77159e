import { checkSortDirections } from '../../../src/formula/rules/sortDirection.ts';
import { testRule } from './ruleTester.ts';

testRule(checkSortDirections, {
  valid: [
    ['excel', '=SORT(A2:B9,2,-1)'],
    ['excel', '=SORT(A1:D2,1,1,FALSE)'],
    ['numbers', '=SORTBY(A2:A9,B2:B9,-1,C2:C9,1)'],
    ['sheets', '=SORT(A2:B9,2,FALSE,1,TRUE)'],
    ['sheets', '=SORT(A2:B9,2,0)'],
    ['all', '=RANK(B2,B2:B9,0)'],
  ],
  errors: [
    ['excel', '=SORT(A2:B9,2,FALSE)', 'sort_direction'],
    ['excel', '=SORTBY(A2:A9,B2:B9,1,C2:C9,0)', 'sort_direction'],
    ['all', '=SORT(A2:B9,2,"desc")', 'sort_direction'],
    ['sheets', '=SORT(A2:B9,1,TRUE,2,-1)', 'sort_direction'],
    ['sheets', '=SORTN(A2:B9,3,0,2,-1)', 'sort_direction'],
    ['all', '=RANK(B2,B2:B9,-1)', 'sort_direction'],
  ],
});
