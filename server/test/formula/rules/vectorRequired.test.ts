import { checkRequiredVectors } from '../../../src/formula/rules/vectorRequired.ts';
import { testRule } from './ruleTester.ts';

testRule(checkRequiredVectors, {
  valid: [
    ['all', '=MATCH(E2,B1:F1,0)'],
    ['all', '=XLOOKUP(E2,A2:A9,B2:D9)'],
    ['all', '=FILTER(A2:D9,A1:D1="x")'],
  ],
  errors: [
    ['all', '=MATCH(E2,A2:B9,0)', 'vector_required'],
    ['all', '=XLOOKUP(E2,A:B,C:C)', 'vector_required'],
    ['all', '=FILTER(A2:D9,B2:C9="x")', 'vector_required'],
  ],
});
