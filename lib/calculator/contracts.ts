/** The app holds its contracts itself, so that the calculator works before it has been online. */
export const SYMBOLS = [
  'XAUUSD',
  'EURUSD',
  'GBPUSD',
  'AUDUSD',
  'NZDUSD',
  'USDJPY',
  'USDCHF',
  'USDCAD',
  'USDMXN',
  'EURGBP',
  'EURJPY',
  'EURCHF',
  'EURAUD',
  'EURCAD',
  'GBPJPY',
  'GBPCHF',
  'GBPAUD',
  'AUDJPY',
  'CADJPY',
  'CHFJPY',
] as const;

export type ContractSymbol = (typeof SYMBOLS)[number];

export interface Contract {
  symbol: ContractSymbol;
  baseCurrency: string;
  quoteCurrency: string;
  pipSize: string;
  /** Units of the base currency, or troy ounces, in one standard lot. */
  contractSize: string;
  priceDecimals: number;
}

export function isContractSymbol(symbol: string): symbol is ContractSymbol {
  return SYMBOLS.some((contractSymbol) => contractSymbol === symbol);
}

export function getContract(symbol: ContractSymbol): Contract {
  const pair = { symbol, baseCurrency: symbol.slice(0, 3), quoteCurrency: symbol.slice(3) };
  if (symbol === 'XAUUSD') {
    return { ...pair, pipSize: '0.10', contractSize: '100', priceDecimals: 2 };
  }
  if (pair.quoteCurrency === 'JPY') {
    return { ...pair, pipSize: '0.01', contractSize: '100000', priceDecimals: 3 };
  }
  return { ...pair, pipSize: '0.0001', contractSize: '100000', priceDecimals: 5 };
}

/** Returns the pair that converts the contract's quote currency to USD, or null for USD itself. */
export function getConversionSymbol({ quoteCurrency }: Contract): string | null {
  if (quoteCurrency === 'USD') return null;
  const directSymbol = `${quoteCurrency}USD`;
  return isContractSymbol(directSymbol) ? directSymbol : `USD${quoteCurrency}`;
}
