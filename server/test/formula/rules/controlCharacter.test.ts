import { checkControlCharacters } from '../../../src/formula/rules/controlCharacter.ts';
import { testRule } from './ruleTester.ts';

testRule(checkControlCharacters, {
  valid: [
    ['all', '=A2&CHAR(10)&"é😀"'],
    ['all', '=SUM(A2,\nB2)'],
  ],
  errors: [
    ['all', '="a\n=B2"', 'control_character'],
    ['all', '="a\tb"', 'control_character'],
    ['excel', "='a\tb'!A1", 'control_character'],
  ],
});
