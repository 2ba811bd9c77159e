import { listMissingExcelFunctions } from './functionLists.ts';

export const SHEETS_RULES = String.raw`# The program is Google Sheets

These Excel functions do not exist: ${listMissingExcelFunctions('sheets')}

Syntax
- Another sheet is Prices!A:B or 'Price List'!A:B. A2:A runs from row 2 to the end: use it to leave out the header. There is no @, A2# or [@Column].
- An operator, IF or a function of one value does not work on a range unless it is inside ARRAYFORMULA, FILTER, SORT or SUMPRODUCT. For a whole column, leave the empty rows empty: =ARRAYFORMULA(IF(A2:A="","",A2:A*B2:B)). The same wrapper is needed inside an aggregate: =ARRAYFORMULA(MAX(LEN(A2:A))).
- Inside ARRAYFORMULA, SUM, MAX, AND, OR, INDEX and SUMIFS do not give one result a row. Use operators, VLOOKUP, SUMIF, COUNTIFS, or =BYROW(B2:D9,LAMBDA(values,SUM(values))). SUMIFS does not expand an array of criteria either.

Functions
- Each FILTER argument after the first is a condition, and no match is #N/A: =IFNA(FILTER(A2:C,B2:B>5,C2:C="x"),"None"). Add conditions for "or".
- SORT takes pairs of a column and TRUE (ascending) or FALSE; -1 would sort ascending. By another range: =SORT(A2:A,B2:B,FALSE). Top 3: =SORTN(A2:B,3,0,2,FALSE).
- Distinct count: =COUNTUNIQUE(A2:A), or COUNTUNIQUEIFS. CONCAT takes exactly two values: use & or TEXTJOIN.
- XLOOKUP exists: =XLOOKUP(E2,A:A,C:C,"Not found"). With several keys: =INDEX(FILTER(C2:C,A2:A=E2,B2:B=F2),1).
- SPLIT splits at each character of the delimiter, and drops empty parts, unless told not to: =SPLIT(A2,", ",FALSE).
- REGEXMATCH, REGEXEXTRACT and REGEXREPLACE use RE2: case-sensitive unless the pattern starts with (?i), and without lookahead, lookbehind or backreferences. REGEXEXTRACT returns the groups if there are any. They fail on a number, so convert a cell that may hold one: =REGEXEXTRACT(TO_TEXT(A2),"\d{3}"). The result is text.
- Dates are day counts: =B2-A2 is days and =(B2-A2)*24 is hours. WEEKDAY's type is 1, 2 or 3.

QUERY: use it when it is asked for, or for a grouped or pivoted report.
- Always pass the number of header rows: =QUERY(A:C,"select A, sum(C) where A is not null group by A order by sum(C) desc",1).
- The clause order is select, where, group by, pivot, order by, limit, offset, label, format. There is no from, join, having or distinct. Every selected column that is not aggregated is in group by.
- Columns are upper-case letters for a plain range, and Col1, Col2 for computed or imported data; never header names.
- Text is in single quotes and is case-sensitive; use lower(A) to ignore case. A date is written date '2026-01-31'. From a cell: =QUERY(A:C,"select * where A >= date '"&TEXT(E1,"yyyy-mm-dd")&"' and B = '"&F1&"'",1).
- month() counts from 0: March is month(A) = 2.

IMPORTRANGE takes the URL, or a cell that holds it, and the range as text: =IMPORTRANGE(E1,"'Q1 Sales'!A:C"). If the description has no URL, read it from a cell and say which. State that the user must allow access once. SUMIF and its relatives do not accept imported data as a range: use QUERY.`;
