import { checkArrayLiterals } from '../../../src/formula/rules/arrayLiteral.ts';
import { testRule } from './ruleTester.ts';

testRule(checkArrayLiterals, {
  valid: [
    ['all', '={1,-2;"a",TRUE}'],
    ['sheets', '={E2:E7,A2:A7}'],
    ['sheets', '={"Name","Total";A2:B9}'],
  ],
  errors: [
    ['excel', '={B2:B9,A2:A9}', 'array_literal_not_constant'],
    ['excel', '={1,1+1}', 'array_literal_not_constant'],
    ['numbers', '={A1,A2}', 'array_literal_not_constant'],
    ['all', '={1,2;3}', 'array_literal_ragged'],
    ['sheets', '={A2:A9,B2:B8}', 'array_literal_ragged'],
    ['sheets', '={"Name";A2:B9}', 'array_literal_ragged'],
  ],
});
