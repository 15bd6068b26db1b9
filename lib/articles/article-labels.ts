import { t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDatePattern, formatRelativeDay } from '@/lib/format/dates';
import { capitalize } from '@/lib/format/text';

import type { AnalysisKind, ArticleCategory, ArticlePreview } from './article';

export function getCategoryLabels(): Record<ArticleCategory, string> {
  return {
    markets: t`Mercados`,
    fed: t`Fed`,
    puerto_rico: t`Puerto Rico`,
    crypto: t`Cripto`,
    gold_forex: t`Oro/Forex`,
    politics: t`Política`,
  };
}

export function getAnalysisLabels(): Record<AnalysisKind, string> {
  return { premarket: t`Pre-Market`, close: t`Cierre`, technical: t`Técnico` };
}

/** "Fed" for news and "Técnico · XAUUSD" for an analysis. An unknown value gets a general label. */
export function getTopicLabel({ kind, category, symbols }: ArticlePreview): string {
  const analysisLabels: Partial<Record<string, string>> = getAnalysisLabels();
  const categoryLabels: Partial<Record<string, string>> = getCategoryLabels();
  const label = analysisLabels[kind] ?? categoryLabels[category] ?? t`Noticias`;
  return kind === 'technical' && symbols[0] ? `${label} · ${symbols[0]}` : label;
}

/** "Hoy", "Ayer", "Martes 12" within the week, and "5 ene" before it. */
export function getDayLabel({ publishedAt }: ArticlePreview, now: Date): string {
  const dayCount = differenceInCalendarDays(now, publishedAt);
  const showsWeekday = dayCount > 1 && dayCount < 7;
  return capitalize(
    showsWeekday ? formatDatePattern(publishedAt, 'EEEE d') : formatRelativeDay(publishedAt, now),
  );
}

export function getReadingTimeLabel({ readingMinutes }: ArticlePreview): string {
  return t`${readingMinutes} min de lectura`;
}
