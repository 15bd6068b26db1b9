import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/lib/testing/render-app';

import { NextEventBanner } from './NextEventBanner';
import { buildEvent, NOW, serveEvents } from './testing/calendar-events';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('counts down to the next high-importance event', async () => {
  await renderApp(<NextEventBanner />, { server: serveEvents([buildEvent()]) });
  await screen.findByText('en 12 min');

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(screen.getByText('en 10 min')).toBeOnTheScreen();
});

it("shows next week's event with its weekday when this week has none left", async () => {
  const server = serveEvents([buildEvent({ datetimeUtc: '2027-01-22T13:30:00Z' })]);

  await renderApp(<NextEventBanner />, { server });

  expect(await screen.findByText('vie 9:30 a. m.')).toBeOnTheScreen();
});

it('opens the event', async () => {
  const app = await renderApp(<NextEventBanner />, { server: serveEvents([buildEvent()]) });

  await userEvent.press(await screen.findByRole('button', { name: /IPC de EE. UU./ }));

  expect(app.getPathname()).toBe('/events/cpi');
});
