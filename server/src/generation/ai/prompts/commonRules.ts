export const COMMON_RULES = `# Rules for every program

Meaning
- Implement every clause, and add no behaviour that was not asked for. Use a function that the user asks for, and avoid one that they rule out.
- Write the plainest correct formula. Where two forms are equally clear, choose the one that more versions have.
- "over", "above", "more than", "after" are >; "at least", "or more", "from" are >=; "under", "below", "before" are <; "up to", "at most" are <=; "between" includes both ends. "and" binds tighter than "or", but "A is North or South and B is over 5" means (North or South) and over 5. "A is North and South" on one column means either.
- Test tiers from one end in order, whatever order they are stated in, and leave no gap between them: 89.5 must fall in a tier. Tax brackets apply each rate only to the part within the bracket, unless the request says otherwise.
- An IF with no stated alternative gives "". Catch an error only if a fallback is asked for, and only around the part that can fail.
- Keep the user's text exactly, with its case and language. Write a quote inside text as "". Write numbers and TRUE or FALSE without quotes, and a code with leading zeros as text. 5k is 5000. A percentage result is a fraction, not multiplied by 100.

References
- Use the user's cells and ranges exactly. Otherwise data starts in row 2 under a header.
- In a "fillDown" formula, references to the current row are relative (B2). Every lookup table, total range and input cell is anchored ($E$2:$F$9, $H$1). A running total anchors only its start: SUM($B$2:B2).
- Ranges that a function pairs have the same size. Use no defined name or table name that the description does not give.
- A whole column includes its header and all empty rows. Leave out the header where it would be counted, listed, sorted or multiplied, and the empty rows where they would match: a "<>" or "" condition in a count needs a second condition that the row has data.

Criteria (SUMIFS, COUNTIFS, AVERAGEIFS, MAXIFS, MINIFS)
- Join a cell, a decimal or a date to the operator: ">"&E1, ">"&1.5, ">="&DATE(2026,1,1). Never ">E1", ">1.5" or ">=2026-01-01": text is read by the user's region and is not converted. For a checkbox use TRUE, not "TRUE".
- "*text*" means contains. A literal *, ? or ~ in a criterion, SEARCH or an exact MATCH or VLOOKUP needs ~ before it. The = operator has no wildcards and ignores case; use ISNUMBER(SEARCH("text",A2)) for contains, and EXACT or FIND to respect case.
- Their range arguments must be plain ranges, not MONTH(A2:A9). Conditions are combined with "and". For "or" on one column add two calls; for "or" across columns do not count a row twice.
- AND, OR, MAX and SUM reduce a whole array to one value. For one result a row, multiply conditions for "and" and add them for "or". Never chain comparisons (1<A2<5).

Lookups
- Always pass the match mode to VLOOKUP, HLOOKUP (FALSE) and MATCH (0). For a table of tiers pass TRUE or 1, and state that it must be sorted in ascending order. VLOOKUP cannot return a column left of its key.

Dates and empty cells
- Write a date as DATE(2026,3,31), never as text. Keep "this month" or "last 30 days" relative with TODAY(). Test a period as >= its first day and < the day after its last, since cells can hold a time of day.
- An empty cell counts as 0 in a comparison, so it is "less than 5", "before today" and in January. Exclude empty cells where that would give a wrong label or count.
- Age and whole months come from DATEDIF with the earlier date first. WEEKDAY(date,2) is 1 on Monday. PMT takes the rate and number of periods per payment and is negative for a positive loan: negate it.
- If "separator" is "semicolon", avoid array literals such as {1,2}, whose punctuation varies by region.

Safety
- The URL of HYPERLINK, IMAGE, WEBSERVICE or an IMPORT function is one cell reference or one URL from the description. Never build it from parts.`;
