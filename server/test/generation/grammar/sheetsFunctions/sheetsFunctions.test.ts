import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('QUERY', () => {
  testFormulas(
    [
      [
        'Using QUERY, total the sales in B for each region in A. My data is A:F with a header row',
        '=QUERY(A:F,"select A, sum(B) where A is not null group by A",1)',
      ],
      [
        'QUERY on A1:G12, all columns, only where F is “Unpaid”, biggest E first',
        '=QUERY(A1:G12,"select * where F = \'Unpaid\' order by E desc",1)',
      ],
      [
        'QUERY A1:F9: A, D ordered by D desc, limit 3',
        '=QUERY(A1:F9,"select A, D order by D desc limit 3",1)',
      ],
      [
        'query A1:E12 where A is on or after march 1 2024',
        '=QUERY(A1:E12,"select * where A >= date \'2024-03-01\'",1)',
      ],
      [
        'query A1:E12 for A where C equals H1 or D contains printer',
        '=QUERY(A1:E12,"select A where C = \'"&H1&"\' or lower(D) contains \'printer\'",1)',
      ],
      [
        'query A1:G10 where the amount in C is under 100, smallest first',
        '=QUERY(A1:G10,"select * where C < 100 order by C",1)',
      ],
      [
        'QUERY that sums C for each type in B, data in A1:G10',
        '=QUERY(A1:G10,"select B, sum(C) group by B",1)',
      ],
      [
        'QUERY A1:F12: sum of B by A, pivoted on E',
        '=QUERY(A1:F12,"select A, sum(B) group by A pivot E",1)',
      ],
    ],
    { target: 'sheets' },
  );

  testRefusals(['query A1:G12 where F is Unpaid']);

  testRefusals(['query A1:H12 for the average of D by C who are vegetarian'], { target: 'sheets' });
});

describe('IMPORTRANGE', () => {
  testFormulas(
    [
      [
        'import A1:D50 from the Orders tab of https://docs.google.com/spreadsheets/d/1aB2cD3eF4gH5iJ6kL7mN8o/edit',
        '=IMPORTRANGE("https://docs.google.com/spreadsheets/d/1aB2cD3eF4gH5iJ6kL7mN8o/edit","Orders!A1:D50")',
      ],
      [
        'The link to my other file is in H1. Sum column C of its “Jan Sales” tab',
        '=SUM(IMPORTRANGE($H$1,"\'Jan Sales\'!C:C"))',
      ],
      [
        'importrange Staff!A:D from the url in H1 but use query to keep only the rows where its column C is IT',
        '=QUERY(IMPORTRANGE($H$1,"Staff!A:D"),"select * where Col3 = \'IT\'",1)',
      ],
    ],
    { target: 'sheets' },
  );

  testRefusals(['import A1:D50 from my other file'], { target: 'sheets' });
});

describe('one formula for all rows', () => {
  testFormulas(
    [
      [
        'E times F for rows 2 to 10 from a single formula, dont want to drag',
        '=ARRAYFORMULA(E2:E10*F2:F10)',
      ],
      ['arrayformula for B times C', '=ARRAYFORMULA(IF(B2:B="","",B2:B*C2:C))'],
      [
        'One formula that fills rows 2 to 12 with Pass when C is 60+ and F is 80%+, else Fail',
        '=ARRAYFORMULA(IF((C2:C12>=60)*(F2:F12>=80%),"Pass","Fail"))',
      ],
      [
        'arrayformula end of month for A',
        '=MAP(A2:A,LAMBDA(a_value,IF(a_value="","",EOMONTH(a_value,0))))',
      ],
    ],
    { target: 'sheets' },
  );

  testRefusals(['arrayformula running total of B'], { target: 'sheets' });
});

describe('other tables', () => {
  testFormulas(
    [
      ['just show B4 from Table 2', '=Table 2::B4'],
      ['in Numbers, add 2 weeks to the date in B2', '=B2+14'],
    ],
    { target: 'numbers' },
  );

  testRefusals(
    [
      'B2 plus C2 from my Budget table',
      'B2*C2 in Table 2',
      'price in B2 plus tax in C2 from my Budget table',
    ],
    { target: 'numbers' },
  );
});

describe('sorted summaries and omitted clauses', () => {
  testFormulas(
    [
      [
        'Total of C for each value in A, largest first',
        '=QUERY(A:C,"select A, sum(C) where A is not null group by A order by sum(C) desc",1)',
      ],
      [
        'query A1:F12 where D is before H1',
        '=QUERY(A1:F12,"select * where D < date \'"&TEXT(H1,"yyyy-mm-dd")&"\'",1)',
      ],
    ],
    { target: 'sheets' },
  );

  testRefusals(
    [
      'query total C by A, newest first',
      'query A1:F20 where D is between H1 and H2',
      'query A1:F12, number of units per C',
      'query A1:F12 where the time in D is after 9am',
      'query A1:E20 where C is over 5, without the header row',
      'look up A2 in Prices!A:B in the file linked in F1',
    ],
    { target: 'sheets' },
  );
});
