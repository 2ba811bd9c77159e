import type { Target } from '../dialect.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';

function splitNames(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Functions that reduce all of their arguments, cells and ranges alike, to one value. */
export const AGGREGATE_FUNCTIONS: ReadonlySet<string> = new Set(
  splitNames(`
    AND AVEDEV AVERAGE AVERAGEA CONCAT COUNT COUNTA COUNTBLANK COUNTUNIQUE DEVSQ GCD GEOMEAN
    HARMEAN IMPRODUCT IMSUM JOIN KURT LCM MAX MAXA MEDIAN MIN MINA MODE MODE.SNGL MULTINOMIAL OR
    PRODUCT SKEW SKEW.P STDEV STDEV.P STDEV.S STDEVA STDEVP STDEVPA SUM SUMSQ TEXTJOIN VAR VAR.P
    VAR.S VARA VARP VARPA XOR
  `),
);

/** Functions that return a date. */
export const DATE_FUNCTIONS = splitNames('DATE DATEVALUE EDATE EOMONTH NOW TODAY WORKDAY');

/** Other functions that are never applied once per element of an argument. */
const ARRAY_FUNCTIONS: ReadonlySet<string> = new Set(
  splitNames(`
    AREAS ARRAYFORMULA ARRAYTOTEXT ARRAY_CONSTRAIN AVERAGE.WEIGHTED BYCOL BYROW CELL CHISQ.TEST
    CHITEST CHOOSECOLS CHOOSEROWS COLUMNS CORREL COUNTMATCHES COVAR COVARIANCE.P COVARIANCE.S
    CUBEMEMBER CUBESET CUBEVALUE DAVERAGE DCOUNT DCOUNTA DGET DMAX DMIN DPRODUCT DROP DSTDEV
    DSTDEVP DSUM DVAR DVARP EXPAND F.TEST FILTER FLATTEN FORECAST.ETS FORECAST.ETS.CONFINT
    FORECAST.ETS.SEASONALITY FORECAST.ETS.STAT FREQUENCY FTEST FVSCHEDULE GETPIVOTDATA GROUPBY
    GROWTH HSTACK INTERCEPT INTERSECT.RANGES IRR ISOMITTED ISREF LAMBDA LAMBDA.APPLY LET LINEST
    LOGEST MAKEARRAY MAP MARGINOFERROR MDETERM MINVERSE MIRR MMULT MODE.MULT NPV PEARSON PERCENTOF
    PHONETIC PIVOTBY POLYNOMIAL PROB QUERY REDUCE REFERENCE.NAME ROWS RSQ SCAN SERIESSUM SHEET
    SHEETS SLOPE SORT SORTBY SORTN SPARKLINE STEYX SUBTOTAL SUMPRODUCT SUMX2MY2 SUMX2PY2 SUMXMY2
    T.TEST TAKE TOCOL TOROW TRANSPOSE TREND TRIMRANGE TTEST TYPE UNION.RANGES UNIQUE VSTACK
    WRAPCOLS WRAPROWS XIRR XNPV Z.TEST ZTEST
  `),
);

/** The zero-based indexes of the parameters that take a range, where the others take one value. */
const ARRAY_PARAMETER_INDEXES = new Map<string, number[]>(
  Object.entries({
    [`INDEX LARGE OFFSET PERCENTILE PERCENTILE.EXC PERCENTILE.INC PERCENTRANK PERCENTRANK.EXC
      PERCENTRANK.INC QUARTILE QUARTILE.EXC QUARTILE.INC SMALL TRIMMEAN`]: [0],
    'HLOOKUP MATCH RANK RANK.AVG RANK.EQ TEXTAFTER TEXTBEFORE VLOOKUP XMATCH': [1],
    'FORECAST FORECAST.LINEAR LOOKUP TEXTSPLIT': [1, 2],
    'NETWORKDAYS WORKDAY': [2],
    'NETWORKDAYS.INTL WORKDAY.INTL': [3],
    XLOOKUP: [1, 2, 3],
  }).flatMap(([names, indexes]) => splitNames(names).map((name) => [name, indexes] as const)),
);

/** The index of the first criterion; in a function that ends in "IFS", every second one follows. */
const FIRST_CRITERION_INDEXES = new Map([
  ['AVERAGEIF', 1],
  ['AVERAGEIFS', 2],
  ['COUNTIF', 1],
  ['COUNTIFS', 1],
  ['COUNTUNIQUEIFS', 2],
  ['MAXIFS', 2],
  ['MINIFS', 2],
  ['PERCENTIF', 1],
  ['SUMIF', 1],
  ['SUMIFS', 2],
]);

export function hasCriteria(functionName: string): boolean {
  return FIRST_CRITERION_INDEXES.has(functionName);
}

function isCriterionParameter(functionName: string, index: number): boolean {
  const firstIndex = FIRST_CRITERION_INDEXES.get(functionName);
  return firstIndex !== undefined && index >= firstIndex && (index - firstIndex) % 2 === 0;
}

/** Returns the criteria of SUMIFS and its relatives, such as `">5"`; none for another function. */
export function getCriteria(call: CallNode): FormulaNode[] {
  return call.args.filter((_, index) => isCriterionParameter(call.name, index));
}

/** Returns the tested and the aggregated ranges of SUMIFS and its relatives. */
export function getCriteriaRanges(call: CallNode): FormulaNode[] {
  if (!hasCriteria(call.name)) return [];
  return call.args.filter(
    (argument, index) => !isCriterionParameter(call.name, index) && argument.type !== 'empty',
  );
}

/** True if the parameter takes one value, so that a range there yields one result per cell. */
export function isScalarParameter(functionName: string, index: number, target: Target): boolean {
  if (target === 'sheets' && functionName === 'CONCAT') return true;
  if (target !== 'excel' && functionName === 'CONCATENATE') return false;
  if (AGGREGATE_FUNCTIONS.has(functionName) || ARRAY_FUNCTIONS.has(functionName)) return false;
  if (hasCriteria(functionName)) return isCriterionParameter(functionName, index);
  if (functionName === 'AGGREGATE') return index < 2;
  return !ARRAY_PARAMETER_INDEXES.get(functionName)?.includes(index);
}
