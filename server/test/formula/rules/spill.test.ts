import { checkSpill } from '../../../src/formula/rules/spill.ts';
import { testRule } from './ruleTester.ts';

testRule(checkSpill, {
  valid: [
    ['excel', '=A2:A9*2'],
    ['excel', '=FILTER(A:A,B:B>1)'],
    ['excel 2016', '=SUM(IF(A2:A9="x",B2:B9))'],
    ['excel 2016', '=INDEX(B:B,MATCH(E2,A:A,0))'],
    ['numbers', '=B*C'],
  ],
  errors: [
    ['excel 2019', '=A2:A9*2', 'spill_unsupported'],
    ['excel 2016', '=LARGE(B2:B9,{1;2;3})', 'spill_unsupported'],
    ['excel', '=A:A*2', 'whole_column_spill'],
    ['excel', '=VLOOKUP(E:E,A:B,2,FALSE)', 'whole_column_spill'],
  ],
});
