import { checkForeignSyntax } from '../../../src/formula/rules/foreignSyntax.ts';
import { testRule } from './ruleTester.ts';

testRule(checkForeignSyntax, {
  valid: [
    ['excel', '=SUM(Jan:Dec!B2,[Book.xlsx]Data!A1,Sales[[#Totals],[Amount]],[@Amount])'],
    ['excel', '=SUM((A1:A3,C1:C3),A1:B5 B2:C6,D2#,@A:A,A1.:.B9)'],
    ['sheets', "=SUM('Q1: Sales'!A1,'Sales [old]'!A1,Sales[Amount])"],
    ['numbers', '=SUM(Sheet 2::Table 1::A1:A4,$fruit,(A1:C6,A8:C11))'],
  ],
  errors: [
    ['numbers', '=SUM(Sales!B2:B9)', 'unsupported_syntax'],
    ['numbers', '=SUM(Sales[Amount])', 'unsupported_syntax'],
    ['numbers', '=IF(A2="",#N/A,A2)', 'unsupported_syntax'],
    ['numbers', '=LAMBDA(x,x+1)(2)', 'unsupported_syntax'],
    ['numbers', '=SUM(A1:B5 B2:C6)', 'unsupported_syntax'],
    ['excel', '=SUM(Table 1::B)', 'unsupported_syntax'],
    ['excel', '=SUM($fruit)', 'unsupported_syntax'],
    ['excel', '=IF(A2,#ERROR!)', 'unsupported_syntax'],
    ['sheets', '=SUM(Jan:Dec!B2)', 'unsupported_syntax'],
    ['sheets', '=[Book.xlsx]Data!A1', 'unsupported_syntax'],
    ['sheets', '=Sales[@Amount]', 'unsupported_syntax'],
    ['sheets', '=SUM(D2#)', 'unsupported_syntax'],
    ['sheets', '=@A:A', 'unsupported_syntax'],
    ['sheets', '=SUM((A1:A3,C1:C3))', 'unsupported_syntax'],
    ['sheets', '=SUM(A1:.B9)', 'unsupported_syntax'],
    ['sheets', '=IF(A2,#CALC!)', 'unsupported_syntax'],
    ['excel 2019', '=SUM(D2#)', 'syntax_too_new'],
    ['excel 2024', '=SUM(A:.A)', 'syntax_too_new'],
  ],
});
