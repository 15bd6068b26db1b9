import { screen } from '@testing-library/react-native';

import { FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { FedScreen } from './FedScreen';
import type { FedSnapshot } from './outcomes';

const SNAPSHOT: FedSnapshot = {
  targetLow: '2.25',
  targetHigh: '2.50',
  nextMeeting: '2022-09-21',
  probHold: '0',
  probCut: '0',
  probHike: '100.0',
  ranges: [
    { changeBasisPoints: 50, targetLow: '2.75', targetHigh: '3.00', probability: '10.0' },
    { changeBasisPoints: 75, targetLow: '3.00', targetHigh: '3.25', probability: '90.0' },
  ],
  isDerived: true,
  updatedAt: '2022-09-07T13:35:00Z',
};

async function renderFed(snapshot: FedSnapshot | null, now = '2022-09-07T14:00:00Z') {
  jest.useFakeTimers({ now: new Date(now) });
  const server = new FakeServer().on('get', '/markets/fed', () => snapshot);
  await renderApp(<FedScreen />, { server });
}

it('shows the target range, the next meeting and the update time', async () => {
  await renderFed(SNAPSHOT);

  await screen.findByText('Rango objetivo');

  expect(screen.root).toHaveTextContent(/Rango objetivo2.25–2.50%/);
  expect(screen.getByText('Miércoles 21 de septiembre')).toBeOnTheScreen();
  expect(screen.getByText('en 14 días')).toBeOnTheScreen();
  expect(screen.getByText('Actualizado hoy, 9:35 a. m.')).toBeOnTheScreen();
});

it('lists each range of an outcome that has several', async () => {
  await renderFed(SNAPSHOT);

  await screen.findByText('Subir');

  expect(screen.root).toHaveTextContent(/Subir100%2.75–3.00%10%3.00–3.25%90%/);
});

it('shows the nearest range of an outcome without probability', async () => {
  await renderFed(SNAPSHOT);

  await screen.findByText('Recortar');

  expect(screen.root).toHaveTextContent(/Recortar2.00–2.25%0%/);
});

it('shows no range for a cut below zero', async () => {
  await renderFed({ ...SNAPSHOT, targetLow: '0.00', targetHigh: '0.25' });

  await screen.findByText('Recortar');

  expect(screen.root).toHaveTextContent(/Recortar0%/);
});

it('says when the meeting of the snapshot has passed', async () => {
  await renderFed(SNAPSHOT, '2022-09-22T14:00:00Z');

  expect(await screen.findByText(/Esta reunión ya pasó/)).toBeOnTheScreen();
});

it('shows an empty state before the first reading', async () => {
  await renderFed(null);

  expect(await screen.findByText('Todavía no hay datos')).toBeOnTheScreen();
});
