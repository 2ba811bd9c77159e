import { checkConditionsPerRow } from '../../../src/formula/rules/conditionPerRow.ts';
import { testRule } from './ruleTester.ts';

testRule(checkConditionsPerRow, {
  valid: [
    ['excel', '=IF(OR(A2:A9=""),"missing",SORT(A2:A9))'],
    ['all', '=FILTER(A2:A9,(B2:B9>1)*(C2:C9>1))'],
    ['all', '=FILTER(A2:A9,(B2:B9>1)*OR(E1={"x","y"}))'],
    ['all', '=IF(AND(B2>1,C2>1),A2:A9,"")'],
    ['excel', '=IF(OR(A2:A9="x"),"yes","no")'],
    ['sheets', '=ARRAYFORMULA(IF(OR(A2:A9="x"),"yes","no"))'],
  ],
  errors: [
    ['all', '=FILTER(A2:A9,OR(B2:B9>1,C2:C9>1))', 'condition_not_per_row'],
    ['all', '=FILTER(A2:A9,(D2:D9=1)*OR(B2:B9={"x","y"}))', 'condition_not_per_row'],
    ['all', '=SUMPRODUCT(--AND(B2:B9>1,C2:C9>1),A2:A9)', 'condition_not_per_row'],
    ['all', '=SUM(IF(AND(B2:B9>1,C2:C9>1),A2:A9))', 'condition_not_per_row'],
    ['all', '=MATCH(TRUE,AND(B2:B9=1,C2:C9=1),0)', 'condition_not_per_row'],
    ['sheets', '=ARRAYFORMULA(IF(AND(B2:B>1,C2:C>1),"yes","no"))', 'condition_not_per_row'],
    [
      'sheets',
      '=ARRAYFORMULA(IF(A2:A="","",IF(OR(B2:B>1,C2:C>1),"yes","no")))',
      'condition_not_per_row',
    ],
  ],
});
