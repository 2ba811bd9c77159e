import { checkRegionalValues } from '../../../src/formula/rules/regionalValue.ts';
import { testRule } from './ruleTester.ts';

testRule(checkRegionalValues, {
  valid: [
    ['all', '=COUNTIFS(A2:A9,">"&1.5,B2:B9,">="&DATE(2027,1,1),C2:C9,TRUE,D2:D9,">100")'],
    ['all', '=COUNTIF(A2:A9,"1.5")'],
    ['excel', '=SUM(COUNTIF(A2:A9,{"x","y"}))&TEXT(A2,"yyyy")'],
  ],
  errors: [
    ['all', '=COUNTIF(A2:A9,">1.5")', 'regional_criterion'],
    ['all', '=COUNTIF(A2:A9,">1,000")', 'regional_criterion'],
    ['all', '=SUMIFS(B2:B9,A2:A9,">=1/31/2027")', 'regional_criterion'],
    ['all', '=COUNTIF(A2:A9,"TRUE")', 'regional_criterion'],
    ['all', '=COUNTIF(A2:A9,">="&"2027-01-31")', 'regional_date'],
    ['all', '=A2>DATEVALUE("3/4/2027")', 'regional_date'],
  ],
});

testRule(
  checkRegionalValues,
  {
    valid: [
      ['excel 2019', '=SUM(COUNTIF(A2:A9,{"x","y"}))'],
      ['sheets', '={1,2}&TEXT(A2,"yyyy")'],
      ['excel', '=TEXT(A2,"dddd")&TEXT(B2,"00")&TEXT(C2,"hh:mm")'],
    ],
    errors: [
      ['excel', '=SUM(COUNTIF(A2:A9,{"x","y"}))', 'regional_array'],
      ['excel', '=TEXT(A2,"yyyy-mm")', 'regional_format'],
    ],
  },
  { notation: { separator: 'semicolon', decimalMark: 'comma', functionLanguage: 'de' } },
);

testRule(
  checkRegionalValues,
  {
    valid: [['all', '=COUNTIF(A2:A9,">1.5")']],
  },
  { origin: 'pasted' },
);
