export interface AnswerSpan {
  text: string;
  emphasis: 'none' | 'strong' | 'italic';
}

export interface AnswerBlock {
  /** The bullet or number of a list item, or null for a paragraph. */
  listMarker: string | null;
  spans: AnswerSpan[];
}

const LIST_ITEM = /^(?:[-*•]|(\d{1,2})[.)])\s+(.*)$/;
const HEADING = /^#{1,6}\s+(.*)$/;
// Strong text may lack its closing marker while the answer is still streaming.
const EMPHASIS = /\*\*(?!\s)(.*?)(?:\*\*|\*?$)|(?<![\w*])\*([^\s*](?:[^*]*[^\s*])?)\*(?!\w)/g;

function parseSpans(line: string): AnswerSpan[] {
  const spans: AnswerSpan[] = [];
  let parsedLength = 0;
  for (const match of line.matchAll(EMPHASIS)) {
    const [markup, strongText = '', italicText] = match;
    spans.push({ text: line.slice(parsedLength, match.index), emphasis: 'none' });
    spans.push(
      italicText
        ? { text: italicText, emphasis: 'italic' }
        : { text: strongText, emphasis: 'strong' },
    );
    parsedLength = match.index + markup.length;
  }
  spans.push({ text: line.slice(parsedLength), emphasis: 'none' });
  return spans.filter((span) => span.text !== '');
}

function parseBlock(line: string): AnswerBlock {
  const listItem = LIST_ITEM.exec(line);
  if (listItem) {
    const [, itemNumber, text = ''] = listItem;
    return { listMarker: itemNumber ? `${itemNumber}.` : '•', spans: parseSpans(text) };
  }

  const headingText = HEADING.exec(line)?.[1];
  if (headingText) {
    const spans = parseSpans(headingText).map(({ text }) => ({
      text,
      emphasis: 'strong' as const,
    }));
    return { listMarker: null, spans };
  }
  return { listMarker: null, spans: parseSpans(line) };
}

/** Parses emphasis and lists in model output. All other markup stays literal text. */
export function parseAnswer(answer: string): AnswerBlock[] {
  return answer
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(parseBlock);
}
