import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { fillFields, pressButton } from './support/forms';
import { setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const NEW_PASSWORD = 'una contraseña nueva';

const garita = setUpGarita();

const waitForText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const waitForGuestProfile = (page: Page) => waitForText(page, 'Saca más de Garita');
const readToken = (page: Page) => page.evaluate(() => localStorage.getItem('garita.token'));
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function isTokenRevoked(token: string | null): Promise<boolean> {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${garita.apiUrl}/me`, { headers })).status === 401;
}

async function signOut(page: Page): Promise<void> {
  await pressButton(page, 'Cerrar sesión');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cerrar sesión' }).click();
  await waitForGuestProfile(page);
}

async function readMailedCode(recipient: string): Promise<string> {
  const uploadDirectory = await garita.server.runCommand('printenv', 'GARITA_UPLOAD_DIRECTORY');
  const mailDirectory = path.join(uploadDirectory.trim(), 'mail');
  return waitUntil(`${recipient} has a code`, async () => {
    const names = await readdir(mailDirectory).catch(() => []);
    const mails = await Promise.all(
      names.map((name) => readFile(path.join(mailDirectory, name), 'utf8')),
    );
    return mails.find((mail) => mail.includes(recipient))?.match(/\\n(\d{6})\\n/)?.[1];
  });
}

function findArticleId(isPremium: boolean): Promise<string> {
  return garita.server.runSql(
    `SELECT id FROM articles WHERE is_premium = ${isPremium} AND status = 'published'
     ORDER BY published_at DESC LIMIT 1`,
  );
}

test('a guest who saves an article signs up and finds it saved', async () => {
  const page = await garita.openApp({ path: `/articles/${await findArticleId(false)}` });

  await pressButton(page, 'Guardar artículo');
  await pressButton(page, 'Crear cuenta');
  await waitForText(page, 'Crea tu cuenta');
  await fillFields(page, { Correo: `${randomUUID()}@example.com`, Contraseña: NEW_PASSWORD });
  await pressButton(page, 'Crear cuenta');

  await page.getByRole('button', { name: 'Quitar de guardados' }).waitFor();
});

test('a sign-in corrects a wrong password and lasts across a relaunch', async () => {
  const { email, password } = await garita.createAccount();
  const page = await garita.openApp({ path: '/profile' });
  await pressButton(page, 'Iniciar sesión');
  await fillFields(page, { Correo: ` ${email.toUpperCase()} `, Contraseña: 'equivocada' });
  await pressButton(page, 'Iniciar sesión');
  await waitForText(page, 'El correo o la contraseña no coinciden.');

  await fillFields(page, { Contraseña: password });
  await pressButton(page, 'Iniciar sesión');
  await page.waitForURL('/profile');
  await page.reload();

  await waitForText(page, email);
});

test('a mailed code resets a forgotten password', async () => {
  const { email } = await garita.createAccount();
  const page = await garita.openApp({ path: '/profile' });
  await pressButton(page, 'Iniciar sesión');
  await fillFields(page, { Correo: email });
  await pressButton(page, 'Olvidé mi contraseña');
  await pressButton(page, 'Enviar código');

  await fillFields(page, { Código: await readMailedCode(email), 'Contraseña nueva': NEW_PASSWORD });
  await pressButton(page, 'Guardar contraseña');

  await page.waitForURL('/profile');
  assert.ok(await garita.createToken({ email, password: NEW_PASSWORD }));
});

test('a member who forgot the current password resets it and returns to Profile', async () => {
  const login = await garita.createAccount();
  const page = await garita.openApp({ path: '/profile', login });
  await pressButton(page, 'Cambiar contraseña');
  await pressButton(page, 'Olvidé mi contraseña');
  await pressButton(page, 'Enviar código');

  const code = await readMailedCode(login.email);
  await fillFields(page, { Código: code, 'Contraseña nueva': NEW_PASSWORD });
  await pressButton(page, 'Guardar contraseña');

  await page.waitForURL('/profile');
  assert.equal(await isTokenRevoked(await readToken(page)), false);
});

test('a password change keeps this phone signed in and signs the other out', async () => {
  const login = await garita.createAccount();
  const otherPage = await garita.openApp({ path: '/profile', login });
  const page = await garita.openApp({ path: '/profile', login });

  await pressButton(page, 'Cambiar contraseña');
  await fillFields(page, { 'Contraseña actual': login.password, 'Contraseña nueva': NEW_PASSWORD });
  await pressButton(page, 'Guardar contraseña');
  await waitForText(page, 'Cambiamos tu contraseña.');
  await otherPage.reload();

  await waitForGuestProfile(otherPage);
  assert.equal(await isTokenRevoked(await readToken(page)), false);
});

test('sign-out revokes the token and leaves no premium body on the phone', async () => {
  const articleId = await findArticleId(true);
  const bodyEnding = await garita.server.runSql(
    `SELECT substring(body FROM '([^<>"\n]{30})</[^<]*>$') FROM articles WHERE id = '${articleId}'`,
  );
  const page = await garita.openApp({ path: `/articles/${articleId}`, login: 'premium' });
  const hasBody = async () => (await readStorage(page)).includes(bodyEnding);
  await waitUntil('the body is cached', hasBody);
  const token = await readToken(page);

  await page.goto('/profile');
  await signOut(page);

  await waitUntil('the token is revoked', () => isTokenRevoked(token));
  assert.equal(bodyEnding.length, 30);
  assert.equal(await hasBody(), false);
});

test('a sign-out made offline revokes the token when the network returns', async () => {
  const page = await garita.openApp({ path: '/profile', login: 'new' });
  const token = await readToken(page);
  await setOffline(page, true);
  await signOut(page);

  await setOffline(page, false);

  await waitUntil('the token is revoked', () => isTokenRevoked(token));
});

test('deleting the account asks for the password and removes the user', async () => {
  const login = await garita.createAccount();
  const page = await garita.openApp({ path: '/profile', login });
  await pressButton(page, 'Eliminar cuenta');
  await fillFields(page, { Contraseña: 'equivocada' });
  await pressButton(page, 'Eliminar mi cuenta');
  await waitForText(page, 'La contraseña no es correcta.');

  await fillFields(page, { Contraseña: login.password });
  await pressButton(page, 'Eliminar mi cuenta');

  await waitForGuestProfile(page);
  await assert.rejects(garita.createToken(login), /invalid_credentials/);
});

test('the web page deletes an account without the app', async () => {
  const login = await garita.createAccount();
  const page = await garita.browser.newPage();
  await page.goto(`${garita.apiUrl}/account/delete`);

  await fillFields(page, { Correo: login.email, Contraseña: login.password });
  await page.getByRole('checkbox').check();
  await pressButton(page, 'Eliminar mi cuenta');

  await waitForText(page, 'Cuenta eliminada');
  await assert.rejects(garita.createToken(login), /invalid_credentials/);
});
