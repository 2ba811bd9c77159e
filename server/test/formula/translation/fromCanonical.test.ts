import { describe, expect, test } from 'vitest';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { translateFromCanonical } from '../../../src/formula/translation/translateFormula.ts';
import { computeRows, DIALECTS, translateText } from './support.ts';

// The engine reads Excel only, so these tables fix the forms that it cannot verify on its own.
const TRANSLATIONS = {
  sheets: [
    ['=SUM(A2:A1048576)', '=SUM(A2:A)'],
    ['=A2:A9*B2:B9', '=ARRAYFORMULA(A2:A9*B2:B9)'],
    ['=SUMPRODUCT((A2:A9="x")*B2:B9)', '=SUMPRODUCT((A2:A9="x")*B2:B9)'],
    ['=XLOOKUP(1,(A:A=E1)*(B:B=F1),C:C)', '=ARRAYFORMULA(XLOOKUP(1,(A:A=E1)*(B:B=F1),C:C))'],
    [
      '=FILTER(A2:A9,(B2:B9>5)*(C2:C9="x"),"none")',
      '=IFNA(FILTER(A2:A9,B2:B9>5,C2:C9="x"),"none")',
    ],
    ['=SORT(A2:B9,2,-1)', '=SORT(A2:B9,2,FALSE)'],
    ['=SORT(A2:B9,{2,1},{-1,1})', '=SORT(A2:B9,2,FALSE,1,TRUE)'],
    ['=SORT(A1:F2,2,1,TRUE)', '=TRANSPOSE(SORT(TRANSPOSE(A1:F2),2,TRUE))'],
    ['=SORTBY(A2:A9,B2:B9,-1)', '=SORT(A2:A9,B2:B9,FALSE)'],
    ['=TAKE(SORT(A2:B9,2,-1),3)', '=SORTN(A2:B9,3,0,2,FALSE)'],
    ['=TAKE(A2:C9,3)', '=ARRAY_CONSTRAIN(A2:C9,3,3)'],
    ['=ROWS(UNIQUE(FILTER(A2:A9,A2:A9<>"")))', '=COUNTUNIQUE(A2:A9)'],
    ['=SUM(SUMIFS(C:C,A:A,{"a","b"}))', '=SUMIFS(C:C,A:A,"a")+SUMIFS(C:C,A:A,"b")'],
    ['=MAXIFS(B:B,A:A,E2:E4)', '=MAP(E2:E4,LAMBDA(each_criterion,MAXIFS(B:B,A:A,each_criterion)))'],
    ['=TEXTSPLIT(A2,", ")', '=SPLIT(A2,", ",FALSE,FALSE)'],
    ['=CONCAT(A2," ",B2)', '=A2&" "&B2'],
    ['=CONCATENATE(A2:A9,"x")', '=ARRAYFORMULA(A2:A9&"x")'],
    ['=REGEXEXTRACT(A2,"(a|b)[(]\\(")', '=REGEXEXTRACT(TO_TEXT(A2),"(?:a|b)[(]\\(")'],
    ['=QUERY(A:B,"select A",1)', '=QUERY(A:B,"select A",1)'],
  ],
  numbers: [
    ["=SUM('Price List'!B:B)", '=SUM(Price List::B)'],
    ['=COUNTA(A:A)-1', '=COUNTA(A)'],
    ['=UNIQUE(A2:A1048576)', '=UNIQUE(A)'],
    ['=SUM(Sales[Amount])', '=SUM(Sales::Amount)'],
    ['=[@Price]*[@ID]', "=Price*'ID'"],
    ['=B2:B1048576*H1', '=B*$H$1'],
    ['=DAYS(B2,A2)', '=DUR2DAYS(B2-A2)'],
    ['=IF(TODAY()-A2>30,"late","")', '=IF(DUR2DAYS(TODAY()-A2)>30,"late","")'],
    ['=COUNTIF(A:A,">="&TODAY()-H1)', '=COUNTIF(A,">="&TODAY()-H1)'],
    ['=(B2-A2)*24*C2', '=DUR2HOURS(B2-A2)*C2'],
    ['=NETWORKDAYS(A2,B2)*C2', '=DUR2DAYS(NETWORKDAYS(A2,B2))*C2'],
    ['=A2+TIME(2,30,0)', '=A2+DURATION(0,0,2,30,0)'],
    ['=TEXT(A2,"mmmm yyyy")', '=MONTHNAME(MONTH(A2))&" "&YEAR(A2)'],
    ['="INV-"&TEXT(A2,"000")', '="INV-"&REPT("0",MAX(0,3-LEN(A2)))&A2'],
    ['=IFNA(VLOOKUP(E2,A:B,2,FALSE),"")', '=XLOOKUP(E2,A,B,"")'],
    ['=LOOKUP(2,1/(A2:A9=E2),B2:B9)', '=XLOOKUP(E2,A2:A9,B2:B9,,0,-1)'],
    ['=SUMPRODUCT((A2:A9="x")*(C2:C9>1.5)*B2:B9)', '=SUMIFS(B2:B9,A2:A9,"x",C2:C9,">"&1.5)'],
    ['=SUM(LARGE(B:B,SEQUENCE(2)))', '=LARGE(B,1)+LARGE(B,2)'],
    ['=REGEXTEST(A2,"\\d")', '=COUNTMATCHES(A2,REGEX("\\d"))>0'],
    ['=LAMBDA(value,value+1)(2)', '=LAMBDA.APPLY(LAMBDA(value,value+1),2)'],
  ],
  2021: [
    ['=XLOOKUP(E2,A:A,B:B)', '=XLOOKUP(E2,A:A,B:B)'],
    ['=TEXTBEFORE(A2,"@")', '=LEFT(A2,FIND("@",A2)-1)'],
    ['=TAKE(SORT(A2:A9),3)', '=INDEX(SORT(A2:A9),SEQUENCE(MIN(3,ROWS(A2:A9))))'],
  ],
  2019: [
    ['=XLOOKUP(E2,A:A,B:B,"none")', '=IFNA(INDEX(B:B,MATCH(E2,A:A,0)),"none")'],
    ['=XLOOKUP(E2,A2:A9,B2:B9,,0,-1)', '=LOOKUP(2,1/(A2:A9=E2),B2:B9)'],
    ['=XMATCH(1,(A2:A9=E2)*(B2:B9=F2))', '=MATCH(1,INDEX((A2:A9=E2)*(B2:B9=F2),0),0)'],
    ['=MAXIFS(B:B,A:A,E2)', '=MAXIFS(B:B,A:A,E2)'],
    ['=ROWS(UNIQUE(FILTER(A2:A9,A2:A9<>"")))', '=SUMPRODUCT((A2:A9<>"")/COUNTIF(A2:A9,A2:A9&""))'],
    [
      '=FILTER(B2:B9,A2:A9=E1)',
      '=IFERROR(INDEX($B:$B,AGGREGATE(15,6,ROW($B$2:$B$9)/($A$2:$A$9=$E$1),ROWS($B$2:$B2))),"")',
    ],
  ],
  2016: [
    ['=IFS(A2>1,"a",TRUE,"b")', '=IF(A2>1,"a","b")'],
    ['=TEXTJOIN("-",FALSE,A2:C2)', '=A2&"-"&B2&"-"&C2'],
  ],
};

