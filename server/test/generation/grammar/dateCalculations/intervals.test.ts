import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('days', () => {
  testFormulas([
    ['number of days from C2 to D2', '=D2-C2'],
    ['days from C2 to D2 counting both days', '=D2-C2+1'],
    ['days between today and A2', '=ABS(A2-TODAY())'],
    ['days left until B2, negative if its already gone', '=B2-TODAY()'],
    [
      'working days from C2 to D2, excluding the holidays in K1:K5',
      '=NETWORKDAYS(C2,D2,$K$1:$K$5)',
    ],
  ]);

  testFormulas(
    [
      ['number of days from C2 to D2', '=DUR2DAYS(D2-C2)'],
      [
        'when I do D2-C2 Numbers gives me something like 11d. I just want the days as a plain number',
        '=DUR2DAYS(D2-C2)',
      ],
    ],
    { target: 'numbers' },
  );
});

describe('months, years and ages', () => {
  testFormulas([
    ['full months between E2 and the date in J1', '=DATEDIF(E2,$J$1,"M")'],
    ['full weeks since C2', '=INT((TODAY()-C2)/7)'],
    ['age from the date of birth in E2 as of 1 September 2027', '=DATEDIF(E2,DATE(2027,9,1),"Y")'],
  ]);
});

describe('hours', () => {
  testFormulas([
    ['hours from D2 to E2 minus a 30 minute break', '=(E2-D2)*24-30/60'],
    ['hours from D2 to E2, shifts can go past midnight', '=MOD((E2-D2)*24,24)'],
    ['the time in E2 as decimal hours', '=E2*24'],
    ['round the time in A2 to the nearest 15 minutes', '=ROUND(ROUND(A2*96,6),0)/96'],
  ]);

  testFormulas(
    [
      ['minutes between D2 and E2', '=DUR2MINUTES(E2-D2)'],
      ['the duration in E2 as hours', '=DUR2HOURS(E2)'],
    ],
    { target: 'numbers' },
  );
});

describe('near misses', () => {
  testRefusals([
    'weeks between A2 and B2',
    'years between A2 and B2 to 1 decimal',
    'days between A2 and B2 excluding Sundays',
    'days from A2 to B2 excluding holidays',
    'age of the invoice in A2',
  ]);
});

describe('unclear ends and units', () => {
  testFormulas([
    ['hours from A2 to B2 minus the break minutes in C2', '=(B2-A2)*24-C2/60'],
    ['days between the deadline in A2 and the start in B2', '=ABS(B2-A2)'],
  ]);

  testRefusals([
    'hours since A2',
    'days between A2 and B2 in the Orders tab',
    'days between C2 and D2, use today if D2 is empty',
    'days until the birthday in A2',
    'hours worked from A2 to B2 minus the break in C2',
    'hours taken, departure in A2 and arrival in B2',
  ]);
});

describe('an end time before the start time', () => {
  testFormulas([['hours from 22:00 to 6:00', '=MOD((TIME(6,0,0)-TIME(22,0,0))*24,24)']]);

  testRefusals(['hours from 9:00 to 5:00']);
});

describe('a time unit beside a cell that can hold a duration', () => {
  testFormulas(
    [['if the hours in B2 are over 8 hours say Long otherwise Short', '=IF(B2>8,"Long","Short")']],
    { target: 'numbers' },
  );

  testRefusals(
    [
      'if duration in B2 is over 8 hours say Long otherwise Short',
      'if B2 is over 8 hours say Long otherwise Short',
      'C2 plus B2 hours',
    ],
    { target: 'numbers' },
  );

  testRefusals(['if duration in B2 is over 8 hours say Long otherwise Short']);
});
