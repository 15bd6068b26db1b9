import { type MarketQuote, useQuotesQuery } from '@/lib/markets/quotes-query';
import { useSetting } from '@/lib/storage/settings';

import {
  type CalculatorForm,
  calculatorFormSetting,
  type FormReading,
  readCalculatorForm,
} from './calculator-form';
import { type Contract, getContract, getConversionSymbol } from './contracts';
import { calculateLotSize, type LotSizeResult, type PricesBySymbol } from './lot-size';

export interface Calculator extends FormReading {
  form: CalculatorForm;
  updateForm: (changes: Partial<CalculatorForm>) => void;
  contract: Contract;
  pricesBySymbol: PricesBySymbol;
  /** The quote that converts the pip value to USD, where the contract needs one. */
  conversionQuote?: MarketQuote;
  result: LotSizeResult | null;
  quotesUpdatedAt: number;
}

/** The saved inputs and their result at the latest known prices. */
export function useCalculator(): Calculator {
  const [form, setForm] = useSetting(calculatorFormSetting);
  const { data, dataUpdatedAt } = useQuotesQuery();
  const quotes = data?.items ?? [];
  const pricesBySymbol = Object.fromEntries(quotes.map(({ symbol, price }) => [symbol, price]));
  const contract = getContract(form.instrument);
  const { fields, input } = readCalculatorForm(form);
  return {
    form,
    updateForm: (changes) => setForm({ ...form, ...changes }),
    fields,
    input,
    contract,
    pricesBySymbol,
    conversionQuote: quotes.find(({ symbol }) => symbol === getConversionSymbol(contract)),
    result: input && calculateLotSize(input, pricesBySymbol),
    quotesUpdatedAt: dataUpdatedAt,
  };
}
