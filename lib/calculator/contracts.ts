export interface Contract {
  symbol: string;
  baseCurrency: string;
  quoteCurrency: string;
  pipSize: string;
  /** Units of the base currency, or troy ounces, in one standard lot. */
  contractSize: string;
  priceDecimals: number;
}

const GOLD: Contract = {
  symbol: 'XAUUSD',
  baseCurrency: 'XAU',
  quoteCurrency: 'USD',
  pipSize: '0.10',
  contractSize: '100',
  priceDecimals: 2,
};

const CURRENCY_PAIRS = [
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
];

function createPairContract(symbol: string): Contract {
  const quoteCurrency = symbol.slice(3);
  const isYenPair = quoteCurrency === 'JPY';
  return {
    symbol,
    baseCurrency: symbol.slice(0, 3),
    quoteCurrency,
    pipSize: isYenPair ? '0.01' : '0.0001',
    contractSize: '100000',
    priceDecimals: isYenPair ? 3 : 5,
  };
}

/** The app holds these itself so that the calculator works before it has ever been online. */
export const CONTRACTS = [GOLD, ...CURRENCY_PAIRS.map(createPairContract)];

export function findContract(symbol: string): Contract | undefined {
  return CONTRACTS.find((contract) => contract.symbol === symbol);
}

/** Returns the pair that converts the contract's quote currency to USD, or null for USD itself. */
export function getConversionSymbol({ quoteCurrency }: Contract): string | null {
  if (quoteCurrency === 'USD') return null;
  return findContract(`${quoteCurrency}USD`)?.symbol ?? `USD${quoteCurrency}`;
}
