import { test } from 'node:test';

import { setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const garita = setUpGarita();

test('the glossary is searchable offline after one visit to Home', async () => {
  const page = await garita.openApp();
  await waitUntil('the glossary is stored', () =>
    page.evaluate(() => Object.keys(localStorage).some((key) => key.includes('glossary'))),
  );

  await setOffline(page, true);
  await page.goto('/glossary');
  await page.getByRole('searchbox').fill('prepa');

  await page.getByRole('button', { name: /^AEE/ }).waitFor();
});

test('an underlined term in an article opens its definition', async () => {
  const [{ items: articles }, { items: entries }] = await Promise.all([
    garita.requestApi('GET', '/articles?kind=technical'),
    garita.requestApi('GET', '/glossary'),
  ]);
  const page = await garita.openApp({ path: `/articles/${articles[0].id}`, login: 'premium' });
  const term = page.frameLocator('iframe').last().locator('a[data-term-id]').first();
  const termId = await term.getAttribute('data-term-id');

  await term.click();

  await page.getByText(entries.find(({ id }) => id === termId).definition).waitFor();
});

test('a term added in the console appears in the app', async () => {
  const consolePage = await garita.openConsole('/console/glossary-term/create');
  await consolePage.getByLabel('Término').fill('Contango');
  await consolePage.getByLabel('Definición').fill('Los futuros cuestan más que el contado.');
  await consolePage.getByRole('button', { name: 'Guardar', exact: true }).click();
  await consolePage.getByText('Cambios guardados.').waitFor();

  const page = await garita.openApp({ path: '/glossary' });
  await page.getByRole('searchbox').fill('contango');

  await page.getByText('Los futuros cuestan más que el contado.').waitFor();
});
