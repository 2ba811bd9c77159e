import { screen } from '@testing-library/react-native';
import { createServerWithSession, type FakeAccount } from './fakeServer';
import { createConversion } from './fixtures';
import { renderApp, type RenderedApp } from './renderApp';
import type { Conversion } from '../../src/services/api/schema';

export const DESCRIPTION = 'sum B where A is North';

export function getDescriptionField() {
  return screen.getByLabelText('Description');
}

export async function submitDescription(app: RenderedApp, description = DESCRIPTION) {
  await app.fillField('Description', description);
  await app.pressButton('Convert');
}

export function getConvertBodies(app: RenderedApp) {
  return app.server.getRequests('POST /convert').map((request) => request.body);
}

/** Starts the app on the Result screen of a saved conversion. */
export async function renderResult(
  overrides: Partial<Conversion> = {},
  account: Partial<FakeAccount> = {},
) {
  const conversion = createConversion(overrides);
  const server = createServerWithSession({ conversions: [conversion], ...account });
  const app = await renderApp({ server, url: `/conversions/${conversion.id}` });
  return { ...app, conversion };
}
