import { choice, lookahead, token, type TokenRun, tokenRuns } from '../../parser/combinators.ts';
import type { Parser } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createLabel } from '../../semantics/labels.ts';
import { computeText } from '../../semantics/templates.ts';
import { createTextLiteral, type TextLiteral, type Value } from '../../semantics/values.ts';
import type { Token } from '../../tokens/token.ts';
import { isMoneyLabel } from '../../vocabulary/nouns.ts';
import { isReservedWord } from '../../vocabulary/reservedWords.ts';
import { markedText, quotedText } from '../texts.ts';

// Texts that consist of more than words: "INV-", "dd/mm/yyyy", "Lopez, Maria", a comma.

export const LIKE = '[something] like|eg [.]|e . g [.]|for example|such as|as in';

const MAX_TOKEN_COUNT = 14;

function touches(first: Token | undefined, second: Token | undefined): boolean {
  return first !== undefined && first.end === second?.start;
}

function isBalanced(text: string): boolean {
  return /^[^()]*(\([^()]*\)[^()]*)*$/.test(text);
}

/** Lists the runs that end at a space or at punctuation, for which `isAccepted` holds. */
function createRawParser(isAccepted: (run: Token[], text: string) => boolean): Parser<string> {
  return tokenRuns(({ tokens, description }, index) => {
    const runs: TokenRun<string>[] = [];
    const candidates = tokens.slice(index, index + MAX_TOKEN_COUNT);
    if (touches(tokens[index - 1], tokens[index]) && !/^[(,:]$/.test(tokens[index - 1]?.key ?? ''))
      return runs;

    for (const [offset, last] of candidates.entries()) {
      if (last.kind === 'quoted' || last.text === '\n' || (offset > 0 && last.omittedWord)) break;

      const next = tokens[index + offset + 1];
      const run = candidates.slice(0, offset + 1);
      const text = description.slice(run[0]?.start, last.end);
      const isComplete =
        !touches(last, next) ||
        (/^[.,)]$/.test(next?.key ?? '') && !/^\w/.test(description.charAt(last.end + 1)));
      if (
        isComplete &&
        !/^(,|\.(?![a-z]))|[.,?;:]$|(?<!\b[A-Z])[.?] /.test(text) &&
        isBalanced(text) &&
        isAccepted(run, text)
      ) {
        runs.push({ result: text, tokenCount: run.length, cost: text.split(' ').length });
      }
    }
    return runs;
  });
}

/** A word that could be part of the request instead of the contents of a cell. */
function isProse(current: Token, index: number, run: Token[]): boolean {
  const isAttached = (first: Token | undefined, second: Token | undefined): boolean =>
    touches(first, second) && first?.key !== '(' && second?.key !== ')' && second?.key !== ',';
  if (isAttached(run[index - 1], current) || isAttached(current, run[index + 1])) return false;
  return (
    current.key === '->' ||
    (current.kind === 'word' && !current.isCapitalized && isReservedWord(current.key))
  );
}

/** The contents of a cell, as typed. */
export const rawText = choice(
  quotedText.map(({ value }) => value),
  createRawParser((run) => !run.some(isProse)),
);

/** One word with a digit, a symbol or a capital: "INV-", "+44", "@example.com". */
const markedWord = createRawParser(
  ([first, ...rest], text) =>
    !/[\s()]/.test(text) &&
    [first, ...rest].every((current) => current?.kind !== 'reference') &&
    (rest.length > 0 || (first?.kind === 'code' && /^\D/.test(text)) || /^_\w/.test(text)),
).map(createTextLiteral);

