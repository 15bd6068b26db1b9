import type { GlossaryEntry } from '../glossary-queries';

export function buildEntry(name: string, overrides: Partial<GlossaryEntry> = {}): GlossaryEntry {
  return {
    id: name,
    name,
    aliases: [],
    category: 'macro',
    definition: 'Una definición breve.',
    ...overrides,
  };
}
