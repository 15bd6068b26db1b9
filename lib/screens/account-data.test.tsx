import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillFields, pressButton } from '@/lib/account/testing/forms';
import { consentSetting } from '@/lib/assistant/use-ai-consent';
import { buildPremiumEntitlement } from '@/lib/billing/testing/billing-fixtures';
import { pendingProgressSetting } from '@/lib/course/progress';
import { createCourseServer } from '@/lib/course/testing/course-fixtures';
import { writeStoredValue } from '@/lib/storage/stored-value';
import { createErrorReply } from '@/lib/testing/fake-server';
import { launchApp } from '@/lib/testing/render-app';
import { buildUser, STORED_TOKEN } from '@/lib/testing/session';

const DRAFT = 'Un texto a medio escribir';
const DRAFT_FIELDS = [
  ['/support/new', 'Mensaje'],
  ['/assistant', 'Tu pregunta'],
];
const PASSWORD_FIELDS = [
  ['/change-password', 'Contraseña actual'],
  ['/delete-account', 'Contraseña'],
];
const user = buildUser();
const otherUser = buildUser({ id: 'luis' });

async function writeDraft(initialUrl, label, server = createCourseServer()) {
  await launchApp({ server, user, initialUrl });
  await fillFields({ [label]: DRAFT });
  return server;
}

/** The update stream's reconnection is the request that gets the 401. */
async function revokeSession(server) {
  server.revokeToken(STORED_TOKEN);
  await act(async () => server.setOffline(true));
  await act(async () => server.setOffline(false));
  await screen.findByText(/^Tu sesión terminó/);
}

async function signIn(server, nextUser) {
  server.on('post', '/auth/sign-in', () => ({ token: 'issued-token', user: nextUser }));
  act(() => router.push('/sign-in'));
  await fillFields({ Correo: nextUser.email, Contraseña: 'correct horse' });
  await pressButton('Iniciar sesión');
  await waitFor(() => expect(screen.queryByText('Entra a Garita')).toBeNull());
}

describe('typed text', () => {
  it.each(DRAFT_FIELDS)('on %s returns when its author signs in again', async (url, label) => {
    const server = await writeDraft(url, label);
    await revokeSession(server);

    await signIn(server, user);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(DRAFT);
  });

  it.each([...DRAFT_FIELDS, ...PASSWORD_FIELDS])(
    'on %s does not show to the next account',
    async (url, label) => {
      const server = await writeDraft(url, label);
      await revokeSession(server);

      await signIn(server, otherUser);

      expect(await screen.findByLabelText(label)).toHaveDisplayValue('');
    },
  );

  it.each(DRAFT_FIELDS)('on %s is not discarded silently after a 401', async (url, label) => {
    await revokeSession(await writeDraft(url, label));

    await pressButton('Volver');

    expect(await screen.findByText('¿Descartar lo que escribiste?')).toBeOnTheScreen();
  });

  it('returns to the composer when sending it ended the session', async () => {
    await writeStoredValue(consentSetting.key, [user.id]);
    const server = await writeDraft('/assistant', 'Tu pregunta');
    server.revokeToken(STORED_TOKEN);
    await pressButton('Enviar pregunta');
    await screen.findByText(/^Tu sesión terminó/);

    await signIn(server, user);

    expect(await screen.findByLabelText('Tu pregunta')).toHaveDisplayValue(DRAFT);
  });

  it('in a support request returns when Premium is renewed', async () => {
    const expiresAt = new Date(Date.now() + 120_000).toISOString();
    const expiringServer = createCourseServer([], buildPremiumEntitlement({ expiresAt }));
    const server = await writeDraft('/support/new', 'Mensaje', expiringServer);
    await act(() => jest.advanceTimersByTimeAsync(121_000));
    await screen.findByText('Tu Premium terminó');

    server.on('get', '/me/entitlement', () => buildPremiumEntitlement());
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await act(async () => server.setOffline(true));
    await act(async () => server.setOffline(false));

    expect(await screen.findByLabelText('Mensaje')).toHaveDisplayValue(DRAFT);
  });
});

describe('deleting the account', () => {
  async function deleteAccountWithStoredData() {
    const change = { lessonId: 'pips', completed: true, updatedAt: '2027-01-13T14:00:00Z' };
    await writeStoredValue(consentSetting.key, [user.id, otherUser.id]);
    await writeStoredValue(pendingProgressSetting.key, [
      { ...change, userId: user.id },
      { ...change, userId: otherUser.id },
    ]);
    const server = createCourseServer()
      .on('delete', '/me', () => undefined)
      .on('patch', '/course/progress', () => {
        throw createErrorReply(500, 'internal_error');
      });
    await launchApp({ server, user, initialUrl: '/delete-account' });
    await fillFields({ Contraseña: 'correct horse' });
    await pressButton('Eliminar mi cuenta');
    await screen.findByText('Eliminamos tu cuenta y tus datos.');
  }

  async function listKeysOfAccount({ id }) {
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return rows.filter(([, value]) => value.includes(id)).map(([key]) => key);
  }

  it('leaves no stored row with its id', async () => {
    await deleteAccountWithStoredData();

    expect(await listKeysOfAccount(user)).toEqual([]);
  });

  it("keeps another account's consent and unsent progress", async () => {
    await deleteAccountWithStoredData();

    expect(await listKeysOfAccount(otherUser)).toEqual([
      consentSetting.key,
      pendingProgressSetting.key,
    ]);
  });
});

it('keeps the session when a 401 overtakes the reply to a password change', async () => {
  const server = createCourseServer();
  let sendGrant;
  server.on('put', '/me/password', () => {
    server.revokeToken(STORED_TOKEN);
    return new Promise((resolve) => (sendGrant = () => resolve({ token: 'rotated', user })));
  });
  await launchApp({ server, user, initialUrl: '/change-password' });
  await fillFields({ 'Contraseña actual': 'old', 'Contraseña nueva': 'a newer password' });
  await pressButton('Guardar contraseña');

  await act(async () => server.setOffline(true));
  await act(async () => server.setOffline(false));

  expect(screen.queryByText('Necesitas tu cuenta')).toBeNull();
  await act(async () => sendGrant());
  expect(await screen.findByText('Cambiamos tu contraseña.')).toBeOnTheScreen();
});
