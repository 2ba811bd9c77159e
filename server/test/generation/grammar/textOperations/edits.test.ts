import { describe } from 'vitest';
import { testFormulas, testRefusals } from '../support.ts';

describe('letter case', () => {
  testFormulas([
    ['make A2 uppercase', '=UPPER(A2)'],
    ['trim E2 and capitalize each word', '=PROPER(TRIM(E2))'],
    [
      'capitalize the first letter of A2 and make the rest lowercase',
      '=UPPER(LEFT(A2,1))&LOWER(MID(A2,2,LEN(A2)))',
    ],
  ]);
});

describe('removing and replacing', () => {
  testFormulas([
    ['remove the dashes and spaces from A2', '=SUBSTITUTE(SUBSTITUTE(A2,"-","")," ","")'],
    ['drop the last 2 characters from D2', '=LEFT(D2,LEN(D2)-2)'],
    ['remove INV- from the start of A2', '=IF(LEFT(A2,4)="INV-",MID(A2,5,LEN(A2)),A2)'],
    ['swap every - in D2 for a /', '=SUBSTITUTE(D2,"-","/")'],
    ['replace the second dash in D2 with a dot', '=SUBSTITUTE(D2,"-",".",2)'],
    ['put a space after every comma in D2', '=SUBSTITUTE(D2,",",", ")'],
    ['file name in A2 without the dot and the extension', '=TEXTBEFORE(A2,".",-1)'],
  ]);
});

describe('numbers and text', () => {
  testFormulas([
    ['pad I2 with zeros to 6 digits', '=TEXT(I2,"000000")'],
    [
      'make an invoice ref from the number in I2 so 42 becomes INV-00042',
      '="INV-"&TEXT(I2,"00000")',
    ],
    ['last 4 characters of A2 as a number', '=VALUE(RIGHT(A2,4))'],
    ['convert A2 to a number, it is stored as text', '=VALUE(A2)'],
    ['C2 as text with a dollar sign and 2 decimals', '="$"&FIXED(C2,2)'],
    ['mask all but the last 4 digits of A2 with asterisks', '=REPT("*",LEN(A2)-4)&RIGHT(A2,4)'],
  ]);

  testFormulas([['pad I2 with zeros to 6 digits', '=REPT("0",MAX(0,6-LEN(I2)))&I2']], {
    target: 'numbers',
  });
});

describe('worked examples', () => {
  testFormulas([['remove the dashes from A2, so AB-12 becomes AB12', '=SUBSTITUTE(A2,"-","")']]);

  testRefusals(['remove the dashes from A2, so AB-12 becomes ab12']);
});

describe('near misses', () => {
  testRefusals([
    'make the first letter of A2 uppercase',
    'remove VAT from A2',
    'replace typos in A2 with corrections',
    'cut B2 to 50',
    'change Yes to 1 in A2',
    'remove Bob from column A',
  ]);
});

describe('texts that are described instead of typed', () => {
  testFormulas([['remove Mr and Mrs from A2', '=SUBSTITUTE(SUBSTITUTE(A2,"Mrs",""),"Mr","")']]);

  testRefusals([
    'remove the URL from A2',
    'replace 0 with a dash in A2',
    'replace - with 0 in A2',
    'replace Ltd with Limited in A2, not case sensitive',
    'remove the text after the word Ltd in A2',
    'put Dear before A2',
    'add a comma after the city in A2',
    'trim and capitalize A2',
  ]);
});

describe('repeated symbols at one end', () => {
  testFormulas([
    ['remove trailing commas from A2', '=REGEXREPLACE(A2,",+$","")'],
    ['remove leading full stops from A2', '=REGEXREPLACE(A2,"^\\.+","")'],
    ['remove the trailing comma from A2', '=IF(RIGHT(A2,1)=",",LEFT(A2,LEN(A2)-1),A2)'],
  ]);
});

describe('edits that resemble a calculation', () => {
  testFormulas([['replace USD with EUR in A2', '=SUBSTITUTE(A2,"USD","EUR")']]);

  testRefusals([
    'change USD to EUR in A2',
    'change GBP in A2 to USD',
    'remove the decimal point from A2',
  ]);
});

describe('a width that an example shows', () => {
  testFormulas([['pad E2 with leading zeros, 3 should come out as 0003', '=TEXT(E2,"0000")']]);
});
