import { FORMAT_LOCALE } from '@/lib/i18n/i18n';

/** A number, or a decimal string as the API sends it. */
export type NumberInput = number | string;

// Constructing a formatter is slow on Hermes, so each one is reused.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(minimumFractionDigits: number, maximumFractionDigits: number) {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(FORMAT_LOCALE, { minimumFractionDigits, maximumFractionDigits });
  formatters.set(key, formatter);
  return formatter;
}

/** "5,000.00". A negative value that rounds to zero has no sign. */
export function formatNumber(value: NumberInput, decimals = 0, maxDecimals = decimals): string {
  const magnitude = getFormatter(decimals, maxDecimals).format(Math.abs(Number(value)));
  return Number(value) < 0 && /[1-9]/.test(magnitude) ? `-${magnitude}` : magnitude;
}

/** "$5,000.00", "-$12.50" */
export function formatUsd(value: NumberInput, decimals = 2): string {
  return formatNumber(value, decimals).replace(/^-?/, (sign) => `${sign}$`);
}

/** "0.82%" for 0.82: `value` is already a percentage. */
export function formatPercent(value: NumberInput, decimals = 2, maxDecimals = decimals): string {
  return `${formatNumber(value, decimals, maxDecimals)}%`;
}
