import { checkVariableNames } from '../../../src/formula/rules/variableName.ts';
import { testRule } from './ruleTester.ts';

testRule(checkVariableNames, {
  valid: [
    ['all', '=LET(total,SUM(B2:B9),rate,0.2,total*rate)'],
    ['excel', '=MAKEARRAY(3,3,LAMBDA(r,c,r*c))'],
    ['excel', '=LAMBDA(x,[y],x)(1)'],
  ],
  errors: [
    ['all', '=LET(x1,A2,x1*2)', 'invalid_variable_name'],
    ['all', '=LET("total",A2,1)', 'invalid_variable_name'],
    ['all', '=LET(total,A2,Total,B2,total)', 'invalid_variable_name'],
    ['numbers', '=LET(unit price,A2,1)', 'invalid_variable_name'],
    ['sheets', '=MAP(A2:A9,LAMBDA(col1,col1*2))', 'invalid_variable_name'],
  ],
});
