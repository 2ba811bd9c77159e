import { checkAmbiguousPowers } from '../../../src/formula/rules/ambiguousPower.ts';
import { testRule } from './ruleTester.ts';

testRule(checkAmbiguousPowers, {
  valid: [
    ['all', '=-(A2^2)+(-A2)^2'],
    ['all', '=(2^3)^2+2^(3^2)'],
    ['all', '=1-A2^2+2^-1'],
  ],
  errors: [
    ['all', '=EXP(-A2^2/2)', 'ambiguous_power'],
    ['all', '=2^3^2', 'ambiguous_power'],
  ],
});
