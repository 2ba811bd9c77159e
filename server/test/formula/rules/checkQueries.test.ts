import { checkQueries } from '../../../src/formula/rules/query/checkQueries.ts';
import { testRule } from './ruleTester.ts';

testRule(checkQueries, {
  valid: [
    [
      'sheets',
      '=QUERY(A:F,"SELECT A, SUM(B) WHERE A IS NOT NULL GROUP BY A ORDER BY sum(B) DESC LIMIT 5 LABEL sum(B) \'Total\'",1)',
    ],
    [
      'sheets',
      '=QUERY(A:F,"select * where (B > -1.5 or not C contains \'order by\') and D starts with ""it\'s""",1)',
    ],
    [
      'sheets',
      '=QUERY(A:F,"select year(A), month(A)+1, sum(B)/count(B) group by year(A), month(A)+1 pivot C",1)',
    ],
    ['sheets', '=QUERY(A:F,"select A where B > "&H1&" and C = \'"&H2&"\' limit "&H3,1)'],
    ['sheets', '=QUERY(A:F,"select A where B > 1"&IF(H1="",""," and C = 2"),1)'],
    ['sheets', '=QUERY(A:F,"select "&H1&", sum(B) group by "&H1,1)'],
    ['sheets', '=QUERY(A:F,"where A >= date \'"&TEXT(H1,"yyyy-mm-dd")&"\'",1)'],
    ['sheets', '=QUERY({A:A,C:C},"select Col2 order by Col1",1)'],
    ['sheets', '=QUERY(A:BZ,"select `BY`, Col3",1)'],
    ['sheets', '=QUERY(A:F,H1,1)'],
  ],
  errors: [
    ['sheets', '=QUERY(A:F,"select A")', 'query_headers_missing'],
    ['sheets', '=QUERY(A:F,"select A from data",1)', 'query_syntax'],
    ['sheets', '=QUERY(A:F,"select distinct A",1)', 'query_syntax'],
    ['sheets', '=QUERY(A:F,"select A, count(*) group by A",1)', 'query_syntax'],
    ['sheets', '=QUERY(A:F,"select A, sum(B) group by A having sum(B) > 5",1)', 'query_syntax'],
    ['sheets', "=QUERY(A:F,\"where A in ('x','y')\",1)", 'query_syntax'],
    ['sheets', '=QUERY(A:F,"select sum(B*C)",1)', 'query_syntax'],
    ['sheets', '=QUERY(A:F,"select average(B)",1)', 'query_syntax'],
    ['sheets', '=QUERY(A:F,"select A limit 5 order by B",1)', 'query_clause_order'],
    ['sheets', '=QUERY(A:F,"where A = 1 where B = 2",1)', 'query_clause_order'],
    ['sheets', '=QUERY(A:F,"select Region",1)', 'query_unknown_column'],
    ['sheets', '=QUERY(A:F,"select a",1)', 'query_unknown_column'],
    ['sheets', '=QUERY(C:F,"select A",1)', 'query_unknown_column'],
    ['sheets', '=QUERY(A:F,"where A = North",1)', 'query_unknown_column'],
    ['sheets', '=QUERY({A:A,C:C},"select Col3",1)', 'query_unknown_column'],
    ['sheets', '=LET(data,FILTER(A:F,B:B>1),QUERY(data,"select A",0))', 'query_unknown_column'],
    ['sheets', '=QUERY(A:F,"select A, C, sum(B) group by A",1)', 'query_grouping'],
    ['sheets', '=QUERY(A:F,"select A group by A",1)', 'query_grouping'],
    ['sheets', '=QUERY(A:F,"select A, sum(B) where sum(B) > 5 group by A",1)', 'query_grouping'],
    ['sheets', '=QUERY(A:F,"select A, sum(B) group by A order by B",1)', 'query_not_selected'],
    ['sheets', '=QUERY(A:F,"select sum(B) label B \'Total\'",1)', 'query_not_selected'],
    ['sheets', '=QUERY(A:F,"where A > \'2027-01-31\'",1)', 'query_date_literal'],
    ['sheets', '=QUERY(A:F,"where A > date \'31/01/2027\'",1)', 'query_date_literal'],
    ['sheets', '=QUERY(A:F,"where A > date \'"&H1&"\'",1)', 'query_date_literal'],
  ],
});

testRule(
  checkQueries,
  {
    valid: [['sheets', '=QUERY(A:F,"select A")']],
  },
  { origin: 'pasted' },
);
