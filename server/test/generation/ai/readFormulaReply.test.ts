import { expect, test } from 'vitest';
import { readFormulaReply } from '../../../src/generation/ai/readFormulaReply.ts';
import {
  createFormulaReply,
  createReplyExample,
  createReplySheet,
} from '../../support/mockAiProvider.ts';

function readReply(overrides, headerColumns = []) {
  return readFormulaReply(createFormulaReply('=A2', overrides).output, headerColumns);
}

test.each([
  ['text', '007', { type: 'text', value: '007' }],
  ['text', '2026-03-31', { type: 'text', value: '2026-03-31' }],
  ['date', '2026-03-31', { type: 'date', value: '2026-03-31' }],
  ['date', '2026-02-30', { type: 'text', value: '2026-02-30' }],
  ['date', 46023.5, { type: 'number', value: 46023.5 }],
  ['time', '18:00', { type: 'time', value: 0.75 }],
  ['time', 'Start', { type: 'text', value: 'Start' }],
  ['percent', 0.15, { type: 'percent', value: 0.15 }],
  ['boolean', false, { type: 'boolean', value: false }],
  ['text', '', undefined],
])('a %s column reads %j', (type, value, expectedCell) => {
  const sheets = [
    { name: null, columns: [{ letter: 'c', type }], rows: [{ rowNumber: 7, values: [value] }] },
  ];
  const { example } = readReply({ example: createReplyExample([[]], [[1]], { sheets }) });
  expect(example.sheets[0].cells.C7).toEqual(expectedCell);
});

test.each([
  ['too many rows', [createReplySheet(Array(50).fill([1]))]],
  ['an oversized text', [createReplySheet([['x'.repeat(5000)]])]],
  ['two sheets of one name', [createReplySheet([[1]], 'Data'), createReplySheet([[2]], 'DATA')]],
  [
    'a fractional row number',
    [{ ...createReplySheet([[1]]), rows: [{ rowNumber: 1.5, values: [1] }] }],
  ],
])('drops an example with %s', (_, sheets) => {
  expect(readReply({ example: createReplyExample([[]], [[1]], { sheets }) }).example).toBeNull();
});

test('a column is assumed unless the header row names it', () => {
  const columns = [
    { name: 'sales', letter: 'd' },
    { name: 'Region', letter: 'A' },
    { name: 'Rep', letter: 'the third' },
  ];
  expect(readReply({ columns }, [{ name: 'Sales', letter: 'D' }]).columns).toEqual([
    { name: 'sales', letter: 'D', isAssumed: false },
    { name: 'Region', letter: 'A', isAssumed: true },
  ]);
});

test('assumptions become distinct one-line notes', () => {
  expect(readReply({ assumptions: ['Rows 2\nto 9.', ' ', 'Rows 2 to 9.'] }).notes).toEqual([
    { code: 'assumption', parameters: { text: 'Rows 2 to 9.' } },
  ]);
});

test('a cell that is not an address is ignored', () => {
  expect(readReply({ cell: 'anywhere' }).cell).toBeUndefined();
});
