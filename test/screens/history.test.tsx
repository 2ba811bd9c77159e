import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { submitDescription } from '../support/convertActions';
import { device, setOnline } from '../support/fakeDevice';
import { ErrorResponse, NoResponse } from '../support/fakeHttpClient';
import { createServerWithSession, type FakeAccount } from '../support/fakeServer';
import { createConversion, createConversions, PREMIUM_ENTITLEMENT } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';

const BANNER_TEXT = 'Older items unlock with Premium';

function renderHistory(rowCount: number, account: Partial<FakeAccount> = {}) {
  const server = createServerWithSession({ conversions: createConversions(rowCount), ...account });
  return renderApp({ server, url: '/history' });
}

function listRowTitles() {
  return screen.queryAllByText(/^request \d+$/).map((title) => title.props.children);
}

function getRow(rowNumber: number) {
  return screen.getByRole('button', { name: `request ${rowNumber}` });
}

/** The action that a screen reader offers in place of the swipe. */
async function deleteRow(rowNumber: number) {
  fireEvent(getRow(rowNumber), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

describe('the list', () => {
  test('a free user with 12 conversions sees 10 rows and the upgrade banner', async () => {
    await renderHistory(12);

    expect(listRowTitles()).toHaveLength(10);
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('a free user with 10 conversions sees no banner', async () => {
    await renderHistory(10);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('without a session, the empty state shows', async () => {
    await renderApp({ url: '/history' });

    expect(screen.getByText('Your conversions will appear here.')).toBeOnTheScreen();
  });

  test('a new conversion appears in a list that was already open', async () => {
    const app = await renderHistory(1);

    await app.openTab('Convert');
    await submitDescription(app, 'request 2');
    await app.pressButton('Back');
    await app.openTab('History');

    expect(listRowTitles()).toEqual(['request 2', 'request 1']);
  });

  test('a row opens Result without a request', async () => {
    const app = await renderHistory(1);

    await app.pressButton('request 1');

    expect(screen.getByText('Checked for Excel')).toBeOnTheScreen();
    expect(app.server.getRequests('GET /conversions/:id')).toEqual([]);
  });

  test('reaching the end loads the next page', async () => {
    await renderHistory(25, { entitlement: PREMIUM_ENTITLEMENT });

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime();

    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(25);
  });

  test("pulling to refresh shows another device's conversion", async () => {
    const app = await renderHistory(1);
    app.server.account.conversions.unshift(createConversion({ description: 'request 2' }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(listRowTitles()).toEqual(['request 2', 'request 1']);
  });

  test.each([
    ['2027-03-10T14:38:00Z', /^9:38\sAM$/],
    ['2027-03-10T04:00:00Z', 'Yesterday'],
    ['2027-01-08T15:00:00Z', 'Jan 8'],
    ['2026-12-24T15:00:00Z', 'Dec 24, 2026'],
  ])('a row created at %s is dated %s', async (createdAt, expectedText) => {
    await renderHistory(0, { conversions: [createConversion({ createdAt })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a skeleton shows until the first response', async () => {
    const server = createServerWithSession();
    server.delayResponses('GET /conversions');

    await renderApp({ server, url: '/history' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    const server = createServerWithSession({ conversions: createConversions(1) });
    server.failOnce('GET /conversions', new ErrorResponse(500, 'internal_error'));
    const app = await renderApp({ server, url: '/history' });

    await app.pressButton('Try again');

    expect(listRowTitles()).toEqual(['request 1']);
  });
});

describe('search', () => {
  test('one request is sent after typing pauses', async () => {
    const app = await renderHistory(3);

    await app.user.type(screen.getByLabelText('Search'), 'request 2');
    await advanceTime(500);
    await advanceTime();

    const searches = app.server.getRequests('GET /conversions').map(({ query }) => query.search);
    expect(searches.filter(Boolean)).toEqual(['request 2']);
    expect(listRowTitles()).toEqual(['request 2']);
  });

  test('no match shows its own state', async () => {
    const app = await renderHistory(3);

    await app.fillField('Search', 'median');

    expect(await screen.findByText('No matching formulas')).toBeOnTheScreen();
  });

  test('offline, it filters the cached rows by formula too', async () => {
    const match = createConversion({ description: 'request 9', formula: '=MAX(A2,B2)' });
    const app = await renderHistory(0, { conversions: [match, ...createConversions(2)] });
    act(() => setOnline(false));

    await app.fillField('Search', 'max(a2, b');
    await advanceTime(500);

    expect(listRowTitles()).toEqual(['request 9']);
  });
});

describe('deletion', () => {
  test('the row disappears before the server has answered', async () => {
    const app = await renderHistory(2);
    app.server.delayResponses('DELETE /conversions/:id');

    await deleteRow(1);

    expect(listRowTitles()).toEqual(['request 2']);
    expect(app.server.account.deletedIds.size).toBe(1);
  });

  test('Undo restores the row', async () => {
    const app = await renderHistory(2);
    await deleteRow(1);

    await app.pressButton('Undo');

    expect(listRowTitles()).toEqual(['request 1', 'request 2']);
  });

  test("the next older row takes a deleted row's position in the free plan", async () => {
    await renderHistory(11);

    await deleteRow(1);

    expect(screen.UNSAFE_getByType(FlatList).props.data.at(-1).description).toBe('request 11');
  });

  test('a failure brings the row back and says why', async () => {
    const app = await renderHistory(1);
    app.server.failOnce('DELETE /conversions/:id', new NoResponse());

    await deleteRow(1);

    expect(listRowTitles()).toEqual(['request 1']);
    expect(screen.getByText("Can't reach Formulark. Check your connection.")).toBeOnTheScreen();
  });
});

describe('offline after a restart', () => {
  async function restartOffline() {
    const app = await renderHistory(1);
    act(() => setOnline(false));
    await app.restart('/history');
    return app;
  }

  test('the cached rows show without a delete action', async () => {
    await restartOffline();

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(getRow(1).props.accessibilityActions).toBeUndefined();
  });

  test('Result opens and Copy works', async () => {
    const app = await restartOffline();

    await app.pressButton('request 1');
    await app.pressButton('Copy formula');

    expect(device.clipboardText).toBe('=SUMIF(A:A,"North",B:B)');
  });
});
