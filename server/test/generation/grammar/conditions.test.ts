import { describe } from 'vitest';
import { testFormulas, testRefusals } from './support.ts';

describe('comparisons', () => {
  testFormulas([
    ['count B that are at least 5k', '=COUNTIF(B:B,">=5000")'],
    ['count B where B is 10% or less', '=COUNTIF(B:B,"<="&10%)'],
    ['count B that are under 1.5', '=COUNTIF(B:B,"<"&1.5)'],
    ['count B between 60 and 80', '=COUNTIFS(B:B,">=60",B:B,"<=80")'],
    ['count B strictly between 60 and 80', '=COUNTIFS(B:B,">60",B:B,"<80")'],
    ['count rows 2-12 where G is greater than F', '=SUMPRODUCT(--(G2:G12>F2:F12))'],
    ['count B over the number in H1', '=COUNTIF(B:B,">"&H1)'],
    ['is G2 more than 25% over F2', '=G2>F2*(1+25%)'],
    ['is D2 within 500 of E2', '=ABS(D2-E2)<=500'],
    ['is J2 longer than 17 characters', '=LEN(J2)>17'],
  ]);
});

describe('texts', () => {
  testFormulas([
    ['sum B where A is North East', '=SUMIF(A:A,"North East",B:B)'],
    ['sum B where A is Research and Development', '=SUMIF(A:A,"Research and Development",B:B)'],
    ['sum B where A is Not Started', '=SUMIF(A:A,"Not Started",B:B)'],
    ['sum B where A is neither North nor South', '=SUMIFS(B:B,A:A,"<>North",A:A,"<>South")'],
    [
      'sum B where A is one of North, South or West',
      '=SUMIF(A:A,"North",B:B)+SUMIF(A:A,"South",B:B)+SUMIF(A:A,"West",B:B)',
    ],
    ['sum B where A is “5* Hotel?”', '=SUMIF(A:A,"5~* Hotel~?",B:B)'],
    ['sum B where A is ">10"', '=SUMIF(A:A,"=>10",B:B)'],
    ['sum B2:B9 where A is 007', '=SUMPRODUCT(--(A2:A9="007"),B2:B9)'],
    ['sum B where A is Q1', '=SUMIF(A:A,"Q1",B:B)'],
    ['sum B where A contains widget', '=SUMIF(A:A,"*widget*",B:B)'],
    ["sum B where A doesn't start with MG", '=SUMIF(A:A,"<>MG*",B:B)'],
    ['sum C with uber in the memo. memo is D', '=SUMIF(D:D,"*uber*",C:C)'],
    ['count C where the grade in B is A', '=COUNTIFS(B:B,"A",C:C,"<>")'],
    ['is A2 Yes, case sensitive', '=EXACT(A2,"Yes")'],
  ]);
});

describe('blanks, lists and duplicates', () => {
  testFormulas([
    ['sum B2:B9 where there is no date in G', '=SUMIF(G2:G9,"",B2:B9)'],
    ['is B2 in column A of the Prices sheet', '=COUNTIF(Prices!A:A,B2)>0'],
    ['is B2 a duplicate', '=COUNTIF(B:B,B2)>1'],
    ['has B2 appeared above', '=COUNTIF($B$2:B2,B2)>1'],
    ['are any of C2:E2 under 40', '=COUNTIF(C2:E2,"<40")>0'],
    ['are C2 and D2 both over 50', '=AND(C2>50,D2>50)'],
  ]);
});

