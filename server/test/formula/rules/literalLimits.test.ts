import { checkLiteralLimits } from '../../../src/formula/rules/literalLimits.ts';
import { testRule } from './ruleTester.ts';

testRule(checkLiteralLimits, {
  valid: [
    ['all', '=A2=123456789012345'],
    ['all', '=A2*3.14159265358979323846'],
    ['all', '=A2*1E+20'],
    ['sheets', `="${'x'.repeat(256)}"`],
  ],
  errors: [
    ['excel', '=A2=4111111111111111', 'number_too_precise'],
    ['excel', `="${'x'.repeat(256)}"`, 'string_too_long'],
  ],
});
