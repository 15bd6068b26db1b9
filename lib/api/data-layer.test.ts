import { QueryObserver } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { FAKE_API_URL, FakeServer } from '@/lib/testing/fake-server';

import { DataLayer } from './data-layer';

const MAX_RETRY_DELAY_MS = 30_000;

let server: FakeServer;
let dataLayer: DataLayer;
let stopDataLayer: () => void;
let notifyAppState: (status: AppStateStatus) => void;

async function setAppState(status: AppStateStatus) {
  notifyAppState(status);
  await jest.advanceTimersByTimeAsync(0);
}

async function setOffline(isOffline: boolean) {
  server.setOffline(isOffline);
  await jest.advanceTimersByTimeAsync(0);
}

async function observeStaleQuery() {
  const queryFn = jest.fn(async () => 'data');
  const options = { queryKey: ['public', 'feed'] as const, queryFn, staleTime: 0 };
  new QueryObserver(dataLayer.queryClient, options).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  queryFn.mockClear();
  return queryFn;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    notifyAppState = listener;
    return { remove: () => {} };
  });
  server = new FakeServer();
  dataLayer = new DataLayer(FAKE_API_URL, server);
  dataLayer.queryClient.mount();
  stopDataLayer = dataLayer.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopDataLayer();
  dataLayer.queryClient.unmount();
  jest.useRealTimers();
});

describe('connectivity', () => {
  it('is offline without a network', async () => {
    await setOffline(true);

    expect(dataLayer.connectivity.isOnline()).toBe(false);
  });

  it('goes offline when the server stops while the app is idle', async () => {
    server.setUnreachable(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(dataLayer.connectivity.isOnline()).toBe(false);
  });

  it('recovers when the server returns', async () => {
    server.setUnreachable(true);
    await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);

    server.setUnreachable(false);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(dataLayer.connectivity.isOnline()).toBe(true);
  });

  it('recovers without delay when the network returns', async () => {
    await setOffline(true);
    await dataLayer.api.probeServer();

    await setOffline(false);

    expect(dataLayer.connectivity.isOnline()).toBe(true);
  });

  it('does not probe in the background', async () => {
    server.setUnreachable(true);
    await jest.advanceTimersByTimeAsync(0);
    await setAppState('background');

    server.setUnreachable(false);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(server.getRequests('get', '/health')).toHaveLength(0);
  });

  it('refetches stale queries on reconnect', async () => {
    const queryFn = await observeStaleQuery();

    await setOffline(true);
    await setOffline(false);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it('backs off while one request fails after each reconnect and a later one succeeds', async () => {
    const queryFn = jest.fn(async () => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      dataLayer.connectivity.setServerReachable(false);
      setTimeout(() => dataLayer.connectivity.setServerReachable(true), 100);
      throw new Error('Bad Gateway');
    });
    const options = { queryKey: ['public', 'feed'] as const, queryFn };
    new QueryObserver(dataLayer.queryClient, options).subscribe(() => {});

    await jest.advanceTimersByTimeAsync(2 * MAX_RETRY_DELAY_MS);

    expect(queryFn.mock.calls.length).toBeLessThan(10);
  });

  it('refetches stale queries on return to the foreground', async () => {
    const queryFn = await observeStaleQuery();

    await setAppState('background');
    await setAppState('active');

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});

describe('live updates', () => {
  it('delivers an update to every listener over one connection', async () => {
    const listeners = [jest.fn(), jest.fn()];
    listeners.forEach((listener) => dataLayer.liveUpdates.subscribe(listener));

    server.sendUpdate({ type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 1]);
    expect(server.getUpdateStreams()).toHaveLength(1);
  });

  it('closes the connection in the background', async () => {
    await setAppState('background');

    expect(server.getUpdateStreams()).toHaveLength(0);
  });

  it('keeps the connection under a system dialog', async () => {
    await setAppState('inactive');
    await setAppState('active');

    expect(server.getRequests('get', '/updates/stream')).toHaveLength(1);
  });

  it('announces a reconnection after time in the background', async () => {
    const onReconnect = jest.fn();
    dataLayer.liveUpdates.subscribeToReconnect(onReconnect);

    await setAppState('background');
    await setAppState('active');

    expect(onReconnect).toHaveBeenCalledTimes(1);
  });

  it('announces a reconnection after the server ends the stream', async () => {
    const onReconnect = jest.fn();
    dataLayer.liveUpdates.subscribeToReconnect(onReconnect);

    server.getUpdateStreams()[0]?.close();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(onReconnect).toHaveBeenCalledTimes(1);
  });

  it('stays online and backs off when only streams fail', async () => {
    const fetchStream = jest.spyOn(server, 'fetchStream').mockRejectedValue(new Error('Blocked'));

    server.getUpdateStreams()[0]?.fail();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(dataLayer.connectivity.isOnline()).toBe(true);
    expect(fetchStream.mock.calls.length).toBeGreaterThanOrEqual(4);
    expect(fetchStream.mock.calls.length).toBeLessThanOrEqual(7);
  });
});
