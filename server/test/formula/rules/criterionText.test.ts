import { checkCriteria } from '../../../src/formula/rules/criterionText.ts';
import { testRule } from './ruleTester.ts';

testRule(checkCriteria, {
  valid: [
    ['all', '=COUNTIFS(A2:A9,">"&B1,B2:B9,"*"&C1&"*")'],
    ['all', '=COUNTIFS(A2:A9,"<>A4",B2:B9,"B12",C2:C9,">=Q2")'],
    ['all', '=COUNTIF(A2:A9,"R&D (new)")'],
  ],
  errors: [
    ['all', '=COUNTIF(A2:A9,">B1")', 'criterion_quotes_expression'],
    ['all', '=COUNTIF(A2:A9,"<>$B$1")', 'criterion_quotes_expression'],
    ['all', '=COUNTIF(A2:A9,">="&"B1")', 'criterion_quotes_expression'],
    ['all', '=SUMIFS(B2:B9,A2:A9,"<TODAY()-30")', 'criterion_quotes_expression'],
    ['all', '=COUNTIF(A2:A9,"*&B1&*")', 'criterion_quotes_expression'],
    ['all', '=COUNTIF(A2:A9,"!="&B1)', 'criterion_malformed'],
    ['all', '=COUNTIF(A2:A9,"=>5")', 'criterion_malformed'],
    ['all', '=COUNTIF(A2:A9,">5 AND <10")', 'criterion_malformed'],
    ['all', '=COUNTIF(A2:A9,A2:A9>5)', 'criterion_malformed'],
  ],
});

testRule(
  checkCriteria,
  {
    valid: [['all', '=COUNTIF(A2:A9,"=>5")']],
  },
  { description: 'count A where the label is ">5"' },
);
