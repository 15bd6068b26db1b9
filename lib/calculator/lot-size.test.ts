import Big from 'big.js';
import fc from 'fast-check';

import { getContract, getConversionSymbol, SYMBOLS } from './contracts';
import { calculateLotSize, calculateStopPips } from './lot-size';

const PRICES = { USDJPY: '150', GBPUSD: '1.25', USDMXN: '18.50' };
const INPUT = { balance: '5000', riskPct: '1', stopPips: '50', instrument: 'EURUSD' };

describe('calculateLotSize', () => {
  it.each([
    ['5000', '1', '50', 'EURUSD', '0.10'],
    ['5000', '1', '50', 'XAUUSD', '0.10'],
    ['2900', '1', '10', 'EURUSD', '0.29'],
    ['100', '2.3', '23', 'EURUSD', '0.01'],
    ['5000', '1', '50', 'USDJPY', '0.15'],
    ['1000', '1', '50', 'USDJPY', '0.03'],
    ['5000', '1', '50', 'GBPJPY', '0.15'],
    ['5000', '1', '50', 'EURGBP', '0.08'],
    ['5000', '1', '50', 'USDMXN', '1.85'],
  ])(
    'balance %s, risk %s, stop %s on %s gives %s lots',
    (balance, riskPct, stopPips, instrument, lots) => {
      expect(calculateLotSize({ balance, riskPct, stopPips, instrument }, PRICES)).toMatchObject({
        lots,
      });
    },
  );

  it('reports the position and its real risk after rounding', () => {
    expect(calculateLotSize({ ...INPUT, stopPips: '30' }, {})).toEqual({
      status: 'ok',
      riskAmount: '50.00',
      lots: '0.16',
      units: '16000',
      pipValue: '1.60',
      lossAtStop: '48.00',
    });
  });

  it('reports what the smallest position would lose when the risk is insufficient', () => {
    const input = { ...INPUT, balance: '100', riskPct: '0.5', stopPips: '200' };

    expect(calculateLotSize(input, {})).toEqual({
      status: 'insufficient_risk',
      riskAmount: '0.50',
      minimumLoss: '20.00',
    });
  });

  it.each([{}, { GBPUSD: '0' }])('names the missing rate of a cross with prices %j', (prices) => {
    expect(calculateLotSize({ ...INPUT, instrument: 'EURGBP' }, prices)).toEqual({
      status: 'missing_rate',
      symbol: 'GBPUSD',
    });
  });

  it.each([
    ['balance', '0'],
    ['balance', 'abc'],
    ['riskPct', '0.09'],
    ['riskPct', '10.01'],
    ['stopPips', '0.9'],
    ['stopPips', '5001'],
    ['instrument', 'BTCUSD'],
  ])('refuses %s %s', (field, value) => {
    expect(calculateLotSize({ ...INPUT, [field]: value }, PRICES)).toEqual({
      status: 'invalid_input',
      field,
    });
  });

  it('never loses more than the risk amount at the stop, while 0.01 more lots would', () => {
    const createDecimals = (min: number, max: number, scale: string) =>
      fc.integer({ min, max }).map((value) => Big(value).times(scale).toFixed());

    fc.assert(
      fc.property(
        fc.constantFrom(...SYMBOLS).map(getContract),
        createDecimals(1, 100_000_000, '0.01'),
        createDecimals(10, 1000, '0.01'),
        createDecimals(10, 50_000, '0.1'),
        createDecimals(50_000, 20_000_000, '0.00001'),
        (contract, balance, riskPct, stopPips, price) => {
          const symbol = getConversionSymbol(contract) ?? '';
          const input = { balance, riskPct, stopPips, instrument: contract.symbol };
          const result = calculateLotSize(input, { [symbol]: price });
          const lots = Big(result.status === 'ok' ? result.lots : 0);

          // Both sides are scaled by the rate, so the comparison needs no division.
          const lossPerLot = Big(stopPips)
            .times(contract.pipSize)
            .times(contract.contractSize)
            .times(symbol.endsWith('USD') ? price : 1);
          const risk = Big(balance)
            .times(riskPct)
            .div(100)
            .times(symbol.startsWith('USD') ? price : 1);
          expect(lossPerLot.times(lots).lte(risk)).toBe(true);
          expect(lossPerLot.times(lots.plus('0.01')).gt(risk)).toBe(true);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('calculateStopPips', () => {
  it.each([
    ['EURUSD', '1.1000', '1.0950', '50'],
    ['EURUSD', '1.0950', '1.10005', '50.5'],
    ['USDJPY', '150.25', '149.75', '50'],
    ['XAUUSD', '2684.30', '2679.30', '50'],
  ])('%s from %s to %s is %s pips', (symbol, entryPrice, stopPrice, expectedPips) => {
    expect(calculateStopPips(entryPrice, stopPrice, getContract(symbol))).toBe(expectedPips);
  });
});
