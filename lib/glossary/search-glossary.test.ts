import { searchGlossary } from './search-glossary';
import { buildEntry } from './testing/build-entry';

const entries = [
  buildEntry('Deflación', { definition: 'Lo contrario de la inflación.' }),
  buildEntry('Inflación subyacente'),
  buildEntry('Inflación'),
  buildEntry('IPC', { aliases: ['CPI'] }),
];

function searchNames(query: string): string[] {
  return searchGlossary(entries, query).map(({ name }) => name);
}

describe('searchGlossary', () => {
  it('ranks exact names, then partial names, then definitions', () => {
    expect(searchNames(' INFLACION ')).toEqual(['Inflación', 'Inflación subyacente', 'Deflación']);
  });

  it('matches aliases', () => {
    expect(searchNames('cpi')).toEqual(['IPC']);
  });

  it('matches partial words in any order', () => {
    expect(searchNames('subya infla')).toEqual(['Inflación subyacente']);
  });

  it('returns every entry for a blank query', () => {
    expect(searchNames('  ')).toHaveLength(entries.length);
  });
});
