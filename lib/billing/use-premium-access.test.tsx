import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { buildPremiumEntitlement, createBillingServer } from './testing/billing-fixtures';
import { usePremiumAccess } from './use-premium-access';

const DAY_MS = 24 * 60 * 60 * 1000;

function AccessLabel() {
  return <Text>{usePremiumAccess() ? 'unlocked' : 'locked'}</Text>;
}

/** Renders a member whose entitlement is cached, and then goes offline. */
async function renderOfflineMember(remainingMs: number) {
  const expiresAtMs = Date.now() + remainingMs;
  const server = createBillingServer(
    buildPremiumEntitlement({ expiresAt: new Date(expiresAtMs).toISOString() }),
  );
  await renderApp(<AccessLabel />, { server, user: buildUser() });
  await screen.findByText('unlocked');
  act(() => server.setOffline(true));
  return expiresAtMs;
}

it('is false for a guest, without a request', async () => {
  const server = createBillingServer(buildPremiumEntitlement());

  await renderApp(<AccessLabel />, { server });

  expect(screen.getByText('locked')).toBeOnTheScreen();
  expect(server.getRequests('get', '/me/entitlement')).toEqual([]);
});

it.each([DAY_MS / 48, 40 * DAY_MS])('turns false offline after exactly %d ms', async (duration) => {
  const expiresAtMs = await renderOfflineMember(duration);

  act(() => jest.advanceTimersByTime(expiresAtMs - Date.now() - 1));
  expect(screen.getByText('unlocked')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText('locked')).toBeOnTheScreen();
});

it('turns false on return to the foreground when timers were suspended', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener);
  addEventListener.mockClear();
  const expiresAtMs = await renderOfflineMember(DAY_MS);

  jest.setSystemTime(expiresAtMs);
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('locked')).toBeOnTheScreen();
});
