import { checkArgumentCounts } from '../../../src/formula/rules/argumentCount.ts';
import { testRule } from './ruleTester.ts';

testRule(checkArgumentCounts, {
  valid: [
    ['sheets', '=IFNA(FILTER(A2:A,B2:B>5))'],
    ['all', '=XLOOKUP(E2,A2:A9,B2:B9,,2)'],
    ['all', '=SWITCH(A2,1,"one","other")'],
    ['sheets', '=ROUND(A2)'],
    ['sheets', '=IFERROR(A2/B2)'],
  ],
  errors: [
    ['excel', '=ROUND(A2)', 'too_few_arguments'],
    ['all', '=SUM()', 'too_few_arguments'],
    ['all', '=TODAY(1)', 'too_many_arguments'],
    ['sheets', '=INDEX(A2:B9,1,1,1)', 'too_many_arguments'],
    ['numbers', '=TEXTAFTER(A2,"@",1,0)', 'too_many_arguments'],
    ['all', '=SUMIFS(B2:B9,A2:A9,"x",C2:C9)', 'unpaired_argument'],
    ['all', '=IFS(A2>1,"high","low")', 'unpaired_argument'],
  ],
});
