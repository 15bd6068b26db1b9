import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpGarita } from './support/set-up-garita';

const garita = setUpGarita();

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const waitForHome = (page) => page.getByRole('tab', { name: 'Inicio', selected: true }).waitFor();

test('acceptance 1: the disclaimer leads to Home and does not return on relaunch', async () => {
  const page = await garita.openApp({ isOnboarded: false });
  for (const slideNumber of [1, 2, 3]) {
    await page.getByLabel(`Página ${slideNumber} de 3`).waitFor();
    await pressButton(page, 'Continuar');
  }
  await pressButton(page, 'Entendido');
  await pressButton(page, 'Activar notificaciones');
  await waitForHome(page);

  await page.reload();

  await waitForHome(page);
  assert.equal(await page.getByRole('button', { name: 'Entendido' }).count(), 0);
});

test('a link opened on a fresh install waits behind the disclaimer', async () => {
  const page = await garita.openApp({ isOnboarded: false, path: '/calendar' });
  await pressButton(page, 'Saltar');
  assert.equal(await page.getByRole('tab').count(), 0);

  await pressButton(page, 'Entendido');
  await pressButton(page, 'Ahora no');

  await page.getByRole('tab', { name: 'Calendario', selected: true }).waitFor();
});

test('an unknown address offers the way to Home', async () => {
  const page = await garita.openApp({ path: '/no-existe' });

  await pressButton(page, 'Ir al inicio');

  await waitForHome(page);
});
