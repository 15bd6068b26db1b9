import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { useApi } from '@/lib/api/DataProvider';
import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { OfflineBanner } from './OfflineBanner';
import { QueryState } from './QueryState';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Text } from './Text';

function NameScreen() {
  const api = useApi();
  const query = useQuery({ queryKey: ['public', 'name'], queryFn: () => api.get('/me') });
  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryState
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton />
          </SkeletonGroup>
        }
        isEmpty={(user) => !user.displayName}
        empty={<Text>Sin nombre</Text>}
      >
        {(user) => <Text>{user.displayName}</Text>}
      </QueryState>
    </>
  );
}

function renderNameScreen(handler) {
  return renderApp(<NameScreen />, { server: new FakeServer().on('get', '/me', handler) });
}

it('shows the skeleton until the server answers', async () => {
  await renderNameScreen(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Cargando' })).toBeOnTheScreen();
});

it('shows the empty state for empty data', async () => {
  await renderNameScreen(() => buildUser({ displayName: null }));

  expect(await screen.findByText('Sin nombre')).toBeOnTheScreen();
});

it("shows the server's message and recovers on retry", async () => {
  const { server } = await renderNameScreen(() => {
    throw createErrorReply(429, 'rate_limited', 'Espera un momento.');
  });
  await screen.findByText('Espera un momento.');
  server.on('get', '/me', () => buildUser());

  await userEvent.press(screen.getByRole('button', { name: 'Reintentar' }));

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  const server = new FakeServer();
  server.setOffline(true);

  await renderApp(<NameScreen />, { server });

  expect(await screen.findByText('Nada guardado todavía')).toBeOnTheScreen();
  expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
});

describe('offline with cached data', () => {
  async function loadAndDisconnect(disconnectTime) {
    jest.useFakeTimers({ now: new Date('2027-01-13T08:42:00-04:00') });
    const { server } = await renderNameScreen(() => buildUser());
    await screen.findByText('Ana');
    jest.setSystemTime(new Date(disconnectTime));
    await act(async () => server.setOffline(true));
  }

  it('keeps the content and shows the time of the last update', async () => {
    await loadAndDisconnect('2027-01-13T11:00:00-04:00');

    expect(screen.getByText('Ana')).toBeOnTheScreen();
    expect(screen.getByText('Sin conexión · actualizado 8:42 a. m.')).toBeOnTheScreen();
  });

  it('adds the date when the cache is from an earlier day', async () => {
    await loadAndDisconnect('2027-01-15T11:00:00-04:00');

    expect(screen.getByText('Sin conexión · actualizado 13 ene, 8:42 a. m.')).toBeOnTheScreen();
  });
});
