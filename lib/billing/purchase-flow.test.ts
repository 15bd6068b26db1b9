import { ApiClient } from '@/lib/api/api-client';
import { createErrorReply, FAKE_API_URL, type FakeServer } from '@/lib/testing/fake-server';

import { PurchaseFlow } from './purchase-flow';
import {
  buildExpiredEntitlement,
  buildFreeEntitlement,
  buildPremiumEntitlement,
  createBillingMock,
  createBillingServer,
  PURCHASE,
} from './testing/billing-fixtures';

function createFlow(server = createBillingServer()) {
  const billing = createBillingMock();
  const saveEntitlement = jest.fn().mockResolvedValue(undefined);
  const api = new ApiClient({ apiUrl: FAKE_API_URL, transport: server, onReachability: () => {} });
  const flow = new PurchaseFlow({ api, billing, saveEntitlement });
  return { flow, billing, server, saveEntitlement };
}

function refuseReceipts(server: FakeServer, status: number, code: string, message?: string) {
  server.on('post', '/billing/receipts', () => {
    throw createErrorReply(status, code, message);
  });
}

describe('purchasePlan', () => {
  it('binds the purchase to the account', async () => {
    const { flow, billing } = createFlow();

    await flow.purchasePlan('yearly');

    expect(billing.purchase).toHaveBeenCalledWith('yearly', buildFreeEntitlement().userId);
  });

  it('fails at once, without a payment sheet, when the server is busy', async () => {
    const { flow, billing, server } = createFlow();
    server.on('get', '/me/entitlement', () => {
      throw createErrorReply(503, 'server_busy');
    });

    await expect(flow.purchasePlan('yearly')).rejects.toMatchObject({ code: 'server_busy' });
    expect(server.getRequests('get', '/me/entitlement')).toHaveLength(1);
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('saves the granted entitlement and finishes the purchase', async () => {
    const { flow, billing, saveEntitlement } = createFlow();

    expect(await flow.purchasePlan('yearly')).toEqual({ status: 'purchased' });
    expect(saveEntitlement).toHaveBeenLastCalledWith(buildPremiumEntitlement());
    expect(billing.finishPurchase).toHaveBeenCalledWith(PURCHASE);
  });

  it.each([
    { status: 'cancelled' },
    { status: 'pending' },
    { status: 'failed', reason: 'Pago rechazado.' },
  ] as const)('sends no receipt when the store reports $status', async (result) => {
    const { flow, billing, server } = createFlow();
    billing.purchase.mockResolvedValue(result);

    expect(await flow.purchasePlan('yearly')).toEqual(result);
    expect(server.getRequests('post', '/billing/receipts')).toEqual([]);
  });

  it.each([
    [503, 'store_unavailable', { status: 'unverified' }],
    [409, 'purchase_pending', { status: 'pending' }],
    [422, 'invalid_receipt', { status: 'failed', reason: 'Mensaje del servidor.' }],
  ])('leaves the purchase unfinished after %d %s', async (status, code, expectedOutcome) => {
    const { flow, billing, server } = createFlow();
    refuseReceipts(server, status, code, 'Mensaje del servidor.');

    expect(await flow.purchasePlan('yearly')).toEqual(expectedOutcome);
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it('succeeds when the store fails to finish a granted purchase', async () => {
    const { flow, billing } = createFlow();
    billing.finishPurchase.mockRejectedValue(new Error('disconnected'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect(await flow.purchasePlan('yearly')).toEqual({ status: 'purchased' });
  });

  it('does not charge a member', async () => {
    const { flow, billing } = createFlow(createBillingServer(buildPremiumEntitlement()));

    expect(await flow.purchasePlan('yearly')).toEqual({ status: 'alreadyMember' });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('does not charge while the server is unreachable', async () => {
    const { flow, billing, server } = createFlow();
    server.setUnreachable(true);

    await expect(flow.purchasePlan('yearly')).rejects.toMatchObject({ code: 'network_error' });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('submits an unfinished purchase instead of charging again', async () => {
    const { flow, billing } = createFlow();
    billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

    expect(await flow.purchasePlan('monthly')).toEqual({ status: 'purchased' });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('restores a resumed subscription instead of charging again', async () => {
    const { flow, billing } = createFlow(createBillingServer(buildExpiredEntitlement()));
    billing.getEntitlement.mockResolvedValue(PURCHASE);

    expect(await flow.purchasePlan('monthly')).toEqual({ status: 'restored' });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('does not charge while a resumed subscription is unverified', async () => {
    const { flow, billing, server } = createFlow(createBillingServer(buildExpiredEntitlement()));
    billing.getEntitlement.mockResolvedValue(PURCHASE);
    refuseReceipts(server, 503, 'store_unavailable');

    expect(await flow.purchasePlan('monthly')).toEqual({ status: 'unverified' });
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('does not charge again while an earlier purchase is unverified', async () => {
    const { flow, billing, server } = createFlow();
    billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);
    refuseReceipts(server, 503, 'store_unavailable');

    expect(await flow.purchasePlan('monthly')).toEqual({ status: 'unverified' });
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});

describe('restorePurchases', () => {
  it('restores an active purchase', async () => {
    const { flow, billing, saveEntitlement } = createFlow();
    billing.restore.mockResolvedValue({ status: 'restored', purchases: [PURCHASE] });

    expect(await flow.restorePurchases()).toEqual({ status: 'restored' });
    expect(saveEntitlement).toHaveBeenCalledWith(buildPremiumEntitlement());
  });

  it('keeps the entitlement when the store has no purchase', async () => {
    const { flow, saveEntitlement } = createFlow(createBillingServer(buildPremiumEntitlement()));

    expect(await flow.restorePurchases()).toEqual({ status: 'nothingToRestore' });
    expect(saveEntitlement).not.toHaveBeenCalled();
  });

  it('finds nothing to restore in an expired purchase', async () => {
    const { flow, billing, server } = createFlow();
    billing.restore.mockResolvedValue({ status: 'restored', purchases: [PURCHASE] });
    server.on('post', '/billing/receipts', () => ({
      entitlement: buildExpiredEntitlement(),
      isActive: false,
    }));

    expect(await flow.restorePurchases()).toEqual({ status: 'nothingToRestore' });
  });

  it("reports the server's message for another account's subscription", async () => {
    const { flow, billing, server } = createFlow();
    billing.restore.mockResolvedValue({ status: 'restored', purchases: [PURCHASE] });
    refuseReceipts(server, 409, 'subscription_in_use', 'Es de otra cuenta.');

    expect(await flow.restorePurchases()).toEqual({
      status: 'failed',
      reason: 'Es de otra cuenta.',
    });
  });
});

describe('recoverLapsedSubscription', () => {
  it("submits the store's current purchase for an expired subscription", async () => {
    const { flow, billing, saveEntitlement } = createFlow(
      createBillingServer(buildExpiredEntitlement()),
    );
    billing.getEntitlement.mockResolvedValue(PURCHASE);

    await flow.recoverLapsedSubscription();

    expect(saveEntitlement).toHaveBeenLastCalledWith(buildPremiumEntitlement());
  });

  it("does not claim the store's purchase for an account that never subscribed", async () => {
    const { flow, billing, server } = createFlow(
      createBillingServer(buildExpiredEntitlement({ source: 'complimentary', plan: null })),
    );
    billing.getEntitlement.mockResolvedValue(PURCHASE);

    await flow.recoverLapsedSubscription();

    expect(server.getRequests('post', '/billing/receipts')).toEqual([]);
  });
});
