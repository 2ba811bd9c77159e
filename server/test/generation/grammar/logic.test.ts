import { describe } from 'vitest';
import { testFormulas, testRefusals } from './support.ts';

describe('one condition', () => {
  testFormulas([
    ['if D2 is at least 50 then Pass, otherwise Fail', '=IF(D2>=50,"Pass","Fail")'],
    [
      'show “Reorder” when qty in F is at or below the level in G, else leave it blank',
      '=IF(F2<=G2,"Reorder","")',
    ],
    ['G2 empty -> Open, not empty -> Closed', '=IF(G2="","Open","Closed")'],
    ['if B2 is over 1000 give 5% of it otherwise 0', '=IF(B2>1000,B2*5%,0)'],
    [
      'is C2 over the average of C2:C12? Above if so, otherwise Below',
      '=IF(C2>AVERAGE($C$2:$C$12),"Above","Below")',
    ],
    ['TRUE if E2 is between 65 and 88, otherwise FALSE', '=AND(E2>=65,E2<=88)'],
    ['add 50 to the rent in C2 if H2 is Y, if not keep it the same', '=IF(H2="Y",C2+50,C2)'],
    ['if A is North then B, otherwise 0', '=IF(A2="North",B2,0)'],
    ['Pass unless C2 is under 50, then Fail', '=IF(C2<50,"Fail","Pass")'],
  ]);
});

describe('tiers', () => {
  testFormulas([
    [
      'grade C2: 90+ A, 80+ B, 70+ C, anything lower F',
      '=IF(C2>=90,"A",IF(C2>=80,"B",IF(C2>=70,"C","F")))',
    ],
    [
      'if B2 is over 50 say Pass, if over 80 say Merit, otherwise Fail',
      '=IF(B2>80,"Merit",IF(B2>50,"Pass","Fail"))',
    ],
    ['B2: under 10 Low, 10 to 19 Mid, 20 or more High', '=IF(B2<10,"Low",IF(B2<20,"Mid","High"))'],
    [
      'Late if G2 is after D2, Waiting if G2 is empty, otherwise On time',
      '=IF(G2="","Waiting",IF(G2>D2,"Late","On time"))',
    ],
    [
      'turn H2 into a number: High = 3, Medium = 2, Low = 1',
      '=IF(H2="High",3,IF(H2="Medium",2,IF(H2="Low",1,"")))',
    ],
    [
      'bonus is 10% of D2 for a rating of 5 in F2, 5% for a 4, and 0 for the rest',
      '=IF(F2=5,D2*10%,IF(F2=4,D2*5%,0))',
    ],
    [
      'commission on B2: 3% under 1000, 5% at 1000 and up. the rate is on the whole amount',
      '=IF(B2<1000,B2*3%,B2*5%)',
    ],
    [
      'Above if D2 > E2, Below if less, otherwise Level',
      '=IF(D2>E2,"Above",IF(D2<E2,"Below","Level"))',
    ],
    [
      'if A2 is Yes then if B2 is over 5 say Big otherwise Small, otherwise None',
      '=IF(A2="Yes",IF(B2>5,"Big","Small"),"None")',
    ],
    [
      'under 10 Low, over 100 High, otherwise Medium for B2',
      '=IF(B2<10,"Low",IF(B2>100,"High","Medium"))',
    ],
  ]);
});

describe('marginal rates', () => {
  testFormulas([
    [
      'tax on D2: nothing on the first 40,000, 20% on the next 40,000, 40% on the rest',
      '=MAX(MIN(D2,80000)-40000,0)*20%+MAX(D2-80000,0)*40%',
    ],
    [
      'hours in B2, rate in C2, time and a half for the hours over 40',
      '=MIN(B2,40)*C2+MAX(B2-40,0)*C2*1.5',
    ],
  ]);
});

describe('exceptions and fallbacks', () => {
  testFormulas([
    ['D2 divided by C2 but show 0 if C2 is zero', '=IF(C2=0,0,D2/C2)'],
    ['B2/C2, blank instead of an error', '=IFERROR(B2/C2,"")'],
    ['show the owner from B2, or Unassigned if there isn’t one', '=IF(B2="","Unassigned",B2)'],
    ['=C2/B2 shows an error when B2 is empty', '=IF(B2="","",C2/B2)'],
  ]);
});

describe('conditionals with two meanings', () => {
  testRefusals([
    'days since A2, blank if empty',
    'B2 times C2, blank if empty',
    'if A2 then',
    'B2: 0 to 10 Low, 10 to 20 High',
    'commission on B2: 5% if over 1000, otherwise 2%',
    'D2 plus 3% if C2 is Sales',
    'B2 minus C2 divided by C2',
    'sum B where A is North, or None if there is no match',
  ]);
});

describe('a blank test after a list', () => {
  testFormulas([
    [
      'tenants in B2:B9 with pets (H is Y) and more than 3 beds (G), show No one if its empty',
      '=FILTER(B2:B9,(H2:H9="Y")*(G2:G9>3),"No one")',
    ],
    ['list names in A2:A9 where B is over 3, if blank say None', '=FILTER(A2:A9,B2:B9>3,"None")'],
  ]);
  testRefusals([
    'list names in A2:A9 where B is over 3 in capitals, None if its empty',
    'names in A2:A9 where B is over 3 joined with commas, None if its empty',
    'unique names in A2:A9, None if its empty',
    'list amounts in C2:C9 where B is North, 0 if its negative',
  ]);
});

describe('outcomes that depend on the other branches', () => {
  testFormulas([
    ['bonus of 500 if B2 is over 10000, otherwise no bonus', '=IF(B2>10000,500,0)'],
    ['if B2 is over 100 say Bonus, otherwise no bonus', '=IF(B2>100,"Bonus","no bonus")'],
    ['if B2 is more than C2 show the difference, otherwise 0', '=IF(B2>C2,B2-C2,0)'],
    ['Goalie when H2 is Keeper, otherwise just repeat H2', '=IF(H2="Keeper","Goalie",H2)'],
    ['use B2 unless its blank, then use C2', '=IF(B2="",C2,B2)'],
  ]);
  testRefusals([
    'if B2 is over 100 give a 10% discount on it, otherwise no discount',
    'if B2 is less than C2 show the difference, otherwise 0',
  ]);
});

describe('other orders of condition and outcome', () => {
  testFormulas([
    ['everyone gets 5 except Gold in C2 who get 10', '=IF(C2="Gold",10,5)'],
    [
      'label B2 as Small (under 10), Medium (10 to 50) or Large (over 50)',
      '=IF(B2<10,"Small",IF(B2<=50,"Medium","Large"))',
    ],
    ['flag rows where C2 is over 100 with Check', '=IF(C2>100,"Check","")'],
    ['show Yes when B2 and C2 match and No when they dont', '=IF(B2=C2,"Yes","No")'],
    ['if C2 is Yes then B2 times 0.9 otherwise B2 as it is', '=IF(C2="Yes",B2*0.9,B2)'],
  ]);
});

describe('an instruction to change a cell in some rows', () => {
  testFormulas([
    ['if C2 is Gold take 10% off B2', '=IF(C2="Gold",B2*(1-10%),B2)'],
    ['add 5 to C2 when G2 is yes', '=IF(G2="yes",C2+5,C2)'],
    ['take 10% off B2 if C2 is Gold', '=IF(C2="Gold",B2*(1-10%),B2)'],
    ['add 5 to C2 when G2 is yes, otherwise 0', '=IF(G2="yes",C2+5,0)'],
  ]);
  testRefusals(['take 10% of B2 if C2 is Gold', 'add B2 to C2 if G2 is yes']);
});
