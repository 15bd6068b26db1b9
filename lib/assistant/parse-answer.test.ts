import fc from 'fast-check';

import { parseAnswer } from './parse-answer';

describe('parseAnswer', () => {
  it('parses strong and italic text', () => {
    expect(parseAnswer('Un **pip** es *pequeño*')[0]?.spans).toEqual([
      { text: 'Un ', emphasis: 'none' },
      { text: 'pip', emphasis: 'strong' },
      { text: ' es ', emphasis: 'none' },
      { text: 'pequeño', emphasis: 'italic' },
    ]);
  });

  it('parses bulleted and numbered lists with CRLF line ends', () => {
    const blocks = parseAnswer('Pasos:\r\n\r\n- uno\r\n* dos\r\n3. tres');

    expect(blocks.map((block) => block.listMarker)).toEqual([null, '•', '•', '3.']);
  });

  it('shows a heading as strong text', () => {
    expect(parseAnswer('## Resumen')[0]?.spans).toEqual([{ text: 'Resumen', emphasis: 'strong' }]);
  });

  it.each(['**tasas', '**tasas*'])('hides the markers of unfinished strong text %s', (text) => {
    expect(parseAnswer(text)[0]?.spans).toEqual([{ text: 'tasas', emphasis: 'strong' }]);
  });

  it.each(['<script>alert(1)</script>', '[a](https://example.com)', '2 * 3 * 4', '2*3*4', '-0.3%'])(
    'keeps %s as literal text',
    (text) => {
      expect(parseAnswer(text)).toEqual([
        { listMarker: null, spans: [{ text, emphasis: 'none' }] },
      ]);
    },
  );

  it('never drops or reorders letters', () => {
    const fragment = fc.constantFrom('a', 'ñ', '*', '**', ' ', '\n', '- ', '# ');
    const extractLetters = (text: string) => text.replace(/[^añ]/g, '');

    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
        const answer = fragments.join('');
        const spans = parseAnswer(answer).flatMap((block) => block.spans);
        expect(extractLetters(spans.map((span) => span.text).join(''))).toBe(
          extractLetters(answer),
        );
      }),
      { seed: 1 },
    );
  });
});
