import { checkReferenceBounds } from '../../../src/formula/rules/referenceBounds.ts';
import { testRule } from './ruleTester.ts';

testRule(checkReferenceBounds, {
  valid: [
    ['all', '=SUM(B:B,2:6,A1:B9)'],
    ['excel', '=SUM(A2:XFD1048576)'],
    ['sheets', '=SUM(A2:A,A2:C,B2:2)'],
  ],
  errors: [
    ['excel', '=SUM(A2:A)', 'open_ended_range'],
    ['excel', '=SUM(B2:2)', 'open_ended_range'],
    ['numbers', '=SUM(A2:A)', 'open_ended_range'],
    ['excel', '=A1048577', 'reference_outside_grid'],
    ['excel', '=XFE1', 'reference_outside_grid'],
    ['numbers', '=SUM(A2:A1048576)', 'reference_outside_grid'],
    ['all', '=SUM(#REF!)', 'deleted_reference'],
  ],
});
