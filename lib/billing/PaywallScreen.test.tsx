import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';

import type { BillingService } from '@/lib/services/billing/billing-service';
import { createStoreBilling } from '@/lib/services/billing/store-billing';
import { createErrorReply } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { PaywallScreen } from './PaywallScreen';
import {
  buildPremiumEntitlement,
  createBillingMock,
  createBillingServer,
  PURCHASE,
} from './testing/billing-fixtures';

function renderPaywall(billing: BillingService, server = createBillingServer()) {
  return renderApp(<PaywallScreen />, { server, user: buildUser(), services: { billing } });
}

async function pressButton(name: string) {
  await screen.findByText('$159.99');
  fireEvent.press(screen.getByRole('button', { name }));
}

it("shows the store's prices with the yearly plan selected", async () => {
  await renderPaywall(createBillingMock());

  const yearlyPlan = await screen.findByRole('radio', { checked: true });

  expect(yearlyPlan).toHaveTextContent(/Anual.*Ahorras 33%.*\$159\.99/);
  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Mensual.*\$19\.99/);
});

it('states the renewal terms of the selected plan', async () => {
  await renderPaywall(createBillingMock());

  fireEvent.press(await screen.findByRole('radio', { name: /Mensual/ }));

  expect(screen.getByText(/Se renueva por \$19\.99 al mes/)).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const billing = createBillingMock();
  await renderPaywall(billing);
  fireEvent.press(await screen.findByRole('radio', { name: /Mensual/ }));

  await pressButton('Suscribirme');

  await screen.findByText('Ya eres Premium');
  expect(billing.purchase).toHaveBeenCalledWith('monthly', buildUser().id);
});

it('starts one purchase for a double tap', async () => {
  const billing = createBillingMock();
  await renderPaywall(billing);

  await pressButton('Suscribirme');
  fireEvent.press(screen.getByRole('button', { name: 'Suscribirme' }));

  await screen.findByText('Ya eres Premium');
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it('returns to the screen that opened it after a purchase', async () => {
  const app = await renderApp(<PaywallScreen />, {
    server: createBillingServer(),
    user: buildUser(),
    services: { billing: createBillingMock() },
    route: 'paywall',
    initialUrl: '/articles/1',
  });
  act(() => router.push('/paywall'));
  await pressButton('Suscribirme');

  fireEvent.press(await screen.findByRole('button', { name: 'Continuar' }));

  expect(app.getPathname()).toBe('/articles/1');
});

it("shows the store's reason for a failure", async () => {
  const billing = createBillingMock();
  billing.purchase.mockResolvedValue({ status: 'failed', reason: 'Pago rechazado.' });
  await renderPaywall(billing);

  await pressButton('Suscribirme');

  expect(await screen.findByRole('alert')).toHaveTextContent('Pago rechazado.');
});

it('shows nothing after a cancellation', async () => {
  const billing = createBillingMock();
  billing.purchase.mockResolvedValue({ status: 'cancelled' });
  await renderPaywall(billing);

  await pressButton('Suscribirme');

  await waitFor(() => expect(billing.purchase).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Suscribirme', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

it('links to the store when a subscription is on hold or paused', async () => {
  const billing = createBillingMock();
  billing.purchase.mockResolvedValue({ status: 'suspended', store: 'play_store' });
  const openUrl = jest.fn().mockResolvedValue(undefined);
  await renderApp(<PaywallScreen />, {
    server: createBillingServer(),
    user: buildUser(),
    services: { billing, openUrl },
  });
  await pressButton('Suscribirme');

  fireEvent.press(await screen.findByRole('button', { name: 'Abrir Google Play' }));

  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

it('says that a purchase is pending', async () => {
  const billing = createBillingMock();
  billing.purchase.mockResolvedValue({ status: 'pending' });
  await renderPaywall(billing);

  await pressButton('Suscribirme');

  expect(await screen.findByText(/cuando la tienda confirme el pago/)).toBeOnTheScreen();
});

it('announces a pending purchase on iOS, which has no live regions', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const billing = createBillingMock();
  billing.purchase.mockResolvedValue({ status: 'pending' });
  await renderPaywall(billing);

  await pressButton('Suscribirme');

  await screen.findByText(/cuando la tienda confirme el pago/);
  expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('says that a paid purchase awaits verification', async () => {
  const server = createBillingServer().on('post', '/billing/receipts', () => {
    throw createErrorReply(503, 'store_unavailable');
  });
  await renderPaywall(createBillingMock(), server);

  await pressButton('Suscribirme');

  expect(await screen.findByText(/sin otro cobro/)).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const billing = createBillingMock();
  billing.restore.mockResolvedValue({ status: 'restored', purchases: [PURCHASE] });
  await renderPaywall(billing);

  await pressButton('Restaurar');

  expect(await screen.findByText('Ya eres Premium')).toBeOnTheScreen();
});

it('sends a guest to sign in before the store', async () => {
  const billing = createBillingMock();
  const app = await renderApp(<PaywallScreen />, {
    server: createBillingServer(),
    services: { billing },
  });

  await pressButton('Suscribirme');

  expect(app.getPathname()).toBe('/sign-in');
  expect(billing.purchase).not.toHaveBeenCalled();
});

it('offers no plan to a member', async () => {
  await renderPaywall(createBillingMock(), createBillingServer(buildPremiumEntitlement()));

  await screen.findByText('Ya eres Premium');

  expect(screen.queryByRole('button', { name: 'Suscribirme' })).toBeNull();
});

it('is disabled offline', async () => {
  const { server } = await renderPaywall(createBillingMock());
  await screen.findByText('$159.99');

  act(() => server.setOffline(true));

  expect(screen.getByRole('button', { name: 'Suscribirme' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restaurar' })).toBeDisabled();
});

it('says that purchases are not available without the native module', async () => {
  await renderPaywall(createStoreBilling(null));

  await screen.findByText(/Las compras no están disponibles/);

  expect(screen.getByRole('button', { name: 'Suscribirme' })).toBeDisabled();
});

it('says that purchases are not available when the server cannot verify the store', async () => {
  const server = createBillingServer().on('get', '/billing/stores', () => ({
    items: ['play_store' as const],
  }));

  await renderPaywall(createBillingMock(), server);

  expect(await screen.findByText(/Las compras no están disponibles/)).toBeOnTheScreen();
});

it('offers sign-in to a guest when purchases are not available', async () => {
  const app = await renderApp(<PaywallScreen />, {
    server: createBillingServer(),
    services: { billing: createStoreBilling(null) },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Iniciar sesión' }));

  expect(app.getPathname()).toBe('/sign-in');
});

it('loads the prices again after a failure', async () => {
  const billing = createBillingMock();
  billing.getPlans.mockRejectedValueOnce(new Error('disconnected'));
  await renderPaywall(billing);

  fireEvent.press(await screen.findByRole('button', { name: 'Reintentar' }));

  expect(await screen.findByText('$159.99')).toBeOnTheScreen();
});
