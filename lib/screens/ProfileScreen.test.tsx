import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ChangePasswordScreen } from '@/lib/account/ChangePasswordScreen';
import type { User } from '@/lib/account/stored-user';
import { fillFields, pressButton } from '@/lib/account/testing/forms';
import { createErrorReply, FAKE_API_URL } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser, STORED_TOKEN } from '@/lib/testing/session';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';

const GUEST_HEADING = 'Saca más de Garita';
const INCORRECT_PASSWORD = 'La contraseña no es correcta.';
const user = buildUser();

function renderProfile(signedInUser?: User) {
  return renderApp(<ProfileScreen />, {
    user: signedInUser,
    route: 'profile',
    routes: { 'change-password': ChangePasswordScreen, 'delete-account': DeleteAccountScreen },
  });
}

describe('for a guest', () => {
  it('offers an account instead of its settings', async () => {
    await renderProfile();

    expect(await screen.findByRole('button', { name: 'Crear cuenta' })).toBeOnTheScreen();
    expect(screen.queryByText('Eliminar cuenta')).toBeNull();
  });

  it('asks for sign-in before the bookmarks', async () => {
    const { getPathname } = await renderProfile();

    await pressButton('Guardados');

    expect(getPathname()).toBe('/sign-in');
  });

  it.each([
    ['Términos de uso', '/legal/terms'],
    ['Política de privacidad', '/legal/privacy'],
  ])('opens %s outside the app', async (name, path) => {
    const { services } = await renderProfile();

    fireEvent.press(await screen.findByRole('link', { name }));

    expect(services.openUrl).toHaveBeenCalledWith(FAKE_API_URL + path);
  });

  it('shows the risk disclaimer', async () => {
    await renderProfile();

    await pressButton('Aviso de riesgo');

    expect(await screen.findByText('No es asesoría financiera')).toBeOnTheScreen();
  });

  it('changes the appearance', async () => {
    await renderProfile();
    await pressButton(/Apariencia/);

    fireEvent.press(await screen.findByRole('radio', { name: 'Oscura' }));

    expect(await screen.findByRole('radio', { name: 'Oscura', checked: true })).toBeOnTheScreen();
  });

  it("applies the appearance to the system's own views", async () => {
    const { services } = await renderProfile();
    await pressButton(/Apariencia/);

    fireEvent.press(await screen.findByRole('radio', { name: 'Oscura' }));

    expect(jest.mocked(services.setNativeColorScheme).mock.calls).toEqual([
      ['unspecified'],
      ['dark'],
    ]);
  });
});

describe('display name', () => {
  it('shows the name that the server saved', async () => {
    const { server } = await renderProfile(user);
    server.on('patch', '/me', ({ body }) => buildUser(body));
    await pressButton(/^Nombre/);

    await fillFields({ Nombre: 'Ana María' });
    await pressButton('Guardar');

    expect(await screen.findByRole('heading', { name: 'Ana María' })).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const { server } = await renderProfile(user);
    server.setUnreachable(true);
    await pressButton(/^Nombre/);

    await fillFields({ Nombre: 'Ana María' });
    await pressButton('Guardar');

    await screen.findByText(/No pudimos conectar/);
    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Ana María');
  });
});

it('signs out after a confirmation', async () => {
  const { server } = await renderProfile(user);
  await pressButton('Cerrar sesión');

  fireEvent.press(await screen.findByLabelText('Cerrar sesión'));

  expect(await screen.findByText(GUEST_HEADING)).toBeOnTheScreen();
  await waitFor(() => expect(server.getRequests('post', '/auth/sign-out')).toHaveLength(1));
});

describe('password change', () => {
  async function submitPasswords() {
    await pressButton('Cambiar contraseña');
    await fillFields({ 'Contraseña actual': 'old', 'Contraseña nueva': 'a newer password' });
    await pressButton('Guardar contraseña');
  }

  it('stores the new token and returns to Profile', async () => {
    const { server, services, getPathname } = await renderProfile(user);
    server.on('put', '/me/password', () => ({ token: 'rotated', user }));

    await submitPasswords();

    await screen.findByText('Cambiamos tu contraseña.');
    expect(await services.tokenStore.getToken()).toBe('rotated');
    expect(getPathname()).toBe('/profile');
  });

  it('keeps the session after a wrong password', async () => {
    const { server, services } = await renderProfile(user);
    server.on('put', '/me/password', () => {
      throw createErrorReply(422, 'incorrect_password', '', {
        currentPassword: INCORRECT_PASSWORD,
      });
    });

    await submitPasswords();

    expect(await screen.findByText(INCORRECT_PASSWORD)).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBe(STORED_TOKEN);
  });
});

describe('account deletion', () => {
  async function submitDeletion() {
    await pressButton('Eliminar cuenta');
    await fillFields({ Contraseña: 'correct horse' });
    await pressButton('Eliminar mi cuenta');
  }

  it('says that a subscription is cancelled in the store', async () => {
    await renderProfile(user);

    await pressButton('Eliminar cuenta');

    expect(await screen.findByText(/cancélala en App Store o Google Play/)).toBeOnTheScreen();
  });

  it('sends the password and leaves a guest on Profile', async () => {
    const { server, services } = await renderProfile(user);
    server.on('delete', '/me', () => undefined);

    await submitDeletion();

    expect(await screen.findByText(GUEST_HEADING)).toBeOnTheScreen();
    expect(server.getRequests('delete', '/me')[0]?.body).toEqual({ password: 'correct horse' });
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  it('keeps the session after a wrong password', async () => {
    const { server, services } = await renderProfile(user);
    server.on('delete', '/me', () => {
      throw createErrorReply(422, 'incorrect_password', '', { password: INCORRECT_PASSWORD });
    });

    await submitDeletion();

    expect(await screen.findByText(INCORRECT_PASSWORD)).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBe(STORED_TOKEN);
  });

  it('asks a guest who opens it by link to sign in', async () => {
    await renderApp(<DeleteAccountScreen />);

    expect(await screen.findByText('Inicia sesión para eliminar tu cuenta.')).toBeOnTheScreen();
  });
});
