import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const garita = setUpGarita();

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function sendTicket(page, subject, message) {
  await page.getByRole('textbox', { name: 'Asunto' }).fill(subject);
  await page.getByRole('textbox', { name: 'Mensaje' }).fill(message);
  await pressButton(page, 'Enviar');
}

test('acceptance 12: five characters are blocked, and twenty create an open ticket', async () => {
  const page = await garita.openApp({ path: '/premium', login: 'premium' });
  await pressButton(page, 'Soporte');
  await pressButton(page, 'Escribir a soporte');

  await sendTicket(page, 'Primera duda', 'a'.repeat(5));
  await page.getByText('Escribe al menos 10 caracteres.').waitFor();
  await sendTicket(page, 'Primera duda', 'a'.repeat(20));

  await page.getByRole('heading', { name: 'Primera duda' }).waitFor();
  await page.getByText('Abierta', { exact: true }).waitFor();
});

test("an editor's reply reaches the member", async () => {
  const page = await garita.openApp({ path: '/support/new', login: 'premium' });
  await sendTicket(page, 'Duda sobre el swap', '¿Cuándo se cobra el swap?');
  await page.getByRole('heading', { name: 'Duda sobre el swap' }).waitFor();
  const editorPage = await garita.openConsole('/console/support-ticket/list');

  await editorPage.getByRole('link', { name: 'Duda sobre el swap' }).click();
  await editorPage.getByLabel('Respuesta').fill('Cada día a las 5 de la tarde.');
  await editorPage.getByRole('button', { name: 'Guardar', exact: true }).click();
  await editorPage.getByText('Cambios guardados.').waitFor();
  await page.reload();

  await page.getByText('Cada día a las 5 de la tarde.').waitFor();
});

test('a lesson completed offline reaches the server after a relaunch online', async () => {
  const page = await garita.openApp({ path: '/premium', login: 'premium' });
  await page.getByText('0 de 12').waitFor();
  await setOffline(page, true);
  await pressButton(page, 'Empezar');
  await page.frameLocator('iframe').getByText('Tres familias de pares').waitFor();
  await pressButton(page, 'Completar y seguir');
  await page.getByText('Lección 2 de 12').waitFor();

  await page.reload();
  await setOffline(page, false);

  const token = await garita.createToken('premium');
  await waitUntil('the server holds the progress', async () => {
    const progress = await garita.requestApi('GET', '/course/progress', { token });
    return progress.items.length === 1;
  });
});

test("a member plays a lesson's video", async () => {
  const page = await garita.openApp({ path: '/course', login: 'premium' });
  await pressButton(page, 'Pips, lotes y spread');

  await pressButton(page, 'Reproducir el video');

  await page.waitForFunction(() => document.querySelector('video')?.duration > 0);
  assert.equal(await page.locator('video').evaluate((video) => Math.round(video.duration)), 8);
});