const SYMBOL_NAMES = {
  ' ': '[single|one] space|spaces',
  '-': 'dash|dashes|hyphen|hyphens',
  ',': 'comma|commas',
  ';': 'semicolon|semicolons|semi (colon|colons)',
  ':': 'colon|colons',
  '/': '[forward] (slash|slashes)',
  '\\': 'backslash|backslashes',
  _: 'underscore|underscores',
  '|': 'pipe|pipes|vertical (bar|bars)',
  '.': 'dot|dots|full (stop|stops)|period|periods',
  '@': 'at (sign|symbol)',
  '#': 'hash|hashes|hashtag|hash (sign|symbol)',
  '*': 'asterisk|asterisks|star|stars',
  '+': 'plus (sign|signs)',
  '=': 'equals sign',
  '&': 'ampersand|ampersands',
  $: 'dollar (sign|signs)',
  '%': 'percent (sign|signs)',
  '?': 'question (mark|marks)',
  '!': 'exclamation (mark|marks|point)',
  "'": 'apostrophe|apostrophes|single (quote|quotes)',
  '"': '[straight] double (quote|quotes)|(quote|quotation) marks',
  '(': '(open|opening|left) (bracket|parenthesis)',
  ')': '(close|closing|right) (bracket|parenthesis)',
  '...': '(three|3) (dots|full stops|periods)|ellipsis',
};

const typedSymbol = token(({ kind, text }) =>
  kind === 'symbol' && /^[-@#*/\\|_%$£€&+:;=~]$/.test(text) ? text : null,
);

const bareSymbol = choice(
  phraseTable(SYMBOL_NAMES),
  wrapped`${typedSymbol} [sign|signs|symbol|symbols|character]`.withCost(1),
  token(({ kind, text }) => (kind !== 'symbol' && text === '_' ? text : null)),
);

const typedOrQuoted = choice(
  typedSymbol,
  quotedText.map(({ value }) => value),
);

/** "a dash", "a comma and a space". */
export const symbol = choice(
  wrapped`[a|an] ${bareSymbol}`,
  pattern`[a|an] ${bareSymbol} ${choice(wrapped`\( ${typedOrQuoted} \)`, typedOrQuoted)}`.map(
    ([name, typed]) => (name === typed ? name : null),
  ),
).map(createTextLiteral);

const paddedSymbol = choice(
  wrapped`${symbol} [and|plus|+|then|followed by|with] [a] space [after [it|each [one]]]`.map(
    ({ value }) => `${value} `,
  ),
  wrapped`[a] space [,] ${symbol} [,] [and] [a|another] space`.map(({ value }) => ` ${value} `),
  wrapped`${symbol} with (spaces|a space) [on] (either side|each side|both sides|around it)`.map(
    ({ value }) => ` ${value} `,
  ),
)
  .filter((text) => text.trim() !== '')
  .map(createTextLiteral);

const lineBreak = phrase('[a] (line (break|breaks)|new (line|lines)|newline|newlines)').map(
  () => computeText`CHAR(10)`,
);

/** What stands between two parts of a text. */
export const delimiter = choice<Value>(
  symbol,
  paddedSymbol,
  lineBreak,
  wrapped`[a] ${quotedText.filter(({ value }) => value !== '')}`,
);

const anyWord = token(({ kind, text }) => (kind === 'word' ? createTextLiteral(text) : null));

/** "The word of": after that marker, even a reserved word is text. */
export const namedWord =
  pattern`${lookahead((next) => next?.omittedWord === 'the')} word ${anyWord}`.map(
    ([, text]) => text,
  );

const MARKER = 'word|text|letters|letter|prefix|suffix|string';

const nonEmptyText = markedText.filter(({ value }) => value !== '');

/** A text that cannot be the name of an amount: quoted, announced, or more than a word. */
export const explicitText = choice<TextLiteral>(
  quotedText.filter(({ value }) => value !== ''),
  wrapped`[${MARKER}] ${markedWord}`,
  wrapped`(${MARKER}) ${nonEmptyText}`,
  namedWord.withCost(1),
);

/** "Remove VAT" is about an amount, and "remove the URL" about a kind of text. */
function isDescription({ value }: TextLiteral): boolean {
  const name = createLabel(value);
  return (
    isMoneyLabel(name) || /\b(id|sku|code|url|html|name|number|initial)$/.test(name.words.join(' '))
  );
}

/** A text to add, find or remove. */
export const fragment = choice(
  explicitText,
  nonEmptyText.filter((found) => !isDescription(found)).withCost(1),
);
