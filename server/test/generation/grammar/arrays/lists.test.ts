import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('filters', () => {
  testFormulas([
    [
      'list the names in A2:A12 of everyone who scored below 60 in C',
      '=FILTER(A2:A12,(C2:C12<60)*(C2:C12<>""))',
    ],
    ['rows of A2:D12 where B is North', '=FILTER(A2:D12,B2:B12="North")'],
    [
      'list B2:B12 where D is above 120k, and if nobody is just say None',
      '=FILTER(B2:B12,D2:D12>120000,"None")',
    ],
    ['D2:D12 with the gaps taken out', '=FILTER(D2:D12,D2:D12<>"")'],
    ['IDs in J2:J12 but not in A2:A12', '=FILTER(J2:J12,NOT(COUNTIF(A2:A12,J2:J12)>0))'],
  ]);

  testFormulas(
    [['list the names in A where C is over 5 and D is Open', '=FILTER(A2:A,C2:C>5,D2:D="Open")']],
    { target: 'sheets' },
  );

  testFormulas(
    [
      [
        'list the names in A2:A12 where C is over 5',
        '=IFERROR(INDEX($A:$A,AGGREGATE(15,6,ROW($A$2:$A$12)/($C$2:$C$12>5),ROWS($A$2:$A2))),"")',
      ],
    ],
    { excelVersion: '2016' },
  );
});

describe('distinct values', () => {
  testFormulas([
    ['unique B2:B12', '=UNIQUE(B2:B12)'],
    ['unique values in B, sorted A to Z', '=SORT(UNIQUE(FILTER(B2:B1048576,B2:B1048576<>"")))'],
    [
      'names in C2:C11 that appear more than once',
      '=UNIQUE(FILTER(C2:C11,COUNTIF(C2:C11,C2:C11)>1))',
    ],
  ]);
});

describe('orders', () => {
  testFormulas([
    ['sort A2:C12 by column B, biggest first', '=SORT(A2:C12,2,-1)'],
    [
      'sort B2:D12 by dept (C) A to Z and then by salary (D) descending',
      '=SORTBY(B2:D12,C2:C12,1,D2:D12,-1)',
    ],
    ['sort A2:B10 by age (B), oldest first', '=SORT(A2:B10,2,-1)'],
    ['sort A2:B10 by the hire date (B), oldest first', '=SORT(A2:B10,2,1)'],
  ]);

  testFormulas([['sort A2:C12 by column B, biggest first', '=SORT(A2:C12,2,FALSE)']], {
    target: 'sheets',
  });
});

describe('top lists', () => {
  testFormulas([
    ['top 3 amounts in E2:E12', '=TAKE(SORT(E2:E12,1,-1),3)'],
    [
      'names (B2:B12) of our 5 highest paid people. Salaries are D2:D12',
      '=TAKE(SORTBY(B2:B12,D2:D12,-1),5)',
    ],
    [
      'the 3 cheapest things I sell. want the whole row from A2:E12, price is E',
      '=TAKE(SORT(A2:E12,5,1),3)',
    ],
  ]);
});

describe('shapes', () => {
  testFormulas([
    ['transpose A2:A7', '=TRANSPOSE(A2:A7)'],
    ['stack F2:F6 and G2:G6 into one column', '=VSTACK(F2:F6,G2:G6)'],
    ['numbers from 10 to 100 in steps of 10', '=SEQUENCE(10,1,10,10)'],
  ]);
});

describe('near misses', () => {
  testRefusals([
    'sort A2:C10',
    'filter A2:C10 by B',
    'sort A2:C10 by B and C descending',
    'unique values in B2:F2',
    'list the unique names in B2:B12 but just the nice customers',
  ]);
});

describe('lists with two meanings', () => {
  testRefusals([
    'unique values in A and B',
    'unique A2:A12 in lowercase',
    'list A2:C12 where C is over 100, rounded to 2 decimals',
    'latest 5 entries in B',
    'sort the names in A by last name',
    'rank A by B',
    'list names in A2:A12 whose birthday in B is this month',
    'top 3 in A2:A12, scores in B',
    'the 3 biggest losses, names in A2:A12, profit in B',
    'top 3 finishers in A2:A12 by time in B',
    'top 3 scores in B2:B12 with the names in A',
    'remove duplicates from A2:C20 based on A',
  ]);
});

describe('a stated header row', () => {
  testFormulas([
    ['unique A1:A12, row 1 is the header', '=UNIQUE(A2:A12)'],
    ['B1:B12 times C1:C12, row 1 is the header', '=B2*C2'],
    ['unique A1:A12, no header row', '=UNIQUE(A1:A12)'],
    ['sort A1:C12 by B, row 1 is the header', '=SORT(A2:C12,2,1)'],
    ['count the non blank cells in A1:A12, row 1 is the header', '=COUNTA(A2:A12)'],
  ]);
});

describe('best and worst', () => {
  testFormulas([
    ['3 worst months in A2:A13 by sales in B2:B13', '=TAKE(SORTBY(A2:A13,B2:B13,1),3)'],
    ['best score in E2:E12', '=MAX(E2:E12)'],
  ]);

  testRefusals([
    '3 worst months in A by expenses in B',
    'month in A with the worst expenses in B',
    'best time in C',
    'rank the expenses in C2:C12, best is 1',
  ]);
});

describe('combined refinements', () => {
  testFormulas([
    ['list F2:F11 without repeats or blanks', '=UNIQUE(FILTER(F2:F11,F2:F11<>""))'],
    ['sort A2:C9 so the soonest renewal date (B) is first', '=SORT(A2:C9,2,1)'],
  ]);
});
