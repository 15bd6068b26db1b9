import fc from 'fast-check';

import { parseDecimalInput } from './decimal-input';

describe('parseDecimalInput', () => {
  it.each([
    '5000',
    '5,000',
    '5.000',
    '5 000',
    '5\u00a0000',
    '$5,000.00',
    '5.000,00',
    '5000.',
    '5000 USD',
  ])('reads the balance "%s" as 5000', (text) => {
    expect(parseDecimalInput(text, 2)).toEqual({ status: 'ok', value: '5000' });
  });

  it.each(['0,5', '0.5', ',5', '.50', '0,5 %'])('reads the risk "%s" as 0.5', (text) => {
    expect(parseDecimalInput(text, 2)).toEqual({ status: 'ok', value: '0.5' });
  });

  it('reads three digits as decimals where the field allows three', () => {
    expect(parseDecimalInput('150,250', 3)).toEqual({ status: 'ok', value: '150.25' });
  });

  it.each(['0,500', '5000.123', '5,0000'])('refuses the extra decimals of "%s"', (text) => {
    expect(parseDecimalInput(text, 2)).toEqual({ status: 'too_many_decimals' });
  });

  it.each(['1,23,4', '5,00.00', '1.000.00', '50 00', '-5', '1e3', '5k'])('refuses "%s"', (text) => {
    expect(parseDecimalInput(text, 2)).toEqual({ status: 'unreadable' });
  });

  it.each(['', '  ', '$', ','])('treats "%s" as not typed yet', (text) => {
    expect(parseDecimalInput(text, 2)).toEqual({ status: 'empty' });
  });

  it('reads back any amount formatted in any convention', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 2_000_000_000 }),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-ES'),
        (cents, locale) => {
          const text = (cents / 100).toLocaleString(locale);

          expect(parseDecimalInput(text, 2)).toEqual({ status: 'ok', value: String(cents / 100) });
        },
      ),
      { seed: 1 },
    );
  });
});
