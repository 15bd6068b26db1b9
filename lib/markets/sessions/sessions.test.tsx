import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/lib/api/api-types';
import { FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { MarketOpenCountdown } from './MarketOpenCountdown';
import { getDayPercent } from './trading-hours';
import { TradingSessions } from './TradingSessions';

// Friday 15 January 2027, and the Monday after it, when the exchange is closed.
const SCHEDULE: Schemas['TradingSchedule'] = {
  forexSessions: ['2027-01-15', '2027-01-18'].flatMap((day) => [
    { center: 'tokyo', opensAt: `${day}T00:00:00Z`, closesAt: `${day}T09:00:00Z` },
    { center: 'london', opensAt: `${day}T08:00:00Z`, closesAt: `${day}T17:00:00Z` },
    { center: 'new_york', opensAt: `${day}T13:00:00Z`, closesAt: `${day}T22:00:00Z` },
  ]),
  exchangeSessions: ['2027-01-15', '2027-01-19'].map((day) => ({
    opensAt: `${day}T14:30:00Z`,
    closesAt: `${day}T21:00:00Z`,
  })),
  exchangeHolidays: [{ startsAt: '2027-01-18T05:00:00Z', endsAt: '2027-01-19T05:00:00Z' }],
};

async function renderAt(now: string, element: ReactElement) {
  jest.useFakeTimers({ now: new Date(now) });
  await renderApp(element, {
    server: new FakeServer().on('get', '/markets/sessions', () => SCHEDULE),
  });
}

describe('TradingSessions', () => {
  it('shows which sessions are open, in the device zone', async () => {
    await renderAt('2027-01-15T13:41:00Z', <TradingSessions />);

    await screen.findByText('Tokio');

    expect(screen.getAllByText(/^Abierta/)).toHaveLength(2);
    expect(screen.getByText('Abierta · cierra 1:00 p. m.')).toBeOnTheScreen();
  });

  it('shows the next opening on a weekend', async () => {
    await renderAt('2027-01-16T15:00:00Z', <TradingSessions />);

    expect(await screen.findByText('Abre mañana, 8:00 p. m.')).toBeOnTheScreen();
    expect(screen.getByText('Las tres sesiones están cerradas.')).toBeOnTheScreen();
  });

  it('does not report an outdated schedule as a closed market', async () => {
    await renderAt('2027-03-01T15:00:00Z', <TradingSessions />);

    expect(await screen.findByText('No pudimos cargar los horarios.')).toBeOnTheScreen();
  });
});

describe('MarketOpenCountdown', () => {
  it.each([
    ['2027-01-15T13:18:00Z', 'Nueva York abre en 1 h 12 min'],
    ['2027-01-15T14:30:00Z', 'Nueva York está abierta. Cierre: 5:00 p. m.'],
    ['2027-01-16T15:00:00Z', 'Nueva York abre el martes, 10:30 a. m.'],
    ['2027-01-18T13:00:00Z', 'Feriado en la bolsa. Nueva York abre el martes, 10:30 a. m.'],
  ])('at %s says "%s"', async (now, expectedText) => {
    await renderAt(now, <MarketOpenCountdown />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('getDayPercent', () => {
  it.each([
    ['2027-01-15T00:00:00Z', 0],
    ['2027-01-15T16:00:00Z', 50],
    ['2027-01-16T09:00:00Z', 100],
  ])('places %s at %d%% of 15 January in San Juan', (instant, expectedPercent) => {
    expect(getDayPercent(Date.parse(instant), new Date('2027-01-15T14:00:00Z'))).toBe(
      expectedPercent,
    );
  });
});
