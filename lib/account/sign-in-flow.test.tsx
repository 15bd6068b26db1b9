import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import AuthLayout from '@/app/(auth)/_layout';
import { Button } from '@/lib/components/Button';
import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { ResetCodeScreen } from './ResetCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import type { User } from './stored-user';
import { fillFields, pressButton } from './testing/forms';
import { useRequireAccount } from './use-require-account';

const REASON = 'Inicia sesión para guardar.';
const CREDENTIALS = { Correo: 'ana@example.com', Contraseña: 'correct horse' };
const grant = { token: 'issued-token', user: buildUser() };

function GuardedButton({ action }: { action: () => void }) {
  const requireAccount = useRequireAccount();
  return <Button label="Guardar" onPress={() => requireAccount(action, REASON)} />;
}

async function pressGuardedButton(user?: User) {
  const action = jest.fn();
  const server = new FakeServer()
    .on('post', '/auth/sign-in', () => grant)
    .on('post', '/auth/sign-up', () => grant)
    .on('post', '/auth/reset-code', () => undefined)
    .on('post', '/auth/reset-password', () => grant);
  const app = await renderApp(<GuardedButton action={action} />, {
    server,
    user,
    route: 'article',
    routes: {
      '(auth)/_layout': AuthLayout,
      '(auth)/sign-in': SignInScreen,
      '(auth)/sign-up': SignUpScreen,
      '(auth)/reset-password': ResetPasswordScreen,
      '(auth)/reset-code': ResetCodeScreen,
    },
  });
  await pressButton('Guardar');
  return { ...app, action };
}

async function submitCredentials() {
  await fillFields(CREDENTIALS);
  await pressButton('Iniciar sesión');
}

async function openCodeStep() {
  const app = await pressGuardedButton();
  await fillFields({ Correo: 'ana@example.com' });
  await pressButton('Olvidé mi contraseña');
  await pressButton('Enviar código');
  await screen.findByText('Revisa tu correo');
  return app;
}

