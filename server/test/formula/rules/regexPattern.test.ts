import { checkRegexPatterns } from '../../../src/formula/rules/regexPattern.ts';
import { testRule } from './ruleTester.ts';

testRule(checkRegexPatterns, {
  valid: [
    ['sheets', '=REGEXEXTRACT(A2,"(?i)\\((?:[^)(]+)\\)\\s*[+*]+")'],
    ['sheets', '=REGEXMATCH(A2,"[[:alpha:]]\\++\\\\1")'],
    ['excel', '=REGEXEXTRACT(A2,"(?<=#)\\d+")'],
    ['numbers', '=COUNTMATCHES(A2,REGEX("(\\w)\\1"))'],
  ],
  errors: [
    ['sheets', '=REGEXEXTRACT(A2,"\\d+(?= kg)")', 'regex_unsupported'],
    ['sheets', '=REGEXMATCH(A2,"^(?!test)")', 'regex_unsupported'],
    ['sheets', '=REGEXMATCH(A2,"(\\w)\\1")', 'regex_unsupported'],
    ['sheets', '=LET(pattern,"[\\p{L}]+",REGEXMATCH(A2,pattern))', 'regex_unsupported'],
    ['sheets', '=REGEXMATCH(A2,"*late*")', 'regex_invalid'],
    ['excel', '=REGEXTEST(A2,"(\\d+")', 'regex_invalid'],
    ['numbers', '=COUNTMATCHES(A2,REGEX("[0-9"))', 'regex_invalid'],
  ],
});
