import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';

import { Sheet } from '@/lib/components/Sheet';
import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { MemoryPush } from '@/lib/testing/MemoryPush';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { useAlertsSync } from './use-alerts-sync';

function AlertsHarness() {
  useAlertsSync();
  return null;
}

/** Like the app's root layout, it subscribes to taps in the commit that mounts the navigator. */
function AlertsLayout() {
  return (
    <>
      <Stack />
      <AlertsHarness />
    </>
  );
}

function createPush(overrides: Partial<MemoryPush> = {}) {
  return Object.assign(new MemoryPush(), { token: { token: 'first', platform: 'ios' } }, overrides);
}

function createServer() {
  return new FakeServer().on('post', '/me/devices', () => undefined);
}

function listRegisteredTokens(server: FakeServer) {
  return server.getRequests('post', '/me/devices').map(({ body }) => body.token);
}

function returnToForeground() {
  return act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

function renderSignedIn(push: MemoryPush, server = createServer()) {
  return renderApp(<AlertsHarness />, { server, user: buildUser(), services: { push } });
}

describe('device registration', () => {
  it('sends the native token with its platform and time zone', async () => {
    const { server } = await renderSignedIn(createPush());

    await waitFor(() =>
      expect(server.getRequests('post', '/me/devices')).toMatchObject([
        { body: { token: 'first', platform: 'ios', timeZone: 'America/Puerto_Rico' } },
      ]),
    );
  });

  it('sends nothing for a guest', async () => {
    const server = createServer();
    await renderApp(<AlertsHarness />, { server, services: { push: createPush() } });

    await returnToForeground();

    expect(listRegisteredTokens(server)).toEqual([]);
  });

  it('waits until notifications are allowed in the system settings', async () => {
    const push = createPush({ permission: 'denied' });
    const { server } = await renderSignedIn(push);
    await returnToForeground();
    expect(listRegisteredTokens(server)).toEqual([]);

    push.permission = 'granted';
    await returnToForeground();

    await waitFor(() => expect(listRegisteredTokens(server)).toEqual(['first']));
  });

  it('sends a token that the system replaces', async () => {
    const push = createPush();
    const { server } = await renderSignedIn(push);
    await waitFor(() => expect(listRegisteredTokens(server)).toEqual(['first']));
    await returnToForeground();

    act(() => push.replaceToken({ token: 'second', platform: 'ios' }));

    await waitFor(() => expect(listRegisteredTokens(server)).toEqual(['first', 'second']));
  });

  it('repeats a failed registration in the foreground', async () => {
    const server = new FakeServer().on('post', '/me/devices', () => {
      throw createErrorReply(500, 'internal_error');
    });
    await renderSignedIn(createPush(), server);
    await waitFor(() => expect(listRegisteredTokens(server)).toHaveLength(1));

    await returnToForeground();

    await waitFor(() => expect(listRegisteredTokens(server)).toHaveLength(2));
  });
});

describe('notification taps', () => {
  it('opens the Calendar at the event of the tap that launched the app', async () => {
    const app = await renderSignedIn(createPush({ launchTarget: { eventId: 'cpi' } }));

    await waitFor(() => expect(app.getPathname()).toBe('/calendar'));
    expect(app.getSearchParams()).toMatchObject({ eventId: 'cpi' });
  });

  it('opens the article of the launching tap above the first screen', async () => {
    const push = createPush({ launchTarget: { articleId: 'close-1' } });

    const app = await renderApp(<></>, { services: { push }, routes: { _layout: AlertsLayout } });

    await waitFor(() => expect(app.getPathname()).toBe('/articles/close-1'));
    expect(router.canGoBack()).toBe(true);
  });

  it('opens the article of a briefing notice', async () => {
    const push = createPush();
    const app = await renderSignedIn(push);

    act(() => push.tapNotification({ articleId: 'close-1' }));

    await waitFor(() => expect(app.getPathname()).toBe('/articles/close-1'));
  });

  it('closes an open sheet', async () => {
    const push = createPush();
    const onClose = jest.fn();
    const sheet = (
      <Sheet visible title="Países" onClose={onClose}>
        {null}
      </Sheet>
    );
    await renderApp(sheet, { services: { push }, routes: { _layout: AlertsLayout } });

    await act(async () => push.tapNotification({ eventId: 'cpi' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays on the screen for a notification without a target', async () => {
    const push = createPush();
    const app = await renderSignedIn(push);

    await act(async () => push.tapNotification({}));

    expect(app.getPathname()).toBe('/');
  });
});
