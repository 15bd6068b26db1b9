import Big from 'big.js';

/** One pattern for each decimal separator. Groups of three digits use the other one, or a space. */
const NUMBER_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+))(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+))(?:,(\d*))?$/,
];

export type DecimalInput =
  { status: 'ok'; value: string } | { status: 'empty' | 'too_many_decimals' | 'unreadable' };

/**
 * Reads a non-negative number as people type it. In "150,250" the comma is a decimal separator
 * when maxDecimals allows three decimals, and a group separator when it does not.
 */
export function parseDecimalInput(text: string, maxDecimals: number): DecimalInput {
  const bareText = text
    .replace(/^\s*(US)?\$|(%|\$|USD)\s*$/gi, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (['', '.', ','].includes(bareText)) return { status: 'empty' };

  const readings = NUMBER_PATTERNS.flatMap((pattern) => {
    const [match, whole = '', fraction = ''] = pattern.exec(bareText) ?? [];
    return match ? [{ whole: whole.replace(/\D/g, ''), fraction }] : [];
  });
  if (readings.length === 0) return { status: 'unreadable' };

  const allowedReadings = readings.filter(({ fraction }) => fraction.length <= maxDecimals);
  const reading = allowedReadings.find(({ fraction }) => fraction) ?? allowedReadings[0];
  if (!reading) return { status: 'too_many_decimals' };
  return { status: 'ok', value: Big(`0${reading.whole}.${reading.fraction}0`).toFixed() };
}
