import { subDays } from 'date-fns';
import type { Page } from 'playwright-core';

import type { Schemas } from '../../lib/api/api-types';
import type { Garita } from './garita';

/** Asks through the API, and returns the stream's start event once the answer has ended. */
export async function askThroughApi(
  garita: Garita,
  token: string,
  body: Schemas['QuestionRequest'],
): Promise<Schemas['AnswerStartEvent']> {
  const response = await fetch(`${garita.apiUrl}/assistant/messages`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  const startData = /^data: (.*)/m.exec(text)?.[1];
  if (!startData) {
    throw new Error(`POST /assistant/messages answered ${response.status}: ${text}`);
  }
  return JSON.parse(startData);
}

export async function submitQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Tu pregunta' }).fill(question);
  await page.getByRole('button', { name: 'Enviar pregunta' }).click();
}

/** Sends an account's first question, which needs its consent. */
export async function submitFirstQuestion(page: Page, question: string): Promise<void> {
  await submitQuestion(page, question);
  await page.getByRole('button', { name: 'Aceptar y enviar' }).click();
}

export async function waitForAnswer(page: Page, answerIndex = 0): Promise<void> {
  await page.getByRole('button', { name: 'Reportar respuesta' }).nth(answerIndex).waitFor();
}

export async function findReleasedEvent(garita: Garita): Promise<Schemas['CalendarEvent']> {
  const now = new Date();
  const query = new URLSearchParams({
    startTime: subDays(now, 1).toISOString(),
    endTime: now.toISOString(),
  });
  const { items } = await garita.requestApi<{ items: Schemas['CalendarEvent'][] }>(
    'GET',
    `/calendar/events?${query}`,
  );
  const event = items.findLast(({ actual }) => actual !== null);
  if (!event) {
    throw new Error('The demo seed has no event released in the last day');
  }
  return event;
}
