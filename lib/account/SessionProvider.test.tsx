import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { useApi } from '@/lib/api/DataProvider';
import { Button } from '@/lib/components/Button';
import { Text } from '@/lib/components/Text';
import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { useSessionStore } from './SessionProvider';
import { pressButton } from './testing/forms';
import { useSession } from './use-session';

const user = buildUser();

/** Shows an account query that guests may also read, as an article's body is. */
function ArticleProbe({ needsAccount = false }: { needsAccount?: boolean }) {
  const api = useApi();
  const store = useSessionStore();
  const session = useSession();
  const { data } = useQuery({
    queryKey: ['account', 'article'],
    queryFn: async () => {
      const isMember = store.getUser() !== null;
      await api.get('/health');
      return isMember ? 'Cuerpo premium' : 'Adelanto';
    },
    enabled: session.isSignedIn || !needsAccount,
  });
  return (
    <>
      <Text>{data}</Text>
      <Text>{session.user?.displayName ?? 'Invitado'}</Text>
      <Button label="Salir" onPress={() => void store.signOut()} />
    </>
  );
}

describe('SessionProvider', () => {
  it('paints cached data while the server has not answered', async () => {
    const firstLaunch = await renderApp(<ArticleProbe />, { user });
    await screen.findByText('Cuerpo premium');
    await waitFor(async () => expect(`${await AsyncStorage.getAllKeys()}`).toContain('article'));
    firstLaunch.unmount();
    const server = new FakeServer();
    jest.spyOn(server, 'adapter').mockReturnValue(new Promise(() => {}));

    await renderApp(<ArticleProbe />, { server, user });

    expect(screen.getByText('Cuerpo premium')).toBeOnTheScreen();
  });

  it("replaces the account's data on screen at sign-out", async () => {
    await renderApp(<ArticleProbe />, { user });
    await screen.findByText('Cuerpo premium');

    await pressButton('Salir');

    expect(await screen.findByText('Adelanto')).toBeOnTheScreen();
  });

  it('does not refetch a query that needs an account after sign-out', async () => {
    const { server } = await renderApp(<ArticleProbe needsAccount />, { user });
    await screen.findByText('Cuerpo premium');

    await pressButton('Salir');

    await waitFor(() => expect(screen.queryByText('Cuerpo premium')).toBeNull());
    expect(server.getRequests('get', '/health')).toHaveLength(1);
  });

  it('refreshes the stored user at launch', async () => {
    const server = new FakeServer().on('get', '/me', () => buildUser({ displayName: 'Anita' }));

    await renderApp(<ArticleProbe />, { server, user });

    expect(await screen.findByText('Anita')).toBeOnTheScreen();
  });

  it('signs out and says so when the server rejects the token', async () => {
    const server = new FakeServer().on('get', '/me', () => {
      throw createErrorReply(401, 'unauthorized');
    });

    await renderApp(<ArticleProbe />, { server, user });

    expect(await screen.findByText(/Tu sesión terminó/)).toBeOnTheScreen();
    expect(screen.getByText('Invitado')).toBeOnTheScreen();
  });
});
