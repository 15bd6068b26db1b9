import { useMemo } from 'react';

import { useTermIndex } from './glossary-queries';
import { markGlossaryTerms } from './mark-glossary-terms';

/** Returns html with each term's first occurrence wrapped in <a data-term-id="...">. */
export function useGlossaryMarkup(html: string): string {
  const index = useTermIndex();
  return useMemo(() => markGlossaryTerms(html, index), [html, index]);
}
