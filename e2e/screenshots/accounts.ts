import type { Page } from 'playwright-core';

import { fillFields, pressButton } from '../support/forms';
import { setOffline } from '../support/network';
import type { Scene } from '../support/scene';

async function scrollToEnd(page: Page): Promise<void> {
  await page.getByText(/^Garita \d/).scrollIntoViewIfNeeded();
}

async function submitForm(
  page: Page,
  values: Record<string, string>,
  button: string,
): Promise<void> {
  await fillFields(page, values);
  await pressButton(page, button);
  await page.getByRole('alert').first().waitFor();
}

const profile = { path: '/profile', login: 'reader' } as const;

export const scenes: Scene[] = [
  { name: 'profile-guest', path: '/profile' },
  { name: 'profile-reader', ...profile },
  { name: 'profile-end', ...profile, prepare: scrollToEnd },
  {
    name: 'profile-premium-offline',
    path: '/profile',
    login: 'premium',
    async prepare(page) {
      await page.getByText(/^(Vence|Se renueva) el/).waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'profile-long-name',
    path: '/profile',
    login: 'new',
    async prepare(page) {
      await pressButton(page, /^Nombre/);
      await fillFields(page, {
        Nombre: 'María de los Ángeles Rodríguez-Santiago de la Concepción',
      });
      await pressButton(page, 'Guardar');
      await page.getByRole('heading', { name: 'María' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'name', ...profile, prepare: (page) => pressButton(page, /^Nombre/) },
  { name: 'appearance', ...profile, prepare: (page) => pressButton(page, /^Apariencia/) },
  { name: 'disclaimer', ...profile, prepare: (page) => pressButton(page, 'Aviso de riesgo') },
  { name: 'sign-out', ...profile, prepare: (page) => pressButton(page, 'Cerrar sesión') },
  { name: 'sign-in', path: '/profile', prepare: (page) => pressButton(page, 'Guardados') },
  {
    name: 'sign-in-refused',
    path: '/sign-in',
    prepare: (page) =>
      submitForm(page, { Correo: 'ana@example.com', Contraseña: 'equivocada' }, 'Iniciar sesión'),
  },
  {
    name: 'sign-in-offline',
    path: '/sign-in',
    async prepare(page) {
      await fillFields(page, { Correo: 'ana@example.com', Contraseña: 'mi contraseña' });
      await setOffline(page, true);
      await pressButton(page, 'Iniciar sesión');
    },
  },
  { name: 'sign-up', path: '/sign-up' },
  {
    name: 'sign-up-invalid',
    path: '/sign-up',
    prepare: (page) => submitForm(page, { Correo: 'ana', Contraseña: 'corta' }, 'Crear cuenta'),
  },
  { name: 'reset-email', path: '/reset-password' },
  {
    name: 'reset-code',
    path: '/reset-password',
    async prepare(page, garita) {
      await fillFields(page, { Correo: (await garita.createAccount()).email });
      await pressButton(page, 'Enviar código');
      await pressButton(page, 'Enviar otro código');
      await page.getByText('Enviamos otro código').waitFor();
    },
  },
  { name: 'change-password', path: '/change-password', login: 'reader' },
  { name: 'change-password-guest', path: '/change-password' },
  { name: 'delete', path: '/delete-account', login: 'premium' },
  { name: 'delete-guest', path: '/delete-account' },
  {
    name: 'delete-refused',
    path: '/delete-account',
    login: 'new',
    prepare: (page) => submitForm(page, { Contraseña: 'equivocada' }, 'Eliminar mi cuenta'),
  },
  { name: 'web-terms', consolePath: '/legal/terms' },
  { name: 'web-privacy', consolePath: '/legal/privacy' },
  { name: 'web-delete', consolePath: '/account/delete' },
  { name: 'web-reset', consolePath: '/account/reset-code' },
  { name: 'console-users', consolePath: '/console/user/list' },
  { name: 'console-legal-page', consolePath: '/console/legal-page/edit/terms' },
];
