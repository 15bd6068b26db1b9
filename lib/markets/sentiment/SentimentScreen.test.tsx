import { screen } from '@testing-library/react-native';

import { FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { SentimentScreen } from './SentimentScreen';

async function renderSentiment(changes = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-13T14:00:00Z') });
  const server = new FakeServer().on('get', '/markets/sentiment', () => ({
    value: 62,
    label: 'greed',
    prevDay: 0,
    prevDayLabel: 'extreme_fear',
    prevWeek: null,
    prevWeekLabel: null,
    prevMonth: 31,
    prevMonthLabel: 'fear',
    updatedAt: '2027-01-13T13:30:00Z',
    ...changes,
  }));
  await renderApp(<SentimentScreen />, { server });
  await screen.findByText('Cómo leerlo');
}

it('announces the value with its label', async () => {
  await renderSentiment();

  expect(screen.getByLabelText('62 de 100: Codicia')).toBeOnTheScreen();
});

it('tells a missing previous value from a zero', async () => {
  await renderSentiment();

  expect(screen.root).toHaveTextContent(/AyerMiedo extremo0Hace una semanaSin dato–/);
});

it('counts previous values from the reading when it is not from today', async () => {
  await renderSentiment({ updatedAt: '2027-01-10T13:30:00Z' });

  expect(screen.getByText('Un día antes')).toBeOnTheScreen();
});

it('still shows the value when its label is unknown', async () => {
  await renderSentiment({ label: 'euphoria' });

  expect(screen.getByText('62')).toBeOnTheScreen();
});
