import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  askThroughApi,
  findReleasedEvent,
  submitFirstQuestion,
  submitQuestion,
  waitForAnswer,
} from './support/assistant';
import { setOffline } from './support/network';
import { setUpGarita } from './support/set-up-garita';
import { waitUntil } from './support/wait-until';

const garita = setUpGarita();

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getInput = (page) => page.getByRole('textbox', { name: 'Tu pregunta' });
const getSendButton = (page) => page.getByRole('button', { name: 'Enviar pregunta' });

async function createAccountWithQuestions(questions) {
  const login = await garita.createAccount();
  const token = await garita.createToken(login);
  await Promise.all(questions.map((text) => askThroughApi(garita, token, { text })));
  return { login, token };
}

test('acceptance 5: a sixth question is blocked and the Paywall is offered', async () => {
  const page = await garita.openApp({ path: '/assistant', login: 'new' });
  await submitFirstQuestion(page, '¿Qué es un pip?');
  for (const term of ['el spread', 'un lote', 'el swap', 'el PIB']) {
    await submitQuestion(page, `¿Qué es ${term}?`);
  }
  await page.getByText('Usaste tus 5 preguntas de hoy').waitFor();

  await getInput(page).fill('¿Qué es el IPC?');

  assert.equal(await getSendButton(page).isDisabled(), true);
  await pressButton(page, 'Ver planes Premium');
  await page.getByRole('button', { name: 'Suscribirme' }).waitFor();
});

test('buying from the limit returns to the typed question and unblocks it', async () => {
  const { login } = await createAccountWithQuestions(Array(5).fill('¿Qué es un pip?'));
  const page = await garita.openApp({ path: '/assistant', login });
  await getInput(page).fill('¿Qué es el IPC?');

  await pressButton(page, 'Ver planes Premium');
  await pressButton(page, 'Suscribirme');
  await pressButton(page, 'Continuar');

  await page.getByText('Te quedan 95 preguntas hoy').waitFor();
  await getSendButton(page).click({ trial: true });
  assert.equal(await getInput(page).inputValue(), '¿Qué es el IPC?');
});

test('acceptance 10: the assistant input is disabled in airplane mode', async () => {
  const page = await garita.openApp({ path: '/assistant', login: 'new' });
  await page.getByText('Te quedan 5 preguntas hoy').waitFor();

  await setOffline(page, true);
  await page.reload();

  await page.getByText('El asistente necesita conexión').waitFor();
  assert.equal(await getInput(page).isEditable(), false);
});

test('the assistant input is enabled again when the network returns', async () => {
  const page = await garita.openApp({ path: '/assistant', login: 'new' });
  await page.getByText('Te quedan 5 preguntas hoy').waitFor();
  await setOffline(page, true);
  await page.getByText('El asistente necesita conexión').waitFor();

  await setOffline(page, false);

  await waitUntil('the input is editable', () => getInput(page).isEditable());
});

test('acceptance 11: a deleted conversation stays gone after a relaunch', async () => {
  const { login, token } = await createAccountWithQuestions(['¿Qué es un pip?', '¿Qué es el PIB?']);
  const page = await garita.openApp({ path: '/assistant', login });
  await pressButton(page, 'Conversaciones');

  await pressButton(page, 'Eliminar conversación: ¿Qué es un pip?');
  await pressButton(page, 'Eliminar');
  await page.getByText('¿Qué es un pip?', { exact: true }).waitFor({ state: 'hidden' });
  await page.reload();

  await page.getByText('¿Qué es el PIB?').waitFor();
  assert.equal(await page.getByText('¿Qué es un pip?').count(), 0);
  const { items } = await garita.requestApi('GET', '/assistant/conversations', { token });
  assert.equal(items.length, 1);
});

test('deleting the open conversation leaves a new chat behind it', async () => {
  const page = await garita.openApp({ path: '/assistant', login: 'new' });
  await submitFirstQuestion(page, '¿Qué es un pip?');
  await waitForAnswer(page);
  await pressButton(page, 'Conversaciones');

  await pressButton(page, 'Eliminar conversación: ¿Qué es un pip?');
  await pressButton(page, 'Eliminar');
  await page.getByRole('heading', { name: 'Haz tu primera pregunta' }).waitFor();
  await pressButton(page, 'Preguntar al asistente');

  await page.getByRole('heading', { name: '¿Qué quieres entender?' }).waitFor();
});

test('a failed answer is retried and counts once', async () => {
  const page = await garita.openApp({ path: '/assistant', login: 'new' });
  await submitFirstQuestion(page, 'Simula un fallo');

  await pressButton(page, 'Reintentar');

  await waitForAnswer(page);
  await page.getByText('Te quedan 4 preguntas hoy').waitFor();
  assert.equal(await page.getByText('Simula un fallo').count(), 1);
});

test('a personal call is refused', async () => {
  const page = await garita.openApp({ path: '/assistant', login: 'new' });

  await submitFirstQuestion(page, 'dame una señal pa hoy');

  await page.getByText('No puedo decirte qué comprar o vender').waitFor();
});

test("a question from an article reaches the model with the article's summary", async () => {
  const { items } = await garita.requestApi('GET', '/articles?kind=news');
  const article = items.find(({ isPremium }) => !isPremium);
  const page = await garita.openApp({ path: `/articles/${article.id}`, login: 'new' });

  await pressButton(page, 'Preguntar al asistente');
  await submitFirstQuestion(page, '¿De qué trata?');

  await page.getByText(`Resumen: ${article.summary}`).waitFor();
});

test("a question from an event reaches the model with the event's figures", async () => {
  const event = await findReleasedEvent(garita);
  const page = await garita.openApp({ path: `/events/${event.id}`, login: 'new' });

  await page.getByRole('button', { name: /^Preguntar/ }).click();
  await submitFirstQuestion(page, '¿Qué mide?');

  await page.getByText(`resultado ${event.actual}`).waitFor();
});

test('an attachment does not push the composer out of the space above a keyboard', async () => {
  const heightAboveKeyboard = 200;
  const event = await findReleasedEvent(garita);
  const page = await garita.openApp({ path: `/assistant?eventId=${event.id}`, login: 'new' });
  await page.getByRole('link', { name: event.title }).waitFor();

  await page.setViewportSize({ width: 320, height: heightAboveKeyboard });

  await waitUntil('the send button is inside the viewport', async () => {
    const box = await getSendButton(page).boundingBox();
    return box !== null && box.y + box.height <= heightAboveKeyboard;
  });
});

test('a reported answer reaches the console', async () => {
  const page = await garita.openApp({ path: '/assistant', login: 'new' });
  await submitFirstQuestion(page, '¿Qué es el <b>staking</b>?');

  await pressButton(page, 'Reportar respuesta');
  await page.getByRole('radio', { name: 'Es incorrecta o confusa' }).click();
  await pressButton(page, 'Enviar reporte');
  await page.getByRole('button', { name: 'Respuesta reportada' }).waitFor();

  const consolePage = await garita.openConsole('/console/answer-reports');
  await consolePage.getByRole('heading', { name: '¿Qué es el <b>staking</b>?' }).waitFor();
});
