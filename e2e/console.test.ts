import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpGarita } from './support/set-up-garita';

const garita = setUpGarita();

const ENGLISH_BROWSER = { locale: 'en-US' };

async function startLessonRemoval(title: string) {
  const page = await garita.openConsole('/console/lesson/list');
  await page.getByRole('row', { name: title }).getByRole('button', { name: 'Eliminar' }).click();
  return { page, dialog: page.getByRole('dialog', { name: `¿Eliminar «${title}»?` }) };
}

test('a confirmed removal deletes the record', async () => {
  const { page, dialog } = await startLessonRemoval('Tu plan de trading');

  await dialog.getByRole('button', { name: 'Eliminar' }).click();

  await page.getByText('Cambios guardados.').waitFor();
  assert.equal(await page.getByRole('link', { name: 'Tu plan de trading' }).count(), 0);
});

test('a dismissed removal keeps the record', async () => {
  const { page, dialog } = await startLessonRemoval('Apalancamiento y margen');

  await dialog.getByRole('button', { name: 'Volver' }).click();
  await page.reload();

  await page.getByRole('link', { name: 'Apalancamiento y margen' }).waitFor();
});

test('a missing file is reported in Spanish in an English browser', async () => {
  const page = await garita.openConsole('/console/calendar-import', ENGLISH_BROWSER);

  await page.getByRole('button', { name: 'Ver vista previa' }).click();

  await page.getByText('Elige un archivo.').waitFor();
});

test('a typed time is shown in Spanish, whatever the zone of the browser', async () => {
  const page = await garita.openConsole('/console/mentorship-session/create', {
    ...ENGLISH_BROWSER,
    timezoneId: 'Asia/Tokyo',
  });

  await page.getByLabel('Inicio').fill('2099-01-04T19:00');
  await page.getByLabel('Tema').focus();

  await page.getByText(/4 ene 2099, 7:00/).waitFor();
});

test('an editor signs out from the menu on a phone', async () => {
  const page = await garita.openConsole('/console', { viewport: { width: 360, height: 740 } });

  await page.getByRole('button', { name: 'Menú' }).click();
  await page.getByRole('button', { name: 'Cerrar sesión' }).click();

  await page.getByRole('heading', { name: 'Consola editorial' }).waitFor();
});
