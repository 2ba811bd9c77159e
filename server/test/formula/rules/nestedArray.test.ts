import { checkNestedArrays } from '../../../src/formula/rules/nestedArray.ts';
import { testRule } from './ruleTester.ts';

testRule(checkNestedArrays, {
  valid: [
    ['excel', '=BYROW(A2:C9,LAMBDA(values,TEXTJOIN(",",TRUE,SORT(values))))'],
    ['excel', '=MAP(A2:A9,LAMBDA(value,INDEX(TEXTSPLIT(value,","),2)))'],
    ['sheets', '=MAP(A2:A9,LAMBDA(value,SPLIT(value,",")))'],
  ],
  errors: [
    ['excel', '=MAP(A2:A9,LAMBDA(value,TEXTSPLIT(value,",")))', 'nested_array'],
    ['excel', '=TEXTSPLIT(A2:A9,",")', 'nested_array'],
  ],
});
