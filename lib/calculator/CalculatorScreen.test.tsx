import { screen, userEvent } from '@testing-library/react-native';

import { buildQuote } from '@/lib/markets/testing/market-data';
import { FakeServer } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';

import { CalculatorScreen } from './CalculatorScreen';

const NOW = new Date('2027-01-13T14:00:00Z');

async function renderCalculator(yenAsOf = NOW.toISOString()) {
  jest.useFakeTimers({ now: NOW });
  const quote = buildQuote({ symbol: 'USDJPY', price: '150', priceDecimals: 3, asOf: yenAsOf });
  const server = new FakeServer().on('get', '/markets/quotes', () => ({
    items: [quote],
    nextCursor: null,
  }));
  await renderApp(<CalculatorScreen />, { server });
}

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}

async function openInstrumentPicker() {
  await userEvent.press(await screen.findByRole('button', { name: /^Instrumento/ }));
}

async function selectInstrument(symbol: string) {
  await openInstrumentPicker();
  await userEvent.press(screen.getByRole('radio', { name: new RegExp(`^${symbol}`) }));
}

it('shows the risk and the lots for numbers typed with commas', async () => {
  await renderCalculator();

  await fillFields({ Balance: '5.000,00', Riesgo: '1,0', Stop: '50' });

  expect(screen.getByText('0.10 lotes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Riesgo: $50.00')).toBeOnTheScreen();
});

it('says when the risk does not cover the smallest position', async () => {
  await renderCalculator();

  await fillFields({ Balance: '100', Riesgo: '0.5', Stop: '200' });

  expect(screen.getByText('Riesgo insuficiente para 0.01 lotes')).toBeOnTheScreen();
});

it('shows the allowed range beside a value outside it', async () => {
  await renderCalculator();

  await fillFields({ Riesgo: '11' });

  expect(screen.getByText('El riesgo debe estar entre 0.1% y 10%.')).toBeOnTheScreen();
});

it('shows no error for the leading zero of a fraction being typed', async () => {
  await renderCalculator();

  await userEvent.type(await screen.findByLabelText('Riesgo'), '0,', { skipBlur: true });

  expect(screen.queryByText(/El riesgo debe estar/)).toBeNull();
});

it('shows the error for a zero once its field is left', async () => {
  await renderCalculator();

  await userEvent.type(await screen.findByLabelText('Riesgo'), '0');

  expect(screen.getByText(/El riesgo debe estar/)).toBeOnTheScreen();
});

it('takes the stop from the entry and stop prices', async () => {
  await renderCalculator();
  await selectInstrument('USDJPY');
  await userEvent.press(screen.getByRole('tab', { name: 'Por precio' }));

  await fillFields({ Balance: '5000', Riesgo: '1', Entrada: '150,250', Stop: '149,750' });

  expect(screen.getByText('Distancia: 50 pips')).toBeOnTheScreen();
  expect(screen.getByText('0.15 lotes')).toBeOnTheScreen();
});

it('disables a pair whose rate is missing, with the reason', async () => {
  await renderCalculator();

  await openInstrumentPicker();

  const option = screen.getByRole('radio', { name: 'EURGBP' });
  expect(option).toBeDisabled();
  expect(option).toHaveTextContent(/Falta el precio de GBPUSD/);
});

it('shows the age of a stale rate', async () => {
  await renderCalculator('2027-01-13T12:00:00Z');

  await selectInstrument('USDJPY');

  expect(screen.getByText(/^Último precio de USDJPY: hace 2 h\.$/)).toBeOnTheScreen();
});

it('keeps the inputs after a relaunch', async () => {
  await renderCalculator();
  await fillFields({ Balance: '5,000' });
  screen.unmount();

  await renderCalculator();

  expect(await screen.findByLabelText('Balance')).toHaveDisplayValue('5,000');
});

it('clears the inputs on Reset', async () => {
  await renderCalculator();
  await fillFields({ Balance: '5000' });

  await userEvent.press(screen.getByRole('button', { name: 'Reset' }));

  expect(screen.getByLabelText('Balance')).toHaveDisplayValue('');
});
