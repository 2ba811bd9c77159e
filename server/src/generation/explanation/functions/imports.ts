import { readMode } from '../chooseExplanation.ts';
import { fillExplanation } from '../fillExplanation.ts';
import { joinPhrases, quoteText, type CallExplainer, type ExplanationTable } from '../phrases.ts';

const LITERAL_SOURCE = `'[^']*'|"[^"]*"`;

/** The clauses in the order in which Sheets applies them; `%` stands for the clause's own text. */
const CLAUSE_TEMPLATES = new Map([
  ['where', 'keeps the rows where %'],
  ['group by', 'groups the rows by %'],
  ['pivot', 'makes a column for each value of %'],
  ['order by', 'sorts by %'],
  ['offset', 'skips as many rows as %'],
  ['limit', 'stops after row %'],
  ['select', 'shows %'],
  ['label', 'sets the headings (%)'],
  ['format', 'sets the formats (%)'],
  ['options', 'uses the option %'],
]);

const TOKEN_PHRASES = new Map([
  ['=', 'is'],
  ['!=', 'is not'],
  ['<>', 'is not'],
  ['<', 'is less than'],
  ['>', 'is greater than'],
  ['<=', 'is at most'],
  ['>=', 'is at least'],
  ['null', 'empty'],
  ['asc', 'from low to high'],
  ['desc', 'from high to low'],
  ['like', 'fits the pattern'],
  ['matches', 'fully matches the pattern'],
  ['date', 'the date'],
]);

const FUNCTION_PHRASES = new Map([
  ['sum', 'the total of'],
  ['avg', 'the average of'],
  ['count', 'the count of'],
  ['min', 'the smallest value of'],
  ['max', 'the largest value of'],
  ['year', 'the year of'],
  ['month', 'the month (January is 0) of'],
  ['day', 'the day of'],
  ['lower', 'the lower case of'],
  ['upper', 'the upper case of'],
]);

const CLAUSE_PATTERN = new RegExp(
  `${LITERAL_SOURCE}|\\b(${[...CLAUSE_TEMPLATES.keys()].join('|').replaceAll(' ', '\\s+')})\\b`,
  'gi',
);
const TOKEN_PATTERN = new RegExp(
  `(${LITERAL_SOURCE})|(\\w+)\\(([^()]*)\\)|\\s*([<>!=]+)\\s*|\\w+`,
  'g',
);

function describeWord(word: string): string {
  const columnNumber = /^Col(\d+)$/.exec(word)?.[1];
  if (columnNumber) return `column ${columnNumber}`;
  const isColumn = /^[A-Z]{1,2}$/.test(word) && !['OR', 'IS'].includes(word);
  return isColumn
    ? `column ${word}`
    : (TOKEN_PHRASES.get(word.toLowerCase()) ?? word.toLowerCase());
}

function describeExpression(text: string): string {
  if (text === '*') return 'all columns';
  return text.replace(
    TOKEN_PATTERN,
    (token, literal?: string, functionName?: string, argumentText = '', operator?: string) => {
      if (literal) return quoteText(literal.slice(1, -1));
      if (operator) return ` ${describeWord(operator)} `;
      if (!functionName) return describeWord(token);
      const phrase = FUNCTION_PHRASES.get(functionName.toLowerCase());
      const operand = describeExpression(argumentText);
      return phrase ? `${phrase} ${operand}` : `${functionName} (${operand})`;
    },
  );
}

function describeClauses(query: string): string[] {
  const keywords = [...query.matchAll(CLAUSE_PATTERN)].filter(([, keyword]) => keyword);
  const bodies = new Map(
    keywords.map(({ 0: keyword, index }, position) => [
      keyword.toLowerCase().replace(/\s+/, ' '),
      query.slice(index + keyword.length, keywords[position + 1]?.index).trim(),
    ]),
  );
  return [...CLAUSE_TEMPLATES].flatMap(([keyword, template]) => {
    const body = bodies.get(keyword);
    return body ? template.replace('%', () => describeExpression(body)) : [];
  });
}

const explainQuery: CallExplainer = (call, context) => {
  const [, query] = call.args;
  const clauses = query?.type === 'string' ? describeClauses(query.value) : [];
  const headers = readMode(call, 3, 0) === 1 ? ' The first row holds the headings.' : '';
  if (clauses.length === 0)
    return fillExplanation('Queries {1}[ with {2}].', call, context) + headers;
  return `${fillExplanation('Reads {1}', call, context)}, then ${joinPhrases(clauses)}.${headers}`;
};

export const IMPORT_EXPLANATIONS: ExplanationTable = {
  QUERY: explainQuery,
  IMPORTRANGE:
    'Brings in the range {2} from the spreadsheet at {1}. Sheets asks you to allow access the first time.',
  IMPORTDATA: 'Loads the comma- or tab-separated file at {1}.',
  IMPORTHTML: 'Loads {2} number {3} from the web page at {1}.',
  IMPORTXML: 'Loads the parts of the page at {1} that the XPath {2} selects.',
  GOOGLEFINANCE: 'Fetches {2|the price} for {1} from Google Finance.',
  'GOOGLETRANSLATE TRANSLATE': 'Translates {1}[ from {2}][ into {3}] with an online service.',
  IMAGE: 'Shows the picture at {1} in the cell.',
  SPARKLINE: 'Draws a small chart of {1} in the cell.',
};
