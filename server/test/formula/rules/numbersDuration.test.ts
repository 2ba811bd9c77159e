import { checkNumbersDurations } from '../../../src/formula/rules/numbersDuration.ts';
import { testRule } from './ruleTester.ts';

testRule(checkNumbersDurations, {
  valid: [
    ['numbers', '=DUR2DAYS(TODAY()-A2)>30'],
    ['numbers', '=A2>TODAY()-30'],
    ['numbers', '=TODAY()-A2>DURATION(0,30)'],
    ['numbers', '=(B2-A2)*C2'],
    ['numbers', '=A2+DURATION(0,0,2,30)'],
    ['excel', '=NETWORKDAYS(A2,B2)*C2+TIME(2,30,0)'],
  ],
  errors: [
    ['numbers', '=IF(TODAY()-A2>30,"late","")', 'duration_as_number'],
    ['numbers', '=NETWORKDAYS(A2,B2)*C2', 'duration_as_number'],
    ['numbers', '=MAX(0,B2-TODAY())', 'duration_as_number'],
    ['numbers', '=(TODAY()-A2)/365', 'duration_as_number'],
    ['numbers', '=A2+TIME(2,30,0)', 'time_as_duration'],
  ],
});
