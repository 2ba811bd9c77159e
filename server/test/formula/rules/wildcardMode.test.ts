import { checkWildcardModes } from '../../../src/formula/rules/wildcardMode.ts';
import { testRule } from './ruleTester.ts';

testRule(checkWildcardModes, {
  valid: [
    ['all', '=XLOOKUP("*"&E2&"*",A2:A9,B2:B9,"",2)'],
    ['all', '=XLOOKUP(E2&"*"&F2,A2:A9,B2:B9)'],
    ['all', '=MATCH("*late*",A2:A9,0)'],
  ],
  errors: [
    ['all', '=XLOOKUP("*"&E2&"*",A2:A9,B2:B9)', 'wildcard_mode_missing'],
    ['all', '=XMATCH("INV*",A2:A9,0)', 'wildcard_mode_missing'],
  ],
});

testRule(
  checkWildcardModes,
  {
    valid: [['all', '=XMATCH("A*",A2:A9)']],
  },
  { description: 'find the grade "A*" in A' },
);
