import { screen } from '@testing-library/react-native';
import { setDeviceLocale } from '../support/fakeDevice';
import { createServerWithSession } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

test.each([
  ['de-AT', 'Heute noch 5 Umwandlungen'],
  ['es-MX', 'Te quedan 5 conversiones hoy'],
  ['fr-CA', '5 conversions restantes aujourd’hui'],
  ['pl-PL', 'Zostało dziś 5 konwersji'],
  ['ja-JP', '5 conversions left today'],
])('on a phone set to %s, the counter reads "%s"', async (locale, expectedText) => {
  setDeviceLocale(locale);

  await renderApp();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the language is sent with requests and stored in the profile', async () => {
  setDeviceLocale('fr-FR');

  const { server } = await renderApp({ server: createServerWithSession() });

  expect(server.getRequests('GET /me')[0]?.language).toBe('fr');
  expect(server.account.locale).toBe('fr');
});
