import type { Page } from 'playwright-core';

import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

const FORM = {
  instrument: 'EURUSD',
  balance: '5,000',
  riskPct: '1',
  stopMode: 'pips',
  stopPips: '50',
  entryPrice: '',
  stopPrice: '',
};

function createCalculatorScene(name: string, changes: Partial<typeof FORM> = {}): Scene {
  return { name, path: '/calculator', settings: { calculatorForm: { ...FORM, ...changes } } };
}

const openExplanation = (page: Page) => page.getByRole('button', { name: 'Explicación' }).click();

export const scenes: Scene[] = [
  { name: 'tools', path: '/tools', settings: { calculatorForm: FORM } },
  {
    name: 'tools-end',
    path: '/tools',
    async prepare(page) {
      await page.getByText('Londres').waitFor();
      await page.getByText('Curso, mentoría y comunidad').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'tools-without-data',
    path: '/tools',
    beforeLoad: (page, garita) => failRequests(page, garita, '/markets'),
  },
  {
    name: 'tools-offline',
    path: '/tools',
    prepare: async (page) => {
      await page.getByText(/^Mantener el/).waitFor();
      await setOffline(page, true);
    },
  },
  createCalculatorScene('calculator'),
  { name: 'calculator-empty', path: '/calculator' },
  createCalculatorScene('calculator-prices', {
    instrument: 'USDJPY',
    stopMode: 'prices',
    entryPrice: '157,250',
    stopPrice: '156,900',
  }),
  createCalculatorScene('calculator-insufficient', { balance: '100', stopPips: '200' }),
  createCalculatorScene('calculator-errors', { balance: '1,23,4', riskPct: '12' }),
  {
    ...createCalculatorScene('calculator-missing-rates'),
    beforeLoad: (page, garita) => failRequests(page, garita, '/markets/quotes'),
    prepare: (page) => page.getByRole('button', { name: /^Instrumento/ }).click(),
  },
  { name: 'fed', path: '/fed' },
  { name: 'fed-explanation', path: '/fed', prepare: openExplanation },
  {
    name: 'fed-error',
    path: '/fed',
    beforeLoad: (page, garita) => failRequests(page, garita, '/markets/fed'),
  },
  {
    name: 'fed-loading',
    path: '/fed',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/markets/fed'),
  },
  {
    name: 'fed-empty',
    path: '/fed',
    beforeLoad: (page, garita) =>
      page.route(`${garita.apiUrl}/markets/fed`, (route) =>
        route.fulfill({
          headers: { 'Access-Control-Allow-Origin': '*' },
          contentType: 'application/json',
          body: 'null',
        }),
      ),
  },
  { name: 'sentiment', path: '/sentiment' },
  { name: 'sentiment-explanation', path: '/sentiment', prepare: openExplanation },
  {
    name: 'sentiment-error',
    path: '/sentiment',
    beforeLoad: (page, garita) => failRequests(page, garita, '/markets/sentiment'),
  },
  {
    name: 'sentiment-offline',
    path: '/sentiment',
    prepare: async (page) => {
      await page.getByText('Cómo leerlo').waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'sentiment-loading',
    path: '/sentiment',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/markets/sentiment'),
  },
  { name: 'console-home', consolePath: '/console/' },
  { name: 'console-fed', consolePath: '/console/fed' },
  { name: 'console-sentiment', consolePath: '/console/sentiment' },
  { name: 'console-api-keys', consolePath: '/console/api-key/list' },
];
