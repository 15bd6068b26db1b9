import Big from 'big.js';

import { type Contract, getContract, getConversionSymbol, isContractSymbol } from './contracts';

/** Amounts are decimal strings. The account currency is USD. */
export interface CalculatorInput {
  balance: string;
  riskPct: string;
  stopPips: string;
  instrument: string;
}

export type PricesBySymbol = Partial<Record<string, string>>;

export interface LotSize {
  status: 'ok';
  /** Exact, with at least two decimals. */
  riskAmount: string;
  lots: string;
  units: string;
  /** USD that one pip moves the whole position. */
  pipValue: string;
  /** USD lost at the stop with the rounded lots. */
  lossAtStop: string;
}

export type LotSizeResult =
  | LotSize
  | { status: 'insufficient_risk'; riskAmount: string; minimumLoss: string }
  | { status: 'missing_rate'; symbol: string }
  | { status: 'invalid_input'; field: keyof CalculatorInput };

export const INPUT_RANGES = {
  balance: { min: '0.01', max: '1000000000' },
  riskPct: { min: '0.1', max: '10' },
  stopPips: { min: '1', max: '5000' },
} as const;

export type NumericField = keyof typeof INPUT_RANGES;

const MINIMUM_LOTS = '0.01';

/** Its division rounds down to 0.01, the smallest lot step. */
const LotDecimal = Big();
LotDecimal.DP = 2;
LotDecimal.RM = Big.roundDown;

interface Fraction {
  numerator: Big;
  denominator: Big;
}

export function isInRange(field: NumericField, value: string): boolean {
  const { min, max } = INPUT_RANGES[field];
  return /^\d+(\.\d+)?$/.test(value) && Big(value).gte(min) && Big(value).lte(max);
}

export function calculateLotSize(
  input: CalculatorInput,
  pricesBySymbol: PricesBySymbol,
): LotSizeResult {
  if (!isContractSymbol(input.instrument)) return { status: 'invalid_input', field: 'instrument' };
  const numericFields = ['balance', 'riskPct', 'stopPips'] as const;
  const invalidField = numericFields.find((field) => !isInRange(field, input[field]));
  if (invalidField) return { status: 'invalid_input', field: invalidField };

  const contract = getContract(input.instrument);
  const missingSymbol = findMissingRate(contract, pricesBySymbol);
  if (missingSymbol) return { status: 'missing_rate', symbol: missingSymbol };

  const { numerator, denominator } = getPipValuePerLot(contract, pricesBySymbol);
  const risk = Big(input.balance).times(input.riskPct).times('0.01');
  const riskAmount = risk.round(2).eq(risk) ? risk.toFixed(2) : risk.toFixed();
  const lots = LotDecimal(risk.times(denominator)).div(numerator.times(input.stopPips));

  const getValueInUsd = (lotCount: Big.BigSource, pipCount: string): string =>
    numerator.times(lotCount).times(pipCount).div(denominator).toFixed(2);

  if (lots.lt(MINIMUM_LOTS)) {
    const minimumLoss = getValueInUsd(MINIMUM_LOTS, input.stopPips);
    return { status: 'insufficient_risk', riskAmount, minimumLoss };
  }
  return {
    status: 'ok',
    riskAmount,
    lots: lots.toFixed(2),
    units: lots.times(contract.contractSize).toFixed(),
    pipValue: getValueInUsd(lots, '1'),
    lossAtStop: getValueInUsd(lots, input.stopPips),
  };
}

/** Returns the symbol whose price the contract needs and pricesBySymbol lacks. */
export function findMissingRate(contract: Contract, pricesBySymbol: PricesBySymbol): string | null {
  const symbol = getConversionSymbol(contract);
  return symbol && Big(pricesBySymbol[symbol] ?? 0).lte(0) ? symbol : null;
}

export function calculateStopPips(
  entryPrice: string,
  stopPrice: string,
  contract: Contract,
): string {
  return Big(entryPrice).minus(stopPrice).abs().div(contract.pipSize).toFixed();
}

/** Pip size × contract size × USD per unit of quote currency, kept undivided so it stays exact. */
function getPipValuePerLot(contract: Contract, pricesBySymbol: PricesBySymbol): Fraction {
  const valueInQuoteCurrency = Big(contract.pipSize).times(contract.contractSize);
  const symbol = getConversionSymbol(contract);
  const price = Big((symbol && pricesBySymbol[symbol]) ?? 1);
  return symbol?.startsWith('USD')
    ? { numerator: valueInQuoteCurrency, denominator: price }
    : { numerator: valueInQuoteCurrency.times(price), denominator: Big(1) };
}
