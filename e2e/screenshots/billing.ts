import type { Page } from 'playwright-core';

import type { Garita } from '../support/garita';
import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';
import { clearStoreAccount, purchasePlan, selectStoreOption } from '../support/store';

const paywall = { path: '/paywall' };
const buyerPaywall = {
  ...paywall,
  login: 'new',
  beforeLoad: (_page: Page, garita: Garita) => clearStoreAccount(garita),
} as const;

function showSubscriptionSection(page: Page) {
  return page.getByRole('button', { name: 'Restaurar compras' }).scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'paywall', ...paywall },
  {
    name: 'paywall-loading',
    ...paywall,
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/billing/stores'),
  },
  {
    name: 'paywall-error',
    ...paywall,
    beforeLoad: (page, garita) => failRequests(page, garita, '/billing/stores'),
  },
  {
    name: 'paywall-unavailable',
    ...paywall,
    beforeLoad: (page, garita) =>
      page.route(`${garita.apiUrl}/billing/stores`, (route) =>
        route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: { items: [] } }),
      ),
  },
  {
    name: 'paywall-offline',
    ...paywall,
    async prepare(page) {
      await page.getByRole('radio', { name: 'Anual' }).waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'purchase-failed',
    ...buyerPaywall,
    async prepare(page) {
      await selectStoreOption(page, 'La compra falla');
      await purchasePlan(page, 'Mensual');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'purchase-pending',
    ...buyerPaywall,
    async prepare(page) {
      await selectStoreOption(page, 'La compra queda pendiente');
      await purchasePlan(page, 'Anual');
      await page.getByText('Compra pendiente.').waitFor();
    },
  },
  {
    name: 'purchase-suspended',
    ...buyerPaywall,
    async prepare(page) {
      await selectStoreOption(page, 'Hay una suscripción en pausa');
      await purchasePlan(page, 'Anual');
      await page.getByRole('button', { name: 'Abrir Google Play' }).waitFor();
    },
  },
  {
    name: 'purchase-unverified',
    ...buyerPaywall,
    async prepare(page, garita) {
      await failRequests(page, garita, '/billing/receipts');
      await purchasePlan(page, 'Anual');
      await page.getByText('Falta confirmar tu compra.').waitFor();
    },
  },
  {
    name: 'purchase-success',
    ...buyerPaywall,
    async prepare(page) {
      await purchasePlan(page, 'Anual');
      await page.getByText('Ya eres Premium').waitFor();
    },
  },
  { name: 'purchase-sign-in', ...paywall, prepare: (page) => purchasePlan(page, 'Anual') },
  { name: 'profile-free', path: '/profile', login: 'reader', prepare: showSubscriptionSection },
  { name: 'profile-member', path: '/profile', login: 'premium', prepare: showSubscriptionSection },
  {
    name: 'profile-expired',
    ...buyerPaywall,
    async prepare(page) {
      await purchasePlan(page, 'Mensual');
      await page.getByText('Ya eres Premium').waitFor();
      await selectStoreOption(page, 'Vencer las suscripciones');
      await page.getByRole('button', { name: 'Suscribirme' }).waitFor();
      await page.goto('/profile');
      await page.getByRole('button', { name: 'Restaurar compras' }).click();
      await page.getByText('ninguna suscripción activa').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'profile-error',
    path: '/profile',
    login: 'reader',
    beforeLoad: (page, garita) => failRequests(page, garita, '/me/entitlement'),
    prepare: showSubscriptionSection,
  },
  { name: 'console-subscriptions', consolePath: '/console/subscription/list' },
  { name: 'console-grant-form', consolePath: '/console/complimentary-grant/create' },
];
