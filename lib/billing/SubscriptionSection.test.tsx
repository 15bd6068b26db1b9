import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import type { Entitlement } from './entitlement';
import { SubscriptionSection } from './SubscriptionSection';
import {
  buildExpiredEntitlement,
  buildFreeEntitlement,
  buildPremiumEntitlement,
  createBillingMock,
  createBillingServer,
} from './testing/billing-fixtures';

function renderSection(entitlement: Entitlement, server = createBillingServer(entitlement)) {
  const services = { billing: createBillingMock() };
  return renderApp(<SubscriptionSection />, { server, user: buildUser(), services });
}

it.each<[Partial<Entitlement>, string, string]>([
  [{}, 'Premium anual', 'Se renueva el 15 de marzo de 2099'],
  [{ plan: 'monthly', renewingStore: null }, 'Premium mensual', 'Vence el 15 de marzo de 2099'],
  [{ plan: null, source: 'complimentary' }, 'Premium de cortesía', 'Vence el 15 de marzo de 2099'],
])('describes the entitlement %j', async (overrides, expectedPlan, expectedExpiry) => {
  await renderSection(buildPremiumEntitlement(overrides));

  expect(await screen.findByText(expectedPlan)).toBeOnTheScreen();
  expect(screen.getByText(expectedExpiry)).toBeOnTheScreen();
});

it('tolerates an unknown plan and source', async () => {
  const entitlement = { ...buildPremiumEntitlement(), plan: 'weekly', source: 'gift' };

  await renderSection({ ...entitlement, renewingStore: null } as unknown as Entitlement);

  expect(await screen.findByText('Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('shows when an expired subscription ended', async () => {
  await renderSection(buildExpiredEntitlement());

  expect(await screen.findByText('Venció el 15 de marzo de 2020')).toBeOnTheScreen();
});

it.each([
  [/Hazte Premium/, '/paywall', buildFreeEntitlement()],
  [/Premium anual/, '/premium', buildPremiumEntitlement()],
])('opens from %s the route %s', async (name, expectedPathname, entitlement) => {
  const app = await renderSection(entitlement);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(app.getPathname()).toBe(expectedPathname);
});

it("links to the store that sold the subscription, not to this phone's", async () => {
  const { services } = await renderSection(
    buildPremiumEntitlement({ source: 'play_store', renewingStore: 'play_store' }),
  );

  fireEvent.press(await screen.findByRole('link', { name: /Administrar en Google Play/ }));

  expect(services.openUrl).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});

it('keeps the plan after an empty restore', async () => {
  await renderSection(buildPremiumEntitlement());

  fireEvent.press(await screen.findByRole('button', { name: /Restaurar compras/ }));

  await screen.findByText(/no tiene ninguna suscripción activa/);
  expect(screen.getByText('Premium anual')).toBeOnTheScreen();
});

it('does not present an unknown entitlement as free', async () => {
  const server = createBillingServer().on('get', '/me/entitlement', () => {
    throw createErrorReply(500, 'internal_error');
  });

  await renderSection(buildFreeEntitlement(), server);

  expect(await screen.findByText('No pudimos cargar tu suscripción')).toBeOnTheScreen();
});
