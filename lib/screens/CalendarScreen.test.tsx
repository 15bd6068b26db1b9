import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { addWeeks } from 'date-fns/addWeeks';
import { router } from 'expo-router';

import type { CalendarEvent } from '@/lib/calendar/calendar-event';
import {
  buildEvent,
  buildReleasedEvent,
  NOW,
  serveEvents,
} from '@/lib/calendar/testing/calendar-events';
import { useCalendarSync } from '@/lib/calendar/use-calendar-sync';
import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { CalendarScreen } from './CalendarScreen';

const minorEvent = buildEvent({ title: 'Ventas de cemento', country: 'PR', importance: 1 });

function SyncedCalendar() {
  useCalendarSync();
  return <CalendarScreen />;
}

function renderCalendar(server: FakeServer, initialUrl = '/calendar') {
  return renderApp(<SyncedCalendar />, { server, route: 'calendar', initialUrl });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function chooseHighImportance() {
  await pressButton('Importancia');
  await userEvent.press(await screen.findByRole('radio', { name: /Solo alta/ }));
}

function buildPushUrl(eventId: string) {
  return `/calendar?eventId=${eventId}&openedAt=${Date.now()}` as const;
}

async function advanceToNextWeek() {
  jest.setSystemTime(addWeeks(NOW, 1));
  await act(() => jest.advanceTimersByTimeAsync(30_000));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('rows', () => {
  it('shows the time, importance, figures and surprise of a released event', async () => {
    await renderCalendar(serveEvents([buildReleasedEvent()]));

    const name =
      'IPC mensual, Estados Unidos, 9:30 a. m., Importancia alta, Actual 0.4%, ' +
      'Por encima del consenso, Consenso 0.3%, Anterior 0.2%';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it("shows New York's 08:30 as 8:30 in San Juan in July", async () => {
    jest.setSystemTime(new Date('2027-07-14T12:00:00Z'));

    await renderCalendar(serveEvents([buildEvent({ datetimeUtc: '2027-07-14T12:30:00Z' })]));

    expect(await screen.findByText('8:30 a. m.')).toBeOnTheScreen();
  });

  it.each<[string, Partial<CalendarEvent>]>([
    ['Todo el día', { timing: 'all_day' }],
    ['Hora por confirmar', { timing: 'tentative' }],
    ['Cancelado', { status: 'cancelled' }],
  ])('says "%s" and offers no reminder', async (label, fields) => {
    await renderCalendar(serveEvents([buildEvent(fields)]));

    expect(await screen.findByText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('offers a reminder for an upcoming event', async () => {
    await renderCalendar(serveEvents([buildEvent()]));

    expect(await screen.findByRole('switch', { name: /Recordatorio/ })).toBeOnTheScreen();
  });

  it('shows an event whose enum values are unknown', async () => {
    const fields = { timing: 'new', status: 'new', surprise: 'new', country: 'XX' };

    await renderCalendar(serveEvents([buildEvent(fields as Partial<CalendarEvent>)]));

    expect(await screen.findByText('IPC mensual')).toBeOnTheScreen();
  });

  it('opens the event screen', async () => {
    const app = await renderCalendar(serveEvents([buildEvent()]));

    await pressButton(/^IPC mensual/);

    expect(app.getPathname()).toBe('/events/cpi');
  });
});

describe('weeks', () => {
  it('opens with today selected and the now line', async () => {
    await renderCalendar(serveEvents([buildEvent()]));

    expect(await screen.findByText('Ahora 9:18 a. m.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hoy, miércoles 13 de enero' })).toBeSelected();
  });

  it.each([
    ['Semana anterior', '2027-01-04T15:00:00Z'],
    ['Semana siguiente', '2027-01-18T15:00:00Z'],
  ])('shows the events of "%s"', async (buttonName, datetimeUtc) => {
    await renderCalendar(serveEvents([buildEvent({ datetimeUtc })]));

    await pressButton(buttonName);

    expect(await screen.findByText('IPC mensual')).toBeOnTheScreen();
  });

  it('returns to the current week with "Hoy"', async () => {
    await renderCalendar(serveEvents([buildEvent()]));
    await pressButton('Semana siguiente');

    await pressButton('Hoy');

    expect(await screen.findByText('IPC mensual')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('keeps the importance filter after a relaunch', async () => {
    const server = serveEvents([buildEvent(), minorEvent]);
    await renderCalendar(server);
    await chooseHighImportance();
    screen.unmount();

    await renderCalendar(server);

    expect(await screen.findByText('IPC mensual')).toBeOnTheScreen();
    expect(screen.queryByText('Ventas de cemento')).not.toBeOnTheScreen();
  });

  it('follows the clock into the next week after a change of filter', async () => {
    await renderCalendar(serveEvents([buildEvent()]));
    await chooseHighImportance();

    await advanceToNextWeek();

    expect(screen.getByText('Esta semana · 17 – 23 ene')).toBeOnTheScreen();
  });

  it('filters by country', async () => {
    await renderCalendar(serveEvents([buildEvent(), minorEvent]));

    await pressButton('Todos los países');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Puerto Rico' }));
    await pressButton('Listo');

    expect(await screen.findByText('Ventas de cemento')).toBeOnTheScreen();
    expect(screen.queryByText('IPC mensual')).not.toBeOnTheScreen();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderCalendar(serveEvents([minorEvent]));
    await chooseHighImportance();

    await pressButton('Quitar filtros');

    expect(await screen.findByText('Ventas de cemento')).toBeOnTheScreen();
  });
});

describe('updates', () => {
  it('shows an actual when the update stream announces a change', async () => {
    const server = serveEvents([buildEvent()]);
    await renderCalendar(server);
    await screen.findByText('IPC mensual');

    serveEvents([buildReleasedEvent()], server);
    await act(async () => server.sendUpdate({ type: 'calendar' }));

    expect(await screen.findByText('0.4%')).toBeOnTheScreen();
  });

  it('shows an actual that arrived while the phone was offline', async () => {
    const server = serveEvents([buildEvent()]);
    await renderCalendar(server);
    await screen.findByText('IPC mensual');
    await act(async () => server.setOffline(true));

    serveEvents([buildReleasedEvent()], server);
    await act(async () => server.setOffline(false));

    expect(await screen.findByText('0.4%')).toBeOnTheScreen();
  });
});

describe('a link with eventId', () => {
  it('focuses an event of another week that the filter hides', async () => {
    const oldEvent = { ...minorEvent, id: 'old', datetimeUtc: '2026-12-01T15:00:00Z' };
    await renderCalendar(serveEvents([oldEvent, buildEvent()]));
    await chooseHighImportance();
    await pressButton('Semana siguiente');

    await act(async () => router.navigate(buildPushUrl('old')));

    expect(await screen.findByRole('button', { name: /^Ventas de cemento/ })).toBeSelected();
  });

  it('shows the actual on a cold start with a fresh stored week that lacks it', async () => {
    await renderCalendar(serveEvents([buildEvent()]));
    await screen.findByText('IPC mensual');
    screen.unmount();

    await renderCalendar(serveEvents([buildReleasedEvent()]), '/calendar?eventId=cpi');

    expect(await screen.findByRole('button', { name: /Actual 0.4%/ })).toBeSelected();
  });

  it('focuses the same event again after the reader changed week', async () => {
    await renderCalendar(serveEvents([buildEvent()]), buildPushUrl('cpi'));
    await screen.findByText('IPC mensual');
    await pressButton('Semana siguiente');

    await act(async () => router.navigate(buildPushUrl('cpi')));

    expect(await screen.findByRole('button', { name: /^IPC mensual/ })).toBeSelected();
  });

  it('returns to the current week on a later day than the tap', async () => {
    await renderCalendar(serveEvents([buildEvent()]), buildPushUrl('cpi'));
    await screen.findByText('IPC mensual');

    await advanceToNextWeek();

    expect(screen.getByText('Esta semana · 17 – 23 ene')).toBeOnTheScreen();
  });

  it('shows the current week and a notice when the event does not exist', async () => {
    await renderCalendar(serveEvents([buildEvent()]), '/calendar?eventId=unknown');

    expect(await screen.findByText('No pudimos abrir ese evento.')).toBeOnTheScreen();
    expect(screen.getByText('IPC mensual')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says when the week has no events', async () => {
    await renderCalendar(serveEvents([]));

    expect(await screen.findByText('No hay eventos esta semana')).toBeOnTheScreen();
  });

  it('loads the week on "Reintentar" after an error', async () => {
    const server = new FakeServer().on('get', '/calendar/events', () => {
      throw createErrorReply(500, 'internal_error', 'Algo falló.');
    });
    await renderCalendar(server);
    await screen.findByText('Algo falló.');

    serveEvents([buildEvent()], server);
    await pressButton('Reintentar');

    expect(await screen.findByText('IPC mensual')).toBeOnTheScreen();
  });

  it('shows the prefetched next week offline, with the banner', async () => {
    const server = serveEvents([buildEvent({ datetimeUtc: '2027-01-20T13:30:00Z' })]);
    await renderCalendar(server);
    await screen.findByText('No hay eventos esta semana');
    await act(async () => server.setOffline(true));

    await pressButton('Semana siguiente');

    expect(await screen.findByText('IPC mensual')).toBeOnTheScreen();
    expect(screen.getByText(/^Sin conexión · actualizado/)).toBeOnTheScreen();
  });
});

it('survives a report of visible rows that a refetch has removed', async () => {
  await renderCalendar(serveEvents([buildEvent()]));
  const row = await screen.findByText('IPC mensual');
  const viewableItems = [{ index: 40, key: '40', item: undefined, isViewable: true }];

  fireEvent(row, 'viewableItemsChanged', { viewableItems, changed: viewableItems });

  expect(row).toBeOnTheScreen();
});
