import { checkChainedComparisons } from '../../../src/formula/rules/chainedComparison.ts';
import { testRule } from './ruleTester.ts';

testRule(checkChainedComparisons, {
  valid: [
    ['all', '=AND(1<A2,A2<5)'],
    ['all', '=(A2>1)=(B2>1)'],
    ['all', '=(A2>1)=TRUE'],
  ],
  errors: [
    ['all', '=IF(1<A2<5,"in","out")', 'chained_comparison'],
    ['all', '=A2=B2=C2', 'chained_comparison'],
  ],
});
