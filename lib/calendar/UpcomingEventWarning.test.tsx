import { screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { buildEvent, NOW, serveEvents } from './testing/calendar-events';
import { UpcomingEventWarning } from './UpcomingEventWarning';

const warning = <UpcomingEventWarning currencies={['EUR', 'USD']} />;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('links to the event that it warns of', async () => {
  const app = await renderApp(warning, { server: serveEvents([buildEvent()]) });

  await userEvent.press(await screen.findByRole('link', { name: /^IPC de EE. UU. en 12 min/ }));

  expect(app.getPathname()).toBe('/events/cpi');
});

it('warns from the stored week after an offline relaunch', async () => {
  await renderApp(warning, { server: serveEvents([buildEvent()]) });
  await screen.findByRole('link');
  screen.unmount();
  const offlineServer = new FakeServer();
  offlineServer.setOffline(true);

  await renderApp(warning, { server: offlineServer });

  expect(await screen.findByRole('link', { name: /^IPC de EE. UU. en 12 min/ })).toBeOnTheScreen();
});
