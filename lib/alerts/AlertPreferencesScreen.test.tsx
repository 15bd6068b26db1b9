import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import type { AlertPreferences } from './alert-preference-queries';
import { AlertPreferencesScreen } from './AlertPreferencesScreen';

const URL = '/me/alert-preferences';
const PREFERENCES: AlertPreferences = {
  types: ['CPI', 'NFP'],
  minImportance: 3,
  countries: [],
  briefings: [],
};

function createServer(preferences = PREFERENCES) {
  return new FakeServer()
    .on('get', URL, () => preferences)
    .on('put', URL, ({ body }) => ({ ...preferences, ...body }));
}

function renderScreen(server = createServer()) {
  return renderApp(<AlertPreferencesScreen />, { server, user: buildUser() });
}

async function pressControl(role: string, name: RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function waitForSave(server: FakeServer, expectedChanges: object) {
  return waitFor(() =>
    expect(server.getRequests('put', URL).at(-1)?.body).toEqual({
      ...PREFERENCES,
      ...expectedChanges,
    }),
  );
}

describe('AlertPreferencesScreen', () => {
  it('shows the saved preferences', async () => {
    await renderScreen();

    expect(await screen.findByRole('switch', { name: /Inflación/ })).toBeChecked();
    expect(screen.getByRole('switch', { name: /Crecimiento/ })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: /^Alta/ })).toBeChecked();
    expect(screen.getByRole('button', { name: /Todos los países/ })).toBeOnTheScreen();
  });

  it.each([
    ['switch', /Inflación/, { types: ['NFP'] }],
    ['switch', /Otros datos/, { types: ['CPI', 'NFP', 'other'] }],
    ['radio', /^Media/, { minImportance: 2 }],
    ['switch', /Pre-Market/, { briefings: ['premarket'] }],
  ])('saves a press on the %s %s', async (role, name, expectedChanges) => {
    const { server } = await renderScreen();

    await pressControl(role, name);

    await waitForSave(server, expectedChanges);
  });

  it('saves the chosen countries when the sheet closes', async () => {
    const { server } = await renderScreen();

    await pressControl('button', /Todos los países/);
    await pressControl('checkbox', /Puerto Rico/);
    await pressControl('checkbox', /México/);
    await pressControl('button', /Listo/);

    await waitForSave(server, { countries: ['PR', 'MX'] });
  });

  it('keeps an earlier change that is still being saved', async () => {
    let finishFirstSave = () => {};
    const firstSave = new Promise<void>((resolve) => (finishFirstSave = resolve));
    const server = createServer().on('put', URL, async ({ body }) => {
      await firstSave;
      return { ...PREFERENCES, ...body };
    });
    await renderScreen(server);

    await pressControl('radio', /^Media/);
    await screen.findByRole('radio', { name: /^Media/, checked: true });
    await pressControl('switch', /Cierre/);
    finishFirstSave();

    await waitForSave(server, { minImportance: 2, briefings: ['close'] });
  });

  it('keeps an event type that this version does not know', async () => {
    const types = ['CPI', 'PMI'] as AlertPreferences['types'];
    const { server } = await renderScreen(createServer({ ...PREFERENCES, types }));

    await pressControl('switch', /Inflación/);

    await waitForSave(server, { types: ['PMI'] });
  });

  it('reverts a change that fails and shows the cause', async () => {
    const server = createServer().on('put', URL, () => {
      throw createErrorReply(500, 'internal_error', 'Algo falló de nuestro lado.');
    });
    await renderScreen(server);

    await pressControl('switch', /Inflación/);

    await screen.findByText('Algo falló de nuestro lado.');
    expect(await screen.findByRole('switch', { name: /Inflación/, checked: true })).toBeTruthy();
  });

  it('disables the controls offline', async () => {
    const { server } = await renderScreen();
    await screen.findByRole('switch', { name: /Inflación/ });

    act(() => server.setOffline(true));

    expect(screen.getByRole('switch', { name: /Inflación/ })).toBeDisabled();
  });

  it('offers sign-in to a guest', async () => {
    const app = await renderApp(<AlertPreferencesScreen />);

    await pressControl('button', /Iniciar sesión/);

    expect(app.getPathname()).toBe('/sign-in');
  });
});
