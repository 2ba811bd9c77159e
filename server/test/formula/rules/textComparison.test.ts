import { checkTextComparisons } from '../../../src/formula/rules/textComparison.ts';
import { testRule } from './ruleTester.ts';

testRule(checkTextComparisons, {
  valid: [
    ['all', '=IF(A2="007",1,0)'],
    ['all', '=IF(A2="*",1,0)'],
    ['all', '=LEFT(A2,1)>="0"'],
    ['sheets', '=TEXT(A2,"yyyy-mm-dd")="2027-01-31"'],
    ['numbers', '=B2-A2>"2h"'],
  ],
  errors: [
    ['all', '=IF(A2="*late*",1,0)', 'wildcard_in_comparison'],
    ['all', '=FILTER(A2:A9,B2:B9<>"INV*")', 'wildcard_in_comparison'],
    ['all', '=A2>"100"', 'comparison_with_text'],
    ['all', '=MONTH(A2)="3"', 'comparison_with_text'],
    ['all', '=A2>="2027-01-31"', 'comparison_with_text'],
    ['all', '="1/31/2027"=A2', 'comparison_with_text'],
    ['all', '=A2>"9:30"', 'comparison_with_text'],
  ],
});

testRule(
  checkTextComparisons,
  {
    valid: [['all', '=A2="A*"']],
  },
  { description: 'flag A2 if it is “A*”' },
);
