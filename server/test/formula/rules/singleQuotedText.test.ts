import { checkSingleQuotedText } from '../../../src/formula/rules/singleQuotedText.ts';
import { testRule } from './ruleTester.ts';

testRule(checkSingleQuotedText, {
  valid: [
    ['excel', "='Q1 Sales'!A1&\"it's\""],
    ['numbers', "=SUM('Unit Price')"],
    ['numbers', "=IF(A2='Cost & Tax',1,0)"],
  ],
  errors: [
    ['all', "=IF(A2='North',1,0)", 'single_quoted_text'],
    ['all', "=COUNTIF(A2:A9,'North East')", 'single_quoted_text'],
  ],
});
