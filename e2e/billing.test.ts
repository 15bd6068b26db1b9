import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { addYears } from 'date-fns/addYears';

import { failRequests, setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { clearStoreAccount, purchasePlan, selectStoreOption } from './support/store';

const garita = setUpGarita();

beforeEach(() => clearStoreAccount(garita));

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const waitForButton = (page, name) => page.getByRole('button', { name }).waitFor();
const waitForSuccess = (page) => page.getByRole('heading', { name: 'Ya eres Premium' }).waitFor();

async function signIn(page, { email, password }) {
  await page.getByLabel('Correo').fill(email);
  await page.getByLabel('Contraseña', { exact: true }).fill(password);
  await pressButton(page, 'Iniciar sesión');
}

async function getTier(login) {
  const token = await garita.createToken(login);
  return (await garita.requestApi<{ tier: string }>('GET', '/me/entitlement', { token })).tier;
}

/** Buys the yearly plan with a new account, on a phone of its own. */
async function createSubscriber() {
  const login = await garita.createAccount();
  const page = await garita.openApp({ path: '/paywall', login });
  await purchasePlan(page, 'Anual');
  await waitForSuccess(page);
  return { login, page };
}

test('acceptance 6: the yearly plan unlocks the hub and Profile shows the expiry', async () => {
  const page = await garita.openApp({ path: '/profile', login: 'new' });
  const expectedDate = addYears(new Date(), 1).toLocaleDateString('es', {
    dateStyle: 'long',
    timeZone: 'America/Puerto_Rico',
  });

  await pressButton(page, 'Hazte Premium');
  await purchasePlan(page, 'Anual');
  await pressButton(page, 'Continuar');

  await pressButton(page, `Premium anual Se renueva el ${expectedDate}`);
  await waitForButton(page, 'Módulos del curso');
});

test('acceptance 7: a member who reinstalls, signs in and restores is premium', async () => {
  const { login } = await createSubscriber();
  const page = await garita.openApp({ path: '/profile' });
  await pressButton(page, 'Iniciar sesión');
  await signIn(page, login);

  await pressButton(page, 'Restaurar compras');

  await page.getByText('Restauramos tu suscripción.').waitFor();
  await waitForButton(page, 'Premium anual');
});

test("another account cannot restore a member's subscription", async () => {
  await createSubscriber();
  const page = await garita.openApp({ path: '/paywall', login: 'new' });

  await pressButton(page, 'Restaurar');

  await page.getByText('Esta suscripción pertenece a otra cuenta').waitFor();
});

test('a new account restores the subscription of a deleted account', async () => {
  const { login } = await createSubscriber();
  const token = await garita.createToken(login);
  await garita.requestApi('DELETE', '/me', { token, body: { password: login.password } });
  const page = await garita.openApp({ path: '/paywall', login: 'new' });

  await pressButton(page, 'Restaurar');

  await waitForSuccess(page);
});

test('a guest signs in, buys, and returns to the unlocked article', async () => {
  const login = await garita.createAccount();
  const feed = await garita.requestApi<{ items: { id: string; isPremium: boolean }[] }>(
    'GET',
    '/articles',
  );
  const articlePath = `/articles/${feed.items.find(({ isPremium }) => isPremium)?.id}`;
  const page = await garita.openApp({ path: articlePath });
  const lock = page.getByRole('button', { name: 'Sigue leyendo con Premium' });

  await lock.click();
  await purchasePlan(page, 'Mensual');
  await signIn(page, login);
  await pressButton(page, 'Continuar');

  await page.waitForURL(`**${articlePath}`);
  await waitForButton(page, 'Preguntar al asistente');
  await lock.waitFor({ state: 'detached' });
});

test("a failed purchase shows the store's reason and changes nothing", async () => {
  const login = await garita.createAccount();
  const page = await garita.openApp({ path: '/paywall', login });
  await selectStoreOption(page, 'La compra falla');

  await purchasePlan(page, 'Anual');

  await page.getByText('Tu banco rechazó el pago.').waitFor();
  assert.equal(await getTier(login), 'free');
});

test('a pending purchase unlocks when the store approves it', async () => {
  const page = await garita.openApp({ path: '/paywall', login: 'new' });
  await selectStoreOption(page, 'La compra queda pendiente');
  await purchasePlan(page, 'Anual');
  await page.getByText('Compra pendiente.').waitFor();

  await selectStoreOption(page, 'Aprobar las compras pendientes');

  await waitForSuccess(page);
});

test('a receipt that did not reach the server is sent at the next launch', async () => {
  const page = await garita.openApp({ path: '/paywall', login: 'new' });
  await failRequests(page, garita, '/billing/receipts');
  await purchasePlan(page, 'Anual');
  await page.getByText('Falta confirmar tu compra.').waitFor();
  await page.unrouteAll();

  await page.reload();

  await waitForSuccess(page);
});

test('an expired purchase restores nothing', async () => {
  const { page } = await createSubscriber();
  await selectStoreOption(page, 'Vencer las suscripciones');

  await pressButton(page, 'Restaurar');

  await page.getByText('no tiene ninguna suscripción activa').waitFor();
});

test('a cached entitlement expires while offline', async () => {
  const page = await garita.openApp({
    path: '/profile',
    login: 'premium',
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await waitForButton(page, 'Premium anual');
  await setOffline(page, true);

  await page.clock.setSystemTime(addYears(new Date(), 2));
  await page.clock.fastForward('01:00:00');

  await waitForButton(page, 'Vuelve a Premium');
});

test("an editor's complimentary grant shows in Profile", async () => {
  const login = await garita.createAccount();
  const year = new Date().getFullYear() + 1;
  const consolePage = await garita.openConsole('/console/complimentary-grant/create');
  await consolePage.getByLabel('Correo de la cuenta').fill(login.email);
  await consolePage.getByLabel('Último día').fill(`${year}-03-15`);
  await consolePage.getByLabel('Motivo').fill('Sorteo');
  await pressButton(consolePage, 'Guardar');
  await consolePage.getByText('Cambios guardados.').waitFor();

  const page = await garita.openApp({ path: '/profile', login });

  await waitForButton(page, `Premium de cortesía Vence el 15 de marzo de ${year}`);
});
