import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Page } from 'playwright-core';

import { fillArticleForm, publishArticle } from './support/article-form';
import type { AppOptions } from './support/garita';
import { getPushState, insertCpiEvent, presetPushState } from './support/push';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const MINUTE_MS = 60_000;

const garita = setUpGarita();

const getBell = (page: Page) => page.getByRole('switch', { name: 'Recordatorio: IPC de EE. UU.' });
const getBanner = (page: Page, title: string) =>
  page.getByRole('button', { name: `Notificación: ${title}` });

function openAppWithPermission(options: AppOptions) {
  return garita.openApp({
    ...options,
    beforeLoad: (page) => presetPushState(page, { permission: 'granted' }),
  });
}

async function waitForRegistration(page: Page, expectedDeviceCount = 1) {
  await waitUntil(`the token is registered ${expectedDeviceCount} times`, async () => {
    const { token } = await getPushState(page);
    const statement = `SELECT count(*) FROM device_tokens WHERE token = '${token}'`;
    return Number(await garita.server.runSql(statement)) === expectedDeviceCount;
  });
}

function waitForAccountReminder(eventId: string) {
  return waitUntil('the account has the reminder', () =>
    garita.server.runSql(`SELECT 1 FROM event_reminders WHERE event_id = '${eventId}'`),
  );
}

async function getEventTimestamp(eventId: string) {
  const { event } = await garita.requestApi<{ event: { datetimeUtc: string } }>(
    'GET',
    `/calendar/events/${eventId}`,
  );
  return Date.parse(event.datetimeUtc);
}

function waitForTrigger(page: Page, expectedTimestamp: number) {
  return waitUntil('the reminder is scheduled', async () => {
    const { scheduled } = await getPushState(page);
    return scheduled.length === 1 && scheduled[0]?.timestamp === expectedTimestamp;
  });
}

async function releaseInConsole(eventId: string, actual: string) {
  const editorPage = await garita.openConsole(`/console/releases/${eventId}`);
  await editorPage.keyboard.type(actual);
  await editorPage.keyboard.press('Enter');
}

async function waitForFocusedRow(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Calendario', selected: true }).waitFor();
  const row = page.getByRole('button', { name }).and(page.locator('[aria-selected=true]'));
  await waitUntil('the row is inside the viewport', async () => {
    const box = await row.boundingBox();
    return box && box.y > 0 && box.y + box.height < (page.viewportSize()?.height ?? 0);
  });
}

test('acceptance 8: a CPI release pushes, and the tap opens the Calendar at its actual', async () => {
  const page = await openAppWithPermission({
    login: 'new',
    settings: { calendarFilter: { minImportance: 3, countries: ['JP'] } },
  });
  await page.getByRole('button', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: /^Alertas/ }).click();
  const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('radio', { name: /^Media/ }).click();
  assert.equal((await (await saved).json()).minImportance, 2);
  await waitForRegistration(page);

  await releaseInConsole(await insertCpiEvent(garita, 0), '0,4');

  const banner = getBanner(page, 'IPC de EE. UU.: 0.4%');
  await banner.filter({ hasText: 'Por encima del consenso de 0.3%' }).click();
  await waitForFocusedRow(page, /^IPC mensual.*Actual 0\.4%/);
});

test('a tap that launches the app opens the Calendar at the actual', async () => {
  const page = await openAppWithPermission({ login: 'new' });
  await waitForRegistration(page);
  await releaseInConsole(await insertCpiEvent(garita, -2), '0.2');
  await getBanner(page, 'IPC de EE. UU.: 0.2%').waitFor();

  await page.getByRole('button', { name: 'Menú de desarrollo' }).click();
  await page.getByRole('button', { name: /^Abrir con la app cerrada/ }).click();

  await waitForFocusedRow(page, /^IPC mensual.*Actual 0\.2%/);
});

for (const kind of ['Pre-Market', 'Cierre']) {
  test(`a published ${kind} pushes to a reader who opted in, and the tap opens it`, async () => {
    const page = await openAppWithPermission({ login: 'premium' });
    await waitForRegistration(page);
    const editorPage = await fillArticleForm(garita, `Informe de ${kind}`, { kind });
    await editorPage.keyboard.type('El dólar sigue firme.');

    await publishArticle(editorPage);

    await getBanner(page, `${kind}: Informe de ${kind}`).click();
    await page.frameLocator('iframe').first().getByText('sigue firme').waitFor();
  });
}

test('acceptance 9: the bell on an event in 20 minutes fires 15 minutes before it', async () => {
  const eventId = await insertCpiEvent(garita, 20);
  const triggerTimestamp = (await getEventTimestamp(eventId)) - 15 * MINUTE_MS;
  const page = await garita.openApp({ path: `/events/${eventId}` });

  await getBell(page).click();
  await page.getByText('Te avisamos 15 minutos antes.').waitFor();
  await waitForTrigger(page, triggerTimestamp);
  assert.deepEqual((await getPushState(page)).delivered, []);
  await page.clock.setSystemTime(triggerTimestamp);

  await getBanner(page, 'IPC de EE. UU.').filter({ hasText: 'En 15 minutos' }).click();
  await waitForFocusedRow(page, /^IPC mensual/);
});

test('moving an event in the console reschedules its reminder and pushes the new time', async () => {
  const eventId = await insertCpiEvent(garita, 200);
  const page = await openAppWithPermission({ login: 'new', path: `/events/${eventId}` });
  await getBell(page).click();
  await waitForAccountReminder(eventId);
  await waitForRegistration(page);

  const editorPage = await garita.openConsole(`/console/economic-event/edit/${eventId}`);
  await editorPage.getByLabel('Fecha y hora').fill('2099-03-04T10:30');
  await editorPage.getByLabel('Consenso').press('Enter');

  await getBanner(page, 'IPC de EE. UU.: cambio de hora')
    .filter({ hasText: /4 de marzo, 10:30/ })
    .waitFor();
  await waitForTrigger(page, Date.parse('2099-03-04T10:15-04:00'));
});

test("a guest's reminder joins the account at sign-in", async () => {
  const eventId = await insertCpiEvent(garita, 300);
  const { email, password } = await garita.createAccount();
  const page = await garita.openApp({ path: `/events/${eventId}` });
  await getBell(page).click();
  await page.getByText('Te avisamos 15 minutos antes.').waitFor();

  await page.goto('/sign-in');
  await page.getByLabel('Correo').fill(email);
  await page.getByLabel('Contraseña', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Iniciar sesión' }).click();

  await waitForAccountReminder(eventId);
});

test('a bell set while notifications are denied works once Profile allows them', async () => {
  const eventId = await insertCpiEvent(garita, 400);
  const page = await garita.openApp({
    path: `/events/${eventId}`,
    beforeLoad: (newPage) => presetPushState(newPage, { permission: 'denied' }),
  });
  await getBell(page).click();
  await page.getByText(/Activa las notificaciones/).waitFor();

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Abrir ajustes' }).click();

  await page.getByText('Notificaciones desactivadas').waitFor({ state: 'hidden' });
  await waitForTrigger(page, (await getEventTimestamp(eventId)) - 15 * MINUTE_MS);
});

test('signing out removes the device token', async () => {
  const page = await openAppWithPermission({ login: 'new', path: '/profile' });
  await waitForRegistration(page);

  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await page.getByRole('button', { name: 'Cerrar sesión' }).last().click();

  await waitForRegistration(page, 0);
});
