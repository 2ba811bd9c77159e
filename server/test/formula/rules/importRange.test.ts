import { checkImportRanges } from '../../../src/formula/rules/importRange.ts';
import { testRule } from './ruleTester.ts';

testRule(checkImportRanges, {
  valid: [
    ['sheets', '=IMPORTRANGE(E1,"Data!A1:B9")'],
    ['sheets', '=IMPORTRANGE(E1,Settings!F1)'],
  ],
  errors: [['sheets', '=IMPORTRANGE(E1,Data!A:B)', 'import_range_not_text']],
});
