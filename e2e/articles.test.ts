import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fillArticleForm, publishArticle } from './support/article-form';
import { setOffline, setServerUnreachable } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const garita = setUpGarita();

const LEAD_TITLE = 'El oro espera la inflación cerca de su máximo del mes';
const PREMIUM_TITLE = 'Qué mirar en las minutas de la Fed';
const PREMIUM_TEXT = 'Cuenta las voces';

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const waitForBody = (page, text) => page.frameLocator('iframe').first().getByText(text).waitFor();
const waitForOfflineBanner = (page) =>
  page.getByText('Sin conexión · actualizado').filter({ visible: true }).first().waitFor();

async function findArticle(title) {
  const { items } = await garita.requestApi('GET', `/articles?query=${encodeURIComponent(title)}`);
  return items.find((article) => article.title === title);
}

function waitUntilStored(page, text) {
  return waitUntil(`the app has stored "${text}"`, () =>
    page.evaluate((part) => Object.values(localStorage).some((row) => row.includes(part)), text),
  );
}

test('acceptance 2: a free user sees the teaser and the lock, which opens the Paywall', async () => {
  const page = await garita.openApp({ login: 'reader' });
  await pressButton(page, PREMIUM_TITLE);
  await page.getByText((await findArticle(PREMIUM_TITLE)).summary).waitFor();
  assert.equal(await page.locator('iframe').count(), 0);

  await pressButton(page, 'Sigue leyendo con Premium');

  await page.getByRole('button', { name: 'Suscribirme' }).waitFor();
});

test('a purchase returns to the article, unlocked', async () => {
  const { id } = await findArticle(PREMIUM_TITLE);
  const page = await garita.openApp({ login: 'new', path: `/articles/${id}` });
  await pressButton(page, 'Ver planes');

  await pressButton(page, 'Suscribirme');
  await pressButton(page, 'Continuar');

  await waitForBody(page, PREMIUM_TEXT);
});

test('acceptance 10: news shows from cache offline, with a body that was never opened', async () => {
  const page = await garita.openApp();
  await waitUntilStored(page, 'El primer movimiento engaña');

  await setOffline(page, true);
  await page.reload();

  await waitForOfflineBanner(page);
  await pressButton(page, LEAD_TITLE);
  await waitForBody(page, 'El primer movimiento engaña');
});

test('the latest pre-market opens with the server unreachable after one visit to Home', async () => {
  const page = await garita.openApp();
  await waitUntilStored(page, 'pide confirmación');

  await setServerUnreachable(page, garita, true);
  await page.reload();
  await page.getByRole('tab', { name: 'Análisis' }).click();

  await page.getByText('pide confirmación').waitFor();
  await waitForOfflineBanner(page);
});

test('search finds an accented word typed without its accent', async () => {
  const page = await garita.openApp({ path: '/search' });

  await page.getByRole('searchbox').fill('inflacion subyacente');

  await page.getByRole('button', { name: 'Inflación subyacente: el dato' }).waitFor();
});

test('an underlined term opens its definition', async () => {
  const { id } = await findArticle(LEAD_TITLE);
  const page = await garita.openApp({ path: `/articles/${id}` });

  await page.frameLocator('iframe').first().getByRole('button', { name: 'spread' }).click();

  await page.getByRole('heading', { name: 'Spread' }).waitFor();
});

test('scrolling Home reaches the oldest article', async () => {
  const { items } = await garita.requestApi('GET', '/articles?limit=50');
  const page = await garita.openApp();
  await page.getByText(LEAD_TITLE).hover();

  await waitUntil('the oldest article is rendered', async () => {
    await page.mouse.wheel(0, 700);
    return page.getByText(items.at(-1).title).isVisible();
  });
});

test('a guest who bookmarks signs in, and later reads the bookmark offline', async () => {
  const { email, password } = await garita.createAccount();
  const { id, title } = await findArticle('Por qué la compra cuesta más en una isla');
  const page = await garita.openApp({ path: `/articles/${id}` });
  await pressButton(page, 'Guardar artículo');
  await page.getByLabel('Correo').fill(email);
  await page.getByLabel('Contraseña', { exact: true }).fill(password);
  await pressButton(page, 'Iniciar sesión');
  await page.getByRole('button', { name: 'Quitar de guardados' }).waitFor();
  await waitUntilStored(page, 'Las capas del precio');

  await setOffline(page, true);
  await page.goto('/bookmarks');
  await pressButton(page, title);

  await waitForBody(page, 'Las capas del precio');
});

test('an editor publishes with a cover, and a reader reads it online and offline', async () => {
  const title = 'La plata acompaña al oro';
  const page = await garita.openApp();
  await page.getByText(LEAD_TITLE).waitFor();
  const editor = await fillArticleForm(garita, title);
  await editor.keyboard.type('Un párrafo escrito en la consola.');
  await editor.getByLabel('Portada').setInputFiles('assets/icon.png');

  await publishArticle(editor);

  await pressButton(page, 'Nuevos artículos');
  const cover = page.getByRole('button', { name: title }).locator('img[src$="full.jpg"]');
  await waitUntil('the cover has loaded', () => cover.evaluate((image) => image.naturalWidth));
  await waitUntilStored(page, 'Un párrafo escrito en la consola.');
  await setOffline(page, true);
  await page.reload();
  await pressButton(page, title);
  await waitForBody(page, 'Un párrafo escrito en la consola.');
});

test('a heading typed in the console becomes a section of the briefing', async () => {
  const editor = await fillArticleForm(garita, 'Cierre de prueba', { kind: 'Cierre' });
  await editor.getByTitle('Subtítulo').click();
  await editor.keyboard.type('Claves\nEl dólar cerró firme.\n\nUn segundo párrafo.');
  await publishArticle(editor);

  const page = await garita.openApp({ path: '/analysis' });
  await page.getByRole('tab', { name: 'Cierre' }).click();

  await page.getByRole('heading', { name: 'Claves' }).waitFor();
  await page.getByText('El dólar cerró firme.', { exact: true }).waitFor();
});

test('saving an article again in the console keeps its body', async () => {
  const { id } = await findArticle(LEAD_TITLE);
  const before = await garita.requestApi('GET', `/articles/${id}`);
  const editor = await garita.openConsole(`/console/articles/${id}`);
  await editor.locator('trix-editor').click();
  await editor.keyboard.type('x');
  await editor.keyboard.press('Backspace');

  await pressButton(editor, 'Guardar cambios');
  await editor.getByText('Artículo publicado.').waitFor();

  const after = await garita.requestApi('GET', `/articles/${id}`);
  assert.equal(after.body, before.body.replaceAll('\n', ''));
});

test('the worker publishes a scheduled article', async () => {
  const title = 'Informe programado';
  const editor = await fillArticleForm(garita, title);
  await editor.keyboard.type('Texto bajo embargo.');
  await editor.getByLabel('Programar para').fill('2099-03-02T08:00');
  await pressButton(editor, 'Programar');
  await editor.getByText('Artículo programado.').waitFor();
  assert.equal(await findArticle(title), undefined);

  await garita.server.runSql("UPDATE articles SET published_at = now() WHERE status = 'scheduled'");

  await waitUntil('the article is listed', () => findArticle(title));
});
