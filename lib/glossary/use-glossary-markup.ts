// PENDING(assistant)
/** Returns html with each term's first occurrence wrapped in <a data-term-id="...">. */
export function useGlossaryMarkup(html: string): string {
  return html;
}
