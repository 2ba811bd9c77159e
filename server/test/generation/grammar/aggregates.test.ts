import { describe } from 'vitest';
import { testFormulas, testRefusals } from './support.ts';

describe('plain aggregates', () => {
  testFormulas([
    ['total col b', '=SUM(B:B)'],
    ['median salary, salaries are in D', '=MEDIAN(D:D)'],
    ['whats the cheapest price in e2:e12', '=MIN(E2:E12)'],
    ['Biggest invoice amount? they’re in column E', '=MAX(E:E)'],
    ['earliest date in C', '=MIN(C:C)'],
    ['population standard deviation of B2:B9', '=STDEVP(B2:B9)'],
    ['average of B2, C2 and D2', '=AVERAGE(B2,C2,D2)'],
    ['total per row for B to E', '=SUM(B2:E2)'],
    ['the higher of C2 and D2', '=MAX(C2,D2)'],
  ]);
});

describe('ranks and spreads', () => {
  testFormulas([
    ['second highest salary in D', '=LARGE(D:D,2)'],
    ['add up the three biggest values in B', '=LARGE(B:B,1)+LARGE(B:B,2)+LARGE(B:B,3)'],
    ['gap between the highest and lowest mark in column E', '=MAX(E:E)-MIN(E:E)'],
    ['average of B2:F2 without the lowest', '=(SUM(B2:F2)-MIN(B2:F2))/(COUNT(B2:F2)-1)'],
    [
      'most common value in A2:A12',
      '=INDEX(A2:A12,MATCH(MAX(COUNTIF(A2:A12,A2:A12)),COUNTIF(A2:A12,A2:A12),0))',
    ],
    ['average of D2:D12, count blanks as zero', '=SUM(D2:D12)/ROWS(D2:D12)'],
  ]);
});

describe('products of columns', () => {
  testFormulas([
    ['sum of qty in F times cost in D, rows 2-12', '=SUMPRODUCT(F2:F12,D2:D12)'],
    ['grades in C2:C8 weighted by the credits in B2:B8', '=SUMPRODUCT(C2:C8,B2:B8)/SUM(B2:B8)'],
  ]);
});

describe('conditional aggregates', () => {
  testFormulas([
    ['sum B where A is North', '=SUMIF(A:A,"North",B:B)'],
    [
      'average of C where B is over 100 and A is not West',
      '=AVERAGEIFS(C:C,B:B,">100",A:A,"<>West")',
    ],
    ['total B when A is either South or West', '=SUMIF(A:A,"South",B:B)+SUMIF(A:A,"West",B:B)'],
    ['highest B for North in A', '=MAXIFS(B:B,A:A,"North")'],
    ['avg salary (D) for the Sales dept (C)', '=AVERAGEIF(C:C,"Sales",D:D)'],
    ['sum of E, leaving out anything with Void in F', '=SUMIF(F:F,"<>Void",E:E)'],
    ['average of C ignoring zeros', '=AVERAGEIF(C:C,"<>0")'],
    ['average of C ignoring blanks', '=AVERAGE(C:C)'],
    ['median of D2:D12 where H is FT', '=MEDIAN(IF((H2:H12="FT")*(D2:D12<>""),D2:D12))'],
    [
      'average of D2:D12 where C is IT or HR',
      '=AVERAGE(IF(((C2:C12="IT")+(C2:C12="HR")>0)*(D2:D12<>""),D2:D12))',
    ],
    [
      'how much did I spend in February 2024? dates are in A, amounts are in C',
      '=SUMIFS(C:C,A:A,">="&DATE(2024,2,1),A:A,"<"&DATE(2024,3,1))',
    ],
    [
      'Bank total minus Card total. method in E, amounts in C',
      '=SUMIF(E:E,"Bank",C:C)-SUMIF(E:E,"Card",C:C)',
    ],
    ['next to each row show the total of B for that row’s rep (C)', '=SUMIF(C:C,C2,B:B)'],
  ]);
});

