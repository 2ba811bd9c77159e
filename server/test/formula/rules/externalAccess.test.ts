import { checkExternalAccess } from '../../../src/formula/rules/externalAccess.ts';
import { testRule } from './ruleTester.ts';

testRule(checkExternalAccess, {
  valid: [
    ['sheets', '=IMPORTRANGE(E1,"Data!A1:B9")'],
    ['excel', '=HYPERLINK("#Data!A"&B2,"Go")'],
    ['excel', "='C:\\Reports\\[Book.xlsx]Data'!A1"],
    ['numbers', '=SUM(Image)'],
  ],
  warnings: [
    ['excel', '=WEBSERVICE(A2)', 'contacts_url'],
    ['excel', '=IMAGE([@Photo])', 'contacts_url'],
    ['all', '=HYPERLINK(A2,"Open")', 'contacts_url'],
  ],
  errors: [
    ['excel', '=WEBSERVICE("https://example.com/?q="&A2)', 'computed_url'],
    ['sheets', '=LET(address,A1&B2,IMPORTXML(address,"//a"))', 'computed_url'],
    ['sheets', '=IMAGE(IF(A2>5,B1,B2))', 'computed_url'],
    ['sheets', '=MAP(A2:A9,LAMBDA(value,IMPORTDATA(value)))', 'computed_url'],
    ['sheets', '=IMPORTRANGE(A1&B1,"A1")', 'computed_url'],
    ['excel', '=MAP(A2:A9,webservice)', 'computed_url'],
    ['sheets', '=IMPORTDATA("https://example.com/data.csv")', 'untrusted_url'],
    ['sheets', '=IMPORTRANGE("spreadsheet_url","Data!A1:B9")', 'untrusted_url'],
    ['excel', "='\\\\host\\share\\[Book.xlsx]Data'!A1", 'network_path'],
    ['excel', "='https://example.com/[Book.xlsx]Data'!A1", 'network_path'],
    ['excel', "='https://example.com/Book.xlsx'!Total", 'network_path'],
    ['excel', '=INDIRECT("\'\\\\host\\share\\[Book.xlsx]Data\'!A"&B2)', 'network_path'],
  ],
});

testRule(
  checkExternalAccess,
  {
    warnings: [['sheets', '=IMPORTDATA("https://example.com/data.csv")', 'contacts_url']],
    errors: [
      ['sheets', '=IMPORTDATA("https://example.co")', 'untrusted_url'],
      ['sheets', '=IMPORTDATA("https://ample.com/data.csv")', 'untrusted_url'],
    ],
  },
  { description: 'import example.com/data.csv, please' },
);

testRule(
  checkExternalAccess,
  {
    valid: [['sheets', '=IMPORTRANGE("1aB2cD3","Data!A1:B9")']],
    warnings: [
      ['excel', '=HYPERLINK("https://example.com/a?b=1","Open")', 'contacts_url'],
      ['excel', '=HYPERLINK("www.example.com","Open")', 'contacts_url'],
    ],
    errors: [
      ['excel', '=HYPERLINK("file:///C:/run.exe","Open")', 'untrusted_url'],
      ['excel', '=HYPERLINK("\\\\host\\run.exe","Open")', 'untrusted_url'],
    ],
  },
  { origin: 'pasted' },
);
