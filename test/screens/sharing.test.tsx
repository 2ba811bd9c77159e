import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { systemLinkSharing } from '../../src/services/systemLinkSharing';
import { createTestServices } from '../support/createTestServices';
import { renderResult } from '../support/convertActions';
import { device, setOnline } from '../support/fakeDevice';
import { createFakeServer, type FakeServer } from '../support/fakeServer';
import { advanceTime, renderApp, type RenderedApp } from '../support/renderApp';

async function shareAndGetPath(app: RenderedApp) {
  await app.pressButton('Share');
  const [url = ''] = jest.mocked(app.services.linkSharing.shareLink).mock.lastCall ?? [];
  return new URL(url).pathname;
}

function openOnAnotherDevice(server: FakeServer, url: string) {
  screen.unmount();
  const { tokenStorage } = createTestServices(createFakeServer());
  return renderApp({ server, url, services: { tokenStorage } });
}

test('a shared link shows the read-only formula on another device', async () => {
  const app = await renderResult({ target: 'sheets' });

  await openOnAnotherDevice(app.server, await shareAndGetPath(app));

  expect(screen.getByLabelText(app.conversion.formula)).toBeOnTheScreen();
  expect(screen.getByText(app.conversion.description)).toBeOnTheScreen();
  expect(screen.getByText('Sheets')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Explain|Share/ })).toBeNull();
});

test('the link of a deleted conversion shows "Formula no longer available"', async () => {
  const app = await renderResult();
  const path = await shareAndGetPath(app);
  await app.pressButton('Back');
  await app.openTab('History');
  const row = screen.getByRole('button', { name: app.conversion.description });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();

  await openOnAnotherDevice(app.server, path);

  expect(screen.getByText('Formula no longer available')).toBeOnTheScreen();
});

test('copying a shared formula creates no session', async () => {
  const owner = await renderResult();
  const reader = await openOnAnotherDevice(owner.server, await shareAndGetPath(owner));

  await reader.pressButton('Copy formula');

  expect(device.clipboardText).toBe(owner.conversion.formula);
  expect(owner.server.getRequests('POST /auth/guest')).toEqual([]);
});

test("a signed-in reader's token is not sent with the link", async () => {
  const app = await renderResult();

  await app.restart(await shareAndGetPath(app));

  expect(app.server.getRequests('GET /share/:slug')[0]?.token).toBeNull();
});

test('a link opened offline loads when the connection returns', async () => {
  const app = await renderResult();
  const path = await shareAndGetPath(app);
  act(() => setOnline(false));
  await openOnAnotherDevice(app.server, path);
  expect(screen.getByText("Couldn't open this formula")).toBeOnTheScreen();

  act(() => setOnline(true));

  expect(await screen.findByLabelText(app.conversion.formula)).toBeOnTheScreen();
});

test('the system share sheet gets the link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://formulark.test/s/abc';

  await systemLinkSharing.shareLink(url);

  expect(share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url } : { message: url });
});
