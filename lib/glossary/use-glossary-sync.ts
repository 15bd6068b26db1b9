import { useGlossaryQuery } from './glossary-queries';

/** Keeps the glossary query active, so that it downloads at launch and on reconnect. */
export function useGlossarySync(): void {
  useGlossaryQuery();
}
