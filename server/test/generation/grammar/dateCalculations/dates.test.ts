import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('shifts', () => {
  testFormulas([
    ['what date is 10 business days after C2', '=WORKDAY(C2,10)'],
    ['add 3 months to A2', '=EDATE(A2,3)'],
    ['2 years before the date in A2', '=EDATE(A2,-24)'],
    ['B2 days after A2', '=A2+B2'],
    [
      '30 days after C2, and if that lands on a weekend move it to the Monday',
      '=WORKDAY(C2+30-1,1)',
    ],
    ['Probation ends three months after the hire date in E2. When is that?', '=EDATE(E2,3)'],
  ]);
});

describe('boundaries', () => {
  testFormulas([
    ['end of the following month for C2', '=EOMONTH(C2,1)'],
    ['month end two months after C2', '=EOMONTH(C2,2)'],
    ['first day of the quarter for A2', '=DATE(YEAR(A2),ROUNDUP(MONTH(A2)/3,0)*3-2,1)'],
    ['week commencing date for A2, weeks start sunday', '=A2-WEEKDAY(A2,1)+1'],
    ['next Friday after A2', '=A2+7-MOD(WEEKDAY(A2,2)-5,7)'],
    ['last working day of the month for A2', '=WORKDAY(EOMONTH(A2,0)+1,-1)'],
  ]);
});

describe('parts', () => {
  testFormulas([
    ['year of A2', '=YEAR(A2)'],
    ['day of the week for A2, short like Sat', '=TEXT(A2,"ddd")'],
    ['day of the week for A2, Monday = 1', '=WEEKDAY(A2,2)'],
    ['iso week number of d2', '=ISOWEEKNUM(D2)'],
    ['quarter of the date in D2 like Q1', '="Q"&ROUNDUP(MONTH(D2)/3,0)'],
    [
      'Our financial year starts on April 1 and is named after the year it ends in. financial year for D2',
      '=YEAR(D2)+IF(MONTH(D2)>=4,1,0)',
    ],
    ['day in A2, month in B2, year in C2. make it one proper date', '=DATE(C2,B2,A2)'],
  ]);
});

describe('formats', () => {
  testFormulas([
    ['turn the date in D2 into text like Mar 2024', '=TEXT(D2,"mmm yyyy")'],
    [
      'F2 is a number like 20240315, turn it into a proper date',
      '=DATE(VALUE(MID(F2,1,4)),VALUE(MID(F2,5,2)),VALUE(MID(F2,7,2)))',
    ],
  ]);

  testFormulas(
    [['turn the date in D2 into text like Mar 2024', '=LEFT(MONTHNAME(MONTH(D2)),3)&" "&YEAR(D2)']],
    { target: 'numbers' },
  );

  testFormulas([['A2 as text in the format yyyy-mm', '=YEAR(A2)&"-"&TEXT(MONTH(A2),"00")']], {
    notation: { separator: 'semicolon', decimalMark: 'comma', functionLanguage: 'de' },
  });
});

describe('inside other requests', () => {
  testFormulas([
    ['if the year of A2 is 2024 say yes, otherwise no', '=IF(YEAR(A2)=2024,"yes","no")'],
  ]);
});

describe('near misses', () => {
  testRefusals([
    'a quarter of A2',
    'financial year for D2, it starts in April',
    'A2 as text like 15 Mar 2024',
    'if the month of A2 is Busy say yes, otherwise no',
  ]);
});

describe('inputs that are no dates, and the order of shifts', () => {
  testFormulas([['6 months after A2 less one day', '=EDATE(A2,6)-1']]);

  testRefusals([
    'month name from the month number in A2',
    'A2 looks like 20240315, get the year',
    'weekday of A2 as a number',
    'turn the date in A2 into a code like 0324',
    'day of week for A2 like MON',
    'end of the month for A2 plus 1 month',
  ]);
});

describe('a date part with an exception', () => {
  testFormulas([['year of A2, blank if A2 is empty', '=IF(A2="","",YEAR(A2))']]);
});
