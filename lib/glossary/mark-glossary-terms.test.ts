import fc from 'fast-check';

import { markGlossaryTerms } from './mark-glossary-terms';
import { createTermIndex } from './term-matching';

const index = createTermIndex([
  { id: 'inflation', name: 'Inflación', aliases: [] },
  { id: 'core', name: 'Inflación subyacente', aliases: [] },
  { id: 'cpi', name: 'IPC', aliases: ['CPI'] },
  { id: 'pip', name: 'Pip', aliases: [] },
  { id: 'sp', name: 'S&P 500', aliases: [] },
]);

describe('markGlossaryTerms', () => {
  it('marks only the first occurrence of a term or its aliases', () => {
    expect(markGlossaryTerms('<p>El IPC sube.</p><p>El CPI y el IPC.</p>', index)).toBe(
      '<p>El <a data-term-id="cpi">IPC</a> sube.</p><p>El CPI y el IPC.</p>',
    );
  });

  it('ignores case and accents', () => {
    expect(markGlossaryTerms('INFLACION', index)).toBe('<a data-term-id="inflation">INFLACION</a>');
  });

  it('prefers the longest phrase', () => {
    expect(markGlossaryTerms('la inflación subyacente', index)).toBe(
      'la <a data-term-id="core">inflación subyacente</a>',
    );
  });

  it('does not join a phrase across sentences', () => {
    expect(markGlossaryTerms('inflación. Subyacente', index)).toBe(
      '<a data-term-id="inflation">inflación</a>. Subyacente',
    );
  });

  it('matches a term that contains a character reference', () => {
    expect(markGlossaryTerms('el S&amp;P 500', index)).toBe(
      'el <a data-term-id="sp">S&amp;P 500</a>',
    );
  });

  it.each([
    ['a longer word', '<p>pipí y pipeta</p>'],
    ['a link', '<a href="https://example.com"><strong>IPC</strong></a>'],
    ['a heading', '<h2>IPC</h2>'],
    ['an attribute', '<img alt="a > IPC" src="/ipc.png">'],
  ])('leaves %s unchanged', (_description, html) => {
    expect(markGlossaryTerms(html, index)).toBe(html);
  });

  it('adds nothing but term anchors', () => {
    const fragment = fc.constantFrom('IPC', 'pip', ' ', 'inflación', '&amp;', '<br>', 'S', '.');

    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const html = fragments.join('');
        expect(markGlossaryTerms(html, index).replace(/<a [^>]+>|<\/a>/g, '')).toBe(html);
      }),
      { seed: 1 },
    );
  });
});
