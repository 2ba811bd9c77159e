import { screen } from '@testing-library/react-native';
import { createServerWithSession } from '../support/fakeServer';
import { createConversions } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

test('a free user with 12 conversions sees 10 rows and the upgrade banner', async () => {
  const server = createServerWithSession({ conversions: createConversions(12) });
  const app = await renderApp({ server });

  await app.openTab('History');

  expect(screen.getAllByText(/^request \d+$/)).toHaveLength(10);
  expect(screen.getByText('Older items unlock with Premium')).toBeOnTheScreen();
});