describe('counts', () => {
  testFormulas([
    ['count the names in column A', '=COUNTA(A2:A1048576)'],
    ['how many numbers are in D2:D12', '=COUNT(D2:D12)'],
    ['count the empty cells from B2 to B12', '=COUNTBLANK(B2:B12)'],
    ['count the Yes in column C', '=COUNTIF(C:C,"Yes")'],
    ['how many times does the name in B2 appear in column B', '=COUNTIF(B:B,B2)'],
    ['how many salaries in D are above the average of D', '=COUNTIF(D:D,">"&AVERAGE(D:D))'],
    [
      'count rows 2-12 where A is North or C is Ann',
      '=SUMPRODUCT(--((A2:A12="North")+(C2:C12="Ann")>0))',
    ],
    ['count rows where F is not Paid', '=COUNTIFS(F2:F1048576,"<>Paid",F2:F1048576,"<>")'],
    ['how many different clients are in B2:B12', '=ROWS(UNIQUE(FILTER(B2:B12,B2:B12<>"")))'],
    ['what percentage of E2:E12 are Done', '=COUNTIF(E2:E12,"Done")/COUNTA(E2:E12)'],
    ['how many miles are in D where B is Jo', '=SUMIF(B:B,"Jo",D:D)'],
    ['sum C for everything that wasnt paid by Bank (E)', '=SUMIF(E:E,"<>Bank",C:C)'],
    [
      'Dates are in B and quantities in E. How many units did I sell in May 2025?',
      '=SUMIFS(E:E,B:B,">="&DATE(2025,5,1),B:B,"<"&DATE(2025,6,1))',
    ],
  ]);
});

describe('aggregates that cannot be read safely', () => {
  testRefusals([
    'total B and total C where A is North',
    'highest A by rank in B',
    'count the rows in A2:C10',
    'units in E2:E10 that havent shipped yet, meaning H is blank',
    'cheapest product in A',
    'sum of the dates in A',
    'latest price in C',
    'count the hours in C',
    'highest B minus lowest B where A is North',
    'count the apples in A',
    'sum the overdue amounts in C',
  ]);
});

describe('aggregates asked as questions', () => {
  testFormulas([
    ['what do all the fees in column C add up to', '=SUM(C:C)'],
    ['what did I spend on Food? category B, amount C', '=SUMIF(B:B,"Food",C:C)'],
    [
      'what did the York trips cost in total? destination in C, cost in F',
      '=SUMIF(C:C,"York",F:F)',
    ],
    ['hours Raj has logged. owner is B, hours are G', '=SUMIF(B:B,"Raj",G:G)'],
    ['how long does Ann take on average, agent in A, minutes in B', '=AVERAGEIF(A:A,"Ann",B:B)'],
    ['what did Sam get on average? names A, scores B', '=AVERAGEIF(A:A,"Sam",B:B)'],
    [
      'products in E, units in F. How many units of Gadget did we sell?',
      '=SUMIF(E:E,"Gadget",F:F)',
    ],
    ['how much is still Unpaid? status F amounts E', '=SUMIF(F:F,"Unpaid",E:E)'],
    ['how many names are in column A', '=COUNTA(A2:A1048576)'],
    ['how many cells in B2:B20 have a number in them', '=COUNT(B2:B20)'],
  ]);
  testRefusals([
    'what did Ann order, customer in A, qty in B',
    'how long does Ann take on average, agent in A, cost in B',
    'how many orders does Ann place on average, customer in A, orders in B',
  ]);
});

describe('nouns for measures', () => {
  testFormulas([
    ['fastest time in D', '=MIN(D:D)'],
    ['4th smallest of the times in F2:F11', '=SMALL(F2:F11,4)'],
    ['middle value (median) of B', '=MEDIAN(B:B)'],
    ['on every row I want that donors total. donor in A, amount in C', '=SUMIF(A:A,A2,C:C)'],
    ['sum subs G', '=SUM(G:G)'],
    ['sum the homework column G', '=SUM(G:G)'],
  ]);
  testRefusals(['fastest runner in A', 'sum the unpaid invoices column G']);
});

describe('an addition that can be a range', () => {
  testFormulas([['add up B2 to B10', '=SUM(B2:B10)']]);
  testRefusals(['add B2 to B10']);
});
