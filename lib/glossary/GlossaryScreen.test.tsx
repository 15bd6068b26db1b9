import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import type { GlossaryCategory } from './glossary-categories';
import { GlossaryScreen } from './GlossaryScreen';
import { buildEntry } from './testing/build-entry';
import { useGlossarySync } from './use-glossary-sync';

const entries = [
  buildEntry('Inflación', { definition: 'Subida general de los precios.' }),
  buildEntry('IPC', { aliases: ['CPI'], definition: 'Mide la inflación.' }),
  buildEntry('Halving', { category: 'crypto' }),
];

function createServer(items = entries) {
  return new FakeServer().on('get', '/glossary', () => ({ items }));
}

describe('GlossaryScreen', () => {
  it('filters by the search text', async () => {
    await renderApp(<GlossaryScreen />, { server: createServer() });

    await userEvent.type(await screen.findByLabelText('Buscar un término'), 'cpi');

    expect(screen.getByText('IPC')).toBeOnTheScreen();
    expect(screen.queryByText('Halving')).toBeNull();
  });

  it('offers every category when the chosen one has no match', async () => {
    await renderApp(<GlossaryScreen />, { server: createServer() });
    await userEvent.press(await screen.findByRole('button', { name: 'Cripto' }));
    await userEvent.type(screen.getByLabelText('Buscar un término'), 'ipc');

    await userEvent.press(screen.getByRole('button', { name: 'Buscar en todo el glosario' }));

    expect(screen.getByText('IPC')).toBeOnTheScreen();
  });

  it('follows a related term inside the sheet', async () => {
    await renderApp(<GlossaryScreen />, { server: createServer() });
    await userEvent.press(await screen.findByText('IPC'));

    await userEvent.press(screen.getByRole('button', { name: 'Definición de Inflación' }));

    expect(screen.getByRole('heading', { name: 'Inflación' })).toBeOnTheScreen();
  });

  it('opens a term of an unknown category', async () => {
    const entry = buildEntry('Prima', { category: 'options' as GlossaryCategory });
    await renderApp(<GlossaryScreen />, { server: createServer([entry]) });

    await userEvent.press(await screen.findByText('Prima'));

    expect(screen.getByRole('heading', { name: 'Prima' })).toBeOnTheScreen();
  });

  it('loads after a failure is retried', async () => {
    const server = new FakeServer().on('get', '/glossary', () => {
      throw createErrorReply(500, 'internal_error');
    });
    await renderApp(<GlossaryScreen />, { server });
    const retryButton = await screen.findByRole('button', { name: 'Reintentar' });
    server.on('get', '/glossary', () => ({ items: entries }));

    await userEvent.press(retryButton);

    expect(await screen.findByText('Halving')).toBeOnTheScreen();
  });

  it('opens offline without having been opened before', async () => {
    function SyncProbe() {
      useGlossarySync();
      return null;
    }
    const server = createServer();
    await renderApp(<SyncProbe />, { server, routes: { glossary: GlossaryScreen } });
    await waitFor(() => expect(server.getRequests('get', '/glossary')).toHaveLength(1));

    act(() => server.setOffline(true));
    act(() => router.push('/glossary'));

    expect(await screen.findByText('Halving')).toBeOnTheScreen();
    expect(screen.getByText(/^Sin conexión · actualizado/)).toBeOnTheScreen();
  });
});