const REFUSALS = [
  ['sheets', '=GROUPBY(A2:A9,B2:B9,SUM)', 'GROUPBY'],
  ['sheets', '=SORT(A2:B9,2,H1)', 'SORT'],
  ['sheets', '=REGEXEXTRACT(A2,"\\d",1)', 'REGEXEXTRACT'],
  ['sheets', '=INDEX(A2:A9,MATCH(E2:E4,B2:B9,0))', 'INDEX'],
  ['sheets', '=SUM(Jan:Dec!B2)', 'Jan:Dec!B2'],
  ['numbers', '=TEXT(A2,"[h]:mm")', 'TEXT'],
  ['numbers', '=IFNA(IF(A2>1,MATCH(A2,B:B,0),1/A3),0)', 'IFNA'],
  ['numbers', '=IF(A2>TIME(9,0,0),"late","")', 'TIME'],
  ['numbers', '=INDEX(A:A,5)', 'A:A'],
  ['numbers', '=INDEX(A:A,MATCH(E2,B2:B9,0))', 'A:A'],
  ['numbers', '=COUNTIF(A:A,"<>x")', 'A:A'],
  ['numbers', '=SUM(A5:A1048576)', 'A5:A1048576'],
  ['numbers', '=SUM([@Price],1)', '[@Price]'],
  ['2019', '=SORT(A2:C9,2,-1)', 'SORT'],
  ['2019', '=IFERROR(FILTER(A2:C9,B2:B9>1),"")', 'FILTER'],
  ['2019', '=LET(draw,RAND(),draw-draw)', 'LET'],
  ['2016', '=TEXTJOIN(",",TRUE,A:A)', 'TEXTJOIN'],
];

describe.each(Object.entries(TRANSLATIONS))('%s', (dialectName, translations) => {
  test.each(translations)('translates %s to %s', (formula, expectedFormula) => {
    expect(translateText(formula, dialectName)).toBe(expectedFormula);
  });
});

test.each(REFUSALS)('%s refuses %s and names %s', (dialectName, formula, expectedName) => {
  expect(translateText(formula, dialectName).name).toBe(expectedName);
});

test('reports fill-down only where it replaces a spill', () => {
  const tree = parseValidFormula('=UNIQUE(A2:A9)', 'excel');
  expect(translateFromCanonical(tree, DIALECTS[2019]).isFillDown).toBe(true);
  expect(translateFromCanonical(tree, DIALECTS[2021]).isFillDown).toBeUndefined();
});

test.each([
  ['=FILTER(C2:C9,A2:A9="South")', [['Bob'], ['Ann'], ['']]],
  ['=FILTER(C2:C9,A2:A9="East","none")', [['none'], [''], ['']]],
  ['=LARGE(B2:B9,SEQUENCE(2))', [[700], [100], ['']]],
])('the filled-down form of %s is empty below its last item', async (formula, expectedRows) => {
  expect(await computeRows(translateText(formula, '2016'), 'excel', 3)).toEqual(expectedRows);
});

test('refuses nested rewrites whose result would grow exponentially', () => {
  const formula = `=${'TEXTAFTER('.repeat(40)}A2${',"-",-1)'.repeat(40)}`;
  expect(translateText(formula, 'sheets').code).toBe('formula_too_long');
});
