import { checkLambdaUses } from '../../../src/formula/rules/lambdaUse.ts';
import { testRule } from './ruleTester.ts';

testRule(checkLambdaUses, {
  valid: [
    ['all', '=BYROW(A2:C9,LAMBDA(values,SUM(values)))'],
    ['all', '=MAP(A2:A9,B2:B9,LAMBDA(left,right,left*right))'],
    ['excel', '=BYROW(A2:C9,SUM)'],
    ['excel', '=GROUPBY(A2:A9,B2:B9,HSTACK(SUM,AVERAGE))'],
    ['excel', '=LET(add,LAMBDA(x,[y],x+y),add(1))'],
    ['numbers', '=LAMBDA.APPLY(LAMBDA(x,x+1),2)'],
  ],
  errors: [
    ['all', '=LAMBDA(x,x+1)', 'lambda_not_called'],
    ['sheets', '=BYROW(A2:C9,SUM)', 'lambda_expected'],
    ['all', '=BYROW(A2:C9,SUM(A2:C2))', 'lambda_expected'],
    ['excel', '=SUM(A2:A9)(B2+1)', 'lambda_expected'],
    ['all', '=MAP(A2:A9,B2:B9,LAMBDA(value,value*2))', 'lambda_parameter_count'],
    ['all', '=SCAN(0,A2:A9,LAMBDA(value,value+1))', 'lambda_parameter_count'],
    ['excel', '=LET(double,LAMBDA(x,x*2),double(1,2))', 'lambda_parameter_count'],
  ],
});
