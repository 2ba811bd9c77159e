import { checkIndexBounds } from '../../../src/formula/rules/indexBounds.ts';
import { testRule } from './ruleTester.ts';

testRule(checkIndexBounds, {
  valid: [
    ['numbers', '=INDEX(Apples,1,3)'],
    ['all', '=VLOOKUP(E2,C:D,2,FALSE)'],
    ['all', '=INDEX(B1:E1,4)+INDEX(A2:B9,0,2)'],
    ['excel', '=VLOOKUP(E2,Prices,9,FALSE)'],
    ['excel', '=CHOOSECOLS(A2:C9,-1)'],
    ['sheets', '=SORT(A2:B9,C2:C9,TRUE)'],
  ],
  errors: [
    ['all', '=VLOOKUP(E2,C:D,4,FALSE)', 'index_out_of_range'],
    ['all', '=VLOOKUP(E2,C:D,-1,FALSE)', 'index_out_of_range'],
    ['all', '=VLOOKUP(E2,A:C,{2,4},FALSE)', 'index_out_of_range'],
    ['all', '=HLOOKUP(E2,A1:D2,3,FALSE)', 'index_out_of_range'],
    ['all', '=INDEX(C2:C9,1,3)', 'index_out_of_range'],
    ['all', '=SORT(C2:D9,4,1)', 'index_out_of_range'],
    ['all', '=CHOOSECOLS(A2:C9,4)', 'index_out_of_range'],
  ],
});
