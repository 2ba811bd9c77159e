import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('parts by position', () => {
  testFormulas([
    ['first 3 letters of C2', '=LEFT(C2,3)'],
    ['zip code = last 5 characters of H2', '=RIGHT(H2,5)'],
    ['characters 2 to 4 of A2', '=MID(A2,2,3)'],
    ['4 characters of A2 starting at position 3', '=MID(A2,3,4)'],
    ['last word of A2', '=TEXTAFTER(" "&TRIM(A2)," ",-1)'],
  ]);
});

describe('parts by delimiter', () => {
  testFormulas([
    ['everything after the @ in b2', '=TEXTAFTER(B2,"@")'],
    ['text before the last slash in A2', '=TEXTBEFORE(A2,"/",-1)'],
    ['the part of A2 between the first and second dash', '=TEXTBEFORE(TEXTAFTER(A2,"-"),"-")'],
    ['text inside the brackets in J2', '=TEXTBEFORE(TEXTAFTER(J2,"("),")")'],
    ['street part of H2, everything before the first comma', '=TEXTBEFORE(H2,",")'],
    [
      'text before the dash in A2, or the whole thing if there is no dash',
      '=IFERROR(TEXTBEFORE(A2,"-"),A2)',
    ],
  ]);

  testFormulas([['everything after the @ in b2', '=MID(B2,FIND("@",B2)+1,LEN(B2))']], {
    target: 'sheets',
  });
});

describe('named parts', () => {
  testFormulas([
    ['first name from A2', '=TEXTBEFORE(TRIM(A2)&" "," ")'],
    ['A2 looks like Lopez, Maria. get the first name', '=TRIM(TEXTAFTER(A2,","))'],
    ['username part of the email in B2, all lowercase', '=LOWER(TEXTBEFORE(B2,"@"))'],
    ['file extension of A2', '=TEXTAFTER(A2,".",-1)'],
    ['initials from F2 and G2 with dots', '=LEFT(F2,1)&"."&LEFT(G2,1)&"."'],
    ['flip C2 from Wu, Jo to Jo Wu', '=TRIM(TEXTAFTER(C2,","))&" "&TEXTBEFORE(C2,",")'],
  ]);
});

describe('counts and patterns', () => {
  testFormulas([
    ['how many characters in A2, not counting spaces', '=LEN(SUBSTITUTE(A2," ",""))'],
    ['word count of A2', '=IF(TRIM(A2)="",0,LEN(TRIM(A2))-LEN(SUBSTITUTE(TRIM(A2)," ",""))+1)'],
    ['how many commas in D2', '=LEN(D2)-LEN(SUBSTITUTE(D2,",",""))'],
    ['position of the @ in B2', '=FIND("@",B2)'],
    ['split D2 at the dashes into separate columns', '=TEXTSPLIT(D2,"-")'],
  ]);

  testFormulas([['first run of digits in D2', '=REGEXEXTRACT(TO_TEXT(D2),"\\d+")']], {
    target: 'sheets',
  });
});

describe('a noun that restates a part is not applied again', () => {
  testFormulas([['surname from C2, its the part before the comma', '=TEXTBEFORE(C2,",")']]);

  testRefusals([
    'first 5 names in A',
    'the number after the dash in A2',
    'A2 looks like AB123. text after the dash',
    'count characters in column A',
  ]);
});

describe('parts that a noun or a sample contradicts', () => {
  testFormulas([['length in A2 times width in B2', '=A2*B2']]);

  testRefusals([
    'second character from the right in A2',
    'first 4 characters of the date in A2',
    'domain from the web address in A2',
    'split the timestamp in A2 at the space',
    'join the start time in A2 and the end time in B2 with a dash',
    'extract the first name and last name from A2',
    '5% of the first 1000 of E2',
    'A2 looks like AB1234, first 2 digits',
    'A2 looks like INV-2024-001. I want the year after the first dash',
    'A2 looks like Maria Lopez Jr, get the last name',
  ]);
});
