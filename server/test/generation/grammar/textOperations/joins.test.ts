import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('cells with a separator', () => {
  testFormulas([
    ['join F2 and G2 with a space', '=F2&" "&G2'],
    [
      'join A2, B2 and C2 with a comma and a space, skipping blanks',
      '=TEXTJOIN(", ",TRUE,A2,B2,C2)',
    ],
    ['concatenate A2 and B2', '=A2&B2'],
    ['first name in F2, last name in G2. combine them into a full name', '=F2&" "&G2'],
  ]);
});

describe('sequences and affixes', () => {
  testFormulas([
    ['first 3 letters of C2 in capitals, then an underscore, then B2', '=UPPER(LEFT(C2,3))&"_"&B2'],
    ['"Due " followed by D2 formatted dd mmm yyyy', '="Due "&TEXT(D2,"dd mmm yyyy")'],
    ['add INV- in front of A2', '="INV-"&A2'],
    ['wrap A2 in double quotes', '=""""&A2&""""'],
    ['A2 with G2 after it in brackets', '=A2&" ("&G2&")"'],
    ['label like 3 x Soap from the qty in E2 and the item in D2', '=E2&" x "&D2'],
  ]);
});

describe('ranges', () => {
  testFormulas([
    ['put B2:B12 in one cell separated by semicolons with no spaces', '=TEXTJOIN(";",TRUE,B2:B12)'],
    [
      'unique values in B2:B12 in one cell, separated by a comma and a space',
      '=TEXTJOIN(", ",TRUE,UNIQUE(B2:B12))',
    ],
  ]);
});

describe('near misses', () => {
  testRefusals([
    'join A2 and B2',
    'B2 plus Shipping',
    'A2 then a dash then B2 in capitals',
    'join the name in A2 and the date in B2 with a space',
  ]);
});

describe('words that belong to one piece', () => {
  testFormulas([
    ['A2, a dash, B2 padded to 4 digits', '=A2&"-"&TEXT(B2,"0000")'],
    ['join A2 to D2 with commas', '=TEXTJOIN(",",TRUE,A2:D2)'],
  ]);

  testRefusals([
    'join the first 2 letters of A2 and B2 with a dash',
    'join A2 and the price in B2 with a dollar sign',
    'join last name A2 and first name B2 into a full name',
  ]);
});
