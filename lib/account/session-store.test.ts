import { waitFor } from '@testing-library/react-native';

import { DataLayer } from '@/lib/api/data-layer';
import { createErrorReply, FAKE_API_URL, FakeServer } from '@/lib/testing/fake-server';
import { FakeTokenStore } from '@/lib/testing/fake-token-store';
import { buildUser, STORED_TOKEN, storeSession } from '@/lib/testing/session';

import { SessionStore } from './session-store';

const BODY_KEY = ['account', 'article', '1'] as const;
const user = buildUser();

let server: FakeServer;
let tokenStore: FakeTokenStore;
let stopApp = () => {};

async function launchApp() {
  stopApp();
  const dataLayer = new DataLayer(FAKE_API_URL, server);
  stopApp = dataLayer.start();
  const store = new SessionStore(dataLayer, tokenStore);
  await store.restore();
  return { store, api: dataLayer.api, queryClient: dataLayer.queryClient };
}

async function launchSignedIn() {
  await storeSession(tokenStore, user);
  return launchApp();
}

function getRevokedTokens() {
  return server.getRequests('post', '/auth/sign-out').map(({ token }) => token);
}

beforeEach(() => {
  server = new FakeServer();
  tokenStore = new FakeTokenStore();
});
afterEach(() => stopApp());

describe('launch', () => {
  it('restores a session without a network', async () => {
    await (await launchApp()).store.startSession({ token: 'issued', user });
    server.setOffline(true);

    expect((await launchApp()).store.getUser()).toEqual(user);
  });

  it("starts signed out when only an earlier install's token remains", async () => {
    await tokenStore.setToken('earlier-install');

    const { store, api } = await launchApp();
    await api.get('/health');

    expect(store.getUser()).toBeNull();
    expect(server.getRequests('get', '/health')[0]?.token).toBeNull();
  });

  it('starts signed out when the keychain cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(tokenStore, 'getToken').mockRejectedValueOnce(new Error('Could not decrypt'));

    expect((await launchSignedIn()).store.getUser()).toBeNull();
  });
});

describe('sign-out', () => {
  it('revokes the token and deletes it', async () => {
    const { store } = await launchSignedIn();

    await store.signOut();

    await waitFor(() => expect(tokenStore.token).toBeNull());
    expect(getRevokedTokens()).toEqual([STORED_TOKEN]);
  });

  it("clears the account's cached data", async () => {
    const { store, queryClient } = await launchSignedIn();
    queryClient.setQueryData(BODY_KEY, 'premium body');

    await store.signOut();

    expect(queryClient.getQueryData(BODY_KEY)).toBeUndefined();
    expect((await launchSignedIn()).queryClient.getQueryData(BODY_KEY)).toBeUndefined();
  });

  it('works offline and revokes the token after the next launch', async () => {
    server.setOffline(true);
    await (await launchSignedIn()).store.signOut();
    server.setOffline(false);

    const { store } = await launchApp();
    await store.revokeOrphanToken();

    expect(store.getUser()).toBeNull();
    expect(getRevokedTokens()).toEqual([STORED_TOKEN]);
  });

  it("keeps a newer session's token when the revocation completes late", async () => {
    server.setOffline(true);
    const { store } = await launchSignedIn();
    await store.signOut();
    server.setOffline(false);

    await store.startSession({ token: 'newer', user });
    await store.revokeOrphanToken();

    expect(tokenStore.token).toBe('newer');
  });
});

it('signs out after a 401', async () => {
  server.on('get', '/me', () => {
    throw createErrorReply(401, 'unauthorized');
  });
  const { store, api } = await launchSignedIn();

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(store.getUser()).toBeNull();
  expect(tokenStore.token).toBeNull();
});

it('signs out after a 401 during a password change that then fails', async () => {
  const { store, api } = await launchSignedIn();
  let failChange;
  const change = store.replaceSession(new Promise((_resolve, reject) => (failChange = reject)));
  server.revokeToken(STORED_TOKEN);
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  failChange(new Error('The request timed out'));

  await expect(change).rejects.toThrow('The request timed out');
  expect(store.getUser()).toBeNull();
});

it('keeps the cache, as stale, when the same account gets a new token', async () => {
  const { store, queryClient } = await launchSignedIn();
  queryClient.setQueryData(BODY_KEY, 'premium body');

  await store.startSession({ token: 'rotated', user });

  expect(queryClient.getQueryState(BODY_KEY)).toMatchObject({
    data: 'premium body',
    isInvalidated: true,
  });
});

it("revokes the previous account's token when another account signs in", async () => {
  const { store } = await launchSignedIn();

  await store.startSession({ token: 'issued', user: buildUser({ id: 'luis' }) });

  await waitFor(() => expect(getRevokedTokens()).toEqual([STORED_TOKEN]));
  expect(tokenStore.token).toBe('issued');
});