describe('dates', () => {
  testFormulas([
    ['sum B where C is before 1 Jan 2020', '=SUMIF(C:C,"<"&DATE(2020,1,1),B:B)'],
    ['sum B where C is after 25/12/2026', '=SUMIF(C:C,">"&DATE(2026,12,25),B:B)'],
    ['sum B where C is in 2026', '=SUMIFS(B:B,C:C,">="&DATE(2026,1,1),C:C,"<"&DATE(2027,1,1))'],
    ['sum B where C is in Q1 2026', '=SUMIFS(B:B,C:C,">="&DATE(2026,1,1),C:C,"<"&DATE(2026,4,1))'],
    [
      'sum B where C is this month',
      '=SUMIFS(B:B,C:C,">="&DATE(YEAR(TODAY()),MONTH(TODAY()),1),C:C,"<"&DATE(YEAR(TODAY()),MONTH(TODAY())+1,1))',
    ],
    ['sum B where C is in the last 30 days', '=SUMIFS(B:B,C:C,">="&TODAY()-30,C:C,"<="&TODAY())'],
    ['sum B where C is more than 30 days ago', '=SUMIF(C:C,"<"&TODAY()-30,B:B)'],
    ['sum B2:B9 where C is in March', '=SUMPRODUCT((MONTH(C2:C9)=3)*(C2:C9<>""),B2:B9)'],
    ['sum B2:B9 where C is a weekend', '=SUMPRODUCT((WEEKDAY(C2:C9,2)>5)*(C2:C9<>""),B2:B9)'],
    ['how many people were hired before 2020? hire date is E', '=COUNTIF(E:E,"<"&DATE(2020,1,1))'],
  ]);
});

describe('and, or', () => {
  testFormulas([
    ['is B2 over 5 and under 10', '=AND(B2>5,B2<10)'],
    [
      'Yes if A2 is North or B2 is over 5 and C2 is blank, otherwise No',
      '=IF(OR(A2="North",AND(B2>5,C2="")),"Yes","No")',
    ],
    [
      'Yes if B2 is over 5 and either A2 is North or C2 is blank, otherwise No',
      '=IF(AND(B2>5,OR(A2="North",C2="")),"Yes","No")',
    ],
    ['sum C with more than 100 in B but under 500', '=SUMIFS(C:C,B:B,">100",B:B,"<500")'],
    ['how many items are out of stock (F is 0)', '=COUNTIF(F:F,0)'],
  ]);
});

describe('conditions that cannot be read safely', () => {
  testRefusals([
    'sum B where A is',
    'sum B where A is North and South',
    'sum B where C is suspicious',
    'sum B where C is too high',
    'sum B where C is between 10 and 20k',
    'count B where the date in A is over 30',
  ]);
});

describe('conditions on implied and paired columns', () => {
  testFormulas([
    ['average F for people earning under 60k, salary is column D', '=AVERAGEIF(D:D,"<60000",F:F)'],
    ['count rows with more wins (B2:B9) than losses (C2:C9)', '=SUMPRODUCT(--(B2:B9>C2:C9))'],
    ['count rows 2-9 with both an email in C and a phone in D', '=COUNTIFS(C2:C9,"<>",D2:D9,"<>")'],
    [
      'how many in rows 2-9 are neither Reds in B nor Forward in H',
      '=COUNTIFS(B2:B9,"<>Reds",H2:H9,"<>Forward")',
    ],
    ['how many of C2:C12 are above average', '=COUNTIF(C2:C12,">"&AVERAGE(C2:C12))'],
    ['count rows 2-9 with a closed date, closed D2:D9', '=COUNTA(D2:D9)'],
    ['sum E for every client in B whose name begins with Acme', '=SUMIF(B:B,"Acme*",E:E)'],
  ]);
  testRefusals([
    'average rating in F for people earning under 60k, age in D',
    'count rows with email in C',
  ]);
});

describe('a word that describes the rows instead of their cells', () => {
  testFormulas([
    ['count the cells in B that are apple', '=COUNTIF(B:B,"apple")'],
    ['count the tenants in B that say noisy', '=COUNTIF(B:B,"noisy")'],
    ['count the regions in A that are north', '=COUNTIF(A:A,"north")'],
    ['sum C where the tenant in B is smith', '=SUMIF(B:B,"smith",C:C)'],
  ]);
  testRefusals([
    'count the tenants in B who are noisy',
    'count each tenant in B who is noisy',
    'how many tenants are noisy, tenants in B',
    'sum C for the tenants in B that are not noisy',
    'sum C for noisy tenants in B',
  ]);
});

describe('a column in brackets belongs to the words before it', () => {
  testFormulas([
    ['how many High priority tasks (H) are not Done (E)', '=COUNTIFS(H:H,"High",E:E,"<>Done")'],
  ]);
  testRefusals(['sum North sales (B) that are not Void (E)']);
});
