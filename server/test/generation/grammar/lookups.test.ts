import { describe } from 'vitest';
import { testFormulas, testRefusals } from './support.ts';

describe('exact', () => {
  testFormulas([
    ['look up E2 in A and return C', '=XLOOKUP(E2,A:A,C:C)'],
    ['price of the Candle. names in A, prices in E', '=XLOOKUP("Candle",A:A,E:E)'],
    ['employee number (col A) for Ann Lee (col B)', '=XLOOKUP("Ann Lee",B:B,A:A)'],
    ['whose ID is 1021? IDs are column A, names column B', '=XLOOKUP(1021,A:A,B:B)'],
    [
      'search B for the code in I2 and return F, if its not there say “Not found”',
      '=XLOOKUP(I2,B:B,F:F,"Not found")',
    ],
    [
      'name from A where B is Dana and E is Done, rows 2-12',
      '=XLOOKUP(1,(B2:B12="Dana")*(E2:E12="Done"),A2:A12)',
    ],
    [
      'amount in C for the first memo in D that contains refund',
      '=XLOOKUP("*refund*",D2:D1048576,C2:C1048576,,2)',
    ],
    ['last amount in E for Acme in B', '=XLOOKUP("Acme",B:B,E:E,,0,-1)'],
    [
      'invoice number from A2:A12 for the 2nd time Acme appears in B2:B12',
      '=INDEX(FILTER(A2:A12,B2:B12="Acme"),2)',
    ],
    ['find Apr along B1:E1 and return the value from row 5', '=XLOOKUP("Apr",B1:E1,B5:E5)'],
    ['for each ID in J get the salary from D, IDs are in A', '=XLOOKUP(J2,A:A,D:D)'],
    [
      'look up E2 and F2 in A and B and return C',
      '=XLOOKUP(1,($A$2:$A$1048576=E2)*($B$2:$B$1048576=F2),$C$2:$C$1048576)',
    ],
    ['look up E2 in A return the row number', '=MATCH(E2,A:A,0)'],
  ]);
});

describe('another sheet', () => {
  testFormulas([
    [
      'email for the client in B2, from the Clients tab: col A name, col B email',
      '=XLOOKUP(B2,Clients!A:A,Clients!B:B)',
    ],
    [
      'qty in C2 times the price. my sku is B2, the Prices sheet has skus in A and prices in C',
      '=C2*XLOOKUP(B2,Prices!A:A,Prices!C:C)',
    ],
    [
      'If the price looked up for A2 in Prices column A, returning B, is over 100 then 10% of it, otherwise 0',
      '=IF(XLOOKUP(A2,Prices!A:A,Prices!B:B)>100,XLOOKUP(A2,Prices!A:A,Prices!B:B)*10%,0)',
    ],
    [
      'find I2 in column A and if its qty in F is more than 10 say Plenty otherwise Low',
      '=IF(XLOOKUP(I2,A:A,F:F)>10,"Plenty","Low")',
    ],
  ]);
});

describe('the function asked for or ruled out', () => {
  testFormulas([
    ['vlookup E2 in A:D, column 3', '=VLOOKUP(E2,A:C,3,FALSE)'],
    ['look up E2 in B and return A without XLOOKUP', '=INDEX(A:A,MATCH(E2,B:B,0))'],
    ['using index match, look up E2 in A and return C', '=INDEX(C:C,MATCH(E2,A:A,0))'],
    ['look up E2 in A and return C, I am on Excel 2016', '=INDEX(C:C,MATCH(E2,A:A,0))'],
  ]);
});

describe('two-way', () => {
  testFormulas([
    [
      'categories down A2:A7, months across B1:E1. get the number for the category in G1 and month in H1',
      '=INDEX(B2:E7,MATCH(G1,A2:A7,0),MATCH(H1,B1:E1,0))',
    ],
    [
      'value in B2:E7 at the row matching G1 in A2:A7 and the column matching H1 in B1:E1',
      '=INDEX(B2:E7,MATCH(G1,A2:A7,0),MATCH(H1,B1:E1,0))',
    ],
  ]);
});

