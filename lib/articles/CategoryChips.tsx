import { useLingui } from '@lingui/react/macro';

import { Chip } from '@/lib/components/Chip';
import { ChipRow } from '@/lib/components/ChipRow';

import type { ArticleCategory } from './article';
import { getCategoryLabels } from './article-labels';

interface CategoryChipsProps {
  value: ArticleCategory | undefined;
  onChange: (category: ArticleCategory | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useLingui();
  const options = Object.entries(getCategoryLabels()) as [ArticleCategory, string][];
  return (
    <ChipRow>
      <Chip label={t`Todo`} selected={!value} onPress={() => onChange(undefined)} />
      {options.map(([category, label]) => (
        <Chip
          key={category}
          label={label}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
