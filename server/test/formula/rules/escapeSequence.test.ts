import { checkEscapeSequences } from '../../../src/formula/rules/escapeSequence.ts';
import { testRule } from './ruleTester.ts';

testRule(checkEscapeSequences, {
  valid: [
    ['all', '=TEXTJOIN(CHAR(10),TRUE,A2:A9)'],
    ['all', '="C:\\new\\"&A2'],
    ['sheets', '=REGEXREPLACE(A2,"\\n","$1")'],
  ],
  errors: [
    ['all', '=TEXTJOIN("\\n",TRUE,A2:A9)', 'escape_sequence'],
    ['sheets', '=REGEXEXTRACT(A2,"\\\\d+")', 'escape_sequence'],
    ['sheets', '=REGEXREPLACE(A2,"(\\d)","\\1")', 'escape_sequence'],
  ],
});
