export interface MatchableTerm {
  id: string;
  name: string;
  aliases: string[];
}

export interface TermMatch<Term> {
  term: Term;
  startIndex: number;
  endIndex: number;
}

/** Maps the first folded word of each name and alias to its phrases, longest first. */
export type TermIndex<Term> = Map<string, { words: string[]; term: Term }[]>;

interface Word {
  foldedText: string;
  startIndex: number;
  endIndex: number;
}

// Character references are matched too, so that the "amp" of "&amp;" is never read as a word.
const REFERENCE_OR_WORD = /&#?\w+;|[0-9A-Za-zÀ-ÖØ-öø-ÿ\u0300-\u036f]+/g;
const SENTENCE_BREAK = /[.,:?!()]/;

/** Returns `text` in lower case without diacritics. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function splitWords(text: string): Word[] {
  return [...text.matchAll(REFERENCE_OR_WORD)]
    .filter((match) => !match[0].startsWith('&'))
    .map((match) => ({
      foldedText: foldText(match[0]),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    }));
}

export function createTermIndex<Term extends MatchableTerm>(terms: Term[]): TermIndex<Term> {
  const phrases = terms
    .flatMap((term) =>
      [term.name, ...term.aliases].map((phrase) => ({
        term,
        words: splitWords(phrase).map((word) => word.foldedText),
      })),
    )
    .sort((first, second) => second.words.length - first.words.length);

  const index: TermIndex<Term> = new Map();
  for (const phrase of phrases) {
    const [firstWord] = phrase.words;
    if (firstWord) index.set(firstWord, [...(index.get(firstWord) ?? []), phrase]);
  }
  return index;
}

/** Returns the non-overlapping occurrences of terms in `text`. The longest phrase wins. */
export function findTermMatches<Term>(text: string, index: TermIndex<Term>): TermMatch<Term>[] {
  const words = splitWords(text);
  const matches: TermMatch<Term>[] = [];

  words.forEach(({ foldedText, startIndex }, wordIndex) => {
    if (startIndex < (matches.at(-1)?.endIndex ?? 0)) return;

    for (const phrase of index.get(foldedText) ?? []) {
      const endIndex = words[wordIndex + phrase.words.length - 1]?.endIndex ?? text.length;
      const hasAllWords = phrase.words.every(
        (word, offset) => words[wordIndex + offset]?.foldedText === word,
      );
      if (hasAllWords && !SENTENCE_BREAK.test(text.slice(startIndex, endIndex))) {
        matches.push({ term: phrase.term, startIndex, endIndex });
        return;
      }
    }
  });
  return matches;
}

/** Returns each term that `text` mentions, in order of first occurrence. */
export function findMentionedTerms<Term>(text: string, index: TermIndex<Term>): Term[] {
  return [...new Set(findTermMatches(text, index).map((match) => match.term))];
}
