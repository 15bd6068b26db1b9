import { findTermMatches, type MatchableTerm, type TermIndex } from './term-matching';

// The server's sanitizer emits balanced tags with double-quoted attributes.
const TAG = /(<(?:"[^"]*"|[^">])*>)/;
const UNMARKED_ELEMENT_TAG = /^<(\/?)(?:a|h[1-6]|code|pre)[\s>]/;

/**
 * Wraps each term's first occurrence in sanitized `html` in `<a data-term-id="...">`.
 * Links, headings and code are left as they are.
 */
export function markGlossaryTerms(html: string, index: TermIndex<MatchableTerm>): string {
  const markedTermIds = new Set<string>();
  let unmarkedDepth = 0;

  function markText(text: string): string {
    let output = '';
    let copiedLength = 0;
    for (const { term, startIndex, endIndex } of findTermMatches(text, index)) {
      if (markedTermIds.has(term.id)) continue;
      markedTermIds.add(term.id);
      output += text.slice(copiedLength, startIndex);
      output += `<a data-term-id="${term.id}">${text.slice(startIndex, endIndex)}</a>`;
      copiedLength = endIndex;
    }
    return output + text.slice(copiedLength);
  }

  return html
    .split(TAG)
    .map((part) => {
      const unmarkedTag = UNMARKED_ELEMENT_TAG.exec(part);
      if (unmarkedTag) unmarkedDepth += unmarkedTag[1] ? -1 : 1;
      return part.startsWith('<') || unmarkedDepth > 0 ? part : markText(part);
    })
    .join('');
}
