import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('rounding', () => {
  testFormulas([
    ['round B2 to 2 decimals', '=ROUND(B2,2)'],
    ['round B2 to the nearest 5', '=ROUND(B2/5,0)*5'],
    ['round B2 up to the nearest 50', '=CEILING(B2,50)'],
    ['give D2 a 3.5% raise then round down to the nearest 100', '=ROUNDDOWN(D2*(1+3.5%),-2)'],
  ]);
});

describe('bounds and functions', () => {
  testFormulas([
    ['A2 times B2, capped at 100', '=MIN(A2*B2,100)'],
    ['A2 minus B2 but never below zero', '=MAX(A2-B2,0)'],
    ['clamp A2 between 0 and 100', '=MIN(MAX(A2,0),100)'],
    ['remainder of A2 divided by 7', '=MOD(A2,7)'],
    ['difference between A2 and B2, always positive', '=ABS(A2-B2)'],
    ['boxes hold 12. how many full boxes from F2', '=INT(F2/12)'],
  ]);
});

describe('units', () => {
  testFormulas([
    ['convert A2 from pounds to kg', '=A2*0.45359237'],
    ['convert A2 from fahrenheit to celsius', '=(A2-32)*5/9'],
    ['miles in D2 to km, 1 mile = 1.609 km', '=D2*1.609'],
  ]);
});

describe('ranks and running totals', () => {
  testFormulas([
    ['rank each score in C2:C12, highest is 1', '=RANK(C2,$C$2:$C$12,0)'],
    ['rank each price in B2:B9, lowest is 1', '=RANK(B2,$B$2:$B$9,1)'],
    [
      'rank salary D within each department C, rows 2 to 12',
      '=COUNTIFS($C$2:$C$12,C2,$D$2:$D$12,">"&D2)+1',
    ],
    ['running total of B', '=SUM($B$2:B2)'],
    [
      'running balance, opening balance in G1, deposits in B, withdrawals in C',
      '=$G$1+SUM($B$2:B2)-SUM($C$2:C2)',
    ],
    ['90th percentile of B', '=PERCENTILE(B:B,0.9)'],
  ]);
});

describe('near misses', () => {
  testRefusals(['round A2 to 5', 'rank each price in B2:B9', 'convert A2 from pounds to dollars']);
});

describe('unclear arguments, units and orders', () => {
  testFormulas([
    ['absolute value of A2 minus B2', '=ABS(A2-B2)'],
    ['rank B2:B20 ascending', '=RANK(B2,$B$2:$B$20,1)'],
  ]);

  testRefusals([
    'square root of A2 plus B2',
    'running total of B minus C',
    'A2 to the power of 1/3',
    'round A2 up to the nearest .99',
    'round the time in A2 to the nearest 15',
    'round the minutes in A2 up to the next whole hour',
    'hours in A2 times rate in B2 capped at 40 hours',
    'convert the price in A2 from kg to pounds',
    'rank the times in C2:C12, best is 1',
    'running total of B for each date in A',
  ]);
});

describe('ranks and running totals with a stated start or order', () => {
  testFormulas([
    ['cumulative total of C going down from C2', '=SUM($C$2:C2)'],
    ['where does D2 rank in D2:D10, most goals = 1', '=RANK(D2,$D$2:$D$10,0)'],
  ]);
});