describe('tiers', () => {
  testFormulas([
    [
      'which band is B2 in? lower limits D2:D5, band names E2:E5. filling down',
      '=XLOOKUP(B2,$D$2:$D$5,$E$2:$E$5,,-1)',
    ],
    [
      'closest value in D2:D5 without going over H2, return the matching F',
      '=XLOOKUP(H2,$D$2:$D$5,$F$2:$F$5,,-1)',
    ],
    [
      'smallest value in D2:D5 that is at least H2, return E',
      '=XLOOKUP(H2,$D$2:$D$5,$E$2:$E$5,,1)',
    ],
  ]);
});

describe('extremes and positions', () => {
  testFormulas([
    ['who has the highest score in C? names in A', '=XLOOKUP(MAX(C:C),C:C,A:A)'],
    [
      'which product in A2:A12 has the price in E2:E12 closest to 19',
      '=XLOOKUP(1,--(ABS(E2:E12-19)=MIN(IF(E2:E12<>"",ABS(E2:E12-19)))),A2:A12)',
    ],
    ['last value in column D', '=XLOOKUP(1,--(D2:D1048576<>""),D2:D1048576,,0,-1)'],
    ['what row is Lamp on in A2:A12', '=MATCH("Lamp",A2:A12,0)+1'],
    ['5th item in A2:A12', '=INDEX(A2:A12,5)'],
  ]);
});

describe('lookups that cannot be done as asked', () => {
  testRefusals([
    'Channel in F for the peak revenue month, revenue in D',
    'vlookup E2 in C and return A',
    'vlookup E2 in A:C, column 5',
    'look up B2 in D2:D5 and return the tier in E2:E5',
    'look it up',
    'fuel cost in F for Leeds or Hull in C',
  ]);
});

describe('lookups worded as questions', () => {
  testFormulas([
    ['who is the manager for Sales? departments in A, managers in B', '=XLOOKUP("Sales",A:A,B:B)'],
    ['which customer placed order 1004? orders in A, customers in B', '=XLOOKUP(1004,A:A,B:B)'],
    ['what is the status for ticket T-1? tickets in A, status in C', '=XLOOKUP("T-1",A:A,C:C)'],
    ['who was hired first? names in A, hire dates in C', '=XLOOKUP(MIN(C:C),C:C,A:A)'],
    ['when was the biggest sale? dates in A and sales in C', '=XLOOKUP(MAX(C:C),C:C,A:A)'],
    ['who has the highest score in C? give me the name from A', '=XLOOKUP(MAX(C:C),C:C,A:A)'],
  ]);
  testRefusals([
    'tenant in B whose lease ends soonest, start dates in F',
    'who was paid last? names in A, amounts in C',
  ]);
});

describe('a search and a separate clause for the result', () => {
  testFormulas([
    [
      'bring over the email from Contacts column C where Contacts column A matches A2',
      '=XLOOKUP(A2,Contacts!A:A,Contacts!C:C)',
    ],
    ['find H1 in column A and give me the price next to it in C', '=XLOOKUP(H1,A:A,C:C)'],
    ['find the highest score in C and return the name from A', '=XLOOKUP(MAX(C:C),C:C,A:A)'],
    [
      'is H1 in column A? if so give me column C, otherwise say Not found',
      '=XLOOKUP(H1,A:A,C:C,"Not found")',
    ],
    ['look up H1 in A and return C, "none" if no name is found', '=XLOOKUP(H1,A:A,C:C,"none")'],
  ]);
});

describe('rows, blocks and positions as results', () => {
  testFormulas([
    ['xlookup the ID in J1 in A2:A12 and return B2:C12', '=XLOOKUP(J1,A2:A12,B2:C12)'],
    [
      'months go across B1:E1, i want the row 3 number for the month in G1',
      '=INDEX(B3:E3,MATCH(G1,B1:E1,0))',
    ],
    [
      'look up H1 in column A and give me the value two columns to the right',
      '=XLOOKUP(H1,A:A,C:C)',
    ],
    ['which row has the highest value in C5:C20', '=MATCH(MAX(C5:C20),C5:C20,0)+4'],
    ['if A2 is in column F show Y, otherwise blank', '=IF(COUNTIF(F:F,A2)>0,"Y","")'],
  ]);
  testRefusals([
    'look up B2 in Prices column A and return B to D, copy down',
    'look up H1 in column A and give me the value to its left',
    'price for H1, not the first. products in A, prices in C',
  ]);
});
