import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('raising and lowering', () => {
  testFormulas([
    ['take 20% off B2', '=B2*(1-20%)'],
    ['increase B2 by the rate in J1', '=B2*(1+$J$1)'],
    ['B2 plus 8% tax', '=B2*(1+8%)'],
    ['E2 already includes 20% VAT. how much of it is the VAT', '=E2-E2/(1+20%)'],
    ['E2 is the price after 25% was taken off. what was it before', '=E2/(1-25%)'],
  ]);
});

describe('ratios', () => {
  testFormulas([
    ['percent change from B2 to C2', '=(C2-B2)/B2'],
    ['percent change between the new price in C2 and the old price in B2', '=(C2-B2)/B2'],
    ['C2 as a percentage of B2', '=C2/B2'],
    ['each row’s share of the total of B2:B12', '=B2/SUM($B$2:$B$12)'],
    ['profit margin, cost in D2 and selling price in E2', '=(E2-D2)/E2'],
    ['CAGR from B3 to E3 over 3 years', '=(E3/B3)^(1/3)-1'],
    ['C2 is worth 30% and E2 is worth 70%, final mark?', '=C2*30%+E2*70%'],
  ]);
});

describe('loans and savings', () => {
  testFormulas([
    ['monthly payment on a 20,000 loan at 6% over 5 years', '=PMT(6%/12,5*12,-20000)'],
    [
      'Monthly payment on a loan: amount in A2, yearly interest rate in B2, term in years in C2',
      '=PMT(B2/12,C2*12,-A2)',
    ],
    ['future value of 1000 at 5% for 10 years, compounded monthly', '=1000*(1+5%/12)^(10*12)'],
    ['NPV of the cash flows in D2:D9 at 8%', '=NPV(8%,D2:D9)'],
  ]);
});

describe('near misses', () => {
  testRefusals([
    'discount A2 by B2',
    'A2 without 20% VAT',
    'growth from 2023 to 2024',
    'percent change from B2 to C2 rounded to 1 decimal',
    'monthly payment on 20000 at 5% over 5 years with 2000 down',
  ]);
});

describe('the direction of a change', () => {
  testFormulas([
    ['percent change of the old price in A2 vs the new price in B2', '=(B2-A2)/A2'],
    ['percent change between the current price in A2 and the new price in B2', '=(B2-A2)/A2'],
    [
      'take 10% off E2 when F2 is Member, then round to 2 decimals',
      '=ROUND(IF(F2="Member",E2*(1-10%),E2),2)',
    ],
  ]);

  testRefusals([
    'percent change between B2 and A2',
    'CAGR from A2 to B2 over the months in C2',
    'A2 after 10% waste',
    'B2 plus the percentage in C2',
    'total interest on 5000 invested at 4% for 3 years',
    'margin, cost price D2 and sale price E2, after 20% VAT',
    'remove 20% tax from the salary in A2',
    'A2 includes 20% VAT, what is the full price',
    'mark up A2 by 1.5',
  ]);
});

describe('a quotient that is named as a rate', () => {
  testFormulas([['cost per litre, F2 divided by E2, rounded to 3 places', '=ROUND(F2/E2,3)']]);
});
