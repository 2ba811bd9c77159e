import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_CACHED_CONVERSION_COUNT, MAX_CACHED_JSON_LENGTH } from '../../src/redux/cacheSlice';
import { conversionApi } from '../../src/redux/conversionEndpoints';
import { convertDraft } from '../../src/redux/convertSlice';
import { descriptionEdited, headerRowChanged } from '../../src/redux/draftSlice';
import { preferencesChanged, selectNotation } from '../../src/redux/preferencesSlice';
import { profileApi } from '../../src/redux/profileEndpoints';
import { endSession, ensureSession, startSession } from '../../src/redux/sessionThunks';
import { loadStore } from '../../src/redux/store';
import { createTestServices } from '../support/createTestServices';
import { createFakeServer, createServerWithSession } from '../support/fakeServer';
import { createConversion, createConversions } from '../support/fixtures';

const SECRET = 'confidential salary';

async function setUpStore(server = createServerWithSession()) {
  const services = createTestServices(server);
  const store = await loadStore(services);
  const historyQuery = { search: '', notation: selectNotation(store.getState()) };

  return {
    server,
    services,
    store,
    fetchMe: () => store.dispatch(profileApi.endpoints.getMe.initiate()),
    fetchHistory: () =>
      store.dispatch(conversionApi.endpoints.listConversions.initiate(historyQuery)),
  };
}

async function setUpStoreWithUserData() {
  const conversions = [createConversion({ description: SECRET })];
  const context = await setUpStore(createServerWithSession({ conversions, email: SECRET }));

  await Promise.all([context.fetchMe(), context.fetchHistory()]);
  context.store.dispatch(descriptionEdited(SECRET));
  context.store.dispatch(headerRowChanged({ columnNames: [SECRET], startColumn: 'A' }));
  return context;
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function flushRequests() {
  return jest.advanceTimersByTimeAsync(0);
}

describe('the guest session', () => {
  test('concurrent callers share one request', async () => {
    const { store, server, services } = await setUpStore(createFakeServer());

    await Promise.all([store.dispatch(ensureSession()), store.dispatch(ensureSession())]);

    expect(server.getRequests('POST /auth/guest')).toHaveLength(1);
    expect(await services.tokenStorage.readToken()).toBe(server.account.token);
  });

  test('a late guest token does not replace a sign-in', async () => {
    const { store, server, services } = await setUpStore(createFakeServer());
    const release = server.delayResponses('POST /auth/guest');
    const guestCreation = Promise.allSettled([store.dispatch(ensureSession())]);
    await flushRequests();

    await store.dispatch(startSession('member-token'));
    release();
    await guestCreation;

    expect(await services.tokenStorage.readToken()).toBe('member-token');
  });
});

describe('ending a session', () => {
  test('clears memory synchronously', async () => {
    const { store } = await setUpStoreWithUserData();

    void store.dispatch(endSession());

    expect(JSON.stringify(store.getState())).not.toMatch(/confidential|stored-token/);
  });

  test('clears the storage and the token', async () => {
    const { store, services } = await setUpStoreWithUserData();
    expect(await readStorage()).toContain(SECRET);

    await store.dispatch(endSession());

    expect(await readStorage()).not.toContain(SECRET);
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  test("keeps the device's preferences", async () => {
    const { store, services } = await setUpStore();
    store.dispatch(preferencesChanged({ language: 'pl' }));

    await store.dispatch(endSession());

    expect((await loadStore(services)).getState().preferences.language).toBe('pl');
  });

  test('late responses bring no data back', async () => {
    const conversions = [createConversion({ description: SECRET })];
    const context = await setUpStore(createServerWithSession({ conversions, email: SECRET }));
    const { store, server } = context;
    const releases = ['GET /me', 'GET /conversions', 'POST /convert'].map(server.delayResponses);
    store.dispatch(descriptionEdited(SECRET));
    void context.fetchMe();
    void context.fetchHistory();
    void store.dispatch(convertDraft({ isAtLimit: false }));
    await flushRequests();

    await store.dispatch(endSession());
    releases.forEach((release) => release());
    await flushRequests();

    expect(JSON.stringify(store.getState()) + (await readStorage())).not.toContain(SECRET);
    expect(store.getState().convert.error).toBeNull();
  });

  test('a restart after an interrupted sign-out discards the cache', async () => {
    const { services } = await setUpStoreWithUserData();
    await services.tokenStorage.deleteToken();

    const { cache } = (await loadStore(services)).getState();

    expect(cache).toMatchObject({ me: null, entries: null });
  });
});

describe('starting a session', () => {
  test("drops the previous user's cache and keeps the draft", async () => {
    const { store } = await setUpStoreWithUserData();

    await store.dispatch(startSession('member-token'));

    const { draft, ...otherSlices } = store.getState();
    expect(draft.description).toBe(SECRET);
    expect(JSON.stringify(otherSlices)).not.toContain(SECRET);
  });

  test('a late 401 for the rotated token is ignored', async () => {
    const { store, server, fetchMe } = await setUpStore();
    const release = server.delayResponses('GET /me');
    server.account.token = 'rotated-token';
    void fetchMe();
    await flushRequests();

    await store.dispatch(startSession('rotated-token'));
    release();
    await flushRequests();

    expect(store.getState().session).toEqual({ token: 'rotated-token', isTokenRejected: false });
  });

  test('a 401 that overtakes the response of a pending mutation is ignored', async () => {
    const { store, server, fetchMe } = await setUpStore();
    server.delayResponses('PATCH /me');
    void store.dispatch(profileApi.endpoints.updateMe.initiate({}));
    await flushRequests();
    server.account.token = 'rotated-token';

    await fetchMe();

    expect(store.getState().session.isTokenRejected).toBe(false);
  });
});

describe('the persisted cache', () => {
  async function cacheConversions(conversions: object[]) {
    const { server, services, fetchHistory } = await setUpStore();
    server.handlers['GET /conversions'] = () => ({ conversions, nextCursor: null });
    await fetchHistory();
    return (await loadStore(services)).getState().cache.entries ?? [];
  }

  test('holds a bounded number of conversions', async () => {
    const entries = await cacheConversions(createConversions(150));

    expect(entries).toHaveLength(MAX_CACHED_CONVERSION_COUNT);
  });

  test('holds fewer conversions when their formulas are long', async () => {
    const formula = `=1${'+1'.repeat(999)}`;
    const conversions = Array.from({ length: 30 }, () => createConversion({ formula }));

    const entries = await cacheConversions(conversions);

    expect(entries[0]?.conversion.id).toBe(conversions[0]?.id);
    expect(JSON.stringify(entries).length).toBeLessThan(MAX_CACHED_JSON_LENGTH);
  });

  test('of an unknown, newer format version is discarded', async () => {
    const { services } = await setUpStoreWithUserData();
    const stored = JSON.parse((await AsyncStorage.getItem('formulark.cache')) ?? '');
    await AsyncStorage.setItem('formulark.cache', JSON.stringify({ ...stored, version: 999 }));

    expect((await loadStore(services)).getState().cache.entries).toBeNull();
  });
});
