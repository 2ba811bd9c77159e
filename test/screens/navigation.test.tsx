import { screen } from '@testing-library/react-native';
import { getDescriptionField } from '../support/convertActions';
import { createFakeServer } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

test('an unknown link says so and leads to Convert', async () => {
  const app = await renderApp({ url: '/no/such/screen' });
  expect(screen.getByText("This link doesn't lead anywhere")).toBeOnTheScreen();

  await app.pressButton('Make a formula');

  expect(getDescriptionField()).toBeOnTheScreen();
});

describe('the error boundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  test('catches a render error', async () => {
    const server = createFakeServer();
    server.handlers['GET /share/:slug'] = () => ({ description: 'a response without tokens' });

    await renderApp({ server, url: '/s/abc' });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('starts the app again after a failed keychain read', async () => {
    const readToken = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(null);
    const tokenStorage = { readToken, writeToken: jest.fn(), deleteToken: jest.fn() };
    const app = await renderApp({ services: { tokenStorage } });

    await app.pressButton('Try again');

    expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
  });
});
