import { FakeServer } from '@/lib/testing/fake-server';

import type { MarketQuote } from '../quotes-query';

export function buildQuote(fields: Partial<MarketQuote> = {}): MarketQuote {
  return {
    symbol: 'XAUUSD',
    name: 'Oro',
    assetClass: 'metal',
    baseCurrency: 'XAU',
    quoteCurrency: 'USD',
    priceDecimals: 2,
    price: '2684.3',
    changePct: '0.82',
    asOf: new Date().toISOString(),
    sparkline: ['2660', '2670', '2684.3'],
    ...fields,
  };
}

export function buildEuroQuote(fields: Partial<MarketQuote> = {}): MarketQuote {
  return buildQuote({
    symbol: 'EURUSD',
    name: 'Euro / dólar',
    assetClass: 'forex',
    baseCurrency: 'EUR',
    priceDecimals: 4,
    price: '1.03421',
    changePct: '-0.21',
    ...fields,
  });
}

/** A server whose instruments are those of `quotes`. */
export function createMarketServer(quotes = [buildQuote(), buildEuroQuote()]): FakeServer {
  return new FakeServer()
    .on('get', '/markets/quotes', () => ({ items: quotes }))
    .on('get', '/markets/instruments', () => ({ items: quotes }));
}
