import { screen } from '@testing-library/react-native';
import { getConvertBodies, submitDescription } from '../support/convertActions';
import { renderApp } from '../support/renderApp';

async function renderColumnsSheet(headerRow: string, startColumn = 'A') {
  const app = await renderApp();
  await app.pressButton('Columns');
  await app.fillField('Header row', headerRow);
  await app.fillField('First column', startColumn);
  return app;
}

test('the header row is sent with its empty names and its start column', async () => {
  const app = await renderColumnsSheet('Region\t\tSales\n', ' c ');

  await app.pressButton('Use these columns');
  await submitDescription(app);

  expect(getConvertBodies(app)[0]).toMatchObject({
    columnNames: ['Region', '', 'Sales'],
    startColumn: 'C',
  });
});

test('Convert shows the mapping, also after a restart', async () => {
  const app = await renderColumnsSheet('Region;;Sales', 'Z');

  await app.pressButton('Use these columns');
  await app.restart();

  expect(screen.getByLabelText('Edit columns: Z Region, AB Sales')).toBeOnTheScreen();
});

test('cleared columns are not sent', async () => {
  const app = await renderColumnsSheet('Region, Sales');
  await app.pressButton('Use these columns');

  await app.pressButton(/^Edit columns/);
  await app.pressButton('Clear columns');
  await submitDescription(app);

  expect(getConvertBodies(app)[0]).not.toHaveProperty('columnNames');
});

test('dismissing the sheet keeps the typed header row', async () => {
  const app = await renderColumnsSheet('Region, Sal');

  await app.pressButton('Close');
  await app.pressButton('Columns');

  expect(screen.getByLabelText('Header row')).toHaveDisplayValue('Region, Sal');
});

test.each([
  ['no names', ' , ', 'A', /at least one column name/],
  ['101 names', 'name,'.repeat(101), 'A', /more than 100 columns/],
  ['a name of 101 characters', 'x'.repeat(101), 'A', /longer than 100 characters/],
  ['a start column that is no letter', 'Region', '3', /letter from A to ZZ/],
])('a header row with %s is refused with the reason', async (_name, text, start, message) => {
  const app = await renderColumnsSheet(text, start);

  await app.pressButton('Use these columns');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