describe('an action that needs an account', () => {
  it('runs at once for a member', async () => {
    const { action } = await pressGuardedButton(buildUser());

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('asks a guest to sign in, with the reason', async () => {
    const { action } = await pressGuardedButton();

    expect(await screen.findByText(REASON)).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();
  });

  it('runs on its own screen after sign-in', async () => {
    const { action, getPathname } = await pressGuardedButton();

    await submitCredentials();

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
    expect(getPathname()).toBe('/article');
  });

  it('runs after sign-up', async () => {
    const { action } = await pressGuardedButton();

    await pressButton('Crear cuenta');
    await fillFields(CREDENTIALS);
    await pressButton('Crear cuenta');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('runs after a password reset', async () => {
    const { action } = await openCodeStep();

    await fillFields({ Código: '123456', 'Contraseña nueva': 'a newer password' });
    await pressButton('Guardar contraseña');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('is dropped when the guest closes the form', async () => {
    const { action, getPathname } = await pressGuardedButton();

    await pressButton('Cerrar');

    expect(getPathname()).toBe('/article');
    expect(action).not.toHaveBeenCalled();
  });
});

describe('sign-in', () => {
  it('stores the token and sends it with later requests', async () => {
    const { server, services } = await pressGuardedButton();

    await submitCredentials();

    await waitFor(() => expect(server.getRequests('get', '/me')[0]?.token).toBe(grant.token));
    expect(await services.tokenStore.getToken()).toBe(grant.token);
  });

  it('names the empty fields without sending a request', async () => {
    const { server } = await pressGuardedButton();

    await pressButton('Iniciar sesión');

    expect(await screen.findByText('Escribe tu correo.')).toBeOnTheScreen();
    expect(screen.getByText('Escribe tu contraseña.')).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/sign-in')).toHaveLength(0);
  });

  it("shows the server's message and keeps what was typed", async () => {
    const { server } = await pressGuardedButton();
    server.on('post', '/auth/sign-in', () => {
      throw createErrorReply(422, 'invalid_credentials', 'No coinciden.');
    });

    await submitCredentials();

    expect(await screen.findByText('No coinciden.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Contraseña')).toHaveDisplayValue(CREDENTIALS.Contraseña);
  });

  it('can be retried after a connection error', async () => {
    const { server, action } = await pressGuardedButton();
    server.setUnreachable(true);
    await submitCredentials();
    await screen.findByText(/No pudimos conectar/);

    server.setUnreachable(false);
    await pressButton('Iniciar sesión');

    await waitFor(() => expect(action).toHaveBeenCalled());
  });

  it('sends one request when the return key is pressed twice', async () => {
    const { server, action } = await pressGuardedButton();
    await fillFields(CREDENTIALS);

    fireEvent(screen.getByLabelText('Contraseña'), 'submitEditing');
    fireEvent(screen.getByLabelText('Contraseña'), 'submitEditing');

    await waitFor(() => expect(action).toHaveBeenCalled());
    expect(server.getRequests('post', '/auth/sign-in')).toHaveLength(1);
  });

  it('gives password managers their hints', async () => {
    await pressGuardedButton();

    expect(await screen.findByLabelText('Correo')).toHaveProp('textContentType', 'username');
    expect(screen.getByLabelText('Contraseña')).toHaveProp('autoComplete', 'current-password');
  });
});

describe('sign-up', () => {
  it('starts with the email typed on the sign-in form', async () => {
    await pressGuardedButton();

    await fillFields({ Correo: 'ana+fx@example.com' });
    await pressButton('Crear cuenta');

    await screen.findByText('Crea tu cuenta');
    expect(screen.getByLabelText('Correo')).toHaveDisplayValue('ana+fx@example.com');
  });

  it('refuses a short password', async () => {
    await pressGuardedButton();
    await pressButton('Crear cuenta');

    await fillFields({ ...CREDENTIALS, Contraseña: '1234567' });
    await pressButton('Crear cuenta');

    expect(await screen.findByText('Usa al menos 8 caracteres.')).toBeOnTheScreen();
  });

  it("shows the server's message under its field", async () => {
    const { server } = await pressGuardedButton();
    server.on('post', '/auth/sign-up', () => {
      throw createErrorReply(409, 'email_taken', 'Conflicto.', { email: 'Ya existe.' });
    });
    await pressButton('Crear cuenta');

    await fillFields(CREDENTIALS);
    await pressButton('Crear cuenta');

    await screen.findByText('Ya existe.');
    expect(screen.getByLabelText('Correo')).toHaveProp('accessibilityHint', 'Ya existe.');
  });
});

describe('password reset', () => {
  it('sends the email, the pasted code without spaces and the password', async () => {
    const { server, action } = await openCodeStep();

    await fillFields({ Código: ' 012 345 ', 'Contraseña nueva': 'a newer password' });
    await pressButton('Guardar contraseña');

    await waitFor(() => expect(action).toHaveBeenCalled());
    expect(server.getRequests('post', '/auth/reset-password')[0]?.body).toEqual({
      email: 'ana@example.com',
      code: '012345',
      password: 'a newer password',
    });
  });

  it("returns from the code to the typed email on the system's back action", async () => {
    await openCodeStep();

    act(() => router.back());

    expect(screen.getByText('Recupera tu acceso')).toBeOnTheScreen();
    expect(screen.getByLabelText('Correo')).toHaveDisplayValue('ana@example.com');
  });

  it('asks for the email when a link opens the code step without one', async () => {
    await pressGuardedButton();

    act(() => router.push('/reset-code'));

    expect(await screen.findByText('Recupera tu acceso')).toBeOnTheScreen();
  });

  it('requests another code', async () => {
    const { server } = await openCodeStep();

    await pressButton('Enviar otro código');

    expect(await screen.findByText(/Enviamos otro código/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/reset-code')).toHaveLength(2);
  });

  it('shows why another code was refused', async () => {
    const { server } = await openCodeStep();
    server.on('post', '/auth/reset-code', () => {
      throw createErrorReply(429, 'rate_limited', 'Demasiados intentos.');
    });

    await pressButton('Enviar otro código');

    expect(await screen.findByText('Demasiados intentos.')).toBeOnTheScreen();
  });
});
