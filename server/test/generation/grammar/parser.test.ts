import { describe, expect, test } from 'vitest';
import { DEFAULT_NOTATION } from '../../../src/formula/notation.ts';
import { chain, choice, token } from '../../../src/generation/grammar/parser/combinators.ts';
import { ParseState, StepLimitError } from '../../../src/generation/grammar/parser/Parser.ts';
import { pattern, wrapped } from '../../../src/generation/grammar/parser/pattern.ts';
import { phrase } from '../../../src/generation/grammar/parser/phrase.ts';
import { tokenize } from '../../../src/generation/grammar/tokens/tokenize.ts';

function createState(description) {
  return new ParseState({ description, tokens: tokenize(description, DEFAULT_NOTATION) });
}

function parse(parser, description) {
  return parser.parse(createState(description), 0);
}

const number = token((current) => (current.kind === 'number' ? current.value : null));

describe('tokenize', () => {
  test.each([
    ["what's the avg of col B?", ['what', 'is', 'average', 'of', 'column', 'b', '.']],
    ['D2-C2', ['d2', '-', 'c2']],
    ['rows 2-12', ['rows', '2', '-', '12']],
    ['INV-001 for Ann’s', ['inv-001', 'for', 'ann', "'s"]],
    ['90+ A', ['90', 'or', 'more', 'a']],
    ['90+A2', ['90', '+', 'a2']],
  ])('%s', (description, expectedKeys) => {
    expect(tokenize(description, DEFAULT_NOTATION).map(({ key }) => key)).toEqual(expectedKeys);
  });

  test('keeps the spelling of a corrected word', () => {
    expect(tokenize('Qeury', DEFAULT_NOTATION)).toMatchObject([{ key: 'query', text: 'Qeury' }]);
  });
});

describe('parsers', () => {
  test('a phrase matches with and without its optional words', () => {
    const matches = parse(phrase('add up|sum [up] [of]'), 'sum up of');
    expect(matches.map(({ end }) => end)).toEqual([1, 2, 3]);
  });

  test('a phrase with unbalanced brackets is rejected when it is defined', () => {
    expect(() => phrase('sum [of')).toThrow('Unbalanced brackets');
  });

  test('a pattern returns the results of its parsers', () => {
    expect(parse(pattern`from ${number} ${'to|until'} ${number}`, 'from 1 until 5')).toMatchObject([
      { result: [1, 5] },
    ]);
  });

  test('a choice returns the matches of every alternative', () => {
    const parser = choice(
      number,
      wrapped`${number} dozen`.map((count) => count * 12),
    );
    expect(parse(parser, '2 dozen').map(({ result }) => result)).toEqual([2, 24]);
  });

  test('a chain folds from the left', () => {
    const difference = chain(number, wrapped`minus ${number}`, (left, right) => left - right);
    expect(parse(difference, '9 minus 3 minus 1').at(-1).result).toBe(5);
  });

  test('parsing stops at the step limit', () => {
    const state = createState('1');
    expect(() => {
      for (;;) number.parse(state, 0);
    }).toThrow(StepLimitError);
  });
});
