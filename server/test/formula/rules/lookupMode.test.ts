import { checkLookupModes } from '../../../src/formula/rules/lookupMode.ts';
import { testRule } from './ruleTester.ts';

testRule(checkLookupModes, {
  valid: [
    ['all', '=VLOOKUP(E2,A2:B9,2,FALSE)'],
    ['all', '=VLOOKUP(E2,A2:B9,2,TRUE)'],
    ['all', '=MATCH(E2,A2:A9,0)'],
    ['all', '=XLOOKUP(E2,A2:A9,B2:B9)'],
  ],
  errors: [
    ['all', '=VLOOKUP(E2,A2:B9,2)', 'lookup_mode_missing'],
    ['all', '=HLOOKUP(E2,A1:D2,2)', 'lookup_mode_missing'],
    ['all', '=MATCH(E2,A2:A9)', 'lookup_mode_missing'],
    ['all', '=VLOOKUP(E2,A2:B9,2,)', 'lookup_mode_missing'],
  ],
});

testRule(
  checkLookupModes,
  {
    valid: [['excel', '=VLOOKUP(E2,A2:B9,2,)']],
    warnings: [['all', '=VLOOKUP(E2,A2:B9,2)', 'lookup_mode_missing']],
  },
  { origin: 'pasted' },
);
