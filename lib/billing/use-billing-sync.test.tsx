import { focusManager, useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { BillingService } from '@/lib/services/billing/billing-service';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import {
  buildExpiredEntitlement,
  buildPremiumEntitlement,
  createBillingMock,
  createBillingServer,
  PURCHASE,
} from './testing/billing-fixtures';
import { useBillingSync } from './use-billing-sync';
import { usePremiumAccess } from './use-premium-access';

function SyncedAccessLabel() {
  useBillingSync();
  return <Text>{usePremiumAccess() ? 'unlocked' : 'locked'}</Text>;
}

function renderSync(billing: BillingService, server = createBillingServer()) {
  return renderApp(<SyncedAccessLabel />, { server, user: buildUser(), services: { billing } });
}

function reportPurchaseUpdate(billing: jest.Mocked<BillingService>) {
  billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);
  act(() => billing.onPurchaseUpdate.mock.lastCall?.[0]());
}

it('submits and finishes an unfinished purchase at launch', async () => {
  const billing = createBillingMock();
  billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

  await renderSync(billing);

  await screen.findByText('unlocked');
  expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
});

it('submits an unfinished purchase when the connection returns', async () => {
  const billing = createBillingMock();
  billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);
  const server = createBillingServer();
  server.setOffline(true);
  await renderSync(billing, server);
  expect(billing.finishPurchase).not.toHaveBeenCalled();

  act(() => server.setOffline(false));

  await waitFor(() => expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE));
});

it("leaves a guest's unfinished purchases alone", async () => {
  const billing = createBillingMock();

  await renderApp(<SyncedAccessLabel />, { services: { billing } });

  expect(billing.getUnfinishedPurchases).not.toHaveBeenCalled();
});

it('unlocks when the store approves a pending purchase', async () => {
  const billing = createBillingMock();
  await renderSync(billing);

  reportPurchaseUpdate(billing);

  expect(await screen.findByText('unlocked')).toBeOnTheScreen();
});

it('unlocks when the server has acknowledged the purchase that the store reports', async () => {
  const billing = createBillingMock();
  const { server } = await renderSync(billing);
  await waitFor(() => expect(server.getRequests('get', '/me/entitlement')).toHaveLength(1));
  server.on('get', '/me/entitlement', () => buildPremiumEntitlement());

  act(() => billing.onPurchaseUpdate.mock.lastCall?.[0]());

  expect(await screen.findByText('unlocked')).toBeOnTheScreen();
});

it('unlocks on a quick return from resuming the subscription in the store', async () => {
  const { server } = await renderSync(createBillingMock());
  await waitFor(() => expect(server.getRequests('get', '/me/entitlement')).toHaveLength(1));
  server.on('get', '/me/entitlement', () => buildPremiumEntitlement());

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByText('unlocked')).toBeOnTheScreen();
});

it('recovers a renewal that the server missed', async () => {
  const billing = createBillingMock();
  billing.getEntitlement.mockResolvedValue(PURCHASE);

  await renderSync(billing, createBillingServer(buildExpiredEntitlement()));

  expect(await screen.findByText('unlocked')).toBeOnTheScreen();
});

it("refetches the account's other queries when access changes", async () => {
  const billing = createBillingMock();
  const queryFn = jest.fn().mockResolvedValueOnce('teaser').mockResolvedValue('full body');
  function Article() {
    useBillingSync();
    return <Text>{useQuery<string>({ queryKey: ['account', 'article'], queryFn }).data}</Text>;
  }
  const server = createBillingServer();
  await renderApp(<Article />, { server, user: buildUser(), services: { billing } });
  await screen.findByText('teaser');

  reportPurchaseUpdate(billing);

  expect(await screen.findByText('full body')).toBeOnTheScreen();
});
