import { useLingui } from '@lingui/react/macro';

import { Chip } from '@/lib/components/Chip';
import { ChipRow } from '@/lib/components/ChipRow';

import type { GlossaryEntry } from './glossary-queries';

interface TermChipsProps {
  entries: GlossaryEntry[];
  onSelect: (termId: string) => void;
}

export function TermChips({ entries, onSelect }: TermChipsProps) {
  const { t } = useLingui();
  return (
    <ChipRow wrap>
      {entries.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          accessibilityLabel={t`Definición de ${name}`}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
