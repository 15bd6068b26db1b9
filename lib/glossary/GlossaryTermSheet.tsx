import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/lib/components/Sheet';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

import { getCategoryLabel } from './glossary-categories';
import { type GlossaryEntry, useGlossaryQuery, useTermIndex } from './glossary-queries';
import { findMentionedTerms, foldText } from './term-matching';
import { TermChips } from './TermChips';

const STEM_LENGTH = 3;

interface GlossaryTermSheetProps {
  termId: string | null;
  onClose: () => void;
}

/** Leaves out the aliases that the definition gives, and plurals, which start like the name. */
function listSynonyms({ name, aliases, definition }: GlossaryEntry): string[] {
  const stem = foldText(name).slice(0, STEM_LENGTH);
  return aliases.filter(
    (alias) => !foldText(alias).startsWith(stem) && !foldText(definition).includes(foldText(alias)),
  );
}

export function GlossaryTermSheet({ termId, onClose }: GlossaryTermSheetProps) {
  const { t } = useLingui();
  const entries = useGlossaryQuery().data;
  const index = useTermIndex();

  // The shown term outlasts termId while the sheet fades out, and follows related-term chips.
  const [shownTermId, setShownTermId] = useState(termId);
  const [previousTermId, setPreviousTermId] = useState(termId);
  if (termId !== previousTermId) {
    setPreviousTermId(termId);
    setShownTermId(termId ?? shownTermId);
  }

  const entry = entries?.find(({ id }) => id === shownTermId);
  if (!entry) return null;

  const synonyms = listSynonyms(entry).join(', ');
  const relatedEntries = findMentionedTerms(entry.definition, index).filter(
    ({ id }) => id !== entry.id,
  );

  return (
    <Sheet visible={termId !== null} title={entry.name} onClose={onClose}>
      <View style={styles.section}>
        <Text variant="overline" color="positive">
          {t(getCategoryLabel(entry.category))}
        </Text>
        <Text selectable variant="articleBody" color="textSecondary">
          {entry.definition}
        </Text>
        {synonyms !== '' && (
          <Text variant="caption" color="textTertiary">{t`Otros nombres: ${synonyms}`}</Text>
        )}
      </View>
      {relatedEntries.length > 0 && (
        <View>
          <Text variant="overline" color="textTertiary">{t`Términos relacionados`}</Text>
          <TermChips entries={relatedEntries} onSelect={setShownTermId} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
