import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { GoldReactions } from './GoldReactions';
import type { GoldReaction } from './reactions-query';

function buildReaction(fields: Partial<GoldReaction> = {}): GoldReaction {
  return {
    eventId: 'december',
    datetimeUtc: '2024-12-11T13:30:00Z',
    actual: '0.5%',
    consensus: '0.3%',
    surprise: 'above',
    changePct: '-0.91',
    sparkline: ['2700', '2675.4'],
    ...fields,
  };
}

function renderReactions(items: GoldReaction[]) {
  const server = new FakeServer().on('get', '/markets/reactions', () => ({ items }));
  return renderApp(<GoldReactions eventId="january" />, { server });
}

it("lists each release with its surprise and gold's move", async () => {
  await renderReactions([buildReaction()]);

  const name = '11 dic 2024 · 0.5%, Por encima del consenso. Oro: baja 0.91%';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('says that the past does not predict', async () => {
  await renderReactions([buildReaction()]);

  expect(await screen.findByText('Lo ocurrido antes no anticipa lo que pasará.')).toBeVisible();
});

it('shows no figure for a release without candles', async () => {
  await renderReactions([buildReaction({ changePct: null, sparkline: [] })]);

  expect(await screen.findByText('Sin precios')).toBeVisible();
  expect(screen.queryByText(/[▲▼]|0\.00%/)).toBeNull();
});

it('opens the tapped release', async () => {
  await renderReactions([buildReaction()]);

  fireEvent.press(await screen.findByRole('button', { name: /^11 dic/ }));

  expect(screen).toHavePathname('/events/december');
});

it('renders nothing for an indicator without earlier releases', async () => {
  await renderReactions([]);

  await waitFor(() => expect(screen.queryByText('Cómo reaccionó el oro')).toBeNull());
});

it('loads again after a server error', async () => {
  const server = new FakeServer().on('get', '/markets/reactions', () => {
    throw createErrorReply(500, 'internal_error', 'Algo falló.');
  });
  await renderApp(<GoldReactions eventId="january" />, { server });
  const retryButton = await screen.findByRole('button', { name: 'Reintentar' });
  server.on('get', '/markets/reactions', () => ({ items: [buildReaction()] }));

  fireEvent.press(retryButton);

  expect(await screen.findByText('▼ 0.91%')).toBeVisible();
});
