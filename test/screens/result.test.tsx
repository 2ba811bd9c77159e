import { act, screen } from '@testing-library/react-native';
import type { Example, Placement } from '../../src/services/api/schema';
import { getDescriptionField, renderResult, submitDescription } from '../support/convertActions';
import { device, setOnline } from '../support/fakeDevice';
import { ErrorResponse } from '../support/fakeHttpClient';
import { createServerWithSession } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

const createText = (value: string) => ({ type: 'text', value }) as const;
const createNumber = (value: number) => ({ type: 'number', value }) as const;

function createExample(resultRows: Example['resultRows'], sheetName: string | null = null) {
  const rows = [createText('Score'), createNumber(72), createNumber(41)].map((cell, index) => ({
    rowNumber: index + 1,
    cells: [cell],
  }));
  const sheets = [{ name: sheetName, columns: [{ letter: 'D', colorIndex: 0 }], rows }];
  return { sheets, hasHeaderRow: true, resultRows };
}

describe('actions', () => {
  test('Copy puts the formula on the clipboard without display spaces, and confirms', async () => {
    const app = await renderResult();

    await app.pressButton('Copy formula');

    expect(device.clipboardText).toBe('=SUMIF(A:A,"North",B:B)');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test("Edit opens Convert with the conversion's description and target", async () => {
    const app = await renderResult({ description: 'count the rows', target: 'numbers' });

    await app.pressButton('Edit');

    expect(getDescriptionField()).toHaveDisplayValue('count the rows');
    expect(screen.getByRole('radio', { name: 'Numbers' })).toBeChecked();
  });

  test('New opens an empty Convert', async () => {
    const app = await renderApp();
    await submitDescription(app);

    await app.pressButton('New');

    expect(getDescriptionField()).toHaveDisplayValue('');
  });

  test('Change columns opens the Columns sheet and keeps the description', async () => {
    const columns = [{ name: 'Sales', letter: 'B', isAssumed: true }];
    const app = await renderResult({ description: 'sum sales', columns });

    await app.pressButton(/Change columns/);

    expect(screen.getByLabelText('Header row')).toBeOnTheScreen();
    await app.pressButton('Close');
    expect(getDescriptionField()).toHaveDisplayValue('sum sales');
  });

  test('Share offline says why it failed', async () => {
    const app = await renderResult();
    act(() => setOnline(false));

    await app.pressButton('Share');

    expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
    expect(app.services.linkSharing.shareLink).not.toHaveBeenCalled();
  });
});

describe('notes', () => {
  test("the user's columns are told apart from assumed ones", async () => {
    await renderResult({
      columns: [
        { name: 'Region', letter: 'A', isAssumed: true },
        { name: 'Units', letter: 'B', isAssumed: true },
        { name: 'Sales', letter: 'F', isAssumed: false },
      ],
    });

    expect(
      screen.getByText(
        /From your columns: Sales is column F\. Assumes Region is column A and Units is B\./,
      ),
    ).toBeOnTheScreen();
  });

  test.each<[Placement, string]>([
    [
      { kind: 'single', firstRow: null, excludedColumns: { first: 'A', last: 'C' } },
      'Paste into one cell outside columns A to C.',
    ],
    [
      { kind: 'fillDown', firstRow: 2, excludedColumns: { first: 'D', last: 'D' } },
      'Paste into row 2, outside column D. Then fill down.',
    ],
    [
      { kind: 'fillDown', firstRow: 2, column: 'F', excludedColumns: null },
      'Paste into cell F2. Then fill down.',
    ],
    [
      { kind: 'spill', firstRow: null, excludedColumns: null },
      'Paste into one cell. Leave room: the results spill into the cells next to it.',
    ],
  ])('the placement %j is explained', async (placement, expectedText) => {
    await renderResult({ placement });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [{ minimumVersion: '2021' }, 'Needs Excel 2021 or later.'],
    [{ minimumVersion: '365' }, 'Needs Excel for Microsoft 365.'],
    [{ minimumVersion: '14.4', target: 'numbers' }, 'Needs Numbers 14.4 or later.'],
    [{ needsArrayEntry: true }, /Ctrl\+Shift\+Enter/],
    [{ warnings: [{ code: 'contacts_url', parameters: { functionName: 'IMAGE' } }] }, /IMAGE/],
    [{ notes: [{ code: 'read_function_language', parameters: { language: 'de' } }] }, /Deutsch/],
    [{ notes: [{ code: 'from_a_newer_server', parameters: {} }] }, /Update Formulark/],
  ])('%j is shown', async (overrides, expectedText) => {
    await renderResult(overrides as never);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('text in a note is not interpreted as a translation template', async () => {
    const text = '$t(common.back) {{text}} <b>';
    await renderResult({ notes: [{ code: 'assumption', parameters: { text } }] });

    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  });
});

describe('the example', () => {
  test('without an example, the card does not claim a run', async () => {
    await renderResult({ example: null });

    expect(screen.getByText('Checked for Excel')).toBeOnTheScreen();
  });

  test('with an example, the card says that the formula ran on it', async () => {
    await renderResult({ example: createExample([[createNumber(113)]]) });

    expect(screen.getByText('Checked for Excel · Ran on the example')).toBeOnTheScreen();
    expect(screen.getByLabelText('Column D: Score; 72; 41')).toBeOnTheScreen();
  });

  test.each([
    [createNumber(2026), '2026'],
    [createNumber(0.1 + 0.2), '0.3'],
    [{ type: 'percent', value: 0.125 }, '12.5%'],
    [{ type: 'date', value: '2027-01-01' }, 'Jan 1, 2027'],
    [{ type: 'time', value: 1.0625 }, '25:30'],
    [{ type: 'boolean', value: false }, 'FALSE'],
  ] as const)('the result %j displays as %s', async (cell, expectedText) => {
    await renderResult({ example: createExample([[cell]]) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a filled-down result is a column of the grid', async () => {
    await renderResult({
      placement: { kind: 'fillDown', firstRow: 2, excludedColumns: null },
      example: createExample([[createText('Pass')], [createText('Fail')]]),
    });

    expect(screen.getByLabelText('Result: Pass; Fail')).toBeOnTheScreen();
  });

  test('a spill shows every cell', async () => {
    const resultRows = ['1', '2'].map((row) => [createText(`a${row}`), createText(`b${row}`)]);
    await renderResult({
      placement: { kind: 'spill', firstRow: null, excludedColumns: null },
      example: createExample(resultRows),
    });

    expect(screen.getAllByText(/^[ab][12]$/)).toHaveLength(4);
  });

  test('another sheet is shown under its name', async () => {
    await renderResult({ example: createExample([[createNumber(113)]], 'Prices') });

    expect(screen.getByText('Prices')).toBeOnTheScreen();
  });
});

describe('a conversion that cannot be shown', () => {
  test.each([
    [new ErrorResponse(404, 'not_found'), 'This formula is no longer in your history'],
    [new ErrorResponse(403, 'premium_required'), 'Older items unlock with Premium'],
    [new ErrorResponse(500, 'internal_error'), "Couldn't open this formula"],
  ])('%j is explained', async (failure, expectedText) => {
    const server = createServerWithSession();
    server.failOnce('GET /conversions/:id', failure);

    await renderApp({ server, url: '/conversions/unknown' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
