import { act, screen } from '@testing-library/react-native';
import { getConvertBodies, submitDescription } from '../support/convertActions';
import { device, setDeviceLocale, setOnline } from '../support/fakeDevice';
import { createServerWithSession } from '../support/fakeServer';
import { createConversion, tokenize } from '../support/fixtures';
import { renderApp, type RenderedApp } from '../support/renderApp';

function createServerThatPrintsSeparators() {
  const conversion = createConversion({ description: 'largest', formula: '=MAX(A2,B2)' });
  const server = createServerWithSession({ conversions: [conversion] });

  server.handlers['GET /conversions'] = ({ query }) => {
    const formula = query.separator === 'semicolon' ? '=MAX(A2;B2)' : conversion.formula;
    const conversions = [{ ...conversion, formula, tokens: tokenize(formula) }];
    return { conversions, nextCursor: null, hasHiddenConversions: false };
  };
  return server;
}

async function selectSemicolons(app: RenderedApp) {
  await app.openTab('Settings');
  await app.pressButton('Separators, Commas');
  await app.selectOption(/^Semicolons$/);
}

test.each([
  ['en-US', 'comma', 'point', 'en'],
  ['de-DE', 'semicolon', 'comma', 'de'],
  ['de-CH', 'semicolon', 'point', 'de'],
  ['es-MX', 'comma', 'point', 'es'],
  ['pt-BR', 'semicolon', 'comma', 'en'],
])('the default notation of %s is %s, %s, %s', async (locale, separator, decimalMark, language) => {
  setDeviceLocale(locale);

  const { server } = await renderApp({ server: createServerWithSession() });

  expect(server.getRequests('GET /conversions')[0]?.query).toMatchObject({
    separator,
    decimalMark,
    functionLanguage: language,
  });
});

test('the choices of the Convert sheet show on the card and reach the server', async () => {
  const app = await renderApp();

  await app.pressButton('Formula settings: Microsoft 365 · Commas');
  await app.selectOption('Excel 2019');
  await app.selectOption('Polski');
  await app.pressButton('Done');
  expect(screen.getByText('2019 · Commas · PL')).toBeOnTheScreen();
  await submitDescription(app);

  expect(getConvertBodies(app)[0]?.excelVersion).toBe('2019');
  expect(app.server.getRequests('POST /convert')[0]?.query.functionLanguage).toBe('pl');
});

test('Sheets offers no Excel settings', async () => {
  const app = await renderApp();

  await app.selectOption('Sheets');
  await app.pressButton('Formula settings: Commas');

  expect(screen.queryByText(/^Excel (version|function names)$/)).toBeNull();
});

test('a changed notation applies to the history', async () => {
  const app = await renderApp({ server: createServerThatPrintsSeparators() });

  await selectSemicolons(app);
  await app.openTab('History');
  await app.pressButton('Copy formula');

  expect(device.clipboardText).toBe('=MAX(A2;B2)');
});

test('a notation changed offline marks cached formulas until the connection returns', async () => {
  const app = await renderApp({ server: createServerThatPrintsSeparators() });
  act(() => setOnline(false));

  await selectSemicolons(app);
  await app.openTab('History');
  await app.pressButton(/largest/);
  expect(screen.getByText('Shown with your previous settings')).toBeOnTheScreen();
  act(() => setOnline(true));

  expect(await screen.findByLabelText('=MAX(A2;B2)')).toBeOnTheScreen();
  expect(screen.queryByText('Shown with your previous settings')).toBeNull();
});
