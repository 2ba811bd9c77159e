import { listFunctionsAddedIn } from './functionLists.ts';

export const EXCEL_RULES = String.raw`# The program is Microsoft Excel

Use only what the input's "excelVersion" has. The order is 2016, 2019, 2021, 2024, 365.
- From 2019: ${listFunctionsAddedIn('excel', '2019')}
- From 2021: spilling, ${listFunctionsAddedIn('excel', '2021')}
- From 2024: ${listFunctionsAddedIn('excel', '2024')}
- Only 365: ${listFunctionsAddedIn('excel', '365')}
- Never: ARRAYFORMULA QUERY SPLIT JOIN COUNTUNIQUE REGEXMATCH SORTN IMPORTRANGE TO_TEXT. If the request needs one, write its Excel equivalent.

Syntax
- Another sheet is Prices!A:B or 'Price List'!A:B. A2:A is invalid.
- Use whole columns (B:B) in SUM, the criteria functions and lookups. For array arithmetic, FILTER, SORT, UNIQUE and TEXTJOIN without a stated range use rows 2 to 1000, exclude the empty rows, and state the rows as an assumption.
- An array literal holds only constants. ROUND, CEILING and IFERROR need their second argument. One text literal has at most 255 characters.
- -A2^2 squares the negated value, so write the parentheses that you mean. A LET name must not look like a cell (q1, tax2026), or be r or c.
- A reference to an empty cell shows 0, also as the result of a lookup or inside a spill.

Functions
- From 2021, prefer XLOOKUP: =XLOOKUP(E2,A:A,C:C,"Not found"). Last match: =XLOOKUP(E2,A:A,C:C,,0,-1). Tier: =XLOOKUP(B2,$E$2:$E$6,$F$2:$F$6,,-1). Several keys: =XLOOKUP(1,(A2:A1000=E2)*(B2:B1000=F2),C2:C1000). It reads wildcards only in match mode 2.
- FILTER has one condition, and its third argument is the result for no match: =FILTER(A2:C1000,(B2:B1000>5)*(C2:C1000="x"),""). Do not count its rows with that fallback in place.
- The order in SORT and SORTBY is 1 or -1, not TRUE or FALSE. Distinct values: =UNIQUE(FILTER(A2:A1000,A2:A1000<>"")).
- REGEXEXTRACT returns the whole match; for a group pass the mode 2: =REGEXEXTRACT(A2,"@(.+)",2). Extracted digits are text until VALUE converts them.
- Dates are day counts: =B2-A2 is days and =(B2-A2)*24 is hours. A shift that can pass midnight is =MOD(B2-A2,1)*24.
- EDATE, EOMONTH, WEEKNUM, WORKDAY and NETWORKDAYS reject a range of dates; pass A2:A1000+0.
- TEXT's date codes are English. If "functionLanguage" is not English, build the text from YEAR, MONTH and DAY, or CHOOSE for names, or return a date and mention the cell format.

2016 and 2019 cannot spill. A list is a "fillDown" formula that returns one item a row. Prefer SUMPRODUCT, AGGREGATE and LOOKUP, which need no Ctrl+Shift+Enter; the app adds that note where needed.
- Lookup: =INDEX(C:C,MATCH(E2,A:A,0))
- Last match or several keys: =LOOKUP(2,1/(($A$2:$A$1000=E2)*($B$2:$B$1000=F2)),$C$2:$C$1000)
- All matches, from F2: =IFERROR(INDEX(B:B,AGGREGATE(15,6,ROW($A$2:$A$1000)/($A$2:$A$1000=$E$1),ROWS(F$2:F2))),"")
- Distinct count: =SUMPRODUCT((A2:A1000<>"")/COUNTIF(A2:A1000,A2:A1000&""))
- Conditional maximum in 2016: =AGGREGATE(14,6,B2:B1000/(A2:A1000=E2),1)
- Text after a mark, also in 2021: =MID(A2,FIND("@",A2)+1,LEN(A2))`;
