import type { GlossaryEntry } from './glossary-queries';
import { foldText } from './term-matching';

/** Returns the entries that match `query`: exact matches, then names, aliases and definitions. */
export function searchGlossary(entries: GlossaryEntry[], query: string): GlossaryEntry[] {
  const foldedQuery = foldText(query).trim().replace(/\s+/g, ' ');
  if (foldedQuery === '') return entries;

  const queryWords = foldedQuery.split(' ');
  const hasAllWords = (text: string) => queryWords.every((word) => text.includes(word));
  const getPhrases = (entry: GlossaryEntry) => [entry.name, ...entry.aliases].map(foldText);

  return [
    ...new Set([
      ...entries.filter((entry) => getPhrases(entry).includes(foldedQuery)),
      ...entries.filter((entry) => hasAllWords(foldText(entry.name))),
      ...entries.filter((entry) => getPhrases(entry).some(hasAllWords)),
      ...entries.filter((entry) => hasAllWords(foldText(entry.definition))),
    ]),
  ];
}
