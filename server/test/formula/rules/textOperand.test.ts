import { checkTextOperands } from '../../../src/formula/rules/textOperand.ts';
import { testRule } from './ruleTester.ts';

testRule(checkTextOperands, {
  valid: [
    ['all', '=OR(A2="x",A2="y")'],
    ['all', '=A2&" "&B2'],
    ['numbers', '=A2+"2h 30m"'],
  ],
  errors: [
    ['all', '=OR(A2="x","y")', 'text_as_condition'],
    ['all', '=A2+" "+B2', 'text_in_arithmetic'],
    ['all', '=SUMPRODUCT(A2:A9="x"*B2:B9)', 'text_in_arithmetic'],
  ],
});
