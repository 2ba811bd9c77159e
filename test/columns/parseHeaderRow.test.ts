import { assignColumnLetters } from '../../src/components/columns/columnLetters';
import { formatHeaderRow, parseHeaderRow } from '../../src/components/columns/parseHeaderRow';

test.each([
  ['tabs', 'Region\tUnits\tSales\r\n'],
  ['commas', 'Region, Units,Sales'],
  ['semicolons', 'Region; Units; Sales;'],
  ['lines', '\nRegion\r\nUnits\r\nSales\r\n'],
  ['lines that end in commas', 'Region,\nUnits,\nSales'],
  ['a bulleted list', '- Region\n- Units\n- Sales'],
  ['quoted names', '"Region", "Units", "Sales"'],
  ['curly quotes', '“Region”, “Units”, “Sales”'],
  ['a byte order mark and invisible characters', '\uFEFFRegion\u200B,\u00A0Units\u00A0,Sales'],
  ['a delimiter declaration', 'sep=;\r\nRegion;Units;Sales'],
  ['data rows below', 'Region\tUnits\tSales\nNorth\t12\t1,200\nSouth\t3\t1,900'],
  ['a title and empty rows above', 'Report, March\t\t\n\t\t\nRegion\tUnits\tSales\nNorth\t1\t2'],
  ['a code fence', '```csv\nRegion,Units,Sales\n```'],
  ['a Markdown table', '| Region | Units | Sales |\n| --- | --- | --- |\n| North | 1 | 2 |'],
])('a header row with %s gives the plain names', (_name, text) => {
  expect(parseHeaderRow(text)).toEqual(['Region', 'Units', 'Sales']);
});

test.each([
  ['\tRegion\t\tSales\t\t', ['', 'Region', '', 'Sales']],
  [',,Region', ['', '', 'Region']],
  ['Region\n\nSales', ['Region', '', 'Sales']],
])('%j keeps its empty names in position', (text, expectedNames) => {
  expect(parseHeaderRow(text)).toEqual(expectedNames);
});

test.each([
  ['Region\tSales, net', ['Region', 'Sales, net']],
  ['Region;Sales, net, EUR', ['Region', 'Sales, net, EUR']],
  ['Region,"Sales; net"', ['Region', 'Sales; net']],
  ['Region\nSales, net\nUnits', ['Region', 'Sales, net', 'Units']],
  ['Region\t"Unit\nprice"', ['Region', 'Unit price']],
  ['Size 5"\t"Best" seller', ['Size 5"', '"Best" seller']],
  ['Unit price', ['Unit price']],
])('%j keeps the punctuation inside its names', (text, expectedNames) => {
  expect(parseHeaderRow(text)).toEqual(expectedNames);
});

test.each(['', ' \n ', '\t\t', ',,'])('%j has no names', (text) => {
  expect(parseHeaderRow(text)).toEqual([]);
});

test.each([
  [['Region', '', 'Sales']],
  [['', 'Sales, net', 'A;B', 'In|Out', 'Size 5"']],
  [['Sales, net']],
  [['Region', 'Width 5"; outer']],
  [['- Discount']],
])('the saved names %j are unchanged by editing and saving again', (names) => {
  expect(parseHeaderRow(formatHeaderRow(names))).toEqual(names);
});

test('column letters continue past Z and ZZ', () => {
  const listLetters = (startColumn: string) =>
    assignColumnLetters({ columnNames: ['a', 'b'], startColumn }).map(({ letter }) => letter);

  expect([...listLetters('Z'), ...listLetters('ZZ')]).toEqual(['Z', 'AA', 'ZZ', 'AAA']);
});
