import { useState } from 'react';

import { HtmlBody } from '@/lib/components/HtmlBody';
import { GlossaryTermSheet } from '@/lib/glossary/GlossaryTermSheet';
import { useGlossaryMarkup } from '@/lib/glossary/use-glossary-markup';

export function ArticleBody({ html }: { html: string }) {
  const [termId, setTermId] = useState<string | null>(null);
  const markedHtml = useGlossaryMarkup(html);
  return (
    <>
      <HtmlBody html={markedHtml} onTermPress={setTermId} />
      <GlossaryTermSheet termId={termId} onClose={() => setTermId(null)} />
    </>
  );
}
