import { describe } from 'vitest';
import { testFormulas, testRefusals } from './support.ts';

describe('openings, remarks and spelling', () => {
  testFormulas([
    ['Hi, could you please give me the total of column B? Thanks!', '=SUM(B:B)'],
    ['SUM B WHERE A IS NORTH', '=SUMIF(A:A,"NORTH",B:B)'],
    ['avergae of c exept where f is London', '=AVERAGEIF(F:F,"<>London",C:C)'],
    ['commission = B2 times 5%', '=B2*5%'],
    ['How many have replied? Count the cells in C2:C11 that aren’t empty', '=COUNTA(C2:C11)'],
    [
      'sum C for February 2024 (dates in A) where B is Food',
      '=SUMIFS(C:C,A:A,">="&DATE(2024,2,1),A:A,"<"&DATE(2024,3,1),B:B,"Food")',
    ],
    ['sum B. status in F has to be Paid', '=SUMIF(F:F,"Paid",B:B)'],
    ['sum B where A is North, not North East', '=SUMIF(A:A,"North",B:B)'],
    [
      'Call home if F2 is under 80%, otherwise OK. the text should be "Call Home"',
      '=IF(F2<80%,"Call Home","OK")',
    ],
  ]);
});

describe('numbers', () => {
  testFormulas([
    ['count B over $1,000', '=COUNTIF(B:B,">1000")'],
    ['count B over 2.5k', '=COUNTIF(B:B,">2500")'],
    ['count B under -5', '=COUNTIF(B:B,"<-5")'],
    ['count B over ten', '=COUNTIF(B:B,">10")'],
    ['count B over 5kg', '=COUNTIF(B:B,">5")'],
  ]);
});

describe('anchors', () => {
  testFormulas([
    ['B2 times the rate in H1, to copy down', '=B2*$H$1'],
    ['B2 times H2, H2 stays fixed', '=B2*$H$2'],
    ['B3 minus B2', '=B3-B2'],
    ['B times the rate in F2', '=B2*$F$2'],
    ['B2 divided by the total of B2:B12', '=B2/SUM($B$2:$B$12)'],
  ]);
});

describe('a sentence beside the request is never skipped', () => {
  testRefusals([
    'My manager rejected a few. sum B where A is North',
    'Email my boss. sum B',
    'Food expenses. sum B',
    'Weights are in grams. sum B',
    'I only want food. sum B',
    'Some rows are subtotals. sum B',
    'We are closed on Sundays. average of B',
    'how much on food? sum B',
    'sum B for the marketing team',
    'sum B so I know what I spend on food',
    'I am looking at groceries. sum B',
  ]);
});

describe('clauses that are not understood', () => {
  testRefusals([
    'make it pretty',
    'calculate it',
    'total the sales',
    'sum B where A is North but skip the ones my manager rejected',
    'average of C without cheaters',
    'if C2 is 60 or more say Pass, unless they cheated',
    'Late if B2 is over 5, otherwise Fine excluding outliers',
    'count how many in B are over $1,000 and look suspicious',
    'make the cells in B turn red when they’re over 1,000',
    'protect column C with a password',
    'total cost, cost in B and quantity in C',
    'sum B. the tax rate is in H1',
    'sum E where F is Paid. just Acme, not Acme Ltd',
    'B times C in total',
    'count B over 5m',
    'sum B where A is over 1.500',
  ]);
});
