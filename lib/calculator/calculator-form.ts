import { t } from '@lingui/core/macro';
import * as v from 'valibot';

import { formatNumber } from '@/lib/format/numbers';
import { defineSetting } from '@/lib/storage/settings';

import { getContract, SYMBOLS } from './contracts';
import { parseDecimalInput } from './decimal-input';
import {
  type CalculatorInput,
  calculateStopPips,
  INPUT_RANGES,
  isInRange,
  type NumericField,
} from './lot-size';

const formSchema = v.object({
  instrument: v.picklist(SYMBOLS),
  balance: v.string(),
  riskPct: v.string(),
  stopMode: v.picklist(['pips', 'prices']),
  stopPips: v.string(),
  entryPrice: v.string(),
  stopPrice: v.string(),
});

/** The calculator's fields, as typed. */
export type CalculatorForm = v.InferOutput<typeof formSchema>;
export type TextFieldName = NumericField | 'entryPrice' | 'stopPrice';

export const EMPTY_FORM: CalculatorForm = {
  instrument: 'EURUSD',
  balance: '',
  riskPct: '',
  stopMode: 'pips',
  stopPips: '',
  entryPrice: '',
  stopPrice: '',
};

export const calculatorFormSetting = defineSetting('calculatorForm', formSchema, EMPTY_FORM);

const MAX_DECIMALS = { balance: 2, riskPct: 2, stopPips: 1 };

/** An empty field has neither a value nor an error. */
export interface FieldReading {
  value?: string;
  error?: string;
}

export interface FormReading {
  fields: Record<TextFieldName, FieldReading>;
  /** Null until every field is valid. */
  input: CalculatorInput | null;
}

export function readCalculatorForm(form: CalculatorForm): FormReading {
  const contract = getContract(form.instrument);
  const entryPrice = readNumber(form.entryPrice, contract.priceDecimals);
  const stopPrice = readNumber(form.stopPrice, contract.priceDecimals);

  function readStop(): FieldReading {
    if (form.stopMode === 'pips') return readNumber(form.stopPips, MAX_DECIMALS.stopPips);
    if (!entryPrice.value || !stopPrice.value) return {};
    return { value: calculateStopPips(entryPrice.value, stopPrice.value, contract) };
  }

  const balance = checkRange('balance', readNumber(form.balance, MAX_DECIMALS.balance));
  const riskPct = checkRange('riskPct', readNumber(form.riskPct, MAX_DECIMALS.riskPct));
  const stopPips = checkRange('stopPips', readStop());
  return {
    fields: { balance, riskPct, stopPips, entryPrice, stopPrice },
    input:
      balance.value && riskPct.value && stopPips.value
        ? {
            instrument: form.instrument,
            balance: balance.value,
            riskPct: riskPct.value,
            stopPips: stopPips.value,
          }
        : null,
  };
}

function readNumber(text: string, maxDecimals: number): FieldReading {
  const number = parseDecimalInput(text, maxDecimals);
  switch (number.status) {
    case 'ok':
      return { value: number.value };
    case 'empty':
      return {};
    case 'too_many_decimals':
      return {
        error:
          maxDecimals === 1
            ? t`Usa un solo decimal.`
            : t`Usa ${maxDecimals} decimales como máximo.`,
      };
    case 'unreadable':
      return { error: t`No podemos leer este número. Escríbelo sin separar los miles.` };
  }
}

function checkRange(field: NumericField, reading: FieldReading): FieldReading {
  if (reading.value === undefined || isInRange(field, reading.value)) return reading;
  const min = formatNumber(INPUT_RANGES[field].min, 0, 2);
  const max = formatNumber(INPUT_RANGES[field].max);
  const messages = {
    balance: t`El balance debe estar entre ${min} y ${max}.`,
    riskPct: t`El riesgo debe estar entre ${min}% y ${max}%.`,
    stopPips: t`El stop debe estar entre ${min} y ${max} pips.`,
  };
  return { error: messages[field] };
}
