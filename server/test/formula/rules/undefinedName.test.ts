import { checkUndefinedNames } from '../../../src/formula/rules/undefinedName.ts';
import { testRule } from './ruleTester.ts';

testRule(checkUndefinedNames, {
  valid: [
    ['all', '=LET(total,SUM(B2:B9),total*2)'],
    ['excel', '=BYROW(A2:C9,SUM)'],
    ['numbers', '=SUM(Unit Price)'],
  ],
  errors: [
    ['excel', '=SUM(sales_range)', 'undefined_name'],
    ['excel', '=SUM(Table1[Amount])', 'undefined_name'],
    ['sheets', '=IF(A2=North,1,0)', 'undefined_name'],
    ['excel', '=LET(total,total+1,total)', 'undefined_name'],
  ],
});

testRule(
  checkUndefinedNames,
  {
    valid: [['excel', '=SUM(Orders[Amount])']],
    warnings: [['excel', '=SUM(B2:B9)*TaxRate', 'undefined_name']],
  },
  { description: 'sum Amount in the orders table, times TaxRate' },
);

testRule(
  checkUndefinedNames,
  {
    errors: [
      ['excel', '=SUM(Sales)', 'undefined_name'],
      ['sheets', '=SUM(B)', 'undefined_name'],
    ],
  },
  { description: 'sum Sales in B' },
);

testRule(
  checkUndefinedNames,
  { warnings: [['excel', '=SUM(Sales)', 'undefined_name']] },
  { description: 'sum the named range Sales' },
);
