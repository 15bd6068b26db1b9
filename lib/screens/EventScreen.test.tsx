import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import type { CalendarEvent } from '@/lib/calendar/calendar-event';
import { NextEventBanner } from '@/lib/calendar/NextEventBanner';
import {
  buildEvent,
  buildReleasedEvent,
  NOW,
  serveEvents,
} from '@/lib/calendar/testing/calendar-events';
import { renderApp } from '@/lib/testing/render-app';

import { EventScreen } from './EventScreen';

function renderEvent(...events: CalendarEvent[]) {
  return renderApp(<EventScreen />, {
    server: serveEvents(events),
    route: 'events/[id]',
    initialUrl: '/events/cpi',
  });
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('shows the actual, its surprise and what the indicator means', async () => {
  await renderEvent(buildReleasedEvent());

  expect(await screen.findByText('0.4%')).toBeOnTheScreen();
  expect(screen.getByText('Por encima del consenso')).toBeOnTheScreen();
  expect(screen.getByText('Mide cuánto cambian los precios.')).toBeOnTheScreen();
});

it('says nothing about consensus when the figures cannot be compared', async () => {
  await renderEvent(buildReleasedEvent({ actual: '3.49|2.4', surprise: null }));

  expect(await screen.findByText('3.49|2.4')).toBeOnTheScreen();
  expect(screen.queryByText(/(del|con el) consenso/)).not.toBeOnTheScreen();
});

it('counts down to an upcoming event and offers a reminder', async () => {
  await renderEvent(buildEvent());

  expect(await screen.findByText('En 12 min')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Recordatorio/ })).toBeOnTheScreen();
});

it('says that an overdue figure is pending', async () => {
  await renderEvent(buildEvent({ datetimeUtc: '2027-01-13T13:00:00Z' }));

  expect(await screen.findByText('Dato pendiente')).toBeOnTheScreen();
});

it('opens an earlier release from the plot', async () => {
  const app = await renderEvent(
    buildReleasedEvent({ id: 'november', datetimeUtc: '2026-11-12T13:30:00Z', actual: '0.2%' }),
    buildReleasedEvent({ id: 'december', datetimeUtc: '2026-12-10T13:30:00Z' }),
    buildEvent(),
  );

  await userEvent.press(await screen.findByRole('button', { name: /^12 nov 2026, Actual 0.2%/ }));

  expect(app.getPathname()).toBe('/events/november');
});

it('lists the summary of an earlier release that had no figure', async () => {
  const withoutFigures = { actual: null, consensus: null, previous: null, surprise: null };
  await renderEvent(
    buildReleasedEvent({
      ...withoutFigures,
      id: 'december',
      datetimeUtc: '2026-12-10T19:00:00Z',
      summary: 'El comité prefiere esperar.',
    }),
    buildEvent(withoutFigures),
  );

  expect(await screen.findByText('El comité prefiere esperar.')).toBeOnTheScreen();
});

it('opens the assistant with the event attached', async () => {
  const app = await renderEvent(buildEvent());

  await userEvent.press(await screen.findByRole('button', { name: 'Preguntar al asistente' }));

  expect(app.getPathnameWithParams()).toBe('/assistant?eventId=cpi');
});

it('shares the result as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderEvent(buildReleasedEvent());

  await userEvent.press(await screen.findByRole('button', { name: 'Compartir' }));

  expect(share.mock.calls[0]?.[0].message).toMatch(/^IPC de EE. UU. · 13 de enero.*\nActual 0.4%/);
});

it('opens offline from the stored week, without an earlier visit', async () => {
  const server = serveEvents([buildEvent()]);
  await renderApp(<NextEventBanner />, { server, routes: { 'events/[id]': EventScreen } });
  await screen.findByText('en 12 min');
  await act(async () => server.setOffline(true));

  await act(async () => router.push('/events/cpi'));

  expect(await screen.findByText('Mide cuánto cambian los precios.')).toBeOnTheScreen();
});

it('leads to the calendar when the event does not exist', async () => {
  const app = await renderEvent();

  await userEvent.press(await screen.findByRole('button', { name: 'Ver el calendario' }));

  expect(app.getPathname()).toBe('/calendar');
});
