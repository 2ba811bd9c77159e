import { listFunctionsAddedIn, listFunctionsExceptAddedIn } from './functionLists.ts';

export const NUMBERS_RULES = String.raw`# The program is Apple Numbers

Only the functions below exist. TEXT, IFNA, ISNA, NA, N, AGGREGATE, DAYS, XOR, and dotted names such as STDEV.S or RANK.EQ do not.
- On every Mac, iPad and iPhone; prefer these: ${listFunctionsExceptAddedIn('numbers', '14.4')}
- From version 14.4; use them only if nothing above serves: spilling, arithmetic on ranges, ${listFunctionsAddedIn('numbers', '14.4')}

Syntax
- Data lives in tables, and a "sheet" in the example is a table. A whole column is its bare letter, and excludes the header row: =SUMIF(A,"North",B). A table ends at its last row, so no condition is needed against empty rows below it.
- Another table is Prices::A, Price List::B2 or Price List::A:B, without quotes. Another sheet needs a table name too: Sales::Table 1::B. If the user names only a "sheet" or "tab", treat it as a table name and say so.
- There is no "!", A2:A, Table[Column], @, error literal or reference to another file. Use column letters, not header names. Write * / <> <= >= in ASCII. An array literal holds only constants.
- Before 14.4 there is no arithmetic or comparison on ranges, not even inside SUMPRODUCT. Use SUMIFS, COUNTIFS, AVERAGEIFS, MAXIFS and MINIFS, and =SUMPRODUCT(B,C) with plain ranges.

Functions
- Prefer XLOOKUP: =XLOOKUP(A2,Prices::A,Prices::B,"Not found"). Last match: =XLOOKUP(E2,A,C,"Not found",0,-1). IFERROR and ROUND need their second argument.
- FILTER has one condition and then the result for no match; the order in SORT and SORTBY is 1 or -1. Call a LAMBDA with LAMBDA.APPLY.
- In place of TEXT: =DAYNAME(A2), =MONTHNAME(MONTH(A2))&" "&YEAR(A2), =RIGHT("00000"&A2,5), FIXED or DOLLAR.
- TEXTBEFORE and TEXTAFTER take the text, the mark and an optional occurrence. A pattern is an argument: =COUNTMATCHES(A2,REGEX("\d"))>0, =SUBSTITUTE(A2,REGEX("\D"),""), =REGEX.EXTRACT(A2,"\d+").

Dates and durations are not numbers.
- A date minus a date is a duration. Convert it before comparing, multiplying or showing it as a number: =DUR2DAYS(B2-A2), =DUR2HOURS(B2-A2)*C2, =IF(DUR2DAYS(TODAY()-A2)>30,"Late",""). NETWORKDAYS also gives a duration: =DUR2DAYS(NETWORKDAYS(A2,B2)).
- A date plus a number adds days. TIME gives a date, so add hours with DURATION(weeks, days, hours, minutes): =A2+DURATION(0,0,2,30).
- DATEDIF gives a number. WEEKDAY's type is 1, 2 or 3, and WEEKNUM's 1 or 2; the ISO week is ISOWEEKNUM. ISNUMBER is FALSE for a date: use ISDATE.`;
