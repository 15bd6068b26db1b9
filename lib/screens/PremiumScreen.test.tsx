import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildFreeEntitlement,
  buildPremiumEntitlement,
} from '@/lib/billing/testing/billing-fixtures';
import { createCourseServer } from '@/lib/course/testing/course-fixtures';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { PremiumScreen } from './PremiumScreen';

function renderHub({
  server = createCourseServer(),
  now = '2027-01-13T14:00:00Z',
  services = {},
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  return renderApp(<PremiumScreen />, { server, user: buildUser(), services });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('offers the paywall to a free user and requests no premium content', async () => {
  const app = await renderHub({ server: createCourseServer([], buildFreeEntitlement()) });

  await pressButton('Ver planes');

  expect(app.getPathname()).toBe('/paywall');
  expect(app.server.getRequests('get', '/course')).toEqual([]);
});

it('continues at the first lesson that is not completed', async () => {
  const app = await renderHub({ server: createCourseServer(['pips']) });

  await pressButton('Continuar');

  expect(app.getPathname()).toBe('/lessons/stop');
});

it('locks at expiry while offline', async () => {
  const entitlement = buildPremiumEntitlement({ expiresAt: '2027-01-13T14:01:00Z' });
  const { server } = await renderHub({ server: createCourseServer([], entitlement) });
  await screen.findByText('Pips');
  act(() => server.setOffline(true));

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Tu Premium terminó')).toBeOnTheScreen();
  expect(screen.queryByText('Pips')).toBeNull();
});

it('opens the community invite', async () => {
  const { services } = await renderHub();

  await userEvent.press(await screen.findByRole('link', { name: 'Unirse a la comunidad' }));

  expect(services.openUrl).toHaveBeenCalledWith('https://example.com/comunidad');
});

it('shows the next mentorship in the device zone', async () => {
  await renderHub();

  expect(await screen.findByText('7:00 p. m. · 60 min')).toBeOnTheScreen();
});

it('adds the mentorship to the device calendar', async () => {
  const addEntry = jest.fn(async () => 'saved');
  await renderHub({ services: { deviceCalendar: { addEntry } } });

  await pressButton('Agendar Gestión del riesgo');

  expect(addEntry).toHaveBeenCalledWith({
    title: 'Mentoría de Garita: Gestión del riesgo',
    startDate: new Date('2027-01-14T23:00:00Z'),
    endDate: new Date('2027-01-15T00:00:00Z'),
    notes: 'https://example.com/sesion',
  });
});

it('links to the settings when the calendar permission is denied', async () => {
  const deviceCalendar = { addEntry: async () => 'denied', openSettings: jest.fn() };
  await renderHub({ services: { deviceCalendar } });
  await pressButton('Agendar Gestión del riesgo');

  await pressButton('Abrir ajustes');

  expect(deviceCalendar.openSettings).toHaveBeenCalled();
});

it('opens the join link of a mentorship in progress', async () => {
  const { services } = await renderHub({ now: '2027-01-14T23:30:00Z' });

  await pressButton('Entrar a Gestión del riesgo');

  expect(services.openUrl).toHaveBeenCalledWith('https://example.com/sesion');
});
