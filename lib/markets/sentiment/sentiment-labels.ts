import { t } from '@lingui/core/macro';

import type { Schemas } from '@/lib/api/api-types';
import type { ColorName } from '@/lib/theme/colors';

export type SentimentLabel = Schemas['SentimentLabel'];

export function describeSentiment(label: SentimentLabel | null): {
  name: string;
  color: ColorName;
} {
  switch (label) {
    case 'extreme_fear':
      return { name: t`Miedo extremo`, color: 'negative' };
    case 'fear':
      return { name: t`Miedo`, color: 'negative' };
    case 'neutral':
      return { name: t`Neutral`, color: 'textSecondary' };
    case 'greed':
      return { name: t`Codicia`, color: 'positive' };
    case 'extreme_greed':
      return { name: t`Codicia extrema`, color: 'positive' };
    default:
      return { name: t`Sin dato`, color: 'textTertiary' };
  }
}
